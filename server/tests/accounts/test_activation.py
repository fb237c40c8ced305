import json
import math
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select, text

from tests.responses import get_error
from turnout.accounts.activation import lock_unused_code, revoke_activation_code
from turnout.accounts.codes import ALPHABET, generate_code, hash_code
from turnout.accounts.models import User
from turnout.clock import get_current_time


def test_activation_creates_the_account_in_the_depot_of_the_code(activate, issue_code, depot):
    user = activate(issue_code()).json()["user"]

    assert user == {
        "id": user["id"],
        "name": "Rita Sousa",
        "email": "rita@example.com",
        "initials": "RS",
        "depot": {
            "id": str(depot.id),
            "name": depot.name,
            "timeZone": "Europe/Lisbon",
            "country": "PT",
            "currency": "EUR",
        },
    }


def test_activation_returns_a_valid_token(activate, issue_code, get_me):
    token = activate(issue_code()).json()["token"]

    assert get_me(token).json()["email"] == "rita@example.com"


def test_request_cannot_choose_the_depot(activate, issue_code, depot, create_depot):
    response = activate(issue_code(), depotId=str(create_depot().id))

    assert response.json()["user"]["depot"]["id"] == str(depot.id)


@pytest.mark.parametrize("code", ["AAAA-BBBB-CCCC", "", "çódigo"])
def test_unknown_code_is_invalid(activate, code):
    response = activate(code)

    assert (response.status_code, response.json()) == (400, {"code": "invalid_code", "detail": "Invalid code"})


def test_expired_code_is_invalid(activate, issue_code):
    code = issue_code(expires_at=get_current_time() - timedelta(seconds=1))

    assert get_error(activate(code)) == (400, "invalid_code")


def test_revoked_code_is_invalid(activate, issue_code, session):
    code = issue_code()
    revoke_activation_code(lock_unused_code(session, code))
    session.commit()

    assert get_error(activate(code)) == (400, "invalid_code")


def test_used_code_is_a_conflict(activate, issue_code):
    code = issue_code()
    activate(code)

    assert get_error(activate(code, email="other@example.com")) == (409, "code_already_used")


@pytest.mark.parametrize("separator", ["", " ", " - ", "\N{EN DASH}"])
def test_code_ignores_case_spaces_and_hyphens(activate, issue_code, separator):
    code = issue_code().lower().replace("-", separator)

    assert activate(f" {code} ").status_code == 200


def test_letters_that_resemble_digits_match_the_digits(database):
    assert hash_code("OIL") == hash_code("011")


def test_code_has_60_bits():
    assert len(generate_code().replace("-", "")) * math.log2(len(ALPHABET)) >= 60


def test_code_is_not_stored_in_plain_text(issue_code, session):
    code = issue_code()

    stored_row = session.scalar(text("SELECT activation_codes::text FROM activation_codes"))

    assert code.replace("-", "") not in stored_row.replace("-", "")


def test_ten_simultaneous_requests_create_one_account(activate, issue_code, session):
    code = issue_code()

    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(lambda index: activate(code, email=f"user{index}@example.com"), range(10)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9
    assert session.scalar(select(func.count(User.id))) == 1


def test_duplicate_email_is_a_conflict_in_any_case(activate, issue_code, user):
    assert get_error(activate(issue_code(), email=user.email.upper())) == (409, "email_already_used")


def test_duplicate_email_leaves_the_code_unused(activate, issue_code, user):
    code = issue_code()
    activate(code, email=user.email)

    assert activate(code).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", "  "), ("name", "Ri\x00ta"), ("email", "rita"), ("password", "short"), ("deviceId", "")],
)
def test_invalid_field_is_named(activate, issue_code, field, value):
    response = activate(issue_code(), **{field: value})

    assert get_error(response) == (422, "validation_error")
    assert response.json()["detail"].startswith(f"body.{field}: ")


def test_unpaired_surrogate_is_refused(client):
    body = json.dumps({"email": "rita@example.com", "password": "\ud800", "deviceId": "phone"})

    response = client.post("/login", content=body, headers={"Content-Type": "application/json"})

    assert get_error(response) == (422, "validation_error")


@pytest.mark.parametrize(("name", "expected"), [("Alex J. Morgan", "AM"), ("álvaro", "Á"), ("Ana  da Silva", "AS")])
def test_initials_come_from_the_first_and_last_word(name, expected):
    assert User(name=name).initials == expected
