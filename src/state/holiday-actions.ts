import { v4 as createUuid } from 'uuid';

import type { HolidayChanges } from '../api/generated/types.gen';
import { buildHolidaysRequest } from '../api/write-requests';
import type { Holiday } from '../domain/holiday';
import { createSerialQueue } from '../storage/serial-queue';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import type { QueuedRequest } from '../storage/tables/queued-requests';
import { holidayTable } from '../storage/tables/time-off';
import type { Account } from './account';
import { commitPersonalChange } from './commit';
import { applyHolidayRequests, filterHolidayRequests, getRequestedHoliday } from './holiday-requests';
import { enqueueRequest, listRequests, removeRequests } from './request-queue';

// The stored plan is always the server's plan with the queued requests applied to it. An edit is queued first, so an
// interruption before the second write loses nothing.

export type HolidayFields = Omit<Holiday, 'revision'>;

/** Keeps an edit from committing between the read and the write of a merge. */
const enqueuePlanChange = createSerialQueue();

/** `baseRevision` is the revision that the user edited, or null for a new holiday. */
export async function saveHoliday(
  account: Account,
  { id, startDate, endDate, status, sharedWithDepot }: HolidayFields,
  baseRevision: string | null,
): Promise<Holiday> {
  const holiday = { id, startDate, endDate, status, sharedWithDepot, revision: createUuid() };
  await queueChanges(account, id, { upserts: [{ ...holiday, baseRevision }] });
  return holiday;
}

export function deleteHoliday(account: Account, { id, revision }: Holiday): Promise<void> {
  return queueChanges(account, id, { deletions: [{ id, baseRevision: revision }] });
}

/** Repeats a refused edit or deletion on the holiday's current revision. */
export async function repeatRefusedChange(account: Account, request: QueuedRequest): Promise<void> {
  const requestedHoliday = getRequestedHoliday(request);
  const currentHoliday = account.store.getState().holidays.find(({ id }) => id === request.subjectId);
  if (requestedHoliday !== null) await saveHoliday(account, requestedHoliday, currentHoliday?.revision ?? null);
  else if (currentHoliday !== undefined) await deleteHoliday(account, currentHoliday);
  else await discardRefusedChanges(account, request.subjectId);
}

export function discardRefusedChanges(account: Account, holidayId: string): Promise<void> {
  const refusedRequests = filterHolidayRequests(listRequests(account, 'failed'));
  return removeRequests(
    account,
    refusedRequests.filter(({ subjectId }) => subjectId === holidayId),
  );
}

/** Applies the queued requests to the stored plan, which lacks them after a restore. */
export function reapplyQueuedChanges(account: Account): Promise<void> {
  return enqueuePlanChange(() => storePlan(account, account.store.getState().holidays));
}

/** `includedRequests` are those that the server had accepted before it returned `serverHolidays`. */
export function mergeServerHolidays(
  account: Account,
  serverHolidays: readonly Holiday[],
  includedRequests: readonly QueuedRequest[],
): Promise<void> {
  return enqueuePlanChange(async () => {
    await removeRequests(account, includedRequests);
    await storePlan(account, serverHolidays);
  });
}

function queueChanges(account: Account, holidayId: string, changes: HolidayChanges): Promise<void> {
  return enqueuePlanChange(async () => {
    await enqueueRequest(account, buildHolidaysRequest(holidayId, changes));
    await storePlan(account, account.store.getState().holidays);
    await discardRefusedChanges(account, holidayId);
  });
}

/** Stores `baseHolidays` with the queued requests applied. An unchanged plan leaves the store alone. */
async function storePlan(account: Account, baseHolidays: readonly Holiday[]): Promise<void> {
  const storedHolidays = account.store.getState().holidays;
  const holidays = applyHolidayRequests(baseHolidays, listRequests(account));
  const statements = [
    ...subtractRevisions(storedHolidays, holidays).map(({ id }) => buildDeleteStatement(holidayTable, { id })),
    ...subtractRevisions(holidays, storedHolidays).map((holiday) => buildPutStatement(holidayTable, holiday)),
  ];
  if (statements.length > 0) await commitPersonalChange(account, statements, ['holidays']);
}

/** The `holidays` whose revision is not in `otherHolidays`. */
function subtractRevisions(holidays: readonly Holiday[], otherHolidays: readonly Holiday[]): Holiday[] {
  const otherRevisionsById = new Map(otherHolidays.map(({ id, revision }) => [id, revision]));
  return holidays.filter(({ id, revision }) => otherRevisionsById.get(id) !== revision);
}
