import { useMemo } from 'react';

import type { IsoDate } from '../../domain/dates';
import { checkDay, type DayCheck } from '../../domain/day-checks';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useAccountState } from '../../state/context';

export function useDayCheck(date: IsoDate): DayCheck {
  const inputs = useCalendarInputs();
  const limits = useAccountState((state) => state.settings.workingTimeLimits);
  return useMemo(() => checkDay(inputs, date, limits), [inputs, date, limits]);
}
