import type { AccountingEntry } from '../../src/domain/accounting';
import type { TotalsInputs } from '../../src/domain/day-figures';
import type { Allowance, PayRules } from '../../src/domain/pay-rules';
import { createCalendarInputs } from './calendar';

/** Night 22:00–06:00 and 7 daily hours, without allowances or withholding. */
export function createPayRules(fields: Partial<PayRules> = {}): PayRules {
  return {
    validFrom: '2026-01-01',
    nightStart: '22:00',
    nightEnd: '06:00',
    dailyMinutes: 420,
    allowances: [],
    withholdingBasisPoints: 0,
    ...fields,
  };
}

export function createAllowance(fields: Partial<Allowance> = {}): Allowance {
  return { id: 'allowance-1', name: 'Meal allowance', unit: 'worked-day', rate: 1000, isTaxable: false, ...fields };
}

export function createAccountingEntry(fields: Partial<AccountingEntry> = {}): AccountingEntry {
  return {
    id: 'entry-1',
    date: '2026-03-10',
    type: 'other',
    amount: 1005,
    minutes: null,
    label: 'Route bonus',
    isTaxable: true,
    ...fields,
  };
}

export function createTotalsInputs(fields: Partial<TotalsInputs> = {}): TotalsInputs {
  return { calendar: createCalendarInputs(), payRules: [createPayRules()], publicHolidayDates: new Set(), ...fields };
}
