import type { SqlStatement } from '../platform/sqlite';
import { loadPersonalData, type PersonalDataKey } from '../storage/personal-data';
import type { Account, AccountState } from './account';

/** Applies `statements` to the personal database in one transaction, then reloads `changedKeys` into the store. */
export function commitPersonalChange(
  account: Account,
  statements: SqlStatement[],
  changedKeys: readonly PersonalDataKey[],
): Promise<void> {
  return commitDerivedChange(account, () => statements, changedKeys);
}

/** For statements that depend on the stored data: `buildStatements` gets the state after every earlier write. */
export function commitDerivedChange(
  { enqueueWrite, personalDatabase, store }: Account,
  buildStatements: (state: AccountState) => SqlStatement[],
  changedKeys: readonly PersonalDataKey[],
): Promise<void> {
  return enqueueWrite(async () => {
    await personalDatabase.executeBatch(buildStatements(store.getState()));
    store.setState(await loadPersonalData(personalDatabase, changedKeys));
  });
}
