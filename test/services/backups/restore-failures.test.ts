import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { strToU8, unzipSync } from 'fflate';
import initSqlJs from 'sql.js';

import type { Bytes } from '../../../dev/adapters/disk';
import { getBackupProblem } from '../../../src/services/backups/backup-errors';
import { backUpIfDue } from '../../../src/services/backups/run-backup';
import { updateSettings } from '../../../src/state/settings-actions';
import { createOverride } from '../../factories/calendar';
import type { FakePlatform } from '../../fakes/create-fake-platform';
import {
  addNote,
  addPhoto,
  createArchive,
  editArchive,
  editManifest,
  listAccountDirectories,
  openNewPhone,
  readUserData,
  replaceEntry,
  restoreArchive,
  restoreNewestBackup,
} from '../../support/backups';
import { openTestAccount, restartTestAccount, type TestAccount } from '../../support/open-test-account';

const CENTRAL_DIRECTORY_SIGNATURE = Buffer.from('PK\x01\x02');
const UNCOMPRESSED_SIZE_OFFSET = 24;

async function openSourcePhone() {
  const phone = await openTestAccount({ overrides: [createOverride()], settings: { theme: 'dark' } });
  await addNote(phone, 'From the backup');
  await addPhoto(phone, [1, 2, 3]);
  return { phone, archive: await createArchive(phone) };
}

async function openPhoneWithData(sourcePhone: TestAccount) {
  const phone = await openNewPhone(sourcePhone, { scheduleVersion: undefined });
  await updateSettings(phone.account, { defaultLeadMinutes: 15 });
  await addNote(phone, 'Current');
  await addPhoto(phone, [9, 8, 7]);
  return phone;
}

function changeByte(archive: Bytes, entryPrefix: string) {
  return editArchive(archive, (files) => {
    const [, bytes] = Object.entries(files).find(([entry]) => entry.startsWith(entryPrefix))!;
    bytes[bytes.length - 1]! ^= 1;
  });
}

async function editDatabase(archive: Bytes, sql: string) {
  const database = new (await initSqlJs()).Database(unzipSync(archive)['personal.db']);
  database.run(sql);
  return replaceEntry(archive, 'personal.db', database.export());
}

