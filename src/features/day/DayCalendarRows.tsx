import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { findEffectiveOrFirst } from '../../domain/planned-days';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { useResolvedDay } from '../../state/calendar-hooks';
import { useAccountState } from '../../state/context';
import { usePublicHolidayNames } from '../../state/public-holidays';

export function PublicHolidayRow({ date }: { date: IsoDate }): ReactElement | null {
  const { t } = useTranslation('day');
  const name = usePublicHolidayNames().get(date);
  return name === undefined ? null : <ListRow icon="flag" title={name} subtitle={t('publicHoliday')} />;
}

export function RotationWeekRow({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useRootNavigation();
  const { planned } = useResolvedDay(date);
  const scheduleName = useAccountState((state) => findEffectiveOrFirst(state.assignments, date)?.scheduleName);
  if (planned === null) {
    return <ListRow icon="route" title={t('empty.action')} onPress={() => navigation.navigate('ScheduleSetup')} />;
  }
  return (
    <ListRow
      icon="route"
      title={t('rotationWeek', { week: planned.weekIndex + 1, weekCount: planned.weekCount })}
      value={scheduleName}
    />
  );
}
