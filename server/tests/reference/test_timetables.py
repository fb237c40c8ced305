from concurrent.futures import ThreadPoolExecutor
from datetime import date

from turnout.database import open_session
from turnout.reference.schemas import Trip, TripStop
from turnout.reference.timetables import PAGE_ENTRY_COUNT, preview_timetable, publish_timetable

PATH = "/reference/timetables"


def create_trip(train_number="4412", stop_count=2, weekdays=(1, 2, 3, 4, 5)):
    return Trip(
        train_number=train_number,
        weekdays=list(weekdays),
        start_date=date(2026, 1, 1),
        end_date=None,
        added_dates=[],
        removed_dates=[date(2026, 12, 25)],
        stops=[TripStop(f"Station {index}", 1439 + index, None) for index in range(stop_count)],
    )


def publish(*trips):
    with open_session() as session:
        publish_timetable(session, trips)


def test_one_empty_page_is_served_before_the_first_publication(user_client):
    page = user_client.get(PATH).json()

    assert (page["publicationId"], page["pageCount"], page["trips"]) == (None, 1, [])


def test_trip_is_served_with_service_dates_and_minutes(user_client):
    publish(create_trip())

    assert user_client.get(PATH).json()["trips"] == [
        {
            "trainNumber": "4412",
            "weekdays": [1, 2, 3, 4, 5],
            "startDate": "2026-01-01",
            "endDate": None,
            "addedDates": [],
            "removedDates": ["2026-12-25"],
            "stops": [
                {"station": "Station 0", "arrival": 1439, "departure": None},
                {"station": "Station 1", "arrival": 1440, "departure": None},
            ],
        }
    ]


def test_variants_count_as_one_train(user_client):
    publish(create_trip(), create_trip(weekdays=[6]))

    page = user_client.get(PATH).json()

    assert (page["trainCount"], page["tripCount"], page["stopTimeCount"]) == (1, 2, 4)


def test_pages_hold_each_trip_once(user_client):
    publish(*(create_trip(number, PAGE_ENTRY_COUNT // 2) for number in "123"))
    first_page = user_client.get(PATH).json()

    last_page = user_client.get(PATH, params={"page": 2, "publicationId": first_page["publicationId"]}).json()

    assert first_page["pageCount"] == 2
    assert [trip["trainNumber"] for trip in first_page["trips"] + last_page["trips"]] == ["1", "2", "3"]


def test_page_of_a_replaced_publication_is_a_conflict(user_client):
    publish(create_trip("1", PAGE_ENTRY_COUNT), create_trip("2"))
    publication_id = user_client.get(PATH).json()["publicationId"]
    publish(create_trip("3"))

    response = user_client.get(PATH, params={"page": 2, "publicationId": publication_id})

    assert (response.status_code, response.json()["code"]) == (409, "timetable_changed")


def test_page_past_the_end_is_not_found(user_client):
    publish(create_trip())

    assert user_client.get(PATH, params={"page": 2}).status_code == 404


def test_change_on_a_later_page_changes_the_etag_of_the_first(user_client):
    publish(create_trip("1", PAGE_ENTRY_COUNT), create_trip("2"))
    etag = user_client.get(PATH).headers["ETag"]

    publish(create_trip("1", PAGE_ENTRY_COUNT), create_trip("3"))

    assert user_client.get(PATH, headers={"If-None-Match": etag}).status_code == 200


def test_publishing_identical_trips_keeps_the_etag(user_client):
    publish(create_trip())
    etag = user_client.get(PATH).headers["ETag"]

    publish(create_trip())

    assert user_client.get(PATH, headers={"If-None-Match": etag}).status_code == 304


def test_page_is_compressed(user_client):
    publish(create_trip(stop_count=100))

    assert user_client.get(PATH).headers["Content-Encoding"] == "gzip"


def test_simultaneous_publications_leave_one_timetable(user_client):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(publish, [create_trip(number) for number in "1234"]))

    assert len(user_client.get(PATH).json()["trips"]) == 1


def test_preview_compares_trains_by_number(session):
    publish(create_trip("1"), create_trip("2"), create_trip("3"))

    changes = preview_timetable(session, [create_trip("1"), create_trip("2", weekdays=[7]), create_trip("4")])

    assert str(changes) == "1 added, 1 changed, 1 removed, 1 unchanged"
