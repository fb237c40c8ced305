from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from turnout.database import Base, CreatedAt, UuidPrimaryKey


class ReferenceRow(Base):
    """A row of a reference table. Ascending `id` is the order of the imported file."""

    __abstract__ = True

    id: Mapped[int] = mapped_column(primary_key=True)


class ErrorCodeRow(ReferenceRow):
    __tablename__ = "error_codes"

    code: Mapped[str] = mapped_column(unique=True)
    meaning: Mapped[str]
    procedure: Mapped[str]


class RadioChannelRow(ReferenceRow):
    __tablename__ = "radio_channels"
    __table_args__ = (UniqueConstraint("line", "station", "section", "channel"),)

    line: Mapped[str]
    station: Mapped[str] = mapped_column(default="")
    section: Mapped[str] = mapped_column(default="")
    channel: Mapped[str]


class ContactRow(ReferenceRow):
    __tablename__ = "contacts"
    __table_args__ = (UniqueConstraint("name", "phone"),)

    name: Mapped[str]
    role: Mapped[str] = mapped_column(default="")
    phone: Mapped[str]


class CodeRow(ReferenceRow):
    __tablename__ = "codes"
    __table_args__ = (UniqueConstraint("kind", "code"), CheckConstraint("kind IN ('absence', 'due')", name="kind"))

    kind: Mapped[str]
    code: Mapped[str]
    label: Mapped[str]


class ReferenceUpdate(Base):
    """The time of the last write to a reference table. Database triggers maintain it, whoever writes."""

    __tablename__ = "reference_updates"

    table_name: Mapped[str] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]


class TimetablePublication(Base):
    """The current timetable. Publishing replaces this row and its pages in one transaction."""

    __tablename__ = "timetable_publications"

    id: Mapped[UuidPrimaryKey]
    published_at: Mapped[CreatedAt]
    page_count: Mapped[int]
    train_count: Mapped[int]
    trip_count: Mapped[int]
    stop_time_count: Mapped[int]


class TimetablePageRow(Base):
    """Trips are stored as they are served, because phones download them whole and search locally."""

    __tablename__ = "timetable_pages"

    publication_id: Mapped[UUID] = mapped_column(
        ForeignKey("timetable_publications.id", ondelete="CASCADE"), primary_key=True
    )
    number: Mapped[int] = mapped_column(primary_key=True)  # Counts from 1.
    body: Mapped[str]  # A TimetablePage as JSON.
