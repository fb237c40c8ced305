import hashlib
import os
from uuid import uuid4

import anyio
import pytest
from fastapi.testclient import TestClient

from tests.backups.factories import FILE_PART_HEADER, create_scope
from tests.responses import get_error
from turnout.main import create_app
from turnout.units import MEGABYTE


def send_interrupted_upload(app, token):
    """Send the start of a body and disconnect. Return the status and the number of reads by the server."""
    incoming = [{"type": "http.request", "body": FILE_PART_HEADER, "more_body": True}, {"type": "http.disconnect"}]
    outgoing = []

    async def receive():
        return incoming.pop(0)

    async def send(message):
        outgoing.append(message)

    anyio.run(app, create_scope("PUT", uuid4(), token), receive, send)
    return outgoing[0]["status"], 2 - len(incoming)


def test_download_has_the_uploaded_bytes(upload, user_client):
    content = os.urandom(3 * MEGABYTE)
    backup_id = upload(content).json()["id"]

    assert user_client.get(f"/backups/{backup_id}").content == content


def test_list_describes_each_backup(upload, user_client):
    upload(b"archive", createdAt="2026-03-10T04:40:00+01:00")

    [backup] = user_client.get("/backups").json()["backups"]

    assert backup["sizeBytes"] == 7
    assert backup["metadata"] == {
        "createdAt": "2026-03-10T03:40:00Z",
        "installationId": "first",
        "deviceName": "Pixel 8",
        "formatVersion": 1,
        "sha256": hashlib.sha256(b"archive").hexdigest(),
        "contentCounts": {"notes": 12, "photos": 3},
    }


def test_repeated_upload_makes_one_backup(upload, list_backup_ids):
    backup_id = str(uuid4())

    status_codes = [upload(backup_id=backup_id).status_code for _ in range(2)]

    assert (status_codes, list_backup_ids()) == ([200, 200], [backup_id])


def test_different_content_cannot_replace_a_backup(upload, user_client):
    backup_id = upload(b"original").json()["id"]

    response = upload(b"different", backup_id=backup_id)

    assert get_error(response) == (409, "backup_conflict")
    assert user_client.get(f"/backups/{backup_id}").content == b"original"


def test_corrupted_upload_is_not_stored(upload, list_backup_ids, list_stored_files):
    response = upload(sha256="0" * 64)

    assert get_error(response) == (422, "checksum_mismatch")
    assert (list_backup_ids(), list_stored_files()) == ([], [])


def test_interrupted_upload_is_not_stored(app, create_user_token, user, list_backup_ids, list_stored_files):
    send_interrupted_upload(app, create_user_token(user))

    assert (list_backup_ids(), list_stored_files()) == ([], [])


def test_token_is_checked_before_the_body_is_read(app, session):
    assert send_interrupted_upload(app, "invalid") == (401, 0)


@pytest.mark.parametrize(
    "fields",
    [
        {"createdAt": "2026-03-10T03:40:00"},
        {"createdAt": "0001-01-01T00:00:00+10:00"},
        {"contentCounts": {"notes": -1}},
        {"contentCounts": {"no\x00tes": 1}},
        {"formatVersion": 2**31},
    ],
)
def test_invalid_metadata_is_refused(upload, fields):
    assert get_error(upload(**fields)) == (422, "validation_error")


def test_form_without_a_file_is_refused(user_client):
    assert get_error(user_client.put(f"/backups/{uuid4()}", data={"metadata": "{}"})) == (422, "validation_error")


def test_upload_over_the_size_limit_is_refused_with_the_limit(upload, user_client, override_settings):
    override_settings(backup_max_bytes=2 * MEGABYTE)
    limited_client = TestClient(create_app(), headers=user_client.headers)

    response = upload(bytes(3 * MEGABYTE), client=limited_client)

    assert (response.status_code, response.json()["detail"]) == (413, "The request body exceeds the limit of 2 MB")


def test_unwritable_storage_is_reported(upload, override_settings, tmp_path):
    (tmp_path / "file").touch()
    override_settings(backup_directory=tmp_path / "file")

    assert get_error(upload()) == (507, "storage_unavailable")


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_backup_of_another_user_is_not_found(upload, create_client, create_user, method):
    backup_id = upload().json()["id"]

    assert get_error(create_client(create_user()).request(method, f"/backups/{backup_id}")) == (404, "not_found")


def test_upload_to_the_id_of_another_user_is_not_found(upload, create_client, create_user):
    backup_id = upload().json()["id"]

    assert get_error(upload(backup_id=backup_id, client=create_client(create_user()))) == (404, "not_found")


def test_backup_of_another_user_is_not_listed(upload, create_client, create_user, list_backup_ids):
    upload(client=create_client(create_user()))

    assert list_backup_ids() == []


def test_deletion_removes_the_backup_and_its_file(upload, user_client, list_backup_ids, list_stored_files):
    backup_id = upload().json()["id"]

    user_client.delete(f"/backups/{backup_id}")

    assert (list_backup_ids(), list_stored_files()) == ([], [])


def test_account_deletion_removes_the_files_of_that_account(
    upload, user_client, create_client, create_user, list_stored_files
):
    upload(b"own")
    upload(b"colleague", client=create_client(create_user()))

    user_client.post("/me/delete", json={"password": "correct horse"})

    assert [path.read_bytes() for path in list_stored_files()] == [b"colleague"]


def test_backup_whose_file_is_lost_is_not_found(upload, user_client, list_stored_files):
    backup_id = upload().json()["id"]
    list_stored_files()[0].unlink()

    assert get_error(user_client.get(f"/backups/{backup_id}")) == (404, "not_found")


def test_repeated_upload_replaces_a_lost_file(upload, user_client, list_stored_files):
    backup_id = upload(b"archive").json()["id"]
    list_stored_files()[0].unlink()

    upload(b"archive", backup_id=backup_id)

    assert user_client.get(f"/backups/{backup_id}").content == b"archive"
