"""Sends queued messages over SMTP. Runs in the worker."""

import asyncio
from datetime import datetime, timedelta

import structlog
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from turnout.clock import get_current_time
from turnout.config import get_settings
from turnout.mail.models import PendingEmail

RETRY_INTERVAL = timedelta(minutes=1)
SMTP_TIMEOUT_SECONDS = 20
# fastapi-mail wraps a failure to connect or log in. A later timeout or disconnection is an OSError.
CONNECTION_ERROR_TYPES = (ConnectionErrors, OSError)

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


def _lock_next_due_email(session: Session, due_by: datetime) -> PendingEmail | None:
    return session.scalar(
        select(PendingEmail)
        .where(PendingEmail.next_attempt_at <= due_by, PendingEmail.expires_at > get_current_time())
        .order_by(PendingEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def send_pending_emails(session: Session) -> None:
    """Try each due message once. Commits after each, so an interrupted run repeats at most one.

    A connection failure ends the run, because every further message could hold the worker for another timeout.
    """
    started_at = get_current_time()
    session.execute(delete(PendingEmail).where(PendingEmail.expires_at <= started_at))
    session.commit()
    while email := _lock_next_due_email(session, due_by=started_at):
        try:
            _send_email(email)
        except Exception as error:  # One undeliverable message must not block the others.
            logger.error("email_delivery_failed", email_id=str(email.id), error=str(error))
            email.next_attempt_at = get_current_time() + RETRY_INTERVAL
            if isinstance(error, CONNECTION_ERROR_TYPES):
                session.commit()
                return
        else:
            session.delete(email)
        session.commit()
