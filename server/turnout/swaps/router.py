from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, status

from turnout.accounts.dependencies import CurrentUser
from turnout.dependencies import DatabaseSession
from turnout.errors import ApiError, NotFoundError, UnauthorizedError, describe_errors
from turnout.idempotency.dependencies import IsNewRequest, describe_write_errors
from turnout.swaps import errors, queries, service
from turnout.swaps.schemas import (
    AcceptedSwapPage,
    AcceptedSwapQuery,
    SwapOffer,
    SwapOfferCreate,
    SwapOfferPage,
    SwapOfferQuery,
    SwapSide,
)

router = APIRouter(prefix="/swaps", tags=["swaps"], responses=describe_errors(UnauthorizedError))

OfferId = Annotated[UUID, Path(alias="offerId")]

DAY_ERRORS = (errors.DayUnavailableError, errors.DayAlreadySwappedError)
ANSWER_ERRORS: tuple[type[ApiError], ...] = (NotFoundError, errors.OwnOfferError, *service.CLOSED_OFFER_ERRORS.values())


@router.get("")
def list_swap_offers(
    query: Annotated[SwapOfferQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> SwapOfferPage:
    """Offers that the user sent or received, and the depot-wide offers that the user has not declined."""
    return queries.list_offers(session, user, query)


@router.get("/accepted")
def list_accepted_swaps(
    query: Annotated[AcceptedSwapQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> AcceptedSwapPage:
    """Every accepted swap of the user after `afterSequence`. These are kept as long as the account exists."""
    return queries.list_accepted_swaps(session, user, query)


@router.get("/{offerId}", responses=describe_errors(NotFoundError))
def get_swap_offer(offer_id: OfferId, user: CurrentUser, session: DatabaseSession) -> SwapOffer:
    return queries.get_offer(session, user, offer_id)


@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    responses=describe_write_errors(
        *DAY_ERRORS,
        NotFoundError,
        errors.OfferExpiredError,
        errors.DateTooFarError,
        errors.InvalidRecipientError,
        errors.NoShiftToReplaceError,
        errors.OpenOfferExistsError,
        errors.OfferIdConflictError,
    ),
)
def create_swap_offer(
    request: SwapOfferCreate, is_new_request: IsNewRequest, user: CurrentUser, session: DatabaseSession
) -> SwapOffer:
    if is_new_request:
        service.create_offer(session, user, request)
    return queries.get_offer(session, user, request.id)


@router.post(
    "/{offerId}/accept",
    responses=describe_write_errors(*ANSWER_ERRORS, *DAY_ERRORS, errors.CrossDepotError, errors.RecipientHasShiftError),
)
def accept_swap_offer(
    offer_id: OfferId, side: SwapSide, is_new_request: IsNewRequest, user: CurrentUser, session: DatabaseSession
) -> SwapOffer:
    """Accept the offer, and cancel the user's own open offer for the same date."""
    if is_new_request:
        service.accept_offer(session, user, offer_id, side)
    return queries.get_offer(session, user, offer_id)


@router.post(
    "/{offerId}/decline", status_code=status.HTTP_204_NO_CONTENT, responses=describe_write_errors(*ANSWER_ERRORS)
)
def decline_swap_offer(
    offer_id: OfferId, is_new_request: IsNewRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    """Close an offer addressed to the user, or hide a depot-wide offer from this user only."""
    if is_new_request:
        service.decline_offer(session, user, offer_id)


@router.post("/{offerId}/cancel", responses=describe_write_errors(NotFoundError, errors.OfferAcceptedError))
def cancel_swap_offer(
    offer_id: OfferId, is_new_request: IsNewRequest, user: CurrentUser, session: DatabaseSession
) -> SwapOffer:
    """Cancel the user's offer. A declined, expired or cancelled offer is returned unchanged."""
    if is_new_request:
        service.cancel_offer(session, user, offer_id)
    return queries.get_offer(session, user, offer_id)
