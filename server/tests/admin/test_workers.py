import re

import pytest


def test_a_moved_worker_gets_the_new_depot(admin_client, user, user_client, create_depot):
    harbour = create_depot(name="Harbour")

    admin_client.post(f"/admin/user/{user.id}/move", data={"depot_id": str(harbour.id)})

    assert user_client.get("/me").json()["depot"]["name"] == "Harbour"


@pytest.mark.parametrize("action", ["deactivate", "sign-out"])
def test_an_action_revokes_the_workers_token(admin_client, user, user_client, action):
    admin_client.post(f"/admin/user/{user.id}/{action}")

    assert user_client.get("/me").status_code == 401


def test_a_reactivated_worker_can_sign_in(admin_client, client, create_user):
    worker = create_user(is_active=False, password="correct horse")

    admin_client.post(f"/admin/user/{worker.id}/reactivate")

    login = {"email": worker.email, "password": "correct horse", "deviceId": "phone"}
    assert client.post("/login", json=login).status_code == 200


def test_an_issued_reset_code_sets_a_new_password(admin_client, client, user):
    page = admin_client.post(f"/admin/user/{user.id}/reset-code").text
    [code] = re.findall(r'secret-code">([^<]+)', page)

    reset = {"email": user.email, "code": code, "newPassword": "a new password", "deviceId": "phone"}
    assert client.post("/password-reset/confirm", json=reset).status_code == 200


@pytest.mark.parametrize("path", ["list", "{id}", "details/{id}", "edit/{id}", "export/csv"])
def test_no_page_shows_the_password_hash(admin_client, user, path):
    assert "bcrypt" not in admin_client.get(f"/admin/user/{path.format(id=user.id)}").text
