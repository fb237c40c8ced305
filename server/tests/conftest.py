"""Each test run creates and drops its own database on the PostgreSQL server of DATABASE_URL.

Tests commit for real, so concurrent connections see each other's writes. All tables are emptied after each test.
"""

import itertools
import os
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, text

from tests.collaboration.workers import Worker
from turnout.accounts.auth_sessions import create_auth_session
from turnout.accounts.models import User
from turnout.accounts.passwords import hash_password
from turnout.accounts.tokens import create_token
from turnout.config import Settings, get_settings, to_sqlalchemy_url
from turnout.database import create_session, get_engine, load_metadata
from turnout.depots.models import Depot
from turnout.main import create_app
from turnout.migration import migrate_database

SERVER_URL = to_sqlalchemy_url(os.environ.get("DATABASE_URL") or "postgresql://localhost")


@pytest.fixture(scope="session")
def database(tmp_path_factory):
    """A migrated database, and the settings for it in the environment, which subprocesses inherit."""
    database_name = f"turnout_test_{uuid4().hex}"
    server_engine = create_engine(SERVER_URL.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with server_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
        connection.execute(text(f"ALTER DATABASE {database_name} SET synchronous_commit = off"))
    try:
        with pytest.MonkeyPatch.context() as patch:
            for field_name in Settings.model_fields:
                patch.delenv(field_name.upper(), raising=False)
            patch.setenv("DATABASE_URL", SERVER_URL.set(database=database_name).render_as_string(hide_password=False))
            patch.setenv("SECRET_KEY", uuid4().hex)
            patch.setenv("BCRYPT_ROUNDS", "4")
            patch.setenv("BACKUP_DIRECTORY", str(tmp_path_factory.mktemp("backups")))
            migrate_database()
            yield
            get_engine().dispose()
    finally:
        with server_engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


@pytest.fixture
def session(database):
    with create_session() as session:
        yield session
    with get_engine().begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def override_settings(database, monkeypatch):
    """Change settings for one test, e.g. `override_settings(backup_quota_bytes=100)`."""

    def override(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return override


@pytest.fixture(scope="session")
def app(database):
    return create_app()


@pytest.fixture
def client(app, session):
    """A client without a token. The application's lifespan runs while it is open."""
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_depot(session):
    sequence = itertools.count(1)

    def create(**fields):
        defaults = {"name": f"Depot {next(sequence)}", "time_zone": "Europe/Lisbon", "country": "PT", "currency": "EUR"}
        depot = Depot(**defaults | fields)
        session.add(depot)
        session.commit()
        return depot

    return create


@pytest.fixture
def depot(create_depot):
    return create_depot()


@pytest.fixture
def create_user(session, depot):
    """Create a user, in the `depot` fixture unless `depot=` names another."""
    sequence = itertools.count(1)

    def create(password="correct horse", **fields):
        defaults = {"name": "Alex Morgan", "email": f"worker{next(sequence)}@example.com", "depot": depot}
        user = User(**defaults | fields, password_hash=hash_password(password))
        session.add(user)
        session.commit()
        return user

    return create


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def create_user_token(session):
    """Sign a user in on a new phone and return the bearer token."""

    def create(user, device_name=None):
        auth_session = create_auth_session(session, user, uuid4().hex, device_name)
        session.commit()
        return create_token(auth_session)

    return create


@pytest.fixture
def create_client(app, create_user_token):
    """Return a client that is signed in as a user. Threads can share it to send parallel requests."""

    def create(user, device_name=None):
        return TestClient(app, headers={"Authorization": f"Bearer {create_user_token(user, device_name)}"})

    return create


@pytest.fixture
def user_client(create_client, user):
    return create_client(user)


@pytest.fixture
def create_worker(create_user, create_client):
    def create(name, **fields):
        user = create_user(name=name, **fields)
        return Worker(user, create_client(user))

    return create


@pytest.fixture
def sender(create_worker):
    return create_worker("Ana Silva")


@pytest.fixture
def recipient(create_worker):
    return create_worker("Bruno Costa")
