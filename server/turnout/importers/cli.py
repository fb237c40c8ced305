"""The `schedules`, `timetables` and `reference` commands.

`validate` needs no database or settings. The other commands import the database modules when they run, because
loading SQLAlchemy takes longer than validating a roster.
"""

import json
from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer

from turnout.cli_options import DepotOption
from turnout.importers.limits import read_limited_file
from turnout.importers.reference_tables import parse_reference_table
from turnout.importers.rosters import parse_roster
from turnout.importers.timetables import read_timetable
from turnout.reference.schemas import ReferenceTable, count_timetable
from turnout.schedules.schemas import WeekStart

schedules_app = typer.Typer(help="Check, import and list schedules.", no_args_is_help=True)
timetables_app = typer.Typer(help="Check and import the timetable.", no_args_is_help=True)
reference_app = typer.Typer(help="Check and import the reference tables.", no_args_is_help=True)

WEEK_START_HELP = "For the layout with one row a day; a grid sets its own."

TableFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")]
TimetablePath = Annotated[Path, typer.Argument(exists=True, help="A GTFS zip or directory, or a CSV or XLSX file.")]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Show the changes without publishing them.")]


@schedules_app.command("validate")
def validate_roster(
    file: TableFile,
    week_starts_on: Annotated[WeekStart, typer.Option(case_sensitive=False, help=WEEK_START_HELP)] = WeekStart.MONDAY,
) -> None:
    """Print a roster as JSON, or its errors."""
    typer.echo(parse_roster(read_limited_file(file), file.name, week_starts_on).model_dump_json(indent=2))


@schedules_app.command("import")
def import_roster(
    file: TableFile,
    depot: DepotOption,
    name: Annotated[str, typer.Option(help="The schedule's name. An existing schedule gets a new version.")],
    valid_from: Annotated[
        datetime | None, typer.Option(formats=["%Y-%m-%d"], help="The effective date.", show_default="today")
    ] = None,
    week_starts_on: Annotated[
        WeekStart | None,
        typer.Option(case_sensitive=False, help=WEEK_START_HELP, show_default="the previous version's, or monday"),
    ] = None,
    is_dry_run: DryRunOption = False,
) -> None:
    """Publish a roster as a schedule's next version."""
    from turnout.database import open_session
    from turnout.depots.service import find_depot
    from turnout.schedules.publishing import get_default_week_start, preview_roster, publish_roster

    with open_session() as session:
        target_depot = find_depot(session, depot)
        week_starts_on = week_starts_on or get_default_week_start(session, target_depot, name)
        roster = parse_roster(read_limited_file(file), file.name, week_starts_on)
        preview = preview_roster(session, target_depot, name, roster, valid_from.date() if valid_from else None)
        if not is_dry_run:
            publish_roster(session, target_depot, name, roster, preview.valid_from)
    subject = f"{name} version {preview.version}, valid from {preview.valid_from}"
    _print_outcome(f"{subject}. Days: {preview.changes}.", is_dry_run)


@schedules_app.command("list")
def print_schedules() -> None:
    """Print the id, depot, name, length and newest version of each schedule."""
    from turnout.database import open_session
    from turnout.depots.service import list_depots
    from turnout.schedules.service import list_schedules

    with open_session() as session:
        depot_names = {depot.id: depot.name for depot in list_depots(session)}
        for schedule in list_schedules(session):
            columns = [str(schedule.id), depot_names[schedule.depot_id], schedule.name]
            typer.echo("\t".join([*columns, f"{schedule.week_count} weeks", f"version {schedule.version}"]))


@timetables_app.command("validate")
def validate_timetable(
    path: TimetablePath,
    has_trips: Annotated[bool, typer.Option("--trips", help="Print the trips as well.")] = False,
) -> None:
    """Print a timetable's train, trip and stop time counts as JSON, or its errors."""
    trips = read_timetable(path)
    result = count_timetable(trips).model_dump()
    if has_trips:
        result["trips"] = [trip.model_dump(mode="json") for trip in trips]
    _print_json(result)


@timetables_app.command("import")
def import_timetable(path: TimetablePath, is_dry_run: DryRunOption = False) -> None:
    """Replace the timetable."""
    from turnout.database import open_session
    from turnout.reference.timetables import preview_timetable, publish_timetable

    trips = read_timetable(path)
    with open_session() as session:
        changes = preview_timetable(session, trips)
        if not is_dry_run:
            publish_timetable(session, trips)
    _print_outcome(f"the timetable. Trains: {changes}.", is_dry_run)


@reference_app.command("validate")
def validate_table(table: ReferenceTable, file: TableFile) -> None:
    """Print the rows of a reference table as JSON, or its errors."""
    items = parse_reference_table(table, read_limited_file(file), file.name)
    _print_json({"items": [item.model_dump(mode="json") for item in items]})


@reference_app.command("import")
def import_table(table: ReferenceTable, file: TableFile, is_dry_run: DryRunOption = False) -> None:
    """Replace all rows of a reference table."""
    from turnout.database import open_session
    from turnout.reference.service import preview_table, publish_table

    items = parse_reference_table(table, read_limited_file(file), file.name)
    with open_session() as session:
        changes = preview_table(session, table, items)
        if not is_dry_run:
            publish_table(session, table, items)
    _print_outcome(f"the {table} table. Rows: {changes}.", is_dry_run)


def _print_json(value: object) -> None:
    typer.echo(json.dumps(value, indent=2, ensure_ascii=False))


def _print_outcome(description: str, is_dry_run: bool) -> None:
    typer.echo(f"{'Would publish' if is_dry_run else 'Published'} {description}")
