import datetime as dt
from typing import Literal, Self

from pydantic import AwareDatetime, Field, model_validator

from turnout.colleagues.schemas import Colleague
from turnout.holidays.schemas import DateRange
from turnout.schedules.schemas import Rotation
from turnout.schemas import InputSchema, Schema

MAX_UPLOAD_DAYS = 500


class SharedRotation(Rotation):
    """A rotation without its description, which is never shared."""

    description: Literal[""]


class SharedDay(Schema):
    date: dt.date
    rotation: SharedRotation | None = Field(description="Null means unavailable: an absence or a confirmed holiday.")


class SharedDaysUpload(InputSchema):
    days: list[SharedDay] = Field(max_length=MAX_UPLOAD_DAYS)

    @model_validator(mode="after")
    def check_unique_dates(self) -> Self:
        if len({day.date for day in self.days}) < len(self.days):
            raise ValueError("each date must appear at most once in days")
        return self


class SharingStatus(Schema):
    is_swap_finder_enabled: bool
    calendar_feed_created_at: AwareDatetime | None = Field(description="Null when there is no feed.")
    upload_range: DateRange | None = Field(description="The dates to upload today; null without either consent.")
    uploaded_at: AwareDatetime | None


class SwapFinderConsent(Schema):
    is_enabled: bool


class CalendarFeed(Schema):
    path: str = Field(description="Relative to the API's base URL. It contains the secret and is returned only once.")
    created_at: AwareDatetime


class SwapCandidate(Schema):
    colleague: Colleague
    days: list[SharedDay] = Field(description="Ascending; includes the requested date and up to 7 days on each side.")
    uploaded_at: AwareDatetime
