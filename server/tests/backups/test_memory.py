"""This test calls the ASGI application directly, because TestClient buffers whole bodies."""

import hashlib
import json
import tracemalloc
from uuid import uuid4

import anyio
import pytest

from tests.backups.factories import FILE_PART_HEADER, create_metadata, create_scope
from turnout.units import MEGABYTE

CHUNK = bytes(MEGABYTE)
CHUNK_COUNT = 500
MAX_PEAK_BYTES = 25 * MEGABYTE


def generate_upload_body():
    digest = hashlib.sha256()
    yield FILE_PART_HEADER
    for _ in range(CHUNK_COUNT):
        digest.update(CHUNK)
        yield CHUNK
    metadata = create_metadata(digest.hexdigest())
    yield b'\r\n--boundary\r\nContent-Disposition: form-data; name="metadata"\r\n\r\n'
    yield f"{json.dumps(metadata)}\r\n--boundary--\r\n".encode()


def send_request(app, scope, request_chunks):
    """Return the size of the response body in bytes."""
    response_size = 0

    async def receive():
        chunk = next(request_chunks, None)
        return {"type": "http.request", "body": chunk or b"", "more_body": chunk is not None}

    async def send(message):
        nonlocal response_size
        response_size += len(message.get("body", b""))

    anyio.run(app, scope, receive, send)
    return response_size


@pytest.fixture
def backup_id(user_client):
    backup_id = uuid4()
    yield backup_id
    # pytest keeps the temporary directories of recent runs.
    user_client.delete(f"/backups/{backup_id}")


@pytest.fixture
def get_peak_memory(user_client):
    user_client.get("/backups")  # FastAPI builds its routes on the first request.
    tracemalloc.start()
    yield lambda: tracemalloc.get_traced_memory()[1]
    tracemalloc.stop()


def test_memory_stays_flat_during_a_500_mb_upload_and_download(
    app, create_user_token, user, backup_id, get_peak_memory
):
    token = create_user_token(user)

    send_request(app, create_scope("PUT", backup_id, token), generate_upload_body())
    downloaded_size = send_request(app, create_scope("GET", backup_id, token), iter([]))

    assert downloaded_size == CHUNK_COUNT * MEGABYTE
    assert get_peak_memory() < MAX_PEAK_BYTES
