"""Finds a table in a CSV or XLSX file, below any title rows."""

import csv
import io
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice
from pathlib import PurePath

import charset_normalizer

from turnout.importers.issues import ImportIssue, InvalidFileError, quote_value
from turnout.importers.limits import (
    MAX_COLUMN_COUNT,
    MAX_HEADER_ROW,
    MAX_ROW_COUNT,
    MAX_TABLE_BYTES,
    check_count,
    check_size,
)
from turnout.importers.rows import Header, Layout, Row
from turnout.importers.workbooks import read_sheets

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


@dataclass(frozen=True)
class Table:
    header: Header
    rows: Sequence[Row]


def read_table(content: bytes, file_name: str, *layouts: Layout) -> Table:
    """Returns the table whose header fits one of `layouts`. It has at least one row."""
    check_size(len(content), MAX_TABLE_BYTES)
    if PurePath(file_name).suffix.lower() in {".xlsx", ".xlsm", ".xls"} or content.startswith(b"PK\x03\x04"):
        header, records = _select_sheet(read_sheets(content), layouts)
    else:
        header, records = _select_delimiter(_decode_text(content), layouts)
    rows = list(islice(_iterate_rows(header, records), MAX_ROW_COUNT + 1))
    check_count(len(rows), MAX_ROW_COUNT, "rows")
    if not rows:
        raise InvalidFileError(ImportIssue("There are no rows below the column headings.", header.row_number))
    return Table(header, rows)


def stream_csv_rows(content: bytes, layout: Layout) -> Iterator[Row]:
    """Yields the rows of a CSV file that is too large to hold as a Table."""
    return _iterate_rows(*_select_delimiter(_decode_text(content), [layout]))


def _decode_text(content: bytes) -> str:
    # A one-byte sample turns off the ranking by plausibility, which reads the UTF-8 "€5" as Windows-1252.
    match = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, steps=1, chunk_size=1, preemptive_behaviour=False
    ).best()
    if match is None:
        raise InvalidFileError(ImportIssue("The file is not text in UTF-8, UTF-16 or Windows-1252, nor a workbook."))
    return str(match)


def _iterate_rows(header: Header, records: Iterable[Sequence[str]]) -> Iterator[Row]:
    """Yields the rows below the header, without empty rows and repetitions of the header."""
    column_count = len(header.headings)
    for number, cells in islice(enumerate(records, start=1), header.row_number, None):
        if "".join(cells[column_count:]).strip():
            message = "The row has more cells than there are headings. Put text that has a separator in quotes."
            raise InvalidFileError(ImportIssue(message, number))
        if "".join(cells).strip() and cells != header.headings:
            yield Row(header, number, cells)


def _select_delimiter(text: str, layouts: Sequence[Layout]) -> tuple[Header, Iterable[Sequence[str]]]:
    headers = {
        delimiter: _find_header(_split_records(text, delimiter, is_strict=False), layouts) for delimiter in DELIMITERS
    }
    delimiter = max(headers, key=lambda candidate: _rank_header(headers[candidate]))
    return _check_header(headers[delimiter], layouts), _split_records(text, delimiter, is_strict=True)


def _select_sheet(
    sheets: Mapping[str, Sequence[Sequence[str]]], layouts: Sequence[Layout]
) -> tuple[Header, Iterable[Sequence[str]]]:
    headers = {name: _find_header(records, layouts) for name, records in sheets.items()}
    matching_names = [name for name, header in headers.items() if header and not _get_missing_fields(header)]
    if len(matching_names) > 1:
        names = ", ".join(map(quote_value, matching_names))
        raise InvalidFileError(ImportIssue(f"Several sheets could be imported: {names}. Keep or show only one."))
    header = _check_header(max(headers.values(), key=_rank_header, default=None), layouts)
    return header, sheets[matching_names[0]]


def _split_records(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    """In strict mode an unclosed quote is an error; otherwise it would silently swallow the following rows."""
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        if is_strict:
            message = f"The row is not valid CSV ({error}). Check its quotation marks."
            raise InvalidFileError(ImportIssue(message, row_number)) from error


def _find_header(records: Iterable[Sequence[str]], layouts: Sequence[Layout]) -> Header | None:
    """Returns the leading row that fits a layout best, even if it lacks required columns."""
    headers = [
        Header(layout, number, cells, {name: index for index, name in enumerate(layout.match_fields(cells)) if name})
        for number, cells in enumerate(islice(records, MAX_HEADER_ROW), start=1)
        if len(cells) <= MAX_COLUMN_COUNT
        for layout in layouts
    ]
    return max((header for header in headers if header.column_indexes), key=_rank_header, default=None)


def _rank_header(header: Header | None) -> tuple[bool, int]:
    return (not _get_missing_fields(header), len(header.column_indexes)) if header else (False, 0)


def _get_missing_fields(header: Header) -> list[str]:
    return [name for name in header.layout.required if name not in header.column_indexes]


def _check_header(header: Header | None, layouts: Sequence[Layout]) -> Header:
    if header is None:
        expected = "; or ".join(", ".join(layout.required) for layout in layouts)
        raise InvalidFileError(ImportIssue(f"No row of column headings was found. Expected: {expected}."))
    issues = [ImportIssue("The column is missing.", header.row_number, name) for name in _get_missing_fields(header)]
    for index, name in enumerate(header.layout.match_fields(header.headings)):
        if name and header.column_indexes[name] != index:
            other_heading = quote_value(header.headings[header.column_indexes[name]])
            message = f"The later column {other_heading} has the same meaning. Remove or rename one of them."
            issues.append(ImportIssue(message, header.row_number, header.headings[index]))
    if issues:
        raise InvalidFileError(*issues)
    return header
