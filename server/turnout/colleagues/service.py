import json
from collections.abc import Mapping
from functools import lru_cache
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from turnout.accounts.models import User
from turnout.colleagues.initials import assign_initials
from turnout.colleagues.schemas import Colleague, ColleagueList

_USERS_JSON_QUERY = text(
    "SELECT json_agg(json_build_array(id, name, is_active) ORDER BY created_at, id)::text "
    "FROM users WHERE depot_id = :depot_id"
)


def get_depot_members(session: Session, depot_id: UUID) -> Mapping[UUID, Colleague]:
    """Return the depot's active users by id, ordered by initials."""
    return _build_members(session.scalar(_USERS_JSON_QUERY, {"depot_id": depot_id}) or "[]")


# The key is the complete input, so an entry is never stale. Most requests for offers and holidays need the members.
@lru_cache(maxsize=256)
def _build_members(users_json: str) -> Mapping[UUID, Colleague]:
    users = json.loads(users_json)
    # Deactivated users take part, so that a deactivation does not pass their initials to somebody else.
    initials = assign_initials({user_id: name for user_id, name, _ in users})
    members = [Colleague(id=user_id, initials=initials[user_id]) for user_id, _, is_active in users if is_active]
    return {member.id: member for member in sorted(members, key=lambda member: member.initials)}


def list_colleagues(session: Session, user: User) -> ColleagueList:
    members = dict(get_depot_members(session, user.depot_id))
    # The entry is missing when the user was moved or deactivated after this request was authenticated.
    own_entry = members.pop(user.id, user)
    return ColleagueList(own_initials=own_entry.initials, colleagues=list(members.values()))
