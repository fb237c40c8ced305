import { cancelOffersOfChangedDays } from '../../../src/services/swaps/offer-cancellation';
import { synchronizeSwaps } from '../../../src/services/swaps/swap-sync';
import type { Account } from '../../../src/state/account';
import { commitPersonalChange } from '../../../src/state/commit';
import { saveOverride } from '../../../src/state/override-actions';
import { listRequests } from '../../../src/state/request-queue';
import { buildPutStatement } from '../../../src/storage/table';
import { absenceTable } from '../../../src/storage/tables/time-off';
import { createAbsence, createOverride } from '../../factories/calendar';
import { openTestAccount, type TestAccountOptions } from '../../support/open-test-account';
import { addSentOffer, queueOffer, SWAP_DATE } from '../../support/swaps';

async function openAccountWithOffer(options: TestAccountOptions = {}) {
  const testAccount = await openTestAccount(options);
  addSentOffer(testAccount);
  await synchronizeSwaps(testAccount.account);
  await cancelOffersOfChangedDays(testAccount.account);
  return testAccount.account;
}

function listRequestKinds(account: Account) {
  return listRequests(account).map(({ kind }) => kind);
}

test('an override on the offered day cancels the offer', async () => {
  const account = await openAccountWithOffer();
  await saveOverride(account, createOverride({ date: SWAP_DATE }));

  await cancelOffersOfChangedDays(account);

  expect(listRequestKinds(account)).toEqual(['cancel-swap']);
});

test('an absence on the offered day cancels the offer', async () => {
  const account = await openAccountWithOffer();
  await commitPersonalChange(account, [buildPutStatement(absenceTable, createAbsence())], ['absences']);

  await cancelOffersOfChangedDays(account);

  expect(listRequestKinds(account)).toEqual(['cancel-swap']);
});

test('an offer that is still queued is cancelled too', async () => {
  const { account } = await openTestAccount();
  await cancelOffersOfChangedDays(account);
  await queueOffer(account);
  await saveOverride(account, createOverride({ date: SWAP_DATE }));

  await cancelOffersOfChangedDays(account);

  expect(listRequestKinds(account)).toEqual(['offer-swap', 'cancel-swap']);
});

test.each([
  { name: 'an override on another day', override: createOverride({ date: '2026-03-11' }) },
  { name: 'the override of an accepted swap', override: createOverride({ date: SWAP_DATE, swapId: 'offer-1' }) },
])('$name cancels nothing', async ({ override }) => {
  const account = await openAccountWithOffer();
  await saveOverride(account, override);

  await cancelOffersOfChangedDays(account);

  expect(listRequestKinds(account)).toEqual([]);
});

test('an offer from a phone with other overrides stays open', async () => {
  const account = await openAccountWithOffer({ overrides: [createOverride({ date: SWAP_DATE })] });

  await cancelOffersOfChangedDays(account);

  expect(listRequestKinds(account)).toEqual([]);
});
