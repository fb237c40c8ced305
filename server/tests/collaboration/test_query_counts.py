import pytest
from sqlalchemy import event

from tests.collaboration.factories import LATE_SHIFT, OFFER_DATE, build_holiday
from turnout.database import get_engine


def count_queries(send_request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    try:
        send_request().raise_for_status()
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)


@pytest.fixture
def add_colleague_with_rows(sender, create_worker):
    def add(offer_date):
        worker = create_worker("Alex Morgan")
        worker.add_holiday(build_holiday(sharedWithDepot=True))
        worker.share_days({OFFER_DATE: LATE_SHIFT})
        sender.accept_offer(worker.create_offer(date=offer_date)).raise_for_status()
        sender.add_holiday(build_holiday())

    return add


@pytest.mark.parametrize(
    "path_template",
    [
        "/colleagues",
        "/holidays",
        "/depots/{depot_id}/holidays?startDate=2026-03-01&endDate=2026-03-31",
        "/swaps",
        "/swaps/accepted",
        f"/swap-candidates?date={OFFER_DATE}",
    ],
)
def test_query_count_of_a_list_does_not_grow_with_rows(sender, depot, add_colleague_with_rows, path_template):
    path = path_template.format(depot_id=depot.id)
    add_colleague_with_rows("2026-03-10")
    initial_count = count_queries(lambda: sender.client.get(path))

    add_colleague_with_rows("2026-03-11")

    assert count_queries(lambda: sender.client.get(path)) == initial_count


def test_query_count_of_an_upload_does_not_grow_with_days(sender):
    sender.set_swap_finder_consent(True)
    initial_count = count_queries(lambda: sender.upload_days({OFFER_DATE: LATE_SHIFT}))

    rotations_by_date = {f"2026-03-{day}": LATE_SHIFT if day % 2 else None for day in range(10, 30)}

    assert count_queries(lambda: sender.upload_days(rotations_by_date)) == initial_count
