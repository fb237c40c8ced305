from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from turnout.schemas import InputSchema, Schema


class AuthenticateMessage(InputSchema):
    """First client message on a connection."""

    type: Literal["authenticate"]
    token: str


class PingMessage(Schema):
    """Liveness check; the server replies with `pong`."""

    type: Literal["ping"]


class ReadyMessage(Schema):
    """The connection is subscribed. Earlier events are not replayed, so the client fetches now."""

    type: Literal["ready"]


class PongMessage(Schema):
    type: Literal["pong"]


class SwapChangedEvent(Schema):
    """An offer visible to the user was created or changed status."""

    type: Literal["swapChanged"]
    offer_id: UUID


class HolidaysChangedEvent(Schema):
    """The user's own holiday plan changed."""

    type: Literal["holidaysChanged"]


class DepotHolidaysChangedEvent(Schema):
    """A holiday shared with the user's depot changed."""

    type: Literal["depotHolidaysChanged"]


Event = SwapChangedEvent | HolidaysChangedEvent | DepotHolidaysChangedEvent


class SocketClientMessage(RootModel[Annotated[AuthenticateMessage | PingMessage, Field(discriminator="type")]]):
    """Any message that a client sends on `/ws`."""


class SocketServerMessage(RootModel[Annotated[ReadyMessage | PongMessage | Event, Field(discriminator="type")]]):
    """Any message that the server sends on `/ws`."""
