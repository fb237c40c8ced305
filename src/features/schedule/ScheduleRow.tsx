import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { useResolvedDay } from '../../state/calendar-hooks';
import { useToday } from '../../state/clock-hooks';

export function ScheduleRow(): ReactElement {
  const { t } = useTranslation(['schedule', 'calendar', 'common']);
  const navigation = useRootNavigation();
  const { planned } = useResolvedDay(useToday());
  return (
    <ListRow
      icon="route"
      title={t('title')}
      value={
        planned
          ? t('calendar:rotationWeek', { week: planned.weekIndex + 1, weekCount: planned.weekCount })
          : t('common:controls.choose')
      }
      onPress={() => (planned ? navigation.navigate('ScheduleHistory') : navigation.navigate('ScheduleSetup'))}
    />
  );
}
