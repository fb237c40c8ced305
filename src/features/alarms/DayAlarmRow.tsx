import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { ListRow } from '../../shared/ui/ListRow';
import { describeLeadTime, listAlarmRemarks, willRing } from './alarm-display';
import { AlarmSwitch } from './AlarmSwitch';
import { DayLeadTimeSheet } from './DayLeadTimeSheet';
import { useDayAlarm } from './use-alarms';

/** The Day Detail row. A day without a shift still to start has none. */
export function DayAlarmRow({ date }: { date: IsoDate }): ReactElement | null {
  const { t } = useTranslation('alarms');
  const alarm = useDayAlarm(date);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (alarm === null) return null;

  const isEnabled = alarm.status !== 'disabled';
  return (
    <>
      <ListRow
        icon={willRing(alarm) ? 'alarm' : 'alarm_off'}
        title={isEnabled ? t('day.at', { time: alarm.fireTime }) : t('day.off')}
        subtitle={isEnabled ? [...listAlarmRemarks(alarm), describeLeadTime(alarm.leadMinutes)].join(' · ') : undefined}
        control={<AlarmSwitch alarm={alarm} />}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <DayLeadTimeSheet alarm={alarm} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
