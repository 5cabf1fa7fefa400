from django.apps import AppConfig
from django.core import checks

from apps.ai_drafts.checks import check_generator_settings


class AiDraftsConfig(AppConfig):
    name = "apps.ai_drafts"

    def ready(self) -> None:
        checks.register(check_generator_settings, deploy=True)
