"""Settings, read from environment variables of the same name in upper case."""

from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

from turnout.units import GIGABYTE

MIN_SECRET_KEY_BYTES = 32


def to_sqlalchemy_url(database_url: str) -> URL:
    """Select the psycopg driver for a `postgres://` or `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: PositiveInt = 10
    celery_broker_url: str | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    log_format: Literal["json", "console"] = "json"

    auth_session_days: PositiveInt = 90
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)

    backup_directory: Path = Path("/var/lib/turnout/backups")
    backup_max_bytes: PositiveInt = GIGABYTE
    backup_quota_bytes: PositiveInt = 10 * GIGABYTE

    mail_server: str | None = None
    mail_port: PositiveInt = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None

    @field_validator("secret_key")
    @classmethod
    def check_secret_key_length(cls, secret_key: SecretStr) -> SecretStr:
        if len(secret_key.get_secret_value().encode()) < MIN_SECRET_KEY_BYTES:
            raise ValueError(f"SECRET_KEY must be at least {MIN_SECRET_KEY_BYTES} bytes")
        return secret_key

    @property
    def is_mail_configured(self) -> bool:
        return self.mail_server is not None and self.mail_from is not None

    @property
    def sqlalchemy_url(self) -> URL:
        return to_sqlalchemy_url(self.database_url)


@cache
def get_settings() -> Settings:
    """Read the settings on first use, so that importing a module needs no environment."""
    return Settings()
