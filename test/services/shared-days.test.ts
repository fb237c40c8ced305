import { NetworkError } from '../../src/api/errors';
import { createSharingQuery } from '../../src/api/sharing';
import { MILLISECONDS_PER_DAY } from '../../src/domain/dates';
import { synchronizeSharing, uploadSharedDays } from '../../src/services/shared-days';
import { commitPersonalChange } from '../../src/state/commit';
import { saveHoliday } from '../../src/state/holiday-actions';
import { saveOverride } from '../../src/state/override-actions';
import { createCalendarFeed, setSwapFinderConsent } from '../../src/state/sharing-actions';
import { buildPutStatement } from '../../src/storage/table';
import { absenceTable } from '../../src/storage/tables/time-off';
import { createAbsence, createHoliday, createOverride, parseRotation } from '../factories/calendar';
import {
  openTestAccount,
  restartTestAccount,
  type TestAccount,
  type TestAccountOptions,
} from '../support/open-test-account';

const DATE = '2026-03-10';
const OVERRIDE = createOverride({ date: DATE, rotation: parseRotation('09:00-17:00', { description: 'Private' }) });

async function openSharingAccount(options: TestAccountOptions = {}) {
  const testAccount = await openTestAccount(options);
  await setSwapFinderConsent(testAccount.account, true);
  await uploadSharedDays(testAccount.account);
  return testAccount;
}

function getSharedDays({ platform, account }: TestAccount) {
  return platform.server.sharing.getSharing(account.userId).days;
}

function getSharedRotation(testAccount: TestAccount, date = DATE) {
  return getSharedDays(testAccount).find((day) => day.date === date)?.rotation;
}

function countUploads({ platform }: TestAccount) {
  return platform.server.requests.filter(({ path }) => path === '/sharing/days').length;
}

test('nothing is uploaded without a consent', async () => {
  const testAccount = await openTestAccount();

  await synchronizeSharing(testAccount.account);

  expect(countUploads(testAccount)).toBe(0);
});

test('an installation without a schedule uploads nothing', async () => {
  expect(countUploads(await openSharingAccount({ scheduleVersion: null }))).toBe(0);
});

test("the upload covers exactly the server's range", async () => {
  const days = getSharedDays(await openSharingAccount());

  expect([days.length, days[0]?.date, days.at(-1)?.date]).toEqual([67, '2026-02-25', '2026-05-02']);
});

test('a recorded change is uploaded without its description', async () => {
  const testAccount = await openSharingAccount();
  await saveOverride(testAccount.account, OVERRIDE);

  await uploadSharedDays(testAccount.account);

  expect(getSharedRotation(testAccount)).toEqual({ ...OVERRIDE.rotation, description: '' });
});

test('an absence is uploaded as unavailable', async () => {
  const testAccount = await openSharingAccount();
  const statement = buildPutStatement(absenceTable, createAbsence({ startDate: DATE }));
  await commitPersonalChange(testAccount.account, [statement], ['absences']);

  await uploadSharedDays(testAccount.account);

  expect(getSharedRotation(testAccount)).toBeNull();
});

test.each([
  ['confirmed', true],
  ['planned', false],
] as const)('a %s holiday is uploaded as unavailable: %s', async (status, isUnavailable) => {
  const testAccount = await openSharingAccount();
  await saveHoliday(testAccount.account, createHoliday({ startDate: DATE, status }), null);

  await uploadSharedDays(testAccount.account);

  expect(getSharedRotation(testAccount) === null).toBe(isUnavailable);
});

describe('inside a confirmed holiday', () => {
  const REST_DATE = '2026-03-14';

  async function uploadHoliday({ hasCalendarFeed }: { hasCalendarFeed: boolean }) {
    const testAccount = await openSharingAccount({ overrides: [OVERRIDE] });
    const { account } = testAccount;
    if (hasCalendarFeed) {
      await createCalendarFeed(account, await account.queryClient.fetchQuery(createSharingQuery(account.api)));
    }
    await saveHoliday(account, createHoliday({ startDate: DATE, endDate: '2026-03-17', status: 'confirmed' }), null);
    await uploadSharedDays(account);
    return testAccount;
  }

  test.each([false, true])('a rest day is uploaded as unavailable (calendar feed: %s)', async (hasCalendarFeed) => {
    expect(getSharedRotation(await uploadHoliday({ hasCalendarFeed }), REST_DATE)).toBeNull();
  });

  test('a recorded shift is uploaded as unavailable', async () => {
    expect(getSharedRotation(await uploadHoliday({ hasCalendarFeed: false }))).toBeNull();
  });

  test('a recorded shift is uploaded for a calendar feed', async () => {
    expect(getSharedRotation(await uploadHoliday({ hasCalendarFeed: true }))?.startTime).toBe('09:00');
  });
});

test('unchanged days are not uploaded again after a restart', async () => {
  const testAccount = await restartTestAccount(await openSharingAccount());

  await synchronizeSharing(testAccount.account);

  expect(countUploads(testAccount)).toBe(1);
});

test('the range moves with the date', async () => {
  const testAccount = await openSharingAccount();
  testAccount.platform.clock.advanceTime(MILLISECONDS_PER_DAY);

  await synchronizeSharing(testAccount.account);

  expect(getSharedDays(testAccount).at(-1)?.date).toBe('2026-05-03');
});

test('a change made offline is uploaded at the next synchronisation', async () => {
  const testAccount = await openSharingAccount();
  testAccount.platform.network.setOnline(false);
  await saveOverride(testAccount.account, OVERRIDE);
  await expect(uploadSharedDays(testAccount.account)).rejects.toThrow(NetworkError);
  testAccount.platform.network.setOnline(true);

  await synchronizeSharing(testAccount.account);

  expect(getSharedRotation(testAccount)?.startTime).toBe('09:00');
});

test('the same days are uploaded again when a withdrawn consent is renewed', async () => {
  const testAccount = await openSharingAccount();
  await setSwapFinderConsent(testAccount.account, false);
  await setSwapFinderConsent(testAccount.account, true);

  await uploadSharedDays(testAccount.account);

  expect(getSharedDays(testAccount)).toHaveLength(67);
});

test('uploads stop once the server reports a consent withdrawn on another phone', async () => {
  const testAccount = await openSharingAccount();
  const { account, platform } = testAccount;
  platform.server.sharing.getSharing(account.userId).isSwapFinderEnabled = false;
  await saveOverride(account, OVERRIDE);
  await uploadSharedDays(account);

  await uploadSharedDays(account);

  expect(countUploads(testAccount)).toBe(2);
});
