"""Reads trips from a GTFS Schedule feed."""

from collections.abc import Container, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field, replace
from datetime import date
from typing import TypeVar

from turnout.importers.gtfs_files import GtfsFiles
from turnout.importers.issues import ImportIssue, InvalidFileError, IssueCollector, quote_value
from turnout.importers.limits import MAX_STOP_TIME_COUNT, check_count
from turnout.importers.rows import Layout, Row
from turnout.importers.tables import stream_csv_rows
from turnout.importers.trip_stops import StopColumns, StopRow, build_stops
from turnout.importers.values import WEEKDAY_NAMES, parse_boolean, parse_date, parse_integer, parse_time
from turnout.reference.schemas import Trip

Value = TypeVar("Value")

_WEEKDAY_COLUMNS = tuple(name.lower() for name in WEEKDAY_NAMES)
_STOP_COLUMNS = StopColumns(sequence="stop_sequence", arrival="arrival_time", departure="departure_time")
_LAYOUTS = {
    "stops.txt": Layout(("stop_id", "stop_name")),
    "calendar.txt": Layout(("service_id", *_WEEKDAY_COLUMNS, "start_date", "end_date")),
    "calendar_dates.txt": Layout(("service_id", "date", "exception_type")),
    "trips.txt": Layout(("trip_id", "service_id"), ("trip_short_name",)),
    "stop_times.txt": Layout(("trip_id", "stop_id", *_STOP_COLUMNS)),
    "frequencies.txt": Layout(("trip_id",)),
}


@dataclass
class _Service:
    weekdays: list[int] = field(default_factory=list)
    start_date: date | None = None
    end_date: date | None = None
    added_dates: set[date] = field(default_factory=set)
    removed_dates: set[date] = field(default_factory=set)


@dataclass
class _TripRows:
    train_number: str
    service: _Service
    stop_rows: list[StopRow] = field(default_factory=list)


def parse_gtfs(files: GtfsFiles) -> list[Trip]:
    _check_files(files)
    services: dict[str, _Service] = {}
    _read_calendar(files, services)
    _read_calendar_dates(files, services)
    trips = _read_trips(files, services)
    _read_stop_times(files, trips, _read_station_names(files))
    return _build_trips([trip for trip in trips.values() if trip.stop_rows])


def _check_files(files: GtfsFiles) -> None:
    missing_names = [name for name in ("stops.txt", "trips.txt", "stop_times.txt") if name not in files]
    if "calendar.txt" not in files and "calendar_dates.txt" not in files:
        missing_names.append("calendar.txt")
    if missing_names:
        raise InvalidFileError(*(ImportIssue("The GTFS feed lacks this file.", file=name) for name in missing_names))
    check_count(files["stop_times.txt"].rstrip().count(b"\n"), MAX_STOP_TIME_COUNT, "stop times")
    with _collect_issues("frequencies.txt"):
        for row in _read_rows(files, "frequencies.txt"):
            row.reject("trip_id", "Trips that repeat at a frequency are not supported. List each train as a trip.")


def _read_rows(files: GtfsFiles, name: str) -> Iterator[Row]:
    """An absent or empty file has no rows."""
    if files.get(name, b"").strip():
        yield from stream_csv_rows(files[name], _LAYOUTS[name])


@contextmanager
def _collect_issues(file_name: str) -> Iterator[IssueCollector]:
    """Raises the issues of the block, labelled with `file_name`, when the block ends."""
    issues = IssueCollector()
    try:
        yield issues
        issues.raise_if_any()
    except InvalidFileError as error:
        raise InvalidFileError(*(replace(issue, file=file_name) for issue in error.issues)) from error


def _read_station_names(files: GtfsFiles) -> dict[str, str]:
    with _collect_issues("stops.txt"):
        return {row.get_text("stop_id"): row.get_text("stop_name") for row in _read_rows(files, "stops.txt")}


def _read_calendar(files: GtfsFiles, services: dict[str, _Service]) -> None:
    with _collect_issues("calendar.txt") as issues:
        for row in _read_rows(files, "calendar.txt"):
            with issues.capture():
                flags = [row.parse_required(name, parse_boolean) for name in _WEEKDAY_COLUMNS]
                services[_parse_new_id(row, "service_id", services)] = _Service(
                    weekdays=[weekday for weekday, is_running in enumerate(flags, start=1) if is_running],
                    start_date=row.parse_required("start_date", parse_date),
                    end_date=row.parse_required("end_date", parse_date),
                )


def _read_calendar_dates(files: GtfsFiles, services: dict[str, _Service]) -> None:
    with _collect_issues("calendar_dates.txt") as issues:
        for row in _read_rows(files, "calendar_dates.txt"):
            with issues.capture():
                service = services.setdefault(row.parse_required("service_id", str), _Service())
                exception_type = row.parse_required("exception_type", parse_integer)
                if exception_type not in {1, 2}:
                    row.reject("exception_type", "The value must be 1 (added) or 2 (removed).")
                dates = service.added_dates if exception_type == 1 else service.removed_dates
                dates.add(row.parse_required("date", parse_date))


def _read_trips(files: GtfsFiles, services: Mapping[str, _Service]) -> dict[str, _TripRows]:
    trips: dict[str, _TripRows] = {}
    with _collect_issues("trips.txt") as issues:
        for row in _read_rows(files, "trips.txt"):
            with issues.capture():
                trip_id = _parse_new_id(row, "trip_id", trips)
                service = _resolve_id(row, "service_id", services, "calendar.txt or calendar_dates.txt")
                trips[trip_id] = _TripRows(row.get_text("trip_short_name") or trip_id, service)
    return trips


def _read_stop_times(files: GtfsFiles, trips: Mapping[str, _TripRows], station_names: Mapping[str, str]) -> None:
    with _collect_issues("stop_times.txt") as issues:
        for row in _read_rows(files, "stop_times.txt"):
            with issues.capture():
                stop_row = StopRow(
                    sequence=row.parse_required("stop_sequence", parse_integer),
                    row_number=row.number,
                    station=_resolve_id(row, "stop_id", station_names, "stops.txt"),
                    arrival=row.parse_optional("arrival_time", parse_time),
                    departure=row.parse_optional("departure_time", parse_time),
                )
                _resolve_id(row, "trip_id", trips, "trips.txt").stop_rows.append(stop_row)


def _parse_new_id(row: Row, name: str, existing_ids: Container[str]) -> str:
    identifier = row.parse_required(name, str)
    if identifier in existing_ids:
        row.reject(name, f"{quote_value(identifier)} is also in an earlier row.")
    return identifier


def _resolve_id(row: Row, name: str, value_by_id: Mapping[str, Value], source: str) -> Value:
    identifier = row.parse_required(name, str)
    if identifier not in value_by_id:
        row.reject(name, f"{quote_value(identifier)} is not in {source}.")
    return value_by_id[identifier]


def _build_trips(trips: list[_TripRows]) -> list[Trip]:
    result: list[Trip] = []
    with _collect_issues("stop_times.txt") as issues:
        if not trips:
            issues.add(ImportIssue("The feed has no stop times."))
        for trip in trips:
            with issues.capture():
                result.append(_build_trip(trip))
    return result


def _build_trip(trip: _TripRows) -> Trip:
    service = trip.service
    return Trip(
        train_number=trip.train_number,
        weekdays=service.weekdays,
        start_date=service.start_date or min(service.added_dates, default=None),
        end_date=service.end_date or max(service.added_dates, default=None),
        added_dates=sorted(service.added_dates),
        removed_dates=sorted(service.removed_dates),
        stops=build_stops(trip.stop_rows, _STOP_COLUMNS),
    )
