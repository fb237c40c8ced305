import os
from uuid import uuid4

import pytest

from turnout.backups.service import purge_orphaned_files


def create_file(path):
    path.parent.mkdir()
    path.touch()
    return path


def set_time_to_epoch(path):
    os.utime(path, (0, 0))


def test_old_staged_file_is_deleted(session, tmp_path, list_stored_files):
    set_time_to_epoch(create_file(tmp_path / "staging" / uuid4().hex))

    purge_orphaned_files(session)

    assert list_stored_files() == []


def test_old_archive_without_a_row_is_deleted_after_a_later_upload(session, tmp_path, user, upload):
    path = create_file(tmp_path / f"{user.id}/{uuid4()}.zip")
    set_time_to_epoch(path)
    upload()

    purge_orphaned_files(session)

    assert not path.exists()


def test_old_archive_is_kept_when_the_database_lists_no_later_upload(session, tmp_path, user):
    path = create_file(tmp_path / f"{user.id}/{uuid4()}.zip")
    set_time_to_epoch(path)

    purge_orphaned_files(session)

    assert path.exists()


@pytest.mark.parametrize("directory_name", ["staging", "{user_id}"])
def test_file_of_an_upload_in_progress_is_kept(session, tmp_path, user, upload, directory_name):
    path = create_file(tmp_path / directory_name.format(user_id=user.id) / f"{uuid4()}.zip")
    upload()

    purge_orphaned_files(session)

    assert path.exists()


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
