import datetime
from typing import Any
from uuid import UUID

from sqladmin.flash import Flash
from sqlalchemy.exc import IntegrityError
from starlette.requests import Request
from wtforms import DateField, Form

from turnout.admin.forms import (
    REQUIRED,
    BackOfficeForm,
    DepotForm,
    create_depot_field,
    create_text_field,
    list_depot_choices,
)
from turnout.admin.views.base import EditableView
from turnout.depots.models import Depot, DepotPublicHoliday
from turnout.depots.schemas import DepotInput, Name
from turnout.schemas import InputSchema
from turnout.transactions import run_in_transaction


class DepotView(EditableView, model=Depot):
    name = "Depot"
    name_plural = "Depots"
    icon = "ti ti-building-warehouse"
    description = "A depot sets its workers' time zone, public holidays, currency and colleagues."
    column_labels = {
        "name": "Name",
        "time_zone": "Time zone",
        "country": "Country",
        "subdivision": "Region",
        "currency": "Currency",
    }
    column_searchable_list = ["name"]
    column_default_sort = "name"
    form = DepotForm
    input_schema = DepotInput
    duplicate_message = "A depot with this name already exists."

    async def delete_model(self, request: Request, pk: Any) -> None:
        try:
            await super().delete_model(request, pk)
        except IntegrityError:
            Flash.error(request, "This depot still has workers or schedules, so it cannot be deleted.")


class PublicHolidayInput(InputSchema):
    depot_id: UUID
    date: datetime.date
    name: Name


class PublicHolidayView(EditableView, model=DepotPublicHoliday):
    name = "Public holiday"
    name_plural = "Public holidays"
    icon = "ti ti-confetti"
    description = "A depot's own dates, such as a municipal holiday. Those of its country and region are built in."
    column_labels = {"date": "Date", "name": "Name", "depot": "Depot"}
    column_searchable_list = ["name", "depot.name"]
    column_default_sort = ("date", True)
    form_columns = ["depot_id", "date", "name"]
    form_include_pk = True
    input_schema = PublicHolidayInput
    duplicate_message = "This depot already has a public holiday on this date."

    async def scaffold_form(self, rules: object = None) -> type[Form]:
        depot_choices = await run_in_transaction(list_depot_choices)

        class PublicHolidayForm(BackOfficeForm):
            depot_id = create_depot_field(depot_choices)
            date = DateField("Date", REQUIRED)
            name = create_text_field("Name")

        return PublicHolidayForm
