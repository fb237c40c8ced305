import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePlatform } from '../../platform/platform-context';
import { formatTimestamp } from '../i18n/format-date';
import { Banner } from './Banner';

type OfflineBannerProps = {
  /** Epoch milliseconds of the cached data. Null, or a query's 0, when nothing is cached. */
  updatedAt: number | null;
  timeZone: string;
  style?: StyleProp<ViewStyle>;
};

export function OfflineBanner({ updatedAt, timeZone, style }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const message = updatedAt
    ? t('offline.lastUpdated', { time: formatTimestamp(updatedAt, clock.now(), timeZone) })
    : t('offline.neverUpdated');
  return <Banner icon="cloud_off" title={t('offline.title')} message={message} style={style} />;
}
