from typing import Any
from uuid import UUID

from sqladmin import expose
from sqladmin.flash import Flash
from sqlalchemy.orm import Session
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response

from turnout.accounts import service
from turnout.accounts.auth_sessions import list_auth_sessions, revoke_all_auth_sessions
from turnout.accounts.models import User
from turnout.accounts.password_reset import issue_reset_code
from turnout.admin.forms import MoveWorkerForm, list_depot_choices
from turnout.admin.views.base import ListView, redirect_to
from turnout.depots.service import get_depot
from turnout.transactions import run_in_transaction


def get_worker(session: Session, worker_id: UUID) -> User:
    worker = session.get(User, worker_id)
    if worker is None:
        raise HTTPException(404, "This worker's account no longer exists.")
    return worker


def load_worker_page(session: Session, worker_id: UUID) -> dict[str, Any]:
    worker = get_worker(session, worker_id)
    form = MoveWorkerForm(depot_id=worker.depot_id)
    form.depot_id.choices = list_depot_choices(session)
    return {"worker": worker, "depot": worker.depot, "phones": list_auth_sessions(session, worker), "form": form}


def move_worker(session: Session, worker_id: UUID, depot_id: UUID) -> None:
    service.move_user(session, get_worker(session, worker_id), get_depot(session, depot_id))


def deactivate_worker(session: Session, worker_id: UUID) -> None:
    service.deactivate_user(session, get_worker(session, worker_id))


def reactivate_worker(session: Session, worker_id: UUID) -> None:
    get_worker(session, worker_id).is_active = True


def sign_out_worker(session: Session, worker_id: UUID) -> None:
    revoke_all_auth_sessions(session, get_worker(session, worker_id))


def issue_worker_reset_code(session: Session, worker_id: UUID) -> str:
    return issue_reset_code(session, get_worker(session, worker_id))


class WorkerView(ListView, model=User):
    name = "Worker"
    name_plural = "Workers"
    icon = "ti ti-users"
    description = "Everyone who has activated the app. Their calendars, notes, pay and backups are not visible here."
    list_template = "workers.html"
    column_labels = {
        "name": "Name",
        "email": "E-mail",
        "depot": "Depot",
        "is_active": "Status",
        "created_at": "Activated",
    }
    column_formatters = {"is_active": lambda worker, _: "Active" if worker.is_active else "Deactivated"}
    column_searchable_list = ["name", "email", "depot.name"]
    column_default_sort = "name"

    @expose("/{worker_id:uuid}")
    async def show_account(self, request: Request) -> Response:
        return await self._render_worker(request)

    @expose("/{worker_id:uuid}/move", methods=["POST"])
    async def move_account(self, request: Request) -> Response:
        form = MoveWorkerForm(await request.form())
        form.depot_id.choices = await run_in_transaction(list_depot_choices)
        if not form.validate():
            raise HTTPException(400, "This depot no longer exists.")
        await run_in_transaction(move_worker, request.path_params["worker_id"], form.data["depot_id"])
        return self._redirect_with_message(request, "Depot saved.")

    @expose("/{worker_id:uuid}/deactivate", methods=["POST"])
    async def deactivate_account(self, request: Request) -> Response:
        await run_in_transaction(deactivate_worker, request.path_params["worker_id"])
        return self._redirect_with_message(request, "Account deactivated.")

    @expose("/{worker_id:uuid}/reactivate", methods=["POST"])
    async def reactivate_account(self, request: Request) -> Response:
        await run_in_transaction(reactivate_worker, request.path_params["worker_id"])
        return self._redirect_with_message(request, "Account reactivated.")

    @expose("/{worker_id:uuid}/sign-out", methods=["POST"])
    async def sign_out(self, request: Request) -> Response:
        await run_in_transaction(sign_out_worker, request.path_params["worker_id"])
        return self._redirect_with_message(request, "Signed out on every phone.")

    @expose("/{worker_id:uuid}/reset-code", methods=["POST"])
    async def issue_code(self, request: Request) -> Response:
        reset_code = await run_in_transaction(issue_worker_reset_code, request.path_params["worker_id"])
        return await self._render_worker(request, reset_code)

    async def _render_worker(self, request: Request, reset_code: str | None = None) -> Response:
        context = await run_in_transaction(load_worker_page, request.path_params["worker_id"])
        return await self.templates.TemplateResponse(
            request, "worker.html", {**context, "model_view": self, "reset_code": reset_code}
        )

    def _redirect_with_message(self, request: Request, message: str) -> Response:
        Flash.success(request, message)
        return redirect_to(request, f"view-{self.identity}-show_account", worker_id=request.path_params["worker_id"])
