"""Builds a Rotation from the cells of a roster, in either layout."""

import re

from turnout.importers.issues import quote_value
from turnout.importers.rows import normalize_word
from turnout.importers.values import MINUTES_PER_DAY, RANGE_SEPARATOR, format_time, has_day_period, parse_time
from turnout.schedules.schemas import RestType, Rotation

SPARE_CODE = "Spare"

_REST_WORDS = frozenset({"rd", "off", "rest", "restday", "dayoff"})
_TIME = r"\d{1,2}[:.h]?\d\d(?::\d\d)?(?:\s*[ap]m)?"
_SHIFT = re.compile(rf"(?:(?P<code>.*\S)\s+)??(?P<start>{_TIME}){RANGE_SEPARATOR}(?P<end>{_TIME})", re.IGNORECASE)
_MAX_CELL_LENGTH = 100

REST_DAY = Rotation(
    code="",
    start_time=None,
    start_place="",
    end_time=None,
    end_place="",
    ends_next_day=False,
    description="",
    rest_type=RestType.NONE,
    is_rest_day=True,
)
SPARE_DAY = REST_DAY.model_copy(update={"code": SPARE_CODE, "is_rest_day": False})


def is_rest_word(text: str) -> bool:
    return normalize_word(text) in _REST_WORDS


def is_spare_word(text: str) -> bool:
    return normalize_word(text) == normalize_word(SPARE_CODE)


def parse_start_time(text: str) -> int:
    minutes = parse_time(text)
    if minutes >= MINUTES_PER_DAY:
        raise ValueError(f"A shift cannot start at {quote_value(text)}. Put it on the day on which it starts.")
    return minutes


def parse_end_time(text: str) -> int:
    minutes = parse_time(text)
    if minutes >= 2 * MINUTES_PER_DAY:
        raise ValueError(f"A shift cannot end at {quote_value(text)}, two days after it starts.")
    return minutes


def check_day_periods(start_text: str, end_text: str) -> None:
    """In "2:00-10:00pm" the start could be 02:00 or 14:00."""
    if has_day_period(start_text) != has_day_period(end_text):
        raise ValueError(
            f"Only one of {quote_value(start_text)} and {quote_value(end_text)} has am or pm. "
            "Add it to both, or write both in the 24-hour clock."
        )


def get_shift_fields(code: str, start_minutes: int, end_minutes: int) -> dict[str, object]:
    """Returns the Rotation fields that follow from a shift's code (which may be empty) and times."""
    return {
        "code": code or get_time_of_day_label(start_minutes),
        "start_time": format_time(start_minutes),
        "end_time": format_time(end_minutes),
        "ends_next_day": end_minutes < start_minutes or end_minutes >= MINUTES_PER_DAY,
        "rest_type": RestType.HEADQUARTERS,
        "is_rest_day": False,
    }


def get_time_of_day_label(start_minutes: int) -> str:
    """The bands are those of the calendar's rotation colours."""
    hour = start_minutes // 60
    if hour < 3 or hour >= 20:
        return "Night"
    if hour < 8:
        return "Early"
    return "Day" if hour < 12 else "Late"


def parse_grid_cell(text: str) -> dict[str, object]:
    """Returns the Rotation fields of "06:20-14:20", "101 06:20-14:20", "RD" or "SPARE"."""
    if is_rest_word(text):
        return dict(REST_DAY)
    if is_spare_word(text):
        return dict(SPARE_DAY)
    match = _SHIFT.fullmatch(" ".join(text.split())) if len(text) <= _MAX_CELL_LENGTH else None
    if match is None or re.search(r"\d[:.]\d\d|\d{4}-\d{4}", match["code"] or ""):
        raise ValueError(f"{quote_value(text)} is not a shift. Write 06:20-14:20, 101 06:20-14:20, RD or SPARE.")
    if is_rest_word(match["code"] or ""):
        raise ValueError("A rest day cannot have times.")
    start_minutes, end_minutes = parse_start_time(match["start"]), parse_end_time(match["end"])
    check_day_periods(match["start"], match["end"])
    if start_minutes == end_minutes:
        raise ValueError(f"{quote_value(text)} starts and ends at the same time. Write 24 hours as 06:00-30:00.")
    return dict(REST_DAY) | get_shift_fields(match["code"] or "", start_minutes, end_minutes)
