"""Bounded access to zip archives: zipped vaults and xlsx workbooks."""

import io
import zipfile
import zlib

from apps.common.limits import MEGABYTE
from apps.imports.errors import LimitExceededError, UnreadableFileError
from apps.imports.limits import MAX_DECOMPRESSED_MEGABYTES

# zipfile raises RuntimeError for an encrypted entry and ValueError for a corrupt name or offset.
ARCHIVE_ERRORS = (zipfile.BadZipFile, zlib.error, EOFError, RuntimeError, ValueError)

# zipfile cannot limit the output of the other methods, bzip2 and LZMA.
SUPPORTED_COMPRESSION_TYPES = {zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED}


def open_archive(content: bytes) -> zipfile.ZipFile:
    """Open a zip archive after checking its declared size, which zipfile enforces on reading."""
    archive = zipfile.ZipFile(io.BytesIO(content))
    entries = archive.infolist()
    if any(entry.compress_type not in SUPPORTED_COMPRESSION_TYPES for entry in entries):
        raise UnreadableFileError("archive uses a compression method other than deflate")
    check_decompressed_size(sum(entry.file_size for entry in entries))
    return archive


def check_decompressed_size(byte_count: int) -> None:
    if byte_count > MAX_DECOMPRESSED_MEGABYTES * MEGABYTE:
        raise LimitExceededError(
            "archive_too_large", "decompressed size in MB", MAX_DECOMPRESSED_MEGABYTES
        )
