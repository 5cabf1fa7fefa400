import json
from datetime import timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone

from apps.feedback.models import Feedback
from tests.client import list_invalid_fields


def post_feedback(client, text):
    return client.post("/feedback", {"text": text, "appVersion": "1.2.0"})


def test_feedback_is_stored_with_its_owner_and_app_version(api_client, profile):
    assert post_feedback(api_client, "Dice!").status_code == 201

    feedback = Feedback.objects.get()
    assert (feedback.owner, feedback.text, feedback.app_version) == (profile, "Dice!", "1.2.0")


@pytest.mark.parametrize("text", ["", "  ", "x" * 2_001], ids=["empty", "blank", "too long"])
def test_text_outside_the_limits_is_refused(api_client, text):
    assert list_invalid_fields(post_feedback(api_client, text)) == ["text"]


def test_command_lists_the_messages_of_the_last_days(api_client, capsys):
    post_feedback(api_client, "Old")
    Feedback.objects.update(created_at=timezone.now() - timedelta(days=8))
    post_feedback(api_client, "Würfel\nbitte")

    call_command("list_feedback", days=7)

    lines = capsys.readouterr().out.splitlines()
    assert [json.loads(line)["text"] for line in lines] == ["Würfel\nbitte"]
