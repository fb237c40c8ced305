import pytest

from tests.responses import get_error
from turnout.accounts.service import deactivate_user, move_user


@pytest.fixture(params=["move", "deactivate"])
def remove_from_depot(request, session, create_depot):
    def remove(worker):
        if request.param == "move":
            move_user(session, worker.user, create_depot())
        else:
            deactivate_user(session, worker.user)
        session.commit()

    return remove


def test_open_offer_of_a_sender_who_leaves_is_cancelled(sender, colleague, remove_from_depot):
    offer = sender.create_offer()

    remove_from_depot(sender)

    assert colleague.get_offer(offer)["status"] == "cancelled"


def test_open_offer_to_a_recipient_who_leaves_is_cancelled(sender, recipient, remove_from_depot):
    offer = sender.create_offer(recipientId=recipient.id)

    remove_from_depot(recipient)

    assert sender.get_offer(offer)["status"] == "cancelled"


def test_accepted_offer_of_a_sender_who_leaves_stays_accepted(sender, recipient, remove_from_depot):
    offer = sender.create_offer()
    recipient.accept_offer(offer)

    remove_from_depot(sender)

    assert recipient.get_offer(offer)["status"] == "accepted"


def test_move_to_the_same_depot_keeps_open_offers(sender, session, depot):
    offer = sender.create_offer()

    move_user(session, sender.user, depot)
    session.commit()

    assert sender.get_offer(offer)["status"] == "open"


def test_acceptance_after_the_sender_moved_is_cross_depot(sender, recipient, session, create_depot):
    offer = sender.create_offer()
    move_user(session, sender.user, create_depot())
    session.commit()

    assert get_error(recipient.accept_offer(offer)) == (422, "cross_depot")
