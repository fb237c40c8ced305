"""Bearer tokens: a JWT whose subject is the id of an auth session."""

from functools import cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, contains_eager

from turnout.accounts.models import AuthSession, User
from turnout.config import get_settings
from turnout.errors import UnauthorizedError

ALGORITHM = "HS256"
AUDIENCE = "turnout-app"

# Built once, because every authenticated request runs it.
_AUTH_SESSION_QUERY = (
    select(AuthSession)
    .join(AuthSession.user)
    .join(User.depot)
    .options(contains_eager(AuthSession.user).contains_eager(User.depot))
    .where(AuthSession.id == bindparam("auth_session_id"), User.is_active)
)


@cache
def _get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def create_token(auth_session: AuthSession) -> str:
    claims = {"sub": str(auth_session.id), "aud": AUDIENCE, "exp": auth_session.expires_at}
    return jwt.encode(claims, _get_signing_key(), ALGORITHM)


def authenticate_token(session: Session, token: str) -> AuthSession:
    """Return the token's auth session with its user and depot loaded, or raise UnauthorizedError."""
    try:
        claims = jwt.decode(
            token, _get_signing_key(), [ALGORITHM], audience=AUDIENCE, options={"require": ["exp", "sub"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    auth_session = session.scalar(_AUTH_SESSION_QUERY, {"auth_session_id": UUID(claims["sub"])})
    if auth_session is None:
        raise UnauthorizedError
    return auth_session
