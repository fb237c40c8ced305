from datetime import UTC, datetime

import pytest

from tests.collaboration.workers import Worker


@pytest.fixture(autouse=True)
def set_depot_time(monkeypatch):
    """Set the instant from which depots derive today's date. It starts at noon on 2 March 2026."""

    def set_time(instant):
        monkeypatch.setattr("turnout.depots.models.get_current_time", lambda: instant)

    set_time(datetime(2026, 3, 2, 12, tzinfo=UTC))
    return set_time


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


@pytest.fixture
def colleague(create_worker):
    """A third member of the depot."""
    return create_worker("Carla Dias")


@pytest.fixture
def other_depot_worker(create_worker, create_depot):
    return create_worker("Duarte Reis", depot=create_depot())
