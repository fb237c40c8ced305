import { DEFAULT_PASSWORD } from '../../../dev/fake-server/routes/accounts';
import { signInWithPassword } from '../../../src/services/account/sign-in';
import { deleteAccount, signOut } from '../../../src/services/account/sign-out';
import { getAccountDirectory } from '../../../src/storage/account-locations';
import { createOverride } from '../../factories/calendar';
import { getOpenAccount, openTestAccount } from '../../support/open-test-account';

describe('signOut', () => {
  it('works offline', async () => {
    const { platform, runtime } = await openTestAccount();
    platform.network.setOnline(false);

    await signOut(runtime);

    expect(runtime.sessionStore.getState().status).toBe('signed-out');
    expect(await platform.tokenStore.getToken()).toBeNull();
  });

  it.each(['getToken', 'clearToken'] as const)('works when the keystore rejects %s', async (methodName) => {
    const { platform, runtime } = await openTestAccount();
    jest.spyOn(platform.tokenStore, methodName).mockRejectedValue(new Error('The keystore is locked'));

    await signOut(runtime);

    expect(runtime.sessionStore.getState().status).toBe('signed-out');
  });

  it('revokes the token on the server', async () => {
    const { platform, runtime } = await openTestAccount();
    const token = await platform.tokenStore.getToken();
    const fetchSpy = jest.spyOn(platform.network, 'fetch');

    await signOut(runtime);
    await fetchSpy.mock.results[0]?.value;

    const response = await platform.network.fetch(`${platform.network.apiUrl}/me`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    expect(response.status).toBe(401);
  });

  it('keeps the data for the next sign-in', async () => {
    const override = createOverride();
    const { account, runtime } = await openTestAccount({ overrides: [override] });
    await signOut(runtime);

    await signInWithPassword(runtime, { email: account.store.getState().user.email, password: DEFAULT_PASSWORD });

    expect(getOpenAccount(runtime).store.getState().overridesByDate.get(override.date)).toEqual(override);
  });
});

describe('deleteAccount', () => {
  it('removes the files and keys of the account', async () => {
    const { account, platform, runtime } = await openTestAccount();

    await deleteAccount(runtime, account, DEFAULT_PASSWORD);

    expect(await platform.fileSystem.exists(getAccountDirectory(account.userId))).toBe(false);
    expect(await platform.keyValueStore.getAllKeys()).toEqual([]);
  });

  it('keeps the data of another account on the phone', async () => {
    const other = await openTestAccount();
    await signOut(other.runtime);
    const { account, platform, runtime } = await openTestAccount({ platform: other.platform });

    await deleteAccount(runtime, account, DEFAULT_PASSWORD);

    expect(await platform.fileSystem.exists(getAccountDirectory(other.account.userId))).toBe(true);
    expect(await platform.keyValueStore.getAllKeys()).toContainEqual(expect.stringContaining(other.account.userId));
  });

  it('deletes nothing when the server rejects the password', async () => {
    const { account, platform, runtime } = await openTestAccount();

    await expect(deleteAccount(runtime, account, 'wrong')).rejects.toMatchObject({ code: 'incorrect_password' });

    expect(runtime.sessionStore.getState().status).toBe('signed-in');
    expect(await platform.fileSystem.exists(getAccountDirectory(account.userId))).toBe(true);
  });
});
