import hashlib
import json
from uuid import uuid4

import pytest


@pytest.fixture(autouse=True)
def list_stored_files(override_settings, tmp_path):
    override_settings(backup_directory=tmp_path)
    return lambda: [path for path in tmp_path.rglob("*") if path.is_file()]


@pytest.fixture
def upload(user_client):
    """Upload `content` as `user`. Other keyword arguments replace metadata fields."""

    def put(content=b"archive", *, backup_id=None, client=user_client, params=None, **fields):
        metadata = {
            "createdAt": "2026-03-10T03:40:00Z",
            "installationId": "first",
            "deviceName": "Pixel 8",
            "formatVersion": 1,
            "sha256": hashlib.sha256(content).hexdigest(),
            "contentCounts": {"notes": 12, "photos": 3},
        }
        return client.put(
            f"/backups/{backup_id or uuid4()}",
            params=params,
            data={"metadata": json.dumps(metadata | fields)},
            files={"file": ("backup.zip", content, "application/zip")},
        )

    return put


@pytest.fixture
def list_backup_ids(user_client):
    return lambda: [backup["id"] for backup in user_client.get("/backups").json()["backups"]]
