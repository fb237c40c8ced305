import hashlib
import json
from uuid import uuid4

import pytest

from tests.backups.factories import create_metadata


@pytest.fixture(autouse=True)
def list_stored_files(override_settings, tmp_path):
    override_settings(backup_directory=tmp_path)
    return lambda: [path for path in tmp_path.rglob("*") if path.is_file()]


@pytest.fixture
def upload(user_client):
    """Upload `content` as `user`. Other keyword arguments replace metadata fields."""

    def put(content=b"archive", *, backup_id=None, client=user_client, params=None, **fields):
        metadata = create_metadata(hashlib.sha256(content).hexdigest())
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
