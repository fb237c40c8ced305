"""The engine, transactions and the declarative base."""

import importlib
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from pathlib import Path
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine, exc
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column

from turnout.clock import get_current_time
from turnout.config import get_settings
from turnout.errors import DatabaseUnavailableError

CONNECT_TIMEOUT_SECONDS = 5

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def load_metadata() -> MetaData:
    """Import the `models` module of every package and return the metadata of all tables."""
    for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
        importlib.import_module(f"turnout.{models_path.parent.name}.models")
    return Base.metadata


@cache
def get_engine() -> Engine:
    settings = get_settings()
    return create_engine(
        settings.sqlalchemy_url,
        pool_size=settings.database_pool_size,
        # Requests use at most pool_size connections; the overflow serves sockets, file transfers and the back office.
        max_overflow=settings.database_pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


@cache
def _get_autocommit_engine() -> Engine:
    return get_engine().execution_options(isolation_level="AUTOCOMMIT")


@contextmanager
def open_read_session() -> Iterator[Session]:
    """Yield a session without a transaction, which saves the round trips of BEGIN and COMMIT. Closing it does no I/O.

    Its queries see the same rows as in a READ COMMITTED transaction, where each statement has its own snapshot too.
    """
    with translate_connection_errors(), Session(_get_autocommit_engine(), autoflush=False) as session:
        yield session


def create_session() -> Session:
    return Session(get_engine(), expire_on_commit=False)


@contextmanager
def translate_connection_errors() -> Iterator[None]:
    """Raise DatabaseUnavailableError for a failure that a retry can resolve, with the driver's error as its cause."""
    try:
        yield
    except exc.OperationalError as error:
        raise DatabaseUnavailableError from error.orig
    except exc.TimeoutError as error:
        raise DatabaseUnavailableError from error


@contextmanager
def open_session() -> Iterator[Session]:
    """Yield a session that commits on success and rolls back on an exception.

    Service functions flush and leave the commit to this context manager or to `DatabaseSession`.
    """
    with translate_connection_errors(), create_session() as session:
        yield session
        session.commit()
