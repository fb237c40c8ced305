from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from turnout.accounts.models import User


def lock_users(session: Session, *user_ids: UUID) -> None:
    """Serialise changes to these users' holidays, offers and shared days until the transaction ends.

    Rows are locked in id order, and before any offer row, so that two transactions cannot deadlock.
    """
    session.execute(select(User.id).where(User.id.in_(user_ids)).order_by(User.id).with_for_update(key_share=True))
