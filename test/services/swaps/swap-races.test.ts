import { synchronizeSwaps } from '../../../src/services/swaps/swap-sync';
import { saveOverride } from '../../../src/state/override-actions';
import { createOverride } from '../../factories/calendar';
import { openTestAccount } from '../../support/open-test-account';
import {
  addAcceptedOffer,
  addColleague,
  addSentOffer,
  COLLEAGUE_ROTATION,
  LATE_ROTATION,
  SWAP_DATE,
} from '../../support/swaps';

const waitForNextTurn = () => new Promise((resolve) => setImmediate(resolve));

test('an edit that is still being written when a swap arrives is kept', async () => {
  const testAccount = await openTestAccount();
  const { account } = testAccount;
  addAcceptedOffer(testAccount);
  const edit = createOverride({ date: SWAP_DATE, rotation: LATE_ROTATION });
  const slowDatabaseCall = account.personalDatabase.runWhileClosed(async () => {
    while (!testAccount.platform.server.requests.some(({ path }) => path === '/swaps/accepted'))
      await waitForNextTurn();
    await waitForNextTurn();
  });

  await Promise.all([slowDatabaseCall, saveOverride(account, edit), synchronizeSwaps(account)]);

  expect(account.store.getState().overridesByDate.get(SWAP_DATE)).toEqual(edit);
});

test('a swap that is accepted during a synchronisation is applied before the user is told of it', async () => {
  const testAccount = await openTestAccount();
  const { server } = testAccount.platform;
  const offer = addSentOffer(testAccount);
  const removeOverride = server.overrideRoute('GET', '/swaps', async ({ headers }) => {
    removeOverride();
    await waitForNextTurn();
    server.swaps.acceptOffer(offer, addColleague(testAccount), COLLEAGUE_ROTATION);
    return server.fetch('https://api.example.com/swaps', { headers });
  });

  await synchronizeSwaps(testAccount.account);

  expect(testAccount.account.store.getState().overridesByDate.get(SWAP_DATE)?.swapId).toBe(offer.id);
});
