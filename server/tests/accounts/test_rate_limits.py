from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from tests.responses import get_error
from turnout.accounts.models import RateLimitEvent
from turnout.accounts.rate_limits import MAX_ATTEMPTS_PER_ADDRESS, MAX_ATTEMPTS_PER_EMAIL
from turnout.clock import get_current_time

INVALID_FIELDS = {
    "code": "invalid",
    "name": "Rita Sousa",
    "email": "rita@example.com",
    "password": "incorrect",
    "newPassword": "new password",
    "currentPassword": "incorrect",
    "deviceId": "phone",
}


@pytest.fixture
def blocked_user(log_in, user):
    for _ in range(MAX_ATTEMPTS_PER_EMAIL):
        log_in(user.email, "incorrect")
    return user


@pytest.fixture
def blocked_address(log_in):
    for index in range(MAX_ATTEMPTS_PER_ADDRESS):
        log_in(f"unknown{index}@example.com")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/activate"),
        ("POST", "/login"),
        ("POST", "/password-reset"),
        ("POST", "/password-reset/confirm"),
        ("PUT", "/me/password"),
        ("POST", "/me/delete"),
    ],
)
def test_repeated_failures_are_limited(user_client, method, path):
    for _ in range(MAX_ATTEMPTS_PER_EMAIL):
        user_client.request(method, path, json=INVALID_FIELDS)

    assert get_error(user_client.request(method, path, json=INVALID_FIELDS)) == (429, "too_many_attempts")


def test_correct_password_is_refused_while_the_account_is_limited(log_in, blocked_user):
    assert log_in(blocked_user.email).status_code == 429


def test_refusal_states_when_to_retry(log_in, blocked_user):
    assert 0 < int(log_in(blocked_user.email).headers["Retry-After"]) <= 900


def test_colleague_of_a_limited_account_signs_in(log_in, blocked_user, create_user):
    assert log_in(create_user().email).status_code == 200


def test_limit_ends_when_the_failures_expire(log_in, blocked_user, session):
    session.execute(update(RateLimitEvent).values(expires_at=get_current_time()))
    session.commit()

    assert log_in(blocked_user.email).status_code == 200


def test_failures_across_accounts_limit_the_address(log_in, blocked_address, user):
    assert log_in(user.email).status_code == 429


def test_limited_address_does_not_affect_another(app, blocked_address, user):
    other_client = TestClient(app, client=("192.0.2.1", 50000))

    response = other_client.post("/login", json={"email": user.email, "password": "correct horse", "deviceId": "phone"})

    assert response.status_code == 200


def test_successes_do_not_count(log_in, user):
    status_codes = {log_in(user.email).status_code for _ in range(MAX_ATTEMPTS_PER_ADDRESS + 1)}

    assert status_codes == {200}


def test_parallel_failures_cannot_exceed_the_limit(log_in, user):
    with ThreadPoolExecutor(20) as executor:
        status_codes = list(executor.map(lambda _: log_in(user.email, "incorrect").status_code, range(20)))

    assert status_codes.count(400) == MAX_ATTEMPTS_PER_EMAIL
