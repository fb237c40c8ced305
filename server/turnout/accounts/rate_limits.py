"""Rate limits that are counted in the database, so they hold across API processes."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from turnout.accounts.codes import hash_with_secret_key
from turnout.accounts.errors import TooManyAttemptsError
from turnout.accounts.models import RateLimitEvent
from turnout.clock import get_current_time
from turnout.errors import ApiError

WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_PER_EMAIL = 10
# Higher, because the workers of a depot share one address.
MAX_ATTEMPTS_PER_ADDRESS = 30


@dataclass(frozen=True)
class Attempt:
    """One try at `action`, e.g. "login", for an e-mail address from an IP address."""

    action: str
    email: str
    client_address: str

    @property
    def email_key(self) -> str:
        return hash_with_secret_key(f"{self.action}:email:{self.email}")

    @property
    def address_key(self) -> str:
        return hash_with_secret_key(f"{self.action}:address:{self.client_address}")


def _check_limit(session: Session, key_hash: str, max_attempts: int) -> None:
    now = get_current_time()
    blocked_until = session.scalar(
        select(RateLimitEvent.expires_at)
        .where(RateLimitEvent.key_hash == key_hash, RateLimitEvent.expires_at > now)
        .order_by(RateLimitEvent.expires_at.desc())
        .offset(max_attempts - 1)
        .limit(1)
    )
    if blocked_until is not None:
        raise TooManyAttemptsError(headers={"Retry-After": str(math.ceil((blocked_until - now).total_seconds()))})


def check_attempt(session: Session, attempt: Attempt) -> None:
    """Raise TooManyAttemptsError when the e-mail address or the IP address has reached its limit."""
    # Attempts on one account run in turn, so that parallel requests cannot all pass the check.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(attempt.email_key, 0))))
    _check_limit(session, attempt.email_key, MAX_ATTEMPTS_PER_EMAIL)
    _check_limit(session, attempt.address_key, MAX_ATTEMPTS_PER_ADDRESS)


def record_attempt(session: Session, attempt: Attempt) -> None:
    expires_at = get_current_time() + WINDOW
    session.add_all(
        RateLimitEvent(key_hash=key_hash, expires_at=expires_at)
        for key_hash in (attempt.email_key, attempt.address_key)
    )


@contextmanager
def limit_failures(session: Session, attempt: Attempt) -> Iterator[None]:
    """Count an ApiError from the block as a failure: roll the block back, commit the count and raise the error."""
    check_attempt(session, attempt)
    try:
        with session.begin_nested():
            yield
    except ApiError:
        record_attempt(session, attempt)
        session.commit()
        raise
