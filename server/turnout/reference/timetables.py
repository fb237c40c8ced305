"""Serves, previews and replaces the timetable."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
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

EMPTY_PAGE_JSON = TimetablePage(
    publication_id=None, updated_at=None, page=1, page_count=1, train_count=0, trip_count=0, stop_time_count=0, trips=[]
).model_dump_json()


@dataclass(frozen=True)
class Train:
    number: str
    trips: list[Trip]


def get_publication_id(session: Session) -> UUID | None:
    return session.scalar(select(TimetablePublication.id))


def get_page_json(session: Session, page: int, publication_id: UUID | None) -> str:
    """Return a TimetablePage. Raises TimetableChangedError when `publication_id` is given and is not current."""
    # One statement reads both tables, so a simultaneous publication cannot come between them.
    is_requested_page = (TimetablePageRow.publication_id == TimetablePublication.id) & (TimetablePageRow.number == page)
    query = select(TimetablePublication.id, TimetablePageRow.body).outerjoin(TimetablePageRow, is_requested_page)
    current_id, body = session.execute(query).one_or_none() or (None, EMPTY_PAGE_JSON if page == 1 else None)
    if publication_id not in {None, current_id}:
        raise TimetableChangedError
    if body is None:
        raise NotFoundError(f"page {page} exceeds pageCount")
    return body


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
        body = _build_page(publication, number, page_trips).model_dump_json()
        session.execute(insert(TimetablePageRow).values(publication_id=publication.id, number=number, body=body))


def _build_page(publication: TimetablePublication, page: int, trips: list[Trip]) -> TimetablePage:
    return TimetablePage(
        publication_id=publication.id,
        updated_at=publication.published_at,
        page=page,
        page_count=publication.page_count,
        train_count=publication.train_count,
        trip_count=publication.trip_count,
        stop_time_count=publication.stop_time_count,
        trips=trips,
    )


def _load_trips(session: Session) -> list[Trip]:
    bodies = session.scalars(
        select(TimetablePageRow.body).order_by(TimetablePageRow.number), execution_options={"yield_per": 10}
    )
    return [trip for body in bodies for trip in TimetablePage.model_validate_json(body).trips]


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
