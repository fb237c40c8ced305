import type { LimitViolation } from '../../domain/limit-violations';
import type { ResolvedDay } from '../../domain/resolved-day';
import type { IconName } from '../../shared/ui/Icon';

/** Facts that qualify a day without changing its rotation, in display order. */
export const DAY_HINTS = ['unconfirmed', 'limitViolation', 'plannedHoliday', 'partialAbsence'] as const;

export type DayHint = (typeof DAY_HINTS)[number];

export const DAY_HINT_ICONS: Record<DayHint, IconName> = {
  unconfirmed: 'help',
  limitViolation: 'warning-fill',
  plannedHoliday: 'beach_access',
  partialAbsence: 'event_busy',
};

export function listDayHints(day: ResolvedDay, violations: readonly LimitViolation[]): DayHint[] {
  const isActive: Record<DayHint, boolean> = {
    unconfirmed: day.planned?.isUnconfirmed === true && day.override === null,
    limitViolation: violations.length > 0,
    plannedHoliday: day.holiday?.status === 'planned',
    partialAbsence: day.partialAbsences.length > 0,
  };
  return DAY_HINTS.filter((hint) => isActive[hint]);
}
