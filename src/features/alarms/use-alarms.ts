import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getDayAlarm, planAlarms } from '../../domain/alarms';
import type { IsoDate } from '../../domain/dates';
import type { AlarmStatus } from '../../state/alarm-status';
import { useCalendarInputs, useResolvedDay } from '../../state/calendar-hooks';
import { useNow } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { selectAlarmPreferences, selectTimeZone } from '../../state/selectors';
import { type DisplayedAlarm, toDisplayedAlarm } from './alarm-display';

export function useAlarmStatus(): AlarmStatus {
  return useStore(useAccount().alarmStatusStore);
}

/** One alarm for each shift of the next 60 days that has not started. */
export function useAlarms(): DisplayedAlarm[] {
  const inputs = useCalendarInputs();
  const preferences = useAccountState(useShallow(selectAlarmPreferences));
  const status = useAlarmStatus();
  const now = useNow();
  return useMemo(
    () => planAlarms(inputs, preferences, now).map((alarm) => toDisplayedAlarm(alarm, status, inputs.timeZone)),
    [inputs, preferences, status, now],
  );
}

/** Null when the day has no timed shift, or its shift has started. */
export function useDayAlarm(date: IsoDate): DisplayedAlarm | null {
  const now = useNow();
  const alarm = getDayAlarm(useResolvedDay(date), useAccountState(useShallow(selectAlarmPreferences)), now);
  const status = useAlarmStatus();
  const timeZone = useAccountState(selectTimeZone);
  return alarm === null || alarm.startAt <= now ? null : toDisplayedAlarm(alarm, status, timeZone);
}
