"""The roster layout with one row a day, whose columns are the fields of RotationTemplate."""

from collections.abc import Mapping

from turnout.importers.issues import ImportIssue, InvalidFileError, IssueCollector, quote_value
from turnout.importers.limits import MAX_WEEK_COUNT
from turnout.importers.roster_cells import (
    REST_DAY,
    SPARE_DAY,
    check_day_periods,
    get_shift_fields,
    is_rest_word,
    is_spare_word,
    parse_end_time,
    parse_start_time,
)
from turnout.importers.roster_grid import WEEK_ALIASES, parse_week_number
from turnout.importers.rows import Layout, Row, normalize_word
from turnout.importers.tables import Table
from turnout.importers.values import WEEKDAY_NAMES, parse_boolean, parse_integer, parse_weekday
from turnout.schedules.schemas import RestType, Roster, RotationTemplate, WeekStart

DAY_LAYOUT = Layout(
    required=("weekday", "start_time", "end_time"),
    optional=(
        *("week", "week_index", "code", "start_place", "end_place"),
        *("ends_next_day", "description", "rest_type", "is_rest_day"),
    ),
    aliases={
        "week": WEEK_ALIASES,
        "weekday": ("day", "day of week"),
        "code": ("rotation", "duty", "turn"),
        "start_time": ("start", "sign on"),
        "end_time": ("end", "finish", "sign off"),
        "description": ("service", "service description"),
        "is_rest_day": ("rest day",),
    },
)

_REST_TYPE_BY_WORD = {rest_type.value: rest_type for rest_type in RestType} | {"hq": RestType.HEADQUARTERS}


def parse_days(table: Table, week_starts_on: WeekStart) -> Roster:
    if len({"week", "week_index"} & table.header.column_indexes.keys()) != 1:
        message = 'Exactly one of the columns "week" (from 1) and "weekIndex" (from 0) is needed.'
        raise InvalidFileError(ImportIssue(message, table.header.row_number, "week"))
    issues = IssueCollector()
    row_by_day: dict[tuple[int, int], Row] = {}
    templates: list[RotationTemplate] = []
    for row in table.rows:
        with issues.capture():
            day = (_parse_week_index(row), row.parse_required("weekday", parse_weekday))
            if day in row_by_day:
                row.reject("weekday", f"This day of the week is also in row {row_by_day[day].number}.")
            row_by_day[day] = row
            values = _parse_rotation_fields(row) | {"week_index": day[0], "weekday": day[1]}
            templates.append(row.build_model(RotationTemplate, values))
    issues.raise_if_any()
    templates.sort(key=lambda template: (template.week_index, template.weekday))
    week_count = templates[-1].week_index + 1
    _check_complete(row_by_day, week_count)
    return Roster(week_count=week_count, week_starts_on=week_starts_on, templates=templates)


def _parse_week_index(row: Row) -> int:
    if "week" in row.header.column_indexes:
        name, week_index = "week", row.parse_required("week", parse_week_number) - 1
    else:
        name, week_index = "week_index", row.parse_required("week_index", parse_integer)
    if week_index >= MAX_WEEK_COUNT:
        row.reject(name, f"The roster exceeds the limit of {MAX_WEEK_COUNT} weeks.")
    return week_index


def _parse_rotation_fields(row: Row) -> dict[str, object]:
    has_times = bool(row.get_text("start_time") or row.get_text("end_time"))
    values = _parse_shift_fields(row) if has_times else _parse_untimed_fields(row)
    if rest_type := row.parse_optional("rest_type", _parse_rest_type):
        values["rest_type"] = rest_type
    return values | {name: row.get_text(name) for name in ("start_place", "end_place", "description")}


def _parse_shift_fields(row: Row) -> dict[str, object]:
    if row.parse_optional("is_rest_day", parse_boolean) or is_rest_word(row.get_text("code")):
        row.reject("start_time", "A rest day cannot have times.")
    start_minutes = row.parse_required("start_time", parse_start_time)
    end_minutes = row.parse_required("end_time", parse_end_time)
    try:
        check_day_periods(row.get_text("start_time"), row.get_text("end_time"))
    except ValueError as error:
        row.reject("start_time", str(error))
    values = get_shift_fields(row.get_text("code"), start_minutes, end_minutes)
    if row.parse_optional("ends_next_day", parse_boolean):
        values["ends_next_day"] = True
    elif start_minutes == end_minutes:
        row.reject("end_time", 'The shift starts and ends at the same time. For 24 hours, set "ends next day".')
    return values


def _parse_untimed_fields(row: Row) -> dict[str, object]:
    code = row.get_text("code")
    is_rest_day = row.parse_optional("is_rest_day", parse_boolean)
    if is_rest_day is None:
        if not (is_rest_word(code) or is_spare_word(code)):
            row.reject("start_time", "The day has no times. Add them, or write RD or SPARE as its code.")
        is_rest_day = is_rest_word(code)
    if (is_rest_day and is_spare_word(code)) or (not is_rest_day and is_rest_word(code)):
        row.reject("is_rest_day", f"The value contradicts the code {quote_value(code)}.")
    values: dict[str, object] = dict(REST_DAY if is_rest_day else SPARE_DAY)
    if code and not (is_rest_word(code) or is_spare_word(code)):
        values["code"] = code
    return values


def _parse_rest_type(text: str) -> RestType:
    rest_type = _REST_TYPE_BY_WORD.get(normalize_word(text))
    if rest_type is None:
        raise ValueError(f"{quote_value(text)} is not a rest type. Write headquarters, away or none.")
    return rest_type


def _check_complete(row_by_day: Mapping[tuple[int, int], Row], week_count: int) -> None:
    """A missing day is an error: reading it as a rest day would silently drop an alarm."""
    issues = IssueCollector()
    for week_index in range(week_count):
        missing_names = [
            name for weekday, name in enumerate(WEEKDAY_NAMES, start=1) if (week_index, weekday) not in row_by_day
        ]
        if missing_names:
            nearest_row = row_by_day[min(day for day in row_by_day if day[0] >= week_index)]
            label = f"Week {week_index + 1}"
            if "week_index" in nearest_row.header.column_indexes:
                label += f" (weekIndex {week_index})"
            issues.add(nearest_row.create_issue("weekday", f"{label} has no row for {', '.join(missing_names)}."))
    issues.raise_if_any()
