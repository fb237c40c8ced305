import { getYearRange } from '../domain/dates';
import type { ApiClient } from './client';
import type { ColleagueHolidays, Holiday } from './generated/types.gen';
import { zListDepotHolidaysResponse, zListHolidaysResponse } from './generated/zod.gen';
import type { ResourceQuery } from './query-client';

export const DEPOT_HOLIDAYS_QUERY_KEY = ['depot-holidays'];

/** The plan as the server has it. Screens read the store, which also has the unsent edits. */
export function createHolidaysQuery(api: ApiClient): ResourceQuery<Holiday[]> {
  return {
    queryKey: ['holidays'],
    queryFn: () => api.request({ path: '/holidays', schema: zListHolidaysResponse }),
    staleTime: 0,
  };
}

/** Covers a whole year, so that changing the month needs no request and works offline. */
export function createDepotHolidaysQuery(
  api: ApiClient,
  depotId: string,
  year: number,
): ResourceQuery<ColleagueHolidays[]> {
  const path = `/depots/${depotId}/holidays`;
  return {
    queryKey: [...DEPOT_HOLIDAYS_QUERY_KEY, depotId, year],
    queryFn: () => api.request({ path, query: getYearRange(year), schema: zListDepotHolidaysResponse }),
    staleTime: 0,
  };
}
