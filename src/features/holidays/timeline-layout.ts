import type { SharedHoliday } from '../../api/generated/types.gen';
import { countDays, type DateRange, getDaysBetween, intersectRanges } from '../../domain/dates';

/** The days of the timeline that a label such as "13–26" needs on a 320 pt screen. */
const LABEL_DAY_COUNT = 6;

export type TimelineBar = {
  /** The part of the holiday that lies in the month. */
  range: DateRange;
  status: SharedHoliday['status'];
  /** Null when neither the bar nor the gap beside it has room for the label. */
  labelPosition: 'inside' | 'after' | 'before' | null;
};

/** `holidays` are in ascending order. */
export function layOutBars(holidays: readonly SharedHoliday[], monthRange: DateRange): TimelineBar[] {
  const bars = holidays.flatMap((holiday) => {
    const range = intersectRanges(holiday, monthRange);
    return range === null ? [] : [{ range, status: holiday.status }];
  });

  return bars.map((bar, index) => {
    if (countDays(bar.range) >= LABEL_DAY_COUNT) return { ...bar, labelPosition: 'inside' };
    const gapAfter = getDaysBetween(bar.range.endDate, bars[index + 1]?.range.startDate ?? monthRange.endDate);
    if (gapAfter > LABEL_DAY_COUNT) return { ...bar, labelPosition: 'after' };
    // The previous bar's label can occupy the start of this gap.
    const gapBefore = getDaysBetween(bars[index - 1]?.range.endDate ?? monthRange.startDate, bar.range.startDate);
    return { ...bar, labelPosition: gapBefore > (index === 0 ? 1 : 2) * LABEL_DAY_COUNT ? 'before' : null };
  });
}
