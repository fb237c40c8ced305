from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.responses import get_error


@pytest.fixture
def seven_backup_ids(upload):
    """Seven backups of 10 bytes from one installation, newest first."""
    return [upload(bytes(10)).json()["id"] for _ in range(7)][::-1]


def test_eighth_upload_prunes_the_oldest(upload, seven_backup_ids, list_backup_ids):
    new_id = upload().json()["id"]

    assert list_backup_ids() == [new_id, *seven_backup_ids[:6]]


def test_pruning_deletes_the_file(upload, seven_backup_ids, list_stored_files):
    upload()

    assert len(list_stored_files()) == 7


def test_upload_from_a_phone_with_a_wrong_clock_is_kept(upload, seven_backup_ids, list_backup_ids):
    new_id = upload(createdAt="2001-01-01T00:00:00Z").json()["id"]

    assert list_backup_ids()[0] == new_id


def test_eight_uploads_from_a_new_installation_keep_the_backup_of_the_old_one(upload, list_backup_ids):
    old_id = upload(installationId="old").json()["id"]

    new_ids = [upload(installationId="new").json()["id"] for _ in range(8)]

    assert set(list_backup_ids()) == {old_id, *new_ids[1:]}


def test_corrupted_upload_prunes_nothing(upload, seven_backup_ids, list_backup_ids):
    upload(sha256="0" * 64)

    assert list_backup_ids() == seven_backup_ids


def test_repeated_upload_prunes_nothing(upload, seven_backup_ids, list_backup_ids):
    upload(bytes(10), backup_id=seven_backup_ids[0])

    assert list_backup_ids() == seven_backup_ids


def test_upload_can_opt_out_of_pruning(upload, seven_backup_ids, list_backup_ids):
    new_id = upload(params={"prune": False}).json()["id"]

    assert list_backup_ids() == [new_id, *seven_backup_ids]


def test_quota_is_counted_after_pruning(upload, seven_backup_ids, override_settings):
    override_settings(backup_quota_bytes=70)

    assert upload(bytes(10)).status_code == 200


def test_upload_over_the_quota_changes_nothing(upload, seven_backup_ids, override_settings, list_backup_ids):
    override_settings(backup_quota_bytes=70)

    response = upload(bytes(11))

    assert get_error(response) == (409, "quota_exceeded")
    assert list_backup_ids() == seven_backup_ids


def test_parallel_uploads_cannot_exceed_the_quota(upload, override_settings, list_backup_ids):
    override_settings(backup_quota_bytes=20)

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(upload, [bytes(10)] * 6))

    assert len(list_backup_ids()) == 2


def test_list_reports_the_use_of_the_quota(user_client, seven_backup_ids, override_settings):
    override_settings(backup_quota_bytes=100)

    body = user_client.get("/backups").json()

    assert (body["usedBytes"], body["quotaBytes"]) == (70, 100)
