from http import HTTPStatus
from urllib.parse import urlsplit

from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.responses import PlainTextResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

SAFE_METHODS = {"GET", "HEAD"}


def is_same_origin(request: Request) -> bool:
    """Browsers send Sec-Fetch-Site over HTTPS, and Origin with every unsafe request. A page can forge neither."""
    if fetch_site := request.headers.get("sec-fetch-site"):
        return fetch_site == "same-origin"
    return urlsplit(request.headers.get("origin", "")).netloc == request.url.netloc


class BrowserProtectionMiddleware:
    """Rejects cross-site writes (CSRF), forbids framing and caching, and marks cookies Secure over HTTPS."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request = Request(scope)
        if request.method not in SAFE_METHODS and not is_same_origin(request):
            response = PlainTextResponse("The back office accepts forms only from its own pages.", HTTPStatus.FORBIDDEN)
            await response(scope, receive, send)
            return

        async def send_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers["Content-Security-Policy"] = "frame-ancestors 'none'; form-action 'self'"
                headers["X-Content-Type-Options"] = "nosniff"
                if headers.get("content-type", "").startswith("text/html"):
                    headers["Cache-Control"] = "no-store"
                if request.url.is_secure and "set-cookie" in headers:
                    headers["set-cookie"] += "; secure"
            await send(message)

        await self.app(scope, receive, send_message)


class UploadLimitMiddleware:
    """Raises the body limit for the paths under `path_prefix`, whose handlers authenticate before they read."""

    def __init__(self, app: ASGIApp, path_prefix: str, max_body_size: int) -> None:
        self.app = app
        self.path_prefix = path_prefix
        self.upload_app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope["path"].startswith(scope["root_path"] + self.path_prefix)
        await (self.upload_app if is_upload else self.app)(scope, receive, send)
