from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, selectinload

from turnout.accounts.auth_sessions import revoke_all_auth_sessions
from turnout.accounts.errors import AccountDeactivatedError, IncorrectPasswordError, InvalidCredentialsError
from turnout.accounts.models import AuthSession, PasswordResetCode, RateLimitEvent, User
from turnout.accounts.passwords import hash_password, verify_password
from turnout.backups.storage import delete_user_directory
from turnout.clock import get_current_time
from turnout.depots.models import Depot
from turnout.swaps.lifecycle import cancel_offers_of_leaving_user
from turnout.websocket.publisher import revalidate_sockets


def lock_user_by_email(session: Session, email: str) -> User | None:
    """Lock the row, so that a sign-in cannot outlive a concurrent password reset or deactivation."""
    # A lazy load would run during serialisation, where Pydantic turns a lost connection into a ValidationError.
    query = select(User).where(User.email == email.lower()).options(selectinload(User.depot))
    return session.scalar(query.with_for_update(key_share=True))


def authenticate_user(session: Session, email: str, password: str) -> User:
    user = lock_user_by_email(session, email)
    is_password_correct = verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise InvalidCredentialsError
    if not user.is_active:
        raise AccountDeactivatedError
    return user


def check_password(user: User, password: str) -> None:
    if not verify_password(password, user.password_hash):
        raise IncorrectPasswordError


def set_password(session: Session, user: User, password: str, *, current_auth_session_id: UUID | None = None) -> None:
    """Replace the password, and revoke every reset code and every auth session but the current one."""
    user.password_hash = hash_password(password)
    session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
    revoke_all_auth_sessions(session, user, except_id=current_auth_session_id)


def deactivate_user(session: Session, user: User) -> None:
    """Refuse sign-in and revoke all tokens. The account's data is kept, and `is_active = True` restores access."""
    user.is_active = False
    cancel_offers_of_leaving_user(session, user.id)
    revoke_all_auth_sessions(session, user)


def move_user(session: Session, user: User, depot: Depot) -> None:
    if depot.id == user.depot_id:
        return
    user.depot = depot
    cancel_offers_of_leaving_user(session, user.id)
    revalidate_sockets(session, user.id)


def delete_user(session: Session, user: User) -> None:
    """Delete the account with all its rows and backup files. Commits, because files are deleted only after that."""
    cancel_offers_of_leaving_user(session, user.id)
    session.execute(delete(User).where(User.id == user.id))
    revalidate_sockets(session, user.id)
    session.commit()
    delete_user_directory(user.id)


def purge_expired_credentials(session: Session) -> None:
    now = get_current_time()
    for model in (AuthSession, PasswordResetCode, RateLimitEvent):
        session.execute(delete(model).where(model.expires_at <= now))
