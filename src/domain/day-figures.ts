import { addDays, getMinutesBetween, type DateRange, type IsoDate } from './dates';
import { sumBy } from './numbers';
import { getPayRulesOn, type PayRules } from './pay-rules';
import { getScheduledRotation, resolveDays } from './resolve-days';
import type { CalendarInputs, ResolvedDay } from './resolved-day';
import { getShiftInterval, type Interval } from './rotation';

export type TotalsInputs = {
  calendar: CalendarInputs;
  payRules: readonly PayRules[];
  publicHolidayDates: ReadonlySet<IsoDate>;
};

/** The quantities of one day, where each count is 0 or 1, or their sums over several days. */
export type Figures = {
  workedMinutes: number;
  nightMinutes: number;
  overtimeMinutes: number;
  /** Timed shifts with at least one worked minute. */
  workedDays: number;
  /** Spare days whose times are not recorded. */
  spareDays: number;
  restDays: number;
  restDaysWorked: number;
  restsAway: number;
  /** "Holiday breaks". */
  publicHolidaysWorked: number;
  holidayDays: number;
  /** Working days lost to a full-day absence. */
  absenceDays: number;
  partialAbsenceMinutes: number;
};

export type FigureName = keyof Figures;

export type MeasuredDay = { date: IsoDate; day: ResolvedDay; payRules: PayRules; figures: Figures };

export function measureDays(inputs: TotalsInputs, range: DateRange): MeasuredDay[] {
  return resolveDays(inputs.calendar, range).map((day) => measureDay(inputs, day));
}

export function measureDay(inputs: TotalsInputs, day: ResolvedDay): MeasuredDay {
  const payRules = getPayRulesOn(inputs.payRules, day.date);
  return { date: day.date, day, payRules, figures: calculateFigures(inputs, day, payRules) };
}

export function sumFigures(figuresList: readonly Figures[]): Figures {
  const sum = createZeroFigures();
  for (const figures of figuresList) {
    sum.workedMinutes += figures.workedMinutes;
    sum.nightMinutes += figures.nightMinutes;
    sum.overtimeMinutes += figures.overtimeMinutes;
    sum.workedDays += figures.workedDays;
    sum.spareDays += figures.spareDays;
    sum.restDays += figures.restDays;
    sum.restDaysWorked += figures.restDaysWorked;
    sum.restsAway += figures.restsAway;
    sum.publicHolidaysWorked += figures.publicHolidaysWorked;
    sum.holidayDays += figures.holidayDays;
    sum.absenceDays += figures.absenceDays;
    sum.partialAbsenceMinutes += figures.partialAbsenceMinutes;
  }
  return sum;
}

/** The days that make up a figure. */
export function listFigureDays(days: readonly MeasuredDay[], name: FigureName): MeasuredDay[] {
  return days.filter(({ figures }) => figures[name] > 0);
}

function calculateFigures(inputs: TotalsInputs, day: ResolvedDay, payRules: PayRules): Figures {
  const { actual } = day;
  const figures = createZeroFigures();
  if (actual.kind === 'shift' || actual.kind === 'spare') {
    figures.partialAbsenceMinutes = sumBy(day.partialAbsences, ({ minutes }) => minutes ?? 0);
  }
  switch (actual.kind) {
    case 'shift':
      figures.workedMinutes = Math.max(
        0,
        getMinutesBetween(actual.startAt, actual.endAt) - figures.partialAbsenceMinutes,
      );
      if (figures.workedMinutes === 0) break;
      figures.nightMinutes = Math.min(
        figures.workedMinutes,
        getNightMinutes(day.date, actual, payRules, inputs.calendar.timeZone),
      );
      figures.overtimeMinutes = Math.max(0, figures.workedMinutes - payRules.dailyMinutes);
      figures.workedDays = 1;
      figures.restDaysWorked = Number(day.planned?.rotation.isRestDay === true);
      figures.restsAway = Number(actual.rotation.restType === 'away');
      figures.publicHolidaysWorked = Number(inputs.publicHolidayDates.has(day.date));
      break;
    case 'absence':
      // A rest day inside an absence stays a rest day.
      figures.restDays = Number(getScheduledRotation(day)?.isRestDay === true);
      figures.absenceDays = 1 - figures.restDays;
      break;
    case 'spare':
      figures.spareDays = 1;
      break;
    case 'rest':
      figures.restDays = 1;
      break;
    case 'holiday':
      figures.holidayDays = 1;
      break;
  }
  return figures;
}

/** A shift can touch the nights that begin on the day before its date, on its date and on the day after. */
function getNightMinutes(date: IsoDate, shift: Interval, payRules: PayRules, timeZone: string): number {
  const nightTimes = { startTime: payRules.nightStart, endTime: payRules.nightEnd, endsNextDay: false };
  return sumBy([-1, 0, 1], (dayOffset) => {
    const night = getShiftInterval(addDays(date, dayOffset), nightTimes, timeZone);
    return Math.max(0, getMinutesBetween(Math.max(shift.startAt, night.startAt), Math.min(shift.endAt, night.endAt)));
  });
}

function createZeroFigures(): Figures {
  return {
    workedMinutes: 0,
    nightMinutes: 0,
    overtimeMinutes: 0,
    workedDays: 0,
    spareDays: 0,
    restDays: 0,
    restDaysWorked: 0,
    restsAway: 0,
    publicHolidaysWorked: 0,
    holidayDays: 0,
    absenceDays: 0,
    partialAbsenceMinutes: 0,
  };
}
