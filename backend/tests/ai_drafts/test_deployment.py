import pytest
from django.core.management import call_command
from django.core.management.base import SystemCheckError

from apps.ai_drafts.checks import check_generator_settings
from tests.ai_drafts.helpers import assert_failed_without_counting, post_draft

pytestmark = pytest.mark.usefixtures("model_server")


@pytest.mark.parametrize("setting_name", ["DRAFT_GENERATOR_URL", "DRAFT_GENERATOR_MODEL"])
def test_deployment_check_names_the_missing_setting(settings, setting_name):
    setattr(settings, setting_name, "")

    with pytest.raises(SystemCheckError, match=f"{setting_name} is not set"):
        call_command("check", deploy=True)


def test_deployment_check_needs_no_api_key():
    assert check_generator_settings() == []


def test_production_generator_without_a_url_serves_no_canned_text(api_client, settings):
    settings.DRAFT_GENERATOR_URL = ""

    assert_failed_without_counting(api_client, post_draft(api_client))
