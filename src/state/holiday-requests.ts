import { zHolidayChanges } from '../api/generated/zod.gen';
import type { Holiday } from '../domain/holiday';
import type { QueuedRequest } from '../storage/tables/queued-requests';

/** Each of these requests saves or deletes the one holiday that its `subjectId` names. */
export function filterHolidayRequests(requests: readonly QueuedRequest[]): QueuedRequest[] {
  return requests.filter(({ kind }) => kind === 'save-holidays');
}

/** The holiday that `request` saves, or null when it is a deletion. */
export function getRequestedHoliday(request: QueuedRequest): Holiday | null {
  const [upsert] = zHolidayChanges.parse(JSON.parse(request.body ?? '{}')).upserts;
  if (upsert === undefined) return null;
  const { id, revision, startDate, endDate, status, sharedWithDepot } = upsert;
  return { id, revision, startDate, endDate, status, sharedWithDepot };
}

/** The plan that results once the server has accepted `requests`. Refused requests have no effect. */
export function applyHolidayRequests(holidays: readonly Holiday[], requests: readonly QueuedRequest[]): Holiday[] {
  const holidaysById = new Map(holidays.map((holiday) => [holiday.id, holiday]));
  for (const request of filterHolidayRequests(requests)) {
    if (request.outcome.status === 'failed') continue;
    const holiday = getRequestedHoliday(request);
    if (holiday === null) holidaysById.delete(request.subjectId);
    else holidaysById.set(holiday.id, holiday);
  }
  return [...holidaysById.values()];
}
