import type { Period, PeriodStatus } from '../../../domain/period';
import type { PeriodTotals, Totals } from '../../../domain/totals';

export type PeriodReport = { period: Period; totals: PeriodTotals; status: PeriodStatus };

/** A period that has not started shows its plan, since every figure so far is 0. */
export function getDisplayedTotals({ totals, status }: PeriodReport): Totals {
  return status === 'future' ? totals.planned : totals.soFar;
}
