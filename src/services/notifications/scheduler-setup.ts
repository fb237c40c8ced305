import { t } from 'i18next';

import type { Scheduler } from '../../platform/scheduler';
import { getLocale } from '../../shared/i18n/i18n';

const configuredLocales = new WeakMap<Scheduler, string>();

/** Await it before `scheduler.schedule`. It does nothing when the labels are already in the current language. */
export async function configureScheduler(scheduler: Scheduler): Promise<void> {
  const locale = getLocale();
  if (configuredLocales.get(scheduler) === locale) return;
  await scheduler.configure({
    stop: t('alarms:notification.stop'),
    snooze: t('alarms:notification.snooze'),
    alarmChannel: t('alarms:notification.alarmChannel'),
    noticeChannel: t('alarms:notification.noticeChannel'),
  });
  configuredLocales.set(scheduler, locale);
}
