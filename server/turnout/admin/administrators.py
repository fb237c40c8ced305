"""Back-office accounts and their sessions."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from turnout.accounts.errors import InvalidCredentialsError
from turnout.accounts.passwords import hash_password, verify_password
from turnout.accounts.rate_limits import Attempt, limit_failures
from turnout.accounts.schemas import Email
from turnout.admin.models import Administrator, AdministratorSession, PendingImport
from turnout.clock import get_current_time
from turnout.errors import InvalidInputError, NotFoundError
from turnout.schemas import InputSchema

SESSION_LIFETIME = timedelta(hours=12)
MIN_PASSWORD_LENGTH = 12


class AdministratorInput(InputSchema):
    email: Email
    password: Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=256)]


def _find_by_email(session: Session, email: str) -> Administrator | None:
    return session.scalar(select(Administrator).where(Administrator.email == email.lower()))


def get_administrator(session: Session, email: str) -> Administrator:
    administrator = _find_by_email(session, email)
    if administrator is None:
        raise NotFoundError(f"No administrator has the e-mail address {email!r}")
    return administrator


def create_administrator(session: Session, fields: AdministratorInput) -> Administrator:
    if _find_by_email(session, fields.email):
        raise InvalidInputError(f"An administrator with the e-mail address {fields.email!r} already exists")
    administrator = Administrator(email=fields.email, password_hash=hash_password(fields.password))
    session.add(administrator)
    session.flush()
    return administrator


def set_administrator_password(session: Session, fields: AdministratorInput) -> None:
    """Replace the password and end all sessions of the administrator."""
    administrator = get_administrator(session, fields.email)
    administrator.password_hash = hash_password(fields.password)
    session.execute(delete(AdministratorSession).where(AdministratorSession.administrator_id == administrator.id))


def authenticate_administrator(session: Session, email: str, password: str, client_address: str) -> Administrator:
    """Raises InvalidCredentialsError, or TooManyAttemptsError after repeated failures."""
    with limit_failures(session, Attempt("administrator-login", email.lower(), client_address)):
        administrator = _find_by_email(session, email)
        is_password_correct = verify_password(password, administrator.password_hash if administrator else None)
        if administrator is None or not is_password_correct:
            raise InvalidCredentialsError
    return administrator


def start_session(session: Session, administrator: Administrator) -> UUID:
    row = AdministratorSession(administrator_id=administrator.id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(row)
    session.flush()
    return row.id


def find_session_administrator(session: Session, session_id: UUID) -> Administrator | None:
    return session.scalar(
        select(Administrator)
        .join(AdministratorSession)
        .where(AdministratorSession.id == session_id, AdministratorSession.expires_at > get_current_time())
    )


def end_session(session: Session, session_id: UUID) -> None:
    session.execute(delete(AdministratorSession).where(AdministratorSession.id == session_id))


def purge_expired_back_office_rows(session: Session) -> None:
    for model in (AdministratorSession, PendingImport):
        session.execute(delete(model).where(model.expires_at <= get_current_time()))
