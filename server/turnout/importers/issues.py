"""Validation errors of an imported file. Their messages are shown to the content administrator."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass

from turnout.errors import ApiError

MAX_ISSUE_COUNT = 100
MAX_QUOTED_LENGTH = 40


@dataclass(frozen=True)
class ImportIssue:
    message: str
    row: int | None = None  # Counts from 1, as a spreadsheet shows it.
    column: str | None = None  # The column's heading as written in the file.
    file: str | None = None  # The member of a GTFS feed, such as "trips.txt".

    def __str__(self) -> str:
        parts = [self.file, self.row and f"row {self.row}", self.column and f'column "{self.column}"']
        location = ", ".join(part for part in parts if part)
        return f"{location}: {self.message}" if location else self.message


class InvalidFileError(ApiError):
    """The file cannot be imported; `issues` lists the reasons."""

    status_code = 422
    code = "invalid_file"

    def __init__(self, *issues: ImportIssue) -> None:
        super().__init__("\n".join(map(str, issues)))
        self.issues: Sequence[ImportIssue] = issues


class IssueCollector:
    """Accumulates issues, so that one attempt reports up to MAX_ISSUE_COUNT of them."""

    def __init__(self) -> None:
        self._issues: list[ImportIssue] = []

    def add(self, *issues: ImportIssue) -> None:
        self._issues.extend(issues)
        if len(self._issues) >= MAX_ISSUE_COUNT:
            raise InvalidFileError(*self._issues, ImportIssue(f"Checking stopped after {MAX_ISSUE_COUNT} errors."))

    @contextmanager
    def capture(self) -> Iterator[None]:
        """Records an InvalidFileError raised in the block, and continues after the block."""
        try:
            yield
        except InvalidFileError as error:
            self.add(*error.issues)

    def raise_if_any(self) -> None:
        if self._issues:
            raise InvalidFileError(*self._issues)


def quote_value(value: str) -> str:
    """Returns `value` in quotes, shortened and on one line."""
    value = " ".join(value.split())
    return f'"{value}"' if len(value) <= MAX_QUOTED_LENGTH else f'"{value[:MAX_QUOTED_LENGTH]}…"'
