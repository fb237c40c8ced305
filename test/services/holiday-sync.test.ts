import { NetworkError } from '../../src/api/errors';
import { calculateYearTotals } from '../../src/domain/totals';
import { synchronizeAlarms } from '../../src/services/alarms/alarm-sync';
import { synchronizeHolidays } from '../../src/services/holiday-sync';
import type { Account } from '../../src/state/account';
import {
  deleteHoliday,
  discardRefusedChanges,
  repeatRefusedChange,
  saveHoliday,
} from '../../src/state/holiday-actions';
import { listRequests } from '../../src/state/request-queue';
import { selectCalendarInputs } from '../../src/state/selectors';
import { createHoliday } from '../factories/calendar';
import { createTotalsInputs } from '../factories/pay';
import { createArchive, restoreArchive } from '../support/backups';
import { openTestAccount, restartTestAccount } from '../support/open-test-account';

function getHolidays(account: Account) {
  return account.store.getState().holidays;
}

async function openAccountWithHoliday() {
  const testAccount = await openTestAccount();
  const holiday = await saveHoliday(testAccount.account, createHoliday(), null);
  await synchronizeHolidays(testAccount.account);
  return { ...testAccount, holiday, server: testAccount.platform.server };
}

/** This phone moves the end to 12 March, after another phone has moved it to 11 March. */
async function openAccountWithConflict() {
  const { account, holiday, server } = await openAccountWithHoliday();
  const otherVersion = createHoliday({ id: holiday.id, endDate: '2026-03-11' });
  server.holidays.setPlan(account.userId, [otherVersion]);
  await saveHoliday(account, { ...holiday, endDate: '2026-03-12' }, holiday.revision);
  await synchronizeHolidays(account);
  return { account, server, otherVersion, refusedRequest: listRequests(account, 'failed')[0]! };
}

test('a saved holiday reaches the server and leaves the queue', async () => {
  const { account, server, holiday } = await openAccountWithHoliday();

  expect(server.holidays.getPlan(account.userId)).toEqual([holiday]);
  expect(listRequests(account)).toEqual([]);
});

test('a chain of offline edits survives a restart and replays in order', async () => {
  const testAccount = await openTestAccount();
  const firstVersion = await saveHoliday(testAccount.account, createHoliday(), null);
  const lastVersion = await saveHoliday(
    testAccount.account,
    { ...firstVersion, sharedWithDepot: true },
    firstVersion.revision,
  );
  const { account, platform } = await restartTestAccount(testAccount);

  await synchronizeHolidays(account);

  expect(platform.server.holidays.getPlan(account.userId)).toEqual([lastVersion]);
});

test('additions from two phones are both kept', async () => {
  const { account, platform } = await openTestAccount();
  const otherHoliday = createHoliday({ startDate: '2026-07-01' });
  platform.server.holidays.setPlan(account.userId, [otherHoliday]);
  const ownHoliday = await saveHoliday(account, createHoliday(), null);

  await synchronizeHolidays(account);

  expect(getHolidays(account)).toEqual([ownHoliday, otherHoliday]);
});

test("an edit that cannot be sent yet survives a fetch of the server's plan", async () => {
  const { account, server, holiday } = await openAccountWithHoliday();
  server.overrideRoute('PUT', '/holidays', () => new Response('', { status: 503 }));
  const editedHoliday = await saveHoliday(account, { ...holiday, status: 'planned' }, holiday.revision);

  await synchronizeHolidays(account);

  expect(getHolidays(account)).toEqual([editedHoliday]);
});

test('a holiday saved while the plan is being fetched is kept', async () => {
  const { account, platform } = await openTestAccount();
  const holiday = createHoliday();
  platform.server.overrideRoute('GET', '/holidays', () => saveHoliday(account, holiday, null).then(() => []));

  await synchronizeHolidays(account);

  expect(getHolidays(account)).toMatchObject([{ id: holiday.id }]);
});

test('a holiday deleted on another phone disappears', async () => {
  const { account, server } = await openAccountWithHoliday();
  server.holidays.setPlan(account.userId, []);

  await synchronizeHolidays(account);

  expect(getHolidays(account)).toEqual([]);
});

