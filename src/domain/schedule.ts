import type { IsoDate, WeekStart } from './dates';
import type { Rotation } from './rotation';

export type { WeekStart };

/** `weekIndex` counts from 0, and `weekday` is ISO (1 is Monday). */
export type RotationTemplate = Rotation & { weekIndex: number; weekday: number };

export type ScheduleVersion = {
  scheduleId: string;
  version: number;
  validFrom: IsoDate;
  weekCount: number;
  weekStartsOn: WeekStart;
  templates: RotationTemplate[];
};

/** The user's position in a schedule from `validFrom` on. */
export type ScheduleAssignment = {
  id: string;
  scheduleId: string;
  scheduleName: string;
  validFrom: IsoDate;
  anchorDate: IsoDate;
  /** The rotation week that contains `anchorDate`, counted from 0. */
  anchorWeekIndex: number;
  /** The schedule version on which the anchor was chosen. */
  anchorVersion: number;
};
