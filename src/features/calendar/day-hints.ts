import type { LimitViolation } from '../../domain/limit-violations';
import { isDayUnconfirmed } from '../../domain/resolve-days';
import type { ResolvedDay } from '../../domain/resolved-day';
import type { ForegroundColor } from '../../shared/theme/theme';
import type { IconName } from '../../shared/ui/Icon';

/** Facts that qualify a day without changing its rotation, in display order. */
export const DAY_HINTS = ['unconfirmed', 'limitViolation', 'plannedHoliday', 'partialAbsence'] as const;

export type DayHint = (typeof DAY_HINTS)[number];

export const DAY_HINT_ICONS: Record<DayHint, { name: IconName; color: ForegroundColor }> = {
  unconfirmed: { name: 'help', color: 'warning' },
  limitViolation: { name: 'warning-fill', color: 'warning' },
  plannedHoliday: { name: 'beach_access', color: 'accent' },
  partialAbsence: { name: 'event_busy', color: 'secondary' },
};

export function listDayHints(day: ResolvedDay, violations: readonly LimitViolation[]): DayHint[] {
  const isActive: Record<DayHint, boolean> = {
    unconfirmed: isDayUnconfirmed(day),
    limitViolation: violations.length > 0,
    plannedHoliday: day.holiday?.status === 'planned',
    partialAbsence: day.partialAbsences.length > 0,
  };
  return DAY_HINTS.filter((hint) => isActive[hint]);
}
