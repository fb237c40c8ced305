from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest
from sqlalchemy.exc import IntegrityError

from tests.importers.files import build_grid
from turnout.database import open_session
from turnout.importers.rosters import parse_roster
from turnout.schedules.errors import InvalidPublicationError
from turnout.schedules.publishing import preview_roster, publish_roster


def test_version_takes_effect_today_by_default(depot, publish):
    assert publish().valid_from == depot.get_current_date()


def test_name_is_matched_ignoring_case_and_spaces(publish):
    publish(name="Drivers A")

    assert publish("SPARE", name=" drivers  a ").version == 2


def test_same_name_in_another_depot_is_another_schedule(create_depot, publish):
    publish()

    assert publish(depot=create_depot()).version == 1


def test_blank_name_is_refused(publish):
    with pytest.raises(InvalidPublicationError, match="name"):
        publish(name=" ")


def test_identical_roster_is_refused(publish):
    publish()

    with pytest.raises(InvalidPublicationError, match="identical to version 1"):
        publish()


def test_new_version_cannot_start_in_the_past(publish):
    publish(valid_from=date(2020, 1, 1))

    with pytest.raises(InvalidPublicationError, match="days already worked"):
        publish("SPARE", valid_from=date(2021, 1, 1))


@pytest.mark.parametrize(("monday_cell", "week_count"), [("SPARE", 1), ("06:20-14:20", 1), ("SPARE", 2)])
def test_new_version_can_start_before_a_pending_one(publish, monday_cell, week_count):
    publish()
    publish("SPARE", valid_from=date(2101, 3, 1))

    version = publish(monday_cell, week_count, valid_from=date(2100, 3, 1))

    assert (version.version, version.valid_from) == (3, date(2100, 3, 1))


def test_new_version_cannot_start_before_a_pending_change_of_cycle(publish):
    publish()
    publish(week_count=2, valid_from=date(2100, 6, 1))
    publish("SPARE", week_count=2, valid_from=date(2100, 7, 1))

    with pytest.raises(InvalidPublicationError, match="Version 2 changes the cycle on 2100-06-01"):
        publish(week_count=2, valid_from=date(2100, 5, 1))


def test_preview_lists_the_pending_versions_that_it_replaces(session, depot, publish):
    publish()
    publish("SPARE", valid_from=date(2102, 3, 1))
    publish("SPARE", valid_from=date(2101, 3, 1))

    preview = preview_roster(session, depot, "Drivers A", parse_roster(build_grid(), "grid.csv"), date(2100, 3, 1))

    assert [version.version for version in preview.replaced_versions] == [3]


def test_published_version_cannot_be_updated(session, publish):
    publish().valid_from = date(2020, 1, 1)

    with pytest.raises(IntegrityError, match="immutable"):
        session.flush()


def test_preview_lists_changed_and_added_days(session, depot, publish):
    publish("101 06:20-14:20")
    roster = parse_roster(build_grid("102 07:00-15:00", week_count=2), "grid.csv")

    changes = preview_roster(session, depot, "Drivers A", roster).changes

    assert [(old.code, new.code) for old, new in changes.changed] == [("101", "102")]
    assert (len(changes.added), len(changes.removed), changes.unchanged_count) == (7, 0, 6)


def test_simultaneous_publications_get_consecutive_versions(depot):
    def publish_weeks(week_count):
        roster = parse_roster(build_grid(week_count=week_count), "grid.csv")
        with open_session() as session:
            return publish_roster(session, depot, "Drivers A", roster).version

    with ThreadPoolExecutor(4) as executor:
        assert sorted(executor.map(publish_weeks, [1, 2, 3, 4])) == [1, 2, 3, 4]
