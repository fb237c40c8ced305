import type { IsoDate } from '../domain/dates';
import type { DayOverride } from '../domain/rotation';
import { loadPersonalData } from '../storage/personal-data';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import { overrideTable } from '../storage/tables/schedules';
import type { Account } from './account';
import { buildEnableAlarmStatements } from './alarm-actions';

export function saveOverride(account: Account, override: DayOverride): Promise<void> {
  return commitOverride(account, override.date, override);
}

export function deleteOverride(account: Account, date: IsoDate): Promise<void> {
  return commitOverride(account, date, null);
}

/** Updates one entry of the store, since reloading years of overrides would delay each save. */
function commitOverride(
  { enqueueWrite, personalDatabase, store }: Account,
  date: IsoDate,
  override: DayOverride | null,
): Promise<void> {
  return enqueueWrite(async () => {
    const alarmStatements = buildEnableAlarmStatements(store.getState(), date, override);
    await personalDatabase.executeBatch([
      override === null ? buildDeleteStatement(overrideTable, { date }) : buildPutStatement(overrideTable, override),
      ...alarmStatements,
    ]);
    const alarmData =
      alarmStatements.length > 0 ? await loadPersonalData(personalDatabase, ['alarmSettingsByDate']) : {};

    const overridesByDate = new Map(store.getState().overridesByDate);
    if (override === null) overridesByDate.delete(date);
    else overridesByDate.set(date, override);
    store.setState({ overridesByDate, ...alarmData });
  });
}
