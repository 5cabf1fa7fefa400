"""The DraftGenerator that the development and test settings name."""

import re
import time
import tomllib
from pathlib import Path

from apps.ai_drafts.generator import DraftGenerationError

CANNED_DRAFT_DIRECTORY = Path(__file__).parent / "canned_drafts"
DELAY_MARKER = re.compile(r"\[delay:(\d+(?:\.\d+)?)\]")


class FakeDraftGenerator:
    """Returns a canned draft of the requested kind, in the requested language.

    Markers in the prompt control a single request, also from another process: "[delay:70]" waits
    70 seconds, "[fail]" raises a provider error, and "[invalid]" returns invalid output.
    """

    def generate(self, kind: str, prompt: str, tone: str, language: str) -> object:
        if delay_match := DELAY_MARKER.search(prompt):
            time.sleep(float(delay_match[1]))
        if "[fail]" in prompt:
            raise DraftGenerationError("prompt contains the [fail] marker")
        if "[invalid]" in prompt:
            return {"title": ""}
        with (CANNED_DRAFT_DIRECTORY / f"{language}.toml").open("rb") as draft_file:
            return tomllib.load(draft_file)[kind]
