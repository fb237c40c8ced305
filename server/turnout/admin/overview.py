"""The figures on the back office's home page."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from turnout.accounts.models import User
from turnout.database import Base
from turnout.depots.models import Depot
from turnout.reference.models import ReferenceUpdate, TimetablePublication
from turnout.reference.service import TABLE_TYPES
from turnout.schedules.models import Schedule


@dataclass(frozen=True)
class ContentStatus:
    row_count: int
    updated_at: datetime | None


@dataclass(frozen=True)
class Overview:
    depot_count: int
    schedule_count: int
    worker_count: int
    content_by_import_kind: dict[str, ContentStatus]


def _count_rows(session: Session, model: type[Base]) -> int:
    return session.execute(select(func.count()).select_from(model)).scalar_one()


def get_overview(session: Session) -> Overview:
    timetable = session.scalar(select(TimetablePublication))
    content = {
        "timetable": ContentStatus(timetable.train_count, timetable.published_at)
        if timetable
        else ContentStatus(0, None)
    }
    update_times = {update.table_name: update.updated_at for update in session.scalars(select(ReferenceUpdate))}
    for table, types in TABLE_TYPES.items():
        content[table] = ContentStatus(_count_rows(session, types.row), update_times.get(types.row.__tablename__))
    return Overview(_count_rows(session, Depot), _count_rows(session, Schedule), _count_rows(session, User), content)
