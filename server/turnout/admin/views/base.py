"""What all back-office lists and row forms have in common."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime
from http import HTTPStatus
from typing import Any, ClassVar

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails
from sqladmin import ModelView
from sqladmin.exceptions import ModelValidationError
from sqladmin.flash import Flash
from sqlalchemy import Select
from sqlalchemy.exc import DataError, IntegrityError
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from turnout.admin.formatting import format_date, format_timestamp
from turnout.schemas import InputSchema

FIELD_ERROR_MESSAGES = {
    "string_pattern_mismatch": "This does not have the form described below.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "string_too_short": "Fill in this field.",
}


def redirect_to(request: Request, route_name: str, **path_parameters: object) -> Response:
    return RedirectResponse(request.url_for(f"admin:{route_name}", **path_parameters), HTTPStatus.SEE_OTHER)


def get_form_status(request: Request) -> HTTPStatus:
    """A form is shown again after a POST only when its input was refused."""
    return HTTPStatus.BAD_REQUEST if request.method == "POST" else HTTPStatus.OK


def describe_error(error: ErrorDetails) -> str:
    """Reword the Pydantic messages that speak of strings and patterns."""
    if message := FIELD_ERROR_MESSAGES.get(error["type"]):
        return message.format(**error["ctx"])
    return error["msg"].removeprefix("Value error, ")


def validate_fields(schema: type[InputSchema], data: dict[str, Any]) -> dict[str, Any]:
    """Return `data` as `schema` normalises it, or raise its errors in the form that SQLAdmin shows beside fields."""
    try:
        return schema.model_validate(data).model_dump(by_alias=False)
    except ValidationError as error:
        messages = [(item["loc"], describe_error(item)) for item in error.errors()]
        form_errors = [message for location, message in messages if not location]
        field_errors = {to_snake(str(location[0])): message for location, message in messages if location}
        raise ModelValidationError(*form_errors, **field_errors) from error


class ListView(ModelView):
    """A read-only list. `column_labels` names its columns, in order."""

    description: ClassVar[str]
    import_kind: ClassVar[str | None] = None  # The ImportKind behind the list's Import button.

    can_create = False
    can_edit = False
    can_delete = False
    can_export = False
    can_view_details = False
    page_size = 50
    list_template = "list.html"
    create_template = "row_form.html"
    edit_template = "row_form.html"
    column_type_formatters = {type(None): lambda _: "", date: format_date, datetime: format_timestamp}

    def get_list_columns(self) -> list[str]:
        return [str(name) for name in self.column_labels]

    def describe_row(self, row: object) -> str:
        """The first column, by which the delete dialog names a row."""
        return str(getattr(row, self.get_list_columns()[0]))

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        return super().search_query(stmt, term.replace("\x00", ""))

    async def get_object_for_details(self, request: Request) -> Any:
        """SQLAdmin calls this first on every page of a row, and does not handle an id that its column cannot hold."""
        try:
            return await super().get_object_for_details(request)
        except (ValueError, DataError) as error:
            raise HTTPException(HTTPStatus.NOT_FOUND) from error

    async def after_model_delete(self, model: Any, request: Request, session: object = None) -> None:
        Flash.success(request, f"{self.name} deleted.")


class EditableView(ListView):
    """A list whose rows `form` creates and edits, and `input_schema` validates."""

    input_schema: ClassVar[type[InputSchema]]
    duplicate_message: ClassVar[str]

    can_create = True
    can_edit = True
    can_delete = True

    async def insert_model(self, request: Request, data: dict[str, Any]) -> Any:
        with self._report_outcome(request):
            return await super().insert_model(request, validate_fields(self.input_schema, data))

    async def update_model(self, request: Request, pk: str, data: dict[str, Any]) -> Any:
        with self._report_outcome(request):
            return await super().update_model(request, pk, validate_fields(self.input_schema, data))

    @contextmanager
    def _report_outcome(self, request: Request) -> Iterator[None]:
        try:
            yield
        except IntegrityError as error:
            raise ModelValidationError(self.duplicate_message) from error
        Flash.success(request, f"{self.name} saved.")
