import type { DateRange, IsoDate } from '../../domain/dates';
import { checkDays } from '../../domain/day-checks';
import { resolveDays } from '../../domain/resolve-days';
import type { ActualDay, CalendarInputs, PlannedDay } from '../../domain/resolved-day';
import type { WorkingTimeLimits } from '../../domain/working-time-limits';
import { type DayIndicators, getDayIndicators } from '../../shared/rotation/day-indicators';
import { type DayHint, listDayHints } from './day-hints';

export type CalendarSource = {
  inputs: CalendarInputs;
  limits: WorkingTimeLimits;
  noteDates: ReadonlySet<IsoDate>;
  photoDates: ReadonlySet<IsoDate>;
  tagDates: ReadonlySet<IsoDate>;
  publicHolidayNames: ReadonlyMap<IsoDate, string>;
  today: IsoDate;
};

/** Everything that a grid cell or an agenda row shows. */
export type CalendarDay = {
  date: IsoDate;
  planned: PlannedDay | null;
  actual: ActualDay;
  indicators: DayIndicators;
  hints: DayHint[];
  publicHolidayName: string | null;
  hasConflict: boolean;
  isToday: boolean;
};

export function listCalendarDays(source: CalendarSource, range: DateRange): CalendarDay[] {
  const checksByDate = checkDays(source.inputs, range, source.limits);
  return resolveDays(source.inputs, range).map((day) => {
    const { date, planned, actual } = day;
    const { conflicts = [], violations = [] } = checksByDate.get(date) ?? {};
    return {
      date,
      planned,
      actual,
      indicators: getDayIndicators(day, {
        note: source.noteDates.has(date),
        photo: source.photoDates.has(date),
        tag: source.tagDates.has(date),
      }),
      hints: listDayHints(day, violations),
      publicHolidayName: source.publicHolidayNames.get(date) ?? null,
      hasConflict: conflicts.length > 0,
      isToday: date === source.today,
    };
  });
}
