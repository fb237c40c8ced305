"""The `turnout` command. A command's modules are imported only when it runs, which keeps start-up fast."""

import pkgutil
import sys

import typer
from pydantic import ValidationError

from turnout.errors import ApiError, DatabaseUnavailableError, format_field_errors

SUBCOMMAND_APPS = {
    "administrators": "turnout.admin.cli:administrators_app",
    "depots": "turnout.depots.cli:depots_app",
    "public-holidays": "turnout.depots.cli:public_holidays_app",
    "codes": "turnout.accounts.cli:codes_app",
    "workers": "turnout.accounts.cli:workers_app",
    "schedules": "turnout.importers.cli:schedules_app",
    "timetables": "turnout.importers.cli:timetables_app",
    "reference": "turnout.importers.cli:reference_app",
}


def run_migrations() -> None:
    """Upgrade the database to the newest revision."""
    from turnout.migration import migrate_database

    migrate_database()


def write_openapi_document() -> None:
    """Write the API contract to openapi.json."""
    from turnout.openapi import OPENAPI_PATH, render_openapi_document

    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")


def create_cli(command_name: str | None = None) -> typer.Typer:
    """Load only the subcommands of `command_name`. Any other name loads all, for the help text."""
    app = typer.Typer(help="Administer a Turnout server.", no_args_is_help=True, pretty_exceptions_enable=False)
    app.command("migrate")(run_migrations)
    app.command("openapi")(write_openapi_document)
    for name, import_path in SUBCOMMAND_APPS.items():
        if name == command_name or command_name not in SUBCOMMAND_APPS:
            app.add_typer(pkgutil.resolve_name(import_path), name=name)
    return app


def main() -> None:
    """Run a command, and report an expected failure on standard error with exit status 1."""
    app = create_cli(*sys.argv[1:2])
    try:
        app()
    except DatabaseUnavailableError as error:
        sys.exit(f"PostgreSQL is unavailable: {str(error.__cause__).splitlines()[0]}")
    except ApiError as error:
        sys.exit(error.detail)
    except ValidationError as error:
        sys.exit(f"Invalid {error.title}: {format_field_errors(error.errors())}")
