from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from turnout.database import Base, CreatedAt, UuidPrimaryKey
from turnout.depots.models import Depot


class Schedule(Base):
    __tablename__ = "schedules"

    id: Mapped[UuidPrimaryKey]
    depot_id: Mapped[UUID] = mapped_column(ForeignKey("depots.id"))
    name: Mapped[str]

    depot: Mapped[Depot] = relationship()
    versions: Mapped[list["PublishedVersion"]] = relationship(
        back_populates="schedule", order_by="PublishedVersion.version", cascade="all, delete", passive_deletes=True
    )

    def __str__(self) -> str:
        return self.name


Index("uq_schedules_depot_id_name", Schedule.depot_id, func.lower(Schedule.name), unique=True)


class PublishedVersion(Base):
    """A version of a schedule. A database trigger rejects every update, since phones keep their own copy."""

    __tablename__ = "schedule_versions"
    __table_args__ = (
        CheckConstraint("week_starts_on IN ('monday', 'sunday')", name="week_starts_on"),
        CheckConstraint("week_count > 0 AND jsonb_array_length(templates) = week_count * 7", name="template_count"),
    )

    schedule_id: Mapped[UUID] = mapped_column(ForeignKey("schedules.id", ondelete="CASCADE"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    valid_from: Mapped[date]
    week_count: Mapped[int]
    week_starts_on: Mapped[str]
    templates: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)  # RotationTemplate objects
    published_at: Mapped[CreatedAt]

    schedule: Mapped[Schedule] = relationship(back_populates="versions")

    def __str__(self) -> str:
        return f"Version {self.version} from {self.valid_from}"
