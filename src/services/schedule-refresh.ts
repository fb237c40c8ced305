import { fetchChangedScheduleVersions } from '../api/schedules';
import type { Account } from '../state/account';
import { markVersionsReviewed, storeScheduleVersions } from '../state/schedule-actions';
import { findScheduleUpdate } from '../state/schedule-update';
import { getToday, selectCalendarInputs } from '../state/selectors';
import { readProperty, writeProperty } from '../storage/properties';
import { getScheduleEtagProperty } from '../storage/schedule-properties';
import { coalesceRuns } from './coalesce-runs';
import { describeScheduleUpdate } from './schedule-update-text';
import { configureScheduler } from './scheduler-setup';

const NOTIFICATION_ID = 'schedule-update';

/** Stores the newly published versions of the assigned schedules, and tells the user when they affect upcoming days. */
export const refreshSchedules = coalesceRuns(async (account) => {
  const scheduleIds = new Set(account.store.getState().assignments.map(({ scheduleId }) => scheduleId));
  // Latest assignment first, so that a failure of a past schedule cannot delay the current one.
  for (const scheduleId of [...scheduleIds].reverse()) await refreshSchedule(account, scheduleId);
});

async function refreshSchedule(account: Account, scheduleId: string): Promise<void> {
  const etagProperty = getScheduleEtagProperty(scheduleId);
  const etag = await readProperty(account.personalDatabase, etagProperty);
  const response = await fetchChangedScheduleVersions(account.api, scheduleId, etag);
  if (response === null || account.signal.aborted) return;

  const hasNewVersions = await storeScheduleVersions(account, response.body);
  await writeProperty(account.personalDatabase, etagProperty, response.etag);
  if (hasNewVersions) await notifyOfUpdate(account);
}

async function notifyOfUpdate(account: Account): Promise<void> {
  const { clock, scheduler } = account.platform;
  const state = account.store.getState();
  const update = findScheduleUpdate(selectCalendarInputs(state), state.unreviewedVersions, getToday(account));
  if (update === null) return markVersionsReviewed(account);
  if ((await scheduler.getPermissionStatus()).notifications !== 'granted') return;

  const { title, message } = describeScheduleUpdate(update);
  await configureScheduler(scheduler);
  await scheduler.schedule(NOTIFICATION_ID, clock.now(), title, { kind: 'warning', date: null, body: message });
}
