from contextlib import ExitStack

import pytest
from sqlalchemy import delete, text
from starlette.websockets import WebSocketDisconnect

from tests.collaboration.factories import build_holiday, build_holiday_deletion, build_holiday_edit
from turnout.accounts.models import AuthSession
from turnout.websocket.publisher import Notification, publish_notifications, revalidate_sockets
from turnout.websocket.schemas import SwapChangedEvent

SENTINEL_EVENT = {"type": "swapChanged", "offerId": "00000000-0000-0000-0000-000000000000"}
HOLIDAYS_EVENT = {"type": "holidaysChanged"}
DEPOT_HOLIDAYS_EVENT = {"type": "depotHolidaysChanged"}


@pytest.fixture
def open_socket(client):
    with ExitStack() as stack:

        def open_authenticated_socket(token):
            socket = stack.enter_context(client.websocket_connect("/ws"))
            socket.send_json({"type": "authenticate", "token": token})
            assert socket.receive_json() == {"type": "ready"}
            return socket

        yield open_authenticated_socket


@pytest.fixture
def record_events(open_socket, session):
    """Open a socket, and return a function that lists its events so far. A sentinel event marks their end."""

    def record(worker):
        socket = open_socket(worker.token)

        def list_events():
            sentinel = SwapChangedEvent.model_validate(SENTINEL_EVENT)
            publish_notifications(session, [Notification(user_ids=[worker.user.id], event=sentinel)])
            session.commit()
            return list(iter(socket.receive_json, SENTINEL_EVENT))

        return list_events

    return record


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnection:
        socket.receive_json()
    return disconnection.value.code


def build_swap_event(offer):
    return {"type": "swapChanged", "offerId": offer["id"]}


@pytest.mark.parametrize(
    ("first_message", "expected_code"),
    [('{"type": "authenticate", "token": "invalid"}', 4401), ('{"type": "ping"}', 1008), ("not JSON", 1008)],
)
def test_socket_closes_unless_the_first_message_authenticates(client, first_message, expected_code):
    with client.websocket_connect("/ws") as socket:
        socket.send_text(first_message)

        assert receive_close_code(socket) == expected_code


def test_silent_socket_closes_after_the_handshake_timeout(client, monkeypatch):
    monkeypatch.setattr("turnout.websocket.router.HANDSHAKE_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/ws") as socket:
        assert receive_close_code(socket) == 1008


def test_ping_is_answered(open_socket, sender):
    socket = open_socket(sender.token)

    socket.send_json({"type": "ping"})

    assert socket.receive_json() == {"type": "pong"}


def test_addressed_offer_reaches_only_its_two_users(record_events, sender, recipient, colleague, other_depot_worker):
    recordings = [record_events(worker) for worker in (sender, recipient, colleague, other_depot_worker)]

    event = build_swap_event(sender.create_offer(recipientId=recipient.id))

    assert [list_events() for list_events in recordings] == [[event], [event], [], []]


def test_depot_wide_offer_reaches_each_member_of_its_depot_once(record_events, sender, colleague, other_depot_worker):
    recordings = [record_events(worker) for worker in (sender, colleague, other_depot_worker)]

    event = build_swap_event(sender.create_offer())

    assert [list_events() for list_events in recordings] == [[event], [event], []]


@pytest.mark.parametrize("action", ["accept_offer", "decline_offer"])
def test_answer_reaches_the_sender_and_no_colleague(record_events, sender, recipient, colleague, action):
    recordings = [record_events(worker) for worker in (sender, colleague)]
    offer = sender.create_offer(recipientId=recipient.id)

    getattr(recipient, action)(offer)

    assert [list_events() for list_events in recordings] == [[build_swap_event(offer)] * 2, []]


def test_declining_a_depot_wide_offer_does_not_reach_the_sender(record_events, sender, recipient):
    list_events = record_events(sender)
    offer = sender.create_offer()

    recipient.decline_offer(offer)

    assert list_events() == [build_swap_event(offer)]


def test_refused_write_publishes_nothing(record_events, sender):
    list_events = record_events(sender)

    sender.put_holidays(build_holiday(), build_holiday_edit(build_holiday()))

    assert list_events() == []


def test_private_holiday_reaches_only_its_owner(record_events, sender, colleague):
    recordings = [record_events(worker) for worker in (sender, colleague)]

    sender.add_holiday(build_holiday())

    assert [list_events() for list_events in recordings] == [[HOLIDAYS_EVENT], []]


def test_shared_holiday_reaches_only_its_depot(record_events, sender, colleague, other_depot_worker):
    recordings = [record_events(worker) for worker in (colleague, other_depot_worker)]

    sender.add_holiday(build_holiday(sharedWithDepot=True))

    assert [list_events() for list_events in recordings] == [[DEPOT_HOLIDAYS_EVENT], []]


def test_deleting_a_shared_holiday_reaches_the_depot(record_events, sender, colleague):
    list_events = record_events(colleague)
    holiday = sender.add_holiday(build_holiday(sharedWithDepot=True))

    sender.put_holidays(deletions=[build_holiday_deletion(holiday)])

    assert list_events() == [DEPOT_HOLIDAYS_EVENT] * 2


def test_signing_out_closes_the_socket(open_socket, sender):
    socket = open_socket(sender.token)

    sender.client.post("/logout")

    assert receive_close_code(socket) == 4401


def test_signing_out_on_another_phone_keeps_the_socket(record_events, sender, create_client):
    list_events = record_events(sender)

    create_client(sender.user).post("/logout").raise_for_status()

    assert list_events() == []


def test_deleting_the_account_closes_the_socket(open_socket, sender):
    socket = open_socket(sender.token)

    sender.client.post("/me/delete", json={"password": "correct horse"}).raise_for_status()

    assert receive_close_code(socket) == 4401


def test_moving_to_another_depot_closes_the_socket(open_socket, sender, create_depot, session):
    socket = open_socket(sender.token)

    sender.user.depot = create_depot()
    revalidate_sockets(session, sender.user.id)
    session.commit()

    assert receive_close_code(socket) == 1012


def test_periodic_revalidation_detects_an_unannounced_revocation(open_socket, sender, session, monkeypatch):
    monkeypatch.setattr("turnout.websocket.router.REVALIDATION_INTERVAL_SECONDS", 0.01)
    socket = open_socket(sender.token)

    session.execute(delete(AuthSession))
    session.commit()

    assert receive_close_code(socket) == 4401


def terminate_listener(session):
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = 'turnout-listener'"
        )
    )


def test_losing_the_listener_tells_clients_to_reconnect(open_socket, sender, session):
    socket = open_socket(sender.token)

    terminate_listener(session)

    assert receive_close_code(socket) == 1012


def test_events_resume_after_the_listener_reconnects(open_socket, record_events, sender, session):
    socket = open_socket(sender.token)
    terminate_listener(session)
    receive_close_code(socket)
    list_events = record_events(sender)

    offer = sender.create_offer()

    assert list_events() == [build_swap_event(offer)]
