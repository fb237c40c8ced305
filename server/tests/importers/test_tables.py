import codecs
from datetime import time, timedelta

import pytest

from tests.importers.files import build_csv, create_workbook, get_issues, get_locations, save_workbook
from turnout.importers.limits import MAX_ROW_COUNT, MAX_TABLE_BYTES
from turnout.importers.rows import Layout
from turnout.importers.tables import read_table

LAYOUT = Layout(required=("code", "start_place"))
TEXT = "code,start_place\n007,São Telmo \N{EN DASH} Três Fontes\n"
EXPECTED_CELLS = [("007", "São Telmo \N{EN DASH} Três Fontes")]


def read_cells(content, file_name="table.csv"):
    return [(row.get_text("code"), row.get_text("start_place")) for row in read_table(content, file_name, LAYOUT).rows]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encodings_give_the_same_cells(encoding):
    assert read_cells(TEXT.encode(encoding)) == EXPECTED_CELLS


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
@pytest.mark.parametrize("row_count", [1, 150_000])
@pytest.mark.parametrize("text", ["€5", "Évora"])
def test_one_non_ascii_cell_in_the_last_row_is_decoded(encoding, row_count, text):
    content = "code,start_place\n" + f"1,{'x' * 70}\n" * row_count + f"2,{text}\n"

    assert read_table(content.encode(encoding), "table.csv", LAYOUT).rows[-1].get_text("start_place") == text


def test_big_endian_utf_16_gives_the_same_cells():
    assert read_cells(codecs.BOM_UTF16_BE + TEXT.encode("utf-16-be")) == EXPECTED_CELLS


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(TEXT.replace(",", ";"), id="semicolons"),
        pytest.param(TEXT.replace(",", "\t"), id="tabs"),
        pytest.param(TEXT.replace("\n", "\r\n"), id="crlf"),
        pytest.param("Codes, winter 2026\n\n" + TEXT.replace(",", ";"), id="title-row"),
        pytest.param(TEXT.replace("\n", "\n\n,\n"), id="empty-rows"),
        pytest.param(TEXT.replace("code,start_place", "CODE , Start Place"), id="header-case"),
        pytest.param(TEXT + "code,start_place\n", id="repeated-header"),
        pytest.param(TEXT.replace("007", '="007"'), id="text-formula"),
        pytest.param(TEXT.replace("007", "\N{NO-BREAK SPACE}007\N{ZERO WIDTH SPACE} "), id="invisible-characters"),
    ],
)
def test_saved_variations_give_the_same_cells(text):
    assert read_cells(text.encode()) == EXPECTED_CELLS


def test_row_numbers_count_title_and_empty_rows_and_not_line_breaks_in_cells():
    content = build_csv("Title", "code,start_place", '1,"two\nlines"', "", "2,Central")

    assert [row.number for row in read_table(content, "table.csv", LAYOUT).rows] == [3, 5]


def test_missing_column_is_named():
    assert get_locations(read_cells, build_csv("Title", "code,other", "1,2")) == [(2, "start_place")]


def test_two_columns_with_the_same_meaning_are_refused():
    assert get_locations(read_cells, build_csv("code,start_place,Code", "1,2,3")) == [(1, "code")]


def test_unquoted_separator_is_refused():
    assert get_locations(read_cells, build_csv("code,start_place", "1,Central, platform 2")) == [(2, None)]


def test_unclosed_quote_is_refused():
    assert get_locations(read_cells, build_csv("code,start_place", '1,"Central', "2,Harbour")) == [(2, None)]


@pytest.mark.parametrize(
    ("content", "file_name", "expected"),
    [
        (b"", "table.csv", "No row of column headings"),
        (b"code,start_place\n", "table.csv", "no rows below"),
        (b"\x89PNG\x81\x8d\x90", "table.csv", "not text"),
        (b"PK\x03\x04truncated", "table.xlsx", "workbook cannot be read"),
    ],
)
def test_unusable_file_gets_a_message_with_the_cause(content, file_name, expected):
    assert expected in get_issues(read_cells, content, file_name)[0].message


def test_file_over_the_size_limit_is_refused():
    assert "20 MB" in get_issues(read_cells, b" " * (MAX_TABLE_BYTES + 1))[0].message


def test_file_over_the_row_limit_is_refused():
    content = b"code,start_place\n" + b"1,2\n" * (MAX_ROW_COUNT + 1)

    assert "200,000 rows" in get_issues(read_cells, content)[0].message


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        ("007", "@", "007"),
        (101, "General", "101"),
        (7, "000", "007"),
        (2079460100, "000\\ 0000\\ 0000", "02079460100"),
        (2079460100, "0##########", "02079460100"),
        (612345678, '0#" "##" "##" "##" "##', "0612345678"),
        (2079460100, '000" "0000" "0000', "02079460100"),
        (2079460100, "(000)\\ 0000\\ 0000", "02079460100"),
        (2079460100, '"0"##########', "02079460100"),
        (210000100, '"+351 "000\\ 000\\ 000', "+351210000100"),
        (1234, "000", "1234"),
        (2.1, "0.00", "2.10"),
        (2, "0.0", "2.0"),
        (6.2, "00.00", "06.20"),
        (time(6, 20), "h:mm", "06:20"),
        (0.26388888, "h:mm", "06:20"),
        (timedelta(hours=25, minutes=10), "[h]:mm", "25:10"),
        (1510 / 1440, "h:mm", "25:10"),
        (1, "h:mm", "24:00"),
    ],
)
def test_workbook_cell_keeps_its_meaning(value, number_format, expected):
    workbook = create_workbook(["code", "start_place"], [value, "Central"])
    workbook.active["A2"].number_format = number_format

    assert read_cells(save_workbook(workbook), "table.xlsx") == [(expected, "Central")]


def test_cell_merged_downwards_applies_to_each_row():
    workbook = create_workbook(["code", "start_place"], [1, "Central"], [2])
    workbook.active.merge_cells("B2:B3")

    assert read_cells(save_workbook(workbook), "table.xlsx") == [("1", "Central"), ("2", "Central")]


def test_cell_merged_downwards_keeps_its_leading_zeros_in_each_row():
    workbook = create_workbook(["code", "start_place"], [7, "Central"], [None, "Harbour"])
    workbook.active["A2"].number_format = "000"
    workbook.active.merge_cells("A2:A3")

    assert read_cells(save_workbook(workbook), "table.xlsx") == [("007", "Central"), ("007", "Harbour")]


def test_formula_error_is_refused():
    content = save_workbook(create_workbook([], ["code", "start_place"], [1, "#REF!"]))

    assert get_locations(read_cells, content, "table.xlsx") == [(3, "start_place")]


def test_table_is_found_behind_a_cover_sheet():
    workbook = create_workbook(["code", "start_place"], [1, "Central"])
    workbook.create_sheet("Cover", 0).append(["Winter 2026"])

    assert read_cells(save_workbook(workbook), "table.xlsx") == [("1", "Central")]


def test_two_matching_sheets_are_refused():
    workbook = create_workbook(["code", "start_place"], [1, "Central"])
    workbook.copy_worksheet(workbook.active)

    assert "Several sheets" in get_issues(read_cells, save_workbook(workbook), "table.xlsx")[0].message
