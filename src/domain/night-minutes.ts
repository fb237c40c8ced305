import { addDays, getMinutesBetween, type ClockTime, type IsoDate } from './dates';
import { memoize } from './memoize';
import { sumBy } from './numbers';
import type { PayRules } from './pay-rules';
import { getShiftInterval, type Interval, type ShiftTimes } from './rotation';

/** One cache level for each argument, because a joined string key costs more than the calculation saves. */
const getCachedNights = memoize((timeZone: string) =>
  memoize((startTime: ClockTime) =>
    memoize((endTime: ClockTime) =>
      memoize((date: IsoDate) => listNightsAround(date, { startTime, endTime, endsNextDay: false }, timeZone)),
    ),
  ),
);

/** The elapsed minutes of the shift of `date` inside the night window. Equal window times give 0. */
export function getNightMinutes(date: IsoDate, shift: Interval, payRules: PayRules, timeZone: string): number {
  const nights = getCachedNights(timeZone)(payRules.nightStart)(payRules.nightEnd)(date);
  return sumBy(nights, (night) =>
    Math.max(0, getMinutesBetween(Math.max(shift.startAt, night.startAt), Math.min(shift.endAt, night.endAt))),
  );
}

/** A shift can touch the nights that begin on the day before its date, on its date and on the day after. */
function listNightsAround(date: IsoDate, nightTimes: ShiftTimes, timeZone: string): Interval[] {
  return [-1, 0, 1].map((dayOffset) => getShiftInterval(addDays(date, dayOffset), nightTimes, timeZone));
}
