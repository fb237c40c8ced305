import pytest

from turnout.importers.example_files import read_example_file
from turnout.importers.reference_tables import parse_reference_table
from turnout.importers.rosters import parse_roster
from turnout.importers.timetables import parse_timetable
from turnout.reference.schemas import ReferenceTable


@pytest.mark.parametrize(("name", "expected_week_count"), [("roster-grid", 2), ("roster-days", 1)])
def test_roster_example_is_valid(name, expected_week_count):
    assert parse_roster(read_example_file(name), "example.csv").week_count == expected_week_count


def test_timetable_example_is_valid():
    assert len(parse_timetable(read_example_file("timetable"), "example.csv")) == 3


@pytest.mark.parametrize("table", ReferenceTable)
def test_reference_example_is_valid(table):
    assert len(parse_reference_table(table, read_example_file(table), "example.csv")) == 2
