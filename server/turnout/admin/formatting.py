"""Formats values for the templates."""

import calendar
from collections import defaultdict
from collections.abc import Callable, Iterable
from datetime import UTC, date, datetime, time

from turnout.importers.roster_cells import get_time_of_day_label
from turnout.schedules.publishing import is_replaced
from turnout.schedules.schemas import Roster, RotationTemplate


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_timestamp(value: datetime) -> str:
    utc_time = value.astimezone(UTC)
    return f"{format_date(utc_time)}, {utc_time:%H:%M} UTC"


def format_stop_time(minutes: int | None) -> str:
    """`minutes` count from midnight of the service day, so 1543 gives "25:43"."""
    return "" if minutes is None else f"{minutes // 60:02}:{minutes % 60:02}"


def get_weekday_name(iso_weekday: int) -> str:
    return calendar.day_abbr[iso_weekday - 1]


def get_band_name(start_time: str) -> str:
    """Return "early", "day", "late" or "night" for an "HH:mm" time."""
    return get_time_of_day_label(time.fromisoformat(start_time).hour * 60).lower()


def group_by_week(templates: Iterable[RotationTemplate]) -> dict[int, dict[int, RotationTemplate]]:
    """Index `templates` by week index, then by ISO weekday."""
    weeks: defaultdict[int, dict[int, RotationTemplate]] = defaultdict(dict)
    for template in templates:
        weeks[template.week_index][template.weekday] = template
    return weeks


TEMPLATE_FILTERS: dict[str, Callable[..., object]] = {
    "is_replaced": is_replaced,
    "format_date": format_date,
    "format_timestamp": format_timestamp,
    "format_stop_time": format_stop_time,
    "get_weekday_name": get_weekday_name,
    "get_band_name": get_band_name,
    "group_by_week": group_by_week,
    "to_roster": Roster.model_validate,
}
