from typing import Annotated

import typer

from turnout.admin import administrators
from turnout.admin.administrators import AdministratorInput
from turnout.database import open_session

administrators_app = typer.Typer(help="Manage who can sign in to the back office.", no_args_is_help=True)

PasswordOption = Annotated[
    str,
    typer.Option(prompt=True, confirmation_prompt=True, hide_input=True, envvar="TURNOUT_ADMINISTRATOR_PASSWORD"),
]


@administrators_app.command("create")
def create_administrator(email: str, password: PasswordOption) -> None:
    """Create an administrator."""
    with open_session() as session:
        administrators.create_administrator(session, AdministratorInput(email=email, password=password))


@administrators_app.command("set-password")
def set_password(email: str, password: PasswordOption) -> None:
    """Replace a forgotten password and sign the administrator out everywhere."""
    with open_session() as session:
        administrators.set_administrator_password(session, AdministratorInput(email=email, password=password))
