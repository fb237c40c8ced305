import pytest

from turnout.accounts.activation import issue_activation_codes


@pytest.fixture
def issue_code(session, depot):
    def issue(expires_at=None):
        [code] = issue_activation_codes(session, depot.id, expires_at=expires_at)
        session.commit()
        return code

    return issue


@pytest.fixture
def activate(client):
    def post(code, **fields):
        defaults = {"name": "Rita Sousa", "email": "rita@example.com", "password": "correct horse", "deviceId": "phone"}
        return client.post("/activate", json=defaults | {"code": code} | fields)

    return post


@pytest.fixture
def log_in(client):
    def post(email, password="correct horse", **fields):
        return client.post("/login", json={"email": email, "password": password} | fields)

    return post


@pytest.fixture
def get_me(client):
    def get(token):
        return client.get("/me", headers={"Authorization": f"Bearer {token}"})

    return get
