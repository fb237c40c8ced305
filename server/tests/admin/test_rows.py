import pytest
from sqlalchemy import select

from turnout.admin.application import MENU
from turnout.reference.models import ContactRow

DEPOT = {"name": "Harbour", "time_zone": "Europe/Lisbon", "country": "pt", "currency": "eur", "save": "Save"}
CONTACT = {"name": "Control", "role": "", "phone": "020 7946 0000", "save": "Save"}


@pytest.mark.parametrize("view", MENU, ids=lambda view: view.identity)
def test_a_list_shows_its_heading(admin_client, view):
    assert f"<h1>{view.name_plural}</h1>" in admin_client.get(f"/admin/{view.identity}/list").text


def test_a_created_depot_reaches_the_api_with_upper_case_codes(admin_client, user_client):
    admin_client.post("/admin/depot/create", data=DEPOT)

    depot = user_client.get("/depots").json()[-1]
    assert (depot["name"], depot["country"], depot["currency"]) == ("Harbour", "PT", "EUR")


def test_a_depot_name_that_differs_only_in_case_is_refused(admin_client, create_depot):
    create_depot(name="HARBOUR")

    assert "A depot with this name already exists." in admin_client.post("/admin/depot/create", data=DEPOT).text


def test_an_unknown_country_keeps_the_entered_values(admin_client):
    response = admin_client.post("/admin/depot/create", data=DEPOT | {"country": "ZZ"})

    assert response.status_code == 400
    assert 'value="Harbour"' in response.text


def test_a_depot_in_gb_needs_a_region(admin_client):
    response = admin_client.post("/admin/depot/create", data=DEPOT | {"country": "gb"})

    assert response.status_code == 400
    assert "needs a region" in response.text


def test_only_time_zones_that_a_phone_knows_are_offered(admin_client):
    page = admin_client.get("/admin/depot/create").text

    assert [name for name in ("Europe/London", "Factory", "localtime") if f'value="{name}"' in page] == [
        "Europe/London"
    ]


def test_a_depot_with_workers_is_not_deleted(admin_client, user):
    admin_client.delete(f"/admin/depot/delete?pks={user.depot_id}")

    assert "still has workers or schedules" in admin_client.get("/admin/depot/list").text


def test_a_depots_own_public_holiday_reaches_the_api(admin_client, user_client, depot):
    form = {"depot_id": str(depot.id), "date": "2026-06-13", "name": "Santo António"}
    admin_client.post("/admin/depot-public-holiday/create", data=form)

    response = user_client.get(f"/depots/{depot.id}/public-holidays?fromYear=2026&toYear=2026")
    assert {"date": "2026-06-13", "name": "Santo António"} in response.json()["holidays"]


def test_an_edited_contact_reaches_the_api(admin_client, user_client, session):
    admin_client.post("/admin/contact-row/create", data=CONTACT)
    contact_id = session.scalar(select(ContactRow.id))

    admin_client.post(f"/admin/contact-row/edit/{contact_id}", data=CONTACT | {"role": "Duty manager"})

    assert user_client.get("/reference/contacts").json()["items"] == [
        {"name": "Control", "role": "Duty manager", "phone": "020 7946 0000"}
    ]


def test_a_phone_number_that_cannot_be_dialled_is_refused(admin_client):
    response = admin_client.post("/admin/contact-row/create", data=CONTACT | {"phone": "ask Rita"})

    assert "cannot be dialled" in response.text


def test_a_procedure_is_stored_with_line_feeds(admin_client, user_client):
    admin_client.post(
        "/admin/error-code-row/create", data={"code": "01", "meaning": "Fault", "procedure": "Stop\r\nCall"}
    )

    assert user_client.get("/reference/errors").json()["items"][0]["procedure"] == "Stop\nCall"


def test_markup_in_a_row_is_shown_as_text(admin_client):
    response = admin_client.post("/admin/contact-row/create", data=CONTACT | {"name": "<b>Control</b>"})

    assert "&lt;b&gt;Control&lt;/b&gt;" in response.text
    assert "<b>Control" not in response.text


@pytest.mark.parametrize("path", ["depot/edit/1", "schedule/details/x", f"contact-row/edit/{2**31}"])
def test_a_malformed_row_id_is_not_found(admin_client, path):
    assert admin_client.get(f"/admin/{path}").status_code == 404


def test_a_search_ignores_a_nul_character(admin_client, create_depot):
    create_depot(name="Central")

    assert "Central" in admin_client.get("/admin/depot/list", params={"search": "cen\x00"}).text
