"""Parsers for the text of one cell. Each raises ValueError with a message for the content administrator."""

import re
from datetime import date
from functools import lru_cache

from turnout.importers.issues import quote_value

MINUTES_PER_DAY = 1440
WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
DASH = r"[-\u2010-\u2014\u2212]"  # Hyphens, the en and em dash, and the minus sign.
RANGE_SEPARATOR = rf"\s*(?:{DASH}|\bto\b)\s*"

_TIME = re.compile(
    r"(?P<hour>\d{1,2})[:.h]?(?P<minute>[0-5]\d)(?::[0-5]\d(?:\.\d+)?)?\s*(?:(?P<period>[ap])\.?m\.?)?", re.IGNORECASE
)
# A spreadsheet writes 06:00 as 0.25 when the cell loses its time format, which also reads as 00:25.
_DAY_FRACTION = re.compile(r"0\.\d+")
_COMPACT_DATE = re.compile(r"(\d{4})(\d\d)(\d\d)")
_YEAR_FIRST_DATE = re.compile(r"(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[ T]00:00(?::00)?)?")
_YEAR_LAST_DATE = re.compile(r"(\d\d?)[-/.](\d\d?)[-/.](\d{4})")
_NAMED_MONTH_DATE = re.compile(r"(\d\d?)[ -]([a-z]{3})[a-z]*[ -](\d{4})")
_DATE_LIST_ITEM = re.compile(r"\d\d? [A-Za-z]+ \d{4}|[^\s,;]+")  # "25 Dec 2026" has spaces, which also separate dates.
_MONTH_PREFIXES = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
_TRUE_WORDS = frozenset({"true", "t", "yes", "y", "1", "x"})
_FALSE_WORDS = frozenset({"false", "f", "no", "n", "0"})
_WEEKDAY_BY_PREFIX = {
    name[:length].casefold(): weekday
    for weekday, name in enumerate(WEEKDAY_NAMES, start=1)
    for length in range(2, len(name) + 1)
} | {"weds": 3}


@lru_cache(maxsize=8192)
def parse_time(text: str) -> int:
    """Returns minutes from midnight, without the seconds: "6:20", "06.20" and "0620" are 380, "25:10" is 1510."""
    match = _TIME.fullmatch(text)
    if match is None or _DAY_FRACTION.fullmatch(text) or (match["period"] and int(match["hour"]) > 12):
        raise ValueError(f"{quote_value(text)} is not a time. Write it as 06:20.")
    hour = int(match["hour"])
    if match["period"]:
        hour = hour % 12 + (12 if match["period"].lower() == "p" else 0)
    return hour * 60 + int(match["minute"])


def has_day_period(text: str) -> bool:
    """True for a time that is written with am or pm."""
    match = _TIME.fullmatch(text)
    return match is not None and match["period"] is not None


def format_time(minutes: int) -> str:
    """Returns the clock time: 1510 is "01:10"."""
    return f"{minutes // 60 % 24:02}:{minutes % 60:02}"


@lru_cache(maxsize=8192)
def parse_integer(text: str) -> int:
    match = re.fullmatch(r"(\d{1,9})(?:[.,]0{1,2})?", text)
    if match is None:
        raise ValueError(f"{quote_value(text)} is not a whole number.")
    return int(match[1])


def parse_boolean(text: str) -> bool:
    word = text.casefold()
    if word not in _TRUE_WORDS | _FALSE_WORDS:
        raise ValueError(f"{quote_value(text)} is neither yes nor no.")
    return word in _TRUE_WORDS


def parse_weekday(text: str) -> int:
    """Returns the ISO weekday (1 is Monday) of a full name, a short name or a number."""
    word = text.casefold().rstrip(".")
    if word in _WEEKDAY_BY_PREFIX:
        return _WEEKDAY_BY_PREFIX[word]
    if re.fullmatch(r"0?[1-7](?:[.,]0+)?", word):
        return parse_integer(word)
    raise ValueError(f"{quote_value(text)} is not a weekday. Write its name, or 1 for Monday to 7 for Sunday.")


def get_weekday_spellings(weekday: int) -> tuple[str, ...]:
    return tuple(prefix for prefix, number in _WEEKDAY_BY_PREFIX.items() if number == weekday)


def parse_weekdays(text: str) -> list[int]:
    """Returns sorted ISO weekdays: "Mon-Wed, Sat" is [1, 2, 3, 6]."""
    if text.casefold() in {"daily", "every day"}:
        return list(range(1, 8))
    weekdays: set[int] = set()
    for item in re.findall(r"[^\s,;]+", re.sub(RANGE_SEPARATOR, "-", text)):
        first_text, _, last_text = item.partition("-")
        first, last = parse_weekday(first_text), parse_weekday(last_text or first_text)
        weekdays.update((first - 1 + offset) % 7 + 1 for offset in range((last - first) % 7 + 1))
    return sorted(weekdays)


@lru_cache(maxsize=8192)
def parse_date(text: str) -> date:
    """Accepts 2026-12-25, 20261225, 25 Dec 2026 and 25/12/2026. Refuses 01/02/2026, which has two readings."""
    readings: set[tuple[int, int, int]] = set()
    if match := _COMPACT_DATE.fullmatch(text) or _YEAR_FIRST_DATE.fullmatch(text):
        readings = {(int(match[1]), int(match[2]), int(match[3]))}
    elif match := _YEAR_LAST_DATE.fullmatch(text):
        first, second, year = map(int, match.groups())
        readings = {(year, month, day) for month, day in ((first, second), (second, first)) if month <= 12}
    elif (match := _NAMED_MONTH_DATE.fullmatch(text.casefold())) and match[2] in _MONTH_PREFIXES:
        readings = {(int(match[3]), _MONTH_PREFIXES.index(match[2]) + 1, int(match[1]))}
    if len(readings) > 1:
        raise ValueError(f"{quote_value(text)} could start with the day or the month. Write it as YYYY-MM-DD.")
    try:
        return date(*readings.pop())
    except (KeyError, ValueError):
        raise ValueError(f"{quote_value(text)} is not a date. Write it as YYYY-MM-DD.") from None


def parse_dates(text: str) -> list[date]:
    return sorted({parse_date(item) for item in _DATE_LIST_ITEM.findall(text)})
