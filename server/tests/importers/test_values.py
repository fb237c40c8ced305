from datetime import date

import pytest

from turnout.importers.values import parse_date, parse_dates, parse_time, parse_weekday, parse_weekdays


@pytest.mark.parametrize("text", ["06:20", "6:20", "06.20", "0620", "620", "6h20", "06:20:00", "6:20 AM"])
def test_time_notations_give_the_same_minutes(text):
    assert parse_time(text) == 380


@pytest.mark.parametrize(("text", "expected"), [("12:10 am", 10), ("12:10 PM", 730), ("6:20:00 p.m.", 1100)])
def test_twelve_hour_times_are_converted(text, expected):
    assert parse_time(text) == expected


def test_time_after_midnight_keeps_its_day():
    assert parse_time("25:10") == 1510


def test_seconds_are_dropped_not_rounded():
    assert parse_time("06:20:59") == 380


@pytest.mark.parametrize("text", ["6.2", "20", "0.25", "06:60", "14:20 pm", "noon", "-6:20"])
def test_ambiguous_or_invalid_time_is_refused(text):
    with pytest.raises(ValueError, match="is not a time"):
        parse_time(text)


@pytest.mark.parametrize("text", ["Thursday", "THU", "thurs.", "Th", "4"])
def test_weekday_notations_give_the_iso_number(text):
    assert parse_weekday(text) == 4


@pytest.mark.parametrize("text", ["T", "0", "8"])
def test_ambiguous_or_invalid_weekday_is_refused(text):
    with pytest.raises(ValueError, match="is not a weekday"):
        parse_weekday(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Mon-Wed, Sat", [1, 2, 3, 6]), ("Sat \N{EN DASH} Mon", [1, 6, 7]), ("Daily", [1, 2, 3, 4, 5, 6, 7])],
)
def test_weekday_lists_and_ranges_are_expanded(text, expected):
    assert parse_weekdays(text) == expected


@pytest.mark.parametrize("text", ["2026-12-25", "20261225", "25/12/2026", "12/25/2026", "25.12.2026", "25 Dec 2026"])
def test_date_with_one_reading_is_accepted(text):
    assert parse_date(text) == date(2026, 12, 25)


def test_date_with_two_readings_is_refused():
    with pytest.raises(ValueError, match="day or the month"):
        parse_date("01/02/2026")


@pytest.mark.parametrize("text", ["2026-02-30", "31/31/2026", "2026-12", "soon"])
def test_invalid_date_is_refused(text):
    with pytest.raises(ValueError, match="is not a date"):
        parse_date(text)


def test_list_of_dates_accepts_month_names():
    assert parse_dates("25 Dec 2026, 2026-05-01 1 January 2027") == [
        date(2026, 5, 1),
        date(2026, 12, 25),
        date(2027, 1, 1),
    ]
