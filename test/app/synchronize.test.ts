import { createAppRuntime } from '../../src/app/create-app-runtime';
import { synchronizeAll } from '../../src/app/synchronize';
import { synchronizeHolidays } from '../../src/services/holiday-sync';
import { deleteAbsence, saveAbsence } from '../../src/state/absence-actions';
import { deleteHoliday, saveHoliday } from '../../src/state/holiday-actions';
import { saveOverride } from '../../src/state/override-actions';
import { waitForSession } from '../../src/state/runtime';
import { startSession } from '../../src/state/session-actions';
import { setSwapFinderConsent } from '../../src/state/sharing-actions';
import {
  createAbsence,
  createHoliday,
  createOverride,
  createScheduleVersion,
  createTemplates,
} from '../factories/calendar';
import { createCellOverride } from '../factories/shifts';
import { createArchive, listAccountBackupIds, restoreArchive } from '../support/backups';
import { deliverAt, findPending } from '../support/notifications';
import { closeAfterTest, openTestAccount, stopRuntime } from '../support/open-test-account';
import { addAcceptedOffer, COLLEAGUE_ROTATION, LATE_ROTATION, queueOffer, SWAP_DATE } from '../support/swaps';

/** One hour before COLLEAGUE_ROTATION starts. */
const SWAPPED_FIRE_AT = Date.parse(`${SWAP_DATE}T08:00Z`);

afterEach(() => jest.restoreAllMocks());

test('an account that failed to open at launch gets its alarms at the next synchronisation', async () => {
  const { platform, runtime: previousRuntime } = await openTestAccount();
  await stopRuntime(previousRuntime);
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(platform.fileSystem, 'createDirectory').mockRejectedValueOnce(new Error('I/O error'));
  const runtime = closeAfterTest(createAppRuntime(platform));
  await waitForSession(runtime);

  await synchronizeAll(runtime);

  expect(await findPending(platform, 'alarm-2026-03-05')).toBeDefined();
});

test("a change of the phone's language reaches the alarms without a restart", async () => {
  const { platform, runtime } = await openTestAccount();
  await synchronizeAll(runtime);
  platform.device.setLanguageTags(['pt-PT']);

  await synchronizeAll(runtime);

  expect((await findPending(platform, 'alarm-2026-03-05'))?.title).toMatch(/às 07:00/);
});

test('an offer made offline after deleting an absence is not refused because of that absence', async () => {
  const { platform, runtime, account } = await openTestAccount();
  await setSwapFinderConsent(account, true);
  await saveAbsence(account, createAbsence({ id: 'absence', startDate: SWAP_DATE }));
  await synchronizeAll(runtime);
  await deleteAbsence(account, 'absence');
  await queueOffer(account);

  await synchronizeAll(runtime);

  expect(platform.server.swaps.offers).toMatchObject([{ status: 'open' }]);
});

describe('after a 401', () => {
  test('days that wait for their upload do not change the session, which would start another synchronisation', async () => {
    const { platform, runtime, account } = await openTestAccount();
    await setSwapFinderConsent(account, true);
    platform.server.accounts.revokeTokens(account.store.getState().user);
    await synchronizeAll(runtime);
    await saveOverride(account, createOverride());
    const expiredSession = await waitForSession(runtime);

    await synchronizeAll(runtime);

    expect(await waitForSession(runtime)).toBe(expiredSession);
  });

  test('the backup that it stopped is uploaded as soon as the user signs in', async () => {
    const phone = await openTestAccount();
    const { accounts } = phone.platform.server;
    const { user } = phone.account.store.getState();
    accounts.revokeTokens(user);
    await synchronizeAll(phone.runtime);
    await startSession(phone.runtime, accounts.signIn(user));

    await synchronizeAll(phone.runtime);

    expect(listAccountBackupIds(phone)).toHaveLength(1);
  });
});

describe('after a restore', () => {
  test('a swap made on a schedule version that the backup lacks moves the alarm', async () => {
    const phone = await openTestAccount();
    const archive = await createArchive(phone);
    const templates = createTemplates(6, () => LATE_ROTATION);
    const version = createScheduleVersion({ version: 2, validFrom: '2026-03-09', templates });
    phone.platform.server.schedules.schedules[0]!.versions.push(version);
    addAcceptedOffer(phone, COLLEAGUE_ROTATION, { senderRotation: LATE_ROTATION });
    await restoreArchive(phone, archive);

    await synchronizeAll(phone.runtime);

    expect((await findPending(phone.platform, `alarm-${SWAP_DATE}`))?.fireAt).toBe(SWAPPED_FIRE_AT);
  });

  test('a swap on a day whose holiday was deleted since the backup moves the alarm', async () => {
    const phone = await openTestAccount();
    const holiday = await saveHoliday(phone.account, createHoliday({ startDate: SWAP_DATE }), null);
    const archive = await createArchive(phone);
    await deleteHoliday(phone.account, holiday);
    await synchronizeHolidays(phone.account);
    addAcceptedOffer(phone);
    await restoreArchive(phone, archive);

    await synchronizeAll(phone.runtime);

    expect((await findPending(phone.platform, `alarm-${SWAP_DATE}`))?.fireAt).toBe(SWAPPED_FIRE_AT);
  });

  test('the user is told when the restored day puts a pending alarm in the past', async () => {
    const phone = await openTestAccount();
    const archive = await createArchive(phone);
    await saveOverride(phone.account, createCellOverride('2026-03-05', '14:00-22:00'));
    await synchronizeAll(phone.runtime);
    deliverAt(phone.platform, '2026-03-05T06:30Z');
    await restoreArchive(phone, archive);

    await synchronizeAll(phone.runtime);

    expect(phone.platform.scheduler.listShown()).toMatchObject([{ id: 'missed-alarm-2026-03-05' }]);
  });
});
