import { logOut, requestAccountDeletion } from '../../api/accounts';
import type { Platform } from '../../platform/platform';
import type { Account } from '../../state/account';
import type { AppRuntime } from '../../state/runtime';
import { endSession } from '../../state/session-actions';
import { getAccountDirectory, getAccountKeyPrefix } from '../../storage/account-locations';
import { reportError } from '../report-error';

/** Needs no network: the token is deleted from the phone first, and revoked on the server if that is reachable. */
export async function signOut(runtime: AppRuntime): Promise<void> {
  // A token that cannot be read is deleted without being revoked.
  const token = await runtime.platform.tokenStore.getToken().catch(() => null);
  await endSession(runtime);
  if (token !== null) logOut(runtime.anonymousApi, token).catch(reportError);
}

/** Deletes nothing on the phone unless the server has deleted the account. */
export async function deleteAccount(runtime: AppRuntime, account: Account, password: string): Promise<void> {
  await requestAccountDeletion(account.api, { password });
  await endSession(runtime);
  await deleteLocalData(runtime.platform, account.userId);
}

async function deleteLocalData({ fileSystem, keyValueStore }: Platform, userId: string): Promise<void> {
  await fileSystem.remove(getAccountDirectory(userId));
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(getAccountKeyPrefix(userId)));
  await Promise.all(keys.map((key) => keyValueStore.removeItem(key)));
}
