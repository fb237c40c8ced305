import { t } from 'i18next';

import type { SwapOffer } from '../../api/generated/types.gen';
import type { DayCheck } from '../../domain/day-checks';
import type { RestPeriod } from '../../domain/rest';
import { isTimedRotation, type Rotation } from '../../domain/rotation';
import { formatDuration } from '../../shared/i18n/format-number';

/** "MR offers a swap", "Swap offered to MR" or "Replacement asked of the depot". */
export function getOfferTitle({ scope, kind, sender, recipient, isDepotWide }: SwapOffer): string {
  if (scope !== 'sent')
    return t(`swaps:title.received.${kind}`, { name: sender?.initials ?? t('swaps:colleague.former') });
  if (recipient === null && isDepotWide) return t(`swaps:title.depot.${kind}`);
  return t(`swaps:title.sent.${kind}`, { name: recipient?.initials ?? t('swaps:colleague.formerInSentence') });
}

/** "213 at 14:05", "Spare day" or "Rest day". */
export function describeRotation(rotation: Rotation): string {
  if (!isTimedRotation(rotation)) return t(rotation.isRestDay ? 'rotation.restDay' : 'rotation.spareDay');
  return t('swaps:shift', { code: rotation.code, time: rotation.startTime }).trim();
}

/** "You work 213 at 14:05", "You are spare" or "You have a rest day". */
export function describeOutcome(rotation: Rotation): string {
  if (isTimedRotation(rotation)) return t('swaps:outcome.shift', { shift: describeRotation(rotation) });
  return t(rotation.isRestDay ? 'swaps:outcome.rest' : 'swaps:outcome.spare');
}

/** The user's most serious warning in a few words, or null without one. */
export function describeWarning({ conflicts, violations }: DayCheck): string | null {
  return describeShortestRest(conflicts, 'own') ?? (violations.length > 0 ? t('swaps:warning.limit') : null);
}

export function describeShortestRest(conflicts: readonly RestPeriod[], side: 'own' | 'colleague'): string | null {
  if (conflicts.length === 0) return null;
  const minutes = Math.min(...conflicts.map((conflict) => conflict.minutes));
  if (minutes < 0) return t(`swaps:warning.${side}.overlap`);
  return t(`swaps:warning.${side}.shortRest`, { duration: formatDuration(minutes) });
}
