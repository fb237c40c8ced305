from tests.responses import get_error
from turnout.accounts.auth_sessions import revoke_all_auth_sessions
from turnout.accounts.service import deactivate_user, move_user
from turnout.database import load_metadata

PASSWORD_CHANGE = {"currentPassword": "correct horse", "newPassword": "new password"}


def test_changed_password_signs_in(user_client, log_in, user):
    user_client.put("/me/password", json=PASSWORD_CHANGE)

    assert log_in(user.email, "new password").status_code == 200


def test_password_change_signs_out_only_the_other_phones(user_client, create_client, user):
    other_client = create_client(user)

    user_client.put("/me/password", json=PASSWORD_CHANGE)

    assert (user_client.get("/me").status_code, other_client.get("/me").status_code) == (200, 401)


def test_password_change_needs_the_current_password(user_client):
    response = user_client.put("/me/password", json=PASSWORD_CHANGE | {"currentPassword": "incorrect"})

    assert get_error(response) == (400, "incorrect_password")


def test_deleted_account_cannot_sign_in(user_client, log_in, user):
    user_client.post("/me/delete", json={"password": "correct horse"})

    assert get_error(log_in(user.email)) == (400, "invalid_credentials")


def test_deletion_needs_the_password(user_client):
    assert get_error(user_client.post("/me/delete", json={"password": "incorrect"})) == (400, "incorrect_password")


def test_code_of_a_deleted_account_stays_used(client, activate, issue_code):
    code = issue_code()
    token = activate(code).json()["token"]
    client.post("/me/delete", json={"password": "correct horse"}, headers={"Authorization": f"Bearer {token}"})

    assert get_error(activate(code)) == (409, "code_already_used")


def test_no_foreign_key_blocks_the_deletion_of_a_user():
    delete_rules = {
        foreign_key.ondelete
        for table in load_metadata().tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name == "users"
    }

    assert delete_rules == {"CASCADE", "SET NULL"}


def test_deactivated_account_cannot_sign_in(log_in, session, user):
    deactivate_user(session, user)
    session.commit()

    assert get_error(log_in(user.email)) == (403, "account_deactivated")


def test_tokens_stay_revoked_after_reactivation(user_client, session, user):
    deactivate_user(session, user)
    session.commit()
    user.is_active = True
    session.commit()

    assert user_client.get("/me").status_code == 401


def test_signing_out_everywhere_affects_one_user(user_client, create_client, create_user, session, user):
    colleague_client = create_client(create_user())

    revoke_all_auth_sessions(session, user)
    session.commit()

    assert (user_client.get("/me").status_code, colleague_client.get("/me").status_code) == (401, 200)


def test_existing_token_follows_a_depot_move(user_client, session, user, create_depot):
    move_user(session, user, create_depot(name="North"))
    session.commit()

    assert user_client.get("/me").json()["depot"]["name"] == "North"
