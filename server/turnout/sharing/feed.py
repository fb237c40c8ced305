"""Renders shared days as an iCalendar feed."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import uuid5
from zoneinfo import ZoneInfo

from icalendar import Calendar, Event
from sqlalchemy import select
from sqlalchemy.orm import Session

from turnout.accounts.models import User
from turnout.depots.models import Depot
from turnout.errors import NotFoundError
from turnout.sharing.models import SharedDayRecord, SharingConsentRecord
from turnout.sharing.schemas import SharedRotation
from turnout.sharing.service import hash_feed_secret

REFRESH_INTERVAL = timedelta(hours=1)


def render_feed(session: Session, secret: str) -> bytes:
    """Return a calendar with one event for each working day; rest days and unavailable days have none."""
    owner = session.execute(
        select(User.id, Depot.time_zone, SharingConsentRecord.uploaded_at)
        .select_from(SharingConsentRecord)
        .join(User)
        .join(Depot)
        .where(SharingConsentRecord.feed_secret_hash == hash_feed_secret(secret), User.is_active)
    ).one_or_none()
    if owner is None:
        raise NotFoundError
    calendar = _create_calendar()
    for day in session.scalars(select(SharedDayRecord).filter_by(user_id=owner.id).order_by(SharedDayRecord.date)):
        if day.rotation is not None and not day.rotation.is_rest_day:
            calendar.add_component(_create_event(day, day.rotation, ZoneInfo(owner.time_zone), owner.uploaded_at))
    return bytes(calendar.to_ical())


def _create_calendar() -> Calendar:
    calendar = Calendar()
    calendar.add("prodid", "-//Turnout//Calendar feed//EN")
    calendar.add("version", "2.0")
    calendar.calendar_name = "Turnout"
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    return calendar


def _create_event(day: SharedDayRecord, rotation: SharedRotation, zone: ZoneInfo, uploaded_at: datetime) -> Event:
    start, end = _get_event_bounds(day.date, rotation, zone)
    route = " → ".join(place for place in (rotation.start_place, rotation.end_place) if place)
    return Event.new(
        uid=uuid5(day.user_id, day.date.isoformat()),
        stamp=uploaded_at,
        start=start,
        end=end,
        summary=" · ".join(part for part in (rotation.code, route) if part) or "Turnout",
        location=rotation.start_place or None,
    )


def _get_event_bounds(start_date: date, rotation: SharedRotation, zone: ZoneInfo) -> tuple[date, date]:
    """Return UTC instants, or all-day bounds for a spare day."""
    next_date = start_date + timedelta(days=1)
    if rotation.start_time is None or rotation.end_time is None:
        return start_date, next_date
    ends_next_day = rotation.ends_next_day or rotation.end_time < rotation.start_time
    start = _convert_to_instant(start_date, rotation.start_time, zone)
    end = _convert_to_instant(next_date if ends_next_day else start_date, rotation.end_time, zone)
    # A skipped start time can move past the end: 01:30-02:15 in Lisbon on the last Sunday of March.
    return start, max(start, end)


def _convert_to_instant(local_date: date, clock_time: str, zone: ZoneInfo) -> datetime:
    """With the default `fold=0`, a skipped time moves forward and a repeated time is its first occurrence."""
    return datetime.combine(local_date, time.fromisoformat(clock_time), zone).astimezone(UTC)
