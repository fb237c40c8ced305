from datetime import datetime
from typing import Annotated

import typer

from turnout.cli_options import DepotOption
from turnout.database import open_session
from turnout.depots import public_holidays, service
from turnout.depots.schemas import GB_SUBDIVISIONS_TEXT, DepotInput

DateArgument = Annotated[datetime, typer.Argument(formats=["%Y-%m-%d"], metavar="DATE")]

depots_app = typer.Typer(help="Create and list depots.", no_args_is_help=True)
public_holidays_app = typer.Typer(help="Manage a depot's own public holidays.", no_args_is_help=True)


@depots_app.command("create")
def create_depot(
    name: str,
    time_zone: Annotated[str, typer.Option(help="IANA name, e.g. Europe/Lisbon.")],
    country: Annotated[str, typer.Option(help="ISO 3166-1 alpha-2 code, e.g. PT.")],
    currency: Annotated[str, typer.Option(help="ISO 4217 code, e.g. EUR.")],
    subdivision: Annotated[
        str | None, typer.Option(help=f"Region for public holidays. Required in GB: {GB_SUBDIVISIONS_TEXT}.")
    ] = None,
) -> None:
    """Create a depot and print its id."""
    fields = DepotInput(name=name, time_zone=time_zone, country=country, subdivision=subdivision, currency=currency)
    with open_session() as session:
        depot = service.create_depot(session, fields)
    typer.echo(depot.id)


@depots_app.command("list")
def list_depots() -> None:
    """Print each depot's id, name, time zone, country and currency, separated by tabs."""
    with open_session() as session:
        for depot in service.list_depots(session):
            typer.echo(f"{depot.id}\t{depot.name}\t{depot.time_zone}\t{depot.country}\t{depot.currency}")


@public_holidays_app.command("add")
def add_public_holiday(day: DateArgument, name: str, depot: DepotOption) -> None:
    """Add a date to those of the depot's country and subdivision."""
    with open_session() as session:
        public_holidays.save_public_holiday(session, service.find_depot(session, depot), day.date(), name)


@public_holidays_app.command("remove")
def remove_public_holiday(day: DateArgument, depot: DepotOption) -> None:
    """Remove one of the depot's own dates."""
    with open_session() as session:
        public_holidays.delete_public_holiday(session, service.find_depot(session, depot), day.date())


@public_holidays_app.command("list")
def list_public_holidays(year: Annotated[int, typer.Argument(min=1, max=9999)], depot: DepotOption) -> None:
    """Print all of the depot's public holidays in a year."""
    with open_session() as session:
        for holiday in public_holidays.list_public_holidays(session, service.find_depot(session, depot), year, year):
            typer.echo(f"{holiday.date}\t{holiday.name}")
