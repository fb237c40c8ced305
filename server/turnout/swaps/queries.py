"""Reads offers and accepted swaps as one user is allowed to see them."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import Select, and_, exists, or_, select
from sqlalchemy.orm import Session

from turnout.accounts.models import User
from turnout.colleagues.schemas import Colleague
from turnout.colleagues.service import get_depot_members
from turnout.errors import NotFoundError
from turnout.swaps.models import AcceptedSwapRecord, SwapDeclineRecord, SwapOfferRecord
from turnout.swaps.schemas import (
    AcceptedSwap,
    AcceptedSwapPage,
    AcceptedSwapQuery,
    SwapOffer,
    SwapOfferPage,
    SwapOfferQuery,
    SwapScope,
)


def get_offer(session: Session, user: User, offer_id: UUID) -> SwapOffer:
    record = session.scalar(_select_visible_offers(user).where(SwapOfferRecord.id == offer_id))
    if record is None:
        raise NotFoundError
    return _serialize_offer(record, user, get_depot_members(session, user.depot_id))


def list_offers(session: Session, user: User, query: SwapOfferQuery) -> SwapOfferPage:
    statement = _select_visible_offers(user).order_by(SwapOfferRecord.sequence.desc())
    if query.status is not None:
        statement = statement.where(SwapOfferRecord.status == query.status)
    if query.start_date is not None:
        statement = statement.where(SwapOfferRecord.date >= query.start_date)
    if query.cursor is not None:
        statement = statement.where(SwapOfferRecord.sequence <= query.cursor)
    records = session.scalars(statement.limit(query.limit + 1)).all()
    members = get_depot_members(session, user.depot_id) if records else {}
    return SwapOfferPage(
        items=[_serialize_offer(record, user, members) for record in records[: query.limit]],
        next_cursor=records[-1].sequence if len(records) > query.limit else None,
    )


def list_accepted_swaps(session: Session, user: User, query: AcceptedSwapQuery) -> AcceptedSwapPage:
    records = session.scalars(
        select(AcceptedSwapRecord)
        .where(AcceptedSwapRecord.user_id == user.id, AcceptedSwapRecord.sequence > query.after_sequence)
        .order_by(AcceptedSwapRecord.sequence)
        .limit(query.limit + 1)
    ).all()
    members = get_depot_members(session, user.depot_id) if records else {}
    return AcceptedSwapPage(
        items=[_serialize_accepted_swap(record, members) for record in records[: query.limit]],
        has_more=len(records) > query.limit,
    )


def _select_visible_offers(user: User) -> Select[SwapOfferRecord]:
    is_declined = exists().where(SwapDeclineRecord.offer_id == SwapOfferRecord.id, SwapDeclineRecord.user_id == user.id)
    return select(SwapOfferRecord).where(
        or_(
            SwapOfferRecord.sender_id == user.id,
            SwapOfferRecord.recipient_id == user.id,
            and_(SwapOfferRecord.is_depot_wide, SwapOfferRecord.depot_id == user.depot_id, ~is_declined),
        )
    )


def _get_scope(record: SwapOfferRecord, user: User) -> SwapScope:
    if record.sender_id == user.id:
        return "sent"
    return "received" if record.recipient_id == user.id else "depot"


def _serialize_offer(record: SwapOfferRecord, user: User, members: Mapping[UUID, Colleague]) -> SwapOffer:
    scope = _get_scope(record, user)
    is_participant = scope != "depot"
    return SwapOffer(
        id=record.id,
        date=record.date,
        kind=record.kind,
        status=record.status,
        scope=scope,
        is_depot_wide=record.is_depot_wide,
        sender=members.get(record.sender_id),
        recipient=members.get(record.recipient_id) if is_participant and record.recipient_id else None,
        sender_rotation=record.sender_rotation,
        recipient_rotation=record.recipient_rotation if is_participant else None,
        created_at=record.created_at,
        closed_at=record.closed_at,
    )


def _serialize_accepted_swap(record: AcceptedSwapRecord, members: Mapping[UUID, Colleague]) -> AcceptedSwap:
    return AcceptedSwap(
        offer_id=record.offer_id,
        sequence=record.sequence,
        date=record.date,
        kind=record.kind,
        role=record.role,
        colleague=members.get(record.colleague_id) if record.colleague_id else None,
        previous_rotation=record.previous_rotation,
        new_rotation=record.new_rotation,
        offered_at=record.offered_at,
        accepted_at=record.accepted_at,
    )
