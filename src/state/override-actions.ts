import type { IsoDate } from '../domain/dates';
import type { DayOverride } from '../domain/rotation';
import type { SqlStatement } from '../platform/sqlite';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import { overrideTable } from '../storage/tables/schedules';
import type { Account } from './account';

// These actions update one entry of the store, since reloading years of overrides would delay each save.

/** `relatedStatements` commit in the same transaction. */
export async function saveOverride(
  account: Account,
  override: DayOverride,
  relatedStatements: SqlStatement[] = [],
): Promise<void> {
  await account.personalDatabase.executeBatch([buildPutStatement(overrideTable, override), ...relatedStatements]);
  account.store.setState((state) => ({ overridesByDate: new Map(state.overridesByDate).set(override.date, override) }));
}

export async function deleteOverride(account: Account, date: IsoDate): Promise<void> {
  await account.personalDatabase.executeBatch([buildDeleteStatement(overrideTable, { date })]);
  account.store.setState((state) => {
    const overridesByDate = new Map(state.overridesByDate);
    overridesByDate.delete(date);
    return { overridesByDate };
  });
}
