from functools import cache

from passlib.context import CryptContext

from turnout.config import get_settings


@cache
def _get_crypt_context() -> CryptContext:
    # Plain bcrypt ignores everything after 72 bytes.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=get_settings().bcrypt_rounds)


def hash_password(password: str) -> str:
    return _get_crypt_context().hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return False for a `password_hash` of None, in the time of a real check, so timing reveals no account."""
    return _get_crypt_context().verify(password, password_hash)
