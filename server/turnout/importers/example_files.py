"""The example files that the back office offers for download."""

from importlib.resources import files
from typing import Literal

ExampleName = Literal["roster-grid", "roster-days", "timetable", "errors", "radio", "contacts", "codes"]


def read_example_file(name: ExampleName) -> bytes:
    """Returns CSV. The name of a reference table's example is its ReferenceTable value."""
    return files(__package__).joinpath("examples", f"{name}.csv").read_bytes()
