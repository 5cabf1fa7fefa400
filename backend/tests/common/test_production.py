import logging
import runpy

import pytest
from django.core.exceptions import ImproperlyConfigured

from apps.common.log_formatter import RedactingFormatter


@pytest.mark.parametrize("name", ["SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL"])
def test_empty_variable_stops_the_start_with_its_name(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ImproperlyConfigured, match=name):
        runpy.run_module("config.settings.production")


def test_logged_exception_has_its_type_but_not_its_message():
    user_text = "The butler did it"
    with pytest.raises(ValueError, match=user_text) as raised:
        int(user_text)
    record = logging.makeLogRecord({"exc_info": (raised.type, raised.value, raised.tb)})

    log_text = RedactingFormatter().format(record)

    assert "builtins.ValueError" in log_text
    assert user_text not in log_text
