import { InvalidResponseError } from '../api/errors';
import type { TimetablePage } from '../api/generated/types.gen';
import {
  createCodesQuery,
  createContactsQuery,
  createErrorCodesQuery,
  createRadioChannelsQuery,
  fetchFirstTimetablePage,
  fetchTimetablePage,
} from '../api/reference';
import type { IsoDate } from '../domain/dates';
import { findLastServiceDate, type ServiceDates } from '../domain/timetable';
import type { Account } from '../state/account';
import { activatePublication, deleteOtherPublications, insertTrips } from '../storage/timetable';
import { coalesceRuns } from './coalesce-runs';

/** Downloads each table that is missing or stale, so that it is on the phone before it is needed. */
export async function refreshReferenceTables(account: Account): Promise<void> {
  const { queryClient } = account;
  await Promise.all([
    queryClient.prefetchQuery(createErrorCodesQuery(account)),
    queryClient.prefetchQuery(createRadioChannelsQuery(account)),
    queryClient.prefetchQuery(createContactsQuery(account)),
    queryClient.prefetchQuery(createCodesQuery(account)),
  ]);
}

/** The previous timetable stays in use until every page of the new one is stored. */
export const refreshTimetable = coalesceRuns(async (account) => {
  try {
    await downloadChangedTimetable(account);
    account.timetableStore.setState({ download: { status: 'idle' } });
  } catch (error) {
    account.timetableStore.setState({ download: { status: 'failed', error } });
    throw error;
  }
});

async function downloadChangedTimetable(account: Account): Promise<void> {
  const { api, deviceDatabase, timetableStore } = account;
  const previous = timetableStore.getState().publication;
  const response = await fetchFirstTimetablePage(api, previous?.etag ?? null);
  if (response === null) return;

  const { body: firstPage, etag } = response;
  const { publicationId: id, updatedAt } = firstPage;
  if (id === previous?.id) return;

  await deleteOtherPublications(deviceDatabase, previous?.id ?? null);
  const lastServiceDate = id === null ? null : await storePages(account, id, firstPage);
  const publication = { id, etag, updatedAt, lastServiceDate };
  await activatePublication(deviceDatabase, publication);
  timetableStore.setState({ publication });
}

/** Resolves to the last date that the timetable covers. */
async function storePages(account: Account, publicationId: string, firstPage: TimetablePage): Promise<IsoDate | null> {
  const services: ServiceDates[] = [];
  for (let page = 1; page <= firstPage.pageCount; page++) {
    account.timetableStore.setState({ download: { status: 'running', fraction: (page - 1) / firstPage.pageCount } });
    const { trips } = page === 1 ? firstPage : await fetchTimetablePage(account.api, publicationId, page);
    await insertTrips(account.deviceDatabase, publicationId, trips);
    services.push(...trips.map(({ stops, ...service }) => service));
  }
  if (services.length !== firstPage.tripCount) {
    throw new InvalidResponseError(`Received ${services.length} trips, but tripCount is ${firstPage.tripCount}`);
  }
  return findLastServiceDate(services);
}
