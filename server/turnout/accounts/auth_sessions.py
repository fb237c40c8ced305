from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from turnout.accounts.models import AuthSession, User
from turnout.clock import get_current_time
from turnout.config import get_settings
from turnout.errors import NotFoundError, UnauthorizedError
from turnout.websocket.publisher import revalidate_sockets


def create_auth_session(session: Session, user: User, device_id: str | None, device_name: str | None) -> AuthSession:
    """Replace the user's auth session on `device_id`. Without a `device_id`, the client counts as a new device."""
    device_id = device_id or uuid4().hex
    _revoke_device_auth_sessions(session, user, device_id)
    now = get_current_time()
    auth_session = AuthSession(
        user=user, device_id=device_id, device_name=device_name, renewed_at=now, expires_at=now + _get_lifetime()
    )
    session.add(auth_session)
    session.flush()
    return auth_session


def _revoke_device_auth_sessions(session: Session, user: User, device_id: str) -> None:
    deleted_ids = session.scalars(
        delete(AuthSession)
        .where(AuthSession.user_id == user.id, AuthSession.device_id == device_id)
        .returning(AuthSession.id)
    ).all()
    if deleted_ids:
        revalidate_sockets(session, user.id)


def _get_lifetime() -> timedelta:
    return timedelta(days=get_settings().auth_session_days)


def renew_auth_session(session: Session, auth_session_id: UUID) -> AuthSession:
    now = get_current_time()
    auth_session = session.scalar(
        update(AuthSession)
        .where(AuthSession.id == auth_session_id)
        .values(renewed_at=now, expires_at=now + _get_lifetime())
        .returning(AuthSession)
    )
    if auth_session is None:  # revoked since the request was authenticated
        raise UnauthorizedError
    return auth_session


def list_auth_sessions(session: Session, user: User) -> Sequence[AuthSession]:
    return session.scalars(
        select(AuthSession)
        .where(AuthSession.user_id == user.id, AuthSession.expires_at > get_current_time())
        .order_by(AuthSession.renewed_at.desc())
    ).all()


def revoke_auth_session(session: Session, user: User, auth_session_id: UUID) -> None:
    deleted_id = session.scalar(
        delete(AuthSession)
        .where(AuthSession.id == auth_session_id, AuthSession.user_id == user.id)
        .returning(AuthSession.id)
    )
    if deleted_id is None:
        raise NotFoundError
    revalidate_sockets(session, user.id)


def revoke_all_auth_sessions(session: Session, user: User, *, except_id: UUID | None = None) -> None:
    """Sign the user out everywhere and close their sockets, apart from the auth session `except_id`."""
    session.execute(delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.id != except_id))
    revalidate_sockets(session, user.id)
