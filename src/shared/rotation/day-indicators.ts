import type { ResolvedDay } from '../../domain/resolved-day';

/** In display order. */
export const DAY_INDICATOR_NAMES = ['changed', 'swap', 'restAway', 'note', 'photo', 'tag'] as const;

export type DayIndicatorName = (typeof DAY_INDICATOR_NAMES)[number];

export type DayIndicators = Partial<Record<DayIndicatorName, boolean>>;

/** Adds the indicators that follow from `day` to those of the day's records. */
export function getDayIndicators(
  { override, actual }: ResolvedDay,
  records: Pick<DayIndicators, 'note' | 'photo' | 'tag'> = {},
): DayIndicators {
  return {
    ...records,
    changed: override !== null && override.swapId === null,
    swap: override !== null && override.swapId !== null,
    restAway: actual.kind === 'shift' && actual.rotation.restType === 'away',
  };
}

export function listIndicatorNames(indicators: DayIndicators): DayIndicatorName[] {
  return DAY_INDICATOR_NAMES.filter((name) => indicators[name]);
}
