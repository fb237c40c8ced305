from functools import partial

import pytest

from tests.collaboration.factories import build_holiday, build_holiday_deletion, build_holiday_edit
from tests.collaboration.workers import run_in_parallel
from tests.responses import get_error


def list_holiday_ids(worker):
    return {holiday["id"] for holiday in worker.get_json("/holidays")}


def get_depot_holidays(worker, depot, start_date="2026-03-01", end_date="2026-03-31"):
    return worker.client.get(f"/depots/{depot.id}/holidays", params={"startDate": start_date, "endDate": end_date})


def test_saved_holiday_is_listed(sender):
    holiday = build_holiday()

    sender.put_holidays(holiday)

    assert [listed | {"baseRevision": None} for listed in sender.get_json("/holidays")] == [holiday]


def test_simultaneous_additions_from_two_phones_are_both_kept(sender):
    holidays = [build_holiday(), build_holiday()]

    run_in_parallel([partial(sender.put_holidays, holiday) for holiday in holidays])

    assert list_holiday_ids(sender) == {holiday["id"] for holiday in holidays}


def test_one_of_simultaneous_edits_succeeds(sender):
    holiday = sender.add_holiday(build_holiday())

    responses = run_in_parallel([partial(sender.put_holidays, build_holiday_edit(holiday)) for _ in range(5)])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


def test_stale_edit_is_refused(sender):
    holiday = sender.add_holiday(build_holiday())
    sender.add_holiday(build_holiday_edit(holiday, status="confirmed"))

    response = sender.put_holidays(build_holiday_edit(holiday, endDate="2026-03-20"))

    assert get_error(response) == (409, "holiday_conflict")


def test_edits_queued_offline_apply_in_order(sender):
    creation = build_holiday()
    first_edit = build_holiday_edit(creation, endDate="2026-03-20")
    second_edit = build_holiday_edit(first_edit, status="confirmed")

    responses = [sender.put_holidays(change) for change in (creation, first_edit, second_edit)]

    assert [response.json()[0]["revision"] for response in responses] == [
        change["revision"] for change in (creation, first_edit, second_edit)
    ]


def test_edit_queued_after_a_stale_edit_does_not_overwrite_another_phone(sender):
    holiday = sender.add_holiday(build_holiday())
    sender.add_holiday(build_holiday_edit(holiday, status="confirmed"))
    stale_edit = build_holiday_edit(holiday)
    sender.put_holidays(stale_edit)

    assert sender.put_holidays(build_holiday_edit(stale_edit)).status_code == 409


def test_conflict_rolls_back_the_whole_request(sender):
    sender.put_holidays(build_holiday(), build_holiday_edit(build_holiday()))

    assert list_holiday_ids(sender) == set()


def test_deletion_removes_only_the_named_holiday(sender):
    deleted, kept = sender.add_holiday(build_holiday()), sender.add_holiday(build_holiday())

    sender.put_holidays(deletions=[build_holiday_deletion(deleted)])

    assert list_holiday_ids(sender) == {kept["id"]}


def test_stale_deletion_is_refused(sender):
    holiday = sender.add_holiday(build_holiday())
    sender.add_holiday(build_holiday_edit(holiday))

    assert sender.put_holidays(deletions=[build_holiday_deletion(holiday)]).status_code == 409


def test_deleting_a_deleted_holiday_succeeds(sender):
    assert sender.put_holidays(deletions=[build_holiday_deletion(build_holiday())]).status_code == 200


def test_replayed_creation_does_not_restore_a_deleted_holiday(sender):
    holiday = build_holiday()
    sender.put_holidays(holiday, key="creation")
    sender.put_holidays(deletions=[build_holiday_deletion(holiday)])

    response = sender.put_holidays(holiday, key="creation")

    assert (response.status_code, response.json()) == (200, [])


def test_resending_the_current_revision_with_a_new_key_succeeds(sender):
    holiday = sender.add_holiday(build_holiday())

    assert sender.put_holidays(holiday).status_code == 200


@pytest.mark.parametrize("end_date", ["2026-03-08", "2027-03-10"])
def test_reversed_or_overlong_range_is_refused(sender, end_date):
    assert get_error(sender.put_holidays(build_holiday(endDate=end_date))) == (422, "validation_error")


def test_holiday_past_the_count_limit_is_refused(sender):
    sender.put_holidays(*(build_holiday() for _ in range(1000))).raise_for_status()

    assert get_error(sender.put_holidays(build_holiday())) == (422, "too_many_holidays")


def test_plan_lists_no_holiday_of_a_colleague(sender, colleague):
    sender.add_holiday(build_holiday(sharedWithDepot=True))

    assert list_holiday_ids(colleague) == set()


def test_colleague_cannot_delete_a_holiday_by_its_id(sender, colleague):
    holiday = sender.add_holiday(build_holiday())

    colleague.put_holidays(deletions=[build_holiday_deletion(holiday)])

    assert list_holiday_ids(sender) == {holiday["id"]}


def test_holiday_is_private_until_shared(sender, colleague, depot):
    sender.add_holiday(build_holiday(status="confirmed"))

    assert get_depot_holidays(colleague, depot).json() == []


def test_shared_holiday_appears_under_initials(sender, colleague, depot):
    sender.add_holiday(build_holiday(sharedWithDepot=True))

    assert get_depot_holidays(colleague, depot).json() == [
        {
            "colleague": {"id": sender.id, "initials": "AS"},
            "holidays": [{"startDate": "2026-03-09", "endDate": "2026-03-13", "status": "planned"}],
        }
    ]


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_count"),
    [
        ("2026-03-01", "2026-03-08", 0),
        ("2026-03-01", "2026-03-09", 1),
        ("2026-03-13", "2026-03-31", 1),
        ("2026-03-14", "2026-03-31", 0),
    ],
)
def test_depot_view_lists_holidays_that_overlap_the_period(
    sender, colleague, depot, start_date, end_date, expected_count
):
    sender.add_holiday(build_holiday(sharedWithDepot=True))

    assert len(get_depot_holidays(colleague, depot, start_date, end_date).json()) == expected_count


def test_depot_view_refuses_a_period_over_366_days(colleague, depot):
    response = get_depot_holidays(colleague, depot, "2026-01-01", "2027-01-02")

    assert response.status_code == 422
    assert "366 days" in response.json()["detail"]


def test_view_of_another_depot_is_not_found(other_depot_worker, depot):
    assert get_depot_holidays(other_depot_worker, depot).status_code == 404


def test_depot_view_omits_holidays_of_another_depot(other_depot_worker, colleague, depot):
    other_depot_worker.add_holiday(build_holiday(sharedWithDepot=True))

    assert get_depot_holidays(colleague, depot).json() == []
