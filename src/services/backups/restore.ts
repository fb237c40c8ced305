import type { Platform } from '../../platform/platform';
import type { SqliteConnection } from '../../platform/sqlite';
import type { Account, AccountState } from '../../state/account';
import { selectIsInstallationEmpty } from '../../state/backup-state';
import type { AppRuntime } from '../../state/runtime';
import { reopenAccount } from '../../state/session-actions';
import {
  getDataDirectoryKey,
  getPersonalDatabasePath,
  getPhotoDirectory,
  getSettingsKey,
} from '../../storage/account-locations';
import { NewerSchemaError, openDatabase } from '../../storage/database';
import { PERSONAL_MIGRATIONS } from '../../storage/migrations/personal';
import { loadPersonalData, PERSONAL_DATA_KEYS } from '../../storage/personal-data';
import { writeProperty } from '../../storage/properties';
import { type Settings, settingsSchema } from '../../storage/settings';
import { selectRows } from '../../storage/table';
import { photoTable } from '../../storage/tables/day-records';
import { lastSwapSequenceProperty } from '../../storage/tables/swaps';
import { BackupError } from './backup-errors';
import { createDataDirectoryPath, createStagingDirectory } from './backup-files';
import { DATABASE_ENTRY, getPhotoEntry, type Manifest, SETTINGS_ENTRY } from './backup-format';
import type { Backup } from './backup-list';
import { assertAccountOpen, runExclusively, runWithProgress, type StartStep } from './backup-operation';
import { createDeviceBackup } from './device-backup';
import { type ExtractedArchive, extractVerifiedArchive, throwDamagedError } from './extract-archive';
import { obtainArchive } from './stored-backups';

/** Verified and migrated data that the account does not use yet. */
type StagedData = { manifest: Manifest; dataDirectory: string; settings: Settings };

/** Closes `account` and opens it again with the backup's data. */
export function restoreBackup(runtime: AppRuntime, account: Account, backup: Backup): Promise<void> {
  return runRestore(account, async (startStep) => {
    const archivePath = await obtainArchive(account, backup, startStep);
    await switchToStagedData(runtime, account, await stageArchive(account, archivePath, startStep), startStep);
  });
}

/** Calls `confirmRestore` once the picked file is verified. Resolves to false when that declines. */
export function restoreFile(
  runtime: AppRuntime,
  account: Account,
  fileUri: string,
  confirmRestore: (manifest: Manifest) => Promise<boolean>,
): Promise<boolean> {
  return runRestore(account, async (startStep) => {
    const archivePath = `${await createStagingDirectory(account)}/picked.zip`;
    await account.platform.fileSystem.importFile(fileUri, archivePath);
    const stagedData = await stageArchive(account, archivePath, startStep);
    if (!(await confirmRestore(stagedData.manifest))) return false;
    await switchToStagedData(runtime, account, stagedData, startStep);
    return true;
  });
}

function runRestore<Result>(account: Account, task: (startStep: StartStep) => Promise<Result>): Promise<Result> {
  return runExclusively(account, () => runWithProgress(account, 'restore', task));
}

async function stageArchive(account: Account, archivePath: string, startStep: StartStep): Promise<StagedData> {
  const { fileSystem } = account.platform;
  const archive = await extractVerifiedArchive(account, archivePath, startStep('verifying'));
  const { directory, manifest } = archive;
  const settings = await readArchivedSettings(account.platform, archive).catch(throwDamagedError);

  // Only listed files are moved, so an unverified entry such as a SQLite journal never reaches the data directory.
  const dataDirectory = createDataDirectoryPath(account);
  const databasePath = getPersonalDatabasePath(dataDirectory);
  await fileSystem.createDirectory(getPhotoDirectory(dataDirectory));
  await fileSystem.moveFile(`${directory}/${DATABASE_ENTRY}`, databasePath);
  for (const fileName of await migrateDatabase(account, databasePath, manifest)) {
    const entry = getPhotoEntry(fileName);
    if (!(entry in manifest.checksums)) throwDamagedError(`The manifest does not list ${entry}`);
    await fileSystem.moveFile(`${directory}/${entry}`, `${getPhotoDirectory(dataDirectory)}/${fileName}`);
  }
  return { manifest, dataDirectory, settings };
}

async function readArchivedSettings({ fileSystem }: Platform, { directory }: ExtractedArchive): Promise<Settings> {
  return settingsSchema.parse(JSON.parse(await fileSystem.readText(`${directory}/${SETTINGS_ENTRY}`)));
}

/** Also proves that the account can open with the result. Resolves to the file names of its photos. */
async function migrateDatabase(
  { platform, userId }: Account,
  databasePath: string,
  manifest: Manifest,
): Promise<Set<string>> {
  const database = await openDatabase(platform.sqlite, databasePath, PERSONAL_MIGRATIONS).catch((error: unknown) => {
    if (error instanceof NewerSchemaError) throw new BackupError({ reason: 'newer-format' }, error.message);
    return throwDamagedError(error);
  });
  try {
    await assertIntegrity(database);
    // Another account's position in its swaps would make this account skip its own.
    if (manifest.userId !== userId) await writeProperty(database, lastSwapSequenceProperty, 0);
    await loadPersonalData(database, PERSONAL_DATA_KEYS);
    return new Set((await selectRows(database, photoTable)).map(({ fileName }) => fileName));
  } catch (error) {
    return throwDamagedError(error);
  } finally {
    await database.close();
  }
}

async function assertIntegrity(database: SqliteConnection): Promise<void> {
  const [row] = await database.query('PRAGMA integrity_check');
  if (row?.integrity_check !== 'ok') throw new Error(`integrity_check returned ${row?.integrity_check}`);
}

async function switchToStagedData(
  runtime: AppRuntime,
  account: Account,
  { dataDirectory, settings }: StagedData,
  startStep: StartStep,
): Promise<void> {
  if (!selectIsInstallationEmpty(account.store.getState())) {
    await createDeviceBackup(account, startStep, { isBeforeRestore: true });
  }
  assertAccountOpen(account);
  const backupTarget = chooseBackupTarget(account.store.getState(), settings);
  // This one atomic write is the only change to the current data.
  await reopenAccount(runtime, () =>
    account.platform.keyValueStore.setMany({
      [getDataDirectoryKey(account.userId)]: dataDirectory,
      [getSettingsKey(account.userId)]: JSON.stringify({ ...settings, backupTarget }),
    }),
  );
}

/** Keeps the current target. On an empty installation `account` is only the default, so an archived `device` applies. */
function chooseBackupTarget(state: AccountState, archivedSettings: Settings): Settings['backupTarget'] {
  if (selectIsInstallationEmpty(state) && archivedSettings.backupTarget === 'device') return 'device';
  return state.settings.backupTarget;
}
