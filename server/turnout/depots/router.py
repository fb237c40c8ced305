from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from turnout.accounts.dependencies import get_current_user
from turnout.dependencies import DatabaseSession
from turnout.depots import public_holidays, service
from turnout.depots.schemas import DepotResponse, Language, PublicHolidaysResponse
from turnout.errors import NotFoundError, UnauthorizedError, describe_errors

DEFAULT_YEAR_OFFSET = 10
MIN_YEAR = 1970
MAX_YEAR = 2200

router = APIRouter(
    prefix="/depots",
    tags=["depots"],
    dependencies=[Depends(get_current_user)],
    responses=describe_errors(UnauthorizedError),
)


@router.get("")
def list_depots(session: DatabaseSession) -> list[DepotResponse]:
    return [DepotResponse.model_validate(depot) for depot in service.list_depots(session)]


@router.get("/{depot_id}/public-holidays", responses=describe_errors(NotFoundError))
def list_public_holidays(
    session: DatabaseSession,
    depot_id: UUID,
    from_year: Annotated[int | None, Query(alias="fromYear", ge=MIN_YEAR, le=MAX_YEAR)] = None,
    to_year: Annotated[int | None, Query(alias="toYear", ge=MIN_YEAR, le=MAX_YEAR)] = None,
    language: Annotated[Language, Query(description="Of the names, where a translation exists.")] = "en",
) -> PublicHolidaysResponse:
    """The range defaults to 10 years before and after the current year, and spans at most 50 years."""
    depot = service.get_depot(session, depot_id)
    current_year = depot.get_current_date().year
    from_year = from_year or current_year - DEFAULT_YEAR_OFFSET
    to_year = to_year or current_year + DEFAULT_YEAR_OFFSET
    holidays = public_holidays.list_public_holidays(session, depot, from_year, to_year, language)
    return PublicHolidaysResponse(from_year=from_year, to_year=to_year, holidays=holidays)
