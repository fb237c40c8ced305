import io
from concurrent.futures import ThreadPoolExecutor

import pytest
from alembic import command

from turnout.main import create_app
from turnout.migration import get_alembic_config
from turnout.openapi import OPENAPI_PATH, render_openapi_document


def test_health_succeeds_when_the_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_more_parallel_requests_than_threads_and_connections_all_succeed(client, user_client):
    with ThreadPoolExecutor(100) as executor:
        responses = list(executor.map(lambda _: client.get("/depots", headers=user_client.headers), range(100)))

    assert {response.status_code for response in responses} == {200}


def test_unknown_path_has_an_error_code(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_has_an_error_code(client):
    response = client.post("/health")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


def test_body_over_one_megabyte_is_refused_with_the_limit(client):
    response = client.post("/login", json={"password": "x" * 1000**2})

    assert response.status_code == 413
    assert response.json() == {"code": "request_too_large", "detail": "The request body exceeds the limit of 1 MB"}


def test_start_creates_the_backup_directory(override_settings, tmp_path):
    override_settings(backup_directory=tmp_path / "turnout" / "backups")

    create_app()

    assert (tmp_path / "turnout" / "backups").is_dir()


def test_start_is_refused_when_the_backup_directory_is_unusable(override_settings, tmp_path):
    (tmp_path / "file").touch()
    override_settings(backup_directory=tmp_path / "file" / "backups")

    with pytest.raises(RuntimeError, match=r"BACKUP_DIRECTORY=.*/file/backups"):
        create_app()


def test_migrations_match_the_models(database):
    config = get_alembic_config()
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document(), "Run `turnout openapi`"
