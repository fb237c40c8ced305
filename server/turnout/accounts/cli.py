from datetime import timedelta
from typing import Annotated

import typer

from turnout.accounts import activation, password_reset, service
from turnout.cli_options import DepotOption
from turnout.clock import get_current_time
from turnout.database import open_session
from turnout.depots.service import find_depot
from turnout.errors import NotFoundError

codes_app = typer.Typer(help="Issue and revoke activation codes.", no_args_is_help=True)
workers_app = typer.Typer(help="Recover workers' accounts.", no_args_is_help=True)


@codes_app.command("issue")
def issue_codes(
    depot: DepotOption,
    count: Annotated[int, typer.Option(min=1, max=10_000)] = 1,
    valid_days: Annotated[int | None, typer.Option(min=1, max=3650, help="Default: no expiry.")] = None,
) -> None:
    """Print new activation codes, one on each line. They cannot be shown again."""
    expires_at = get_current_time() + timedelta(days=valid_days) if valid_days else None
    with open_session() as session:
        codes = activation.issue_activation_codes(session, find_depot(session, depot).id, count, expires_at)
    typer.echo("\n".join(codes))


@codes_app.command("revoke")
def revoke_code(code: str) -> None:
    """Revoke an unused activation code."""
    with open_session() as session:
        activation.revoke_activation_code(activation.lock_unused_code(session, code))


@workers_app.command("reset-code")
def issue_reset_code(email: str) -> None:
    """Print a single-use password reset code that is valid for 24 hours."""
    with open_session() as session:
        user = service.lock_user_by_email(session, email)
        if user is None:
            raise NotFoundError(f"No worker has the e-mail address {email!r}")
        code = password_reset.issue_reset_code(session, user)
    typer.echo(code)
