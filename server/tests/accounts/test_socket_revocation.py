import pytest
from fastapi import WebSocketDisconnect

from turnout.accounts.password_reset import issue_reset_code, reset_password
from turnout.accounts.service import deactivate_user, delete_user
from turnout.websocket.router import UNAUTHORIZED_CLOSE_CODE


@pytest.fixture
def token(create_user_token, user):
    return create_user_token(user)


@pytest.fixture
def socket(client, token):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "authenticate", "token": token})
        socket.receive_json()
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect_info:
        socket.receive_json()
    return disconnect_info.value.code


def test_logout_closes_the_socket(socket, client, token):
    client.post("/logout", headers={"Authorization": f"Bearer {token}"})

    assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


def test_password_reset_closes_the_socket(socket, session, user):
    reset_password(session, email=user.email, code=issue_reset_code(session, user), new_password="new password")
    session.commit()

    assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


def test_deactivation_closes_the_socket(socket, session, user):
    deactivate_user(session, user)
    session.commit()

    assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


def test_account_deletion_closes_the_socket(socket, session, user):
    delete_user(session, user)

    assert receive_close_code(socket) == UNAUTHORIZED_CLOSE_CODE
