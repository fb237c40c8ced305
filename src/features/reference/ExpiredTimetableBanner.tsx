import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { formatDate } from '../../shared/i18n/format-date';
import { Banner } from '../../shared/ui/Banner';
import { useTimetableState } from './timetable-hooks';

export function ExpiredTimetableBanner({ date }: { date: IsoDate }): ReactElement | null {
  const { t } = useTranslation('reference');
  const lastServiceDate = useTimetableState().publication?.lastServiceDate ?? null;
  if (lastServiceDate === null || date <= lastServiceDate) return null;
  return (
    <Banner
      title={t('expired.title')}
      message={t('expired.message', { date: formatDate(lastServiceDate, 'dayMonthYear') })}
    />
  );
}
