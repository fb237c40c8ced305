"""Issues, exports and revokes batches of activation codes."""

import csv
import io
import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from turnout.accounts.activation import issue_activation_codes, revoke_activation_code
from turnout.accounts.models import ActivationCode
from turnout.accounts.schemas import Email
from turnout.clock import get_current_time
from turnout.config import get_settings
from turnout.depots.service import get_depot
from turnout.errors import InvalidInputError
from turnout.importers.issues import quote_value
from turnout.mail.service import queue_email

MAX_BATCH_SIZE = 1000
EMAIL_LIFETIME = timedelta(days=1)
EMAIL_SUBJECT = "Your Turnout activation code"
EMAIL_BODY = """\
Open Turnout, choose Activate and enter this code to create your account at the {depot} depot:

{code}

{validity}
"""
FORMULA_PREFIXES = ("=", "+", "-", "@")

_email_adapter: TypeAdapter[str] = TypeAdapter(Email)


@dataclass(frozen=True)
class CodeBatch:
    depot_name: str
    expires_at: datetime | None
    recipients_by_code: dict[str, str]  # The recipient is empty for a code that is handed out in person.


def parse_recipients(text: str) -> list[str]:
    """Return the distinct addresses in `text`, which line breaks, commas or semicolons separate."""
    entries = [entry.strip() for entry in re.split(r"[\n,;]", text) if entry.strip()]
    if len(entries) > MAX_BATCH_SIZE:
        raise InvalidInputError(f"Enter at most {MAX_BATCH_SIZE:,} addresses at a time.")
    return list(dict.fromkeys(_parse_email(entry) for entry in entries))


def _parse_email(text: str) -> str:
    try:
        return _email_adapter.validate_python(text)
    except ValidationError as error:
        raise InvalidInputError(f"{quote_value(text)} is not an e-mail address.") from error


def issue_code_batch(
    session: Session, depot_id: UUID, *, count: int, recipients: Sequence[str], valid_days: int | None
) -> CodeBatch:
    """Issue and e-mail one code for each of `recipients`, or issue `count` codes when there are none."""
    if recipients and not get_settings().is_mail_configured:
        raise InvalidInputError("This server is not set up to send e-mail. Issue the codes without addresses.")
    depot = get_depot(session, depot_id)
    expires_at = get_current_time() + timedelta(days=valid_days) if valid_days else None
    codes = issue_activation_codes(session, depot.id, len(recipients) or count, expires_at)

    validity = f"It works once, until {expires_at:%d %B %Y}." if expires_at else "It works once."
    for code, recipient in zip(codes, recipients, strict=False):
        body = EMAIL_BODY.format(depot=depot.name, code=code, validity=validity)
        queue_email(session, recipient, EMAIL_SUBJECT, body, lifetime=EMAIL_LIFETIME)
    return CodeBatch(depot.name, expires_at, dict(zip(codes, recipients or [""] * count, strict=True)))


def render_batch_csv(batch: CodeBatch) -> str:
    """The byte order mark makes Excel read the file as UTF-8."""
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(["code", "depot", "sent to", "expires"])
    expiry_date = batch.expires_at.date().isoformat() if batch.expires_at else ""
    for code, recipient in batch.recipients_by_code.items():
        writer.writerow([code, _escape_formula(batch.depot_name), _escape_formula(recipient), expiry_date])
    return f"\ufeff{output.getvalue()}"


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def revoke_unused_codes(session: Session, code_ids: Sequence[UUID]) -> int:
    """Return the number of codes that this call revoked."""
    codes = session.scalars(
        select(ActivationCode)
        .where(ActivationCode.id.in_(code_ids), ActivationCode.used_at.is_(None), ActivationCode.revoked_at.is_(None))
        .with_for_update()
    ).all()
    for code in codes:
        revoke_activation_code(code)
    return len(codes)
