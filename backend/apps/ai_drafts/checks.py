from typing import Any

from django.conf import settings
from django.core.checks import CheckMessage, Error

REQUIRED_SETTING_HINTS = {
    "DRAFT_GENERATOR_URL": "Set it to the base URL of a chat-completions server, ending in /v1.",
    "DRAFT_GENERATOR_MODEL": "Set it to the name of a model that DRAFT_GENERATOR_URL serves.",
}


def check_generator_settings(**kwargs: Any) -> list[CheckMessage]:
    return [
        Error(f"{setting_name} is not set.", hint=hint, id="ai_drafts.E001")
        for setting_name, hint in REQUIRED_SETTING_HINTS.items()
        if not getattr(settings, setting_name)
    ]
