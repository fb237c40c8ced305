from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from turnout.accounts.codes import generate_code, hash_code
from turnout.accounts.errors import AccountDeactivatedError, InvalidCodeError
from turnout.accounts.models import PasswordResetCode, User
from turnout.accounts.service import lock_user_by_email, set_password
from turnout.clock import get_current_time
from turnout.mail.service import queue_email

EMAILED_CODE_LIFETIME = timedelta(minutes=30)
# Longer, because it has to reach a worker who may be in the middle of a shift.
ADMINISTRATOR_CODE_LIFETIME = timedelta(hours=24)

EMAIL_SUBJECT = "Your Turnout password reset code"
EMAIL_BODY = """\
Enter this code in Turnout to choose a new password:

{code}

It works once, for the next {minutes} minutes.
If you did not ask for it, ignore this message: your password is unchanged.
"""


def issue_reset_code(session: Session, user: User, lifetime: timedelta = ADMINISTRATOR_CODE_LIFETIME) -> str:
    """Return a new code. Earlier codes stay valid, so that a stranger's request cannot cancel the user's."""
    code = generate_code()
    session.add(PasswordResetCode(code_hash=hash_code(code), user_id=user.id, expires_at=get_current_time() + lifetime))
    session.flush()
    return code


def send_reset_code(session: Session, email: str) -> None:
    """Queue a code for `email`. Does nothing for an unknown or deactivated account."""
    user = lock_user_by_email(session, email)
    if user is None or not user.is_active:
        return
    code = issue_reset_code(session, user, EMAILED_CODE_LIFETIME)
    body = EMAIL_BODY.format(code=code, minutes=EMAILED_CODE_LIFETIME // timedelta(minutes=1))
    queue_email(session, user.email, EMAIL_SUBJECT, body, lifetime=EMAILED_CODE_LIFETIME, user_id=user.id)


def reset_password(session: Session, *, email: str, code: str, new_password: str) -> User:
    user = lock_user_by_email(session, email)
    code_user_id = session.scalar(
        select(PasswordResetCode.user_id).where(
            PasswordResetCode.code_hash == hash_code(code), PasswordResetCode.expires_at > get_current_time()
        )
    )
    if user is None or code_user_id != user.id:
        raise InvalidCodeError
    if not user.is_active:
        raise AccountDeactivatedError
    set_password(session, user, new_password)
    return user
