"""Text normalization shared by the spreadsheet and Markdown imports."""

import re
import unicodedata
from collections.abc import Iterable

import chardet

from apps.imports.errors import UnreadableFileError
from apps.imports.limits import MAX_UPLOAD_BYTES

# A short file has too little text to tell similar code pages apart, so there is only one.
SUPPORTED_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp1252"]

LINE_BREAK = re.compile(r"\r\n?|[\v\f]")
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff\ufeff\ufffe\uffff]")
HTML_LINE_BREAK = re.compile(r"<br ?/?>", re.IGNORECASE)
COMBINING_MARK = re.compile(r"[\u0300-\u036f]")
WORD = re.compile(r"[^\W_]+")


def decode_text(content: bytes, encodings: list[str] = SUPPORTED_ENCODINGS) -> str:
    detection = chardet.detect(
        content,
        include_encodings=encodings,
        no_match_encoding=encodings[-1],
        max_bytes=MAX_UPLOAD_BYTES,
    )
    if detection["encoding"] is None:
        raise UnreadableFileError(f"content is not text in one of {encodings}")
    try:
        return normalize_text(content.decode(detection["encoding"]))
    except UnicodeDecodeError as error:
        raise UnreadableFileError(str(error)) from error


def normalize_text(text: str) -> str:
    """Return `text` in NFC form, with LF line breaks and without control characters."""
    return unicodedata.normalize("NFC", CONTROL_CHARACTER.sub("", LINE_BREAK.sub("\n", text)))


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def get_name_key(name: str) -> str:
    """Return the key by which names match: case and spacing are ignored, accents are not."""
    return collapse_whitespace(normalize_text(name)).casefold()


def deduplicate_names(names: Iterable[str]) -> list[str]:
    """Return the non-empty names in order, each in its first spelling."""
    names_by_key: dict[str, str] = {}
    for name in filter(None, names):
        names_by_key.setdefault(get_name_key(name), name)
    return list(names_by_key.values())


def split_words(text: str) -> list[str]:
    """Return the lowercase, unaccented words of `text`, for matching against keywords."""
    return WORD.findall(COMBINING_MARK.sub("", unicodedata.normalize("NFD", text.casefold())))


def join_paragraphs(paragraphs: Iterable[str]) -> str:
    return "\n\n".join(filter(None, paragraphs))
