import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { listUpcomingAlarms, planAlarms } from '../../domain/alarms';
import { getClockTimeAt } from '../../domain/time-zone';
import { formatRelativeDate } from '../../shared/i18n/format-date';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useNow, useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { selectAlarmPreferences } from '../../state/selectors';
import { HighlightCard } from './HighlightCard';

export function FirstAlarmCard(): ReactElement | null {
  const { t } = useTranslation('schedule');
  const inputs = useCalendarInputs();
  const preferences = useAccountState(useShallow(selectAlarmPreferences));
  const today = useToday();
  const [alarm] = listUpcomingAlarms(planAlarms(inputs, preferences, useNow()));
  if (alarm === undefined) return null;

  const { code, startTime } = alarm.rotation;
  return (
    <HighlightCard
      label={t('permission.firstAlarm')}
      figure={getClockTimeAt(alarm.fireAt, inputs.timeZone)}
      caption={t('permission.firstShift', { day: formatRelativeDate(alarm.date, today), code, time: startTime })}
    />
  );
}
