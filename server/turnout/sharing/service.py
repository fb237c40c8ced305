"""The user's two consents, and the uploaded days that they cover."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import delete, insert
from sqlalchemy.orm import Session

from turnout.accounts.models import User
from turnout.clock import get_current_time
from turnout.holidays.schemas import DateRange
from turnout.locking import lock_users
from turnout.sharing.errors import SharingDisabledError
from turnout.sharing.models import SharedDayRecord, SharingConsentRecord, match_unavailable_day
from turnout.sharing.periods import FEED_PAST_DAYS, get_feed_period, get_swap_finder_period
from turnout.sharing.schemas import CalendarFeed, SharedDay, SharingStatus
from turnout.swaps.lifecycle import cancel_open_offers
from turnout.swaps.models import SwapOfferRecord

FEED_PATH = "/feeds/{secret}.ics"
FEED_SECRET_BYTES = 32


def hash_feed_secret(secret: str) -> str:
    """A fast unsalted hash suffices, because the secret has 256 random bits."""
    return hashlib.sha256(secret.encode()).hexdigest()


def get_sharing_status(session: Session, user: User) -> SharingStatus:
    consent = session.get(SharingConsentRecord, user.id) or _create_empty_consent(user)
    return SharingStatus(
        is_swap_finder_enabled=consent.is_swap_finder_enabled,
        calendar_feed_created_at=consent.feed_created_at,
        upload_range=_get_upload_period(user, consent),
        uploaded_at=consent.uploaded_at,
    )


def set_swap_finder_consent(session: Session, user: User, is_enabled: bool) -> None:
    consent = _lock_consent(session, user)
    consent.is_swap_finder_enabled = is_enabled
    _save_consent(session, user, consent)


def create_calendar_feed(session: Session, user: User) -> CalendarFeed:
    secret = secrets.token_urlsafe(FEED_SECRET_BYTES)
    consent = _lock_consent(session, user)
    consent.feed_secret_hash = hash_feed_secret(secret)
    consent.feed_created_at = get_current_time()
    _save_consent(session, user, consent)
    return CalendarFeed(path=FEED_PATH.format(secret=secret), created_at=consent.feed_created_at)


def revoke_calendar_feed(session: Session, user: User) -> None:
    consent = _lock_consent(session, user)
    consent.feed_secret_hash = None
    consent.feed_created_at = None
    _save_consent(session, user, consent)


def replace_shared_days(session: Session, user: User, days: list[SharedDay]) -> None:
    consent = _lock_consent(session, user)
    period = _get_upload_period(user, consent)
    if period is None:
        raise SharingDisabledError
    consent.uploaded_at = get_current_time()
    session.execute(delete(SharedDayRecord).filter_by(user_id=user.id))
    rows = [
        {"user_id": user.id, "date": day.date, "rotation": day.rotation}
        for day in days
        if period.start_date <= day.date <= period.end_date
    ]
    if rows:
        # Without render_nulls, each run of unavailable days would need a statement of its own.
        session.execute(insert(SharedDayRecord).execution_options(render_nulls=True), rows)
    cancel_open_offers(session, user.id, match_unavailable_day(user.id, SwapOfferRecord.date))


def purge_shared_days(session: Session) -> None:
    # One extra day, because a depot's date can be a day behind the date in UTC.
    oldest_date = get_current_time().date() - timedelta(FEED_PAST_DAYS + 1)
    session.execute(delete(SharedDayRecord).where(SharedDayRecord.date < oldest_date))


def _create_empty_consent(user: User) -> SharingConsentRecord:
    return SharingConsentRecord(user_id=user.id, is_swap_finder_enabled=False)


def _lock_consent(session: Session, user: User) -> SharingConsentRecord:
    lock_users(session, user.id)
    return session.get(SharingConsentRecord, user.id) or _create_empty_consent(user)


def _get_upload_period(user: User, consent: SharingConsentRecord) -> DateRange | None:
    today = user.depot.get_current_date()
    if consent.feed_secret_hash is not None:
        return get_feed_period(today)
    return get_swap_finder_period(today) if consent.is_swap_finder_enabled else None


def _save_consent(session: Session, user: User, consent: SharingConsentRecord) -> None:
    """Store the consent, and delete the days that it no longer covers."""
    period = _get_upload_period(user, consent)
    if period is not None:
        session.add(consent)
        is_covered = SharedDayRecord.date.between(period.start_date, period.end_date)
        session.execute(delete(SharedDayRecord).where(SharedDayRecord.user_id == user.id, ~is_covered))
    elif consent in session:
        session.delete(consent)
    session.flush()
