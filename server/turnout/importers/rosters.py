from turnout.importers.roster_days import DAY_LAYOUT, parse_days
from turnout.importers.roster_grid import GRID_LAYOUT, parse_grid
from turnout.importers.tables import read_table
from turnout.schedules.schemas import Roster, WeekStart


def parse_roster(content: bytes, file_name: str, week_starts_on: WeekStart = WeekStart.MONDAY) -> Roster:
    """Parses a CSV or XLSX roster in either layout, or raises InvalidFileError.

    `week_starts_on` applies to the layout with one row a day; a grid takes it from its first day column.
    """
    table = read_table(content, file_name, GRID_LAYOUT, DAY_LAYOUT)
    return parse_grid(table) if table.header.layout is GRID_LAYOUT else parse_days(table, week_starts_on)
