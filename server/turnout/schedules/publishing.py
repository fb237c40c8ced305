"""Previews and publishes a parsed roster as the next version of a depot's schedule."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from turnout.depots.models import Depot
from turnout.importers.changes import Changes, compare_items
from turnout.schedules.errors import InvalidPublicationError
from turnout.schedules.models import PublishedVersion, Schedule
from turnout.schedules.schemas import Roster, RotationTemplate, ScheduleVersion, WeekStart

MAX_NAME_LENGTH = 100


@dataclass(frozen=True)
class RosterPreview:
    previous: ScheduleVersion | None  # None when publishing creates the schedule.
    version: int
    valid_from: date
    changes: Changes[RotationTemplate]


def get_default_week_start(session: Session, depot: Depot, name: str) -> WeekStart:
    """Returns the week start of the newest version of the schedule called `name`, or Monday for a new schedule."""
    previous = _find_newest_version(session, depot, _normalize_name(name))
    return previous.week_starts_on if previous else WeekStart.MONDAY


def preview_roster(
    session: Session, depot: Depot, name: str, roster: Roster, valid_from: date | None = None
) -> RosterPreview:
    """Compares `roster` with the newest version of the schedule called `name`, ignoring case.

    `valid_from` defaults to today in the depot. Raises InvalidPublicationError when publish_roster would.
    """
    valid_from = valid_from or depot.get_current_date()
    previous = _find_newest_version(session, depot, _normalize_name(name))
    if previous is not None:
        _check_successor(previous, roster, valid_from, depot.get_current_date())
    changes = compare_items(
        previous.templates if previous else [], roster.templates, lambda day: (day.week_index, day.weekday)
    )
    return RosterPreview(previous, previous.version + 1 if previous else 1, valid_from, changes)


def publish_roster(
    session: Session, depot: Depot, name: str, roster: Roster, valid_from: date | None = None
) -> PublishedVersion:
    """Adds a version to the schedule called `name`, which is created if needed."""
    # The lock serialises publications in a depot, so that two of them cannot take the same name or version number.
    session.execute(select(Depot.id).where(Depot.id == depot.id).with_for_update(key_share=True))
    preview = preview_roster(session, depot, name, roster, valid_from)
    name = _normalize_name(name)
    schedule = session.scalar(select(Schedule).where(_match_schedule(depot, name)))
    version = PublishedVersion(
        schedule=schedule or Schedule(depot_id=depot.id, name=name),
        version=preview.version,
        valid_from=preview.valid_from,
        week_count=roster.week_count,
        week_starts_on=roster.week_starts_on.value,
        templates=[template.model_dump(mode="json") for template in roster.templates],
    )
    session.add(version)
    session.flush()
    return version


def _normalize_name(name: str) -> str:
    name = " ".join(name.split())
    if not 0 < len(name) <= MAX_NAME_LENGTH or "\x00" in name:
        raise InvalidPublicationError(f"The schedule's name needs 1 to {MAX_NAME_LENGTH} characters.")
    return name


def _match_schedule(depot: Depot, name: str) -> ColumnElement[bool]:
    return (Schedule.depot_id == depot.id) & (func.lower(Schedule.name) == func.lower(name))


def _find_newest_version(session: Session, depot: Depot, name: str) -> ScheduleVersion | None:
    query = select(PublishedVersion).join(Schedule).where(_match_schedule(depot, name))
    version = session.scalar(query.order_by(PublishedVersion.version.desc()).limit(1))
    return ScheduleVersion.model_validate(version) if version else None


def _check_successor(previous: ScheduleVersion, roster: Roster, valid_from: date, today: date) -> None:
    if (previous.week_starts_on, previous.templates) == (roster.week_starts_on, roster.templates):
        raise InvalidPublicationError(f"The roster is identical to version {previous.version}.")
    if valid_from < today:
        raise InvalidPublicationError(f"A new version cannot change days already worked. Choose {today} or later.")
    if valid_from < previous.valid_from:
        raise InvalidPublicationError(
            f"Version {previous.version} takes effect on {previous.valid_from}. Choose that date or a later one."
        )
