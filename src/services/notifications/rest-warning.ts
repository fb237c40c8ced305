import { t } from 'i18next';

import { getNotificationId } from '../../domain/alarms';
import type { IsoDate } from '../../domain/dates';
import { checkDay } from '../../domain/day-checks';
import { formatDate } from '../../shared/i18n/format-date';
import { describeConflict } from '../../shared/rotation/day-check-texts';
import type { Account } from '../../state/account';
import { selectCalendarInputs } from '../../state/selectors';
import { requestAlarmPermission } from '../alarms/alarm-permission';
import { showNotification } from './show-notification';

/** Shows a notification at once when `date` has a rest conflict. The first one asks for the notification permission. */
export async function sendRestWarning(account: Account, date: IsoDate): Promise<void> {
  const state = account.store.getState();
  const inputs = selectCalendarInputs(state);
  const { conflicts } = checkDay(inputs, date, state.settings.workingTimeLimits);
  if (conflicts.length === 0) return;
  await requestAlarmPermission(account);

  const title = t('limits:conflict.notificationTitle', { date: formatDate(date) });
  const body = conflicts
    .map((conflict) => describeConflict(conflict, { date, timeZone: inputs.timeZone }))
    .map((warning) => `${warning.title} ${warning.message}`)
    .join('\n');
  await showNotification(account.platform, {
    id: getNotificationId('warning', date),
    kind: 'warning',
    date,
    title,
    body,
  });
}
