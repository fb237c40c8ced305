import type { AlarmSetting } from '../domain/alarms';
import type { IsoDate } from '../domain/dates';
import { getScheduledRotation, resolveDay } from '../domain/resolve-days';
import type { DayOverride } from '../domain/rotation';
import type { SqlStatement } from '../platform/sqlite';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import { alarmSettingTable } from '../storage/tables/alarms';
import type { Account, AccountState } from './account';
import { commitDerivedChange } from './commit';
import { selectCalendarInputs } from './selectors';

export function updateAlarmSetting(
  account: Account,
  date: IsoDate,
  changes: Partial<Omit<AlarmSetting, 'date'>>,
): Promise<void> {
  function buildStatements({ alarmSettingsByDate }: AccountState): SqlStatement[] {
    const setting = { date, isEnabled: true, leadMinutes: null, ...alarmSettingsByDate.get(date), ...changes };
    return [buildSettingStatement(setting)];
  }
  return commitDerivedChange(account, buildStatements, ['alarmSettingsByDate']);
}

/**
 * Enables the disabled alarm of `date` when `override` gives the day another start time, because the user disabled it
 * for the previous shift. A null `override` restores the plan.
 */
export function buildEnableAlarmStatements(
  state: AccountState,
  date: IsoDate,
  override: DayOverride | null,
): SqlStatement[] {
  const setting = state.alarmSettingsByDate.get(date);
  if (setting === undefined || setting.isEnabled) return [];

  const day = resolveDay(selectCalendarInputs(state), date);
  const isStartUnchanged =
    getScheduledRotation(day)?.startTime === getScheduledRotation({ ...day, override })?.startTime;
  return isStartUnchanged ? [] : [buildSettingStatement({ ...setting, isEnabled: true })];
}

function buildSettingStatement(setting: AlarmSetting): SqlStatement {
  const isDefault = setting.isEnabled && setting.leadMinutes === null;
  return isDefault
    ? buildDeleteStatement(alarmSettingTable, { date: setting.date })
    : buildPutStatement(alarmSettingTable, setting);
}
