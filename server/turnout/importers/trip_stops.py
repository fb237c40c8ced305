"""Turns the stop rows of one trip, from a table or a GTFS feed, into ordered stops."""

from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

from turnout.importers.issues import ImportIssue, InvalidFileError
from turnout.importers.values import MINUTES_PER_DAY, format_time
from turnout.reference.schemas import TripStop

# A time more than this much before the previous one has passed midnight; a smaller step back is a mistake.
MIN_MIDNIGHT_STEP_MINUTES = 12 * 60


class StopRow(NamedTuple):
    sequence: int
    row_number: int
    station: str
    arrival: int | None
    departure: int | None


class StopColumns(NamedTuple):
    """The column names that issues refer to."""

    sequence: str
    arrival: str
    departure: str


def build_stops(rows: Sequence[StopRow], columns: StopColumns) -> list[TripStop]:
    """Returns stops whose times never decrease: 00:10 after 23:50 becomes 1450."""
    ordered_rows = sorted(rows)
    for previous, row in pairwise(ordered_rows):
        if previous.sequence == row.sequence:
            message = f"Stop {row.sequence} of this train is also in row {previous.row_number}."
            raise InvalidFileError(ImportIssue(message, row.row_number, columns.sequence))
    stops: list[TripStop] = []
    latest = 0
    for row in ordered_rows:
        arrival = _advance_time(row.arrival, latest, row, columns.arrival)
        departure = _advance_time(row.departure, arrival or latest, row, columns.departure)
        latest = departure or arrival or latest
        # GTFS repeats the time in both columns at the origin and at the terminus.
        if arrival == departure and row is ordered_rows[0]:
            arrival = None
        elif arrival == departure and row is ordered_rows[-1]:
            departure = None
        stops.append(TripStop(station=row.station, arrival=arrival, departure=departure))
    return stops


def _advance_time(minutes: int | None, latest: int, row: StopRow, column: str) -> int | None:
    if minutes is None:
        return None
    while latest - minutes > MIN_MIDNIGHT_STEP_MINUTES:
        minutes += MINUTES_PER_DAY
    if minutes < latest:
        message = f"{format_time(minutes)} is before the train's previous time, {format_time(latest)}."
        raise InvalidFileError(ImportIssue(message, row.row_number, column))
    return minutes
