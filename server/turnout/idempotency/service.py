from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from turnout.clock import get_current_time
from turnout.errors import ApiError
from turnout.idempotency.models import IdempotencyKey

KEY_RETENTION = timedelta(days=180)


class IdempotencyKeyReusedError(ApiError):
    status_code = 422
    code = "idempotency_key_reused"
    detail = "The Idempotency-Key was already used for a different request"


def register_key(session: Session, user_id: UUID, key: str, request_hash: str) -> bool:
    """Return False if the request was already applied. A concurrent duplicate blocks until the first one ends."""
    statement = insert(IdempotencyKey).values(user_id=user_id, key=key, request_hash=request_hash)
    if session.scalar(statement.on_conflict_do_nothing().returning(IdempotencyKey.key)) is not None:
        return True
    if session.get_one(IdempotencyKey, (user_id, key)).request_hash != request_hash:
        raise IdempotencyKeyReusedError
    return False


def purge_idempotency_keys(session: Session) -> None:
    session.execute(delete(IdempotencyKey).where(IdempotencyKey.created_at < get_current_time() - KEY_RETENTION))
