"""Gives the seed's workers shared holidays, shared rotations and open offers, as if their phones had sent them.

Each day in dev/seed/activity.json is an offset from the first Monday after seeding.
"""

from datetime import date, timedelta
from uuid import uuid4

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from seed import SEED_DIRECTORY
from turnout.accounts.models import User
from turnout.holidays.models import HolidayStatus
from turnout.holidays.schemas import HolidayChanges, HolidayUpsert
from turnout.holidays.service import apply_holiday_changes
from turnout.schedules.schemas import Rotation, RotationTemplate
from turnout.schedules.service import get_templates, list_schedules
from turnout.schemas import Schema
from turnout.sharing.periods import ADJACENT_DAYS, SWAP_FINDER_DAYS
from turnout.sharing.schemas import SharedDay, SharedRotation
from turnout.sharing.service import replace_shared_days, set_swap_finder_consent
from turnout.swaps.models import SwapKind
from turnout.swaps.schemas import SwapOfferCreate
from turnout.swaps.service import create_offer

DAYS_PER_WEEK = 7
# Covers the swap finder's period on any weekday of seeding; the server drops the days outside it.
SHARED_DAYS = range(-DAYS_PER_WEEK - ADJACENT_DAYS, SWAP_FINDER_DAYS)


class HolidaySeed(Schema):
    first_day: int
    day_count: int
    status: HolidayStatus


class OfferSeed(Schema):
    day: int
    kind: SwapKind
    recipient: str | None  # an e-mail address; None offers the day to the depot


class ActivitySeed(Schema):
    email: str
    schedule: str  # must start its weeks on Monday
    week: int  # the rotation week of day 0, from 1
    holidays: list[HolidaySeed]
    offers: list[OfferSeed]


def get_user(session: Session, email: str) -> User:
    return session.scalars(select(User).filter_by(email=email)).one()


def get_date(user: User, day: int) -> date:
    today = user.depot.get_current_date()
    return today + timedelta(DAYS_PER_WEEK - today.weekday() + day)


def read_templates(session: Session, user: User, schedule_name: str) -> list[RotationTemplate]:
    [schedule] = [summary for summary in list_schedules(session, user.depot_id) if summary.name == schedule_name]
    return get_templates(session, schedule.id).versions[0].templates


def get_rotation(templates: list[RotationTemplate], week: int, day: int) -> Rotation:
    template = templates[((week - 1) * DAYS_PER_WEEK + day) % len(templates)]
    return Rotation.model_validate(template.model_dump(include=set(Rotation.model_fields)))


def share_holidays(session: Session, user: User, holidays: list[HolidaySeed]) -> None:
    upserts = [
        HolidayUpsert(
            id=uuid4(),
            revision=uuid4(),
            base_revision=None,
            start_date=get_date(user, holiday.first_day),
            end_date=get_date(user, holiday.first_day + holiday.day_count - 1),
            status=holiday.status,
            shared_with_depot=True,
        )
        for holiday in holidays
    ]
    apply_holiday_changes(session, user, HolidayChanges(upserts=upserts))


def share_rotations(session: Session, user: User, activity: ActivitySeed, templates: list[RotationTemplate]) -> None:
    leave_days = {
        holiday.first_day + index
        for holiday in activity.holidays
        if holiday.status is HolidayStatus.CONFIRMED
        for index in range(holiday.day_count)
    }
    days = []
    for day in SHARED_DAYS:
        fields = get_rotation(templates, activity.week, day).model_dump() | {"description": ""}
        rotation = None if day in leave_days else SharedRotation.model_validate(fields)
        days.append(SharedDay(date=get_date(user, day), rotation=rotation))
    set_swap_finder_consent(session, user, is_enabled=True)
    replace_shared_days(session, user, days)


def create_offers(session: Session, user: User, activity: ActivitySeed, templates: list[RotationTemplate]) -> None:
    for offer in activity.offers:
        request = SwapOfferCreate(
            id=uuid4(),
            date=get_date(user, offer.day),
            kind=offer.kind,
            recipient_id=get_user(session, offer.recipient).id if offer.recipient else None,
            rotation=get_rotation(templates, activity.week, offer.day),
            last_swap_sequence=0,
        )
        create_offer(session, user, request)


def load_activity(session: Session) -> None:
    for activity in TypeAdapter(list[ActivitySeed]).validate_json((SEED_DIRECTORY / "activity.json").read_bytes()):
        user = get_user(session, activity.email)
        templates = read_templates(session, user, activity.schedule)
        share_holidays(session, user, activity.holidays)
        share_rotations(session, user, activity, templates)
        create_offers(session, user, activity, templates)
