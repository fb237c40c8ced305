import i18next from 'i18next';

import {
  type AccountingEntry,
  calculateMonthAccounting,
  getSignedAmount,
  isEntryTaxable,
  type MonthAccounting,
} from '../../domain/accounting';
import type { AllowanceLine } from '../../domain/allowances';
import { getMonthRange, type IsoMonth, MINUTES_PER_HOUR } from '../../domain/dates';
import type { MeasuredDay, TotalsInputs } from '../../domain/day-figures';
import { isHourlyUnit } from '../../domain/pay-rules';
import type { ActualDay } from '../../domain/resolved-day';
import { calculateMonthTotals } from '../../domain/totals';
import { joinDetails } from '../../shared/i18n/join-details';
import { formatPlaces, getDayTitle } from '../../shared/rotation/day-texts';

export const TEXT_COLUMNS = ['date', 'type', 'code', 'description', 'startTime', 'endTime', 'status'] as const;

export const NUMBER_COLUMNS = [
  'workedHours',
  'overtimeHours',
  'nightHours',
  'absenceHours',
  'holidayBreaks',
  'restDaysWorked',
  'restsAway',
  'quantity',
] as const;

/** In minor currency units. The net has its own column, so that the sum of `amount` counts nothing twice. */
export const AMOUNT_COLUMNS = ['rate', 'amount', 'taxableAmount', 'netAmount'] as const;

export type CsvRow = Partial<
  Record<(typeof TEXT_COLUMNS)[number], string> &
    Record<(typeof NUMBER_COLUMNS)[number] | (typeof AMOUNT_COLUMNS)[number], number>
>;

export type ExportData = { inputs: TotalsInputs; entries: readonly AccountingEntry[]; currency: string; now: number };

/** A row for each day, followed by the month's accounting. */
export function buildMonthRows({ inputs, entries, now }: ExportData, month: IsoMonth): CsvRow[] {
  const { soFar, planned } = calculateMonthTotals(inputs, month, now);
  const elapsedDates = new Set(soFar.days.map(({ date }) => date));
  return [
    ...planned.days.map((day) => buildDayRow(day, elapsedDates.has(day.date))),
    ...buildAccountingRows(calculateMonthAccounting(inputs, entries, month)),
  ];
}

function buildDayRow({ date, day, figures }: MeasuredDay, isElapsed: boolean): CsvRow {
  return {
    date,
    ...buildServiceCells(day.actual),
    status: i18next.t(isElapsed ? 'summary:export.elapsed' : 'summary:export.upcoming'),
    workedHours: figures.workedMinutes / MINUTES_PER_HOUR,
    overtimeHours: figures.overtimeMinutes / MINUTES_PER_HOUR,
    nightHours: figures.nightMinutes / MINUTES_PER_HOUR,
    absenceHours: figures.partialAbsenceMinutes / MINUTES_PER_HOUR,
    holidayBreaks: figures.publicHolidaysWorked,
    restDaysWorked: figures.restDaysWorked,
    restsAway: figures.restsAway,
  };
}

function buildServiceCells(day: ActualDay): CsvRow {
  switch (day.kind) {
    case 'shift':
      return {
        type: i18next.t('summary:export.shift'),
        code: day.rotation.code,
        description: joinDetails([formatPlaces(day.rotation), day.rotation.description]),
        startTime: day.rotation.startTime ?? '',
        endTime: day.rotation.endTime ?? '',
      };
    case 'absence':
      return { type: i18next.t('rotation.absence'), code: day.absence.code, description: day.absence.label };
    default:
      return { type: getDayTitle(day) };
  }
}

/** Lines that cover the whole month have the date of its last day. */
function buildAccountingRows(accounting: MonthAccounting): CsvRow[] {
  const { allowanceLines, entries, withholdingAmount, netAmount } = accounting;
  if (allowanceLines.length + entries.length === 0) return [];
  const date = getMonthRange(accounting.month).endDate;
  return [
    ...entries.map(buildEntryRow),
    ...allowanceLines.map((line) => ({ date, ...buildAllowanceCells(line) })),
    { date, type: i18next.t('pay:accounting.withholding'), amount: -withholdingAmount },
    { date, type: i18next.t('pay:accounting.net'), netAmount },
  ];
}

function buildEntryRow(entry: AccountingEntry): CsvRow {
  return {
    date: entry.date,
    type: i18next.t(`pay:entry.types.${entry.type}`),
    description: entry.label,
    ...(entry.minutes !== null && { quantity: entry.minutes / MINUTES_PER_HOUR }),
    amount: getSignedAmount(entry),
    taxableAmount: isEntryTaxable(entry) ? entry.amount : 0,
  };
}

function buildAllowanceCells({ allowance, quantity, amount }: AllowanceLine): CsvRow {
  return {
    type: i18next.t('summary:export.calculatedAllowance'),
    description: allowance.name,
    quantity: isHourlyUnit(allowance.unit) ? quantity / MINUTES_PER_HOUR : quantity,
    rate: allowance.rate,
    amount,
    taxableAmount: allowance.isTaxable ? amount : 0,
  };
}
