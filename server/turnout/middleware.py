import time
from http import HTTPStatus

import structlog
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from turnout.error_handlers import create_error_response
from turnout.errors import RequestTooLargeError
from turnout.units import MEGABYTE

logger = structlog.get_logger()


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 replaced by an `ErrorResponse` that names the limit.

    A route or a mounted application sets its own limit with `max_body_size`.
    """

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_response_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_response_replaced
            if message["type"] == "http.response.start" and message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_response_replaced = True
                limit_megabytes = scope[MAX_BODY_SIZE_SCOPE_KEY] / MEGABYTE
                error = RequestTooLargeError(f"The request body exceeds the limit of {limit_megabytes:g} MB")
                await create_error_response(error)(scope, receive, send)
            elif not is_response_replaced:
                await send(message)

        await self.app(scope, receive, send_message)


class RequestLogMiddleware:
    """Logs each HTTP request by its route template, so that no path or query parameter reaches the log."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        status_code = HTTPStatus.INTERNAL_SERVER_ERROR.value
        start_time = time.perf_counter()

        async def send_message(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_message)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
