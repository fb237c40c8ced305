"""Converts every exception of a request to an `ErrorResponse`."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from turnout.errors import (
    ApiError,
    DatabaseUnavailableError,
    InternalServerError,
    InvalidInputError,
    format_field_errors,
)

logger = structlog.get_logger()


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse({"code": error.code, "detail": error.detail}, error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return create_error_response(InvalidInputError(format_field_errors(error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return JSONResponse({"code": code, "detail": error.detail}, error.status_code, error.headers)

    @app.exception_handler(DatabaseUnavailableError)
    async def handle_database_error(_request: Request, error: DatabaseUnavailableError) -> JSONResponse:
        logger.error("database_unavailable", error=str(error.__cause__))
        return create_error_response(error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the exception again after this response, and uvicorn logs its traceback.
        return create_error_response(InternalServerError())
