import { absences } from './absences';
import { account } from './account';
import { activation } from './activation';
import { alarms } from './alarms';
import { backups } from './backups';
import { calendar } from './calendar';
import { calendarExport } from './calendar-export';
import { common } from './common';
import { day } from './day';
import { errors } from './errors';
import { holidays } from './holidays';
import { limits } from './limits';
import { pay } from './pay';
import { records } from './records';
import { reference } from './reference';
import { schedule } from './schedule';
import { settings } from './settings';
import { sharing } from './sharing';
import { summary } from './summary';
import { swaps } from './swaps';
import { widgets } from './widgets';

export const enResources = {
  absences,
  account,
  activation,
  alarms,
  backups,
  calendar,
  calendarExport,
  common,
  day,
  errors,
  holidays,
  limits,
  pay,
  records,
  reference,
  schedule,
  settings,
  sharing,
  summary,
  swaps,
  widgets,
};
