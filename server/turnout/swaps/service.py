"""The user's actions on offers: create, accept, decline and cancel."""

from datetime import date
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from turnout.accounts.models import User
from turnout.errors import ApiError, NotFoundError
from turnout.holidays.models import match_confirmed_holiday
from turnout.locking import lock_users
from turnout.sharing.models import match_unavailable_day
from turnout.swaps import errors
from turnout.swaps.lifecycle import cancel_open_offers, close_offers, publish_offer_changes
from turnout.swaps.models import AcceptedSwapRecord, SwapDeclineRecord, SwapKind, SwapOfferRecord, SwapRole, SwapStatus
from turnout.swaps.schemas import MAX_DAYS_AHEAD, SwapOfferCreate, SwapSide
from turnout.websocket.publisher import Notification, publish_notifications
from turnout.websocket.schemas import SwapChangedEvent

CLOSED_OFFER_ERRORS: dict[SwapStatus, type[ApiError]] = {
    SwapStatus.ACCEPTED: errors.OfferAcceptedError,
    SwapStatus.DECLINED: errors.OfferDeclinedError,
    SwapStatus.CANCELLED: errors.OfferCancelledError,
    SwapStatus.EXPIRED: errors.OfferExpiredError,
}


def create_offer(session: Session, sender: User, request: SwapOfferCreate) -> None:
    _check_offer_request(session, sender, request)
    lock_users(session, sender.id)
    _check_day(session, sender, request.date, request)
    statement = insert(SwapOfferRecord).values(
        id=request.id,
        depot_id=sender.depot_id,
        sender_id=sender.id,
        recipient_id=request.recipient_id,
        is_depot_wide=request.recipient_id is None,
        date=request.date,
        kind=request.kind,
        sender_rotation=request.rotation,
    )
    offer = session.scalar(statement.on_conflict_do_nothing().returning(SwapOfferRecord))
    if offer is None:
        raise errors.OfferIdConflictError if session.get(SwapOfferRecord, request.id) else errors.OpenOfferExistsError
    publish_offer_changes(session, [offer])


def accept_offer(session: Session, recipient: User, offer_id: UUID, side: SwapSide) -> None:
    sender = _get_colleague_sender(session, recipient, offer_id)
    lock_users(session, sender.id, recipient.id)
    offer = _lock_offer_for_recipient(session, recipient, offer_id)
    _check_open(offer, recipient)
    _check_day(session, recipient, offer.date, side)
    if offer.kind is SwapKind.REPLACEMENT and not side.rotation.is_rest_day and side.rotation.start_time is not None:
        raise errors.RecipientHasShiftError

    offer.recipient_id = recipient.id
    offer.recipient_rotation = side.rotation
    close_offers(session, [offer], SwapStatus.ACCEPTED)
    _record_accepted_swaps(session, offer)
    cancel_open_offers(session, recipient.id, SwapOfferRecord.date == offer.date)


def decline_offer(session: Session, recipient: User, offer_id: UUID) -> None:
    offer = _lock_offer_for_recipient(session, recipient, offer_id)
    if offer.recipient_id != recipient.id:
        _hide_offer(session, recipient, offer)
    elif offer.status is not SwapStatus.DECLINED:
        _check_open(offer, recipient)
        close_offers(session, [offer], SwapStatus.DECLINED)


def cancel_offer(session: Session, sender: User, offer_id: UUID) -> None:
    """Cancel an open offer. One that ended without acceptance keeps its status, since it binds nobody."""
    offer = session.get(SwapOfferRecord, offer_id, with_for_update=True)
    if offer is None or offer.sender_id != sender.id:
        raise NotFoundError
    if offer.status is SwapStatus.ACCEPTED:
        raise errors.OfferAcceptedError
    if offer.status is SwapStatus.OPEN:
        close_offers(session, [offer], SwapStatus.CANCELLED)


