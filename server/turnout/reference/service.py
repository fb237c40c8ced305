"""Reads, previews and replaces the reference tables."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import delete, insert, select, text
from sqlalchemy.orm import Session

from turnout.importers.changes import Changes, compare_items
from turnout.reference import models, schemas
from turnout.reference.schemas import ReferenceItem, ReferenceList, ReferenceTable


@dataclass(frozen=True)
class TableTypes:
    row: type[models.ReferenceRow]
    item: type[ReferenceItem]
    response: type[ReferenceList]


TABLE_TYPES = {
    ReferenceTable.ERRORS: TableTypes(models.ErrorCodeRow, schemas.ErrorCode, schemas.ErrorCodeList),
    ReferenceTable.RADIO: TableTypes(models.RadioChannelRow, schemas.RadioChannel, schemas.RadioChannelList),
    ReferenceTable.CONTACTS: TableTypes(models.ContactRow, schemas.Contact, schemas.ContactList),
    ReferenceTable.CODES: TableTypes(models.CodeRow, schemas.Code, schemas.CodeList),
}


def get_update_time(session: Session, table: ReferenceTable) -> datetime | None:
    table_name = TABLE_TYPES[table].row.__tablename__
    return session.scalar(select(models.ReferenceUpdate.updated_at).filter_by(table_name=table_name))


def get_table(session: Session, table: ReferenceTable, updated_at: datetime | None) -> ReferenceList:
    return TABLE_TYPES[table].response.model_validate({"updated_at": updated_at, "items": list_items(session, table)})


def list_items(session: Session, table: ReferenceTable) -> list[ReferenceItem]:
    types = TABLE_TYPES[table]
    rows = session.execute(select(types.row.__table__).order_by(types.row.id))
    return [types.item.model_validate(row) for row in rows]


def preview_table(session: Session, table: ReferenceTable, items: Sequence[ReferenceItem]) -> Changes[ReferenceItem]:
    return compare_items(list_items(session, table), items, ReferenceItem.get_key)


def publish_table(session: Session, table: ReferenceTable, items: Sequence[ReferenceItem]) -> None:
    """Replaces all rows of `table`. Identical items leave the table, and so its ETag, unchanged."""
    row_type = TABLE_TYPES[table].row
    # Without the lock, two simultaneous imports would each keep the other's rows. Readers are not blocked.
    session.execute(text(f"LOCK TABLE {row_type.__tablename__} IN EXCLUSIVE MODE"))
    if list_items(session, table) == list(items):
        return
    session.execute(delete(row_type))
    if items:
        session.execute(insert(row_type), [item.model_dump(mode="json", by_alias=False) for item in items])
