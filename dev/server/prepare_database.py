"""Creates, migrates and seeds the database of DATABASE_URL, then prints the test logins and an activation code."""

import sys
from typing import Annotated

import typer
from sqlalchemy import URL, NullPool, create_engine, select, text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from seed import Seed, load_seed, read_seed
from seed_activity import load_activity
from turnout.accounts.activation import issue_activation_codes
from turnout.accounts.models import User
from turnout.config import get_settings
from turnout.database import CONNECT_TIMEOUT_SECONDS, open_session
from turnout.depots.service import list_depots
from turnout.migration import migrate_database

DISPOSABLE_DATABASE_PREFIX = "turnout_"


def create_database(url: URL, *, should_drop: bool) -> None:
    """Create the database of `url` unless it exists."""
    if not url.database:
        sys.exit("DATABASE_URL must name a database, e.g. postgresql://localhost/turnout_dev")
    if should_drop and not url.database.startswith(DISPOSABLE_DATABASE_PREFIX):
        sys.exit(f"--recreate drops only a database named {DISPOSABLE_DATABASE_PREFIX}*, not {url.database!r}")
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database)
    with engine.connect() as connection:
        if should_drop:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        if not connection.scalar(text("SELECT true FROM pg_database WHERE datname = :name"), {"name": url.database}):
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


def describe_logins(session: Session, seed: Seed) -> str:
    """List the seed's accounts that still exist, and issue a code, since an earlier one cannot be shown again."""
    existing_emails = set(session.scalars(select(User.email)))
    lines = [f"Test logins (password: {seed.password})"]
    for depot_seed in seed.depots:
        emails = [email for email in depot_seed.workers if email in existing_emails]
        lines.append(f"  {depot_seed.fields.name}: {', '.join(emails)}")
    lines.append(
        f"Back office at /admin on the API: {seed.administrator_email} (password: {seed.administrator_password})"
    )
    depot = list_depots(session)[0]
    [code] = issue_activation_codes(session, depot.id)
    lines.append(f"Unused activation code ({depot.name}): {code}")
    return "\n".join(lines)


def prepare_database(
    recreate: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
    with_activity: Annotated[bool, typer.Option(help="Also seed the workers' holidays and offers.")] = False,
) -> None:
    url = get_settings().sqlalchemy_url
    try:
        create_database(url, should_drop=recreate)
    except DBAPIError as error:
        sys.exit(f"Cannot use PostgreSQL at {url} (start it, or set DATABASE_URL): {str(error.orig).splitlines()[0]}")
    migrate_database()

    seed = read_seed()
    with open_session() as session:
        if not list_depots(session):
            load_seed(session, seed)
            if with_activity:
                load_activity(session)
        logins = describe_logins(session, seed)
    typer.echo(logins)


if __name__ == "__main__":
    typer.run(prepare_database)
