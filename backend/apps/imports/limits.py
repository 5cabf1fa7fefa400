"""Limits on uploaded files. Limits on field values come from the record serializers."""

from apps.common.limits import MEGABYTE

MAX_UPLOAD_BYTES = 20 * MEGABYTE
MAX_DECOMPRESSED_MEGABYTES = 100
MAX_ROW_COUNT = 5_000
MAX_COLUMN_COUNT = 200
MAX_FACTIONS_PER_ROW = 50
MAX_NOTE_COUNT = 5_000

# A note can shrink when it is converted. These bound the memory that parsing it takes.
MAX_NOTE_BYTES = 2 * MEGABYTE
MAX_NOTE_LINE_COUNT = 20_000

# Empty rows do not count towards MAX_ROW_COUNT, so this bounds the time spent reading them.
MAX_SCANNED_CELL_COUNT = 2 * MAX_ROW_COUNT * MAX_COLUMN_COUNT

# The longest text that a response quotes from an uploaded file.
MAX_SAMPLE_LENGTH = 120
