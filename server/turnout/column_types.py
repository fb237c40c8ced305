from enum import StrEnum
from typing import Any, Generic, TypeVar

from pydantic import BaseModel
from sqlalchemy import Dialect, Enum, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

Model = TypeVar("Model", bound=BaseModel)


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the members' names in a VARCHAR column with a CHECK constraint."""
    return Enum(enum_class, native_enum=False, create_constraint=True, length=20)


class ModelJson(TypeDecorator[Model], Generic[Model]):
    """Stores a Pydantic model as JSONB, and None as SQL NULL."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, model_class: type[Model]) -> None:
        super().__init__()
        self.model_class = model_class

    def process_bind_param(self, value: Model | None, dialect: Dialect) -> dict[str, Any] | None:
        return None if value is None else value.model_dump(mode="json")

    def process_result_value(self, value: dict[str, Any] | None, dialect: Dialect) -> Model | None:
        return None if value is None else self.model_class.model_validate(value)
