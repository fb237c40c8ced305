"""Loads the text files of a GTFS feed from a zip archive or a directory."""

import io
import zipfile
import zlib
from pathlib import Path, PurePosixPath

from turnout.importers.issues import ImportIssue, InvalidFileError
from turnout.importers.limits import MAX_UNCOMPRESSED_BYTES, check_size

FILE_NAMES = ("stops.txt", "trips.txt", "stop_times.txt", "calendar.txt", "calendar_dates.txt", "frequencies.txt")

GtfsFiles = dict[str, bytes]


def read_gtfs_directory(directory: Path) -> GtfsFiles:
    paths = [path for path in directory.iterdir() if path.is_file()]
    _check_feed_size(sum(path.stat().st_size for path in paths))
    return {path.name.lower(): path.read_bytes() for path in paths if path.name.lower() in FILE_NAMES}


def read_gtfs_archive(content: bytes) -> GtfsFiles:
    """The files may be inside a directory, as they are when a directory was compressed."""
    files: GtfsFiles = {}
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            _check_feed_size(sum(member.file_size for member in archive.infolist()))
            for member in archive.infolist():
                name = PurePosixPath(member.filename).name.lower()
                if name in files:
                    raise InvalidFileError(ImportIssue("The archive has several files of this name.", file=name))
                if name in FILE_NAMES:
                    with archive.open(member) as stream:
                        files[name] = stream.read(member.file_size)
    # zipfile raises ValueError for a wrong offset, and RuntimeError for encryption or an unsupported compression.
    except (zipfile.BadZipFile, zlib.error, EOFError, ValueError, RuntimeError) as error:
        raise InvalidFileError(ImportIssue("The zip archive is damaged or protected by a password.")) from error
    return files


def _check_feed_size(byte_count: int) -> None:
    check_size(byte_count, MAX_UNCOMPRESSED_BYTES, "The uncompressed feed")
