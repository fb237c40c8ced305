import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from pydantic import Field, field_validator

from turnout.schedules.schemas import Weekday
from turnout.schemas import InputSchema, Schema


class ReferenceTable(StrEnum):
    ERRORS = "errors"
    RADIO = "radio"
    CONTACTS = "contacts"
    CODES = "codes"


class CodeKind(StrEnum):
    ABSENCE = "absence"
    DUE = "due"


class ReferenceItem(InputSchema):
    """A row of a reference table. `key_fields` identify it across imports."""

    key_fields: ClassVar[tuple[str, ...]]

    def get_key(self) -> tuple[str, ...]:
        return tuple(getattr(self, name) for name in self.key_fields)


class ErrorCode(ReferenceItem):
    """A train-protection error code, identified by `code`."""

    key_fields = ("code",)

    code: str = Field(min_length=1, max_length=20)
    meaning: str = Field(min_length=1, max_length=500)
    procedure: str = Field(min_length=1, max_length=10_000, description="Plain text with one step a line.")


class RadioChannel(ReferenceItem):
    """Identified by all of its fields. `station` and `section` may be empty."""

    key_fields = ("line", "station", "section", "channel")

    line: str = Field(min_length=1, max_length=100)
    station: str = Field(max_length=100)
    section: str = Field(max_length=200)
    channel: str = Field(min_length=1, max_length=40)


class Contact(ReferenceItem):
    """Identified by `name` and `phone`. `role` may be empty."""

    key_fields = ("name", "phone")

    name: str = Field(min_length=1, max_length=100)
    role: str = Field(max_length=200)
    phone: str = Field(min_length=1, max_length=40, description="As written, with spaces and leading zeros.")

    @field_validator("phone")
    @classmethod
    def check_phone(cls, phone: str) -> str:
        if re.fullmatch(r"\d[.,]\d+E\+?\d+", phone, re.IGNORECASE):
            raise ValueError(f'A spreadsheet shortened the number to "{phone}". Format it as text and type it again.')
        if not re.fullmatch(r"[+(*#]*\d[\d ().*#-]*", phone):
            raise ValueError(f'"{phone}" cannot be dialled. Write one number, and put an extension in the role.')
        return phone


class Code(ReferenceItem):
    """An absence or due-date code, identified by `kind` and `code`."""

    key_fields = ("kind", "code")

    kind: CodeKind
    code: str = Field(min_length=1, max_length=20)
    label: str = Field(min_length=1, max_length=200)


class ReferenceList(Schema):
    updated_at: datetime | None = Field(description="The time of the last change to any row; null before the first.")


class ErrorCodeList(ReferenceList):
    items: list[ErrorCode]


class RadioChannelList(ReferenceList):
    items: list[RadioChannel]


class ContactList(ReferenceList):
    items: list[Contact]


class CodeList(ReferenceList):
    items: list[Code]


# A dataclass with slots, since an import holds up to 2,000,000 of them in memory.
@dataclass(frozen=True, slots=True)
class TripStop:
    """Times are minutes from midnight of the service day, so 1543 is 01:43 on the next day."""

    station: str
    arrival: int | None
    departure: int | None


class Trip(Schema):
    """One variant of a train. It runs on addedDates, and on its weekdays within the range except on removedDates."""

    train_number: str
    weekdays: list[Weekday]
    start_date: date | None = Field(description="Inclusive; null is unbounded.")
    end_date: date | None = Field(description="Inclusive; null is unbounded.")
    added_dates: list[date]
    removed_dates: list[date]
    stops: list[TripStop]


class TimetableCounts(Schema):
    train_count: int
    trip_count: int
    stop_time_count: int


def count_timetable(trips: Sequence[Trip]) -> TimetableCounts:
    return TimetableCounts(
        train_count=len({trip.train_number for trip in trips}),
        trip_count=len(trips),
        stop_time_count=sum(len(trip.stops) for trip in trips),
    )


class TimetablePage(TimetableCounts):
    """The counts cover all pages. Before the first publication there is one empty page."""

    publication_id: UUID | None = Field(description="Changes whenever the timetable does.")
    updated_at: datetime | None
    page: int
    page_count: int
    trips: list[Trip]