def _check_offer_request(session: Session, sender: User, request: SwapOfferCreate) -> None:
    days_ahead = (request.date - sender.depot.get_current_date()).days
    if days_ahead < 0:
        raise errors.OfferExpiredError
    if days_ahead > MAX_DAYS_AHEAD:
        raise errors.DateTooFarError
    if request.kind is SwapKind.REPLACEMENT and request.rotation.is_rest_day:
        raise errors.NoShiftToReplaceError
    if request.recipient_id is not None:
        recipient = session.get(User, request.recipient_id)
        is_depot_member = recipient is not None and recipient.is_active and recipient.depot_id == sender.depot_id
        if not is_depot_member or request.recipient_id == sender.id:
            raise errors.InvalidRecipientError


def _check_day(session: Session, user: User, day: date, side: SwapSide) -> None:
    """Check the acting user's own day only: a refusal because of a colleague's day would disclose that day."""
    if session.scalar(select(or_(match_confirmed_holiday(user.id, day), match_unavailable_day(user.id, day)))):
        raise errors.DayUnavailableError
    # Without this check, a phone that has not yet applied a swap could give the same shift away twice.
    has_unapplied_swap = exists().where(
        AcceptedSwapRecord.user_id == user.id,
        AcceptedSwapRecord.date == day,
        AcceptedSwapRecord.sequence > side.last_swap_sequence,
    )
    if session.scalar(select(has_unapplied_swap)):
        raise errors.DayAlreadySwappedError


def _check_open(offer: SwapOfferRecord, recipient: User) -> None:
    if offer.status is not SwapStatus.OPEN:
        raise CLOSED_OFFER_ERRORS[offer.status]
    if offer.date < recipient.depot.get_current_date():
        raise errors.OfferExpiredError


def _get_colleague_sender(session: Session, recipient: User, offer_id: UUID) -> User:
    sender = session.scalar(
        select(User).join(SwapOfferRecord, SwapOfferRecord.sender_id == User.id).where(SwapOfferRecord.id == offer_id)
    )
    if sender is None or not sender.is_active:
        raise NotFoundError
    if sender.depot_id != recipient.depot_id:
        raise errors.CrossDepotError
    return sender


def _lock_offer_for_recipient(session: Session, recipient: User, offer_id: UUID) -> SwapOfferRecord:
    offer = session.get(SwapOfferRecord, offer_id, with_for_update=True)
    if offer is None:
        raise NotFoundError
    if offer.sender_id == recipient.id:
        raise errors.OwnOfferError
    if offer.recipient_id != recipient.id and not (offer.is_depot_wide and offer.depot_id == recipient.depot_id):
        raise NotFoundError
    return offer


def _hide_offer(session: Session, user: User, offer: SwapOfferRecord) -> None:
    session.execute(insert(SwapDeclineRecord).values(offer_id=offer.id, user_id=user.id).on_conflict_do_nothing())
    event = SwapChangedEvent(type="swapChanged", offer_id=offer.id)
    publish_notifications(session, [Notification(user_ids=[user.id], event=event)])


def _record_accepted_swaps(session: Session, offer: SwapOfferRecord) -> None:
    offer_fields = {
        "offer_id": offer.id,
        "date": offer.date,
        "kind": offer.kind,
        "offered_at": offer.created_at,
        "accepted_at": offer.closed_at,
    }
    sender_swap = AcceptedSwapRecord(
        **offer_fields,
        role=SwapRole.SENDER,
        user_id=offer.sender_id,
        colleague_id=offer.recipient_id,
        previous_rotation=offer.sender_rotation,
        new_rotation=offer.recipient_rotation if offer.kind is SwapKind.SWAP else None,
    )
    recipient_swap = AcceptedSwapRecord(
        **offer_fields,
        role=SwapRole.RECIPIENT,
        user_id=offer.recipient_id,
        colleague_id=offer.sender_id,
        previous_rotation=offer.recipient_rotation,
        new_rotation=offer.sender_rotation,
    )
    session.add_all([sender_swap, recipient_swap])
    session.flush()
