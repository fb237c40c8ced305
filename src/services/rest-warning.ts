import { t } from 'i18next';

import { getNotificationId } from '../domain/alarms';
import type { IsoDate } from '../domain/dates';
import { checkDay } from '../domain/day-checks';
import type { Scheduler } from '../platform/scheduler';
import { formatDate } from '../shared/i18n/format-date';
import { describeConflict } from '../shared/rotation/day-check-texts';
import type { Account } from '../state/account';
import { selectCalendarInputs } from '../state/selectors';
import { configureScheduler } from './scheduler-setup';

/** Shows a notification at once when `date` has a rest conflict. The first one asks for the notification permission. */
export async function sendRestWarning({ platform, store }: Account, date: IsoDate): Promise<void> {
  const state = store.getState();
  const inputs = selectCalendarInputs(state);
  const { conflicts } = checkDay(inputs, date, state.settings.workingTimeLimits);
  if (conflicts.length === 0) return;

  const { scheduler, clock } = platform;
  await configureScheduler(scheduler);
  if (!(await ensureNotificationPermission(scheduler))) return;

  const body = conflicts
    .map((conflict) => describeConflict(conflict, { date, timeZone: inputs.timeZone }))
    .map(({ title, message }) => `${title} ${message}`)
    .join('\n');
  const title = t('limits:conflict.notificationTitle', { date: formatDate(date) });
  await scheduler.schedule(getNotificationId('warning', date), clock.now(), title, { kind: 'warning', date, body });
}

async function ensureNotificationPermission(scheduler: Scheduler): Promise<boolean> {
  const { notifications } = await scheduler.getPermissionStatus();
  if (notifications !== 'undetermined') return notifications === 'granted';
  await scheduler.requestPermission();
  return (await scheduler.getPermissionStatus()).notifications === 'granted';
}
