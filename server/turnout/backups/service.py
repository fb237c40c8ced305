from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from turnout.backups import storage
from turnout.backups.errors import BackupConflictError, ChecksumMismatchError, QuotaExceededError
from turnout.backups.models import Backup
from turnout.backups.schemas import BackupMetadata
from turnout.config import get_settings
from turnout.errors import NotFoundError, UnauthorizedError
from turnout.locking import lock_users
from turnout.units import MEGABYTE

BACKUPS_PER_INSTALLATION = 7


def list_backups(session: Session, user_id: UUID) -> Sequence[Backup]:
    """Most recently uploaded first. Retention uses this order, because a phone's clock can be wrong."""
    return session.scalars(select(Backup).where(Backup.user_id == user_id).order_by(Backup.uploaded_at.desc())).all()


def get_backup(session: Session, user_id: UUID, backup_id: UUID) -> Backup:
    backup = session.get(Backup, backup_id)
    if backup is None or backup.user_id != user_id:
        raise NotFoundError
    return backup


def delete_backups(session: Session, backups: Sequence[Backup]) -> None:
    """Delete the rows, commit, and then delete the files, so that a listed backup always has its file."""
    paths = [storage.get_backup_path(backup.user_id, backup.id) for backup in backups]
    session.execute(delete(Backup).where(Backup.id.in_([backup.id for backup in backups])))
    session.commit()
    for path in paths:
        path.unlink(missing_ok=True)


def _select_obsolete_backups(backups: Sequence[Backup], installation_id: str) -> list[Backup]:
    """Return the backups of `installation_id` that one more upload pushes out of retention."""
    installation_backups = [backup for backup in backups if backup.installation_id == installation_id]
    return installation_backups[BACKUPS_PER_INSTALLATION - 1 :]


def count_used_bytes(backups: Sequence[Backup]) -> int:
    return sum(backup.size_bytes for backup in backups)


def _check_quota(used_bytes: int) -> None:
    quota_bytes = get_settings().backup_quota_bytes
    if used_bytes > quota_bytes:
        raise QuotaExceededError(f"The account's backups would exceed its quota of {quota_bytes / MEGABYTE:g} MB")


def store_backup(
    session: Session,
    user_id: UUID,
    backup_id: UUID,
    metadata: BackupMetadata,
    staged_file: storage.StagedFile,
    *,
    should_prune: bool,
) -> Backup:
    """Verify and publish an upload, apply retention and commit. Repeating an upload changes nothing."""
    if staged_file.sha256 != metadata.sha256:
        raise ChecksumMismatchError
    # One account's uploads run in turn, so that together they cannot exceed the quota.
    if not lock_users(session, user_id):
        raise UnauthorizedError  # the account was deleted during the upload
    if session.get(Backup, backup_id) is not None:
        existing_backup = get_backup(session, user_id, backup_id)
        if existing_backup.sha256 != metadata.sha256:
            raise BackupConflictError
        storage.publish_file(staged_file, user_id, backup_id)  # replaces a file that the storage has lost
        return existing_backup

    backups = list_backups(session, user_id)
    obsolete_backups = _select_obsolete_backups(backups, metadata.installation_id) if should_prune else []
    _check_quota(count_used_bytes(backups) - count_used_bytes(obsolete_backups) + staged_file.size_bytes)

    backup = Backup(
        id=backup_id, user_id=user_id, size_bytes=staged_file.size_bytes, **metadata.model_dump(by_alias=False)
    )
    session.add(backup)
    session.flush()
    storage.publish_file(staged_file, user_id, backup_id)
    delete_backups(session, obsolete_backups)
    return backup


def purge_orphaned_files(session: Session) -> None:
    """Delete the files without a row, which a process leaves when it is killed during an upload or a deletion.

    An archive is deleted only when the database lists a later upload of its user. An empty database or an older dump
    therefore costs no backup.
    """
    old_paths = storage.list_old_staged_files()
    last_uploads = session.execute(select(Backup.user_id, func.max(Backup.uploaded_at)).group_by(Backup.user_id))
    for user_id, last_uploaded_at in last_uploads:
        old_paths |= storage.list_old_archives(user_id, last_uploaded_at)
    keys = session.execute(select(Backup.user_id, Backup.id))
    for path in old_paths - {storage.get_backup_path(user_id, backup_id) for user_id, backup_id in keys}:
        path.unlink(missing_ok=True)
