import re

import pytest
from sqlalchemy import select

from turnout.accounts.models import ActivationCode
from turnout.admin.code_batches import CodeBatch, render_batch_csv
from turnout.mail.models import PendingEmail


@pytest.fixture
def issue_codes(admin_client, depot):
    def issue(**form):
        return admin_client.post("/admin/activation-code/issue", data={"depot_id": str(depot.id)} | form)

    return issue


@pytest.fixture
def mail_settings(override_settings):
    override_settings(mail_server="127.0.0.1", mail_from="turnout@example.com")


def find_codes(response):
    return re.findall(r'secret-code">([^<]+)', response.text)


def activate_account(client, code):
    account = {"name": "Rita Sousa", "email": "rita@example.com", "password": "correct horse", "deviceId": "phone"}
    return client.post("/activate", json=account | {"code": code})


def test_a_batch_has_the_requested_number_of_codes(issue_codes):
    assert len(set(find_codes(issue_codes(count="3")))) == 3


def test_an_issued_code_activates_an_account_in_its_depot(issue_codes, client, depot):
    [code] = find_codes(issue_codes(count="1"))

    assert activate_account(client, code).json()["user"]["depot"]["id"] == str(depot.id)


def test_the_list_shows_only_the_last_group_of_a_code(issue_codes, admin_client):
    [code] = find_codes(issue_codes(count="1"))

    page = admin_client.get("/admin/activation-code/list").text

    assert f"…-{code[-4:]}" in page
    assert code not in page


def test_a_revoked_code_is_invalid(issue_codes, admin_client, client, session):
    [code] = find_codes(issue_codes(count="1"))

    admin_client.post("/admin/activation-code/revoke", data={"code_id": str(session.scalar(select(ActivationCode.id)))})

    assert activate_account(client, code).json()["code"] == "invalid_code"


@pytest.mark.usefixtures("mail_settings")
def test_each_recipient_is_sent_their_own_code(issue_codes, session):
    rita_code, sam_code = find_codes(issue_codes(recipients="rita@example.com; Sam <SAM@example.com>\r\n"))

    bodies = {email.recipient: email.body for email in session.scalars(select(PendingEmail))}
    assert rita_code in bodies["rita@example.com"]
    assert sam_code in bodies["sam@example.com"]


@pytest.mark.usefixtures("mail_settings")
def test_one_invalid_recipient_issues_nothing(issue_codes, session):
    response = issue_codes(recipients="rita@example.com\nsam")

    assert "is not an e-mail address" in response.text
    assert session.scalar(select(ActivationCode)) is None


def test_recipients_are_refused_without_a_mail_server(issue_codes):
    assert "not set up to send e-mail" in issue_codes(recipients="rita@example.com").text


def test_the_csv_keeps_a_formula_as_text():
    csv = render_batch_csv(CodeBatch("=1+1", None, {"AAAA-BBBB-CCCC": ""}))

    assert csv.splitlines()[1] == "AAAA-BBBB-CCCC,'=1+1,,"
