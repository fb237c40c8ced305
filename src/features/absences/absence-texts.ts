import i18next from 'i18next';

import type { Absence } from '../../domain/absence';
import { formatDateRange } from '../../shared/i18n/format-date';
import { formatDuration } from '../../shared/i18n/format-number';

/** "4 Mar", "2–6 Mar" or "4 Mar, 2 h". */
export function formatAbsencePeriod(absence: Absence): string {
  const dates = formatDateRange(absence);
  return absence.minutes === null ? dates : `${dates}, ${formatDuration(absence.minutes)}`;
}

/** "Full day", "2–6 Mar" or "2 h", for a screen that already names a day of the absence. */
export function formatAbsenceExtent(absence: Absence): string {
  if (absence.minutes !== null) return formatDuration(absence.minutes);
  return absence.startDate === absence.endDate ? i18next.t('absences:extents.day') : formatDateRange(absence);
}
