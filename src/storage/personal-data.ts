import type { Absence } from '../domain/absence';
import type { AccountingEntry } from '../domain/accounting';
import type { AlarmSetting } from '../domain/alarms';
import type { IsoDate } from '../domain/dates';
import type { DayTag, Tag } from '../domain/day-records';
import type { Holiday } from '../domain/holiday';
import type { PayRules } from '../domain/pay-rules';
import type { PayslipCheck } from '../domain/payslip';
import type { DayOverride } from '../domain/rotation';
import type { ScheduleAssignment, ScheduleVersion } from '../domain/schedule';
import type { SqliteConnection } from '../platform/sqlite';
import { readProperty } from './properties';
import { type UnreviewedVersions, unreviewedVersionsProperty } from './schedule-properties';
import { selectRows } from './table';
import { alarmSettingTable } from './tables/alarms';
import { dayTagTable, noteTable, photoTable, tagTable } from './tables/day-records';
import { entryTable, payRulesTable, payslipCheckTable } from './tables/pay';
import { assignmentTable, overrideTable, scheduleVersionTable } from './tables/schedules';
import { lastSwapSequenceProperty, swapConflictTable } from './tables/swaps';
import { absenceTable, holidayTable } from './tables/time-off';

/** The part of the personal database that stays in memory. Notes and photos are read when a screen needs them. */
export type PersonalData = {
  assignments: readonly ScheduleAssignment[];
  scheduleVersions: readonly ScheduleVersion[];
  unreviewedVersions: UnreviewedVersions;
  overridesByDate: ReadonlyMap<IsoDate, DayOverride>;
  swapConflictsByDate: ReadonlyMap<IsoDate, DayOverride>;
  lastSwapSequence: number;
  absences: readonly Absence[];
  holidays: readonly Holiday[];
  alarmSettingsByDate: ReadonlyMap<IsoDate, AlarmSetting>;
  noteDates: ReadonlySet<IsoDate>;
  photoDates: ReadonlySet<IsoDate>;
  tags: readonly Tag[];
  dayTags: readonly DayTag[];
  entries: readonly AccountingEntry[];
  payRules: readonly PayRules[];
  payslipChecks: readonly PayslipCheck[];
};

export type PersonalDataKey = keyof PersonalData;

const LOADERS: { [Key in PersonalDataKey]: (database: SqliteConnection) => Promise<PersonalData[Key]> } = {
  assignments: (database) => selectRows(database, assignmentTable, 'ORDER BY validFrom'),
  scheduleVersions: (database) => selectRows(database, scheduleVersionTable, 'ORDER BY scheduleId, version'),
  unreviewedVersions: async (database) => (await readProperty(database, unreviewedVersionsProperty)) ?? {},
  overridesByDate: async (database) => indexByDate(await selectRows(database, overrideTable)),
  swapConflictsByDate: async (database) => indexByDate(await selectRows(database, swapConflictTable, 'ORDER BY date')),
  lastSwapSequence: async (database) => (await readProperty(database, lastSwapSequenceProperty)) ?? 0,
  absences: (database) => selectRows(database, absenceTable, 'ORDER BY startDate'),
  holidays: (database) => selectRows(database, holidayTable, 'ORDER BY startDate'),
  alarmSettingsByDate: async (database) => indexByDate(await selectRows(database, alarmSettingTable)),
  noteDates: (database) => selectDistinctDates(database, noteTable.name),
  photoDates: (database) => selectDistinctDates(database, photoTable.name),
  tags: (database) => selectRows(database, tagTable, 'ORDER BY name COLLATE NOCASE'),
  dayTags: (database) => selectRows(database, dayTagTable),
  entries: (database) => selectRows(database, entryTable, 'ORDER BY date'),
  payRules: (database) => selectRows(database, payRulesTable, 'ORDER BY validFrom'),
  payslipChecks: (database) => selectRows(database, payslipCheckTable),
};

export const PERSONAL_DATA_KEYS = Object.keys(LOADERS) as PersonalDataKey[];

export async function loadPersonalData<Key extends PersonalDataKey>(
  database: SqliteConnection,
  keys: readonly Key[],
): Promise<Pick<PersonalData, Key>> {
  const entries = await Promise.all(keys.map(async (key) => [key, await LOADERS[key](database)] as const));
  return Object.fromEntries(entries) as Pick<PersonalData, Key>;
}

function indexByDate<Value extends { date: IsoDate }>(values: Value[]): Map<IsoDate, Value> {
  return new Map(values.map((value) => [value.date, value]));
}

async function selectDistinctDates(database: SqliteConnection, tableName: string): Promise<Set<IsoDate>> {
  const rows = await database.query(`SELECT DISTINCT date FROM ${tableName}`);
  return new Set(rows.map((row) => String(row.date)));
}
