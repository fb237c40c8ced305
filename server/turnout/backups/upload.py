"""Receives a backup as a multipart form.

The route parses the form itself, because FastAPI reads an `UploadFile` parameter before it authenticates. It uses two
short transactions in place of `DatabaseSession`, which would hold a connection for the whole transfer.
"""

from uuid import UUID

import structlog
from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from turnout.accounts.dependencies import BearerToken
from turnout.accounts.tokens import authenticate_token
from turnout.backups import service, storage
from turnout.backups.errors import StorageUnavailableError
from turnout.backups.models import Backup
from turnout.backups.schemas import BackupMetadata
from turnout.database import open_session
from turnout.errors import BadRequestError, InvalidInputError
from turnout.transactions import run_in_transaction

OPENAPI_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["metadata", "file"],
                "properties": {
                    "metadata": {"$ref": "#/components/schemas/BackupMetadata"},
                    "file": {"type": "string", "format": "binary"},
                },
            },
            "encoding": {"metadata": {"contentType": "application/json"}},
        }
    },
}

logger = structlog.get_logger()


def authenticate_uploader(token: BearerToken) -> UUID:
    """Return the id of the token's user."""
    with open_session() as session:
        return authenticate_token(session, token).user_id


def _parse_form(form: FormData) -> tuple[BackupMetadata, UploadFile]:
    metadata_json, file = form.get("metadata"), form.get("file")
    if not isinstance(metadata_json, str) or not isinstance(file, UploadFile):
        raise InvalidInputError("The form needs a text field `metadata` and a file field `file`")
    try:
        return BackupMetadata.model_validate_json(metadata_json), file
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


async def receive_backup(request: Request, user_id: UUID, backup_id: UUID, *, should_prune: bool) -> Backup:
    try:
        async with request.form(max_files=1, max_fields=1) as form:
            metadata, file = _parse_form(form)
            async with storage.stage_file(file.read) as staged_file:
                return await run_in_transaction(
                    service.store_backup, user_id, backup_id, metadata, staged_file, should_prune=should_prune
                )
    except ClientDisconnect as error:
        raise BadRequestError("The client disconnected during the upload") from error
    except OSError as error:
        logger.error("backup_storage_unavailable", error=str(error))
        raise StorageUnavailableError from error
