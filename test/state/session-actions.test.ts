import { createDepotsQuery } from '../../src/api/depots';
import { saveOverride } from '../../src/state/override-actions';
import { createRuntime } from '../../src/state/runtime';
import { endSession, restoreSession, startSession } from '../../src/state/session-actions';
import { createOverride } from '../factories/calendar';
import { createFakePlatform } from '../fakes/create-fake-platform';
import { getOpenAccount, openTestAccount, restartTestAccount } from '../support/open-test-account';

async function openExpiredAccount() {
  const testAccount = await openTestAccount({ overrides: [createOverride()] });
  const { account, platform } = testAccount;
  const { user } = account.store.getState();
  platform.server.accounts.revokeTokens(user);
  await expect(createDepotsQuery(account.api).queryFn()).rejects.toMatchObject({ status: 401 });
  return { ...testAccount, user };
}

test('a restart without a network opens the stored data', async () => {
  const testAccount = await openTestAccount();
  await saveOverride(testAccount.account, createOverride());
  testAccount.platform.network.setOnline(false);

  const { account } = await restartTestAccount(testAccount);

  expect([...account.store.getState().overridesByDate.values()]).toEqual([createOverride()]);
});

test('a 401 expires the session and keeps the account open', async () => {
  const { runtime, account } = await openExpiredAccount();

  expect(runtime.sessionStore.getState()).toEqual({ status: 'expired', account });
});

test('an expired session is still expired after a restart', async () => {
  const { runtime } = await restartTestAccount(await openExpiredAccount());

  expect(runtime.sessionStore.getState().status).toBe('expired');
});

test('signing in again after a 401 continues with the same data', async () => {
  const { runtime, platform, user } = await openExpiredAccount();

  await startSession(runtime, platform.server.accounts.signIn(user));

  expect(getOpenAccount(runtime).store.getState().overridesByDate.size).toBe(1);
});

test('a second user on the same phone sees none of the first user’s data', async () => {
  const { runtime, platform } = await openExpiredAccount();
  const { accounts } = platform.server;

  await startSession(runtime, accounts.signIn(accounts.addUser()));

  expect(getOpenAccount(runtime).store.getState()).toMatchObject({ overridesByDate: new Map(), assignments: [] });
});

test('a closed account cannot send a request with the next user’s token', async () => {
  const { runtime, platform, account } = await openTestAccount();
  const { accounts } = platform.server;
  await endSession(runtime);
  await startSession(runtime, accounts.signIn(accounts.addUser()));

  await expect(createDepotsQuery(account.api).queryFn()).rejects.toThrow('The account is closed');
});

test('a locked keystore does not sign the user out', async () => {
  const testAccount = await openTestAccount();
  jest.spyOn(testAccount.platform.tokenStore, 'getToken').mockRejectedValue(new Error('Keystore is locked'));

  const { runtime } = await restartTestAccount(testAccount);

  expect(runtime.sessionStore.getState().status).toBe('signed-in');
});

test('the first launch clears a token left by an earlier installation', async () => {
  const platform = createFakePlatform();
  await platform.tokenStore.setToken('leftover');

  await restoreSession(createRuntime(platform));

  expect(await platform.tokenStore.getToken()).toBeNull();
});
