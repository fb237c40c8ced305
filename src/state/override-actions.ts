import type { IsoDate } from '../domain/dates';
import type { DayOverride } from '../domain/rotation';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import { overrideTable } from '../storage/tables/schedules';
import type { Account } from './account';

// These actions update one entry of the store, since reloading years of overrides would delay each save.

export function saveOverride({ enqueueWrite, personalDatabase, store }: Account, override: DayOverride): Promise<void> {
  return enqueueWrite(async () => {
    await personalDatabase.executeBatch([buildPutStatement(overrideTable, override)]);
    store.setState({ overridesByDate: new Map(store.getState().overridesByDate).set(override.date, override) });
  });
}

export function deleteOverride({ enqueueWrite, personalDatabase, store }: Account, date: IsoDate): Promise<void> {
  return enqueueWrite(async () => {
    await personalDatabase.executeBatch([buildDeleteStatement(overrideTable, { date })]);
    const overridesByDate = new Map(store.getState().overridesByDate);
    overridesByDate.delete(date);
    store.setState({ overridesByDate });
  });
}
