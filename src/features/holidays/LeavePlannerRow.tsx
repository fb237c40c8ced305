import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';

export function LeavePlannerRow({ year }: { year: number }): ReactElement {
  const { t } = useTranslation('holidays');
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="event_available"
      title={t('planner.title')}
      subtitle={t('planner.subtitle')}
      onPress={() => navigation.navigate('LeavePlanner', { year })}
    />
  );
}
