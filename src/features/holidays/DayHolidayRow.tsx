import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { formatDateRange } from '../../shared/i18n/format-date';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { useResolvedDay } from '../../state/calendar-hooks';
import { formatVisibility } from './holiday-texts';

export function DayHolidayRow({ date }: { date: IsoDate }): ReactElement | null {
  const { t } = useTranslation('holidays');
  const navigation = useRootNavigation();
  const { holiday } = useResolvedDay(date);
  if (holiday === null) return null;
  return (
    <ListRow
      icon="beach_access"
      title={t(`holiday.${holiday.status}`)}
      subtitle={`${formatDateRange(holiday)} · ${formatVisibility(holiday)}`}
      onPress={() => navigation.navigate('HolidayForm', { holidayId: holiday.id })}
    />
  );
}
