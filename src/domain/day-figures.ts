import { getMinutesBetween, type DateRange, type IsoDate } from './dates';
import { getNightMinutes } from './night-minutes';
import { sumBy } from './numbers';
import { getPayRulesOn, type PayRules } from './pay-rules';
import { getScheduledRotation, resolveDays } from './resolve-days';
import type { ActualDay, CalendarInputs, ResolvedDay } from './resolved-day';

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
  const figures = createZeroFigures();
  switch (day.actual.kind) {
    case 'shift':
      return calculateShiftFigures(inputs, day, day.actual, payRules);
    case 'spare':
      figures.spareDays = 1;
      figures.partialAbsenceMinutes = sumPartialAbsences(day);
      break;
    case 'rest':
      figures.restDays = 1;
      break;
    case 'holiday':
      figures.holidayDays = 1;
      break;
    case 'absence':
      // A rest day inside an absence stays a rest day.
      if (getScheduledRotation(day)?.isRestDay) figures.restDays = 1;
      else figures.absenceDays = 1;
      break;
  }
  return figures;
}

function calculateShiftFigures(
  { calendar, publicHolidayDates }: TotalsInputs,
  day: ResolvedDay,
  shift: Extract<ActualDay, { kind: 'shift' }>,
  payRules: PayRules,
): Figures {
  const figures = createZeroFigures();
  figures.partialAbsenceMinutes = sumPartialAbsences(day);
  const workedMinutes = getMinutesBetween(shift.startAt, shift.endAt) - figures.partialAbsenceMinutes;
  if (workedMinutes <= 0) return figures;

  figures.workedMinutes = workedMinutes;
  figures.nightMinutes = Math.min(workedMinutes, getNightMinutes(day.date, shift, payRules, calendar.timeZone));
  figures.overtimeMinutes = Math.max(0, workedMinutes - payRules.dailyMinutes);
  figures.workedDays = 1;
  figures.restDaysWorked = day.planned?.rotation.isRestDay ? 1 : 0;
  figures.restsAway = shift.rotation.restType === 'away' ? 1 : 0;
  figures.publicHolidaysWorked = publicHolidayDates.has(day.date) ? 1 : 0;
  return figures;
}

function sumPartialAbsences(day: ResolvedDay): number {
  return sumBy(day.partialAbsences, ({ minutes }) => minutes ?? 0);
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
