import datetime as dt

from fastapi import APIRouter, Response, status

from turnout.accounts.dependencies import CurrentUser
from turnout.dependencies import DatabaseSession
from turnout.errors import NotFoundError, UnauthorizedError, describe_errors
from turnout.sharing import feed, service, swap_finder
from turnout.sharing.errors import SharingDisabledError
from turnout.sharing.schemas import CalendarFeed, SharedDaysUpload, SharingStatus, SwapCandidate, SwapFinderConsent

router = APIRouter(tags=["sharing"], responses=describe_errors(UnauthorizedError))
feed_router = APIRouter(tags=["sharing"])


@router.get("/sharing")
def get_sharing_status(user: CurrentUser, session: DatabaseSession) -> SharingStatus:
    return service.get_sharing_status(session, user)


@router.put("/sharing/swap-finder")
def set_swap_finder_consent(consent: SwapFinderConsent, user: CurrentUser, session: DatabaseSession) -> SharingStatus:
    service.set_swap_finder_consent(session, user, consent.is_enabled)
    return service.get_sharing_status(session, user)


@router.post("/sharing/calendar-feed", status_code=status.HTTP_201_CREATED)
def create_calendar_feed(user: CurrentUser, session: DatabaseSession) -> CalendarFeed:
    """Create a secret feed address, which revokes the previous one."""
    return service.create_calendar_feed(session, user)


@router.delete("/sharing/calendar-feed")
def revoke_calendar_feed(user: CurrentUser, session: DatabaseSession) -> SharingStatus:
    service.revoke_calendar_feed(session, user)
    return service.get_sharing_status(session, user)


@router.put("/sharing/days", responses=describe_errors(SharingDisabledError))
def replace_shared_days(upload: SharedDaysUpload, user: CurrentUser, session: DatabaseSession) -> SharingStatus:
    """Replace all stored days, ignoring those outside `uploadRange`. Open offers on unavailable days are cancelled."""
    service.replace_shared_days(session, user, upload.days)
    return service.get_sharing_status(session, user)


@router.get("/swap-candidates")
def list_swap_candidates(date: dt.date, user: CurrentUser, session: DatabaseSession) -> list[SwapCandidate]:
    """The colleagues who share `date` with the swap finder, ordered by initials. Empty outside the next 60 days."""
    return swap_finder.list_swap_candidates(session, user, date)


@feed_router.get(
    service.FEED_PATH,
    response_class=Response,
    responses={200: {"content": {"text/calendar": {"schema": {"type": "string"}}}}, **describe_errors(NotFoundError)},
)
def get_calendar_feed(secret: str, session: DatabaseSession) -> Response:
    """The iCalendar feed. The secret in the path is its only authentication."""
    headers = {"Cache-Control": "no-store", "X-Robots-Tag": "noindex"}
    return Response(feed.render_feed(session, secret), media_type="text/calendar", headers=headers)
