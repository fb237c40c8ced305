"""Routes notifications to the sockets of this process through one LISTEN connection."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from enum import Enum, auto
from uuid import UUID

import psycopg
import structlog
from pydantic import ValidationError

from turnout.config import get_settings
from turnout.database import CONNECT_TIMEOUT_SECONDS
from turnout.websocket.publisher import CHANNEL, Notification

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class Command(Enum):
    REVALIDATE = auto()
    DISCONNECT = auto()


@dataclass(eq=False)
class Subscription:
    """One socket. Its queue holds commands and serialised messages."""

    user_id: UUID
    depot_id: UUID
    queue: asyncio.Queue[Command | str] = field(default_factory=asyncio.Queue)


class EventHub:
    def __init__(self) -> None:
        self._is_listening = asyncio.Event()
        # Keyed by user id and by depot id.
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    async def wait_until_listening(self) -> None:
        await self._is_listening.wait()

    @contextmanager
    def subscribe(self, user_id: UUID, depot_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(user_id, depot_id)
        for key in (user_id, depot_id):
            self._subscriptions[key].add(subscription)
        try:
            yield subscription
        finally:
            for key in (user_id, depot_id):
                self._subscriptions[key].remove(subscription)
                if not self._subscriptions[key]:
                    del self._subscriptions[key]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("listener_disconnected", error=str(error))
            # Notifications sent until the next LISTEN are lost, so every client must reconnect and fetch again.
            self._is_listening.clear()
            for subscription in set().union(*self._subscriptions.values()):
                subscription.queue.put_nowait(Command.DISCONNECT)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        url = get_settings().sqlalchemy_url.set(drivername="postgresql").render_as_string(hide_password=False)
        connection = await psycopg.AsyncConnection.connect(
            url,
            autocommit=True,
            application_name="turnout-listener",
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # TCP keepalives detect a silently dropped connection within a minute.
            keepalives_idle=30,
            keepalives_interval=10,
            keepalives_count=3,
        )
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening.set()
            async for notify in connection.notifies():
                self._dispatch_notification(notify.payload)

    def _dispatch_notification(self, payload: str) -> None:
        try:
            notification = Notification.model_validate_json(payload)
        except ValidationError:
            # During a rolling deployment, a newer process can publish an event type that this one lacks.
            logger.warning("unknown_notification", payload=payload)
            return
        item = notification.event.model_dump_json() if notification.event else Command.REVALIDATE
        keys = [key for key in (*notification.user_ids, notification.depot_id) if key is not None]
        for subscription in set().union(*(self._subscriptions.get(key, ()) for key in keys)):
            subscription.queue.put_nowait(item)


@asynccontextmanager
async def run_event_hub() -> AsyncIterator[EventHub]:
    hub = EventHub()
    listener = asyncio.create_task(hub.listen_forever())
    try:
        yield hub
    finally:
        listener.cancel()
        with suppress(asyncio.CancelledError):
            await listener
