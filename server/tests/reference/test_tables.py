from datetime import datetime

import pytest
from sqlalchemy import delete, insert, update

from turnout.importers.example_files import read_example_file
from turnout.importers.reference_tables import parse_reference_table
from turnout.reference.models import CodeRow
from turnout.reference.schemas import Code, ReferenceTable
from turnout.reference.service import preview_table, publish_table

SICK = Code(kind="absence", code="SL", label="Sick leave")
MEDICAL = Code(kind="due", code="MED", label="Medical examination")
JURY = Code(kind="absence", code="JS", label="Jury service")


def publish(session, items, table=ReferenceTable.CODES):
    publish_table(session, table, items)
    session.commit()


def revalidate_codes(client, response):
    return client.get("/reference/codes", headers={"If-None-Match": response.headers["ETag"]})


@pytest.mark.parametrize("table", [*ReferenceTable, "timetables"])
def test_routes_need_a_token(client, table):
    assert client.get(f"/reference/{table}").status_code == 401


@pytest.mark.parametrize("table", ReferenceTable)
def test_published_rows_are_served_in_file_order(session, user_client, table):
    items = parse_reference_table(table, read_example_file(table), "example.csv")

    publish(session, items, table)

    assert user_client.get(f"/reference/{table}").json()["items"] == [item.model_dump() for item in items]


def test_table_is_empty_before_its_first_import(user_client):
    assert user_client.get("/reference/codes").json()["items"] == []


def test_publishing_replaces_all_rows(session, user_client):
    publish(session, [SICK, MEDICAL])

    publish(session, [JURY])

    assert user_client.get("/reference/codes").json()["items"] == [JURY.model_dump()]


def test_previous_rows_are_served_until_the_publication_commits(session, user_client):
    publish(session, [SICK])

    publish_table(session, ReferenceTable.CODES, [JURY])

    assert user_client.get("/reference/codes").json()["items"] == [SICK.model_dump()]


def test_publishing_identical_rows_keeps_the_etag(session, user_client):
    publish(session, [SICK])
    response = user_client.get("/reference/codes")

    publish(session, [SICK])

    assert revalidate_codes(user_client, response).status_code == 304


@pytest.mark.parametrize(
    "statement",
    [insert(CodeRow).values(JURY.model_dump()), update(CodeRow).values(label="Ill"), delete(CodeRow)],
    ids=["insert", "update", "delete"],
)
def test_any_row_change_is_served_with_a_later_update_time(session, user_client, statement):
    publish(session, [SICK])
    response = user_client.get("/reference/codes")

    session.execute(statement)
    session.commit()

    updated_at = datetime.fromisoformat(revalidate_codes(user_client, response).json()["updatedAt"])
    assert updated_at > datetime.fromisoformat(response.json()["updatedAt"])


def test_preview_separates_added_changed_and_removed_rows(session):
    publish(session, [SICK, MEDICAL])
    renamed = SICK.model_copy(update={"label": "Ill"})

    changes = preview_table(session, ReferenceTable.CODES, [renamed, JURY])

    assert (changes.added, changes.changed, changes.removed) == ([JURY], [(SICK, renamed)], [MEDICAL])
