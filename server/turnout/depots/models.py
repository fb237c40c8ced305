import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from turnout.clock import get_current_time
from turnout.database import Base, UuidPrimaryKey


class Depot(Base):
    __tablename__ = "depots"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str]  # IANA name, e.g. Europe/Lisbon
    country: Mapped[str] = mapped_column(String(2))  # ISO 3166-1 alpha-2
    subdivision: Mapped[str | None]  # ISO 3166-2 code without the country prefix, e.g. SCT
    currency: Mapped[str] = mapped_column(String(3))  # ISO 4217

    def get_current_date(self) -> datetime.date:
        """Return today's date in the depot's time zone."""
        return get_current_time().astimezone(ZoneInfo(self.time_zone)).date()

    def __str__(self) -> str:
        return self.name


Index("uq_depots_name", func.lower(Depot.name), unique=True)


class DepotPublicHoliday(Base):
    """A public holiday that a depot observes in addition to those of its country and subdivision."""

    __tablename__ = "depot_public_holidays"
    __table_args__ = (UniqueConstraint("depot_id", "date"),)

    id: Mapped[UuidPrimaryKey]
    depot_id: Mapped[UUID] = mapped_column(ForeignKey("depots.id", ondelete="CASCADE"))
    date: Mapped[datetime.date]
    name: Mapped[str]

    depot: Mapped[Depot] = relationship()
