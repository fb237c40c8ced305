import i18next from 'i18next';

import type { SharedHoliday } from '../../api/generated/types.gen';
import type { Holiday } from '../../domain/holiday';
import { formatDateRange } from '../../shared/i18n/format-date';

/** "4 days of leave, 11 days off" */
export function formatLeaveCost(cost: { leaveDayCount: number; daysOffCount: number }): string {
  const leaveText = i18next.t('holidays:leaveDays', { count: cost.leaveDayCount });
  return `${leaveText}, ${i18next.t('holidays:daysOff', { count: cost.daysOffCount })}`;
}

/** "7 days left", or "2 days over" for a negative count. */
export function formatRemainingDays(dayCount: number): string {
  return i18next.t(dayCount < 0 ? 'holidays:balance.over' : 'holidays:balance.left', { count: Math.abs(dayCount) });
}

export function formatVisibility({ sharedWithDepot }: Holiday): string {
  return i18next.t(sharedWithDepot ? 'holidays:shared' : 'holidays:private');
}

/** "6–19 Jul, confirmed" */
export function describeHoliday(holiday: SharedHoliday): string {
  return `${formatDateRange(holiday)}, ${i18next.t(`holidays:status.${holiday.status}`).toLowerCase()}`;
}
