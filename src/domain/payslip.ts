import type { AccountingEntry, MonthAccounting } from './accounting';
import type { AllowanceLine } from './allowances';
import type { IsoDate, IsoMonth } from './dates';
import { sumBy } from './numbers';

/** What the user copied from a payslip: minor currency units by line id. `checkedAt` is in epoch milliseconds. */
export type PayslipCheck = { month: IsoMonth; paidAmounts: Record<string, number>; checkedAt: number };

/** Amounts are in minor currency units, and positive for a deduction too. */
type ExpectedLine = { id: string; expectedAmount: number; dates: IsoDate[] } & (
  | { kind: 'allowance'; allowanceLine: AllowanceLine }
  | { kind: 'entry'; entry: AccountingEntry }
  | { kind: 'removed-allowance' | 'removed-entry' }
);

export type PayslipLine = ExpectedLine & {
  /** Null until the user enters it. */
  paidAmount: number | null;
  /**
   * The effect on net pay: negative when the payslip pays less, or deducts more, than expected. Null without
   * `paidAmount`, and when the sign is unknown because a removed entry may have been a deduction.
   */
  difference: number | null;
};

export type PayslipReconciliation = {
  lines: PayslipLine[];
  /** The sum of the differences of the entered lines. Null when one of them is unknown. */
  netDifference: number | null;
  /** `incomplete` has no difference so far, but has lines without a paid amount. */
  status: 'unchecked' | 'incomplete' | 'matches' | 'differs';
};

/** Each of `typedLineIds` keeps a line, with an expected amount of 0 once `accounting` no longer has it. */
export function reconcilePayslip(
  accounting: MonthAccounting,
  paidAmounts: PayslipCheck['paidAmounts'],
  typedLineIds: readonly string[] = Object.keys(paidAmounts),
): PayslipReconciliation {
  const expectedLines = listExpectedLines(accounting);
  const removedLineIds = typedLineIds.filter((id) => !expectedLines.some((line) => line.id === id));
  const lines = [...expectedLines, ...listRemovedLines(removedLineIds)].map((line) => {
    const paidAmount = paidAmounts[line.id] ?? null;
    return { ...line, paidAmount, difference: paidAmount === null ? null : getDifference(line, paidAmount) };
  });
  return { lines, netDifference: getNetDifference(lines), status: getStatus(lines) };
}

/** Withholding has no line: a payslip's tax includes the base salary, which the estimate leaves out. */
function listExpectedLines({ allowanceLines, entries }: MonthAccounting): ExpectedLine[] {
  const lines: ExpectedLine[] = [];
  for (const allowanceLine of allowanceLines) {
    const { id, amount, dates } = allowanceLine;
    lines.push({ kind: 'allowance', id, expectedAmount: amount, dates, allowanceLine });
  }
  for (const entry of entries) {
    lines.push({ kind: 'entry', id: `entry:${entry.id}`, expectedAmount: entry.amount, dates: [entry.date], entry });
  }
  return lines;
}

/** Ignores any other id, such as the "withholding" that a stored check can hold. */
function listRemovedLines(lineIds: readonly string[]): ExpectedLine[] {
  return lineIds.flatMap((id): ExpectedLine[] => {
    if (id.startsWith('allowance:')) return [{ kind: 'removed-allowance', id, expectedAmount: 0, dates: [] }];
    if (id.startsWith('entry:')) return [{ kind: 'removed-entry', id, expectedAmount: 0, dates: [] }];
    return [];
  });
}

function getDifference(line: ExpectedLine, paidAmount: number): number | null {
  if (line.kind === 'removed-entry' && paidAmount !== 0) return null;
  const lowersNet = line.kind === 'entry' && line.entry.type === 'deduction';
  return lowersNet ? line.expectedAmount - paidAmount : paidAmount - line.expectedAmount;
}

function getNetDifference(lines: readonly PayslipLine[]): number | null {
  if (lines.some(({ paidAmount, difference }) => paidAmount !== null && difference === null)) return null;
  return sumBy(lines, ({ difference }) => difference ?? 0);
}

function getStatus(lines: readonly PayslipLine[]): PayslipReconciliation['status'] {
  const enteredLines = lines.filter(({ paidAmount }) => paidAmount !== null);
  if (enteredLines.length === 0) return 'unchecked';
  if (enteredLines.some(({ difference }) => difference !== 0)) return 'differs';
  return enteredLines.length === lines.length ? 'matches' : 'incomplete';
}
