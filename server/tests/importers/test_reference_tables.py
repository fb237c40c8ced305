import pytest

from tests.importers.files import build_csv, get_locations
from turnout.importers.reference_tables import parse_reference_table
from turnout.reference.schemas import ReferenceTable


def parse_lines(table, *lines):
    return parse_reference_table(ReferenceTable(table), build_csv(*lines), "table.csv")


def test_procedure_keeps_its_lines():
    [item] = parse_lines("errors", "code,meaning,procedure", '007,Fault,"1. Stop.\r\n2. Call."')

    assert item.model_dump() == {"code": "007", "meaning": "Fault", "procedure": "1. Stop.\n2. Call."}


def test_markup_stays_text():
    assert parse_lines("errors", "code,meaning,procedure", "1,<b>Fault</b>,Stop")[0].meaning == "<b>Fault</b>"


@pytest.mark.parametrize("phone", ["020 7946 0100", "+44 (0)20 7946-0100", "112"])
def test_phone_number_is_kept_as_written(phone):
    assert parse_lines("contacts", "Name,Telephone", f"Control,{phone}")[0].phone == phone


def test_radio_channel_needs_no_station_or_section():
    [item] = parse_lines("radio", "Line,Channel", "Coast Line,08")

    assert item.model_dump() == {"line": "Coast Line", "station": "", "section": "", "channel": "08"}


def test_one_code_can_be_both_an_absence_and_a_due_date():
    items = parse_lines("codes", "kind,code,label", "Absence,MED,Appointment", "Due date,MED,Examination")

    assert [item.kind for item in items] == ["absence", "due"]


@pytest.mark.parametrize(
    ("table", "lines", "expected"),
    [
        ("errors", ["code,meaning,procedure", "1,Fault,"], (2, "procedure")),
        ("errors", ["code,meaning,procedure", "1,Fault,Stop", "1,Other,Stop"], (3, "code")),
        ("radio", ["Line,Channel", "Coast Line,08", "Total,"], (3, "Channel")),
        ("contacts", ["Name,Phone", "Control,4.42079E+11"], (2, "Phone")),
        ("contacts", ["Name,Phone", "Control,0100 / 0101"], (2, "Phone")),
        ("contacts", ["Name,Phone", "Control,020 7946 0100 ext. 12"], (2, "Phone")),
        ("codes", ["kind,code,label", "holiday,H,Holiday"], (2, "kind")),
    ],
)
def test_invalid_row_is_reported_with_row_and_column(table, lines, expected):
    assert get_locations(parse_lines, table, *lines) == [expected]
