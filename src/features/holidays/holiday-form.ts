import i18next from 'i18next';
import { z } from 'zod';

import { countDays, type DateRange, type IsoDate } from '../../domain/dates';
import type { Holiday } from '../../domain/holiday';
import { findOverlappingHoliday } from '../../domain/leave';
import { formatDateRange } from '../../shared/i18n/format-date';

/** The server's limit. */
const MAX_HOLIDAY_DAYS = 366;

export type HolidayFormValues = Pick<Holiday, 'status' | 'sharedWithDepot'> & {
  range: DateRange | null;
  /** True between the tap on the first day and the tap on the last. */
  isPickingEnd: boolean;
};

type Selection = Pick<HolidayFormValues, 'range' | 'isPickingEnd'>;

export function createFormValues(holiday: Holiday | null, initialDates: Partial<DateRange>): HolidayFormValues {
  if (holiday !== null) {
    const { status, sharedWithDepot } = holiday;
    const range = { startDate: holiday.startDate, endDate: holiday.endDate };
    return { range, isPickingEnd: false, status, sharedWithDepot };
  }
  const { startDate, endDate } = initialDates;
  const range = startDate === undefined ? null : { startDate, endDate: endDate ?? startDate };
  return { range, isPickingEnd: range !== null && endDate === undefined, status: 'planned', sharedWithDepot: false };
}

/** The second tap ends the range, unless it is before the first. Any other tap starts a new range. */
export function selectDate({ range, isPickingEnd }: Selection, date: IsoDate): Selection {
  if (range !== null && isPickingEnd && date >= range.startDate) {
    return { range: { ...range, endDate: date }, isPickingEnd: false };
  }
  return { range: { startDate: date, endDate: date }, isPickingEnd: true };
}

/** Moving one end past the other leaves a range of one day. */
export function moveRangeEnd(range: DateRange, end: keyof DateRange, date: IsoDate): Selection {
  const movedRange = { ...range, [end]: date };
  const isOrdered = movedRange.startDate <= movedRange.endDate;
  return { range: isOrdered ? movedRange : { startDate: date, endDate: date }, isPickingEnd: false };
}

/** The translated error, or null for a valid range. */
export function validateRange(range: DateRange | null, otherHolidays: readonly Holiday[]): string | null {
  if (range === null) return i18next.t('holidays:form.required');
  if (countDays(range) > MAX_HOLIDAY_DAYS) return i18next.t('holidays:form.tooLong', { limit: MAX_HOLIDAY_DAYS });
  const overlappingHoliday = findOverlappingHoliday(otherHolidays, range);
  return overlappingHoliday && i18next.t('holidays:form.overlap', { range: formatDateRange(overlappingHoliday) });
}

export function createHolidayFormSchema(otherHolidays: readonly Holiday[]): z.ZodType {
  return z.custom<HolidayFormValues>().superRefine(({ range }, context) => {
    const message = validateRange(range, otherHolidays);
    if (message !== null) context.addIssue({ code: 'custom', path: ['range'], message });
  });
}
