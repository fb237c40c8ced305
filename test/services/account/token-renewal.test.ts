import { renewToken } from '../../../src/services/account/token-renewal';
import { openTestAccount } from '../../support/open-test-account';

const MINUTE_MS = 60_000;

test('the renewed token replaces the stored one', async () => {
  const { platform, runtime, account } = await openTestAccount();
  const renewal = platform.server.accounts.signIn(account.store.getState().user);
  platform.server.overrideRoute('POST', '/refresh', () => renewal);

  await renewToken(account, runtime);

  expect(await platform.tokenStore.getToken()).toBe(renewal.token);
});

test('a renewal delivers a move to another depot', async () => {
  const { platform, runtime, account } = await openTestAccount();
  const { token, user } = platform.server.accounts.signIn(account.store.getState().user);
  const depot = { ...user.depot, name: 'Valley' };
  platform.server.overrideRoute('POST', '/refresh', () => ({ token, user: { ...user, depot } }));

  await renewToken(account, runtime);

  expect(account.store.getState().user.depot.name).toBe('Valley');
});

test.each([
  [59, 1],
  [60, 2],
])('two runs %i minutes apart send %i requests', async (minutes, expectedCount) => {
  const { platform, runtime, account } = await openTestAccount();
  await renewToken(account, runtime);
  platform.clock.advanceTime(minutes * MINUTE_MS);

  await renewToken(account, runtime);

  expect(platform.server.requests.filter(({ path }) => path === '/refresh')).toHaveLength(expectedCount);
});
