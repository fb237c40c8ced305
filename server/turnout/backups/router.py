from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request
from fastapi.responses import FileResponse

from turnout.accounts.dependencies import CurrentUser
from turnout.backups import service, storage, upload
from turnout.backups.errors import (
    BackupConflictError,
    ChecksumMismatchError,
    QuotaExceededError,
    StorageUnavailableError,
)
from turnout.backups.models import Backup
from turnout.backups.schemas import BackupListResponse, BackupMetadata, BackupResponse
from turnout.config import get_settings
from turnout.dependencies import DatabaseSession
from turnout.errors import InvalidInputError, NotFoundError, UnauthorizedError, describe_errors

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(prefix="/backups", tags=["backups"], responses=describe_errors(UnauthorizedError))


def _create_backup_response(backup: Backup) -> BackupResponse:
    return BackupResponse(
        id=backup.id,
        size_bytes=backup.size_bytes,
        uploaded_at=backup.uploaded_at,
        metadata=BackupMetadata.model_validate(backup),
    )


@router.get("")
def list_backups(user: CurrentUser, session: DatabaseSession) -> BackupListResponse:
    backups = service.list_backups(session, user.id)
    return BackupListResponse(
        backups=[_create_backup_response(backup) for backup in backups],
        used_bytes=service.count_used_bytes(backups),
        quota_bytes=get_settings().backup_quota_bytes,
        max_backup_bytes=get_settings().backup_max_bytes,
    )


@router.put(
    "/{backup_id}",
    openapi_extra={"requestBody": upload.OPENAPI_REQUEST_BODY},
    responses=describe_errors(
        NotFoundError,
        BackupConflictError,
        QuotaExceededError,
        InvalidInputError,
        ChecksumMismatchError,
        StorageUnavailableError,
    ),
)
async def upload_backup(
    backup_id: UUID,
    request: Request,
    user_id: Annotated[UUID, Depends(upload.authenticate_uploader)],
    prune: Annotated[bool, Query(description="False for the backup that is taken before a restore.")] = True,
) -> BackupResponse:
    """Idempotent. Once the archive is verified, all but the installation's last 7 backups are deleted."""
    return _create_backup_response(await upload.receive_backup(request, user_id, backup_id, should_prune=prune))


@router.get(
    "/{backup_id}",
    response_class=FileResponse,
    responses={
        HTTPStatus.OK.value: {"content": {ZIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}},
        **describe_errors(NotFoundError),
    },
)
def download_backup(backup_id: UUID, user: CurrentUser, session: DatabaseSession) -> FileResponse:
    backup = service.get_backup(session, user.id, backup_id)
    path = storage.get_backup_path(user.id, backup.id)
    if not path.is_file():
        raise NotFoundError(f"The archive of backup {backup.id} is missing from the server's storage")
    return FileResponse(path, media_type=ZIP_MEDIA_TYPE, filename=path.name, headers={"Cache-Control": "no-store"})


@router.delete("/{backup_id}", status_code=HTTPStatus.NO_CONTENT, responses=describe_errors(NotFoundError))
def delete_backup(backup_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_backups(session, [service.get_backup(session, user.id, backup_id)])
