import { ApiError, isRequestError, NetworkError } from '../../api/errors';
import type { FileSystem } from '../../platform/file-system';
import type { BackupProblem } from '../../storage/backup-records';

/** Left free for the databases, so that a backup or a restore never fills the disk. */
const RESERVED_BYTES = 20_000_000;

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, detail: string) {
    super(`${problem.reason}: ${detail}`);
    this.problem = problem;
  }
}

export function getBackupProblem(error: unknown): BackupProblem {
  if (error instanceof BackupError) return error.problem;
  if (error instanceof NetworkError) return { reason: 'offline' };
  // The backup continues after the next sign-in.
  if (error instanceof ApiError && error.status === 401) return { reason: 'interrupted' };
  if (isNotFoundError(error)) return { reason: 'missing' };
  return { reason: isRequestError(error) ? 'server' : 'storage' };
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

export async function assertFreeSpace(fileSystem: FileSystem, requiredBytes: number): Promise<void> {
  const freeBytes = await fileSystem.getFreeByteCount();
  if (freeBytes < requiredBytes + RESERVED_BYTES) {
    throw new BackupError({ reason: 'disk-full' }, `${freeBytes} bytes are free and requiredBytes is ${requiredBytes}`);
  }
}
