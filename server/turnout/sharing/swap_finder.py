from datetime import date, timedelta

from pydantic import TypeAdapter
from sqlalchemy import Text, cast, func, select
from sqlalchemy.orm import Session

from turnout.accounts.models import User
from turnout.colleagues.service import get_depot_members
from turnout.sharing.models import SharedDayRecord, SharingConsentRecord
from turnout.sharing.periods import ADJACENT_DAYS, get_swap_finder_period
from turnout.sharing.schemas import SharedDay, SwapCandidate

_days_adapter = TypeAdapter(list[SharedDay])


def list_swap_candidates(session: Session, user: User, swap_date: date) -> list[SwapCandidate]:
    today = user.depot.get_current_date()
    last_date = get_swap_finder_period(today).end_date
    if not today <= swap_date <= last_date:
        return []
    margin = timedelta(ADJACENT_DAYS)
    day_json = func.json_build_object("date", SharedDayRecord.date, "rotation", SharedDayRecord.rotation)
    # PostgreSQL groups the days: one row for each day takes several times as long to read.
    rows = session.execute(
        select(
            SharingConsentRecord.user_id,
            SharingConsentRecord.uploaded_at,
            cast(func.json_agg(day_json).aggregate_order_by(SharedDayRecord.date), Text).label("days_json"),
        )
        .join_from(SharingConsentRecord, SharedDayRecord)
        .join(User)
        .where(User.depot_id == user.depot_id, User.id != user.id, SharingConsentRecord.is_swap_finder_enabled)
        .where(SharedDayRecord.date.between(swap_date - margin, min(swap_date + margin, last_date)))
        .group_by(SharingConsentRecord.user_id)
        .having(func.bool_or(SharedDayRecord.date == swap_date))
    )
    rows_by_user = {row.user_id: row for row in rows}
    return [
        SwapCandidate(colleague=colleague, days=_days_adapter.validate_json(row.days_json), uploaded_at=row.uploaded_at)
        for colleague in get_depot_members(session, user.depot_id).values()
        if (row := rows_by_user.get(colleague.id))
    ]
