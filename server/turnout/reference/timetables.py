"""Serves, previews and replaces the timetable."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import delete, insert, select, text
from sqlalchemy.orm import Session

from turnout.errors import NotFoundError
from turnout.importers.changes import Changes, compare_items
from turnout.reference.errors import TimetableChangedError
from turnout.reference.models import TimetablePageRow, TimetablePublication
from turnout.reference.schemas import TimetablePage, Trip, count_timetable

# Stop times and exception dates in a page: about 300 KB of JSON and 30 KB compressed.
PAGE_ENTRY_COUNT = 8000

EMPTY_PAGE = TimetablePage(
    publication_id=None, updated_at=None, page=1, page_count=1, train_count=0, trip_count=0, stop_time_count=0, trips=[]
)


@dataclass(frozen=True)
class Train:
    number: str
    trips: list[Trip]


def get_publication_id(session: Session) -> UUID | None:
    return session.scalar(select(TimetablePublication.id))


def get_timetable_page(session: Session, page: int, publication_id: UUID | None) -> TimetablePage:
    """Raises TimetableChangedError when `publication_id` is given and is not the current publication."""
    # One statement reads both tables, so a simultaneous publication cannot come between them.
    is_requested_page = (TimetablePageRow.publication_id == TimetablePublication.id) & (TimetablePageRow.number == page)
    query = select(TimetablePublication, TimetablePageRow.trips).outerjoin(TimetablePageRow, is_requested_page)
    row = session.execute(query).one_or_none()
    result = EMPTY_PAGE if row is None else _build_page(row[0], page, row[1] or [])
    if publication_id not in {None, result.publication_id}:
        raise TimetableChangedError
    if page > result.page_count:
        raise NotFoundError(f"page {page} exceeds pageCount {result.page_count}")
    return result


def preview_timetable(session: Session, trips: Sequence[Trip]) -> Changes[Train]:
    return compare_items(_group_trains(_load_trips(session)), _group_trains(trips), lambda train: train.number)


def publish_timetable(session: Session, trips: Sequence[Trip]) -> None:
    """Replaces the timetable. Identical trips keep the current publication, so phones download nothing."""
    # Without the lock, two simultaneous imports would leave two publications. Readers are not blocked.
    session.execute(text(f"LOCK TABLE {TimetablePublication.__tablename__} IN EXCLUSIVE MODE"))
    if _load_trips(session) == list(trips):
        return
    pages = list(_split_pages(trips))
    session.execute(delete(TimetablePublication))
    publication = TimetablePublication(page_count=len(pages), **dict(count_timetable(trips)))
    session.add(publication)
    session.flush()
    for number, page_trips in enumerate(pages, start=1):
        page_json = [trip.model_dump(mode="json") for trip in page_trips]
        session.execute(insert(TimetablePageRow).values(publication_id=publication.id, number=number, trips=page_json))


def _build_page(publication: TimetablePublication, page: int, trips: list[dict[str, Any]]) -> TimetablePage:
    return TimetablePage(
        publication_id=publication.id,
        updated_at=publication.published_at,
        page=page,
        page_count=publication.page_count,
        train_count=publication.train_count,
        trip_count=publication.trip_count,
        stop_time_count=publication.stop_time_count,
        trips=[Trip.model_validate(trip) for trip in trips],
    )


def _load_trips(session: Session) -> list[Trip]:
    pages = session.scalars(
        select(TimetablePageRow.trips).order_by(TimetablePageRow.number), execution_options={"yield_per": 10}
    )
    return [Trip.model_validate(trip) for page_trips in pages for trip in page_trips]


def _group_trains(trips: Sequence[Trip]) -> list[Train]:
    trips_by_number: dict[str, list[Trip]] = defaultdict(list)
    for trip in trips:
        trips_by_number[trip.train_number].append(trip)
    return [Train(number, variants) for number, variants in trips_by_number.items()]


def _split_pages(trips: Sequence[Trip]) -> Iterator[list[Trip]]:
    page_trips: list[Trip] = []
    entry_count = 0
    for trip in trips:
        if entry_count >= PAGE_ENTRY_COUNT:
            yield page_trips
            page_trips, entry_count = [], 0
        page_trips.append(trip)
        entry_count += len(trip.stops) + len(trip.added_dates) + len(trip.removed_dates)
    yield page_trips
