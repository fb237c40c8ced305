import { z } from 'zod';

import type { SqliteConnection } from '../../platform/sqlite';
import type { Account } from '../../state/account';
import { getAccountDirectory } from '../../storage/account-locations';
import { type Property, readProperty, writeProperty } from '../../storage/properties';
import { revisionProperty } from '../../storage/revision';
import { createSerialQueue } from '../../storage/serial-queue';
import { type Settings, settingsSchema } from '../../storage/settings';

const TABLE_NAMES_SQL = `SELECT name FROM sqlite_master
  WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name <> 'android_metadata' ORDER BY name`;

/** Calls share one temporary file. */
const enqueueHashing = createSerialQueue();

const cachedFingerprintProperty: Property<{ key: string; fingerprint: string }> = {
  name: 'cached-fingerprint',
  schema: z.object({ key: z.string(), fingerprint: z.string() }),
};

/** The fingerprint of the open data. Computing it reads every row, so it is kept until the next write. */
export async function getCurrentFingerprint(account: Account): Promise<string> {
  const { dataDirectory, deviceDatabase, personalDatabase, store } = account;
  const { settings } = store.getState();
  const key = JSON.stringify([dataDirectory, await readProperty(personalDatabase, revisionProperty), settings]);
  const cached = await readProperty(deviceDatabase, cachedFingerprintProperty);
  if (cached?.key === key) return cached.fingerprint;

  const fingerprint = await computeFingerprint(account, personalDatabase, settings);
  await writeProperty(deviceDatabase, cachedFingerprintProperty, { key, fingerprint });
  return fingerprint;
}

/**
 * A digest of all rows and settings. The database file's own digest would not do: its bytes also change when it is
 * opened, or when a row is replaced by an equal one. Photo files are immutable, so their rows stand for them.
 */
export async function computeFingerprint(
  { platform: { fileSystem }, userId }: Account,
  database: SqliteConnection,
  settings: Settings,
): Promise<string> {
  const tables = await database.query(TABLE_NAMES_SQL);
  const tableTexts = await Promise.all(tables.map(({ name }) => serializeTable(database, String(name))));

  // Hashing a file is native, and keeps megabytes of notes off the JavaScript thread.
  const path = `${getAccountDirectory(userId)}/fingerprint.txt`;
  return enqueueHashing(async () => {
    try {
      await fileSystem.writeText(path, [JSON.stringify(settingsSchema.parse(settings)), ...tableTexts].join('\n'));
      return await fileSystem.computeSha256(path);
    } finally {
      await fileSystem.remove(path);
    }
  });
}

async function serializeTable(database: SqliteConnection, tableName: string): Promise<string> {
  const filter = tableName === 'properties' ? `WHERE name <> '${revisionProperty.name}'` : '';
  const rows = await database.query(`SELECT * FROM "${tableName}" ${filter}`);
  return [tableName, ...rows.map((row) => JSON.stringify(row)).sort()].join('\n');
}
