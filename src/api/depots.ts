import type { ApiClient } from './client';
import type { DepotResponse, PublicHolidaysResponse } from './generated/types.gen';
import { zDepotResponse, zPublicHolidaysResponse } from './generated/zod.gen';
import type { ResourceQuery } from './query-client';

const PUBLIC_HOLIDAYS_STALE_TIME_MS = 12 * 3_600_000;

export function createDepotsQuery(api: ApiClient): ResourceQuery<DepotResponse[]> {
  return { queryKey: ['depots'], queryFn: () => api.request({ path: '/depots', schema: zDepotResponse.array() }) };
}

/** Covers ten years before and after the current one. */
export function createPublicHolidaysQuery(api: ApiClient, depotId: string): ResourceQuery<PublicHolidaysResponse> {
  return {
    queryKey: ['public-holidays', depotId],
    queryFn: () => api.request({ path: `/depots/${depotId}/public-holidays`, schema: zPublicHolidaysResponse }),
    staleTime: PUBLIC_HOLIDAYS_STALE_TIME_MS,
  };
}
