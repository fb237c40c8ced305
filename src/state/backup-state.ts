import { useStore } from 'zustand';

import {
  BACKUP_PROPERTIES,
  type BackupFailure,
  type BackupRecords,
  type DeviceBackup,
} from '../storage/backup-records';
import { writeProperty } from '../storage/properties';
import type { Account, AccountState } from './account';
import { useAccount } from './context';

export type BackupStep = 'preparing' | 'compressing' | 'verifying' | 'uploading' | 'downloading';

/** `fraction` is the completed part of `step`, from 0 to 1. */
export type BackupProgress = { operation: 'backup' | 'restore' | 'share'; step: BackupStep; fraction: number };

export type BackupState = BackupRecords & { progress: BackupProgress | null };

export function useBackupState<Selected>(selector: (state: BackupState) => Selected): Selected {
  return useStore(useAccount().backupStore, selector);
}

/** A backup records itself as interrupted when it starts, which is no failure while it still runs. */
export function selectBackupFailure({ failure, progress }: BackupState): BackupFailure | null {
  return failure?.problem.reason === 'interrupted' && progress?.operation === 'backup' ? null : failure;
}

/** Ignores holidays and swaps, which the server sends to a new installation without any input. */
export function selectIsInstallationEmpty(state: AccountState): boolean {
  const { assignments, absences, tags, entries, payRules, noteDates, photoDates, overridesByDate } = state;
  return (
    [assignments, absences, tags, entries, payRules].every((items) => items.length === 0) &&
    [noteDates, photoDates].every((dates) => dates.size === 0) &&
    [...overridesByDate.values()].every((override) => override.swapId !== null)
  );
}

export function getNewestDeviceBackup(account: Account): DeviceBackup | null {
  return account.backupStore.getState().deviceBackups[0] ?? null;
}

/** Archives that `deviceBackups` omits are deleted by the next cleanup, so the store changes only after the write. */
export async function saveDeviceBackups(account: Account, deviceBackups: DeviceBackup[]): Promise<void> {
  await writeProperty(account.deviceDatabase, BACKUP_PROPERTIES.deviceBackups, deviceBackups);
  account.backupStore.setState({ deviceBackups });
}

// These two change the store before the write, so that the screens report a full disk that also fails the write.

export function saveBackupDueSince(account: Account, dueSince: number | null): Promise<void> {
  account.backupStore.setState({ dueSince });
  return writeProperty(account.deviceDatabase, BACKUP_PROPERTIES.dueSince, dueSince);
}

export function saveBackupFailure(account: Account, failure: BackupFailure | null): Promise<void> {
  account.backupStore.setState({ failure });
  return writeProperty(account.deviceDatabase, BACKUP_PROPERTIES.failure, failure);
}
