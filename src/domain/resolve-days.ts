import type { Absence } from './absence';
import { intersectRanges, listDates, type DateRange, type IsoDate } from './dates';
import type { Holiday } from './holiday';
import { createPlanLookup } from './planned-days';
import type { ActualDay, CalendarInputs, ResolvedDay } from './resolved-day';
import { getShiftInterval, isTimedRotation, type Rotation } from './rotation';

const NO_ABSENCES: readonly Absence[] = [];

/** One day for each date of `range`, in ascending order. */
export function resolveDays(inputs: CalendarInputs, range: DateRange): ResolvedDay[] {
  return listDates(range).map(createDayResolver(inputs, range));
}

export function resolveDay(inputs: CalendarInputs, date: IsoDate): ResolvedDay {
  return createDayResolver(inputs, { startDate: date, endDate: date })(date);
}

/** The day that `rotation` gives on `date` when no absence or holiday applies. */
export function toActualDay(date: IsoDate, rotation: Rotation, timeZone: string): ActualDay {
  if (!isTimedRotation(rotation)) return { kind: rotation.isRestDay ? 'rest' : 'spare', rotation };
  const { startAt, endAt } = getShiftInterval(date, rotation, timeZone);
  return { kind: 'shift', rotation, startAt, endAt };
}

/** Null on a day of absence or holiday, and without a schedule. */
export function getActualRotation(day: ResolvedDay): Rotation | null {
  return 'rotation' in day.actual ? day.actual.rotation : null;
}

/** The override or else the plan, also when an absence or a holiday replaces it. */
export function getScheduledRotation(day: ResolvedDay): Rotation | null {
  return day.override?.rotation ?? day.planned?.rotation ?? null;
}

/** True for a timed shift and for a spare day. */
export function isWorkingDay(day: ResolvedDay): boolean {
  return day.actual.kind === 'shift' || day.actual.kind === 'spare';
}

/** True when the day has no override and its plan awaits the anchor of a new cycle. */
export function isDayUnconfirmed({ planned, override }: Pick<ResolvedDay, 'planned' | 'override'>): boolean {
  return override === null && planned?.isUnconfirmed === true;
}

function createDayResolver(inputs: CalendarInputs, range: DateRange): (date: IsoDate) => ResolvedDay {
  const getPlannedDay = createPlanLookup(inputs);
  const fullAbsences = inputs.absences.filter((absence) => absence.minutes === null);
  const partialAbsences = inputs.absences.filter((absence) => absence.minutes !== null);
  const fullAbsencesByDate = indexByDate(fullAbsences, range);
  const partialAbsencesByDate = indexByDate(partialAbsences, range);
  const holidaysByDate = indexByDate(inputs.holidays, range);

  return (date) => {
    const planned = getPlannedDay(date);
    const override = inputs.overridesByDate.get(date) ?? null;
    const holiday = selectHoliday(holidaysByDate.get(date));
    const absence = fullAbsencesByDate.get(date)?.[0] ?? null;
    const actual = resolveActualDay({ date, planned, override, holiday }, absence, inputs.timeZone);
    return {
      date,
      planned,
      override,
      actual,
      partialAbsences: partialAbsencesByDate.get(date) ?? NO_ABSENCES,
      holiday,
    };
  };
}

function resolveActualDay(
  { date, planned, override, holiday }: Pick<ResolvedDay, 'date' | 'planned' | 'override' | 'holiday'>,
  absence: Absence | null,
  timeZone: string,
): ActualDay {
  if (absence !== null) return { kind: 'absence', absence };
  if (override !== null) return toActualDay(date, override.rotation, timeZone);
  if (planned === null) return { kind: 'unscheduled' };
  if (holiday?.status === 'confirmed' && !planned.rotation.isRestDay) return { kind: 'holiday', holiday };
  return toActualDay(date, planned.rotation, timeZone);
}

/** A confirmed holiday takes precedence over a planned one on the same day. */
function selectHoliday(holidays: Holiday[] | undefined): Holiday | null {
  return holidays?.find(({ status }) => status === 'confirmed') ?? holidays?.[0] ?? null;
}

function indexByDate<Item extends DateRange>(items: readonly Item[], range: DateRange): Map<IsoDate, Item[]> {
  const itemsByDate = new Map<IsoDate, Item[]>();
  for (const item of items) {
    const intersection = intersectRanges(item, range);
    if (intersection === null) continue;
    for (const date of listDates(intersection)) {
      itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
    }
  }
  return itemsByDate;
}
