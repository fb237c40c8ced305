import { z } from 'zod';

import type { SqliteConnection } from '../platform/sqlite';
import { type Property, readProperty } from './properties';

const deviceBackupSchema = z.object({
  id: z.string(),
  createdAt: z.number(),
  formatVersion: z.number(),
  byteCount: z.number(),
  sha256: z.string(),
  contentCounts: z.record(z.string(), z.number()),
  /** Digest of the rows and settings, which is equal for two backups of the same data. */
  fingerprint: z.string(),
  isBeforeRestore: z.boolean(),
  isUploaded: z.boolean(),
});

const backupProblemSchema = z.discriminatedUnion('reason', [
  z.object({
    reason: z.enum([
      'offline',
      'server',
      'missing',
      'disk-full',
      'storage',
      'interrupted',
      'damaged',
      'not-a-backup',
      'newer-format',
    ]),
  }),
  z.object({ reason: z.enum(['upload-limit', 'quota', 'extraction-limit']), limitBytes: z.number() }),
]);

const backupFailureSchema = z.object({ occurredAt: z.number(), problem: backupProblemSchema });

/** An archive in this installation's backup directory. */
export type DeviceBackup = z.infer<typeof deviceBackupSchema>;
export type BackupProblem = z.infer<typeof backupProblemSchema>;
export type BackupFailure = z.infer<typeof backupFailureSchema>;

/** Stored in the device database, so a restore leaves them alone. */
export type BackupRecords = {
  /** Newest first. */
  deviceBackups: DeviceBackup[];
  /** Epoch milliseconds at which the data was first seen to differ from the newest backup at the target. */
  dueSince: number | null;
  /** Null when the last backup succeeded. */
  failure: BackupFailure | null;
};

export const BACKUP_PROPERTIES: { [Key in keyof BackupRecords]: Property<BackupRecords[Key]> } = {
  deviceBackups: { name: 'device-backups', schema: deviceBackupSchema.array() },
  dueSince: { name: 'backup-due-since', schema: z.number().nullable() },
  failure: { name: 'backup-failure', schema: backupFailureSchema.nullable() },
};

/** The server applies retention to each installation separately. */
export const INSTALLATION_ID_PROPERTY: Property<string> = { name: 'installation-id', schema: z.string() };

export async function readBackupRecords(deviceDatabase: SqliteConnection): Promise<BackupRecords> {
  const [deviceBackups, dueSince, failure] = await Promise.all([
    readProperty(deviceDatabase, BACKUP_PROPERTIES.deviceBackups),
    readProperty(deviceDatabase, BACKUP_PROPERTIES.dueSince),
    readProperty(deviceDatabase, BACKUP_PROPERTIES.failure),
  ]);
  return { deviceBackups: deviceBackups ?? [], dueSince, failure };
}
