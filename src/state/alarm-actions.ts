import type { AlarmSetting } from '../domain/alarms';
import type { IsoDate } from '../domain/dates';
import { createSerialQueue } from '../storage/serial-queue';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import { alarmSettingTable } from '../storage/tables/alarms';
import type { Account } from './account';
import { commitPersonalChange } from './commit';

/** Each write starts from the result of the previous one, so two quick changes of one day are both kept. */
const enqueueWrite = createSerialQueue();

export function updateAlarmSetting(
  account: Account,
  date: IsoDate,
  changes: Partial<Omit<AlarmSetting, 'date'>>,
): Promise<void> {
  return enqueueWrite(() => {
    const storedSetting = account.store.getState().alarmSettingsByDate.get(date);
    const setting: AlarmSetting = { date, isEnabled: true, leadMinutes: null, ...storedSetting, ...changes };
    const isDefault = setting.isEnabled && setting.leadMinutes === null;
    const statement = isDefault
      ? buildDeleteStatement(alarmSettingTable, { date })
      : buildPutStatement(alarmSettingTable, setting);
    return commitPersonalChange(account, [statement], ['alarmSettingsByDate']);
  });
}
