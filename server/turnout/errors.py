"""Errors that services raise. The API sends them as `{code, detail}`, and the CLI prints the detail."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any, ClassVar

from turnout.schemas import ErrorResponse

MAX_REPORTED_FIELD_ERRORS = 10


class ApiError(Exception):
    """A subclass sets `status_code`, `code` and a default `detail`."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    detail: str

    def __init__(self, detail: str | None = None, *, headers: dict[str, str] | None = None) -> None:
        if detail is not None:
            self.detail = detail
        self.headers = headers
        super().__init__(self.detail)


class BadRequestError(ApiError):
    status_code = 400
    code = "bad_request"
    detail = "The request body cannot be parsed"


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    detail = "The bearer token is missing, invalid, expired or revoked"

    def __init__(self) -> None:
        super().__init__(headers={"WWW-Authenticate": "Bearer"})


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    detail = "Not found"


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"
    detail = "The request body exceeds the size limit"


class InvalidInputError(ApiError):
    status_code = 422
    code = "validation_error"
    detail = "A parameter or body field is invalid"


class InternalServerError(ApiError):
    status_code = 500
    code = "internal_error"
    detail = "Internal server error"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    detail = "The database is unavailable"


def format_field_errors(field_errors: Sequence[Mapping[str, Any]]) -> str:
    """Name each invalid field without echoing its value, which can be a password."""
    return "; ".join(
        f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}".removeprefix(": ")
        for field_error in field_errors[:MAX_REPORTED_FIELD_ERRORS]
    )


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument, e.g. `responses=describe_errors(NotFoundError)`."""
    descriptions: defaultdict[int, list[str]] = defaultdict(list)
    for error_type in error_types:
        descriptions[error_type.status_code].append(f"`{error_type.code}`: {error_type.detail}")
    return {
        status_code: {"model": ErrorResponse, "description": "\n\n".join(lines)}
        for status_code, lines in descriptions.items()
    }
