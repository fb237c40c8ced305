import { z } from 'zod';

import type { AlarmSetting } from '../../domain/alarms';
import { booleanColumn, type Table } from '../table';

export const alarmSettingTable: Table<AlarmSetting> = {
  name: 'alarm_settings',
  schema: z.object({ date: z.string(), isEnabled: booleanColumn, leadMinutes: z.number().nullable() }),
};
