import re

import pytest

from tests.importers.files import build_day_rows
from turnout.admin.views.imports import IMPORT_PAGES
from turnout.importers.limits import MAX_TABLE_BYTES

ROSTER = "week,mon,tue,wed,thu,fri,sat,sun\n1,101 06:20-14:20,RD,RD,RD,RD,RD,SPARE\n"
GTFS_FILES = {
    "stops.txt": "stop_id,stop_name\nA,Central\nB,Harbour\n",
    "trips.txt": "route_id,service_id,trip_id,trip_short_name\nR,S,T,4412\n",
    "calendar_dates.txt": "service_id,date,exception_type\nS,20261001,1\n",
    "stop_times.txt": "trip_id,arrival_time,departure_time,stop_id,stop_sequence\n"
    "T,14:02:00,14:02:00,A,1\nT,15:26:00,15:26:00,B,2\n",
}
EXAMPLES = [(kind, name) for kind, page in IMPORT_PAGES.items() for name in page.example_labels]


@pytest.fixture
def upload_file(admin_client, depot):
    def upload(kind, content, **form):
        fields = {"depot_id": str(depot.id), "name": "Drivers A", "week_starts_on": ""} | form
        return admin_client.post(f"/admin/uploads/{kind}", data=fields, files={"file": ("upload.csv", content)})

    return upload


def publish_preview(client, preview_response):
    [url] = re.findall(r'action="([^"]+/publish)"', preview_response.text)
    return client.post(url)


@pytest.mark.parametrize(("kind", "example_name"), EXAMPLES)
def test_an_example_file_can_be_published(admin_client, upload_file, kind, example_name):
    preview = upload_file(kind, admin_client.get(f"/admin/examples/{example_name}.csv").content)

    assert f"{IMPORT_PAGES[kind].title} published." in publish_preview(admin_client, preview).text


def test_a_preview_publishes_nothing(upload_file, user_client):
    assert "has no errors" in upload_file("roster", ROSTER).text

    assert user_client.get("/schedules").json() == []


def test_a_roster_is_published_with_its_effective_date(admin_client, upload_file, user_client):
    publish_preview(admin_client, upload_file("roster", ROSTER, valid_from="2040-05-07"))

    [schedule] = user_client.get("/schedules").json()
    assert user_client.get(f"/schedules/{schedule['id']}/templates").json()["versions"][0]["validFrom"] == "2040-05-07"


def test_a_preview_shows_the_published_and_the_imported_day(admin_client, upload_file):
    publish_preview(admin_client, upload_file("roster", ROSTER))

    page = upload_file("roster", ROSTER.replace("06:20", "07:00")).text

    assert re.search(r"Changed</span></td>.*06:20.14:20.*07:00.14:20", page, re.DOTALL)


def test_the_weeks_of_a_new_schedule_start_on_monday(upload_file):
    assert "weeks start on Monday" in upload_file("roster", build_day_rows("RD")).text


def test_a_new_version_keeps_the_week_start(admin_client, upload_file, user_client):
    publish_preview(admin_client, upload_file("roster", build_day_rows("RD"), week_starts_on="sunday"))

    publish_preview(admin_client, upload_file("roster", build_day_rows("SPARE")))

    [schedule] = user_client.get("/schedules").json()
    versions = user_client.get(f"/schedules/{schedule['id']}/templates").json()["versions"]
    assert [version["weekStartsOn"] for version in versions] == ["sunday", "sunday"]


def test_a_preview_names_the_pending_version_that_it_replaces(admin_client, upload_file):
    publish_preview(admin_client, upload_file("roster", ROSTER))
    publish_preview(admin_client, upload_file("roster", ROSTER.replace("06:20", "07:00"), valid_from="2101-03-01"))

    assert "This replaces version 2" in upload_file("roster", ROSTER, valid_from="2100-03-01").text


def test_a_preview_warns_that_the_date_of_a_new_cycle_is_final(admin_client, upload_file):
    publish_preview(admin_client, upload_file("roster", ROSTER))

    page = upload_file("roster", ROSTER + "2,RD,RD,RD,RD,RD,RD,RD\n", valid_from="2101-03-01").text

    assert "no other version can take effect before" in page


def test_a_schedule_marks_its_replaced_version(admin_client, upload_file, user_client):
    publish_preview(admin_client, upload_file("roster", ROSTER))
    for valid_from in ("2101-03-01", "2100-03-01"):
        publish_preview(admin_client, upload_file("roster", ROSTER.replace("06:20", "07:00"), valid_from=valid_from))
    [schedule] = user_client.get("/schedules").json()

    page = admin_client.get(f"/admin/schedule/details/{schedule['id']}").text

    assert ["replaced" in summary for summary in re.findall(r"<summary>.*?</summary>", page, re.DOTALL)] == [
        False,
        True,
        False,
    ]


def test_an_error_names_its_row_and_column(upload_file):
    assert "row 2, column &#34;mon&#34;" in upload_file("roster", ROSTER.replace("06:20", "6h99")).text


def test_a_preview_is_published_only_once(admin_client, upload_file):
    preview = upload_file("roster", ROSTER)
    publish_preview(admin_client, preview)

    assert "already published" in publish_preview(admin_client, preview).text


def test_the_files_of_a_gtfs_directory_are_imported_together(admin_client, user_client):
    files = [("file", (name, content)) for name, content in GTFS_FILES.items()]

    publish_preview(admin_client, admin_client.post("/admin/uploads/timetable", files=files))

    assert [trip["trainNumber"] for trip in user_client.get("/reference/timetables").json()["trips"]] == ["4412"]


def test_a_file_over_the_limit_gets_a_message_that_names_it(upload_file):
    assert "limit of 20 MB" in upload_file("contacts", b"x" * (MAX_TABLE_BYTES + 1)).text


def test_imported_markup_is_shown_as_text(upload_file):
    page = upload_file("contacts", "name,role,phone\n<img src=x>,Control,0123\n").text

    assert "&lt;img src=x&gt;" in page
    assert "<img src=x>" not in page
