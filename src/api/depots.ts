import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from './client';
import type { DepotResponse, ListPublicHolidaysData, PublicHolidaysResponse } from './generated/types.gen';
import { zDepotResponse, zPublicHolidaysResponse } from './generated/zod.gen';
import type { ResourceQuery } from './query-client';

const PUBLIC_HOLIDAYS_STALE_TIME_MS = 12 * 3_600_000;

export type PublicHolidayLanguage = NonNullable<NonNullable<ListPublicHolidaysData['query']>['language']>;
type PublicHolidays = PublicHolidaysResponse & { language: PublicHolidayLanguage };

export function createDepotsQuery(api: ApiClient): ResourceQuery<DepotResponse[]> {
  return { queryKey: ['depots'], queryFn: () => api.request({ path: '/depots', schema: zDepotResponse.array() }) };
}

/**
 * Covers ten years before and after the current one. The key omits `language`, so that the dates, on which pay depends,
 * stay available when the language changes offline.
 */
export function createPublicHolidaysQuery(
  { api, queryClient }: { api: ApiClient; queryClient: QueryClient },
  depotId: string,
  language: PublicHolidayLanguage,
): ResourceQuery<PublicHolidays> {
  const queryKey = ['public-holidays', depotId];
  const request = { path: `/depots/${depotId}/public-holidays`, query: { language }, schema: zPublicHolidaysResponse };
  const hasLanguage = queryClient.getQueryData<PublicHolidays>(queryKey)?.language === language;
  return {
    queryKey,
    queryFn: async () => ({ ...(await api.request(request)), language }),
    staleTime: hasLanguage ? PUBLIC_HOLIDAYS_STALE_TIME_MS : 0,
  };
}
