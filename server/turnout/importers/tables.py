"""Finds a table in a CSV or XLSX file, below any title rows, and gives access to its cells by field name."""

import csv
import io
import re
import unicodedata
from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from itertools import islice
from pathlib import PurePath
from typing import NoReturn, TypeVar

import charset_normalizer
from pydantic import BaseModel, ValidationError

from turnout.importers.issues import ImportIssue, InvalidFileError, quote_value
from turnout.importers.limits import MAX_ROW_COUNT, MAX_TABLE_BYTES, check_count, check_size
from turnout.importers.workbooks import read_sheets

Value = TypeVar("Value")
Model = TypeVar("Model", bound=BaseModel)

MAX_HEADER_ROW = 50
DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]

_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# ="007" is how CSV exports keep a spreadsheet from dropping leading zeros.
_TEXT_FORMULA = re.compile(r'="([^"]*)"')


@dataclass(frozen=True)
class Layout:
    """The columns of a table. A heading matches a field's name or an alias, ignoring case, spaces and punctuation."""

    required: Sequence[str]
    optional: Sequence[str] = ()
    aliases: Mapping[str, Sequence[str]] = field(default_factory=dict)

    def match_fields(self, headings: Sequence[str]) -> list[str | None]:
        field_by_heading = {
            normalize_word(heading): name
            for name in (*self.required, *self.optional)
            for heading in (name, *self.aliases.get(name, ()))
        }
        return [field_by_heading.get(normalize_word(heading)) for heading in headings]


@dataclass(frozen=True)
class Header:
    layout: Layout
    row_number: int
    headings: Sequence[str]
    column_indexes: Mapping[str, int]  # By field name, in the order of the file's columns.

    def get_heading(self, name: str) -> str:
        index = self.column_indexes.get(name)
        return name if index is None else _clean_cell(self.headings[index])


@dataclass(frozen=True, slots=True)
class Row:
    header: Header
    number: int
    cells: Sequence[str]

    def get_text(self, name: str) -> str:
        index = self.header.column_indexes.get(name)
        return _clean_cell(self.cells[index]) if index is not None and index < len(self.cells) else ""

    def parse_optional(self, name: str, parse: Callable[[str], Value]) -> Value | None:
        text = self.get_text(name)
        try:
            return parse(text) if text else None
        except ValueError as error:
            self.reject(name, str(error))

    def parse_required(self, name: str, parse: Callable[[str], Value]) -> Value:
        value = self.parse_optional(name, parse)
        if value is None:
            self.reject(name, "The cell is empty.")
        return value

    def build_model(self, model: type[Model], values: Mapping[str, object], column: str | None = None) -> Model:
        """Validates `values`. An error is reported at `column`, by default the column named as the invalid field."""
        try:
            return model.model_validate(values, by_alias=False, by_name=True)
        except ValidationError as error:
            issues = [self.create_issue(column or name, message) for name, message in describe_errors(error)]
            raise InvalidFileError(*issues) from error

    def create_issue(self, name: str | None, message: str) -> ImportIssue:
        return ImportIssue(message, self.number, name and self.header.get_heading(name))

    def reject(self, name: str | None, message: str) -> NoReturn:
        raise InvalidFileError(self.create_issue(name, message))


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
        header, records = _select_delimiter(decode_text(content), layouts)
    rows = list(islice(iterate_rows(header, records), MAX_ROW_COUNT + 1))
    check_count(len(rows), MAX_ROW_COUNT, "rows")
    if not rows:
        raise InvalidFileError(ImportIssue("There are no rows below the column headings.", header.row_number))
    return Table(header, rows)


def stream_csv_rows(content: bytes, layout: Layout) -> Iterator[Row]:
    """Yields the rows of a CSV file that is too large to hold as a Table."""
    return iterate_rows(*_select_delimiter(decode_text(content), [layout]))


def decode_text(content: bytes) -> str:
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1.0).best()
    if match is None:
        raise InvalidFileError(ImportIssue("The file is not text in UTF-8, UTF-16 or Windows-1252, nor a workbook."))
    return str(match)


def normalize_word(text: str) -> str:
    """Returns lower-case letters and digits only: "Start time" and "start_time" are both "starttime"."""
    return "".join(filter(str.isalnum, text.casefold()))


def describe_errors(error: ValidationError) -> Iterator[tuple[str | None, str]]:
    """Yields the field name and the message of each error."""
    for detail in error.errors():
        name = str(detail["loc"][0]) if detail["loc"] else None
        if detail["type"] == "string_too_short":
            yield name, "The cell is empty."
        elif detail["type"] == "string_too_long":
            yield name, f"{quote_value(detail['input'])} is longer than {detail['ctx']['max_length']:,} characters."
        else:
            yield name, detail["msg"].removeprefix("Value error, ")


def iterate_rows(header: Header, records: Iterable[Sequence[str]]) -> Iterator[Row]:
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


def _clean_cell(text: str) -> str:
    text = _INVISIBLE_CHARACTERS.sub("", text).replace("\r\n", "\n").replace("\xa0", " ").strip()
    if formula := _TEXT_FORMULA.fullmatch(text):
        text = formula[1]
    return unicodedata.normalize("NFC", text)
