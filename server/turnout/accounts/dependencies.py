from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from turnout.accounts.models import AuthSession, User
from turnout.accounts.tokens import authenticate_token
from turnout.dependencies import DatabaseSession
from turnout.errors import UnauthorizedError

_bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)]) -> str:
    if credentials is None:
        raise UnauthorizedError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_auth_session(token: BearerToken, session: DatabaseSession) -> AuthSession:
    return authenticate_token(session, token)


CurrentAuthSession = Annotated[AuthSession, Depends(get_current_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_client_address(request: Request) -> str:
    """Behind a proxy, uvicorn takes this from X-Forwarded-For when FORWARDED_ALLOW_IPS lists the proxy."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
