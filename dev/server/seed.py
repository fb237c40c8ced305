"""Loads the sample data in dev/seed through the services that the CLI and the back office use."""

from pathlib import Path

from sqlalchemy.orm import Session

from turnout.accounts.activation import activate_account, issue_activation_codes
from turnout.admin.administrators import AdministratorInput, create_administrator
from turnout.depots.schemas import DepotInput
from turnout.depots.service import create_depot
from turnout.importers.reference_tables import parse_reference_table
from turnout.importers.rosters import parse_roster
from turnout.importers.timetables import read_timetable
from turnout.reference.schemas import ReferenceTable
from turnout.reference.service import publish_table
from turnout.reference.timetables import publish_timetable
from turnout.schedules.publishing import publish_roster
from turnout.schemas import Schema

SEED_DIRECTORY = Path(__file__).resolve().parents[1] / "seed"


class DepotSeed(Schema):
    fields: DepotInput
    schedules: dict[str, str]  # schedule name to file name in dev/seed/schedules
    workers: dict[str, str]  # e-mail address to name


class Seed(Schema):
    password: str
    administrator_email: str
    administrator_password: str
    depots: list[DepotSeed]


def read_seed() -> Seed:
    return Seed.model_validate_json((SEED_DIRECTORY / "depots.json").read_bytes())


def load_depot(session: Session, depot_seed: DepotSeed, password: str) -> None:
    depot = create_depot(session, depot_seed.fields)
    for name, file_name in depot_seed.schedules.items():
        roster = parse_roster((SEED_DIRECTORY / "schedules" / file_name).read_bytes(), file_name)
        publish_roster(session, depot, name, roster)
    for email, name in depot_seed.workers.items():
        [code] = issue_activation_codes(session, depot.id)
        activate_account(session, code=code, name=name, email=email, password=password)


def load_reference_data(session: Session) -> None:
    publish_timetable(session, read_timetable(SEED_DIRECTORY / "timetable.csv"))
    for table in ReferenceTable:
        path = SEED_DIRECTORY / "reference" / f"{table.value}.csv"
        publish_table(session, table, parse_reference_table(table, path.read_bytes(), path.name))


def load_seed(session: Session, seed: Seed) -> None:
    for depot_seed in seed.depots:
        load_depot(session, depot_seed, seed.password)
    load_reference_data(session)
    create_administrator(
        session, AdministratorInput(email=seed.administrator_email, password=seed.administrator_password)
    )
