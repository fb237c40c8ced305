import { z } from 'zod';

import type { ProgressListener } from '../platform/file-system';
import type { ApiClient } from './client';
import type { BackupListResponse, BackupMetadata, BackupResponse } from './generated/types.gen';
import { zBackupListResponse, zBackupResponse } from './generated/zod.gen';
import type { ResourceQuery } from './query-client';

type BackupTransfer = { backupId: string; filePath: string; onProgress: ProgressListener };
type BackupUpload = BackupTransfer & { metadata: BackupMetadata; shouldPrune: boolean };

export function createBackupsQuery(api: ApiClient): ResourceQuery<BackupListResponse> {
  return {
    queryKey: ['backups'],
    queryFn: () => api.request({ path: '/backups', schema: zBackupListResponse }),
    staleTime: 0,
  };
}

export function uploadBackup(
  api: ApiClient,
  { backupId, metadata, shouldPrune, ...transfer }: BackupUpload,
): Promise<BackupResponse> {
  return api.uploadFile({
    ...transfer,
    path: `/backups/${backupId}?prune=${shouldPrune}`,
    fields: { metadata: JSON.stringify(metadata) },
    schema: zBackupResponse,
  });
}

export function downloadBackup(api: ApiClient, { backupId, ...transfer }: BackupTransfer): Promise<void> {
  return api.downloadFile({ ...transfer, path: `/backups/${backupId}` });
}

export function deleteAccountBackup(api: ApiClient, backupId: string): Promise<void> {
  return api.request({ method: 'DELETE', path: `/backups/${backupId}`, schema: z.void() });
}