test('an unchanged plan leaves the store alone', async () => {
  const { account } = await openAccountWithHoliday();
  const previousState = account.store.getState();

  await synchronizeHolidays(account);

  expect(account.store.getState()).toBe(previousState);
});

describe('a stale edit', () => {
  test('is refused', async () => {
    const { refusedRequest } = await openAccountWithConflict();

    expect(refusedRequest.outcome).toMatchObject({ httpStatus: 409, code: 'holiday_conflict' });
  });

  test("leaves the other phone's version in the plan", async () => {
    const { account, otherVersion } = await openAccountWithConflict();

    expect(getHolidays(account)).toEqual([otherVersion]);
  });

  test('replaces the other version when the user repeats it', async () => {
    const { account, server, refusedRequest } = await openAccountWithConflict();

    await repeatRefusedChange(account, refusedRequest);
    await synchronizeHolidays(account);

    expect(server.holidays.getPlan(account.userId)).toMatchObject([{ endDate: '2026-03-12' }]);
    expect(listRequests(account)).toEqual([]);
  });

  test('leaves the queue when the user discards it', async () => {
    const { account, otherVersion } = await openAccountWithConflict();

    await discardRefusedChanges(account, otherVersion.id);

    expect(listRequests(account)).toEqual([]);
  });
});

test('a stale deletion brings the holiday back', async () => {
  const { account, server, holiday } = await openAccountWithHoliday();
  const otherVersion = createHoliday({ id: holiday.id, endDate: '2026-03-11' });
  server.holidays.setPlan(account.userId, [otherVersion]);
  await deleteHoliday(account, holiday);

  await synchronizeHolidays(account);

  expect(getHolidays(account)).toEqual([otherVersion]);
});

describe('after a restore', () => {
  test("the server's plan replaces the restored one, which is not sent again", async () => {
    const { holiday, server, ...phone } = await openAccountWithHoliday();
    const archive = await createArchive(phone);
    const newerHoliday = createHoliday({ startDate: '2026-07-01' });
    server.holidays.setPlan(phone.account.userId, [newerHoliday]);
    const { account } = await restoreArchive(phone, archive);

    await synchronizeHolidays(account);

    expect(getHolidays(account)).toEqual([newerHoliday]);
    expect(server.holidays.getPlan(account.userId)).not.toContainEqual(holiday);
  });

  test('an unsent holiday that the backup lacks returns, even offline', async () => {
    const phone = await openTestAccount();
    const archive = await createArchive(phone);
    phone.platform.network.setOnline(false);
    const holiday = await saveHoliday(phone.account, createHoliday(), null);
    const { account } = await restoreArchive(phone, archive);

    await expect(synchronizeHolidays(account)).rejects.toThrow(NetworkError);

    expect(getHolidays(account)).toEqual([holiday]);
  });
});

describe.each([
  { status: 'confirmed', hasAlarm: false, holidayDays: 1 },
  { status: 'planned', hasAlarm: true, holidayDays: 0 },
] as const)('a $status holiday on a working day', ({ status, hasAlarm, holidayDays }) => {
  test(hasAlarm ? 'keeps its alarm' : 'cancels its alarm', async () => {
    const { account, platform } = await openTestAccount();
    await synchronizeAlarms(account);
    await saveHoliday(account, createHoliday({ startDate: '2026-03-10', status }), null);

    await synchronizeAlarms(account);

    const pendingIds = (await platform.scheduler.listPending()).map(({ id }) => id);
    expect(pendingIds.includes('alarm-2026-03-10')).toBe(hasAlarm);
    expect(pendingIds).toContain('alarm-2026-03-11');
  });

  test(`adds ${holidayDays} to the year's holiday days`, async () => {
    const { account, platform } = await openTestAccount();
    await saveHoliday(account, createHoliday({ status }), null);
    const inputs = { ...createTotalsInputs(), calendar: selectCalendarInputs(account.store.getState()) };

    const totals = calculateYearTotals(inputs, 2026, platform.clock.now());

    expect(totals.planned.figures.holidayDays).toBe(holidayDays);
  });
});
