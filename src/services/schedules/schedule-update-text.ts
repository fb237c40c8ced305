import { t } from 'i18next';

import { formatDate } from '../../shared/i18n/format-date';
import type { ScheduleUpdate } from '../../state/schedule-update';

/** The same words serve the notification and the banner. */
export function describeScheduleUpdate({ anchorRequest, changes }: ScheduleUpdate): { title: string; message: string } {
  if (anchorRequest === null) {
    return { title: t('schedule:update.title'), message: t('schedule:update.changeCount', { count: changes.length }) };
  }
  return {
    title: t('schedule:update.anchorTitle'),
    message: t('schedule:update.anchorMessage', { date: formatDate(anchorRequest.validFrom, 'short') }),
  };
}
