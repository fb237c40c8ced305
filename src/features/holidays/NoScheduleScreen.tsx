import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';

export function NoScheduleScreen(): ReactElement {
  const { t } = useTranslation('holidays');
  const navigation = useRootNavigation();
  return (
    <Screen>
      <EmptyState
        icon="calendar_month"
        title={t('noSchedule.title')}
        action={{ label: t('noSchedule.action'), onPress: () => navigation.navigate('ScheduleSetup') }}
      />
    </Screen>
  );
}
