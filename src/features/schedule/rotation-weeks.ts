import { DAYS_PER_WEEK } from '../../domain/dates';
import { getCycle } from '../../domain/planned-days';
import type { ScheduleVersion } from '../../domain/schedule';
import { normalizeSearchText } from '../../domain/text-search';
import { type DisplayDay, toDisplayDay } from '../../shared/rotation/display-day';

/** `days` are in the roster's weekday order. */
export type RotationWeek = { weekIndex: number; days: DisplayDay[] };

export function listRotationWeeks(version: ScheduleVersion): RotationWeek[] {
  const days = getCycle(version).map(toDisplayDay);
  return Array.from({ length: version.weekCount }, (_, weekIndex) => ({
    weekIndex,
    days: days.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  }));
}

/** The week whose number is `searchText`, then the weeks that have a rotation with that code. */
export function searchRotationWeeks(weeks: RotationWeek[], searchText: string): RotationWeek[] {
  const term = normalizeSearchText(searchText).trim();
  if (term === '') return weeks;
  const hasNumber = ({ weekIndex }: RotationWeek): boolean => weekIndex + 1 === Number(term);
  const hasCode = ({ days }: RotationWeek): boolean =>
    days.some((day) => 'rotation' in day && normalizeSearchText(day.rotation.code) === term);
  return [...weeks.filter(hasNumber), ...weeks.filter((week) => !hasNumber(week) && hasCode(week))];
}
