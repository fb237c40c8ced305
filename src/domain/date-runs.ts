import { addDays, countDays, type DateRange, isInRange, type IsoDate, listDates } from './dates';

export type BusiestPeriod = DateRange & { peopleCount: number };

/** Joins ascending `dates` into ranges of consecutive days: 1, 2 and 5 March give 1–2 and 5–5 March. */
export function groupConsecutiveDates(dates: readonly IsoDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of dates) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endDate === addDays(date, -1)) lastRange.endDate = date;
    else ranges.push({ startDate: date, endDate: date });
  }
  return ranges;
}

/**
 * The longest run of days in `period` on which the most people are away, and the earliest of equal runs.
 * Null when no day has two people away.
 */
export function findBusiestPeriod(
  rangesByPerson: readonly (readonly DateRange[])[],
  period: DateRange,
): BusiestPeriod | null {
  const dates = listDates(period);
  const peopleCounts = dates.map(
    (date) => rangesByPerson.filter((ranges) => ranges.some((range) => isInRange(date, range))).length,
  );
  const peopleCount = Math.max(...peopleCounts);
  if (peopleCount < 2) return null;

  const runs = groupConsecutiveDates(dates.filter((_, index) => peopleCounts[index] === peopleCount));
  const longestRun = runs.reduce((longest, run) => (countDays(run) > countDays(longest) ? run : longest));
  return { ...longestRun, peopleCount };
}
