import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { DateRange, IsoDate } from '../domain/dates';
import { resolveDay, resolveDays } from '../domain/resolve-days';
import type { CalendarInputs, ResolvedDay } from '../domain/resolved-day';
import { useAccountState } from './context';
import { selectCalendarInputs } from './selectors';

export function useCalendarInputs(): CalendarInputs {
  return useAccountState(useShallow(selectCalendarInputs));
}

export function useResolvedDays({ startDate, endDate }: DateRange): ResolvedDay[] {
  const inputs = useCalendarInputs();
  return useMemo(() => resolveDays(inputs, { startDate, endDate }), [inputs, startDate, endDate]);
}

export function useResolvedDay(date: IsoDate): ResolvedDay {
  const inputs = useCalendarInputs();
  return useMemo(() => resolveDay(inputs, date), [inputs, date]);
}
