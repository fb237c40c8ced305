from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from turnout.clock import get_current_time
from turnout.mail.models import PendingEmail


def queue_email(
    session: Session, recipient: str, subject: str, body: str, *, lifetime: timedelta, user_id: UUID | None = None
) -> None:
    """Queue a plain-text message, which the worker tries to deliver until `lifetime` has elapsed."""
    expires_at = get_current_time() + lifetime
    session.add(PendingEmail(user_id=user_id, recipient=recipient, subject=subject, body=body, expires_at=expires_at))
