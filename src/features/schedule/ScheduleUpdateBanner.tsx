import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeScheduleUpdate } from '../../services/schedules/schedule-update-text';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Banner } from '../../shared/ui/Banner';
import { useScheduleUpdate } from '../../state/schedule-update';

export function ScheduleUpdateBanner(): ReactElement | null {
  const { t } = useTranslation('schedule');
  const navigation = useRootNavigation();
  const update = useScheduleUpdate();
  if (update === null) return null;

  const { title, message } = describeScheduleUpdate(update);
  return (
    <Banner
      variant={update.anchorRequest === null ? 'info' : 'warning'}
      icon="event_repeat"
      title={`${title}.`}
      message={message}
      action={{ label: t('update.review'), onPress: () => navigation.navigate('ScheduleChanges') }}
    />
  );
}
