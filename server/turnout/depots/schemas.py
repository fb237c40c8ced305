import datetime
from typing import Annotated, Literal, Self
from uuid import UUID
from zoneinfo import available_timezones

import holidays
from pydantic import StringConstraints, field_validator, model_validator

from turnout.schemas import InputSchema, Schema

UpperCaseCode = Annotated[str, StringConstraints(strip_whitespace=True, to_upper=True)]
Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]


Language = Literal["en", "pt"]

GB_SUBDIVISIONS_TEXT = "ENG (England), WLS (Wales), SCT (Scotland) or NIR (Northern Ireland)"


def list_time_zones() -> list[str]:
    """Omits two entries of the system's zone directory that name no region, and that the phone's Intl rejects."""
    return sorted(available_timezones() - {"localtime", "Factory"})


class DepotResponse(Schema):
    id: UUID
    name: str
    time_zone: str
    country: str
    currency: str


class DepotInput(InputSchema):
    """The fields that an administrator supplies for a depot."""

    name: Name
    time_zone: str
    country: Annotated[UpperCaseCode, StringConstraints(pattern="^[A-Za-z]{2}$")]
    subdivision: str | None = None
    currency: Annotated[UpperCaseCode, StringConstraints(pattern="^[A-Za-z]{3}$")]

    @field_validator("time_zone")
    @classmethod
    def check_time_zone(cls, time_zone: str) -> str:
        if time_zone not in list_time_zones():
            raise ValueError(f"{time_zone!r} is not an IANA time zone such as 'Europe/Lisbon'")
        return time_zone

    @model_validator(mode="after")
    def check_public_holiday_region(self) -> Self:
        subdivisions = holidays.list_supported_countries(include_aliases=False).get(self.country)
        if subdivisions is None:
            raise ValueError(f"country {self.country!r} is not an ISO 3166-1 code with known public holidays")
        # GB alone has only the holidays that its four nations share, which excludes Easter Monday.
        if self.country == "GB" and self.subdivision is None:
            raise ValueError(f"country 'GB' needs a region (subdivision): {GB_SUBDIVISIONS_TEXT}")
        if self.subdivision is not None and self.subdivision not in subdivisions:
            raise ValueError(f"subdivision {self.subdivision!r} is not one of {subdivisions}")
        return self


class PublicHoliday(Schema):
    date: datetime.date
    name: str


class PublicHolidaysResponse(Schema):
    """The public holidays from `fromYear` to `toYear` inclusive, in date order, one entry for each date."""

    from_year: int
    to_year: int
    holidays: list[PublicHoliday]
