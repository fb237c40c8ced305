"""Parses the reference tables: protection error codes, radio channels, contacts, and absence and due-date codes."""

from collections.abc import Sequence
from dataclasses import dataclass

from turnout.importers.issues import IssueCollector
from turnout.importers.rows import Layout, Row, normalize_word
from turnout.importers.tables import read_table
from turnout.reference.schemas import Code, Contact, ErrorCode, RadioChannel, ReferenceItem, ReferenceTable

_CODE_KIND_BY_WORD = {"absence": "absence", "due": "due", "duedate": "due"}


@dataclass(frozen=True)
class _Format:
    item_type: type[ReferenceItem]
    layout: Layout


_FORMATS = {
    ReferenceTable.ERRORS: _Format(
        ErrorCode,
        Layout(
            required=("code", "meaning", "procedure"),
            aliases={"code": ("error code",), "meaning": ("description",), "procedure": ("action", "steps")},
        ),
    ),
    ReferenceTable.RADIO: _Format(
        RadioChannel,
        Layout(required=("line", "channel"), optional=("station", "section"), aliases={"channel": ("radio channel",)}),
    ),
    ReferenceTable.CONTACTS: _Format(
        Contact,
        Layout(required=("name", "phone"), optional=("role",), aliases={"phone": ("phone number", "telephone", "tel")}),
    ),
    ReferenceTable.CODES: _Format(
        Code,
        Layout(required=("kind", "code", "label"), aliases={"kind": ("type",), "label": ("description", "meaning")}),
    ),
}


def parse_reference_table(table: ReferenceTable, content: bytes, file_name: str) -> Sequence[ReferenceItem]:
    """Parses a CSV or XLSX file into items of `table`, or raises InvalidFileError."""
    table_format = _FORMATS[table]
    issues = IssueCollector()
    row_number_by_key: dict[tuple[str, ...], int] = {}
    items: list[ReferenceItem] = []
    for row in read_table(content, file_name, table_format.layout).rows:
        with issues.capture():
            item = _parse_item(row, table_format.item_type)
            first_row_number = row_number_by_key.setdefault(item.get_key(), row.number)
            if first_row_number != row.number:
                row.reject(item.key_fields[-1], f"Row {first_row_number} has the same {', '.join(item.key_fields)}.")
            items.append(item)
    issues.raise_if_any()
    return items


def _parse_item(row: Row, item_type: type[ReferenceItem]) -> ReferenceItem:
    values = {name: row.get_text(name) for name in item_type.model_fields}
    if "kind" in values:
        values["kind"] = _CODE_KIND_BY_WORD.get(normalize_word(values["kind"]), values["kind"])
    return row.build_model(item_type, values)
