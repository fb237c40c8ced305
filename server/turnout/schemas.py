"""The base classes of request and response bodies."""

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

MAX_INT32 = 2**31 - 1  # The range of a PostgreSQL integer.


def check_storable_text(value: object) -> None:
    """Raise ValueError when `value` is or contains a string that PostgreSQL cannot store."""
    if isinstance(value, str):
        if "\x00" in value:
            raise ValueError("text must not contain NUL characters")
        # UnicodeEncodeError, a ValueError, reports an unpaired surrogate.
        value.encode()
    elif isinstance(value, dict):
        check_storable_text([*value, *value.values()])
    elif isinstance(value, BaseModel):
        check_storable_text([field_value for _, field_value in value])
    elif isinstance(value, list):
        for item in value:
            check_storable_text(item)


class Schema(BaseModel):
    """A body with camelCase JSON keys. `model_validate` also accepts an ORM object."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, from_attributes=True
    )


class InputSchema(Schema):
    """A request body or form with free text. The check covers nested models, and is too slow for responses."""

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        check_storable_text(value)
        return value


class ErrorResponse(Schema):
    """`code` is stable and meant for programs; `detail` is meant for people."""

    code: str
    detail: str
