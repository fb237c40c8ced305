"""The rows of an imported table, whose cells are read by field name."""

import re
import unicodedata
from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from functools import lru_cache
from typing import NoReturn, TypeVar

from pydantic import BaseModel, ValidationError

from turnout.importers.issues import ImportIssue, InvalidFileError, quote_value

Value = TypeVar("Value")
Model = TypeVar("Model", bound=BaseModel)

_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# ="007" is how CSV exports keep a spreadsheet from dropping leading zeros.
_TEXT_FORMULA = re.compile(r'="([^"]*)"')
_FORMULA_ERRORS = frozenset({"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"})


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
        text = _clean_cell(self.cells[index]) if index is not None and index < len(self.cells) else ""
        if text in _FORMULA_ERRORS:
            self.reject(name, f"The cell has the spreadsheet error {text}.")
        return text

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
            issues = [self.create_issue(column or name, message) for name, message in _describe_errors(error)]
            raise InvalidFileError(*issues) from error

    def create_issue(self, name: str | None, message: str) -> ImportIssue:
        return ImportIssue(message, self.number, name and self.header.get_heading(name))

    def reject(self, name: str | None, message: str) -> NoReturn:
        raise InvalidFileError(self.create_issue(name, message))


def normalize_word(text: str) -> str:
    """Returns lower-case letters and digits only: "Start time" and "start_time" are both "starttime"."""
    return "".join(filter(str.isalnum, text.casefold()))


def _describe_errors(error: ValidationError) -> Iterator[tuple[str | None, str]]:
    """Yields the field name and the message of each error."""
    for detail in error.errors():
        name = str(detail["loc"][0]) if detail["loc"] else None
        if detail["type"] == "string_too_short":
            yield name, "The cell is empty."
        elif detail["type"] == "string_too_long":
            yield name, f"{quote_value(detail['input'])} is longer than {detail['ctx']['max_length']:,} characters."
        else:
            yield name, detail["msg"].removeprefix("Value error, ")


@lru_cache(maxsize=8192)  # Times, stations and ids repeat throughout a timetable.
def _clean_cell(text: str) -> str:
    text = _INVISIBLE_CHARACTERS.sub("", text).replace("\r\n", "\n").replace("\xa0", " ").strip()
    if formula := _TEXT_FORMULA.fullmatch(text):
        text = formula[1]
    return unicodedata.normalize("NFC", text)
