import type { Credentials } from '../api/client';
import { ApiError } from '../api/errors';
import type { AuthResponse, UserResponse } from '../api/generated/types.gen';
import { zUserResponse } from '../api/generated/zod.gen';
import { type Account, openAccount } from './account';
import type { AppRuntime } from './runtime';

const CURRENT_USER_KEY = 'current-user';

/** Opens the account that was in use when the app last ran. Needs no network, and can be repeated after a failure. */
export function restoreSession(runtime: AppRuntime): Promise<void> {
  return runtime.enqueueTransition(async () => {
    if (runtime.sessionStore.getState().account === null) await openStoredAccount(runtime);
  });
}

export function startSession(runtime: AppRuntime, { token, user }: AuthResponse): Promise<void> {
  return runtime.enqueueTransition(async () => {
    const { account } = runtime.sessionStore.getState();
    if (account?.userId !== user.id) await closeCurrentAccount(runtime);
    await storeSignIn(runtime, { token, user });

    const currentAccount = runtime.sessionStore.getState().account;
    if (currentAccount !== null) updateUser(currentAccount, user);
    runtime.sessionStore.setState({
      status: 'signed-in',
      account: currentAccount ?? (await openAccount(runtime.platform, user, createCredentials(runtime))),
    });
  });
}

/** Stores a renewed token, unless the session of `account` ended while the request was in flight. */
export function renewSession(runtime: AppRuntime, account: Account, result: AuthResponse): Promise<void> {
  return runtime.enqueueTransition(async () => {
    const session = runtime.sessionStore.getState();
    if (session.status !== 'signed-in' || session.account !== account) return;
    await storeSignIn(runtime, result);
    updateUser(account, result.user);
  });
}

/** The account's data stays on the phone for its next sign-in. */
export function endSession(runtime: AppRuntime): Promise<void> {
  return runtime.enqueueTransition(() => closeCurrentAccount(runtime));
}

/** Closes the account, runs `replaceData`, and opens the account again whether or not that succeeded. */
export function reopenAccount(runtime: AppRuntime, replaceData: () => Promise<void>): Promise<void> {
  return runtime.enqueueTransition(async () => {
    const { account } = runtime.sessionStore.getState();
    runtime.sessionStore.setState({ status: 'loading', account: null });
    try {
      await account?.close();
      await replaceData();
    } finally {
      await openStoredAccount(runtime);
    }
  });
}

async function openStoredAccount(runtime: AppRuntime): Promise<void> {
  const { platform, sessionStore } = runtime;
  try {
    const storedUser = await platform.keyValueStore.getItem(CURRENT_USER_KEY);
    if (storedUser === null) {
      // iOS keeps the token after an uninstall. A locked keychain rejects, and the next launch tries again.
      await platform.tokenStore.clearToken().catch(() => undefined);
      sessionStore.setState({ status: 'signed-out', account: null });
      return;
    }
    const [account, isTokenMissing] = await Promise.all([
      openAccount(platform, zUserResponse.parse(JSON.parse(storedUser)), createCredentials(runtime)),
      platform.tokenStore.getToken().then(
        (token) => token === null,
        () => false,
      ),
    ]);
    sessionStore.setState({ status: isTokenMissing ? 'expired' : 'signed-in', account });
  } catch (error) {
    sessionStore.setState({ status: 'failed', account: null });
    throw error;
  }
}

async function closeCurrentAccount({ platform, sessionStore }: AppRuntime): Promise<void> {
  const { account } = sessionStore.getState();
  await platform.keyValueStore.removeItem(CURRENT_USER_KEY);
  sessionStore.setState({ status: 'signed-out', account: null });
  await account?.close();
  // If the keystore rejects, the next launch deletes the token.
  await platform.tokenStore.clearToken().catch(() => undefined);
}

async function storeSignIn({ platform }: AppRuntime, { token, user }: AuthResponse): Promise<void> {
  await platform.tokenStore.setToken(token);
  await platform.keyValueStore.setItem(CURRENT_USER_KEY, JSON.stringify(user));
}

/** An unchanged user leaves the store alone, because every store change starts a synchronisation. */
function updateUser(account: Account, user: UserResponse): void {
  if (JSON.stringify(account.store.getState().user) !== JSON.stringify(user)) account.store.setState({ user });
}

function createCredentials(runtime: AppRuntime): Credentials {
  const { tokenStore } = runtime.platform;

  function expireSession(rejectedToken: string | null): Promise<void> {
    return runtime.enqueueTransition(async () => {
      // Every session change starts a synchronisation, whose requests would end here again.
      const { status, account } = runtime.sessionStore.getState();
      if (status !== 'signed-in' || (await tokenStore.getToken()) !== rejectedToken) return;
      await tokenStore.clearToken();
      runtime.sessionStore.setState({ status: 'expired', account });
    });
  }

  return {
    async getToken() {
      const token = await tokenStore.getToken();
      if (token !== null) return token;
      await expireSession(null);
      throw new ApiError(401, 'unauthorized', 'The keystore holds no token');
    },
    handleUnauthorized: expireSession,
  };
}
