import socket
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import select, update

from turnout.clock import get_current_time
from turnout.mail.delivery import send_pending_emails
from turnout.mail.models import PendingEmail
from turnout.mail.service import queue_email


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.refused_recipients = set()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.refused_recipients.intersection(envelope.rcpt_tos):
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_recipients(self):
        return [message["To"].addresses[0].addr_spec for message in self.messages]


@pytest.fixture
def mailbox(override_settings):
    with socket.create_server(("127.0.0.1", 0)) as free_socket:
        port = free_socket.getsockname()[1]
    handler = RecordingHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    override_settings(mail_server="127.0.0.1", mail_port=port, mail_security="none", mail_from="turnout@example.com")
    yield handler
    controller.stop()


@pytest.fixture
def queue_message(session):
    def queue(recipient="rita@example.com", lifetime=timedelta(minutes=30)):
        queue_email(session, recipient, "Código", "Olá <Rita>", lifetime=lifetime)
        session.commit()

    return queue


def test_queued_message_is_delivered_as_plain_text(mailbox, queue_message, session):
    queue_message()

    send_pending_emails(session)

    [message] = mailbox.messages
    assert (message["Subject"], message.get_body(["plain"]).get_content()) == ("Código", "Olá <Rita>")


def test_delivered_message_is_not_kept(mailbox, queue_message, session):
    queue_message()

    send_pending_emails(session)

    assert session.scalar(select(PendingEmail)) is None


def test_refused_message_does_not_block_the_next(mailbox, queue_message, session):
    mailbox.refused_recipients.add("first@example.com")
    queue_message("first@example.com")
    queue_message("second@example.com")

    send_pending_emails(session)

    assert mailbox.list_recipients() == ["second@example.com"]


def test_refused_message_is_retried(mailbox, queue_message, session):
    mailbox.refused_recipients.add("rita@example.com")
    queue_message()
    send_pending_emails(session)
    mailbox.refused_recipients.clear()
    session.execute(update(PendingEmail).values(next_attempt_at=get_current_time()))

    send_pending_emails(session)

    assert mailbox.list_recipients() == ["rita@example.com"]


def test_expired_message_is_deleted_unsent(mailbox, queue_message, session):
    queue_message(lifetime=timedelta(0))

    send_pending_emails(session)

    assert (mailbox.messages, session.scalar(select(PendingEmail))) == ([], None)
