"""The `turnout` command. Commands import FastAPI and Alembic only when they run, which keeps start-up fast."""

import sys

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from turnout.accounts.cli import codes_app, workers_app
from turnout.admin.cli import administrators_app
from turnout.depots.cli import depots_app, public_holidays_app
from turnout.errors import ApiError, format_field_errors
from turnout.importers.cli import reference_app, schedules_app, timetables_app

app = typer.Typer(help="Administer a Turnout server.", no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(administrators_app, name="administrators")
app.add_typer(depots_app, name="depots")
app.add_typer(public_holidays_app, name="public-holidays")
app.add_typer(codes_app, name="codes")
app.add_typer(workers_app, name="workers")
app.add_typer(schedules_app, name="schedules")
app.add_typer(timetables_app, name="timetables")
app.add_typer(reference_app, name="reference")


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the newest revision."""
    from turnout.migration import migrate_database

    migrate_database()


@app.command("openapi")
def write_openapi_document() -> None:
    """Write the API contract to openapi.json."""
    from turnout.openapi import OPENAPI_PATH, render_openapi_document

    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")


def main() -> None:
    """Run a command, and report an expected failure on standard error with exit status 1."""
    try:
        app()
    except ApiError as error:
        sys.exit(error.detail)
    except ValidationError as error:
        sys.exit(f"Invalid {error.title}: {format_field_errors(error.errors())}")
    except OperationalError as error:
        sys.exit(f"PostgreSQL is unavailable: {str(error.orig).splitlines()[0]}")
