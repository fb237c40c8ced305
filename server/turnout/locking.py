from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from turnout.accounts.models import User


def lock_users(session: Session, *user_ids: UUID) -> Sequence[UUID]:
    """Serialise changes to these users' holidays, offers, shared days and backups until the transaction ends.

    Rows are locked in id order, and before any offer row, so that two transactions cannot deadlock.
    Return the ids of the users that still exist.
    """
    query = select(User.id).where(User.id.in_(user_ids)).order_by(User.id)
    return session.scalars(query.with_for_update(key_share=True)).all()
