"""Previews and publishes a parsed roster as the next version of a depot's schedule."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import pairwise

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
    replaced_versions: Sequence[PublishedVersion]  # Those that were to take effect after valid_from.


def get_default_week_start(session: Session, depot: Depot, name: str) -> WeekStart:
    """Returns the week start of the newest version of the schedule called `name`, or Monday for a new schedule."""
    versions = _list_versions(session, depot, _normalize_name(name))
    return WeekStart(versions[-1].week_starts_on) if versions else WeekStart.MONDAY


def preview_roster(
    session: Session, depot: Depot, name: str, roster: Roster, valid_from: date | None = None
) -> RosterPreview:
    """Compares `roster` with the newest version of the schedule called `name`, ignoring case.

    `valid_from` defaults to today in the depot. Raises InvalidPublicationError when publish_roster would.
    """
    valid_from = valid_from or depot.get_current_date()
    versions = _list_versions(session, depot, _normalize_name(name))
    previous = ScheduleVersion.model_validate(versions[-1]) if versions else None
    if previous is not None:
        _check_successor(previous, roster, valid_from, depot.get_current_date())
        _check_pending_cycle_changes(versions, valid_from)
    changes = compare_items(
        previous.templates if previous else [], roster.templates, lambda day: (day.week_index, day.weekday)
    )
    replaced_versions = [
        version for version in versions[1:] if version.valid_from > valid_from and not is_replaced(version, versions)
    ]
    return RosterPreview(previous, previous.version + 1 if previous else 1, valid_from, changes, replaced_versions)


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


def is_replaced(version: PublishedVersion, versions: Sequence[PublishedVersion]) -> bool:
    """True when `version` applies to no date, because a later one of `versions` starts on or before its date.

    The first version is never replaced, since it also covers all earlier dates.
    """
    return version.version > 1 and any(
        other.version > version.version and other.valid_from <= version.valid_from for other in versions
    )


def _normalize_name(name: str) -> str:
    name = " ".join(name.split())
    if not 0 < len(name) <= MAX_NAME_LENGTH or "\x00" in name:
        raise InvalidPublicationError(f"The schedule's name needs 1 to {MAX_NAME_LENGTH} characters.")
    return name


def _match_schedule(depot: Depot, name: str) -> ColumnElement[bool]:
    return (Schedule.depot_id == depot.id) & (func.lower(Schedule.name) == func.lower(name))


def _list_versions(session: Session, depot: Depot, name: str) -> Sequence[PublishedVersion]:
    query = select(PublishedVersion).join(Schedule).where(_match_schedule(depot, name))
    return session.scalars(query.order_by(PublishedVersion.version)).all()


def _check_successor(previous: ScheduleVersion, roster: Roster, valid_from: date, today: date) -> None:
    is_identical = (previous.week_starts_on, previous.templates) == (roster.week_starts_on, roster.templates)
    if is_identical and valid_from >= previous.valid_from:
        raise InvalidPublicationError(f"The roster is identical to version {previous.version}.")
    if valid_from < today:
        raise InvalidPublicationError(f"A new version cannot change days already worked. Choose {today} or later.")


def _check_pending_cycle_changes(versions: Sequence[PublishedVersion], valid_from: date) -> None:
    """Phones may already hold an anchor that starts on a new cycle's date, which would outlive a replaced version."""
    for earlier, later in reversed(list(pairwise(versions))):
        is_new_cycle = (earlier.week_count, earlier.week_starts_on) != (later.week_count, later.week_starts_on)
        if is_new_cycle and later.valid_from > valid_from:
            raise InvalidPublicationError(
                f"Version {later.version} changes the cycle on {later.valid_from}, and workers have been asked for "
                "their week on that date. Choose that date or a later one, or import the file under a new name."
            )
