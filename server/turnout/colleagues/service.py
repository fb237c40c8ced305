from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from turnout.accounts.models import User
from turnout.colleagues.initials import assign_initials
from turnout.colleagues.schemas import Colleague, ColleagueList


def get_depot_members(session: Session, depot_id: UUID) -> dict[UUID, Colleague]:
    """Return the depot's active users by id, ordered by initials."""
    rows = session.execute(
        select(User.id, User.name, User.is_active).where(User.depot_id == depot_id).order_by(User.created_at, User.id)
    ).all()
    # Deactivated users take part, so that a deactivation does not pass their initials to somebody else.
    initials = assign_initials({row.id: row.name for row in rows})
    active_ids = sorted((row.id for row in rows if row.is_active), key=initials.__getitem__)
    return {user_id: Colleague(id=user_id, initials=initials[user_id]) for user_id in active_ids}


def list_colleagues(session: Session, user: User) -> ColleagueList:
    members = get_depot_members(session, user.depot_id)
    # The entry is missing when the user was moved or deactivated after this request was authenticated.
    own_entry = members.pop(user.id, user)
    return ColleagueList(own_initials=own_entry.initials, colleagues=list(members.values()))