/** The last entry declares 300 MB, which is about the most that deflate can pack into 300 kB. */
function declareHugeEntry(archive: Bytes) {
  const buffer = Buffer.from(editArchive(archive, (files) => (files.padding = randomBytes(300_000))));
  buffer.writeUInt32LE(300_000_000, buffer.lastIndexOf(CENTRAL_DIRECTORY_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET);
  return new Uint8Array(buffer);
}

const BAD_ARCHIVES: [string, string, (archive: Bytes) => Bytes | Promise<Bytes>][] = [
  ['a truncated file', 'damaged', (archive) => archive.slice(0, -100)],
  ['an empty file', 'damaged', () => new Uint8Array()],
  ['a changed byte in the database', 'damaged', (archive) => changeByte(archive, 'personal.db')],
  ['a changed byte in the settings', 'damaged', (archive) => changeByte(archive, 'settings.json')],
  ['a changed byte in a photo', 'damaged', (archive) => changeByte(archive, 'photos/')],
  ['a changed byte in the manifest', 'damaged', (archive) => changeByte(archive, 'manifest.json')],
  ['a missing database', 'damaged', (archive) => editArchive(archive, (files) => delete files['personal.db'])],
  [
    'a zip without a manifest',
    'not-a-backup',
    (archive) => editArchive(archive, (files) => delete files['manifest.json']),
  ],
  [
    'a newer format',
    'newer-format',
    (archive) => editManifest(archive, ({ format }) => ({ format, formatVersion: 2 })),
  ],
  ['a newer database schema', 'newer-format', (archive) => editDatabase(archive, 'PRAGMA user_version = 999')],
  ['a database without a table', 'damaged', (archive) => editDatabase(archive, 'DROP TABLE absences')],
  [
    'a file that is no database',
    'damaged',
    (archive) => replaceEntry(archive, 'personal.db', strToU8('x'.repeat(999))),
  ],
  ['an invalid setting', 'damaged', (archive) => replaceEntry(archive, 'settings.json', strToU8('{"textScale":9}'))],
  [
    'a ../ entry',
    'damaged',
    (archive) => editArchive(archive, (files) => (files['../../data/personal.db'] = strToU8('x'))),
  ],
  ['a ../ photo name', 'damaged', (archive) => editDatabase(archive, "UPDATE photos SET fileName = '../personal.db'")],
  ['an excessive uncompressed size', 'extraction-limit', declareHugeEntry],
];

describe('a bad archive', () => {
  test.each(BAD_ARCHIVES)('%s is refused as %s and leaves the data whole', async (_name, reason, damageArchive) => {
    const source = await openSourcePhone();
    const phone = await openPhoneWithData(source.phone);
    const expectedData = await readUserData(phone);

    const problem = await restoreArchive(phone, await damageArchive(source.archive)).catch(getBackupProblem);

    expect(problem).toMatchObject({ reason });
    expect(await readUserData(await restartTestAccount(phone))).toEqual(expectedData);
  });

  test('leaves no files behind', async () => {
    const source = await openSourcePhone();
    const phone = await openPhoneWithData(source.phone);
    const archive = await editDatabase(source.archive, 'PRAGMA user_version = 999');
    await expect(restoreArchive(phone, archive)).rejects.toThrow();
    expect(await listAccountDirectories(phone)).toEqual(['data']);
  });

  test('a truncated download is refused', async () => {
    const source = await openSourcePhone();
    const phone = await openPhoneWithData(source.phone);
    phone.platform.server.overrideRoute('GET', '/backups/{backup_id}', () => new Response(source.archive.slice(0, -1)));
    expect(await restoreNewestBackup(phone).catch(getBackupProblem)).toEqual({ reason: 'damaged' });
  });
});

describe('a failure at each storage call of a restore', () => {
  type Fault = (platform: FakePlatform, isFirstCall: boolean) => void;

  const FAULTS: Record<string, Fault> = {
    'a full disk': (platform) => platform.fileSystem.setDiskFull(true),
    'one failed call': (_platform, isFirstCall) => {
      if (isFirstCall) throw new Error('EIO');
    },
    'an interruption': () => {
      throw new Error('The process has ended');
    },
  };

  /** Applies `fault` to every call from number `callIndex` on. The result ends that, and tells whether it applied. */
  function injectFault(platform: FakePlatform, callIndex: number, fault: Fault) {
    const { archiver, fileSystem, keyValueStore, network, sqlite } = platform;
    const { setDiskFull, readBytes, writeBytes, createTemporaryFile, getUri, ...fileOperations } = fileSystem;
    const namesByAdapter = new Map<object, string[]>([
      [fileSystem, Object.keys(fileOperations)],
      [archiver, Object.keys(archiver)],
      [keyValueStore, ['setMany']],
      [network.fileTransfer, ['download']],
      [sqlite, ['open']],
    ]);
    let callCount = 0;
    let isActive = true;
    for (const [adapter, names] of namesByAdapter) {
      const methods = adapter as Record<string, (...parameters: unknown[]) => Promise<unknown>>;
      for (const name of names) {
        const method = methods[name]!;
        methods[name] = async (...parameters) => {
          if (isActive && callCount++ >= callIndex) fault(platform, callCount === callIndex + 1);
          return method(...parameters);
        };
      }
    }
    return () => {
      isActive = false;
      setDiskFull(false);
      return callCount > callIndex;
    };
  }

  /** Resolves to null when the restore makes fewer calls than `callIndex`. */
  async function restoreWithFault(sourcePhone: TestAccount, callIndex: number, fault: Fault) {
    const phone = await openPhoneWithData(sourcePhone);
    await updateSettings(phone.account, { backupTarget: 'device' });
    const sourceData = await readUserData(sourcePhone);
    const restoredData = { ...sourceData, settings: { ...sourceData.settings, backupTarget: 'device' } };
    const dataByOutcome = { current: await readUserData(phone), restored: restoredData };

    const removeFault = injectFault(phone.platform, callIndex, fault);
    await restoreNewestBackup(phone).catch(() => undefined);
    if (!removeFault()) return null;

    const restartedPhone = await restartTestAccount(phone);
    phone.platform.network.setOnline(false);
    await backUpIfDue(restartedPhone.account);
    const data = await readUserData(restartedPhone);
    const [outcome = 'mixed'] = Object.entries(dataByOutcome).find(([, item]) => isDeepStrictEqual(item, data)) ?? [];
    return { outcome, directoryCount: (await listAccountDirectories(restartedPhone)).length };
  }

  test.each(Object.keys(FAULTS))(
    '%s leaves the current data whole before the switch, and the restored data after it',
    async (faultName) => {
      jest.spyOn(console, 'error').mockImplementation();
      const source = await openSourcePhone();
      const results = [];
      for (let callIndex = 0; ; callIndex++) {
        const result = await restoreWithFault(source.phone, callIndex, FAULTS[faultName]!);
        if (result === null) break;
        results.push(result);
      }

      expect(new Set(results.map(({ outcome }) => outcome))).toEqual(new Set(['current', 'restored']));
      // The archives and one data directory.
      expect(new Set(results.map(({ directoryCount }) => directoryCount))).toEqual(new Set([2]));
    },
    120_000,
  );
});
