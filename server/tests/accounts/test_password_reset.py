import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.responses import get_error
from turnout.accounts.models import PasswordResetCode
from turnout.accounts.password_reset import issue_reset_code
from turnout.accounts.service import deactivate_user
from turnout.clock import get_current_time
from turnout.mail.models import PendingEmail


@pytest.fixture
def request_code(client, session):
    def request(user):
        client.post("/password-reset", json={"email": user.email})
        body = session.scalar(select(PendingEmail.body).where(PendingEmail.recipient == user.email))
        return re.search(r"\w{4}-\w{4}-\w{4}", body).group()

    return request


@pytest.fixture
def confirm_reset(client):
    def post(user, code):
        body = {"email": user.email, "code": code, "newPassword": "new password", "deviceId": "phone"}
        return client.post("/password-reset/confirm", json=body)

    return post


def test_emailed_code_replaces_the_password(request_code, confirm_reset, log_in, user):
    confirm_reset(user, request_code(user))

    assert log_in(user.email, "new password").status_code == 200
    assert log_in(user.email, "correct horse").status_code == 400


def test_reset_signs_the_phone_in(request_code, confirm_reset, get_me, user):
    token = confirm_reset(user, request_code(user)).json()["token"]

    assert get_me(token).status_code == 200


def test_reset_revokes_existing_tokens(request_code, confirm_reset, user_client, user):
    confirm_reset(user, request_code(user))

    assert user_client.get("/me").status_code == 401


def test_code_works_once(request_code, confirm_reset, user):
    code = request_code(user)
    confirm_reset(user, code)

    assert get_error(confirm_reset(user, code)) == (400, "invalid_code")


def test_emailed_code_lasts_30_minutes(request_code, session, user):
    request_code(user)

    remaining_time = session.scalar(select(PasswordResetCode.expires_at)) - get_current_time()

    assert timedelta(minutes=29) < remaining_time <= timedelta(minutes=30)


def test_expired_code_is_invalid(confirm_reset, session, user):
    code = issue_reset_code(session, user, timedelta(0))
    session.commit()

    assert get_error(confirm_reset(user, code)) == (400, "invalid_code")


def test_code_of_another_user_is_invalid(request_code, confirm_reset, create_user, user):
    assert get_error(confirm_reset(user, request_code(create_user()))) == (400, "invalid_code")


def test_administrator_code_stays_valid_after_an_email_request(request_code, confirm_reset, session, user):
    code = issue_reset_code(session, user)
    session.commit()
    request_code(user)

    assert confirm_reset(user, code).status_code == 200


def test_reset_does_not_reactivate_an_account(request_code, confirm_reset, session, user):
    code = request_code(user)
    deactivate_user(session, user)
    session.commit()

    assert get_error(confirm_reset(user, code)) == (403, "account_deactivated")


def test_response_does_not_reveal_whether_the_account_exists(client, user):
    responses = [client.post("/password-reset", json={"email": email}) for email in (user.email, "none@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_unknown_address_gets_no_email(client, session):
    client.post("/password-reset", json={"email": "none@example.com"})

    assert session.scalar(select(PendingEmail)) is None
