from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from turnout.accounts.models import User
from turnout.colleagues.service import get_depot_members
from turnout.sharing.models import SharedDayRecord, SharingConsentRecord
from turnout.sharing.periods import ADJACENT_DAYS, get_swap_finder_period
from turnout.sharing.schemas import SharedDay, SwapCandidate


def list_swap_candidates(session: Session, user: User, swap_date: date) -> list[SwapCandidate]:
    today = user.depot.get_current_date()
    last_date = get_swap_finder_period(today).end_date
    if not today <= swap_date <= last_date:
        return []
    margin = timedelta(ADJACENT_DAYS)
    rows = session.execute(
        select(
            SharedDayRecord.user_id, SharedDayRecord.date, SharedDayRecord.rotation, SharingConsentRecord.uploaded_at
        )
        .select_from(SharedDayRecord)
        .join(SharingConsentRecord)
        .join(User)
        .where(User.depot_id == user.depot_id, User.id != user.id, SharingConsentRecord.is_swap_finder_enabled)
        .where(SharedDayRecord.date.between(swap_date - margin, min(swap_date + margin, last_date)))
        .order_by(SharedDayRecord.date)
    ).all()
    upload_times = {row.user_id: row.uploaded_at for row in rows if row.date == swap_date}
    days_by_user: defaultdict[UUID, list[SharedDay]] = defaultdict(list)
    for row in rows:
        days_by_user[row.user_id].append(SharedDay(date=row.date, rotation=row.rotation))
    return [
        SwapCandidate(colleague=colleague, days=days_by_user[colleague.id], uploaded_at=upload_times[colleague.id])
        for colleague in get_depot_members(session, user.depot_id).values()
        if colleague.id in upload_times
    ]
