from fastapi import APIRouter

from turnout.accounts.dependencies import CurrentUser
from turnout.colleagues import service
from turnout.colleagues.schemas import ColleagueList
from turnout.dependencies import DatabaseSession
from turnout.errors import UnauthorizedError, describe_errors

router = APIRouter(tags=["colleagues"], responses=describe_errors(UnauthorizedError))


@router.get("/colleagues")
def list_colleagues(user: CurrentUser, session: DatabaseSession) -> ColleagueList:
    """The other active users of the depot, ordered by initials."""
    return service.list_colleagues(session, user)
