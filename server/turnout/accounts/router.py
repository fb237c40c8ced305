from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from turnout.accounts import activation, auth_sessions, password_reset, service
from turnout.accounts.dependencies import ClientAddress, CurrentAuthSession, CurrentUser
from turnout.accounts.errors import (
    AccountDeactivatedError,
    CodeAlreadyUsedError,
    EmailAlreadyUsedError,
    IncorrectPasswordError,
    InvalidCodeError,
    InvalidCredentialsError,
    TooManyAttemptsError,
)
from turnout.accounts.models import AuthSession, User
from turnout.accounts.rate_limits import Attempt, check_attempt, limit_failures, record_attempt
from turnout.accounts.schemas import (
    ActivateRequest,
    AuthResponse,
    AuthSessionResponse,
    ChangePasswordRequest,
    ConfirmPasswordResetRequest,
    DeleteAccountRequest,
    Device,
    LoginRequest,
    PasswordResetRequest,
    UserResponse,
)
from turnout.accounts.tokens import create_token
from turnout.dependencies import DatabaseSession
from turnout.errors import NotFoundError, UnauthorizedError, describe_errors

public_router = APIRouter(tags=["accounts"], responses=describe_errors(TooManyAttemptsError))
router = APIRouter(tags=["accounts"], responses=describe_errors(UnauthorizedError))

PASSWORD_CHECK_ERRORS = describe_errors(IncorrectPasswordError, TooManyAttemptsError)


def _create_auth_response(auth_session: AuthSession) -> AuthResponse:
    return AuthResponse(token=create_token(auth_session), user=UserResponse.model_validate(auth_session.user))


def _sign_in_user(session: Session, user: User, device: Device | LoginRequest) -> AuthResponse:
    return _create_auth_response(auth_sessions.create_auth_session(session, user, device.device_id, device.device_name))


def _confirm_password(session: Session, user: User, password: str, client_address: str) -> None:
    with limit_failures(session, Attempt("confirm_password", user.email, client_address)):
        service.check_password(user, password)


@public_router.post(
    "/activate", responses=describe_errors(InvalidCodeError, CodeAlreadyUsedError, EmailAlreadyUsedError)
)
def activate_account(body: ActivateRequest, session: DatabaseSession, client_address: ClientAddress) -> AuthResponse:
    """Creates an account in the code's depot and signs it in."""
    with limit_failures(session, Attempt("activate", body.email, client_address)):
        user = activation.activate_account(
            session, code=body.code, name=body.name, email=body.email, password=body.password
        )
    return _sign_in_user(session, user, body)


@public_router.post("/login", responses=describe_errors(InvalidCredentialsError, AccountDeactivatedError))
def log_in(body: LoginRequest, session: DatabaseSession, client_address: ClientAddress) -> AuthResponse:
    with limit_failures(session, Attempt("login", body.email, client_address)):
        user = service.authenticate_user(session, body.email, body.password)
    return _sign_in_user(session, user, body)


@public_router.post("/password-reset", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(body: PasswordResetRequest, session: DatabaseSession, client_address: ClientAddress) -> None:
    """E-mails a code that is valid for 30 minutes. The response is the same whether or not the account exists."""
    attempt = Attempt("request_password_reset", body.email, client_address)
    check_attempt(session, attempt)
    record_attempt(session, attempt)
    password_reset.send_reset_code(session, body.email)


@public_router.post("/password-reset/confirm", responses=describe_errors(InvalidCodeError, AccountDeactivatedError))
def confirm_password_reset(
    body: ConfirmPasswordResetRequest, session: DatabaseSession, client_address: ClientAddress
) -> AuthResponse:
    """Takes an e-mailed or administrator's code, sets the password, signs every phone out and this one in."""
    with limit_failures(session, Attempt("confirm_password_reset", body.email, client_address)):
        user = password_reset.reset_password(session, email=body.email, code=body.code, new_password=body.new_password)
    return _sign_in_user(session, user, body)


@router.post("/refresh")
def refresh_token(auth_session: CurrentAuthSession, session: DatabaseSession) -> AuthResponse:
    """Returns a token with a full lifetime. The previous token stays valid, so a lost response is harmless."""
    return _create_auth_response(auth_sessions.renew_auth_session(session, auth_session.id))


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT, responses=describe_errors(NotFoundError))
def log_out(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
    auth_sessions.revoke_auth_session(session, auth_session.user, auth_session.id)


@router.get("/me")
async def get_current_user(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.put("/me/password", status_code=HTTPStatus.NO_CONTENT, responses=PASSWORD_CHECK_ERRORS)
def change_password(
    body: ChangePasswordRequest,
    auth_session: CurrentAuthSession,
    session: DatabaseSession,
    client_address: ClientAddress,
) -> None:
    """Signs every other phone out."""
    _confirm_password(session, auth_session.user, body.current_password, client_address)
    service.set_password(session, auth_session.user, body.new_password, current_auth_session_id=auth_session.id)


@router.post("/me/delete", status_code=HTTPStatus.NO_CONTENT, responses=PASSWORD_CHECK_ERRORS)
def delete_account(
    body: DeleteAccountRequest, user: CurrentUser, session: DatabaseSession, client_address: ClientAddress
) -> None:
    """Deletes the account and all its data on the server, backups included."""
    _confirm_password(session, user, body.password, client_address)
    service.delete_user(session, user)


@router.get("/me/sessions")
def list_auth_sessions(current: CurrentAuthSession, session: DatabaseSession) -> list[AuthSessionResponse]:
    """Lists the signed-in phones, most recently used first."""
    return [
        AuthSessionResponse(
            id=auth_session.id,
            device_name=auth_session.device_name,
            created_at=auth_session.created_at,
            renewed_at=auth_session.renewed_at,
            is_current=auth_session.id == current.id,
        )
        for auth_session in auth_sessions.list_auth_sessions(session, current.user)
    ]


@router.delete(
    "/me/sessions/{auth_session_id}", status_code=HTTPStatus.NO_CONTENT, responses=describe_errors(NotFoundError)
)
def revoke_auth_session(auth_session_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    auth_sessions.revoke_auth_session(session, user, auth_session_id)
