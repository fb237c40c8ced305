import { calculateAllowances, type AllowanceLine } from './allowances';
import { getDaysBetween, getMonthRange, isInRange, type IsoDate, type IsoMonth } from './dates';
import { measureDays, type TotalsInputs } from './day-figures';
import { sumBy } from './numbers';
import { getPayRulesOn, hasRates } from './pay-rules';

export type AccountingEntry = {
  id: string;
  date: IsoDate;
  type: 'overtime' | 'allowance' | 'deduction' | 'other';
  /** Minor currency units, positive for a deduction too. */
  amount: number;
  minutes: number | null;
  label: string;
  isTaxable: boolean;
};

/** Amounts are in minor currency units. `netAmount` is gross minus deductions minus withholding. */
export type MonthAccounting = {
  month: IsoMonth;
  allowanceLines: AllowanceLine[];
  /** In ascending order of `date`. */
  entries: AccountingEntry[];
  grossAmount: number;
  deductionAmount: number;
  taxableAmount: number;
  withholdingAmount: number;
  /** Null when the rate changes within the month. */
  withholdingBasisPoints: number | null;
  netAmount: number;
  /** False when no allowance or withholding rate applies on any day of the month. */
  hasRates: boolean;
};

const BASIS_POINTS_PER_UNIT = 10_000;

export function isEntryTaxable(entry: Pick<AccountingEntry, 'type' | 'isTaxable'>): boolean {
  return entry.isTaxable && entry.type !== 'deduction';
}

/** Negative for a deduction. */
export function getSignedAmount(entry: Pick<AccountingEntry, 'type' | 'amount'>): number {
  return entry.type === 'deduction' ? -entry.amount : entry.amount;
}

/** Covers every day of the month, future ones included. `allEntries` may include other months. */
export function calculateMonthAccounting(
  inputs: TotalsInputs,
  allEntries: readonly AccountingEntry[],
  month: IsoMonth,
): MonthAccounting {
  const range = getMonthRange(month);
  const days = measureDays(inputs, range);
  const allowanceLines = calculateAllowances(days);
  const entries = allEntries
    .filter(({ date }) => isInRange(date, range))
    .sort((first, second) => getDaysBetween(second.date, first.date));

  const taxableItems = [
    ...allowanceLines.filter(({ allowance }) => allowance.isTaxable),
    ...entries.filter(isEntryTaxable).map(({ amount, date }) => ({
      amount,
      withholdingBasisPoints: getPayRulesOn(inputs.payRules, date).withholdingBasisPoints,
    })),
  ];
  const grossAmount = sumAmounts([...allowanceLines, ...entries.filter(({ type }) => type !== 'deduction')]);
  const deductionAmount = sumAmounts(entries.filter(({ type }) => type === 'deduction'));
  const withholdingAmount = Math.round(
    sumBy(taxableItems, (item) => item.amount * item.withholdingBasisPoints) / BASIS_POINTS_PER_UNIT,
  );
  const [firstRate = 0, ...otherRates] = new Set(days.map(({ payRules }) => payRules.withholdingBasisPoints));

  return {
    month,
    allowanceLines,
    entries,
    grossAmount,
    deductionAmount,
    taxableAmount: sumAmounts(taxableItems),
    withholdingAmount,
    withholdingBasisPoints: otherRates.length === 0 ? firstRate : null,
    netAmount: grossAmount - deductionAmount - withholdingAmount,
    hasRates: days.some(({ payRules }) => hasRates(payRules)),
  };
}

function sumAmounts(items: readonly { amount: number }[]): number {
  return sumBy(items, ({ amount }) => amount);
}
