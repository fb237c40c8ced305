import { strToU8, unzipSync } from 'fflate';

import { synchronizeAll } from '../../../src/app/synchronize';
import { fetchAccountBackups } from '../../../src/services/backups/account-backup';
import { getArchivePath } from '../../../src/services/backups/backup-files';
import { restoreFile } from '../../../src/services/backups/restore';
import { backUpIfDue, backUpNow } from '../../../src/services/backups/run-backup';
import { saveHoliday } from '../../../src/state/holiday-actions';
import { deleteOverride } from '../../../src/state/override-actions';
import { updateSettings } from '../../../src/state/settings-actions';
import { sendOffer } from '../../../src/state/swap-actions';
import { createHoliday, createOverride, createRotation, parseRotation } from '../../factories/calendar';
import {
  addNote,
  addPhoto,
  backUpDaily,
  createArchive,
  editArchive,
  listAccountBackupIds,
  listAccountDirectories,
  listDeviceBackups,
  openNewPhone,
  readNoteTexts,
  readUserData,
  restoreArchive,
  restoreNewestBackup,
} from '../../support/backups';
import { openTestAccount, type TestAccount } from '../../support/open-test-account';

const EARLY_OVERRIDE = createOverride({ date: '2026-03-05', rotation: parseRotation('03:40-11:00', { code: '777' }) });

function acceptSwap({ account, platform: { server } }: TestAccount, date: string) {
  const sender = account.store.getState().user;
  const senderRotation = account.store.getState().overridesByDate.get(date)!.rotation;
  const offer = server.swaps.addOffer({ sender, date, senderRotation });
  server.swaps.acceptOffer(offer, server.accounts.addUser(), createRotation({ code: '999' }));
}

test('a new phone gets the data, the settings and byte-identical photos from the account', async () => {
  const oldPhone = await openTestAccount({ overrides: [EARLY_OVERRIDE], settings: { theme: 'dark' } });
  await addNote(oldPhone, 'Bring the route book');
  await addPhoto(oldPhone, [255, 216, 0, 10, 13]);
  await backUpNow(oldPhone.account);
  const newPhone = await restoreNewestBackup(await openNewPhone(oldPhone));
  expect(await readUserData(newPhone)).toEqual(await readUserData(oldPhone));
});

test('the backup that a restore makes first brings back the replaced data', async () => {
  const phone = await openTestAccount();
  await backUpNow(phone.account);
  await addNote(phone, 'Replaced');
  const { account } = await restoreNewestBackup(await restoreNewestBackup(phone));
  expect(await readNoteTexts(account)).toEqual(['Replaced']);
});

test('the backup before a restore prunes nothing on the phone or in the account', async () => {
  const phone = await openTestAccount();
  await backUpDaily(phone, 7);
  const restoredPhone = await restoreNewestBackup(phone);
  await backUpIfDue(restoredPhone.account);
  expect([listDeviceBackups(restoredPhone).length, listAccountBackupIds(restoredPhone).length]).toEqual([8, 8]);
});

test.each([
  ['account', 'device'],
  ['device', 'account'],
] as const)('an archive with the %s target leaves the %s target', async (archivedTarget, backupTarget) => {
  const phone = await openTestAccount({ settings: { backupTarget: archivedTarget } });
  const archive = await createArchive(phone);
  await updateSettings(phone.account, { backupTarget });
  const { account } = await restoreArchive(phone, archive);
  expect(account.store.getState().settings.backupTarget).toBe(backupTarget);
});

test.each([
  ['account', 'device'],
  ['device', 'account'],
] as const)(
  'a new phone uploads nothing when its target is %s and the archived one %s',
  async (target, archivedTarget) => {
    const archive = await createArchive(await openTestAccount({ settings: { backupTarget: archivedTarget } }));
    const newPhone = await openTestAccount({ scheduleVersion: null, settings: { backupTarget: target } });
    const restoredPhone = await restoreArchive(newPhone, archive);
    await backUpIfDue(restoredPhone.account);
    expect(listAccountBackupIds(restoredPhone)).toEqual([]);
  },
);

