from datetime import date

import pytest

from tests.importers.files import GTFS_FILES, build_zip, get_issues
from turnout.importers import gtfs_files
from turnout.importers.limits import MAX_STOP_TIME_COUNT
from turnout.importers.timetables import parse_timetable, read_timetable
from turnout.reference.schemas import TripStop

EXCEPTIONS_HEADER = "service_id,date,exception_type\n"


def parse_feed(changed_files=None):
    """A value of None in `changed_files` removes that file."""
    files = {name: text for name, text in (GTFS_FILES | (changed_files or {})).items() if text is not None}
    return parse_timetable(build_zip(files), "feed.zip")


def test_trip_has_its_short_name_and_calendar():
    [trip] = parse_feed()

    assert (trip.train_number, trip.weekdays) == ("0529", [1, 2, 3, 4, 5])
    assert (trip.start_date, trip.end_date) == (date(2026, 1, 1), date(2026, 12, 12))


def test_stop_times_are_whole_minutes_from_the_service_day():
    assert parse_feed()[0].stops == [
        TripStop("Central", None, 1350),
        TripStop("Mill Road", 1438, 1441),
        TripStop("Harbour", 1543, None),
    ]


def test_stop_without_times_is_kept():
    stop_times = GTFS_FILES["stop_times.txt"].replace("23:58:30,24:01:30", ",")

    assert parse_feed({"stop_times.txt": stop_times})[0].stops[1] == TripStop("Mill Road", None, None)


def test_trip_without_a_short_name_is_numbered_by_its_id():
    assert parse_feed({"trips.txt": "service_id,trip_id\nweekdays,T1\n"})[0].train_number == "T1"


def test_exceptions_become_added_and_removed_dates():
    [trip] = parse_feed({"calendar_dates.txt": EXCEPTIONS_HEADER + "weekdays,20261001,2\nweekdays,20261003,1\n"})

    assert (trip.added_dates, trip.removed_dates) == ([date(2026, 10, 3)], [date(2026, 10, 1)])


def test_feed_without_a_calendar_runs_on_its_added_dates_only():
    [trip] = parse_feed({"calendar.txt": None, "calendar_dates.txt": EXCEPTIONS_HEADER + "weekdays,20261003,1\n"})

    assert (trip.weekdays, trip.end_date, trip.added_dates) == ([], date(2026, 10, 3), [date(2026, 10, 3)])


def test_directory_gives_the_same_trips_as_a_zip(tmp_path):
    for name, text in GTFS_FILES.items():
        (tmp_path / name).write_text(text)

    assert read_timetable(tmp_path) == parse_feed()


def test_zip_of_a_directory_gives_the_same_trips():
    files = {f"feed/{name}": text for name, text in GTFS_FILES.items()} | {"__MACOSX/feed/._stops.txt": "\x00"}

    assert parse_timetable(build_zip(files), "feed.ZIP") == parse_feed()


@pytest.mark.parametrize(
    ("file_name", "added_row", "expected_row", "expected_column"),
    [
        ("stop_times.txt", "T1,26:00:00,26:00:00,unknown,11", 5, "stop_id"),
        ("stop_times.txt", "unknown,26:00:00,26:00:00,C,11", 5, "trip_id"),
        ("stop_times.txt", "T1,26:00:00,26:00:00,C,10", 5, "stop_sequence"),
        ("stop_times.txt", "T1,25:00:00,25:00:00,C,11", 5, "arrival_time"),
        ("trips.txt", "R,unknown,T2,2", 3, "service_id"),
        ("trips.txt", "R,weekdays,T1,2", 3, "trip_id"),
        ("calendar.txt", "other,1,1,1,1,1,0,0,20260101,20261332", 3, "end_date"),
    ],
)
def test_invalid_row_is_reported_with_file_row_and_column(file_name, added_row, expected_row, expected_column):
    [issue] = get_issues(parse_feed, {file_name: GTFS_FILES[file_name] + added_row})

    assert (issue.file, issue.row, issue.column) == (file_name, expected_row, expected_column)


def test_missing_file_is_named():
    assert get_issues(parse_feed, {"stops.txt": None})[0].file == "stops.txt"


def test_feed_without_stop_times_is_refused():
    assert "no stop times" in get_issues(parse_feed, {"stop_times.txt": ""})[0].message


def test_frequency_based_trip_is_refused():
    assert get_issues(parse_feed, {"frequencies.txt": "trip_id,headway_secs\nT1,600\n"})[0].file == "frequencies.txt"


@pytest.mark.parametrize("part", [slice(None, -30), slice(3, None)], ids=["end-missing", "start-missing"])
def test_truncated_zip_is_refused(part):
    assert "damaged" in get_issues(parse_timetable, build_zip(GTFS_FILES)[part], "feed.zip")[0].message


def test_feed_over_the_stop_time_limit_is_refused():
    [issue] = get_issues(parse_feed, {"stop_times.txt": "header\n" + "row\n" * (MAX_STOP_TIME_COUNT + 1)})

    assert "2,000,000 stop times" in issue.message


def test_feed_over_the_uncompressed_size_limit_is_refused(monkeypatch):
    monkeypatch.setattr(gtfs_files, "MAX_UNCOMPRESSED_BYTES", 1000**2)

    assert "limit of 1 MB" in get_issues(parse_feed, {"shapes.txt": "0" * 1000**2})[0].message
