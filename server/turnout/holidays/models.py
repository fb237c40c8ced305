from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Exists, ForeignKey, exists
from sqlalchemy.orm import Mapped, mapped_column

from turnout.column_types import create_enum_type
from turnout.database import Base


class HolidayStatus(StrEnum):
    PLANNED = "planned"
    CONFIRMED = "confirmed"


class HolidayRecord(Base):
    __tablename__ = "holidays"
    __table_args__ = (CheckConstraint("start_date <= end_date", name="date_order"),)

    # Clients generate `id`, so it is unique for each user only.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[UUID]
    start_date: Mapped[date]
    end_date: Mapped[date]
    status: Mapped[HolidayStatus] = mapped_column(create_enum_type(HolidayStatus))
    shared_with_depot: Mapped[bool]


def match_confirmed_holiday(user_id: UUID, day: date | Mapped[date]) -> Exists:
    """Return the SQL condition that the user has a confirmed holiday on `day`."""
    return exists().where(
        HolidayRecord.user_id == user_id,
        HolidayRecord.status == HolidayStatus.CONFIRMED,
        HolidayRecord.start_date <= day,
        HolidayRecord.end_date >= day,
    )
