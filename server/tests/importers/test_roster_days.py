from datetime import time

import pytest

from tests.importers.files import build_csv, create_workbook, get_issues, get_locations, save_workbook
from turnout.importers.rosters import parse_roster
from turnout.schedules.schemas import WeekStart

MONDAY = {
    "weekIndex": 0,
    "weekday": 1,
    "code": "212",
    "startTime": "14:55",
    "startPlace": "Central",
    "endTime": "20:25",
    "endPlace": "Harbour",
    "endsNextDay": False,
    "description": "Train 4412",
    "restType": "away",
    "isRestDay": False,
}
NO_TIMES = {"startTime": "", "endTime": ""}


def build_rows(**monday_fields):
    rest_days = [MONDAY | NO_TIMES | {"weekday": weekday, "isRestDay": True} for weekday in range(2, 8)]
    return [list(MONDAY), *(list(day.values()) for day in [MONDAY | monday_fields, *rest_days])]


def build_week(**monday_fields):
    return build_csv(*(",".join(map(str, row)) for row in build_rows(**monday_fields)))


def parse_monday(**monday_fields):
    return parse_roster(build_week(**monday_fields), "days.csv").templates[0]


def test_row_keeps_every_field():
    assert parse_monday().model_dump(mode="json") == MONDAY


def test_weeks_start_on_monday_by_default():
    assert parse_roster(build_week(), "days.csv").week_starts_on == "monday"


def test_week_start_follows_the_option():
    assert parse_roster(build_week(), "days.csv", WeekStart.SUNDAY).week_starts_on == "sunday"


def test_week_column_counts_from_one():
    content = build_week().replace(b"weekIndex", b"Week").replace(b"\n0,", b"\n1,")

    assert parse_roster(content, "days.csv") == parse_roster(build_week(), "days.csv")


def test_workbook_with_time_cells_gives_the_same_roster():
    content = save_workbook(create_workbook(*build_rows(code=212, startTime=time(14, 55), endTime=time(20, 25))))

    assert parse_roster(content, "days.xlsx") == parse_roster(build_week(), "days.csv")


def test_end_before_start_ends_on_the_next_day_without_the_flag():
    assert parse_monday(endTime="01:10").ends_next_day


def test_equal_times_are_accepted_with_the_flag():
    assert parse_monday(endTime="14:55", endsNextDay="yes").ends_next_day


def test_working_day_without_times_is_a_spare_day_that_keeps_its_code():
    template = parse_monday(**NO_TIMES, code="AS1")

    assert (template.code, template.start_time, template.is_rest_day) == ("AS1", None, False)


def test_rest_code_makes_a_rest_day_without_the_flag():
    assert parse_monday(**NO_TIMES, code="OFF", isRestDay="").is_rest_day


@pytest.mark.parametrize(
    ("fields", "expected_column"),
    [
        ({"endTime": ""}, "endTime"),
        ({"endTime": "14:55"}, "endTime"),
        ({"startTime": "25:10"}, "startTime"),
        ({"isRestDay": "yes"}, "startTime"),
        ({"restType": "hotel"}, "restType"),
        ({"endsNextDay": "maybe"}, "endsNextDay"),
        ({"weekday": "8"}, "weekday"),
        ({"weekIndex": 520}, "weekIndex"),
        ({"code": "9" * 21}, "code"),
        (NO_TIMES | {"isRestDay": ""}, "startTime"),
        (NO_TIMES | {"code": "RD"}, "isRestDay"),
    ],
)
def test_invalid_field_is_reported_with_row_and_column(fields, expected_column):
    assert get_locations(parse_roster, build_week(**fields), "days.csv") == [(2, expected_column)]


def test_repeated_day_is_refused():
    assert get_locations(parse_roster, build_week(weekday="Tuesday"), "days.csv") == [(3, "weekday")]


def test_missing_day_is_named():
    content = build_csv(*build_week().decode().splitlines()[:-1])

    assert "has no row for Sunday" in get_issues(parse_roster, content, "days.csv")[0].message


def test_shift_with_am_or_pm_on_one_time_is_refused():
    content = build_csv("week,weekday,start,end", "1,Mon,2:00,10:00 p.m.")

    assert "am or pm" in get_issues(parse_roster, content, "days.csv")[0].message
