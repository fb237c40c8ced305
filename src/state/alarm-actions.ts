import type { AlarmSetting } from '../domain/alarms';
import type { IsoDate } from '../domain/dates';
import type { SqlStatement } from '../platform/sqlite';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import { alarmSettingTable } from '../storage/tables/alarms';
import type { Account, AccountState } from './account';
import { commitDerivedChange } from './commit';

export function updateAlarmSetting(
  account: Account,
  date: IsoDate,
  changes: Partial<Omit<AlarmSetting, 'date'>>,
): Promise<void> {
  function buildStatements({ alarmSettingsByDate }: AccountState): SqlStatement[] {
    const setting = { date, isEnabled: true, leadMinutes: null, ...alarmSettingsByDate.get(date), ...changes };
    const isDefault = setting.isEnabled && setting.leadMinutes === null;
    return [
      isDefault ? buildDeleteStatement(alarmSettingTable, { date }) : buildPutStatement(alarmSettingTable, setting),
    ];
  }
  return commitDerivedChange(account, buildStatements, ['alarmSettingsByDate']);
}
