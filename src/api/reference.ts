import type { QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import type { ApiClient, VersionedBody } from './client';
import { InvalidResponseError } from './errors';
import type { CodeList, ContactList, ErrorCodeList, RadioChannelList, TimetablePage } from './generated/types.gen';
import { zCodeList, zContactList, zErrorCodeList, zRadioChannelList, zTimetablePage } from './generated/zod.gen';
import type { ResourceQuery } from './query-client';

export type ReferenceQuery<Table> = ResourceQuery<VersionedBody<Table>>;

/** An Account satisfies this type. */
type ReferenceClients = { api: ApiClient; queryClient: QueryClient };

/** Absence codes and due-date codes. */
export function createCodesQuery(clients: ReferenceClients): ReferenceQuery<CodeList> {
  return createReferenceQuery(clients, 'codes', zCodeList);
}

export function createErrorCodesQuery(clients: ReferenceClients): ReferenceQuery<ErrorCodeList> {
  return createReferenceQuery(clients, 'errors', zErrorCodeList);
}

export function createRadioChannelsQuery(clients: ReferenceClients): ReferenceQuery<RadioChannelList> {
  return createReferenceQuery(clients, 'radio', zRadioChannelList);
}

export function createContactsQuery(clients: ReferenceClients): ReferenceQuery<ContactList> {
  return createReferenceQuery(clients, 'contacts', zContactList);
}

/** Resolves to null when the timetable still has `etag`, which covers all its pages. */
export function fetchFirstTimetablePage(
  api: ApiClient,
  etag: string | null,
): Promise<VersionedBody<TimetablePage> | null> {
  return api.requestIfChanged({ path: '/reference/timetables', schema: zTimetablePage }, etag);
}

export function fetchTimetablePage(api: ApiClient, publicationId: string, page: number): Promise<TimetablePage> {
  return api.request({ path: '/reference/timetables', query: { publicationId, page }, schema: zTimetablePage });
}

/** The cached data includes its ETag, so an unchanged table is not downloaded again. */
function createReferenceQuery<Table>(
  { api, queryClient }: ReferenceClients,
  tableName: string,
  schema: z.ZodType<Table>,
): ReferenceQuery<Table> {
  const queryKey = ['reference', tableName];
  const path = `/reference/${tableName}`;
  return {
    queryKey,
    async queryFn() {
      const cached = queryClient.getQueryData<VersionedBody<Table>>(queryKey);
      const current = (await api.requestIfChanged({ path, schema }, cached?.etag ?? null)) ?? cached;
      if (current === undefined) throw new InvalidResponseError(`${path} answered 304 to a request without an ETag`);
      return current;
    },
  };
}
