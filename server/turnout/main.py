"""The ASGI application: `uvicorn turnout.main:create_app --factory`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute

from turnout import health
from turnout.accounts.router import public_router as public_accounts_router
from turnout.accounts.router import router as accounts_router
from turnout.admin.application import mount_back_office
from turnout.backups.router import router as backups_router
from turnout.backups.storage import prepare_backup_directory
from turnout.colleagues.router import router as colleagues_router
from turnout.config import get_settings
from turnout.depots.router import router as depots_router
from turnout.error_handlers import register_error_handlers
from turnout.errors import (
    BadRequestError,
    DatabaseUnavailableError,
    InvalidInputError,
    RequestTooLargeError,
    describe_errors,
)
from turnout.holidays.router import router as holidays_router
from turnout.logs import configure_logging
from turnout.middleware import BodyLimitMiddleware, RequestLogMiddleware
from turnout.reference.router import router as reference_router
from turnout.schedules.router import router as schedules_router
from turnout.sharing.router import feed_router
from turnout.sharing.router import router as sharing_router
from turnout.swaps.router import router as swaps_router
from turnout.units import GIGABYTE, MEGABYTE
from turnout.websocket.hub import EventHub, run_event_hub
from turnout.websocket.router import router as websocket_router

MAX_JSON_BODY_BYTES = MEGABYTE

ROUTERS = [
    health.router,
    public_accounts_router,
    accounts_router,
    depots_router,
    reference_router,
    schedules_router,
    colleagues_router,
    holidays_router,
    swaps_router,
    sharing_router,
    feed_router,
    websocket_router,
]


def get_operation_id(route: APIRoute) -> str:
    return route.name


@asynccontextmanager
async def run_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, EventHub]]:
    async with run_event_hub() as event_hub:
        yield {"event_hub": event_hub}


def create_api(backup_max_bytes: int = GIGABYTE) -> FastAPI:
    """Build the routes of the phone's API. This reads no settings, so `turnout openapi` needs none."""
    app = FastAPI(
        title="Turnout",
        version=version("turnout"),
        lifespan=run_lifespan,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        responses=describe_errors(BadRequestError, RequestTooLargeError, InvalidInputError, DatabaseUnavailableError),
        # Both pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.include_router(backups_router, max_body_size=backup_max_bytes)
    return app


def create_app() -> FastAPI:
    """Build the complete application. Raises ValidationError when a setting is missing or invalid."""
    configure_logging()
    prepare_backup_directory()
    app = create_api(get_settings().backup_max_bytes)
    mount_back_office(app)
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(GZipMiddleware, compresslevel=6)
    app.add_middleware(RequestLogMiddleware)
    return app
