import hashlib
from typing import Annotated, Any

from fastapi import Depends, Header, Request

from turnout.accounts.dependencies import CurrentUser
from turnout.dependencies import DatabaseSession
from turnout.errors import ApiError, InvalidInputError, describe_errors
from turnout.idempotency.service import IdempotencyKeyReusedError, register_key

KeyHeader = Annotated[
    str,
    Header(
        alias="Idempotency-Key",
        pattern=r"^[A-Za-z0-9_.:-]{1,128}$",
        description="Unique for each write and unchanged on every retry, for example a UUID.",
    ),
]


async def hash_request(request: Request) -> str:
    return hashlib.sha256(f"{request.method} {request.url.path}\n".encode() + await request.body()).hexdigest()


def register_request(
    key: KeyHeader, request_hash: Annotated[str, Depends(hash_request)], user: CurrentUser, session: DatabaseSession
) -> bool:
    return register_key(session, user.id, key, request_hash)


# False for a replay: the route skips its write and responds with the current state.
IsNewRequest = Annotated[bool, Depends(register_request)]


def describe_write_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route that depends on `IsNewRequest`."""
    return describe_errors(*error_types, InvalidInputError, IdempotencyKeyReusedError)
