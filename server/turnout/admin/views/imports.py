import io
from dataclasses import dataclass
from pathlib import PurePath
from typing import get_args
from zipfile import ZipFile

from sqladmin import BaseView, expose
from sqladmin.flash import Flash
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response
from wtforms import Form

from turnout.admin import forms
from turnout.admin.imports import ImportKind, RosterOptions, preview_import, publish_import
from turnout.admin.views.base import get_form_status, redirect_to
from turnout.errors import ApiError
from turnout.importers.example_files import ExampleName, read_example_file
from turnout.importers.issues import ImportIssue, InvalidFileError
from turnout.transactions import run_in_transaction


@dataclass(frozen=True)
class ImportPage:
    title: str
    form_type: type[Form]
    example_labels: dict[ExampleName, str]
    list_identity: str | None  # The SQLAdmin list that shows the published data.


IMPORT_PAGES = {
    ImportKind.ROSTER: ImportPage(
        "Roster",
        forms.RosterImportForm,
        {"roster-grid": "Example with one row a week", "roster-days": "Example with one row a day"},
        "schedule",
    ),
    ImportKind.TIMETABLE: ImportPage("Timetable", forms.TimetableImportForm, {"timetable": "Example file"}, None),
    ImportKind.ERRORS: ImportPage("Error codes", forms.TableImportForm, {"errors": "Example file"}, "error-code-row"),
    ImportKind.RADIO: ImportPage(
        "Radio channels", forms.TableImportForm, {"radio": "Example file"}, "radio-channel-row"
    ),
    ImportKind.CONTACTS: ImportPage("Contacts", forms.TableImportForm, {"contacts": "Example file"}, "contact-row"),
    ImportKind.CODES: ImportPage("Absence and due codes", forms.TableImportForm, {"codes": "Example file"}, "code-row"),
}


def read_uploads(uploads: list[UploadFile]) -> tuple[str, bytes]:
    """Return the name and content of one file. Several files are a GTFS directory, and become one zip archive."""
    if not uploads:
        raise InvalidFileError(ImportIssue("Choose a file."))
    if len(uploads) == 1:
        return uploads[0].filename or "", uploads[0].file.read()
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        for upload in uploads:
            archive.writestr(PurePath(upload.filename or "").name, upload.file.read())
    return "GTFS folder.zip", buffer.getvalue()


class ImportView(BaseView):
    name = "Import"

    def is_visible(self, request: Request) -> bool:
        return False

    @expose("/uploads/{kind}", methods=["GET", "POST"], identity="upload")
    async def upload_file(self, request: Request) -> Response:
        kind = request.path_params["kind"]
        if kind not in IMPORT_PAGES:
            raise HTTPException(404)
        form = IMPORT_PAGES[kind].form_type(await request.form() or request.query_params)
        if isinstance(form, forms.RosterImportForm):
            form.depot_id.choices = await run_in_transaction(forms.list_depot_choices)

        issues: list[ImportIssue] = []
        if request.method == "POST" and form.validate():
            try:
                return await self._render_preview(request, ImportKind(kind), form)
            except InvalidFileError as error:
                issues = list(error.issues)
            except ApiError as error:
                issues = [ImportIssue(error.detail)]
        context = {"kind": kind, "page": IMPORT_PAGES[kind], "form": form, "issues": issues}
        return await self.templates.TemplateResponse(request, "imports/upload.html", context, get_form_status(request))

    @expose("/previews/{import_id:uuid}/publish", methods=["POST"], identity="publish")
    async def publish_preview(self, request: Request) -> Response:
        try:
            page = IMPORT_PAGES[await run_in_transaction(publish_import, request.path_params["import_id"])]
        except ApiError as error:
            Flash.error(request, error.detail)
            return redirect_to(request, "index")
        Flash.success(request, f"{page.title} published. Phones get the change when they next connect.")
        if page.list_identity is None:
            return redirect_to(request, "index")
        return redirect_to(request, "list", identity=page.list_identity)

    @expose("/examples/{name}.csv", identity="example")
    async def download_example(self, request: Request) -> Response:
        name = request.path_params["name"]
        if name not in get_args(ExampleName):
            raise HTTPException(404)
        headers = {"Content-Disposition": f'attachment; filename="{name}.csv"'}
        return Response(read_example_file(name), media_type="text/csv", headers=headers)

    async def _render_preview(self, request: Request, kind: ImportKind, form: Form) -> Response:
        uploads = [item for item in (await request.form()).getlist("file") if isinstance(item, UploadFile)]
        file_name, content = await run_in_threadpool(read_uploads, [upload for upload in uploads if upload.filename])
        options = None
        if kind is ImportKind.ROSTER:
            options = RosterOptions(**{name: form.data[name] for name in RosterOptions.model_fields})
        preview = await run_in_transaction(preview_import, kind, file_name, content, options)
        context = {"kind": kind, "page": IMPORT_PAGES[kind], "upload": preview.pending_import}
        return await self.templates.TemplateResponse(
            request, "imports/preview.html", context | preview.template_context
        )
