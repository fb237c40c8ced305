from datetime import date, datetime
from pathlib import PurePosixPath

import pytest
from icalendar import Calendar
from sqlalchemy import text

from tests.collaboration.factories import LATE_SHIFT, OFFER_DATE, REST_DAY, SPARE_DAY, build_rotation


@pytest.fixture
def feed_path(sender):
    return sender.create_feed()


@pytest.fixture
def publish_days(sender, client, feed_path):
    """Upload days, and return the events that an anonymous subscriber then gets."""

    def publish(rotations_by_date):
        sender.upload_days(rotations_by_date).raise_for_status()
        return Calendar.from_ical(client.get(feed_path).content).events

    return publish


def test_feed_is_served_as_a_calendar_without_a_token(client, feed_path):
    response = client.get(feed_path)

    assert (response.status_code, response.headers["Content-Type"]) == (200, "text/calendar; charset=utf-8")


def test_event_names_the_code_and_places(publish_days):
    [event] = publish_days({OFFER_DATE: LATE_SHIFT})

    assert (event.summary, event.location) == ("202 · Porto → Braga", "Porto")


@pytest.mark.parametrize(
    ("start_date", "start_time", "end_time", "ends_next_day", "expected_start", "expected_end"),
    [
        ("2026-03-10", "22:00", "06:00", False, "2026-03-10T22:00Z", "2026-03-11T06:00Z"),
        ("2026-03-10", "22:00", "06:00", True, "2026-03-10T22:00Z", "2026-03-11T06:00Z"),
        ("2026-03-10", "08:00", "08:00", True, "2026-03-10T08:00Z", "2026-03-11T08:00Z"),
        ("2026-03-10", "15:30", "00:00", False, "2026-03-10T15:30Z", "2026-03-11T00:00Z"),
        pytest.param("2026-03-28", "22:00", "06:00", True, "2026-03-28T22:00Z", "2026-03-29T05:00Z", id="spring"),
        pytest.param("2026-10-24", "22:00", "06:00", True, "2026-10-24T21:00Z", "2026-10-25T06:00Z", id="autumn"),
        pytest.param("2026-03-29", "01:30", "09:00", False, "2026-03-29T01:30Z", "2026-03-29T08:00Z", id="skipped"),
        pytest.param("2026-10-25", "01:30", "09:00", False, "2026-10-25T00:30Z", "2026-10-25T09:00Z", id="repeated"),
    ],
)
def test_event_has_the_shifts_instants(
    publish_days, start_date, start_time, end_time, ends_next_day, expected_start, expected_end
):
    rotation = build_rotation(startTime=start_time, endTime=end_time, endsNextDay=ends_next_day)

    [event] = publish_days({start_date: rotation})

    assert (event.start, event.end) == (datetime.fromisoformat(expected_start), datetime.fromisoformat(expected_end))


def test_spare_day_is_an_all_day_event(publish_days):
    [event] = publish_days({OFFER_DATE: SPARE_DAY})

    assert (event.start, event.end) == (date(2026, 3, 10), date(2026, 3, 11))


def test_rest_days_and_absences_have_no_event(publish_days):
    assert publish_days({"2026-03-10": REST_DAY, "2026-03-11": None}) == []


def test_each_date_keeps_its_own_uid_when_its_rotation_changes(publish_days):
    first_events = publish_days({"2026-03-10": LATE_SHIFT, "2026-03-11": LATE_SHIFT})

    [changed_event] = publish_days({"2026-03-11": SPARE_DAY})

    assert [event.uid == changed_event.uid for event in first_events] == [False, True]


def test_calendar_syntax_in_a_place_stays_text(publish_days):
    place = "Porto; São Bento,\nEND:VEVENT"

    [event] = publish_days({OFFER_DATE: build_rotation(startPlace=place)})

    assert event.location == place


def test_feed_has_no_day_of_a_colleague(publish_days, colleague):
    colleague.share_days({OFFER_DATE: LATE_SHIFT})

    assert publish_days({}) == []


def test_feed_survives_leaving_the_swap_finder(sender, client, feed_path):
    sender.share_days({OFFER_DATE: LATE_SHIFT})

    sender.set_swap_finder_consent(False)

    assert len(Calendar.from_ical(client.get(feed_path).content).events) == 1


def test_revoked_address_is_not_found(sender, client, feed_path):
    sender.set_swap_finder_consent(True)

    sender.client.delete("/sharing/calendar-feed")

    assert client.get(feed_path).status_code == 404


def test_new_address_revokes_the_previous_one(sender, client, feed_path):
    new_path = sender.create_feed()

    assert [client.get(path).status_code for path in (feed_path, new_path)] == [404, 200]


def test_feed_of_a_deactivated_user_is_not_found(sender, client, feed_path, session):
    sender.user.is_active = False
    session.commit()

    assert client.get(feed_path).status_code == 404


def test_secret_is_not_stored(feed_path, session):
    stored_row = session.execute(text("SELECT sharing_consents::text FROM sharing_consents")).scalar_one()

    assert PurePosixPath(feed_path).stem not in stored_row
