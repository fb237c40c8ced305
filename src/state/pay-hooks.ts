import { useMemo } from 'react';

import { calculateMonthAccounting, type MonthAccounting } from '../domain/accounting';
import type { IsoMonth } from '../domain/dates';
import type { TotalsInputs } from '../domain/day-figures';
import type { PayslipCheck } from '../domain/payslip';
import { useCalendarInputs } from './calendar-hooks';
import { useAccountState } from './context';
import { usePublicHolidayNames } from './public-holidays';

/** The depot's ISO 4217 code. */
export function useCurrency(): string {
  return useAccountState((state) => state.user.depot.currency);
}

export function useTotalsInputs(): TotalsInputs {
  const calendar = useCalendarInputs();
  const payRules = useAccountState((state) => state.payRules);
  const publicHolidayNames = usePublicHolidayNames();
  return useMemo(
    () => ({ calendar, payRules, publicHolidayDates: new Set(publicHolidayNames.keys()) }),
    [calendar, payRules, publicHolidayNames],
  );
}

export function useMonthAccounting(month: IsoMonth): MonthAccounting {
  const inputs = useTotalsInputs();
  const entries = useAccountState((state) => state.entries);
  return useMemo(() => calculateMonthAccounting(inputs, entries, month), [inputs, entries, month]);
}

export function usePayslipCheck(month: IsoMonth): PayslipCheck | null {
  return useAccountState((state) => state.payslipChecks.find((check) => check.month === month) ?? null);
}
