from uuid import UUID

from sqladmin import expose
from sqladmin.flash import Flash
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response

from turnout.accounts.models import ActivationCode
from turnout.admin import code_batches
from turnout.admin.forms import IssueCodesForm, list_depot_choices
from turnout.admin.views.base import ListView, get_form_status, redirect_to
from turnout.errors import InvalidInputError
from turnout.transactions import run_in_transaction


def describe_status(code: ActivationCode) -> str:
    if code.used_at is not None:
        return "Used"
    if code.revoked_at is not None:
        return "Revoked"
    return "Expired" if code.is_expired else "Unused"


class ActivationCodeView(ListView, model=ActivationCode):
    name = "Activation code"
    name_plural = "Activation codes"
    icon = "ti ti-key"
    description = "Each code creates one account. A code is shown in full only when it is issued."
    list_template = "activation_codes.html"
    column_labels = {
        "code_suffix": "Code",
        "depot": "Depot",
        "status": "Status",
        "used_by": "Used by",
        "created_at": "Issued",
        "expires_at": "Expires",
    }
    column_formatters = {
        "code_suffix": lambda code, _: f"…-{code.code_suffix}",
        "status": lambda code, _: describe_status(code),
    }
    column_searchable_list = ["code_suffix", "depot.name"]
    column_default_sort = ("created_at", True)

    @expose("/issue", methods=["GET", "POST"])
    async def issue_codes(self, request: Request) -> Response:
        form = IssueCodesForm(await request.form())
        form.depot_id.choices = await run_in_transaction(list_depot_choices)
        if request.method == "POST" and form.validate():
            try:
                return await self._issue_batch(request, form)
            except InvalidInputError as error:
                form.recipients.errors = [error.detail]
        context = {"model_view": self, "form": form}
        return await self.templates.TemplateResponse(request, "issue_codes.html", context, get_form_status(request))

    @expose("/revoke", methods=["POST"])
    async def revoke_codes(self, request: Request) -> Response:
        try:
            code_ids = [UUID(str(value)) for value in (await request.form()).getlist("code_id")]
        except ValueError as error:
            raise HTTPException(400, "The selection is not valid.") from error
        if revoked_count := await run_in_transaction(code_batches.revoke_unused_codes, code_ids):
            Flash.success(request, f"Codes revoked: {revoked_count}.")
        else:
            Flash.error(request, "Select the unused codes to revoke.")
        return redirect_to(request, "list", identity=self.identity)

    async def _issue_batch(self, request: Request, form: IssueCodesForm) -> Response:
        batch = await run_in_transaction(
            code_batches.issue_code_batch,
            form.data["depot_id"],
            count=form.data["count"] or 1,
            recipients=code_batches.parse_recipients(form.data["recipients"]),
            valid_days=form.data["valid_days"],
        )
        context = {"model_view": self, "batch": batch, "csv": code_batches.render_batch_csv(batch)}
        return await self.templates.TemplateResponse(request, "issued_codes.html", context)
