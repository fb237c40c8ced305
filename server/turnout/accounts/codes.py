"""Single-use codes for activation and password reset, e.g. 7K3M-9QXD-2VHT."""

import hmac
import secrets

from turnout.config import get_settings

# Crockford's Base32 omits the letters that people misread. Twelve symbols carry 60 bits.
ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 3
GROUP_LENGTH = 4
MISREAD_LETTERS = str.maketrans("OIL", "011")


def generate_code() -> str:
    return "-".join("".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT))


def hash_with_secret_key(value: str) -> str:
    """Return an HMAC, so that a copy of the database is not enough to search for `value` offline."""
    return hmac.new(get_settings().secret_key.get_secret_value().encode(), value.encode(), "sha256").hexdigest()


def hash_code(code: str) -> str:
    """Hash a code as typed, ignoring case, spaces and hyphens."""
    return hash_with_secret_key("".join(filter(str.isalnum, code)).upper().translate(MISREAD_LETTERS))
