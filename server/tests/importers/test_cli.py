import json
import subprocess
import sys

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from tests.importers.files import GTFS_FILES, build_csv, build_day_rows, build_grid, build_zip
from turnout.cli import create_cli
from turnout.schedules.models import PublishedVersion

CODES_FILE = build_csv("kind,code,label", "absence,SL,Sick leave")


def write_file(directory, name, content):
    path = directory / name
    path.write_bytes(content)
    return str(path)


def run_without_settings(*arguments, python_options=()):
    command = [sys.executable, *python_options, "-c", "from turnout.cli import main; main()", *arguments]
    return subprocess.run(command, env={}, capture_output=True, text=True, check=False)


def run_command(*arguments):
    return CliRunner().invoke(create_cli(), arguments, catch_exceptions=False).stdout


def test_schedules_validate_prints_json_without_settings(tmp_path):
    result = run_without_settings("schedules", "validate", write_file(tmp_path, "a.csv", build_grid(week_count=2)))

    roster = json.loads(result.stdout)
    assert (roster["weekCount"], roster["weekStartsOn"], len(roster["templates"])) == (2, "monday", 14)


def test_schedules_validate_does_not_load_the_database_library(tmp_path):
    path = write_file(tmp_path, "a.csv", build_grid())

    result = run_without_settings("schedules", "validate", path, python_options=["-X", "importtime"])

    assert result.returncode == 0
    assert "sqlalchemy" not in result.stderr


def test_schedules_validate_exits_with_the_errors(tmp_path):
    result = run_without_settings("schedules", "validate", write_file(tmp_path, "a.csv", build_grid("early")))

    assert (result.returncode, result.stdout) == (1, "")
    assert result.stderr.startswith('row 2, column "Mon": "early" is not a shift.')


def test_timetables_validate_prints_counts_without_settings(tmp_path):
    result = run_without_settings("timetables", "validate", write_file(tmp_path, "a.zip", build_zip(GTFS_FILES)))

    assert json.loads(result.stdout) == {"trainCount": 1, "tripCount": 1, "stopTimeCount": 3}


def test_reference_validate_prints_the_rows(tmp_path):
    output = run_command("reference", "validate", "codes", write_file(tmp_path, "a.csv", CODES_FILE))

    assert json.loads(output) == {"items": [{"kind": "absence", "code": "SL", "label": "Sick leave"}]}


def test_imported_schedule_is_listed(tmp_path, depot):
    path = write_file(tmp_path, "a.csv", build_grid(week_count=2))

    run_command("schedules", "import", path, "--depot", depot.name, "--name", "Drivers A")

    assert f"{depot.name}\tDrivers A\t2 weeks\tversion 1" in run_command("schedules", "list")


@pytest.mark.parametrize(("options", "expected"), [([], "sunday"), (["--week-starts-on", "monday"], "monday")])
def test_new_version_keeps_the_week_start_unless_one_is_given(tmp_path, session, depot, options, expected):
    command = ["schedules", "import", "--depot", depot.name, "--name", "Drivers A"]
    run_command(*command, write_file(tmp_path, "a.csv", build_day_rows("RD")), "--week-starts-on", "sunday")

    run_command(*command, write_file(tmp_path, "b.csv", build_day_rows("SPARE")), *options)

    assert session.scalar(select(PublishedVersion.week_starts_on).filter_by(version=2)) == expected


def test_dry_run_publishes_nothing(tmp_path, depot):
    path = write_file(tmp_path, "a.csv", build_grid())

    run_command("schedules", "import", path, "--depot", depot.name, "--name", "Drivers A", "--dry-run")

    assert run_command("schedules", "list") == ""


def test_imported_timetable_is_served(tmp_path, user_client):
    run_command("timetables", "import", write_file(tmp_path, "a.zip", build_zip(GTFS_FILES)))

    assert user_client.get("/reference/timetables").json()["trips"][0]["trainNumber"] == "0529"


def test_imported_codes_are_served(tmp_path, user_client):
    run_command("reference", "import", "codes", write_file(tmp_path, "a.csv", CODES_FILE))

    assert user_client.get("/reference/codes").json()["items"][0]["code"] == "SL"
