import asyncio
from datetime import timedelta
from threading import Event

import pytest

from tests.faults.postgresql import (
    block_writes,
    query_scalar,
    terminate_connections,
    wait_for_blocked_write,
)
from tests.mail.smtp import RecordingHandler, run_smtp_server
from tests.processes import run_worker, wait_until
from turnout.database import open_session
from turnout.mail.service import queue_email


class BlockingHandler(RecordingHandler):
    """Never answers the first message, which keeps the worker in the middle of its task."""

    def __init__(self):
        super().__init__()
        self.has_blocked = Event()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if not self.has_blocked.is_set():
            self.has_blocked.set()
            await asyncio.Event().wait()
        return await super().handle_DATA(server, session, envelope)


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def mailbox(session, handler, monkeypatch):
    with run_smtp_server(handler) as mail_settings:
        for name, value in mail_settings.items():
            monkeypatch.setenv(name.upper(), str(value))
        yield handler


def queue_message(recipient):
    with open_session() as session:
        queue_email(session, recipient, "Subject", "Body", lifetime=timedelta(minutes=30))


def wait_for_empty_queue():
    wait_until(lambda: query_scalar("SELECT count(*) FROM pending_emails") == 0)


@pytest.mark.parametrize("handler", [BlockingHandler()])
def test_message_of_a_killed_worker_is_delivered_once_after_a_restart(mailbox, tmp_path):
    queue_message("rita@example.com")
    with run_worker(tmp_path):
        wait_until(mailbox.has_blocked.is_set)

    with run_worker(tmp_path):
        wait_for_empty_queue()

    assert mailbox.list_recipients() == ["rita@example.com"]


def test_worker_continues_after_it_loses_its_connections_while_scheduling(mailbox, tmp_path):
    queue_message("before@example.com")
    with run_worker(tmp_path):
        wait_for_empty_queue()

        with block_writes("kombu_message"):
            wait_for_blocked_write()
            terminate_connections()
        queue_message("after@example.com")
        wait_for_empty_queue()

    assert mailbox.list_recipients() == ["before@example.com", "after@example.com"]
