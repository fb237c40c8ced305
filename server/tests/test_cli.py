import shlex
import sys
from typing import NamedTuple

import pytest

from turnout.cli import main

ACCOUNT_FIELDS = {"name": "Rita Sousa", "email": "rita@example.com", "password": "correct horse", "deviceId": "phone"}
CREATE_DEPOT = "depots create Central --time-zone Europe/Lisbon --country pt --currency eur"


class CommandResult(NamedTuple):
    output: str
    error: str | None


@pytest.fixture
def run_command(session, monkeypatch, capsys):
    def run(arguments):
        monkeypatch.setattr(sys, "argv", ["turnout", *shlex.split(arguments)])
        with pytest.raises(SystemExit) as exit_info:
            main()
        return CommandResult(capsys.readouterr().out.strip(), exit_info.value.code or None)

    return run


def test_created_depot_is_listed(run_command):
    depot_id = run_command(CREATE_DEPOT).output

    assert run_command("depots list").output == f"{depot_id}\tCentral\tEurope/Lisbon\tPT\tEUR"


def test_duplicate_depot_name_is_refused(run_command, create_depot):
    create_depot(name="CENTRAL")

    assert run_command(CREATE_DEPOT).error == "A depot named 'Central' already exists"


@pytest.mark.parametrize(
    ("option", "expected"),
    [
        ("--time-zone Lisbon", "'Lisbon'"),
        ("--time-zone localtime", "'localtime'"),
        ("--time-zone Factory", "'Factory'"),
        ("--country XX", "'XX'"),
        ("--country GB", "ENG (England), WLS (Wales), SCT (Scotland) or NIR (Northern Ireland)"),
        ("--subdivision X", "'X'"),
        ("--currency E", "currency"),
    ],
)
def test_invalid_depot_field_is_named(run_command, option, expected):
    assert expected in run_command(f"{CREATE_DEPOT} {option}").error


def test_depot_in_england_has_easter_monday(run_command):
    run_command(f"{CREATE_DEPOT} --country GB --subdivision ENG")

    assert "2026-04-06\tEaster Monday" in run_command("public-holidays list 2026 --depot Central").output


def test_added_public_holiday_is_listed(run_command, depot):
    run_command(f"public-holidays add 2026-10-28 'Railway Day' --depot {depot.id}")

    assert "2026-10-28\tRailway Day" in run_command(f"public-holidays list 2026 --depot {depot.id}").output


def test_removed_public_holiday_is_not_listed(run_command, depot):
    run_command(f"public-holidays add 2026-10-28 'Railway Day' --depot {depot.id}")

    run_command(f"public-holidays remove 2026-10-28 --depot {depot.id}")

    assert "Railway Day" not in run_command(f"public-holidays list 2026 --depot {depot.id}").output


def test_issued_code_activates_an_account(run_command, client, create_depot):
    create_depot(name="Central")

    code = run_command("codes issue --depot central --valid-days 1").output

    assert client.post("/activate", json=ACCOUNT_FIELDS | {"code": code}).json()["user"]["depot"]["name"] == "Central"


def test_batch_has_distinct_codes(run_command, depot):
    assert len(set(run_command(f"codes issue --depot {depot.id} --count 25").output.splitlines())) == 25


def test_unknown_depot_is_named(run_command):
    assert run_command("codes issue --depot Nowhere").error == "No depot has the name or id 'Nowhere'"


def test_revoked_code_is_invalid(run_command, client, depot):
    code = run_command(f"codes issue --depot {depot.id}").output

    run_command(f"codes revoke {code}")

    assert client.post("/activate", json=ACCOUNT_FIELDS | {"code": code}).status_code == 400


def test_reset_code_sets_a_new_password(run_command, client, user):
    code = run_command(f"workers reset-code {user.email}").output
    body = {"email": user.email, "code": code, "newPassword": "new password", "deviceId": "phone"}

    assert client.post("/password-reset/confirm", json=body).status_code == 200
