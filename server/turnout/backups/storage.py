"""Archive files, stored as BACKUP_DIRECTORY/<user id>/<backup id>.zip."""

import hashlib
import os
import shutil
import tempfile
import time
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from turnout.config import get_settings
from turnout.units import MEGABYTE

CHUNK_BYTES = MEGABYTE
MAX_UPLOAD_SECONDS = 24 * 60 * 60
UUID_PATTERN = "????????-????-????-????-????????????"

_fsync = aiofiles.os.wrap(os.fsync)


@dataclass(frozen=True)
class StagedFile:
    path: Path
    size_bytes: int
    sha256: str


def _get_staging_directory() -> Path:
    return get_settings().backup_directory / "staging"


def _get_user_directory(user_id: UUID) -> Path:
    return get_settings().backup_directory / str(user_id)


def prepare_backup_directory() -> None:
    """Create BACKUP_DIRECTORY if it is missing. Raises RuntimeError when this process cannot write to it."""
    directory = get_settings().backup_directory
    try:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=directory).close()
    except OSError as error:
        raise RuntimeError(
            f"BACKUP_DIRECTORY={directory} cannot be created or written ({error.strerror}). "
            "Create it with this process's user as its owner, or set BACKUP_DIRECTORY to another directory."
        ) from None


def get_backup_path(user_id: UUID, backup_id: UUID) -> Path:
    return _get_user_directory(user_id) / f"{backup_id}.zip"


async def _write_file(path: Path, read_chunk: Callable[[int], Awaitable[bytes]]) -> StagedFile:
    digest = hashlib.sha256()
    size_bytes = 0
    async with aiofiles.open(path, "xb") as file:
        while chunk := await read_chunk(CHUNK_BYTES):
            digest.update(chunk)
            size_bytes += await file.write(chunk)
        await file.flush()
        await _fsync(file.fileno())
    return StagedFile(path, size_bytes, digest.hexdigest())


@asynccontextmanager
async def stage_file(read_chunk: Callable[[int], Awaitable[bytes]]) -> AsyncIterator[StagedFile]:
    """Copy a stream to the staging directory. On exit the file is deleted, unless `publish_file` has moved it."""
    await aiofiles.os.makedirs(_get_staging_directory(), mode=0o700, exist_ok=True)
    path = _get_staging_directory() / uuid4().hex
    try:
        yield await _write_file(path, read_chunk)
    finally:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(path)


def publish_file(staged_file: StagedFile, user_id: UUID, backup_id: UUID) -> None:
    _get_user_directory(user_id).mkdir(mode=0o700, exist_ok=True)
    staged_file.path.replace(get_backup_path(user_id, backup_id))
    _sync_directory(_get_user_directory(user_id))


def _sync_directory(directory: Path) -> None:
    """Make a rename into `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def delete_user_directory(user_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(_get_user_directory(user_id))


def list_old_staged_files() -> set[Path]:
    return _select_old_files(_get_staging_directory().glob("*"), time.time())


def list_old_archives(user_id: UUID, modified_before: datetime) -> set[Path]:
    return _select_old_files(_get_user_directory(user_id).glob(f"{UUID_PATTERN}.zip"), modified_before.timestamp())


def _select_old_files(paths: Iterable[Path], modified_before: float) -> set[Path]:
    """Also leaves out a file that is recent enough to belong to an upload in progress."""
    cutoff = min(modified_before, time.time() - MAX_UPLOAD_SECONDS)
    old_paths = set()
    for path in paths:
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff:
                old_paths.add(path)
    return old_paths
