from datetime import datetime
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from turnout.accounts.codes import GROUP_LENGTH, generate_code, hash_code
from turnout.accounts.errors import CodeAlreadyUsedError, EmailAlreadyUsedError, InvalidCodeError
from turnout.accounts.models import ActivationCode, User
from turnout.accounts.passwords import hash_password
from turnout.clock import get_current_time


def issue_activation_codes(
    session: Session, depot_id: UUID, count: int = 1, expires_at: datetime | None = None
) -> list[str]:
    """Return `count` new codes. Only their hashes are stored, so they cannot be shown again."""
    codes = [generate_code() for _ in range(count)]
    session.add_all(
        ActivationCode(
            depot_id=depot_id, code_hash=hash_code(code), code_suffix=code[-GROUP_LENGTH:], expires_at=expires_at
        )
        for code in codes
    )
    session.flush()
    return codes


def lock_unused_code(session: Session, code: str) -> ActivationCode:
    """Return the code's row, locked until the transaction ends, so that only one request can consume it."""
    activation_code = session.scalar(
        select(ActivationCode).where(ActivationCode.code_hash == hash_code(code)).with_for_update()
    )
    if activation_code is None:
        raise InvalidCodeError
    if activation_code.used_at is not None:
        raise CodeAlreadyUsedError
    return activation_code


def revoke_activation_code(activation_code: ActivationCode) -> None:
    activation_code.revoked_at = activation_code.revoked_at or get_current_time()


def activate_account(session: Session, *, code: str, name: str, email: str, password: str) -> User:
    """Create an account in the code's depot and consume the code. `email` is in lower case."""
    activation_code = lock_unused_code(session, code)
    if activation_code.is_expired or activation_code.revoked_at is not None:
        raise InvalidCodeError

    user = User(depot=activation_code.depot, name=name, email=email, password_hash=hash_password(password))
    session.add(user)
    activation_code.used_by = user
    activation_code.used_at = get_current_time()
    try:
        session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise EmailAlreadyUsedError from error
        raise
    return user
