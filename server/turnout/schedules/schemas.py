from datetime import date
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from turnout.schemas import Schema

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", examples=["06:20"])]
Weekday = Annotated[int, Field(ge=1, le=7, description="ISO weekday: 1 is Monday.")]


class RestType(StrEnum):
    HEADQUARTERS = "headquarters"
    AWAY = "away"
    NONE = "none"


class WeekStart(StrEnum):
    MONDAY = "monday"
    SUNDAY = "sunday"


class Rotation(Schema):
    """One day's service. A working day with null times is a spare day. Absent text is an empty string."""

    code: str = Field(max_length=20)
    start_time: ClockTime | None
    start_place: str = Field(max_length=100)
    end_time: ClockTime | None
    end_place: str = Field(max_length=100)
    ends_next_day: bool
    description: str = Field(max_length=1000)
    rest_type: RestType
    is_rest_day: bool

    @model_validator(mode="after")
    def check_times(self) -> Self:
        if (self.start_time is None) != (self.end_time is None):
            raise ValueError("startTime and endTime must both be set or both be null")
        if self.start_time is not None and self.is_rest_day:
            raise ValueError("startTime and endTime must be null when isRestDay is true")
        if self.start_time is not None and self.start_time == self.end_time and not self.ends_next_day:
            raise ValueError("endsNextDay must be true when startTime equals endTime")
        return self


class RotationTemplate(Rotation):
    week_index: int = Field(ge=0, description="Counts from 0.")
    weekday: Weekday


class Roster(Schema):
    """A complete cycle: seven templates a week, ordered by weekIndex and weekday."""

    week_count: int = Field(ge=1)
    week_starts_on: WeekStart
    templates: list[RotationTemplate]


class ScheduleVersion(Roster):
    version: int
    valid_from: date = Field(description="The first version also covers earlier dates.")


class ScheduleTemplates(Schema):
    schedule_id: UUID
    versions: list[ScheduleVersion] = Field(
        description="Ascending by version. On a date, the last version whose validFrom is on or before it applies."
    )


class ScheduleSummary(Schema):
    """A schedule, with weekCount and version of its newest version."""

    id: UUID
    depot_id: UUID
    name: str
    week_count: int
    version: int
