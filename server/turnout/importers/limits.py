from pathlib import Path

from turnout.importers.issues import ImportIssue, InvalidFileError
from turnout.units import MEGABYTE

MAX_TABLE_BYTES = 20 * MEGABYTE
MAX_UNCOMPRESSED_BYTES = 500 * MEGABYTE
MAX_ROW_COUNT = 200_000
MAX_HEADER_ROW = 50  # The last row that is searched for column headings.
MAX_COLUMN_COUNT = 16_384  # As in Excel; a longer row is not searched for column headings.
MAX_WEEK_COUNT = 520
MAX_STOP_TIME_COUNT = 2_000_000


def check_size(byte_count: int, max_byte_count: int, subject: str = "The file") -> None:
    if byte_count > max_byte_count:
        raise InvalidFileError(ImportIssue(f"{subject} is larger than the limit of {max_byte_count // MEGABYTE} MB."))


def check_count(count: int, max_count: int, unit: str) -> None:
    if count > max_count:
        raise InvalidFileError(ImportIssue(f"The file exceeds the limit of {max_count:,} {unit}."))


def read_limited_file(path: Path, max_byte_count: int = MAX_TABLE_BYTES) -> bytes:
    check_size(path.stat().st_size, max_byte_count)
    return path.read_bytes()
