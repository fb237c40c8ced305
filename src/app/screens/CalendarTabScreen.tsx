import type { ReactElement } from 'react';

import { AlarmFailureBanner } from '../../features/alarms/AlarmBanners';
import { AlarmTimeLabel } from '../../features/alarms/AlarmTimeLabel';
import { BackupOverdueBanner } from '../../features/backups/BackupOverdueBanner';
import { CalendarScreen } from '../../features/calendar/CalendarScreen';
import { TimeZoneBanner } from '../../features/calendar/TimeZoneBanner';
import { ScheduleUpdateBanner } from '../../features/schedule/ScheduleUpdateBanner';
import type { TabScreenProps } from '../../shared/navigation/routes';

export function CalendarTabScreen({ route }: TabScreenProps<'Calendar'>): ReactElement {
  return (
    <CalendarScreen
      params={route.params}
      TodayAccessory={AlarmTimeLabel}
      banners={
        <>
          <AlarmFailureBanner />
          <ScheduleUpdateBanner />
          <BackupOverdueBanner />
          <TimeZoneBanner />
        </>
      }
    />
  );
}
