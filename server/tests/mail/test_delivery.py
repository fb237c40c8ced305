import socket
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from tests.mail.smtp import RecordingHandler, run_smtp_server
from turnout.clock import get_current_time
from turnout.mail import delivery
from turnout.mail.delivery import send_pending_emails
from turnout.mail.models import PendingEmail
from turnout.mail.service import queue_email


@pytest.fixture
def mailbox(override_settings):
    handler = RecordingHandler()
    with run_smtp_server(handler) as mail_settings:
        override_settings(**mail_settings)
        yield handler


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


def test_run_ends_when_the_server_does_not_answer(mailbox, queue_message, session, override_settings, monkeypatch):
    monkeypatch.setattr(delivery, "SMTP_TIMEOUT_SECONDS", 1)
    queue_message("first@example.com")
    queue_message("second@example.com")

    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        override_settings(mail_port=silent_server.getsockname()[1])
        send_pending_emails(session)

    due_recipients = select(PendingEmail.recipient).where(PendingEmail.next_attempt_at <= get_current_time())
    assert session.scalars(due_recipients).all() == ["second@example.com"]


def test_run_ends_when_the_server_drops_the_connection(mailbox, queue_message, session):
    mailbox.is_dropping_connections = True
    queue_message("first@example.com")
    queue_message("second@example.com")

    send_pending_emails(session)

    assert mailbox.attempt_count == 1


def test_message_that_becomes_due_again_waits_for_the_next_run(mailbox, queue_message, session, monkeypatch):
    monkeypatch.setattr(delivery, "RETRY_INTERVAL", timedelta(0))
    mailbox.refused_recipients.add("rita@example.com")
    queue_message(lifetime=timedelta(seconds=5))

    send_pending_emails(session)

    assert mailbox.attempt_count == 1


def test_expired_message_is_deleted_unsent(mailbox, queue_message, session):
    queue_message(lifetime=timedelta(0))

    send_pending_emails(session)

    assert (mailbox.messages, session.scalar(select(PendingEmail))) == ([], None)
