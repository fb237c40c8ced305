import pytest
from fastapi.testclient import TestClient

from turnout.admin.administrators import AdministratorInput, create_administrator


@pytest.fixture
def credentials():
    return {"email": "admin@example.com", "password": "a long passphrase"}


@pytest.fixture
def administrator(session, credentials):
    administrator = create_administrator(session, AdministratorInput(**credentials))
    session.commit()
    return administrator


@pytest.fixture
def browser(app, session):
    """A client that sends the headers of a browser on the back office's own pages."""
    return TestClient(app, headers={"Sec-Fetch-Site": "same-origin"})


@pytest.fixture
def admin_client(browser, administrator, credentials):
    browser.post("/admin/login", data=credentials)
    return browser