test('an empty installation makes no backup before a restore', async () => {
  const oldPhone = await openTestAccount();
  const newPhone = await restoreArchive(await openNewPhone(oldPhone), await createArchive(oldPhone));
  expect(listDeviceBackups(newPhone)).toEqual([]);
});

test('the next synchronisation removes the replaced data and the staging files', async () => {
  const phone = await openTestAccount();
  const restoredPhone = await restoreArchive(phone, await createArchive(phone));
  await backUpIfDue(restoredPhone.account);
  const dataDirectoryName = restoredPhone.account.dataDirectory.split('/').at(-1);
  expect(await listAccountDirectories(restoredPhone)).toEqual(['backups', dataDirectoryName]);
});

test("a damaged copy on the phone is replaced by the account's", async () => {
  const phone = await openTestAccount();
  await addNote(phone, 'Kept');
  await backUpNow(phone.account);
  await phone.platform.fileSystem.writeText(getArchivePath(phone.account, listDeviceBackups(phone)[0]!), 'PK');
  const { account } = await restoreNewestBackup(phone);
  expect(await readNoteTexts(account)).toEqual(['Kept']);
});

test('a declined confirmation leaves the account open with its data', async () => {
  const phone = await openTestAccount();
  const fileUri = phone.platform.fileSystem.createTemporaryFile(await createArchive(phone));
  await addNote(phone, 'Current');
  await restoreFile(phone.runtime, phone.account, fileUri, async () => false);
  expect(await readNoteTexts(phone.account)).toEqual(['Current']);
});

test('an entry that the manifest does not list stays out of the data directory', async () => {
  const phone = await openTestAccount();
  const archive = editArchive(await createArchive(phone), (files) => (files['personal.db-journal'] = strToU8('x')));
  const { account, platform } = await restoreArchive(phone, archive);
  expect(Object.keys(unzipSync(archive))).toContain('personal.db-journal');
  expect(await platform.fileSystem.exists(`${account.dataDirectory}/personal.db-journal`)).toBe(false);
});

describe('the backup after a restore', () => {
  /** Has a full set of 7 backups, the last of today, and then rejects a note by restoring that one. */
  async function restoreOverNote() {
    const phone = await openTestAccount();
    await backUpDaily(phone, 7);
    await addNote(phone, 'Rejected');
    return restoreNewestBackup(phone);
  }

  test('gives a new phone the restored data', async () => {
    const phone = await restoreOverNote();
    await backUpIfDue(phone.account);
    const newPhone = await restoreNewestBackup(await openNewPhone(phone));
    expect(await readNoteTexts(newPhone.account)).toEqual(await readNoteTexts(phone.account));
  });

  test('keeps the backup before the restore as the second newest, on the phone and in the account', async () => {
    const phone = await restoreOverNote();
    const beforeRestoreId = listDeviceBackups(phone)[0]!.id;
    await backUpIfDue(phone.account);
    expect([listDeviceBackups(phone)[1]?.id, listAccountBackupIds(phone)[1]]).toEqual([
      beforeRestoreId,
      beforeRestoreId,
    ]);
  });

  test('is uploaded last after a time offline', async () => {
    const phone = await restoreOverNote();
    const beforeRestoreId = listDeviceBackups(phone)[0]!.id;
    phone.platform.network.setOnline(false);
    await backUpIfDue(phone.account);
    phone.platform.network.setOnline(true);
    await backUpIfDue(phone.account);
    expect(listAccountBackupIds(phone).slice(0, 2)).toEqual([listDeviceBackups(phone)[0]!.id, beforeRestoreId]);
  });

  test('is uploaded although the quota has no room for the backup before the restore', async () => {
    const phone = await restoreOverNote();
    const { usedBytes } = await fetchAccountBackups(phone.account);
    phone.platform.server.backups.limits.quotaBytes =
      usedBytes + Math.floor(listDeviceBackups(phone)[0]!.byteCount / 2);
    await backUpIfDue(phone.account);
    expect(listDeviceBackups(phone).slice(0, 2)).toMatchObject([
      { isBeforeRestore: false, isUploaded: true },
      { isBeforeRestore: true, isUploaded: false },
    ]);
  });
});

