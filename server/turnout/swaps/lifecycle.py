"""Status changes of offers, with their events, and the periodic tasks."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, false, or_, select
from sqlalchemy.orm import Session

from turnout.clock import get_current_time
from turnout.depots.models import Depot
from turnout.locking import lock_users
from turnout.swaps.models import SwapOfferRecord, SwapStatus
from turnout.websocket.publisher import Notification, publish_notifications
from turnout.websocket.schemas import SwapChangedEvent

OFFER_RETENTION = timedelta(days=365)


def publish_offer_changes(session: Session, offers: Sequence[SwapOfferRecord]) -> None:
    notifications = [
        Notification(
            user_ids=[user_id for user_id in (offer.sender_id, offer.recipient_id) if user_id],
            depot_id=offer.depot_id if offer.is_depot_wide else None,
            event=SwapChangedEvent(type="swapChanged", offer_id=offer.id),
        )
        for offer in offers
    ]
    publish_notifications(session, notifications)


def close_offers(session: Session, offers: Sequence[SwapOfferRecord], status: SwapStatus) -> None:
    """Set the final status of open offers whose rows the caller has locked."""
    for offer in offers:
        offer.status = status
        offer.closed_at = get_current_time()
    session.flush()
    publish_offer_changes(session, offers)


def cancel_open_offers(session: Session, sender_id: UUID, condition: ColumnElement[bool]) -> None:
    """Cancel the offers of `sender_id` that match `condition`."""
    _cancel_matching_offers(session, (SwapOfferRecord.sender_id == sender_id) & condition)


def cancel_offers_of_leaving_user(session: Session, user_id: UUID) -> None:
    """Cancel the offers from and to a user who is moved, deactivated or deleted, since nobody can accept them."""
    lock_users(session, user_id)
    _cancel_matching_offers(session, (SwapOfferRecord.sender_id == user_id) | (SwapOfferRecord.recipient_id == user_id))


def _cancel_matching_offers(session: Session, condition: ColumnElement[bool]) -> None:
    query = select(SwapOfferRecord).filter_by(status=SwapStatus.OPEN).where(condition).order_by(SwapOfferRecord.id)
    close_offers(session, session.scalars(query.with_for_update()).all(), SwapStatus.CANCELLED)


def expire_offers(session: Session) -> None:
    """Close the open offers whose date has passed in their depot's time zone."""
    is_date_passed = [
        (SwapOfferRecord.depot_id == depot.id) & (SwapOfferRecord.date < depot.get_current_date())
        for depot in session.scalars(select(Depot))
    ]
    query = select(SwapOfferRecord).filter_by(status=SwapStatus.OPEN).where(or_(false(), *is_date_passed))
    close_offers(session, session.scalars(query.with_for_update(skip_locked=True)).all(), SwapStatus.EXPIRED)


def purge_offers(session: Session) -> None:
    """Delete old offers. Accepted swaps stay, so that a phone restored from any backup can fetch them."""
    session.execute(delete(SwapOfferRecord).where(SwapOfferRecord.date < get_current_time().date() - OFFER_RETENTION))
