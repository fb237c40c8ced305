import type { ApiClient } from './client';
import type { ColleagueList } from './generated/types.gen';
import { zColleagueList } from './generated/zod.gen';
import type { ResourceQuery } from './query-client';

const COLLEAGUES_STALE_TIME_MS = 3_600_000;

export function createColleaguesQuery(api: ApiClient, depotId: string): ResourceQuery<ColleagueList> {
  return {
    queryKey: ['colleagues', depotId],
    queryFn: () => api.request({ path: '/colleagues', schema: zColleagueList }),
    staleTime: COLLEAGUES_STALE_TIME_MS,
  };
}
