import { MILLISECONDS_PER_DAY } from '../../../src/domain/dates';
import { synchronizeSwaps } from '../../../src/services/swaps/swap-sync';
import { acceptOffer } from '../../../src/state/swap-actions';
import { createOverride, createScheduleVersion } from '../../factories/calendar';
import {
  assignSchedule,
  openTestAccount,
  restartTestAccount,
  type TestAccount,
  type TestAccountOptions,
} from '../../support/open-test-account';
import {
  addAcceptedOffer,
  addColleague,
  addReceivedOffer,
  addSentOffer,
  LATE_ROTATION,
  SWAP_DATE,
} from '../../support/swaps';

async function openSynchronizedAccount(options: TestAccountOptions = {}) {
  const testAccount = await openTestAccount(options);
  await synchronizeSwaps(testAccount.account);
  return testAccount;
}

async function collectNotifications({ platform, account }: TestAccount) {
  await synchronizeSwaps(account);
  return platform.scheduler.listShown();
}

test('a new offer is announced with its day and rotation', async () => {
  const testAccount = await openSynchronizedAccount();
  addReceivedOffer(testAccount);

  expect(await collectNotifications(testAccount)).toMatchObject([
    { kind: 'swap', title: 'MR offers a swap', body: 'Tue 10 Mar · 155 at 09:00' },
  ]);
});

test('an offer is announced once, also after a restart', async () => {
  const testAccount = await openSynchronizedAccount();
  const scheduleSpy = jest.spyOn(testAccount.platform.scheduler, 'schedule');
  addReceivedOffer(testAccount);
  await synchronizeSwaps(testAccount.account);

  await synchronizeSwaps((await restartTestAccount(testAccount)).account);

  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

test('a depot-wide offer is announced only if the user could accept it', async () => {
  const testAccount = await openSynchronizedAccount();
  addReceivedOffer(testAccount, { recipient: null, kind: 'replacement', date: '2026-03-14' });
  addReceivedOffer(testAccount, { recipient: null, kind: 'replacement', date: SWAP_DATE });

  expect(await collectNotifications(testAccount)).toMatchObject([{ date: '2026-03-14' }]);
});

test('the sender gets the rest check with the acceptance', async () => {
  const testAccount = await openSynchronizedAccount();
  addAcceptedOffer(testAccount, LATE_ROTATION);

  expect(await collectNotifications(testAccount)).toMatchObject([
    {
      title: 'MR accepted your offer for Tue 10 Mar',
      body: 'You work 216 at 14:10 · Only 9\u00a0h\u00a030 rest for you',
    },
  ]);
});

test('the sender hears of a declined offer', async () => {
  const testAccount = await openSynchronizedAccount();
  const offer = addSentOffer(testAccount, { recipient: addColleague(testAccount) });
  testAccount.platform.server.swaps.closeOffer(offer, 'declined');

  expect(await collectNotifications(testAccount)).toMatchObject([{ title: 'MR declined your offer for Tue 10 Mar' }]);
});

test('an acceptance for an edited day asks for a choice', async () => {
  const testAccount = await openSynchronizedAccount({ overrides: [createOverride({ date: SWAP_DATE })] });
  addAcceptedOffer(testAccount);

  expect(await collectNotifications(testAccount)).toMatchObject([{ body: expect.stringContaining('Choose which') }]);
});

test('an acceptance that is refused after waiting in the queue is announced with its reason', async () => {
  const testAccount = await openSynchronizedAccount();
  const offer = addReceivedOffer(testAccount);
  await acceptOffer(testAccount.account, offer);
  testAccount.platform.server.swaps.closeOffer(offer, 'cancelled');
  testAccount.platform.clock.advanceTime(MILLISECONDS_PER_DAY);

  expect(await collectNotifications(testAccount)).toMatchObject([
    { title: 'Could not accept.', body: 'Tue 10 Mar · This offer was cancelled.' },
  ]);
});

test('a new installation does not announce earlier answers', async () => {
  const testAccount = await openTestAccount();
  addAcceptedOffer(testAccount);

  expect(await collectNotifications(testAccount)).toEqual([]);
});

test('choosing the first schedule does not announce earlier depot-wide offers', async () => {
  const testAccount = await openTestAccount({ scheduleVersion: null });
  addReceivedOffer(testAccount, { recipient: null });
  await synchronizeSwaps(testAccount.account);

  await assignSchedule(testAccount.platform, testAccount.account, createScheduleVersion());

  expect(await collectNotifications(testAccount)).toEqual([]);
});

test('nothing is scheduled while notifications are denied', async () => {
  const testAccount = await openSynchronizedAccount();
  const scheduleSpy = jest.spyOn(testAccount.platform.scheduler, 'schedule');
  testAccount.platform.scheduler.setPermissionStatus({ notifications: 'denied' });
  addReceivedOffer(testAccount);

  await synchronizeSwaps(testAccount.account);

  expect(scheduleSpy).not.toHaveBeenCalled();
});
