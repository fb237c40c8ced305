from typing import Any

from sqladmin import expose
from sqladmin.exceptions import ModelValidationError
from sqladmin.flash import Flash
from starlette.requests import Request
from starlette.responses import Response

from turnout.accounts.dependencies import get_client_address
from turnout.accounts.errors import InvalidCredentialsError, TooManyAttemptsError
from turnout.admin import administrators
from turnout.admin.administrators import AdministratorInput
from turnout.admin.authentication import SIGN_IN_MESSAGES
from turnout.admin.forms import AdministratorForm, ChangePasswordForm
from turnout.admin.models import Administrator
from turnout.admin.views.base import ListView, get_form_status, redirect_to, validate_fields
from turnout.errors import InvalidInputError
from turnout.transactions import run_in_transaction


class AdministratorView(ListView, model=Administrator):
    name = "Administrator"
    name_plural = "Administrators"
    icon = "ti ti-shield-lock"
    description = "The people who can sign in to this back office."
    can_create = True
    can_delete = True
    column_labels = {"email": "E-mail", "created_at": "Added"}
    column_default_sort = "email"
    form = AdministratorForm

    async def insert_model(self, request: Request, data: dict[str, Any]) -> Administrator:
        fields = AdministratorInput(**validate_fields(AdministratorInput, data))
        try:
            administrator = await run_in_transaction(administrators.create_administrator, fields)
        except InvalidInputError as error:
            raise ModelValidationError(email=error.detail) from error
        Flash.success(request, "Administrator saved.")
        return administrator

    async def check_can_delete(self, request: Request, model: Administrator | None) -> bool:
        """Nobody can delete their own account, so one administrator always remains."""
        return model is not None and model.id != request.state.administrator.id

    @expose("/password", methods=["GET", "POST"])
    async def change_password(self, request: Request) -> Response:
        form = ChangePasswordForm(await request.form())
        if request.method == "POST" and form.validate():
            try:
                return await self._replace_password(request, form.data["current_password"], form.data["new_password"])
            except InvalidCredentialsError:
                form.current_password.errors = ["Incorrect password."]
            except TooManyAttemptsError:
                form.current_password.errors = [SIGN_IN_MESSAGES[TooManyAttemptsError]]
        return await self.templates.TemplateResponse(request, "password.html", {"form": form}, get_form_status(request))

    async def _replace_password(self, request: Request, current_password: str, new_password: str) -> Response:
        email = request.state.administrator.email
        await run_in_transaction(
            administrators.authenticate_administrator, email, current_password, await get_client_address(request)
        )
        await run_in_transaction(
            administrators.set_administrator_password, AdministratorInput(email=email, password=new_password)
        )
        Flash.success(request, "Password changed. Sign in with the new one.")
        return redirect_to(request, "login")
