from datetime import date

import pytest

from tests.importers.files import build_csv, create_workbook, get_locations, save_workbook
from turnout.importers.timetables import parse_timetable
from turnout.reference.schemas import TripStop

HEADER = "Train,Station,Arrival,Departure,Weekdays,Start date,End date,Added dates,Removed dates"


def parse_rows(*rows, header=HEADER):
    return parse_timetable(build_csv(header, *rows), "timetable.csv")


def test_train_without_service_dates_runs_every_day():
    [trip] = parse_rows("0412,Central,,14:02", "0412,Harbour,15:26,")

    assert trip.model_dump() == {
        "trainNumber": "0412",
        "weekdays": [1, 2, 3, 4, 5, 6, 7],
        "startDate": None,
        "endDate": None,
        "addedDates": [],
        "removedDates": [],
        "stops": [
            {"station": "Central", "arrival": None, "departure": 842},
            {"station": "Harbour", "arrival": 926, "departure": None},
        ],
    }


def test_service_dates_are_read_from_the_first_stop():
    [trip] = parse_rows("1,A,,14:02,Sat,2026-01-01,2026-06-30,2026-04-03,2026-04-04 2026-04-11", "1,B,15:26,")

    assert (trip.weekdays, trip.start_date, trip.end_date) == ([6], date(2026, 1, 1), date(2026, 6, 30))
    assert (trip.added_dates, trip.removed_dates) == ([date(2026, 4, 3)], [date(2026, 4, 4), date(2026, 4, 11)])


def test_train_with_only_added_dates_runs_on_no_other_day():
    [trip] = parse_rows("9,A,,10:00,,,,2026-12-25,", "9,B,11:00,")

    assert (trip.weekdays, trip.added_dates) == ([], [date(2026, 12, 25)])


def test_train_with_a_date_range_and_added_dates_runs_on_every_weekday():
    [trip] = parse_rows("9,A,,10:00,,2026-06-01,2026-08-31,2026-12-25,", "9,B,11:00,")

    assert trip.weekdays == [1, 2, 3, 4, 5, 6, 7]


def test_different_service_dates_make_variants():
    trips = parse_rows("1,A,,14:02,Mon-Fri", "1,B,15:26,,Mon-Fri", "1,A,,14:10,Sat Sun", "1,B,15:30,")

    assert [(trip.weekdays, len(trip.stops)) for trip in trips] == [([1, 2, 3, 4, 5], 2), ([6, 7], 2)]


@pytest.mark.parametrize("arrival", ["01:10", "25:10"])
def test_stop_after_midnight_counts_from_the_service_day(arrival):
    [trip] = parse_rows("1,A,-,23:40", f"1,B,{arrival},-")

    assert trip.stops[1] == TripStop("B", 1510, None)


@pytest.mark.parametrize("text", ["4 412", "4.412", '"4,412"', "4412.0"])
def test_number_format_is_removed_from_a_train_number(text):
    [trip] = parse_rows(f"{text},A,,14:02", "4412,B,15:26,")

    assert trip.train_number == "4412"


def test_sequence_column_orders_the_stops():
    [trip] = parse_rows("1,10,B,15:26,", "1,9,A,,14:02", header="trainNo,seq,station,arr,dep")

    assert [stop.station for stop in trip.stops] == ["A", "B"]


def test_workbook_date_cell_is_read():
    workbook = create_workbook(HEADER.split(","), [1, "A", None, "14:02", None, date(2026, 2, 1)], [1, "B", "15:26"])

    assert parse_timetable(save_workbook(workbook), "timetable.xlsx")[0].start_date == date(2026, 2, 1)


@pytest.mark.parametrize(
    ("row", "expected_column"),
    [
        ("1,B,13:00,", "Arrival"),
        ("1,B,15:26,15:20", "Departure"),
        ("1,B,,", "Departure"),
        ("1,,15:26,", "Station"),
        (",B,15:26,", "Train"),
        ("1,B,15:26,,,01/02/2026", "Start date"),
        ("1,B,15:26,,,2026-02-01,2026-01-01", "End date"),
    ],
)
def test_invalid_stop_is_reported_with_row_and_column(row, expected_column):
    assert get_locations(parse_rows, "1,A,,14:02", row) == [(3, expected_column)]


def test_train_with_one_stop_is_refused():
    assert get_locations(parse_rows, "1,A,,14:02") == [(2, "Train")]
