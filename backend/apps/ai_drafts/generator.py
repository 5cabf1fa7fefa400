from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


class DraftGenerationError(Exception):
    """The generator produced no output. The message is logged, so it holds no user text."""


class DraftGenerator(Protocol):
    def generate(self, kind: str, prompt: str, tone: str, language: str) -> object:
        """Return the draft as unvalidated JSON data, or raise DraftGenerationError."""


def create_draft_generator() -> DraftGenerator:
    generator_class: type[DraftGenerator] = import_string(settings.DRAFT_GENERATOR_CLASS)
    return generator_class()
