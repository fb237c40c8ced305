import type { Absence } from './absence';
import type { IsoDate } from './dates';
import type { Holiday } from './holiday';
import type { DayOverride, Rotation } from './rotation';
import type { ScheduleAssignment, ScheduleVersion } from './schedule';

export type CalendarInputs = {
  /** The depot's IANA time zone. */
  timeZone: string;
  /** In ascending order of `validFrom`. */
  assignments: readonly ScheduleAssignment[];
  scheduleVersions: readonly ScheduleVersion[];
  overridesByDate: ReadonlyMap<IsoDate, DayOverride>;
  absences: readonly Absence[];
  holidays: readonly Holiday[];
};

/** What the user does on a day. `startAt` and `endAt` are epoch milliseconds. */
export type ActualDay =
  | { kind: 'shift'; rotation: Rotation; startAt: number; endAt: number }
  | { kind: 'spare'; rotation: Rotation }
  | { kind: 'rest'; rotation: Rotation }
  | { kind: 'absence'; absence: Absence }
  | { kind: 'holiday'; holiday: Holiday }
  | { kind: 'unscheduled' };

export type PlannedDay = {
  rotation: Rotation;
  weekIndex: number;
  weekCount: number;
  /** True when a newer version has another week count and the user has not given an anchor for it. */
  isUnconfirmed: boolean;
};

export type ResolvedDay = {
  date: IsoDate;
  /** Null without a schedule assignment. */
  planned: PlannedDay | null;
  override: DayOverride | null;
  actual: ActualDay;
  partialAbsences: readonly Absence[];
  /** The planned or confirmed holiday whose range includes this day. */
  holiday: Holiday | null;
};
