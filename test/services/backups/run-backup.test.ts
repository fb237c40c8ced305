import { strFromU8, unzipSync } from 'fflate';

import { synchronizeAll } from '../../../src/app/synchronize';
import { MILLISECONDS_PER_DAY } from '../../../src/domain/dates';
import { hasChangesNotInAccountBackup } from '../../../src/services/backups/backup-due';
import { getArchiveDirectory } from '../../../src/services/backups/backup-files';
import { backUpIfDue, backUpNow, changeBackupTarget } from '../../../src/services/backups/run-backup';
import { deleteBackup } from '../../../src/services/backups/stored-backups';
import { saveOverride } from '../../../src/state/override-actions';
import { endSession } from '../../../src/state/session-actions';
import { updateSettings } from '../../../src/state/settings-actions';
import { getPhotoDirectory } from '../../../src/storage/account-locations';
import { createOverride } from '../../factories/calendar';
import {
  addNote,
  addPhoto,
  backUpDaily,
  createArchive,
  getNewestBackup,
  listAccountBackupIds,
  listDeviceBackups,
  openNewPhone,
  readUserData,
  restoreArchive,
} from '../../support/backups';
import {
  openTestAccount,
  restartTestAccount,
  type TestAccount,
  type TestAccountOptions,
} from '../../support/open-test-account';

async function openBackedUpAccount(options: TestAccountOptions = {}) {
  const phone = await openTestAccount(options);
  await backUpIfDue(phone.account);
  return phone;
}

async function runNextDay(phone: TestAccount) {
  phone.platform.clock.advanceTime(MILLISECONDS_PER_DAY);
  await backUpIfDue(phone.account);
}

function countUploads({ platform }: TestAccount) {
  return platform.server.requests.filter(({ method, path }) => method === 'PUT' && path.startsWith('/backups')).length;
}

describe('the automatic backup', () => {
  test('a synchronisation writes the first backup to the phone and the account', async () => {
    const phone = await openTestAccount();
    await synchronizeAll(phone.runtime);
    expect(listDeviceBackups(phone)).toEqual([expect.objectContaining({ id: listAccountBackupIds(phone)[0] })]);
  });

  test('the device target uploads nothing', async () => {
    const phone = await openBackedUpAccount({ settings: { backupTarget: 'device' } });
    expect([listDeviceBackups(phone).length, countUploads(phone)]).toEqual([1, 0]);
  });

  test('an empty installation is not backed up', async () => {
    const phone = await openBackedUpAccount({ scheduleVersion: null });
    expect(listDeviceBackups(phone)).toEqual([]);
  });

  test('a second change on the same day writes no second backup', async () => {
    const phone = await openBackedUpAccount();
    await addNote(phone, 'Later');
    await backUpIfDue(phone.account);
    expect(listDeviceBackups(phone)).toHaveLength(1);
  });

  test('a changed setting is backed up on the next day', async () => {
    const phone = await openBackedUpAccount();
    await updateSettings(phone.account, { theme: 'dark' });
    await runNextDay(phone);
    expect(listDeviceBackups(phone)).toHaveLength(2);
  });

  test('a launch and a synchronisation that change nothing make no backup due', async () => {
    const phone = await restartTestAccount(await openBackedUpAccount());
    await synchronizeAll(phone.runtime);
    await runNextDay(phone);
    expect(listDeviceBackups(phone)).toHaveLength(1);
  });

  test('saving an equal row again makes no backup due', async () => {
    const overrides = [createOverride({ date: '2026-03-05' }), createOverride({ date: '2026-03-06' })];
    const phone = await openBackedUpAccount({ overrides });
    await saveOverride(phone.account, overrides[0]!);
    await runNextDay(phone);
    expect(listDeviceBackups(phone)).toHaveLength(1);
  });

  test('a change is backed up although the process ended right after the write', async () => {
    const endedPhone = await openBackedUpAccount();
    await addNote(endedPhone, 'Before the crash');
    const phone = await restartTestAccount(endedPhone);
    await runNextDay(phone);
    expect(listDeviceBackups(phone)[0]?.contentCounts.notes).toBe(1);
  });

  test('overlapping synchronisations write one backup', async () => {
    const phone = await openTestAccount();
    await Promise.all([backUpIfDue(phone.account), backUpIfDue(phone.account)]);
    expect(listDeviceBackups(phone)).toHaveLength(1);
  });
});

describe('the archive', () => {
  test('holds a write that started just before the backup', async () => {
    const phone = await openTestAccount();
    const [, archive] = await Promise.all([addNote(phone, 'Just written'), createArchive(phone)]);
    const restoredPhone = await restoreArchive(await openNewPhone(phone), archive);
    expect((await readUserData(restoredPhone)).notes).toEqual(['Just written']);
  });

  test('holds only the manifest, the personal database, the settings and the photos', async () => {
    const phone = await openTestAccount();
    await addPhoto(phone, [1]);
    const entries = Object.keys(unzipSync(await createArchive(phone))).sort();
    expect(entries).toEqual([
      'manifest.json',
      'personal.db',
      expect.stringMatching(/^photos\/.+\.jpg$/),
      'settings.json',
    ]);
  });

  test('holds no token', async () => {
    const phone = await openTestAccount();
    const texts = Object.values(unzipSync(await createArchive(phone))).map((bytes) => strFromU8(bytes, true));
    expect(texts.join()).not.toContain(await phone.platform.tokenStore.getToken());
  });

  test('leaves out a photo whose file is gone', async () => {
    const phone = await openTestAccount();
    await addPhoto(phone, [1]);
    await phone.platform.fileSystem.remove(getPhotoDirectory(phone.account.dataDirectory));
    const restoredPhone = await restoreArchive(await openNewPhone(phone), await createArchive(phone));
    expect((await readUserData(restoredPhone)).photos).toEqual([]);
  });
});

