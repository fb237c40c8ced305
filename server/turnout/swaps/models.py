import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from turnout.column_types import ModelJson, create_enum_type
from turnout.database import Base, CreatedAt
from turnout.schedules.schemas import Rotation


class SwapKind(StrEnum):
    SWAP = "swap"
    REPLACEMENT = "replacement"


class SwapStatus(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class SwapRole(StrEnum):
    SENDER = "sender"
    RECIPIENT = "recipient"


class SwapOfferRecord(Base):
    __tablename__ = "swap_offers"
    __table_args__ = (
        # One open offer for each sender and date.
        Index(None, "sender_id", "date", unique=True, postgresql_where=text("status = 'OPEN'")),
        Index(None, "depot_id", "sequence"),
        CheckConstraint("sender_id <> recipient_id", name="distinct_users"),
        CheckConstraint("(recipient_id IS NULL) = (is_depot_wide AND status <> 'ACCEPTED')", name="recipient"),
        CheckConstraint("(recipient_rotation IS NOT NULL) = (status = 'ACCEPTED')", name="recipient_rotation"),
        CheckConstraint("(closed_at IS NULL) = (status = 'OPEN')", name="closed_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(Identity())  # pagination cursor
    depot_id: Mapped[UUID] = mapped_column(ForeignKey("depots.id", ondelete="CASCADE"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    is_depot_wide: Mapped[bool]
    date: Mapped[dt.date] = mapped_column(index=True)
    kind: Mapped[SwapKind] = mapped_column(create_enum_type(SwapKind))
    status: Mapped[SwapStatus] = mapped_column(create_enum_type(SwapStatus), default=SwapStatus.OPEN)
    sender_rotation: Mapped[Rotation] = mapped_column(ModelJson(Rotation))
    recipient_rotation: Mapped[Rotation | None] = mapped_column(ModelJson(Rotation))
    created_at: Mapped[CreatedAt]
    closed_at: Mapped[dt.datetime | None]


class SwapDeclineRecord(Base):
    """Hides a depot-wide offer from one user."""

    __tablename__ = "swap_declines"

    offer_id: Mapped[UUID] = mapped_column(ForeignKey("swap_offers.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)


class AcceptedSwapRecord(Base):
    """One user's side of an accepted offer. It outlives the offer and the colleague's account."""

    __tablename__ = "accepted_swaps"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    offer_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Assigned while the user's row is locked, so one user's rows commit in this order and a cursor skips none.
    sequence: Mapped[int] = mapped_column(Identity())
    colleague_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    date: Mapped[dt.date]
    kind: Mapped[SwapKind] = mapped_column(create_enum_type(SwapKind))
    role: Mapped[SwapRole] = mapped_column(create_enum_type(SwapRole))
    previous_rotation: Mapped[Rotation] = mapped_column(ModelJson(Rotation))
    new_rotation: Mapped[Rotation | None] = mapped_column(ModelJson(Rotation))
    offered_at: Mapped[dt.datetime]
    accepted_at: Mapped[dt.datetime]
