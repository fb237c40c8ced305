from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from turnout.accounts.dependencies import get_current_user
from turnout.dependencies import DatabaseSession
from turnout.errors import NotFoundError, UnauthorizedError, describe_errors
from turnout.etags import NOT_MODIFIED_RESPONSE, IfNoneMatch, create_conditional_response
from turnout.schedules import service
from turnout.schedules.schemas import ScheduleSummary, ScheduleTemplates

router = APIRouter(
    prefix="/schedules",
    tags=["schedules"],
    dependencies=[Depends(get_current_user)],
    responses=describe_errors(UnauthorizedError),
)


@router.get("")
def list_schedules(
    session: DatabaseSession, depot_id: Annotated[UUID | None, Query(alias="depotId")] = None
) -> list[ScheduleSummary]:
    return service.list_schedules(session, depot_id)


@router.get(
    "/{schedule_id}/templates",
    response_model=ScheduleTemplates,
    responses=NOT_MODIFIED_RESPONSE | describe_errors(NotFoundError),
)
def get_schedule_templates(session: DatabaseSession, schedule_id: UUID, if_none_match: IfNoneMatch = None) -> Response:
    revision = (schedule_id, service.get_newest_version_number(session, schedule_id))
    return create_conditional_response(
        revision, if_none_match, lambda: service.get_templates(session, schedule_id).model_dump_json()
    )
