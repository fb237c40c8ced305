"""Conditional GET: a response carries an ETag, and a request that repeats it in If-None-Match gets 304."""

import hashlib
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import Header, Response
from pydantic import BaseModel

IfNoneMatch = Annotated[str | None, Header(description="The ETag of the cached response.")]

NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {304: {"description": "The cached response is current."}}


def create_conditional_response(body: BaseModel, if_none_match: str | None) -> Response:
    content = body.model_dump_json().encode()
    opaque_tag = f'"{hashlib.sha256(content).hexdigest()[:32]}"'
    # The tag is weak because compression changes the bytes that are sent.
    headers = {"ETag": f"W/{opaque_tag}", "Cache-Control": "private, no-cache"}
    cached_tags = {tag.strip().removeprefix("W/") for tag in (if_none_match or "").split(",")}
    if cached_tags & {opaque_tag, "*"}:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(content, media_type="application/json", headers=headers)
