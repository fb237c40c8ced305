from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from turnout.database import Base, CreatedAt, UuidPrimaryKey


class PendingEmail(Base):
    """A message awaiting delivery. The body can hold a code, so the row is deleted once it is sent or expired."""

    __tablename__ = "pending_emails"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    next_attempt_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
