import { MINUTES_PER_HOUR, type IsoDate } from './dates';
import type { FigureName, MeasuredDay } from './day-figures';
import { isHourlyUnit, type Allowance, type AllowanceUnit, type PayRules } from './pay-rules';

export type AllowanceLine = {
  /** "allowance:<id>", with ":2" appended for the second line of an allowance whose terms changed in the period. */
  id: string;
  allowance: Allowance;
  /** Minutes for an hourly unit, otherwise days. */
  quantity: number;
  /** Minor currency units, rounded half up once for the line. */
  amount: number;
  withholdingBasisPoints: number;
  dates: IsoDate[];
};

const FIGURE_NAME_BY_UNIT: Record<AllowanceUnit, FigureName> = {
  'worked-day': 'workedDays',
  'rest-away': 'restsAway',
  'night-hour': 'nightMinutes',
  'overtime-hour': 'overtimeMinutes',
  'public-holiday-worked': 'publicHolidaysWorked',
  'rest-day-worked': 'restDaysWorked',
};

/** One line for each allowance earned on `days`, under the pay rules in force on each day. */
export function calculateAllowances(days: readonly MeasuredDay[]): AllowanceLine[] {
  const lines: AllowanceLine[] = [];
  for (const { date, figures, payRules } of days) {
    for (const allowance of payRules.allowances) {
      const quantity = figures[FIGURE_NAME_BY_UNIT[allowance.unit]];
      if (quantity === 0) continue;

      const line = findOrAddLine(lines, allowance, allowance.isTaxable ? payRules.withholdingBasisPoints : 0);
      line.quantity += quantity;
      line.amount = Math.round(
        (allowance.rate * line.quantity) / (isHourlyUnit(allowance.unit) ? MINUTES_PER_HOUR : 1),
      );
      line.dates.push(date);
    }
  }
  return lines;
}

/** The allowance behind an `AllowanceLine` id, from the latest rules that have it. Null once it is deleted. */
export function findLineAllowance(payRules: readonly PayRules[], lineId: string): Allowance | null {
  const [, allowanceId] = lineId.split(':');
  const allowances = payRules.flatMap((rules) => rules.allowances);
  return allowances.filter(({ id }) => id === allowanceId).at(-1) ?? null;
}

function findOrAddLine(lines: AllowanceLine[], allowance: Allowance, withholdingBasisPoints: number): AllowanceLine {
  const allowanceLines = lines.filter((line) => line.allowance.id === allowance.id);
  const existingLine = allowanceLines.find(
    (line) => haveEqualTerms(line.allowance, allowance) && line.withholdingBasisPoints === withholdingBasisPoints,
  );
  if (existingLine !== undefined) return existingLine;

  const id = `allowance:${allowance.id}${allowanceLines.length === 0 ? '' : `:${allowanceLines.length + 1}`}`;
  const line = { id, allowance, quantity: 0, amount: 0, withholdingBasisPoints, dates: [] };
  lines.push(line);
  return line;
}

function haveEqualTerms(first: Allowance, second: Allowance): boolean {
  return first.unit === second.unit && first.rate === second.rate && first.isTaxable === second.isTaxable;
}
