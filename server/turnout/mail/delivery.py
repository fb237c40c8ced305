"""Sends queued messages over SMTP. Runs in the worker."""

import asyncio
from datetime import timedelta

import structlog
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from turnout.clock import get_current_time
from turnout.config import get_settings
from turnout.mail.models import PendingEmail

RETRY_INTERVAL = timedelta(minutes=1)
SMTP_TIMEOUT_SECONDS = 20

logger = structlog.get_logger()


def _create_mailer() -> FastMail:
    settings = get_settings()
    if settings.mail_server is None or settings.mail_from is None:
        raise ValueError("MAIL_SERVER and MAIL_FROM must be set to send e-mail")
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.mail_server,
            MAIL_PORT=settings.mail_port,
            MAIL_STARTTLS=settings.mail_security == "starttls",
            MAIL_SSL_TLS=settings.mail_security == "tls",
            USE_CREDENTIALS=bool(settings.mail_username),
            MAIL_USERNAME=settings.mail_username,
            MAIL_PASSWORD=settings.mail_password,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Turnout",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )


def _send_email(email: PendingEmail) -> None:
    message = MessageSchema(
        recipients=[NameEmail("", email.recipient)], subject=email.subject, body=email.body, subtype=MessageType.plain
    )
    asyncio.run(_create_mailer().send_message(message))


def _lock_next_due_email(session: Session) -> PendingEmail | None:
    now = get_current_time()
    return session.scalar(
        select(PendingEmail)
        .where(PendingEmail.next_attempt_at <= now, PendingEmail.expires_at > now)
        .order_by(PendingEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def send_pending_emails(session: Session) -> None:
    """Send every due message. Commits after each, so an interrupted run repeats at most one."""
    session.execute(delete(PendingEmail).where(PendingEmail.expires_at <= get_current_time()))
    session.commit()
    while email := _lock_next_due_email(session):
        try:
            _send_email(email)
        except Exception as error:  # One undeliverable message must not block the others.
            logger.error("email_delivery_failed", email_id=str(email.id), error=str(error))
            email.next_attempt_at = get_current_time() + RETRY_INTERVAL
        else:
            session.delete(email)
        session.commit()
