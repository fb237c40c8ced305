from datetime import date
from uuid import uuid4

import pytest

from tests.responses import get_error
from turnout.depots.public_holidays import save_public_holiday


@pytest.fixture
def get_holidays_of_2026(user_client):
    def get(depot, language="en"):
        params = {"fromYear": 2026, "toYear": 2026, "language": language}
        response = user_client.get(f"/depots/{depot.id}/public-holidays", params=params)
        return {holiday["date"]: holiday["name"] for holiday in response.json()["holidays"]}

    return get


def test_depots_are_listed_by_name(user_client, create_depot, depot):
    create_depot(name="Aveiro")

    assert [item["name"] for item in user_client.get("/depots").json()] == ["Aveiro", depot.name]


def test_depot_list_needs_a_token(client):
    assert client.get("/depots").status_code == 401


def test_public_holidays_follow_the_country(get_holidays_of_2026, depot):
    assert get_holidays_of_2026(depot)["2026-04-25"] == "Freedom Day"


@pytest.mark.parametrize(
    ("country", "expected"), [("PT", "Dia de Natal"), ("BR", "Natal"), ("DE", "Christmas Day"), ("GB", "Christmas Day")]
)
def test_names_are_portuguese_on_request_or_else_english(get_holidays_of_2026, create_depot, country, expected):
    assert get_holidays_of_2026(create_depot(country=country), "pt")["2026-12-25"] == expected


def test_public_holidays_follow_the_subdivision(get_holidays_of_2026, create_depot):
    assert "2026-11-30" in get_holidays_of_2026(create_depot(country="GB", subdivision="SCT"))


def test_own_date_applies_to_its_depot_only(get_holidays_of_2026, session, depot, create_depot):
    save_public_holiday(session, depot, date(2026, 10, 28), "Railway Day")
    session.commit()

    assert get_holidays_of_2026(depot)["2026-10-28"] == "Railway Day"
    assert "2026-10-28" not in get_holidays_of_2026(create_depot())


def test_own_date_renames_a_national_holiday(get_holidays_of_2026, session, depot):
    save_public_holiday(session, depot, date(2026, 4, 25), "25 de Abril")
    session.commit()

    assert get_holidays_of_2026(depot)["2026-04-25"] == "25 de Abril"


def test_default_range_is_ten_years_back_and_ahead(user_client, depot):
    year = depot.get_current_date().year

    holidays = user_client.get(f"/depots/{depot.id}/public-holidays").json()["holidays"]

    assert (holidays[0]["date"], holidays[-1]["date"]) == (f"{year - 10}-01-01", f"{year + 10}-12-25")


@pytest.mark.parametrize("query", ["fromYear=2027&toYear=2026", "fromYear=2000&toYear=2050", "fromYear=0"])
def test_invalid_year_range_is_refused(user_client, depot, query):
    assert get_error(user_client.get(f"/depots/{depot.id}/public-holidays?{query}")) == (422, "validation_error")


def test_unknown_depot_is_not_found(user_client):
    assert get_error(user_client.get(f"/depots/{uuid4()}/public-holidays")) == (404, "not_found")
