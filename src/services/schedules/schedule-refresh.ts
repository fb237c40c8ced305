import type { ScheduleSummary } from '../../api/generated/types.gen';
import { createSchedulesQuery, createScheduleVersionsQuery } from '../../api/schedules';
import type { Account, AccountState } from '../../state/account';
import { markVersionsReviewed, storeScheduleVersions } from '../../state/schedule-actions';
import { findScheduleUpdate } from '../../state/schedule-update';
import { getToday, selectCalendarInputs } from '../../state/selectors';
import { coalesceRuns } from '../coalesce-runs';
import { describeScheduleUpdate } from './schedule-update-text';
import { showNotification } from '../notifications/show-notification';

const NOTIFICATION_ID = 'schedule-update';

/** Stores the newly published versions of the assigned schedules, and tells the user when they affect upcoming days. */
export const refreshSchedules = coalesceRuns(async (account) => {
  const { api, queryClient, store } = account;
  if (store.getState().assignments.length === 0) return;

  const schedules = await queryClient.fetchQuery(createSchedulesQuery(api));
  for (const { id } of schedules.filter((schedule) => isOutdated(store.getState(), schedule))) {
    const versions = await queryClient.fetchQuery(createScheduleVersionsQuery(api, id));
    if (account.signal.aborted) return;
    await storeScheduleVersions(account, versions);
    await notifyOfUpdate(account);
  }
});

/** True for an assigned schedule whose latest version is not stored. */
function isOutdated({ assignments, scheduleVersions }: AccountState, schedule: ScheduleSummary): boolean {
  return (
    assignments.some(({ scheduleId }) => scheduleId === schedule.id) &&
    !scheduleVersions.some(({ scheduleId, version }) => scheduleId === schedule.id && version >= schedule.version)
  );
}

async function notifyOfUpdate(account: Account): Promise<void> {
  const state = account.store.getState();
  const update = findScheduleUpdate(selectCalendarInputs(state), state.unreviewedVersions, getToday(account));
  if (update === null) return markVersionsReviewed(account);

  const { title, message } = describeScheduleUpdate(update);
  await showNotification(account.platform, { id: NOTIFICATION_ID, kind: 'warning', date: null, title, body: message });
}