describe('retention', () => {
  test('the phone keeps the files of the last 7 backups', async () => {
    const phone = await openTestAccount();
    await backUpDaily(phone, 9);
    const files = await phone.platform.fileSystem.listDirectory(getArchiveDirectory(phone.account));
    expect(files.map(({ name }) => name.slice(20, 25))).toEqual(
      ['07', '08', '09', '10', '11', '12', '13'].map((day) => `03-${day}`),
    );
  });

  test('an archive that fails verification prunes nothing', async () => {
    const phone = await openTestAccount();
    await backUpDaily(phone, 7);
    const expectedBackups = listDeviceBackups(phone);
    const { archiver, fileSystem } = phone.platform;
    jest.spyOn(archiver, 'createZip').mockImplementation((_directory, path) => fileSystem.writeText(path, 'PK'));
    await backUpNow(phone.account);
    expect(listDeviceBackups(phone)).toEqual(expectedBackups);
  });

  test("eight daily uploads from a new installation leave the old installation's newest backup", async () => {
    const oldPhone = await openBackedUpAccount();
    await backUpDaily(await openNewPhone(oldPhone), 8);
    const ids = listAccountBackupIds(oldPhone);
    expect([ids.length, ids.at(-1)]).toEqual([8, listDeviceBackups(oldPhone)[0]?.id]);
  });

  test('deleting a backup removes it from the phone and the account', async () => {
    const phone = await openBackedUpAccount();
    await deleteBackup(phone.account, await getNewestBackup(phone));
    const files = await phone.platform.fileSystem.listDirectory(getArchiveDirectory(phone.account));
    expect([...files, ...listAccountBackupIds(phone)]).toEqual([]);
  });
});

describe('a failed backup', () => {
  test('an offline phone keeps its backup and uploads it after reconnecting', async () => {
    const phone = await openBackedUpAccount({ isOnline: false });
    const [backup] = listDeviceBackups(phone);
    phone.platform.network.setOnline(true);
    await backUpIfDue(phone.account);
    expect(listAccountBackupIds(phone)).toEqual([backup?.id]);
  });

  test('a failed upload of unchanged data is retried too', async () => {
    const phone = await openBackedUpAccount();
    phone.platform.network.setOnline(false);
    await backUpNow(phone.account);
    phone.platform.network.setOnline(true);
    await backUpIfDue(phone.account);
    expect(listAccountBackupIds(phone)).toHaveLength(2);
  });

  test('an upload that the server refused is retried on the next day and not before', async () => {
    const phone = await openTestAccount();
    phone.platform.server.backups.limits.quotaBytes = 1;
    await backUpIfDue(phone.account);
    await backUpIfDue(phone.account);
    await runNextDay(phone);
    expect(countUploads(phone)).toBe(2);
  });

  test.each([
    ['quota', 'quotaBytes'],
    ['upload-limit', 'maxBackupBytes'],
  ] as const)('the problem %s names its limit', async (reason, limitName) => {
    const { account, platform } = await openTestAccount();
    platform.server.backups.limits[limitName] = 100;
    expect(await backUpNow(account)).toEqual({ reason, limitBytes: 100 });
  });

  test('a full disk is reported although nothing can be written', async () => {
    const { account, platform } = await openTestAccount();
    jest.spyOn(console, 'error').mockImplementation();
    platform.fileSystem.setDiskFull(true);
    await backUpIfDue(account);
    expect(account.backupStore.getState().failure?.problem).toEqual({ reason: 'disk-full' });
  });

  test('an upload whose response was lost is not sent again', async () => {
    const phone = await openTestAccount();
    const { fileTransfer } = phone.platform.network;
    const { upload } = fileTransfer;
    jest.spyOn(fileTransfer, 'upload').mockImplementationOnce(async (request) => {
      await upload(request);
      throw new Error('Connection reset');
    });
    await backUpIfDue(phone.account);
    await backUpIfDue(phone.account);
    expect([countUploads(phone), listDeviceBackups(phone)[0]?.isUploaded]).toEqual([1, true]);
  });
});

test("choosing the account target uploads today's backup", async () => {
  const phone = await openBackedUpAccount({ settings: { backupTarget: 'device' } });
  await changeBackupTarget(phone.account, 'account');
  expect(listAccountBackupIds(phone)).toHaveLength(1);
});

test("a second account on the same phone sees and sends none of the first one's backups", async () => {
  const { platform, runtime } = await openBackedUpAccount({ isOnline: false });
  await endSession(runtime);
  platform.network.setOnline(true);
  const secondPhone = await openBackedUpAccount({ platform, scheduleVersion: null });
  expect([listDeviceBackups(secondPhone), countUploads(secondPhone)]).toEqual([[], 0]);
});

describe('hasChangesNotInAccountBackup', () => {
  test('is false after an upload', async () => {
    const { account } = await openBackedUpAccount();
    expect(await hasChangesNotInAccountBackup(account)).toBe(false);
  });

  test('is false when only a repeated backup of the same data failed to upload', async () => {
    const { account, platform } = await openBackedUpAccount();
    platform.network.setOnline(false);
    await backUpNow(account);
    expect(await hasChangesNotInAccountBackup(account)).toBe(false);
  });

  test('is true after a later change', async () => {
    const phone = await openBackedUpAccount();
    await addNote(phone, 'Later');
    expect(await hasChangesNotInAccountBackup(phone.account)).toBe(true);
  });

  test('is true when the backup is only on the phone', async () => {
    const { account } = await openBackedUpAccount({ settings: { backupTarget: 'device' } });
    expect(await hasChangesNotInAccountBackup(account)).toBe(true);
  });
});
