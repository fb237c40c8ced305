from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from turnout.accounts.schemas import DeviceName
from turnout.schemas import MAX_INT32, InputSchema, Schema

# A wider range would admit values that overflow `datetime` when the driver converts them to another time zone.
MIN_CREATED_AT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_CREATED_AT = datetime(3000, 1, 1, tzinfo=UTC)

ContentName = Annotated[str, Field(max_length=50)]
ContentCount = Annotated[int, Field(ge=0, le=MAX_INT32)]


class BackupMetadata(InputSchema):
    """What the phone states about an archive. The server does not open the archive."""

    created_at: AwareDatetime
    installation_id: str = Field(min_length=1, max_length=200)
    device_name: DeviceName | None = None
    format_version: int = Field(ge=1, le=MAX_INT32)
    sha256: str = Field(pattern="^[0-9a-f]{64}$", description="SHA-256 of the archive, in lower-case hexadecimal.")
    content_counts: dict[ContentName, ContentCount] = Field(
        max_length=30, description='The number of items of each kind, e.g. {"notes": 12, "photos": 3}.'
    )

    @field_validator("created_at")
    @classmethod
    def convert_to_utc(cls, created_at: datetime) -> datetime:
        if not MIN_CREATED_AT <= created_at < MAX_CREATED_AT:
            raise ValueError(f"must be between the years {MIN_CREATED_AT.year} and {MAX_CREATED_AT.year}")
        return created_at.astimezone(UTC)


class BackupResponse(Schema):
    id: UUID
    size_bytes: int
    uploaded_at: AwareDatetime
    metadata: BackupMetadata


class BackupListResponse(Schema):
    backups: list[BackupResponse] = Field(description="Most recently uploaded first.")
    used_bytes: int
    quota_bytes: int
    max_backup_bytes: int
