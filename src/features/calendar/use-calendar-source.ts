import { useDeferredValue, useMemo } from 'react';

import { useCalendarInputs } from '../../state/calendar-hooks';
import { useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { usePublicHolidayNames } from '../../state/public-holidays';
import type { CalendarSource } from './calendar-day';

/** Deferred, so that a save shows on the screen in front before the months behind it are rendered again. */
export function useCalendarSource(): CalendarSource {
  const inputs = useCalendarInputs();
  const limits = useAccountState((state) => state.settings.workingTimeLimits);
  const noteDates = useAccountState((state) => state.noteDates);
  const photoDates = useAccountState((state) => state.photoDates);
  const dayTags = useAccountState((state) => state.dayTags);
  const publicHolidayNames = usePublicHolidayNames();
  const today = useToday();

  const tagDates = useMemo(() => new Set(dayTags.map(({ date }) => date)), [dayTags]);
  const source = useMemo(
    () => ({ inputs, limits, noteDates, photoDates, tagDates, publicHolidayNames, today }),
    [inputs, limits, noteDates, photoDates, tagDates, publicHolidayNames, today],
  );
  return useDeferredValue(source);
}
