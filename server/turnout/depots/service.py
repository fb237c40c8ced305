from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Text, cast, func, select
from sqlalchemy.orm import Session

from turnout.depots.models import Depot
from turnout.depots.schemas import DepotInput
from turnout.errors import InvalidInputError, NotFoundError


def list_depots(session: Session) -> Sequence[Depot]:
    return session.scalars(select(Depot).order_by(Depot.name)).all()


def get_depot(session: Session, depot_id: UUID) -> Depot:
    depot = session.get(Depot, depot_id)
    if depot is None:
        raise NotFoundError(f"No depot has the id {depot_id}")
    return depot


def find_depot(session: Session, name_or_id: str) -> Depot:
    """Return the depot that a command-line argument names, ignoring case, or raise NotFoundError."""
    depot = session.scalar(
        select(Depot).where(func.lower(name_or_id).in_([func.lower(Depot.name), cast(Depot.id, Text)]))
    )
    if depot is None:
        raise NotFoundError(f"No depot has the name or id {name_or_id!r}")
    return depot


def create_depot(session: Session, fields: DepotInput) -> Depot:
    if session.scalar(select(Depot.id).where(func.lower(Depot.name) == func.lower(fields.name))):
        raise InvalidInputError(f"A depot named {fields.name!r} already exists")
    depot = Depot(**fields.model_dump(by_alias=False))
    session.add(depot)
    session.flush()
    return depot
