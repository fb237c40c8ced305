import os
from uuid import uuid4

import pytest

from turnout.backups.service import purge_orphaned_files

ARCHIVE_PATH = f"{uuid4()}/{uuid4()}.zip"
ORPHANED_PATHS = [pytest.param("staging/upload", id="staged"), pytest.param(ARCHIVE_PATH, id="archive")]


def create_file(path):
    path.parent.mkdir()
    path.touch()
    return path


def set_time_to_epoch(path):
    os.utime(path, (0, 0))


@pytest.mark.parametrize("relative_path", ORPHANED_PATHS)
def test_old_file_without_a_row_is_deleted(session, tmp_path, list_stored_files, relative_path):
    set_time_to_epoch(create_file(tmp_path / relative_path))

    purge_orphaned_files(session)

    assert list_stored_files() == []


@pytest.mark.parametrize("relative_path", ORPHANED_PATHS)
def test_file_of_an_upload_in_progress_is_kept(session, tmp_path, list_stored_files, relative_path):
    path = create_file(tmp_path / relative_path)

    purge_orphaned_files(session)

    assert list_stored_files() == [path]


def test_old_archive_with_a_row_is_kept(session, upload, list_stored_files):
    upload()
    [path] = list_stored_files()
    set_time_to_epoch(path)

    purge_orphaned_files(session)

    assert list_stored_files() == [path]


def test_file_that_the_server_did_not_write_is_kept(session, tmp_path, list_stored_files):
    path = create_file(tmp_path / "exports/2026.zip")
    set_time_to_epoch(path)

    purge_orphaned_files(session)

    assert list_stored_files() == [path]
