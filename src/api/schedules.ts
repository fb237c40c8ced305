import type { ScheduleVersion } from '../domain/schedule';
import type { ApiClient } from './client';
import type { ScheduleSummary } from './generated/types.gen';
import { zScheduleSummary, zScheduleTemplates } from './generated/zod.gen';
import { type ResourceQuery, TRANSIENT_QUERY_OPTIONS } from './query-client';

const scheduleVersionsSchema = zScheduleTemplates.transform(({ scheduleId, versions }) =>
  versions.map((version) => ({ ...version, scheduleId })),
);

/** The schedules of all depots. */
export function createSchedulesQuery(api: ApiClient): ResourceQuery<ScheduleSummary[]> {
  return {
    queryKey: ['schedules'],
    queryFn: () => api.request({ path: '/schedules', schema: zScheduleSummary.array() }),
    staleTime: 0,
  };
}

/** Not persisted: the response can exceed the key-value store's limit, and assigned schedules are stored in SQLite. */
export function createScheduleVersionsQuery(api: ApiClient, scheduleId: string): ResourceQuery<ScheduleVersion[]> {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['schedule-versions', scheduleId],
    queryFn: () => api.request({ path: `/schedules/${scheduleId}/templates`, schema: scheduleVersionsSchema }),
    staleTime: 0,
  };
}
