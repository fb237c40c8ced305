from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from turnout.accounts.models import User
from turnout.colleagues.service import get_depot_members
from turnout.errors import NotFoundError
from turnout.holidays.errors import HolidayConflictError, TooManyHolidaysError
from turnout.holidays.models import HolidayRecord, match_confirmed_holiday
from turnout.holidays.schemas import (
    MAX_HOLIDAY_COUNT,
    ColleagueHolidays,
    DateRange,
    Holiday,
    HolidayChanges,
    HolidayDeletion,
    HolidayUpsert,
    SharedHoliday,
)
from turnout.locking import lock_users
from turnout.swaps.lifecycle import cancel_open_offers
from turnout.swaps.models import SwapOfferRecord
from turnout.websocket.publisher import Notification, publish_notifications
from turnout.websocket.schemas import DepotHolidaysChangedEvent, HolidaysChangedEvent

HolidaysById = dict[UUID, HolidayRecord]


def list_holidays(session: Session, user: User) -> list[Holiday]:
    return [Holiday.model_validate(record) for record in _load_holidays(session, user).values()]


def list_depot_holidays(session: Session, user: User, depot_id: UUID, period: DateRange) -> list[ColleagueHolidays]:
    if depot_id != user.depot_id:
        raise NotFoundError
    rows = session.execute(
        select(HolidayRecord.user_id, HolidayRecord.start_date, HolidayRecord.end_date, HolidayRecord.status)
        .join(User)
        .where(User.depot_id == depot_id, User.id != user.id, HolidayRecord.shared_with_depot)
        .where(HolidayRecord.start_date <= period.end_date, HolidayRecord.end_date >= period.start_date)
        .order_by(HolidayRecord.start_date)
    )
    holidays_by_user: defaultdict[UUID, list[SharedHoliday]] = defaultdict(list)
    for row in rows:
        holidays_by_user[row.user_id].append(SharedHoliday.model_validate(row))
    return [
        ColleagueHolidays(colleague=colleague, holidays=holidays_by_user[colleague.id])
        for colleague in get_depot_members(session, depot_id).values()
        if colleague.id in holidays_by_user
    ]


def apply_holiday_changes(session: Session, user: User, changes: HolidayChanges) -> None:
    lock_users(session, user.id)
    records = _load_holidays(session, user)
    previous_shared_revisions = _get_shared_revisions(records)
    for deletion in changes.deletions:
        _delete_holiday(session, records, deletion)
    for upsert in changes.upserts:
        _upsert_holiday(session, user, records, upsert)
    if len(records) > MAX_HOLIDAY_COUNT:
        raise TooManyHolidaysError
    session.flush()

    cancel_open_offers(session, user.id, match_confirmed_holiday(user.id, SwapOfferRecord.date))
    notifications = [Notification(user_ids=[user.id], event=HolidaysChangedEvent(type="holidaysChanged"))]
    if _get_shared_revisions(records) != previous_shared_revisions:
        depot_event = DepotHolidaysChangedEvent(type="depotHolidaysChanged")
        notifications.append(Notification(depot_id=user.depot_id, event=depot_event))
    publish_notifications(session, notifications)


def _load_holidays(session: Session, user: User) -> HolidaysById:
    query = select(HolidayRecord).filter_by(user_id=user.id).order_by(HolidayRecord.start_date, HolidayRecord.id)
    return {record.id: record for record in session.scalars(query)}


def _get_shared_revisions(records: HolidaysById) -> dict[UUID, UUID]:
    return {record.id: record.revision for record in records.values() if record.shared_with_depot}


def _delete_holiday(session: Session, records: HolidaysById, deletion: HolidayDeletion) -> None:
    record = records.pop(deletion.id, None)
    if record is None:
        return
    if record.revision != deletion.base_revision:
        raise HolidayConflictError(deletion.id)
    session.delete(record)


def _upsert_holiday(session: Session, user: User, records: HolidaysById, upsert: HolidayUpsert) -> None:
    record = records.get(upsert.id)
    current_revision = record.revision if record else None
    if upsert.revision == current_revision:
        return
    if upsert.base_revision != current_revision:
        raise HolidayConflictError(upsert.id)
    if record is None:
        record = records[upsert.id] = HolidayRecord(user_id=user.id, id=upsert.id)
        session.add(record)
    record.revision = upsert.revision
    record.start_date = upsert.start_date
    record.end_date = upsert.end_date
    record.status = upsert.status
    record.shared_with_depot = upsert.shared_with_depot
