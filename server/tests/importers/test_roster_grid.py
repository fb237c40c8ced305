import pytest

from tests.importers.files import (
    GRID_HEADER,
    build_csv,
    build_grid,
    create_workbook,
    get_issues,
    get_locations,
    save_workbook,
)
from turnout.importers.rosters import parse_roster

DAY_HEADER = GRID_HEADER.removeprefix("Week,")
REST_WEEK = "RD,RD,RD,RD,RD,RD,RD"


def parse_monday(cell):
    return parse_roster(build_grid(cell), "grid.csv").templates[0]


def test_cell_with_a_code_becomes_a_template():
    assert parse_monday("101 06:20-14:20").model_dump(mode="json") == {
        "weekIndex": 0,
        "weekday": 1,
        "code": "101",
        "startTime": "06:20",
        "startPlace": "",
        "endTime": "14:20",
        "endPlace": "",
        "endsNextDay": False,
        "description": "",
        "restType": "headquarters",
        "isRestDay": False,
    }


@pytest.mark.parametrize(
    "times", ["6:20-14:20", "06.20-14.20", "0620-1420", "06:20\N{EN DASH}14:20", "06:20 - 14:20", "6:20 am to 2:20 pm"]
)
@pytest.mark.parametrize("code", ["", "0101 "])
def test_time_notations_give_the_same_template(code, times):
    assert parse_monday(code + times) == parse_monday(code + "06:20-14:20")


def test_code_keeps_leading_zeros():
    assert parse_monday("007 0620-1420").code == "007"


@pytest.mark.parametrize(
    ("start_time", "expected"),
    [
        ("02:59", "Night"),
        ("03:00", "Early"),
        ("07:59", "Early"),
        ("08:00", "Day"),
        ("11:59", "Day"),
        ("12:00", "Late"),
        ("19:59", "Late"),
        ("20:00", "Night"),
    ],
)
def test_cell_without_a_code_is_labelled_by_time_of_day(start_time, expected):
    assert parse_monday(f"{start_time}-23:00").code == expected


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("22:00-06:00", "06:00"), ("17:00-25:10", "01:10"), ("15:30-24:00", "00:00"), ("06:00-30:00", "06:00")],
)
def test_shift_past_midnight_ends_on_the_next_day(cell, expected):
    template = parse_monday(cell)

    assert (template.end_time, template.ends_next_day) == (expected, True)


@pytest.mark.parametrize("cell", ["RD", "OFF", "Rest", "rd", "R.D."])
def test_rest_words_make_a_rest_day(cell):
    assert parse_monday(cell).is_rest_day


def test_spare_is_a_working_day_without_times():
    template = parse_monday("SPARE")

    assert (template.code, template.start_time, template.is_rest_day) == ("Spare", None, False)


@pytest.mark.parametrize(
    "cell",
    ["", "06:20", "101", "06:20-06:20", "25:10-30:00", "06:00-48:00", "06:00-10:00 14:00-18:00", "RD 06:20-14:20"],
)
def test_invalid_cell_is_reported_with_row_and_column(cell):
    assert get_locations(parse_monday, cell) == [(2, "Mon")]


def test_all_invalid_cells_are_reported_together():
    content = build_csv(GRID_HEADER, "1,?,RD,RD,RD,RD,RD,RD", "2,RD,RD,RD,RD,RD,RD,?")

    assert get_locations(parse_roster, content, "grid.csv") == [(2, "Mon"), (3, "Sun")]


def test_error_list_is_truncated():
    assert get_issues(parse_roster, build_grid("?", 500), "grid.csv")[100].message.startswith("Checking stopped")


def test_sunday_first_grid_starts_its_weeks_on_sunday():
    content = build_csv("week,sun,mon,tue,wed,thu,fri,sat", "1,SPARE,RD,RD,RD,RD,RD,RD")

    roster = parse_roster(content, "grid.csv")

    assert roster.week_starts_on == "sunday"
    assert [template.weekday for template in roster.templates if not template.is_rest_day] == [7]


@pytest.mark.parametrize("days", ["wed,thu,fri,sat,sun,mon,tue", "sun,sat,fri,thu,wed,tue,mon"])
def test_grid_with_an_unclear_week_start_is_refused(days):
    content = build_csv(days, "RD,RD,RD,RD,RD,RD,RD")

    assert get_locations(parse_roster, content, "grid.csv") == [(1, days[:3])]


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(
            ["Monday,Tuesday,Wednesday,Thursday,Friday,Saturday,Sunday", "RD,RD,RD,RD,RD,RD,RD"], id="no-week"
        ),
        pytest.param([GRID_HEADER + ",Hours", "Week 1,RD,RD,RD,RD,RD,RD,RD,0"], id="extra-column"),
        pytest.param([GRID_HEADER, "1,RD,RD,RD,RD,RD,RD,RD", "RD means rest day"], id="footnote"),
        pytest.param([DAY_HEADER, REST_WEEK, "RD means rest day", "Issued in May"], id="footnotes-without-week"),
    ],
)
def test_grid_variations_give_the_same_roster(lines):
    assert parse_roster(build_csv(*lines), "grid.csv") == parse_roster(build_grid(), "grid.csv")


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param([DAY_HEADER, REST_WEEK, "Cover as required", REST_WEEK], id="week-in-one-cell"),
        pytest.param([DAY_HEADER, REST_WEEK, "Link B", DAY_HEADER, REST_WEEK], id="stacked-rosters"),
        pytest.param([DAY_HEADER, REST_WEEK, "SPARE WEEK"], id="last-week-in-one-cell"),
    ],
)
def test_row_that_could_change_the_cycle_length_is_refused_without_a_week_column(lines):
    [issue] = get_issues(parse_roster, build_csv(*lines), "grid.csv")

    assert issue.row == 3
    assert "could be a week" in issue.message


def test_workbook_gives_the_same_roster_as_csv():
    workbook = create_workbook(["Drivers A"], GRID_HEADER.split(","), [1, "101\n06:20-14:20", *["RD"] * 6])

    assert parse_roster(save_workbook(workbook), "grid.xlsx") == parse_roster(build_grid("101 06:20-14:20"), "grid.csv")


def test_rows_are_ordered_by_week_number():
    content = build_csv(GRID_HEADER, "2,RD,RD,RD,RD,RD,RD,RD", "1,SPARE,RD,RD,RD,RD,RD,RD")

    assert parse_roster(content, "grid.csv").templates[0].code == "Spare"


@pytest.mark.parametrize("second_week", ["1", "3", "0", ""])
def test_repeated_skipped_or_invalid_week_is_refused(second_week):
    content = build_grid() + build_csv(f"{second_week},RD,RD,RD,RD,RD,RD,RD")

    assert get_locations(parse_roster, content, "grid.csv") == [(3, "Week")]


def test_grid_at_the_week_limit_is_accepted():
    assert parse_roster(build_grid(week_count=520), "grid.csv").week_count == 520


def test_grid_over_the_week_limit_is_refused():
    assert "520 weeks" in get_issues(parse_roster, build_grid(week_count=521), "grid.csv")[0].message


@pytest.mark.parametrize("cell", ["2:00-10:00pm", "101 10:00 PM - 6:00"])
def test_range_with_am_or_pm_on_one_time_is_refused(cell):
    assert "am or pm" in get_issues(parse_monday, cell)[0].message
