from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def set_depot_time(monkeypatch):
    """Set the instant from which depots derive today's date. It starts at noon on 2 March 2026."""

    def set_time(instant):
        monkeypatch.setattr("turnout.depots.models.get_current_time", lambda: instant)

    set_time(datetime(2026, 3, 2, 12, tzinfo=UTC))
    return set_time


@pytest.fixture
def colleague(create_worker):
    """A third member of the depot."""
    return create_worker("Carla Dias")


@pytest.fixture
def other_depot_worker(create_worker, create_depot):
    return create_worker("Duarte Reis", depot=create_depot())
