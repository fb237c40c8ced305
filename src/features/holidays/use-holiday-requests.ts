import { useMemo } from 'react';

import { filterHolidayRequests } from '../../state/holiday-requests';
import { useQueuedRequests } from '../../state/request-queue';
import type { QueuedRequest } from '../../storage/tables/queued-requests';

/** The latest queued request of each holiday, by holiday id. */
export function useHolidayRequests(): ReadonlyMap<string, QueuedRequest> {
  const requests = useQueuedRequests();
  return useMemo(
    () => new Map(filterHolidayRequests(requests).map((request) => [request.subjectId, request])),
    [requests],
  );
}
