import { createHolidaysQuery, DEPOT_HOLIDAYS_QUERY_KEY } from '../api/holidays';
import type { Account } from '../state/account';
import { mergeServerHolidays, reapplyQueuedChanges } from '../state/holiday-actions';
import { filterHolidayRequests } from '../state/holiday-requests';
import { listRequests } from '../state/request-queue';
import { coalesceRuns } from './coalesce-runs';
import { reportError } from './report-error';
import { sendQueuedRequests } from './request-sender';

/** Sends the queued edits, then replaces the stored plan with the server's, keeping the edits that are still unsent. */
export const synchronizeHolidays = coalesceRuns(async (account) => {
  await reapplyQueuedChanges(account);
  await sendQueuedRequests(account).catch(reportError);

  const sentRequests = filterHolidayRequests(listRequests(account, 'sent'));
  const serverHolidays = await account.queryClient.fetchQuery(createHolidaysQuery(account.api));
  if (!account.signal.aborted) await mergeServerHolidays(account, serverHolidays, sentRequests);
});

/** Fetches only the year that is on screen. */
export function refreshDepotHolidays({ queryClient }: Account): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: DEPOT_HOLIDAYS_QUERY_KEY });
}
