"""Tests against a uvicorn process. The workers' HTTP requests run in the test process, on the same database."""

import json
from contextlib import contextmanager
from pathlib import PurePosixPath

import httpx
import pytest
from websockets.sync.client import connect

from tests.processes import TIMEOUT_SECONDS, run_api, wait_until


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("uvicorn") / "output.log"


@pytest.fixture(scope="module")
def server_address(database, log_path):
    with run_api(log_path) as api:
        yield api.address


@contextmanager
def open_socket(server_address, token):
    with connect(f"ws://{server_address}/ws", open_timeout=TIMEOUT_SECONDS, proxy=None) as websocket:
        websocket.send(json.dumps({"type": "authenticate", "token": token}))
        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"type": "ready"}
        yield websocket


def test_event_reaches_a_client_of_another_process(server_address, sender, recipient):
    with open_socket(server_address, recipient.token) as websocket:
        offer = sender.create_offer(recipientId=recipient.id)

        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"type": "swapChanged", "offerId": offer["id"]}


def test_log_omits_the_feed_secret(server_address, log_path, sender):
    feed_path = sender.create_feed()

    httpx.get(f"http://{server_address}{feed_path}", timeout=TIMEOUT_SECONDS, trust_env=False).raise_for_status()

    wait_until(lambda: "/feeds/" in log_path.read_text())
    assert PurePosixPath(feed_path).stem not in log_path.read_text()


def test_log_omits_the_socket_token(server_address, log_path, sender):
    with open_socket(server_address, sender.token):
        log = log_path.read_text()

    assert "/ws" in log
    assert sender.token not in log
