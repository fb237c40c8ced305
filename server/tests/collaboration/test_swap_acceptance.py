from datetime import UTC, datetime
from functools import partial

import pytest
from sqlalchemy import delete

from tests.collaboration.factories import EARLY_SHIFT, LATE_SHIFT, OFFER_DATE, REST_DAY, SPARE_DAY, build_holiday
from tests.collaboration.workers import list_errors, run_in_parallel
from tests.responses import get_error
from turnout.accounts.models import User
from turnout.swaps.lifecycle import purge_offers


def list_new_rotations(worker):
    return [swap["newRotation"] for swap in worker.list_accepted_swaps()]


def test_acceptance_stores_the_recipients_rotation(sender, recipient):
    offer = sender.create_offer()

    recipient.accept_offer(offer, rotation=LATE_SHIFT)

    accepted_offer = sender.get_offer(offer)
    assert (accepted_offer["status"], accepted_offer["recipientRotation"]) == ("accepted", LATE_SHIFT)


def test_swap_exchanges_the_two_rotations(sender, recipient):
    recipient.accept_offer(sender.create_offer(rotation=EARLY_SHIFT), rotation=LATE_SHIFT)

    assert (list_new_rotations(sender), list_new_rotations(recipient)) == ([LATE_SHIFT], [EARLY_SHIFT])


@pytest.mark.parametrize("rotation", [REST_DAY, SPARE_DAY])
def test_replacement_gives_the_recipient_the_shift_and_the_sender_a_rest_day(sender, recipient, rotation):
    recipient.accept_offer(sender.create_offer(kind="replacement"), rotation=rotation)

    assert (list_new_rotations(sender), list_new_rotations(recipient)) == ([None], [EARLY_SHIFT])


def test_recipient_with_a_timed_shift_cannot_accept_a_replacement(sender, recipient):
    response = recipient.accept_offer(sender.create_offer(kind="replacement"), rotation=LATE_SHIFT)

    assert get_error(response) == (422, "recipient_has_shift")


def test_acceptance_on_a_confirmed_holiday_is_refused(sender, recipient):
    recipient.add_holiday(build_holiday(status="confirmed"))

    assert get_error(recipient.accept_offer(sender.create_offer())) == (422, "day_unavailable")


def test_acceptance_on_a_day_of_absence_is_refused(sender, recipient):
    recipient.share_days({OFFER_DATE: None})

    assert get_error(recipient.accept_offer(sender.create_offer())) == (422, "day_unavailable")


def test_sender_cannot_accept(sender):
    assert get_error(sender.accept_offer(sender.create_offer())) == (422, "own_offer")


def test_cancelled_offer_cannot_be_accepted(sender, recipient):
    offer = sender.create_offer()
    sender.cancel_offer(offer)

    assert get_error(recipient.accept_offer(offer)) == (409, "offer_cancelled")


def test_declined_offer_cannot_be_accepted(sender, recipient):
    offer = sender.create_offer(recipientId=recipient.id)
    recipient.decline_offer(offer)

    assert get_error(recipient.accept_offer(offer)) == (409, "offer_declined")


def test_cross_depot_acceptance_is_refused(sender, other_depot_worker):
    assert get_error(other_depot_worker.accept_offer(sender.create_offer())) == (422, "cross_depot")


def test_acceptance_is_refused_after_the_sender_moves_to_another_depot(sender, recipient, create_depot, session):
    offer = sender.create_offer(recipientId=recipient.id)
    sender.user.depot = create_depot()
    session.commit()

    assert get_error(recipient.accept_offer(offer)) == (422, "cross_depot")


# Lisbon is one hour ahead of UTC in July.
@pytest.mark.parametrize(
    ("instant", "expected_errors"),
    [
        (datetime(2026, 7, 10, 22, 59, tzinfo=UTC), []),
        (datetime(2026, 7, 10, 23, 0, tzinfo=UTC), [(422, "offer_expired")]),
    ],
)
def test_acceptance_ends_at_the_depots_midnight(sender, recipient, set_depot_time, instant, expected_errors):
    offer = sender.create_offer(date="2026-07-10")
    set_depot_time(instant)

    assert list_errors([recipient.accept_offer(offer)]) == expected_errors


