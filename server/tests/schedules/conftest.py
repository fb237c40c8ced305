import pytest

from tests.importers.files import build_grid
from turnout.importers.rosters import parse_roster
from turnout.schedules.publishing import publish_roster


@pytest.fixture
def publish(session, depot):
    """Publish a roster of rest days with `monday_cell` on each Monday."""

    def publish(monday_cell="RD", week_count=1, name="Drivers A", valid_from=None, depot=depot):
        roster = parse_roster(build_grid(monday_cell, week_count), "grid.csv")
        version = publish_roster(session, depot, name, roster, valid_from)
        session.commit()
        return version

    return publish
