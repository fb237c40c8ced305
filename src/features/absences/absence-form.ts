import i18next from 'i18next';
import { z } from 'zod';

import type { Absence } from '../../domain/absence';
import { type AbsenceViolation, findAbsenceViolation, MAX_ABSENCE_DAY_COUNT } from '../../domain/absence-checks';
import { type IsoDate, MINUTES_PER_HOUR } from '../../domain/dates';
import type { CalendarInputs } from '../../domain/resolved-day';
import { formatDuration } from '../../shared/i18n/format-number';
import { formatAbsencePeriod } from './absence-texts';

export const ABSENCE_EXTENTS = ['day', 'hours', 'range'] as const;

type AbsenceExtent = (typeof ABSENCE_EXTENTS)[number];

/** `endDate` applies to the extent "range" and `minutes` to "hours". Both are kept while another extent is selected. */
export type AbsenceFormValues = Omit<Absence, 'minutes'> & { extent: AbsenceExtent; minutes: number };

export function createFormValues(id: string, date: IsoDate): AbsenceFormValues {
  return { id, code: '', label: '', extent: 'day', startDate: date, endDate: date, minutes: MINUTES_PER_HOUR };
}

export function toFormValues(absence: Absence): AbsenceFormValues {
  if (absence.minutes !== null) return { ...absence, extent: 'hours', minutes: absence.minutes };
  return { ...absence, extent: absence.startDate === absence.endDate ? 'day' : 'range', minutes: MINUTES_PER_HOUR };
}

export function toAbsence({ extent, endDate, minutes, ...fields }: AbsenceFormValues): Absence {
  return {
    ...fields,
    endDate: extent === 'range' ? endDate : fields.startDate,
    minutes: extent === 'hours' ? minutes : null,
  };
}

export function createAbsenceSchema(inputs: CalendarInputs): z.ZodType {
  return z.custom<AbsenceFormValues>().superRefine((values, context) => {
    if (values.code === '') {
      context.addIssue({ code: 'custom', path: ['code'], message: i18next.t('absences:errors.codeRequired') });
    }
    const violation = findAbsenceViolation(inputs, toAbsence(values));
    if (violation !== null) context.addIssue({ code: 'custom', message: describeViolation(violation) });
  });
}

export function describeViolation(violation: AbsenceViolation): string {
  switch (violation.kind) {
    case 'end-before-start':
      return i18next.t('absences:errors.endBeforeStart');
    case 'range-too-long':
      return i18next.t('absences:errors.rangeTooLong', { limit: MAX_ABSENCE_DAY_COUNT });
    case 'overlap':
      return i18next.t('absences:errors.overlap', {
        label: violation.absence.label,
        period: formatAbsencePeriod(violation.absence),
      });
    case 'not-working-day':
      return i18next.t('absences:errors.notWorkingDay');
    case 'exceeds-shift':
      return i18next.t('absences:errors.exceedsShift', { duration: formatDuration(violation.availableMinutes) });
  }
}
