import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getClockTimeAt, getUtcOffsetMinutes } from '../../domain/time-zone';
import { usePlatform } from '../../platform/platform-context';
import { Banner } from '../../shared/ui/Banner';
import { useNow } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';

/** Shown while the phone's clock and the depot's differ. */
export function TimeZoneBanner(): ReactElement | null {
  const { t } = useTranslation('calendar');
  const depotTimeZone = useAccountState(selectTimeZone);
  const phoneTimeZone = usePlatform().device.getTimeZone();
  const now = useNow();
  if (getUtcOffsetMinutes(now, phoneTimeZone) === getUtcOffsetMinutes(now, depotTimeZone)) return null;
  return (
    <Banner variant="info" icon="public" message={t('timeZoneNotice', { time: getClockTimeAt(now, depotTimeZone) })} />
  );
}
