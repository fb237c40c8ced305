import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getLaterDate,
  getRangeFrom,
  getWeekStart,
  type IsoDate,
  type WeekStart,
} from '../../domain/dates';

/** `weekCount` consecutive weeks. The first one begins at `startDate`, so it can be shorter. */
export function listAgendaWeeks(startDate: IsoDate, weekCount: number, weekStartsOn: WeekStart): DateRange[] {
  const firstWeekStart = getWeekStart(startDate, weekStartsOn);
  return Array.from({ length: weekCount }, (_, index) => {
    const week = getRangeFrom(addDays(firstWeekStart, index * DAYS_PER_WEEK), DAYS_PER_WEEK);
    return { ...week, startDate: getLaterDate(week.startDate, startDate) };
  });
}
