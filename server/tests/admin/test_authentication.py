import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from turnout.accounts.rate_limits import MAX_ATTEMPTS_PER_EMAIL
from turnout.cli import create_cli

PRIVATE_PATHS = [
    "/admin/",
    "/admin/user/list",
    "/admin/activation-code/issue",
    "/admin/uploads/roster",
    "/admin/examples/errors.csv",
    "/admin/administrator/password",
]


def is_signed_in(client):
    return client.get("/admin/", follow_redirects=False).status_code == 200


@pytest.mark.parametrize("path", PRIVATE_PATHS)
def test_a_page_redirects_an_anonymous_browser_to_sign_in(browser, path):
    assert browser.get(path).url.path == "/admin/login"


def test_the_cli_creates_an_administrator_who_can_sign_in(browser, credentials):
    CliRunner().invoke(
        create_cli(), ["administrators", "create", credentials["email"], "--password", credentials["password"]]
    )

    browser.post("/admin/login", data=credentials)

    assert is_signed_in(browser)


def test_a_password_set_by_the_cli_ends_existing_sessions(admin_client, administrator):
    CliRunner().invoke(
        create_cli(), ["administrators", "set-password", administrator.email, "--password", "another passphrase"]
    )

    assert not is_signed_in(admin_client)


def test_an_incorrect_password_shows_a_message(browser, administrator):
    response = browser.post("/admin/login", data={"email": administrator.email, "password": "incorrect"})

    assert "Incorrect e-mail address or password." in response.text


def test_a_workers_credentials_do_not_open_the_back_office(browser, create_user):
    worker = create_user(password="correct horse")

    browser.post("/admin/login", data={"email": worker.email, "password": "correct horse"})

    assert not is_signed_in(browser)


def test_a_workers_token_does_not_open_the_back_office(user_client):
    assert not is_signed_in(user_client)


def test_repeated_failures_block_the_correct_password(browser, administrator, credentials):
    for _ in range(MAX_ATTEMPTS_PER_EMAIL):
        browser.post("/admin/login", data=credentials | {"password": "incorrect"})

    response = browser.post("/admin/login", data=credentials)

    assert "Too many attempts" in response.text


def test_a_copy_of_the_cookie_is_invalid_after_sign_out(app, admin_client):
    other_client = TestClient(app, cookies=dict(admin_client.cookies))
    assert is_signed_in(other_client)

    admin_client.get("/admin/logout")

    assert not is_signed_in(other_client)


@pytest.mark.parametrize(
    "headers", [{"Sec-Fetch-Site": "cross-site"}, {"Sec-Fetch-Site": "same-site"}, {"Origin": "http://example.com"}, {}]
)
def test_a_write_from_another_origin_is_forbidden(app, admin_client, user, headers):
    other_page = TestClient(app, cookies=dict(admin_client.cookies), headers=headers)

    assert other_page.post(f"/admin/user/{user.id}/deactivate").status_code == 403


def test_the_cookie_is_secure_over_https(browser, administrator, credentials):
    response = browser.post("https://testserver/admin/login", data=credentials, follow_redirects=False)

    assert response.headers["set-cookie"].endswith("samesite=strict; secure")


def test_sign_in_keeps_the_default_body_limit(browser):
    assert browser.post("/admin/login", data={"email": "x" * 2_000_000}).status_code == 413


def test_a_changed_password_replaces_the_old_one(admin_client, credentials):
    new_password = "another passphrase"
    form = {"current_password": credentials["password"], "new_password": new_password, "confirmation": new_password}
    admin_client.post("/admin/administrator/password", data=form)

    admin_client.post("/admin/login", data=credentials | {"password": new_password})

    assert is_signed_in(admin_client)


def test_an_administrator_can_add_another(admin_client):
    new_credentials = {"email": "second@example.com", "password": "another passphrase"}
    admin_client.post("/admin/administrator/create", data=new_credentials)
    admin_client.get("/admin/logout")

    admin_client.post("/admin/login", data=new_credentials)

    assert is_signed_in(admin_client)


def test_an_administrator_cannot_delete_their_own_account(admin_client, administrator):
    assert admin_client.delete(f"/admin/administrator/delete?pks={administrator.id}").status_code == 403


def test_a_file_in_place_of_the_password_is_refused(browser, administrator):
    response = browser.post("/admin/login", data={"email": administrator.email}, files={"password": b"content"})

    assert "Incorrect e-mail address or password." in response.text
