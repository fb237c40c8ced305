from datetime import timedelta

from sqlalchemy.orm import Session

from turnout.accounts.models import AuthSession, User
from turnout.clock import get_current_time
from turnout.config import get_settings


def create_auth_session(session: Session, user: User, device_id: str, device_name: str | None) -> AuthSession:
    auth_session = AuthSession(user=user, device_id=device_id, device_name=device_name)
    renew_auth_session(auth_session)
    session.add(auth_session)
    session.flush()
    return auth_session


def renew_auth_session(auth_session: AuthSession) -> None:
    auth_session.renewed_at = get_current_time()
    auth_session.expires_at = auth_session.renewed_at + timedelta(days=get_settings().auth_session_days)
