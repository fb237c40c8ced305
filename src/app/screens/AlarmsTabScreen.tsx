import type { ReactElement } from 'react';

import { AlarmsScreen } from '../../features/alarms/AlarmsScreen';
import { TimeZoneBanner } from '../../features/calendar/TimeZoneBanner';
import { ScheduleUpdateBanner } from '../../features/schedule/ScheduleUpdateBanner';

export function AlarmsTabScreen(): ReactElement {
  return (
    <AlarmsScreen
      banners={
        <>
          <ScheduleUpdateBanner />
          <TimeZoneBanner />
        </>
      }
    />
  );
}
