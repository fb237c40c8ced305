from turnout.errors import ApiError


class ChecksumMismatchError(ApiError):
    status_code = 422
    code = "checksum_mismatch"
    detail = "The SHA-256 of the file differs from metadata.sha256"


class BackupConflictError(ApiError):
    status_code = 409
    code = "backup_conflict"
    detail = "A backup with this id and different content exists"


class QuotaExceededError(ApiError):
    status_code = 409
    code = "quota_exceeded"
    detail = "The account's backups would exceed its quota"


class StorageUnavailableError(ApiError):
    status_code = 507
    code = "storage_unavailable"
    detail = "The server cannot write to its backup storage"
