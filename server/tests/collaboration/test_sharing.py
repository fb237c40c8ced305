"""Consents, the upload and the swap finder."""

from datetime import UTC, date, datetime, timedelta
from functools import partial

import pytest
from sqlalchemy import select

from tests.collaboration.factories import LATE_SHIFT, OFFER_DATE, build_rotation
from tests.responses import get_error
from turnout.sharing.models import SharedDayRecord
from turnout.sharing.service import purge_shared_days

# 1 February to 11 May; today is 2 March.
HUNDRED_DAYS = {(date(2026, 2, 1) + timedelta(offset)).isoformat(): LATE_SHIFT for offset in range(100)}


def list_stored_dates(session):
    return [day.isoformat() for day in session.scalars(select(SharedDayRecord.date).order_by(SharedDayRecord.date))]


def list_candidates(worker, swap_date=OFFER_DATE):
    return worker.get_json("/swap-candidates", date=swap_date)


def test_sharing_is_off_by_default_whatever_colleagues_share(sender, colleague):
    colleague.share_days(HUNDRED_DAYS)
    colleague.create_feed()

    assert sender.get_json("/sharing") == {
        "isSwapFinderEnabled": False,
        "calendarFeedCreatedAt": None,
        "uploadRange": None,
        "uploadedAt": None,
    }


def test_status_names_the_dates_to_upload(sender):
    status = sender.set_swap_finder_consent(True)

    assert status["uploadRange"] == {"startDate": "2026-02-23", "endDate": "2026-04-30"}


def test_upload_without_consent_is_refused(sender):
    assert get_error(sender.upload_days(HUNDRED_DAYS)) == (409, "sharing_disabled")


def test_upload_with_a_description_is_refused(sender):
    sender.set_swap_finder_consent(True)

    response = sender.upload_days({OFFER_DATE: build_rotation(description="Covering for Rui")})

    assert get_error(response) == (422, "validation_error")


def test_upload_replaces_the_previous_days(sender, session):
    sender.share_days(HUNDRED_DAYS)

    sender.upload_days({OFFER_DATE: LATE_SHIFT})

    assert list_stored_dates(session) == [OFFER_DATE]


def test_upload_stores_only_the_days_that_the_consent_covers(sender, session):
    sender.share_days({"2026-02-22": None, "2026-02-23": None, "2026-04-30": None, "2026-05-01": None})

    assert list_stored_dates(session) == ["2026-02-23", "2026-04-30"]


def test_days_are_deleted_when_neither_consent_remains(sender, session):
    sender.create_feed()
    sender.share_days(HUNDRED_DAYS)
    sender.set_swap_finder_consent(False)

    sender.client.delete("/sharing/calendar-feed")

    assert list_stored_dates(session) == []


def test_revoking_the_feed_keeps_only_the_swap_finders_days(sender, session):
    sender.create_feed()
    sender.share_days({OFFER_DATE: LATE_SHIFT, "2026-12-25": LATE_SHIFT})

    sender.client.delete("/sharing/calendar-feed")

    assert list_stored_dates(session) == [OFFER_DATE]


def test_withdrawing_a_consent_that_was_never_given_succeeds(sender):
    assert sender.set_swap_finder_consent(False)["isSwapFinderEnabled"] is False


def test_purge_deletes_only_days_over_31_days_old(sender, session, monkeypatch):
    sender.share_days({"2026-03-09": LATE_SHIFT, "2026-03-10": LATE_SHIFT})
    monkeypatch.setattr("turnout.sharing.service.get_current_time", partial(datetime, 2026, 4, 10, tzinfo=UTC))

    purge_shared_days(session)

    assert list_stored_dates(session) == ["2026-03-10"]


def test_candidate_has_initials_rotations_and_unavailable_days(sender, colleague):
    colleague.share_days({OFFER_DATE: LATE_SHIFT, "2026-03-11": None})

    [candidate] = list_candidates(sender)

    assert candidate["colleague"] == {"id": colleague.id, "initials": "CD"}
    assert candidate["days"] == [{"date": OFFER_DATE, "rotation": LATE_SHIFT}, {"date": "2026-03-11", "rotation": None}]


@pytest.mark.parametrize(
    ("swap_date", "expected_bounds"),
    [("2026-03-10", ("2026-03-03", "2026-03-17")), ("2026-04-30", ("2026-04-23", "2026-04-30"))],
)
def test_candidate_has_a_week_on_each_side_within_the_60_days(sender, colleague, swap_date, expected_bounds):
    colleague.create_feed()
    colleague.share_days(HUNDRED_DAYS)

    [candidate] = list_candidates(sender, swap_date)

    assert (candidate["days"][0]["date"], candidate["days"][-1]["date"]) == expected_bounds


@pytest.mark.parametrize("swap_date", ["2026-03-01", "2026-05-01", "9999-12-31"])
def test_date_outside_the_next_60_days_has_no_candidates(sender, colleague, swap_date):
    colleague.create_feed()
    colleague.share_days(HUNDRED_DAYS)

    assert list_candidates(sender, swap_date) == []


def test_colleague_with_only_a_feed_is_no_candidate(sender, colleague):
    colleague.create_feed()
    colleague.upload_days(HUNDRED_DAYS).raise_for_status()

    assert list_candidates(sender) == []


def test_colleague_who_has_not_uploaded_the_date_is_no_candidate(sender, colleague):
    colleague.share_days({"2026-03-09": LATE_SHIFT})

    assert list_candidates(sender) == []


def test_worker_of_another_depot_is_no_candidate(sender, other_depot_worker):
    other_depot_worker.share_days(HUNDRED_DAYS)

    assert list_candidates(sender) == []


def test_user_is_not_their_own_candidate(sender):
    sender.share_days(HUNDRED_DAYS)

    assert list_candidates(sender) == []
