import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, Exists, ForeignKey, exists
from sqlalchemy.orm import Mapped, mapped_column

from turnout.column_types import ModelJson
from turnout.database import Base
from turnout.sharing.schemas import SharedRotation


class SharingConsentRecord(Base):
    """Exists only while the user consents to the swap finder, the feed or both. Deleting it deletes the days."""

    __tablename__ = "sharing_consents"
    __table_args__ = (
        CheckConstraint("is_swap_finder_enabled OR feed_secret_hash IS NOT NULL", name="any_consent"),
        CheckConstraint("(feed_secret_hash IS NULL) = (feed_created_at IS NULL)", name="feed_created_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    is_swap_finder_enabled: Mapped[bool]
    feed_secret_hash: Mapped[str | None] = mapped_column(unique=True)
    feed_created_at: Mapped[dt.datetime | None]
    uploaded_at: Mapped[dt.datetime | None]


class SharedDayRecord(Base):
    __tablename__ = "shared_days"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("sharing_consents.user_id", ondelete="CASCADE"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    rotation: Mapped[SharedRotation | None] = mapped_column(ModelJson(SharedRotation))  # None when unavailable


def match_unavailable_day(user_id: UUID, day: dt.date | Mapped[dt.date]) -> Exists:
    """Return the SQL condition that the user has uploaded `day` as unavailable."""
    return exists().where(
        SharedDayRecord.user_id == user_id, SharedDayRecord.date == day, SharedDayRecord.rotation.is_(None)
    )
