from pathlib import Path, PurePath

from turnout.importers.gtfs import parse_gtfs
from turnout.importers.gtfs_files import read_gtfs_archive, read_gtfs_directory
from turnout.importers.limits import MAX_UNCOMPRESSED_BYTES, read_limited_file
from turnout.importers.timetable_table import parse_timetable_table
from turnout.reference.schemas import Trip


def parse_timetable(content: bytes, file_name: str) -> list[Trip]:
    """Parses a GTFS zip archive, or a CSV or XLSX table of stops, or raises InvalidFileError."""
    if PurePath(file_name).suffix.lower() == ".zip":
        return parse_gtfs(read_gtfs_archive(content))
    return parse_timetable_table(content, file_name)


def read_timetable(path: Path) -> list[Trip]:
    """Like parse_timetable, and `path` may also be a GTFS directory."""
    if path.is_dir():
        return parse_gtfs(read_gtfs_directory(path))
    return parse_timetable(read_limited_file(path, MAX_UNCOMPRESSED_BYTES), path.name)
