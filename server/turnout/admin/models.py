from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from turnout.database import Base, CreatedAt, UuidPrimaryKey


class Administrator(Base):
    """A back-office account. It is separate from workers' accounts and has no access to the phone's API."""

    __tablename__ = "administrators"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)  # lower case
    password_hash: Mapped[str]
    created_at: Mapped[CreatedAt]

    def __str__(self) -> str:
        return self.email


class AdministratorSession(Base):
    """One signed-in browser. Deleting the row invalidates its cookie."""

    __tablename__ = "administrator_sessions"

    id: Mapped[UuidPrimaryKey]
    administrator_id: Mapped[UUID] = mapped_column(ForeignKey("administrators.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class PendingImport(Base):
    """A previewed file. It is a row, so that any API process can publish it."""

    __tablename__ = "pending_imports"

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[str]
    file_name: Mapped[str]
    content: Mapped[bytes]
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)
    expires_at: Mapped[datetime]
