"""Lists the files of an upload, with zip archives expanded."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from pathlib import PurePosixPath
from zipfile import ZipInfo

from apps.imports.archives import ARCHIVE_ERRORS, check_decompressed_size, open_archive
from apps.imports.errors import EmptyFileError, LimitExceededError, UnreadableFileError
from apps.imports.limits import MAX_NOTE_BYTES, MAX_NOTE_COUNT
from apps.imports.text import decode_text, normalize_text

NOTE_SUFFIXES = {".md", ".markdown", ".txt"}
ZIP_UTF8_NAME_FLAG = 0x800
# Without that flag, macOS stores entry names as UTF-8 and Windows in its OEM code page.
ZIP_NAME_ENCODINGS = ["utf-8", "cp850"]


@dataclass(frozen=True)
class SourceFile:
    path: PurePosixPath
    content: bytes


def list_source_files(uploads: Iterable[SourceFile]) -> list[SourceFile]:
    """Return the visible files, sorted by path."""
    source_files = []
    note_count = 0
    byte_count = 0
    for upload in uploads:
        for source_file in expand_upload(upload):
            source_files.append(source_file)
            note_count += is_note(source_file.path)
            byte_count += len(source_file.content)
            check_decompressed_size(byte_count)
            if note_count > MAX_NOTE_COUNT:
                raise LimitExceededError("too_many_notes", "note count", MAX_NOTE_COUNT)
    if not note_count:
        raise EmptyFileError(f"upload has no file with a suffix among {sorted(NOTE_SUFFIXES)}")
    return sorted(source_files, key=lambda source_file: source_file.path)


def expand_upload(upload: SourceFile) -> Iterable[SourceFile]:
    return read_archive(upload) if upload.path.suffix.lower() == ".zip" else [upload]


def read_archive(upload: SourceFile) -> Iterator[SourceFile]:
    """Yield attachments without content, and notes with at most one byte past the size limit."""
    try:
        archive = open_archive(upload.content)
        for entry in archive.infolist():
            path = get_entry_path(entry)
            if entry.is_dir() or is_hidden(path):
                continue
            yield SourceFile(
                path, archive.open(entry).read(MAX_NOTE_BYTES + 1) if is_note(path) else b""
            )
    except ARCHIVE_ERRORS as error:
        raise UnreadableFileError(f"{upload.path} is not a valid zip archive: {error}") from error


def get_entry_path(entry: ZipInfo) -> PurePosixPath:
    name = entry.filename
    if not entry.flag_bits & ZIP_UTF8_NAME_FLAG:
        name = decode_text(name.encode("cp437"), ZIP_NAME_ENCODINGS)
    return PurePosixPath(normalize_text(name).replace("\\", "/"))


def is_note(path: PurePosixPath) -> bool:
    return path.suffix.lower() in NOTE_SUFFIXES


def is_hidden(path: PurePosixPath) -> bool:
    return any(part.startswith(".") or part == "__MACOSX" for part in path.parts)
