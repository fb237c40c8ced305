from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select, update

from tests.responses import get_error
from turnout.accounts.auth_sessions import create_auth_session
from turnout.accounts.models import AuthSession
from turnout.accounts.service import purge_expired_credentials
from turnout.accounts.tokens import create_token
from turnout.clock import get_current_time


@pytest.fixture
def create_expiring_token(session, user):
    def create(remaining_time):
        auth_session = create_auth_session(session, user, "phone", None)
        auth_session.expires_at = get_current_time() + remaining_time
        session.commit()
        return create_token(auth_session)

    return create


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_existing_account_signs_in_without_a_code(log_in, user, get_me):
    token = log_in(user.email).json()["token"]

    assert get_me(token).json()["id"] == str(user.id)


def test_sign_ins_without_a_device_id_are_separate_auth_sessions(log_in, user, get_me):
    tokens = [log_in(user.email).json()["token"] for _ in range(2)]

    assert [get_me(token).status_code for token in tokens] == [200, 200]


def test_sign_in_replaces_only_the_auth_session_of_the_same_device(log_in, user, get_me):
    tokens = [log_in(user.email, deviceId=device_id).json()["token"] for device_id in ("phone", "tablet", "phone")]

    assert [get_me(token).status_code for token in tokens] == [401, 200, 200]


def test_sign_in_keeps_the_auth_session_of_another_user_on_the_same_device(log_in, user, create_user, get_me):
    token = log_in(user.email, deviceId="phone").json()["token"]

    log_in(create_user().email, deviceId="phone")

    assert get_me(token).status_code == 200


def test_email_ignores_case_and_surrounding_spaces(log_in, user):
    assert log_in(f" {user.email.upper()} ").status_code == 200


def test_incorrect_password_is_refused(log_in, user):
    assert get_error(log_in(user.email, "incorrect")) == (400, "invalid_credentials")


def test_unknown_email_gets_the_response_of_an_incorrect_password(log_in, user):
    assert log_in("unknown@example.com").json() == log_in(user.email, "incorrect").json()


def test_password_is_compared_beyond_72_bytes(log_in, create_user):
    user = create_user(password="x" * 72 + "a")

    assert log_in(user.email, "x" * 72 + "b").status_code == 400


def test_request_without_a_token_is_unauthorized(client):
    assert get_error(client.get("/me")) == (401, "unauthorized")


def test_token_signed_with_another_key_is_unauthorized(get_me, create_user_token, user):
    token = jwt.encode(read_claims(create_user_token(user)), jwt.Key.load("another key of at least 32 bytes", "HS256"))

    assert get_me(token).status_code == 401


def test_expired_token_is_unauthorized(get_me, create_expiring_token):
    assert get_me(create_expiring_token(timedelta(seconds=-1))).status_code == 401


def test_refresh_returns_a_token_with_a_full_lifetime(client, create_expiring_token):
    token = create_expiring_token(timedelta(hours=1))

    response = client.post("/refresh", headers={"Authorization": f"Bearer {token}"})

    assert read_claims(response.json()["token"])["exp"] > (get_current_time() + timedelta(days=89)).timestamp()


def test_previous_token_stays_valid_after_a_refresh(user_client):
    user_client.post("/refresh")

    assert user_client.get("/me").status_code == 200


def test_logout_revokes_the_token(user_client):
    user_client.post("/logout")

    assert user_client.get("/me").status_code == 401


def test_logout_keeps_other_phones_signed_in(user_client, create_client, user):
    create_client(user).post("/logout")

    assert user_client.get("/me").status_code == 200


def test_list_has_the_phones_of_the_user_and_marks_the_current_one(create_client, create_user, user):
    current_client = create_client(user, "Pixel 8")
    create_client(user, "iPhone 15")
    create_client(create_user(), "Galaxy S24")

    phones = current_client.get("/me/sessions").json()

    assert [(phone["deviceName"], phone["isCurrent"]) for phone in phones] == [("iPhone 15", False), ("Pixel 8", True)]


def test_revoked_phone_is_signed_out(user_client, create_client, user):
    lost_client = create_client(user)
    lost_id = lost_client.get("/me/sessions").json()[0]["id"]

    user_client.delete(f"/me/sessions/{lost_id}")

    assert lost_client.get("/me").status_code == 401


def test_phone_of_another_user_is_not_found(user_client, create_client, create_user):
    other_id = create_client(create_user()).get("/me/sessions").json()[0]["id"]

    assert get_error(user_client.delete(f"/me/sessions/{other_id}")) == (404, "not_found")


def test_purge_deletes_only_expired_auth_sessions(session, user, create_user_token):
    create_user_token(user, "expired")
    session.execute(update(AuthSession).values(expires_at=get_current_time()))
    create_user_token(user, "current")

    purge_expired_credentials(session)

    assert session.scalars(select(AuthSession.device_name)).all() == ["current"]
