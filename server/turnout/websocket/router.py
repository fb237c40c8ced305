"""The `/ws` endpoint. docs/api.md describes the protocol."""

import asyncio
from contextlib import suppress
from typing import TypeVar
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from turnout.accounts.tokens import authenticate_token
from turnout.database import open_session
from turnout.errors import DatabaseUnavailableError, UnauthorizedError
from turnout.schemas import Schema
from turnout.websocket.hub import Command, EventHub, Subscription
from turnout.websocket.schemas import AuthenticateMessage, PingMessage, PongMessage, ReadyMessage

HANDSHAKE_TIMEOUT_SECONDS = 10
REVALIDATION_INTERVAL_SECONDS = 15 * 60
UNAUTHORIZED_CLOSE_CODE = 4401

Message = TypeVar("Message", bound=Schema)

router = APIRouter()


@router.websocket("/ws")
async def stream_events(websocket: WebSocket) -> None:
    hub: EventHub = websocket.state.event_hub
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        token = await _receive_token(websocket)
        user_id, depot_id = await asyncio.to_thread(_authenticate_socket, token)
        await _wait_for_listener(hub)
        with hub.subscribe(user_id, depot_id) as subscription:
            # Detects a revocation between the first check and the subscription.
            await _revalidate_token(token, subscription)
            await websocket.send_text(ReadyMessage(type="ready").model_dump_json())
            await _exchange_messages(websocket, token, subscription)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(_receive_message(websocket, AuthenticateMessage), HANDSHAKE_TIMEOUT_SECONDS)
    except TimeoutError:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "authentication_timeout") from None
    return message.token


async def _receive_message(websocket: WebSocket, message_class: type[Message]) -> Message:
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(frame["code"])
    try:
        return message_class.model_validate_json(frame.get("text") or "")
    except ValidationError:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "invalid_message") from None


def _authenticate_socket(token: str) -> tuple[UUID, UUID]:
    """Return the ids of the token's user and depot."""
    try:
        with open_session() as session:
            user = authenticate_token(session, token).user
            return user.id, user.depot_id
    except UnauthorizedError:
        raise WebSocketException(UNAUTHORIZED_CLOSE_CODE, "unauthorized") from None
    except DatabaseUnavailableError:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "database_unavailable") from None


async def _wait_for_listener(hub: EventHub) -> None:
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            await hub.wait_until_listening()
    except TimeoutError:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "database_unavailable") from None


async def _revalidate_token(token: str, subscription: Subscription) -> None:
    _, depot_id = await asyncio.to_thread(_authenticate_socket, token)
    if depot_id != subscription.depot_id:
        raise WebSocketException(status.WS_1012_SERVICE_RESTART, "depot_changed")


async def _exchange_messages(websocket: WebSocket, token: str, subscription: Subscription) -> None:
    """Run until one of the tasks raises, and raise its exception."""
    tasks = [
        asyncio.create_task(_answer_pings(websocket)),
        asyncio.create_task(_process_queue(websocket, token, subscription)),
        asyncio.create_task(_revalidate_periodically(token, subscription)),
    ]
    try:
        await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()


async def _answer_pings(websocket: WebSocket) -> None:
    while True:
        await _receive_message(websocket, PingMessage)
        await websocket.send_text(PongMessage(type="pong").model_dump_json())


async def _process_queue(websocket: WebSocket, token: str, subscription: Subscription) -> None:
    while True:
        match await subscription.queue.get():
            case Command.DISCONNECT:
                raise WebSocketException(status.WS_1012_SERVICE_RESTART, "listener_disconnected")
            case Command.REVALIDATE:
                await _revalidate_token(token, subscription)
            case str(message):
                await websocket.send_text(message)


async def _revalidate_periodically(token: str, subscription: Subscription) -> None:
    """Detect token expiry, for which nothing publishes a notification."""
    while True:
        await asyncio.sleep(REVALIDATION_INTERVAL_SECONDS)
        await _revalidate_token(token, subscription)
