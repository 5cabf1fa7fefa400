"""The fixed words in documents. TOML replaces gettext, whose compiler is a system package."""

import tomllib
from functools import cache
from pathlib import Path

LABEL_DIRECTORY = Path(__file__).parent / "translations"


@cache
def load_labels(language: str) -> dict[str, str]:
    with (LABEL_DIRECTORY / f"{language}.toml").open("rb") as label_file:
        return tomllib.load(label_file)
