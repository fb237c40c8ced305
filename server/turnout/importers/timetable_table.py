"""The timetable layout with one row a stop."""

import re
from collections import defaultdict
from datetime import date
from typing import NamedTuple

from turnout.importers.issues import ImportIssue, IssueCollector
from turnout.importers.rows import Layout, Row
from turnout.importers.tables import read_table
from turnout.importers.trip_stops import StopColumns, StopRow, build_stops
from turnout.importers.values import DASH, parse_date, parse_dates, parse_integer, parse_time, parse_weekdays
from turnout.reference.schemas import Trip

CALENDAR_FIELDS = ("weekdays", "start_date", "end_date", "added_dates", "removed_dates")
STOP_LAYOUT = Layout(
    required=("train", "station", "arrival", "departure"),
    optional=("sequence", *CALENDAR_FIELDS),
    aliases={
        "train": ("train no", "train number"),
        "station": ("stop", "station name"),
        "arrival": ("arr", "arrives", "arrival time"),
        "departure": ("dep", "departs", "departure time"),
        "sequence": ("seq", "stop sequence", "order"),
        "weekdays": ("days", "runs"),
        "start_date": ("valid from",),
        "end_date": ("valid to", "valid until"),
        "added_dates": ("also on",),
        "removed_dates": ("not on", "except"),
    },
)


class ServiceDates(NamedTuple):
    weekdays: tuple[int, ...] = (1, 2, 3, 4, 5, 6, 7)
    start_date: date | None = None
    end_date: date | None = None
    added_dates: tuple[date, ...] = ()
    removed_dates: tuple[date, ...] = ()


def parse_timetable_table(content: bytes, file_name: str) -> list[Trip]:
    """Rows with the same train number and service dates form a trip."""
    table = read_table(content, file_name, STOP_LAYOUT)
    issues = IssueCollector()
    rows_by_trip: dict[tuple[str, ServiceDates], list[StopRow]] = defaultdict(list)
    # A row without service dates continues the latest trip of its train.
    dates_by_train: dict[str, ServiceDates] = defaultdict(ServiceDates)
    for row in table.rows:
        with issues.capture():
            train_number = row.parse_required("train", _parse_train_number)
            if any(row.get_text(name) for name in CALENDAR_FIELDS):
                dates_by_train[train_number] = _parse_service_dates(row)
            rows_by_trip[train_number, dates_by_train[train_number]].append(_parse_stop(row))
    issues.raise_if_any()

    columns = StopColumns(*map(table.header.get_heading, StopColumns._fields))
    trips: list[Trip] = []
    for (train_number, dates), rows in rows_by_trip.items():
        if len(rows) == 1:
            message = f"Train {train_number} has only one stop on these days."
            issues.add(ImportIssue(message, rows[0].row_number, table.header.get_heading("train")))
        with issues.capture():
            stops = build_stops(rows, columns)
            trips.append(Trip.model_validate({"train_number": train_number, "stops": stops, **dates._asdict()}))
    issues.raise_if_any()
    return trips


def _parse_train_number(text: str) -> str:
    """Removes a spreadsheet's number format, so that "4,412" and "4412.0" can be found as 4412."""
    if re.fullmatch(r"\d{1,3}([\s,.]\d{3})+", text):
        return re.sub(r"\D", "", text)
    return re.sub(r"^(\d+)[.,]00?$", r"\1", text)


def _parse_stop(row: Row) -> StopRow:
    has_sequence = "sequence" in row.header.column_indexes
    stop = StopRow(
        sequence=row.parse_required("sequence", parse_integer) if has_sequence else row.number,
        row_number=row.number,
        station=row.parse_required("station", str),
        arrival=row.parse_optional("arrival", _parse_stop_time),
        departure=row.parse_optional("departure", _parse_stop_time),
    )
    if stop.arrival is None and stop.departure is None:
        row.reject("departure", "The stop needs an arrival or a departure time.")
    return stop


def _parse_stop_time(text: str) -> int | None:
    """Printed timetables have a dash where a train starts or ends."""
    return None if re.fullmatch(f"{DASH}+", text) else parse_time(text)


def _parse_service_dates(row: Row) -> ServiceDates:
    has_only_added_dates = [name for name in CALENDAR_FIELDS if row.get_text(name)] == ["added_dates"]
    default_weekdays = () if has_only_added_dates else ServiceDates().weekdays
    dates = ServiceDates(
        weekdays=tuple(row.parse_optional("weekdays", parse_weekdays) or default_weekdays),
        start_date=row.parse_optional("start_date", parse_date),
        end_date=row.parse_optional("end_date", parse_date),
        added_dates=tuple(row.parse_optional("added_dates", parse_dates) or ()),
        removed_dates=tuple(row.parse_optional("removed_dates", parse_dates) or ()),
    )
    if dates.start_date and dates.end_date and dates.end_date < dates.start_date:
        row.reject("end_date", "The last date is before the first date.")
    return dates
