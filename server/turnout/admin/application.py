"""Mounts the back office at /admin."""

from pathlib import Path

from fastapi import FastAPI
from sqladmin import Admin
from sqladmin.authentication import login_required
from starlette.middleware import Middleware
from starlette.requests import Request
from starlette.responses import Response

from turnout.admin.authentication import AdministratorAuthentication
from turnout.admin.formatting import TEMPLATE_FILTERS
from turnout.admin.middleware import BrowserProtectionMiddleware, UploadLimitMiddleware
from turnout.admin.overview import get_overview
from turnout.admin.views.activation_codes import ActivationCodeView
from turnout.admin.views.administrators import AdministratorView
from turnout.admin.views.depots import DepotView, PublicHolidayView
from turnout.admin.views.imports import IMPORT_PAGES, ImportView
from turnout.admin.views.reference import CodeView, ContactView, ErrorCodeView, RadioChannelView
from turnout.admin.views.schedules import ScheduleView
from turnout.admin.views.workers import WorkerView
from turnout.database import get_engine
from turnout.importers.limits import MAX_UNCOMPRESSED_BYTES
from turnout.transactions import run_in_transaction

BASE_PATH = "/admin"
PACKAGE_DIRECTORY = Path(__file__).parent

MENU = [
    DepotView,
    ScheduleView,
    WorkerView,
    ActivationCodeView,
    PublicHolidayView,
    ErrorCodeView,
    RadioChannelView,
    ContactView,
    CodeView,
    AdministratorView,
]


class BackOffice(Admin):
    @login_required
    async def index(self, request: Request) -> Response:
        context = {"overview": await run_in_transaction(get_overview), "import_pages": IMPORT_PAGES}
        return await self.templates.TemplateResponse(request, "overview.html", context)


def mount_back_office(app: FastAPI) -> None:
    back_office = BackOffice(
        app,
        get_engine(),
        base_url=BASE_PATH,
        title="Turnout back office",
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        static_files_kwargs={"directory": PACKAGE_DIRECTORY / "static"},
        authentication_backend=AdministratorAuthentication(BASE_PATH),
        middlewares=[
            Middleware(BrowserProtectionMiddleware),
            Middleware(UploadLimitMiddleware, path_prefix="/uploads/", max_body_size=MAX_UNCOMPRESSED_BYTES),
        ],
    )
    back_office.templates.env.filters.update(TEMPLATE_FILTERS)
    for view in [*MENU, ImportView]:
        back_office.add_view(view)
