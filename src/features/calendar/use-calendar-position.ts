import { useCallback, useState } from 'react';

import type { IsoMonth } from '../../domain/dates';

export type CalendarParams = { month: IsoMonth } | undefined;

export type CalendarPosition = {
  /** Follows `currentMonth` across midnight until the user moves to another month. */
  month: IsoMonth;
  /** Increases with each jump, which restarts the agenda even when the month stays the same. */
  jumpCount: number;
  /** Records the month that a swipe or a scroll has reached. */
  setMonth: (month: IsoMonth) => void;
  jumpToMonth: (month: IsoMonth) => void;
};

export function useCalendarPosition(currentMonth: IsoMonth, params: CalendarParams): CalendarPosition {
  const [chosenMonth, setMonth] = useState(params?.month ?? null);
  const [jumpCount, setJumpCount] = useState(0);
  const jumpToMonth = useCallback((month: IsoMonth) => {
    setMonth(month);
    setJumpCount((count) => count + 1);
  }, []);

  // Each navigation creates new `params`, so the same month can be opened again after a swipe.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) jumpToMonth(params.month);
  }
  if (chosenMonth === currentMonth) setMonth(null);

  return { month: chosenMonth ?? currentMonth, jumpCount, setMonth, jumpToMonth };
}
