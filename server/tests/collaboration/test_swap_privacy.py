import pytest

from tests.collaboration.factories import build_holiday
from tests.responses import get_error


@pytest.fixture(params=["colleague", "other_depot_worker"])
def uninvolved_worker(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def addressed_offer(sender, recipient):
    return sender.create_offer(recipientId=recipient.id)


def test_addressed_offer_is_not_listed_for_others(addressed_offer, uninvolved_worker):
    assert uninvolved_worker.list_offers() == []


def test_addressed_offer_cannot_be_read_by_others(addressed_offer, uninvolved_worker):
    assert uninvolved_worker.client.get(f"/swaps/{addressed_offer['id']}").status_code == 404


def test_addressed_offer_cannot_be_declined_by_others(addressed_offer, uninvolved_worker):
    assert uninvolved_worker.decline_offer(addressed_offer).status_code == 404


def test_addressed_offer_cannot_be_accepted_by_another_colleague(addressed_offer, colleague):
    assert get_error(colleague.accept_offer(addressed_offer)) == (404, "not_found")


def test_offer_cannot_be_cancelled_by_others(sender, uninvolved_worker):
    assert uninvolved_worker.cancel_offer(sender.create_offer()).status_code == 404


def test_accepted_swap_is_not_listed_for_others(sender, recipient, uninvolved_worker):
    recipient.accept_offer(sender.create_offer()).raise_for_status()

    assert uninvolved_worker.list_accepted_swaps() == []


def test_depot_wide_offer_is_not_listed_in_another_depot(sender, other_depot_worker):
    sender.create_offer()

    assert other_depot_worker.list_offers() == []


def test_depot_wide_offer_cannot_be_declined_from_another_depot(sender, other_depot_worker):
    assert other_depot_worker.decline_offer(sender.create_offer()).status_code == 404


def test_colleague_does_not_see_who_accepted_a_depot_wide_offer(sender, recipient, colleague):
    recipient.accept_offer(sender.create_offer())

    [offer] = colleague.list_offers()

    assert (offer["status"], offer["recipient"], offer["recipientRotation"]) == ("accepted", None, None)


def test_offer_does_not_disclose_the_recipients_private_holiday(sender, recipient):
    recipient.add_holiday(build_holiday(status="confirmed"))

    assert sender.post_offer(recipientId=recipient.id).status_code == 201
