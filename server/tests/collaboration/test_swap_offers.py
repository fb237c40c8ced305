"""Creating, listing, declining, cancelling and expiring offers."""

from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

import pytest

from tests.collaboration.factories import EARLY_SHIFT, OFFER_DATE, REST_DAY, build_holiday
from tests.collaboration.workers import list_errors, run_in_parallel
from tests.responses import get_error
from turnout.swaps.lifecycle import expire_offers, purge_offers


def test_offer_stores_the_senders_rotation(sender, recipient):
    sender.create_offer(recipientId=recipient.id)

    [offer] = recipient.list_offers()

    assert (offer["status"], offer["senderRotation"]) == ("open", EARLY_SHIFT)


def test_scope_tells_each_user_their_part(sender, recipient):
    sender.create_offer(date="2026-03-10")
    sender.create_offer(date="2026-03-11", recipientId=recipient.id)
    recipient.create_offer()

    assert [offer["scope"] for offer in recipient.list_offers()] == ["sent", "received", "depot"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"date": "2026-03-01"}, "offer_expired"),
        ({"date": "2028-03-02"}, "date_too_far"),
        ({"kind": "replacement", "rotation": REST_DAY}, "no_shift_to_replace"),
        ({"recipientId": str(uuid4())}, "invalid_recipient"),
    ],
)
def test_invalid_offer_is_refused_with_its_reason(sender, fields, expected_code):
    assert get_error(sender.post_offer(**fields)) == (422, expected_code)


def test_offer_to_oneself_is_refused(sender):
    assert get_error(sender.post_offer(recipientId=sender.id)) == (422, "invalid_recipient")


def test_offer_to_another_depot_is_refused(sender, other_depot_worker):
    assert get_error(sender.post_offer(recipientId=other_depot_worker.id)) == (422, "invalid_recipient")


def test_id_of_an_existing_offer_is_refused(sender, colleague):
    offer = sender.create_offer()

    assert get_error(colleague.post_offer(id=offer["id"])) == (409, "offer_id_conflict")


def test_simultaneous_offers_for_one_date_open_one(sender):
    responses = run_in_parallel([sender.post_offer] * 5)

    assert list_errors(responses) == [(409, "open_offer_exists")] * 4


def test_date_can_be_offered_again_after_cancellation(sender):
    sender.cancel_offer(sender.create_offer())

    assert sender.post_offer().status_code == 201


def test_offer_on_a_confirmed_holiday_is_refused(sender):
    sender.add_holiday(build_holiday(status="confirmed"))

    assert get_error(sender.post_offer()) == (422, "day_unavailable")


def test_offer_on_a_planned_holiday_is_allowed(sender):
    sender.add_holiday(build_holiday(status="planned"))

    assert sender.post_offer().status_code == 201


def test_offer_on_a_day_of_absence_is_refused(sender):
    sender.share_days({OFFER_DATE: None})

    assert get_error(sender.post_offer()) == (422, "day_unavailable")


def test_confirming_a_holiday_cancels_only_the_offers_within_it(sender):
    offers = [sender.create_offer(date=date) for date in ("2026-03-13", "2026-03-14")]

    sender.add_holiday(build_holiday(status="confirmed", endDate="2026-03-13"))

    assert [sender.get_offer(offer)["status"] for offer in offers] == ["cancelled", "open"]


def test_uploading_an_absence_cancels_the_offer_for_that_day(sender):
    offer = sender.create_offer()

    sender.share_days({OFFER_DATE: None})

    assert sender.get_offer(offer)["status"] == "cancelled"


def test_sender_cancels_an_open_offer(sender, recipient):
    offer = sender.create_offer(recipientId=recipient.id)

    sender.cancel_offer(offer)

    assert recipient.get_offer(offer)["status"] == "cancelled"


def test_accepted_offer_cannot_be_cancelled(sender, recipient):
    offer = sender.create_offer()
    recipient.accept_offer(offer)

    assert get_error(sender.cancel_offer(offer)) == (409, "offer_accepted")


def test_declining_an_addressed_offer_closes_it(sender, recipient):
    offer = sender.create_offer(recipientId=recipient.id)

    recipient.decline_offer(offer)

    assert sender.get_offer(offer)["status"] == "declined"


def test_declining_a_depot_wide_offer_hides_it_for_that_user_only(sender, recipient, colleague):
    offer = sender.create_offer()

    recipient.decline_offer(offer)

    assert recipient.list_offers() == []
    assert colleague.get_offer(offer)["status"] == "open"


def test_pages_cover_every_offer_once(sender):
    offer_ids = [sender.create_offer(date=f"2026-03-1{day}")["id"] for day in range(4)]

    first_page = sender.get_json("/swaps", limit=2)
    last_page = sender.get_json("/swaps", limit=2, cursor=first_page["nextCursor"])

    assert [offer["id"] for offer in first_page["items"] + last_page["items"]] == offer_ids[::-1]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("params", [{"status": "open"}, {"startDate": "2026-03-11"}])
def test_list_applies_its_filter(sender, params):
    sender.cancel_offer(sender.create_offer(date="2026-03-10"))
    offer = sender.create_offer(date="2026-03-11")

    assert sender.list_offers(**params) == [offer]


def test_expiry_follows_each_depots_time_zone(sender, create_worker, create_depot, session, set_depot_time):
    warsaw_worker = create_worker("Ewa Nowak", depot=create_depot(time_zone="Europe/Warsaw"))
    lisbon_offer, warsaw_offer = sender.create_offer(), warsaw_worker.create_offer()
    set_depot_time(datetime(2026, 3, 10, 23, 30, tzinfo=UTC))

    expire_offers(session)
    session.commit()

    assert sender.get_offer(lisbon_offer)["status"] == "open"
    assert warsaw_worker.get_offer(warsaw_offer)["status"] == "expired"


def test_purge_deletes_only_offers_over_a_year_old(sender, session, monkeypatch):
    sender.create_offer(date="2026-03-10")
    recent_offer = sender.create_offer(date="2026-03-11")
    monkeypatch.setattr("turnout.swaps.lifecycle.get_current_time", partial(datetime, 2027, 3, 11, tzinfo=UTC))

    purge_offers(session)
    session.commit()

    assert sender.list_offers() == [recent_offer]
