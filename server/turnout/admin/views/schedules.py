from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload
from starlette.requests import Request

from turnout.admin.formatting import format_date
from turnout.admin.imports import ImportKind
from turnout.admin.views.base import ListView
from turnout.schedules.models import Schedule


class ScheduleView(ListView, model=Schedule):
    name = "Schedule"
    name_plural = "Schedules"
    icon = "ti ti-calendar-repeat"
    description = "The rosters that workers choose from. To change one, import a file under the same name."
    import_kind = ImportKind.ROSTER
    can_view_details = True
    can_delete = True
    details_template = "schedule.html"
    column_labels = {"name": "Name", "depot": "Depot", "week_count": "Weeks", "version": "Newest version"}
    column_formatters = {
        "week_count": lambda schedule, _: schedule.versions[-1].week_count,
        "version": lambda schedule, _: (
            f"{schedule.versions[-1].version}, from {format_date(schedule.versions[-1].valid_from)}"
        ),
    }
    column_searchable_list = ["name", "depot.name"]
    column_default_sort = "name"

    def list_query(self, request: Request) -> Select[Any]:
        return select(Schedule).options(selectinload(Schedule.versions))
