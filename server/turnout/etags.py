"""Conditional GET: a response carries an ETag, and a request that repeats it in If-None-Match gets 304."""

import hashlib
from collections.abc import Callable
from http import HTTPStatus
from importlib.metadata import version
from typing import Annotated, Any

from fastapi import Header, Response

# Part of every tag, because a release can change the format of a body.
SERVER_VERSION = version("turnout")

IfNoneMatch = Annotated[str | None, Header(description="The ETag of the cached response.")]

NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {304: {"description": "The cached response is current."}}


def create_conditional_response(revision: object, if_none_match: str | None, load_json: Callable[[], str]) -> Response:
    """`revision` changes whenever the body does, so a 304 needs no body.

    The caller reads it before the body is loaded: a write in between then costs one more download, never a stale cache.
    """
    digest = hashlib.sha256(f"{SERVER_VERSION} {revision}".encode()).hexdigest()
    opaque_tag = f'"{digest[:32]}"'
    # The tag is weak because compression changes the bytes that are sent.
    headers = {"ETag": f"W/{opaque_tag}", "Cache-Control": "private, no-cache"}
    cached_tags = {tag.strip().removeprefix("W/") for tag in (if_none_match or "").split(",")}
    if cached_tags & {opaque_tag, "*"}:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(load_json(), media_type="application/json", headers=headers)
