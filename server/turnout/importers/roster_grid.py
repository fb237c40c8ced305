"""The roster layout with one row a week and one column a weekday."""

import re

from turnout.importers.issues import ImportIssue, InvalidFileError, IssueCollector, quote_value
from turnout.importers.limits import MAX_WEEK_COUNT, check_count
from turnout.importers.roster_cells import is_rest_word, is_spare_word, parse_grid_cell
from turnout.importers.rows import Layout, Row, normalize_word
from turnout.importers.tables import Table
from turnout.importers.values import WEEKDAY_NAMES, get_weekday_spellings
from turnout.schedules.schemas import Roster, RotationTemplate, WeekStart

WEEK_ALIASES = ("wk", "week no", "week number", "wk no", "rotation week")
GRID_LAYOUT = Layout(
    required=WEEKDAY_NAMES,
    optional=("week",),
    aliases={"week": (*WEEK_ALIASES, "line", "link", "no")}
    | {name: get_weekday_spellings(weekday) for weekday, name in enumerate(WEEKDAY_NAMES, start=1)},
)


def parse_grid(table: Table) -> Roster:
    week_starts_on = _get_week_start(table)
    rows = [row for row in table.rows if not _is_note(row)]
    if not rows:
        raise InvalidFileError(ImportIssue("There are no weeks below the column headings.", table.header.row_number))
    check_count(len(rows), MAX_WEEK_COUNT, "weeks")
    if "week" in table.header.column_indexes:
        rows = _sort_by_week(rows)
    else:
        _check_notes(table, last_week_row_number=rows[-1].number)
    issues = IssueCollector()
    templates: list[RotationTemplate] = []
    for week_index, row in enumerate(rows):
        for weekday, name in enumerate(WEEKDAY_NAMES, start=1):
            with issues.capture():
                values = row.parse_required(name, parse_grid_cell) | {"week_index": week_index, "weekday": weekday}
                templates.append(row.build_model(RotationTemplate, values, column=name))
    issues.raise_if_any()
    return Roster(week_count=len(rows), week_starts_on=week_starts_on, templates=templates)


def parse_week_number(text: str) -> int:
    """Accepts "3", "Week 3" and "W3"."""
    match = re.fullmatch(r"(?:w|wk|week)?\.?\s*0*([1-9]\d{0,8})(?:[.,]0{0,2})?", text, re.IGNORECASE)
    if match is None:
        raise ValueError(f"{quote_value(text)} is not a week number. Weeks count from 1.")
    return int(match[1])


def _get_week_start(table: Table) -> WeekStart:
    days = [name for name in table.header.column_indexes if name in WEEKDAY_NAMES]
    if days[0] == "Monday":
        return WeekStart.MONDAY
    if days[:2] == ["Sunday", "Monday"]:
        return WeekStart.SUNDAY
    message = "The day columns must run from Monday to Sunday, or from Sunday to Saturday."
    raise InvalidFileError(ImportIssue(message, table.header.row_number, table.header.get_heading(days[0])))


def _is_note(row: Row) -> bool:
    """A footnote or subheading has text in the first cell only, and that text is not a week number or a shift."""
    if "".join(row.cells[1:]).strip():
        return False
    for parse in (parse_week_number, parse_grid_cell):
        try:
            parse(row.cells[0].strip())
        except ValueError:
            continue
        return False
    return True


def _check_notes(table: Table, last_week_row_number: int) -> None:
    """Without week numbers, skipping a merged week or the title of a second roster would change the cycle's length."""
    issues = IssueCollector()
    for row in filter(_is_note, table.rows):
        if row.number < last_week_row_number or _is_week_label(row.cells[0]):
            message = (
                f"{quote_value(row.cells[0])} could be a week, a note or the title of another roster. "
                'Fill in all seven days, remove the row, or add a "Week" column. A file holds one roster.'
            )
            issues.add(row.create_issue(None, message))
    issues.raise_if_any()


def _is_week_label(text: str) -> bool:
    """True for "Spare week" and "Rest week"."""
    word = normalize_word(text).removesuffix("week")
    return is_spare_word(word) or is_rest_word(word)


def _sort_by_week(rows: list[Row]) -> list[Row]:
    issues = IssueCollector()
    row_by_week: dict[int, Row] = {}
    for row in rows:
        with issues.capture():
            week = row.parse_required("week", parse_week_number)
            if week in row_by_week:
                row.reject("week", f"Week {week} is also in row {row_by_week[week].number}.")
            row_by_week[week] = row
    issues.raise_if_any()
    for expected_week, week in enumerate(sorted(row_by_week), start=1):
        if week != expected_week:
            row_by_week[week].reject("week", f"Week {expected_week} is missing before week {week}.")
    return [row_by_week[week] for week in sorted(row_by_week)]
