from datetime import date
from uuid import uuid4

import pytest


@pytest.mark.parametrize("path", ["/schedules", f"/schedules/{uuid4()}/templates"], ids=["list", "templates"])
def test_routes_need_a_token(client, path):
    assert client.get(path).status_code == 401


def test_list_describes_the_newest_version(user_client, depot, publish):
    publish()
    schedule_id = str(publish(week_count=3).schedule_id)

    assert user_client.get("/schedules").json() == [
        {"id": schedule_id, "depotId": str(depot.id), "name": "Drivers A", "weekCount": 3, "version": 2}
    ]


def test_list_includes_other_depots(user_client, create_depot, publish):
    publish(name="Coast", depot=create_depot())
    publish(week_count=2)

    schedules = user_client.get("/schedules").json()

    assert [(schedule["name"], schedule["weekCount"]) for schedule in schedules] == [("Coast", 1), ("Drivers A", 2)]


def test_list_is_filtered_by_depot(user_client, depot, create_depot, publish):
    publish(name="Coast", depot=create_depot())
    publish()

    schedules = user_client.get("/schedules", params={"depotId": str(depot.id)}).json()

    assert [schedule["name"] for schedule in schedules] == ["Drivers A"]


def test_templates_include_every_version(user_client, publish):
    publish("101 06:20-14:20", valid_from=date(2026, 1, 5))
    schedule_id = publish("102 07:00-15:00", valid_from=date(2100, 1, 4)).schedule_id

    versions = user_client.get(f"/schedules/{schedule_id}/templates").json()["versions"]

    assert [(version["version"], version["validFrom"], version["templates"][0]["code"]) for version in versions] == [
        (1, "2026-01-05", "101"),
        (2, "2100-01-04", "102"),
    ]


def test_unknown_schedule_is_not_found(user_client):
    assert user_client.get(f"/schedules/{uuid4()}/templates").status_code == 404


def test_unchanged_templates_are_not_sent_again(user_client, publish):
    path = f"/schedules/{publish().schedule_id}/templates"
    etag = user_client.get(path).headers["ETag"]

    response = user_client.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_new_version_changes_the_etag(user_client, publish):
    path = f"/schedules/{publish().schedule_id}/templates"
    etag = user_client.get(path).headers["ETag"]
    publish("SPARE")

    assert user_client.get(path, headers={"If-None-Match": etag}).status_code == 200
