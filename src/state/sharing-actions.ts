import type { SharingStatus } from '../api/generated/types.gen';
import { type ResourceQuery, TRANSIENT_QUERY_OPTIONS } from '../api/query-client';
import { createSharingQuery, deleteCalendarFeed, postCalendarFeed, putSwapFinderConsent } from '../api/sharing';
import { readProperty, writeProperty } from '../storage/properties';
import { calendarFeedProperty, type StoredCalendarFeed } from '../storage/sharing';
import type { Account } from './account';

// A consent is never queued: the user must know at once whether the server has it.

const STORED_FEED_QUERY_KEY = ['stored-calendar-feed'];

export async function setSwapFinderConsent(account: Account, isEnabled: boolean): Promise<void> {
  await storeSharingStatus(account, await putSwapFinderConsent(account.api, isEnabled));
}

/** Revokes the previous address, if there is one. */
export async function createCalendarFeed(account: Account, status: SharingStatus): Promise<void> {
  const feed = await postCalendarFeed(account.api);
  await storeFeed(account, feed);
  await storeSharingStatus(account, { ...status, calendarFeedCreatedAt: feed.createdAt });
}

export async function revokeCalendarFeed(account: Account): Promise<void> {
  await storeSharingStatus(account, await deleteCalendarFeed(account.api));
  await storeFeed(account, null);
}

export async function storeSharingStatus({ api, queryClient }: Account, status: SharingStatus): Promise<void> {
  const query = createSharingQuery(api);
  await queryClient.cancelQueries({ queryKey: query.queryKey });
  queryClient.setQueryData(query.queryKey, status);
  // Only a fetch writes to the persistent cache.
  await queryClient.prefetchQuery(query);
}

/** The feed that this installation created last. */
export function createStoredFeedQuery({ deviceDatabase }: Account): ResourceQuery<StoredCalendarFeed | null> {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: STORED_FEED_QUERY_KEY,
    queryFn: () => readProperty(deviceDatabase, calendarFeedProperty),
  };
}

/** Null when there is no feed, and when another phone created the current one. */
export function getFeedUrl(account: Account, status: SharingStatus, feed: StoredCalendarFeed | null): string | null {
  if (feed === null || status.calendarFeedCreatedAt === null) return null;
  const isCurrent = Date.parse(feed.createdAt) === Date.parse(status.calendarFeedCreatedAt);
  return isCurrent ? account.platform.network.apiUrl + feed.path : null;
}

async function storeFeed({ deviceDatabase, queryClient }: Account, feed: StoredCalendarFeed | null): Promise<void> {
  await writeProperty(deviceDatabase, calendarFeedProperty, feed);
  queryClient.setQueryData(STORED_FEED_QUERY_KEY, feed);
}