def test_one_of_twenty_simultaneous_acceptances_succeeds(sender, create_worker):
    workers = [create_worker("Alex Morgan") for _ in range(20)]
    offer = sender.create_offer()

    responses = run_in_parallel([partial(worker.accept_offer, offer) for worker in workers])

    assert list_errors(responses) == [(409, "offer_accepted")] * 19
    assert len(sender.list_accepted_swaps()) == 1


def test_one_of_a_simultaneous_acceptance_and_cancellation_succeeds(sender, recipient):
    offer = sender.create_offer()

    responses = run_in_parallel([partial(recipient.accept_offer, offer), partial(sender.cancel_offer, offer)])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_two_users_who_simultaneously_accept_each_others_offer_swap_once(sender, recipient):
    offers = sender.create_offer(), recipient.create_offer()

    responses = run_in_parallel([partial(recipient.accept_offer, offers[0]), partial(sender.accept_offer, offers[1])])

    assert list_errors(responses) == [(409, "offer_cancelled")]


def test_one_shift_cannot_be_given_to_two_senders(sender, recipient, colleague):
    offers = [sender.create_offer(), colleague.create_offer()]

    responses = run_in_parallel([partial(recipient.accept_offer, offer) for offer in offers])

    assert list_errors(responses) == [(409, "day_already_swapped")]


def test_swapped_day_cannot_be_offered_before_the_phone_applies_the_swap(sender, recipient):
    recipient.accept_offer(sender.create_offer())

    assert get_error(sender.post_offer(lastSwapSequence=0)) == (409, "day_already_swapped")


def test_swapped_day_can_be_offered_after_the_phone_applies_the_swap(sender, recipient):
    recipient.accept_offer(sender.create_offer())
    [swap] = sender.list_accepted_swaps()

    assert sender.post_offer(rotation=swap["newRotation"], lastSwapSequence=swap["sequence"]).status_code == 201


def test_acceptance_cancels_the_recipients_own_offer_for_that_day(sender, recipient):
    own_offer = recipient.create_offer()

    recipient.accept_offer(sender.create_offer())

    assert recipient.get_offer(own_offer)["status"] == "cancelled"


def test_sender_offline_for_three_days_fetches_exactly_one_swap(sender, recipient, set_depot_time):
    offer = sender.create_offer(date="2026-03-03")
    recipient.accept_offer(offer)
    set_depot_time(datetime(2026, 3, 5, 12, tzinfo=UTC))

    assert [swap["offerId"] for swap in sender.list_accepted_swaps()] == [offer["id"]]


def test_accepted_swaps_are_paged_in_order_of_acceptance(sender, recipient):
    offers = [sender.create_offer(date=f"2026-03-1{day}") for day in range(3)][::-1]
    for offer in offers:
        recipient.accept_offer(offer)

    first_page = sender.get_json("/swaps/accepted", limit=2)
    last_page = sender.get_json("/swaps/accepted", limit=2, afterSequence=first_page["items"][-1]["sequence"])

    assert [swap["offerId"] for swap in first_page["items"] + last_page["items"]] == [offer["id"] for offer in offers]
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


def test_accepted_swap_outlives_the_purge_of_its_offer(sender, recipient, session, monkeypatch):
    recipient.accept_offer(sender.create_offer())
    monkeypatch.setattr("turnout.swaps.lifecycle.get_current_time", partial(datetime, 2030, 1, 1, tzinfo=UTC))

    purge_offers(session)
    session.commit()

    assert list_new_rotations(sender) == [LATE_SHIFT]


def test_accepted_swap_outlives_the_colleagues_account(sender, recipient, session):
    recipient.accept_offer(sender.create_offer())

    session.execute(delete(User).filter_by(id=recipient.user.id))
    session.commit()

    assert [(swap["colleague"], swap["newRotation"]) for swap in sender.list_accepted_swaps()] == [(None, LATE_SHIFT)]
