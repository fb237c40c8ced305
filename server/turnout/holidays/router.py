from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from turnout.accounts.dependencies import CurrentUser
from turnout.dependencies import DatabaseSession
from turnout.errors import NotFoundError, UnauthorizedError, describe_errors
from turnout.holidays import service
from turnout.holidays.errors import HolidayConflictError, TooManyHolidaysError
from turnout.holidays.schemas import ColleagueHolidays, DateRange, Holiday, HolidayChanges
from turnout.idempotency.dependencies import IsNewRequest, describe_write_errors

router = APIRouter(tags=["holidays"], responses=describe_errors(UnauthorizedError))


@router.get("/holidays")
def list_holidays(user: CurrentUser, session: DatabaseSession) -> list[Holiday]:
    """The user's whole plan, ordered by start date."""
    return service.list_holidays(session, user)


@router.put("/holidays", responses=describe_write_errors(HolidayConflictError, TooManyHolidaysError))
def update_holidays(
    changes: HolidayChanges, is_new_request: IsNewRequest, user: CurrentUser, session: DatabaseSession
) -> list[Holiday]:
    """Apply the changes and return the whole plan. Open offers on confirmed holidays are cancelled."""
    if is_new_request:
        service.apply_holiday_changes(session, user, changes)
    return service.list_holidays(session, user)


@router.get("/depots/{depotId}/holidays", responses=describe_errors(NotFoundError))
def list_depot_holidays(
    depot_id: Annotated[UUID, Path(alias="depotId")],
    period: Annotated[DateRange, Query()],
    user: CurrentUser,
    session: DatabaseSession,
) -> list[ColleagueHolidays]:
    """Colleagues' shared holidays that overlap a period of at most 366 days, ordered by initials."""
    return service.list_depot_holidays(session, user, depot_id, period)