describe('the synchronisation after a restore', () => {
  async function restoreEarlyShift() {
    const phone = await openTestAccount({ overrides: [EARLY_OVERRIDE], now: '2026-03-04T20:00:00Z' });
    await backUpNow(phone.account);
    await deleteOverride(phone.account, EARLY_OVERRIDE.date);
    await synchronizeAll(phone.runtime);
    return restoreNewestBackup(phone);
  }

  test('rebuilds the alarms', async () => {
    const { platform, runtime } = await restoreEarlyShift();
    await synchronizeAll(runtime);
    expect(await platform.scheduler.listPending()).toContainEqual(
      expect.objectContaining({ id: 'alarm-2026-03-05', fireAt: Date.parse('2026-03-05T02:40:00Z') }),
    );
  });

  test('rebuilds the widgets', async () => {
    const { platform, runtime } = await restoreEarlyShift();
    await synchronizeAll(runtime);
    expect(JSON.stringify(platform.widgetUpdater.getCurrentEntry())).toContain('03:40');
  });

  test('applies a swap that was accepted since the backup', async () => {
    const phone = await openTestAccount({ overrides: [EARLY_OVERRIDE] });
    await backUpNow(phone.account);
    acceptSwap(phone, EARLY_OVERRIDE.date);
    await synchronizeAll(phone.runtime);
    const { account, runtime } = await restoreNewestBackup(phone);
    await synchronizeAll(runtime);
    expect(account.store.getState().overridesByDate.get(EARLY_OVERRIDE.date)?.rotation.code).toBe('999');
  });

  test("applies this account's swaps to the backup of another account", async () => {
    const otherPhone = await openTestAccount({ overrides: [EARLY_OVERRIDE, createOverride({ date: '2026-03-09' })] });
    const phone = await openTestAccount({ server: otherPhone.platform.server, overrides: [EARLY_OVERRIDE] });
    acceptSwap(phone, EARLY_OVERRIDE.date);
    acceptSwap(otherPhone, '2026-03-09');
    await synchronizeAll(otherPhone.runtime);
    const { account, runtime } = await restoreArchive(phone, await createArchive(otherPhone));
    await synchronizeAll(runtime);
    expect(account.store.getState().overridesByDate.get(EARLY_OVERRIDE.date)?.rotation.code).toBe('999');
  });

  test("replaces the backup's holidays with the server's", async () => {
    const phone = await openTestAccount();
    const holiday = createHoliday({ id: crypto.randomUUID() });
    await saveHoliday(phone.account, holiday, null);
    await synchronizeAll(phone.runtime);
    phone.platform.server.holidays.setPlan(phone.account.userId, []);
    const { account, runtime } = await restoreNewestBackup(phone);
    expect(account.store.getState().holidays).toMatchObject([{ id: holiday.id }]);
    await synchronizeAll(runtime);
    expect(account.store.getState().holidays).toEqual([]);
  });

  test('does not send again a request that was queued at the time of the backup', async () => {
    const phone = await openTestAccount();
    await sendOffer(phone.account, { id: crypto.randomUUID(), date: '2026-03-05', kind: 'swap', recipientId: null });
    await backUpNow(phone.account);
    await synchronizeAll(phone.runtime);
    const { platform, runtime } = await restoreNewestBackup(phone);
    await synchronizeAll(runtime);
    expect(platform.server.requests.filter(({ method, path }) => method === 'POST' && path === '/swaps')).toHaveLength(
      1,
    );
  });

  test('sends a request that was queued after the backup', async () => {
    const phone = await openTestAccount();
    await backUpNow(phone.account);
    await sendOffer(phone.account, { id: crypto.randomUUID(), date: '2026-03-05', kind: 'swap', recipientId: null });
    const { platform, runtime } = await restoreNewestBackup(phone);
    await synchronizeAll(runtime);
    expect(platform.server.swaps.offers).toHaveLength(1);
  });
});
