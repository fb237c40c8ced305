from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.orm import Session

from turnout.errors import NotFoundError
from turnout.schedules.models import PublishedVersion, Schedule
from turnout.schedules.schemas import ScheduleSummary, ScheduleTemplates, ScheduleVersion


def list_schedules(session: Session, depot_id: UUID | None = None) -> list[ScheduleSummary]:
    newest_version = (
        select(PublishedVersion.version, PublishedVersion.week_count)
        .where(PublishedVersion.schedule_id == Schedule.id)
        .order_by(PublishedVersion.version.desc())
        .limit(1)
        .lateral()
    )
    query = (
        select(Schedule.id, Schedule.depot_id, Schedule.name, newest_version)
        .join(newest_version, true())
        .order_by(Schedule.name, Schedule.id)
    )
    if depot_id is not None:
        query = query.where(Schedule.depot_id == depot_id)
    return [ScheduleSummary.model_validate(row) for row in session.execute(query)]


def get_newest_version_number(session: Session, schedule_id: UUID) -> int | None:
    return session.scalar(select(func.max(PublishedVersion.version)).where(PublishedVersion.schedule_id == schedule_id))


def get_templates(session: Session, schedule_id: UUID) -> ScheduleTemplates:
    schedule = session.get(Schedule, schedule_id)
    if schedule is None:
        raise NotFoundError("Schedule not found")
    versions = [ScheduleVersion.model_validate(version) for version in schedule.versions]
    return ScheduleTemplates(schedule_id=schedule.id, versions=versions)
