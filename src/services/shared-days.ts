import { hasErrorCode } from '../api/errors';
import type { SharedDay, SharingStatus } from '../api/generated/types.gen';
import { createSharingQuery, putSharedDays } from '../api/sharing';
import type { DateRange } from '../domain/dates';
import { getActualRotation, isWorkingDay, resolveDays } from '../domain/resolve-days';
import type { CalendarInputs } from '../domain/resolved-day';
import { normalizeRotation } from '../domain/rotation';
import { getSwappableRotation } from '../domain/swaps';
import type { Account } from '../state/account';
import { selectCalendarInputs } from '../state/selectors';
import { storeSharingStatus } from '../state/sharing-actions';
import { readProperty, writeProperty } from '../storage/properties';
import { sharedDaysKeyProperty } from '../storage/sharing';
import { coalesceRuns } from './coalesce-runs';

/** Sends no request without a consent, without a schedule, or when the days equal those of the last upload. */
export const uploadSharedDays = coalesceRuns(async (account) => {
  const { api, queryClient, deviceDatabase, store } = account;
  const status = queryClient.getQueryData<SharingStatus>(createSharingQuery(api).queryKey);
  const inputs = selectCalendarInputs(store.getState());
  if (!status?.uploadRange || inputs.assignments.length === 0) return;

  const days = listSharedDays(inputs, status.uploadRange, status.calendarFeedCreatedAt !== null);
  // Revoking a feed deletes days on the server, so a new feed needs an upload even when the days are the same.
  const contentKey = JSON.stringify([status.calendarFeedCreatedAt, days]);
  if (status.uploadedAt !== null && contentKey === (await readProperty(deviceDatabase, sharedDaysKeyProperty))) return;

  try {
    const nextStatus = await putSharedDays(api, days);
    await writeProperty(deviceDatabase, sharedDaysKeyProperty, contentKey);
    await storeSharingStatus(account, nextStatus);
  } catch (error) {
    if (!hasErrorCode(error, 'sharing_disabled')) throw error;
    await queryClient.fetchQuery(createSharingQuery(api));
  }
});

/** Fetches the consents and today's upload range, which another phone or a new day can change, then uploads. */
export async function synchronizeSharing(account: Account): Promise<void> {
  await account.queryClient.fetchQuery(createSharingQuery(account.api));
  await uploadSharedDays(account);
}

/**
 * A day that the user cannot swap has a null rotation, and no description leaves the phone. The calendar feed reads the
 * same days, so with `hasCalendarFeed` a day worked inside a confirmed holiday keeps its rotation.
 */
function listSharedDays(inputs: CalendarInputs, range: DateRange, hasCalendarFeed: boolean): SharedDay[] {
  return resolveDays(inputs, range)
    .filter(({ actual }) => actual.kind !== 'unscheduled')
    .map((day) => {
      const rotation = hasCalendarFeed && isWorkingDay(day) ? getActualRotation(day) : getSwappableRotation(day);
      return { date: day.date, rotation: rotation && { ...normalizeRotation(rotation), description: '' } };
    });
}
