"""Publishes to every API process through PostgreSQL NOTIFY, which delivers only when the transaction commits."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, cast, func, select
from sqlalchemy.orm import Session

from turnout.websocket.schemas import Event

CHANNEL = "turnout_events"


class Notification(BaseModel):
    """NOTIFY payload. It addresses the sockets of `user_ids` and of all users in `depot_id`."""

    user_ids: list[UUID] = []
    depot_id: UUID | None = None
    # None instructs the addressed sockets to authenticate again.
    event: Event | None


def publish_notifications(session: Session, notifications: Sequence[Notification]) -> None:
    if notifications:
        payloads = cast([notification.model_dump_json() for notification in notifications], ARRAY(Text))
        session.execute(select(func.pg_notify(CHANNEL, func.unnest(payloads))))


def revalidate_sockets(session: Session, user_id: UUID) -> None:
    """On commit, authenticate each socket of `user_id` again and close those whose token is no longer valid."""
    publish_notifications(session, [Notification(user_ids=[user_id], event=None)])
