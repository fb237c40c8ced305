from datetime import timedelta
from functools import partial
from uuid import uuid4

from sqlalchemy import select, update

from tests.collaboration.factories import build_offer
from tests.collaboration.workers import run_in_parallel
from tests.responses import get_error
from turnout.clock import get_current_time
from turnout.idempotency.models import IdempotencyKey
from turnout.idempotency.service import purge_idempotency_keys


def test_lost_response_and_five_replays_make_one_offer(sender):
    offer_id = str(uuid4())

    responses = [sender.post_offer(key="offer", id=offer_id) for _ in range(6)]

    assert [response.json() for response in responses] == sender.list_offers() * 6


def test_simultaneous_replays_make_one_offer(sender):
    responses = run_in_parallel([partial(sender.post_offer, key="offer", id=str(uuid4()))] * 6)

    assert [response.json() for response in responses] == sender.list_offers() * 6


def test_replayed_acceptance_succeeds_without_a_second_swap(sender, recipient):
    offer = sender.create_offer()
    recipient.accept_offer(offer, key="acceptance")

    response = recipient.accept_offer(offer, key="acceptance")

    assert (response.status_code, len(recipient.list_accepted_swaps())) == (200, 1)


def test_replayed_offer_does_not_reopen_after_cancellation(sender):
    offer = sender.create_offer(key="offer")
    sender.cancel_offer(offer)

    assert sender.post_offer(key="offer", id=offer["id"]).json()["status"] == "cancelled"


def test_key_of_a_different_request_is_refused(sender):
    sender.create_offer(key="offer", date="2026-03-10")

    assert get_error(sender.post_offer(key="offer", date="2026-03-11")) == (422, "idempotency_key_reused")


def test_keys_are_separate_for_each_user(sender, colleague):
    sender.create_offer(key="offer")

    assert colleague.post_offer(key="offer").status_code == 201


def test_refused_request_does_not_consume_its_key(sender):
    sender.post_offer(key="offer", date="2026-03-01")

    assert sender.post_offer(key="offer").status_code == 201


def test_invalid_body_does_not_consume_its_key(sender):
    sender.post_offer(key="offer", kind="unknown")

    assert sender.post_offer(key="offer").status_code == 201


def test_write_without_a_key_is_refused(sender):
    assert get_error(sender.client.post("/swaps", json=build_offer())) == (422, "validation_error")


def test_purge_deletes_only_keys_over_180_days_old(sender, session):
    sender.create_offer(key="old", date="2026-03-10")
    sender.create_offer(key="recent", date="2026-03-11")
    session.execute(update(IdempotencyKey).filter_by(key="old").values(created_at=get_current_time() - timedelta(181)))

    purge_idempotency_keys(session)

    assert session.scalars(select(IdempotencyKey.key)).all() == ["recent"]
