import type { SqlStatement } from '../platform/sqlite';
import { loadPersonalData, type PersonalDataKey } from '../storage/personal-data';
import type { Account } from './account';

/** Applies `statements` to the personal database in one transaction, then reloads `changedKeys` into the store. */
export async function commitPersonalChange(
  account: Account,
  statements: SqlStatement[],
  changedKeys: readonly PersonalDataKey[],
): Promise<void> {
  await account.personalDatabase.executeBatch(statements);
  account.store.setState(await loadPersonalData(account.personalDatabase, changedKeys));
}
