from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from turnout.clock import get_current_time
from turnout.colleagues.initials import format_initials
from turnout.database import Base, CreatedAt, UuidPrimaryKey
from turnout.depots.models import Depot


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    depot_id: Mapped[UUID] = mapped_column(ForeignKey("depots.id", ondelete="RESTRICT"), index=True)
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)  # lower case
    password_hash: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]

    depot: Mapped[Depot] = relationship()

    @property
    def initials(self) -> str:
        """The first letters of the first and last word of the name, e.g. AM for Alex J. Morgan."""
        return format_initials(self.name, surname_length=1)

    def __str__(self) -> str:
        return self.name


class AuthSession(Base):
    """One signed-in phone. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_id: Mapped[str]
    device_name: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    renewed_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()


class ActivationCode(Base):
    __tablename__ = "activation_codes"

    id: Mapped[UuidPrimaryKey]
    depot_id: Mapped[UUID] = mapped_column(ForeignKey("depots.id", ondelete="CASCADE"), index=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    code_suffix: Mapped[str]  # the last group of the code, by which an administrator identifies it
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    used_at: Mapped[datetime | None]
    # The code stays used after its account is deleted.
    used_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)

    depot: Mapped[Depot] = relationship()
    used_by: Mapped[User | None] = relationship()

    @property
    def is_expired(self) -> bool:
        return self.expires_at is not None and self.expires_at <= get_current_time()


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class RateLimitEvent(Base):
    """One attempt that counts towards a rate limit until `expires_at`."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    id: Mapped[UuidPrimaryKey]
    key_hash: Mapped[str]
    expires_at: Mapped[datetime]
