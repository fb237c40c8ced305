import type * as Api from '../../../src/api/generated/types.gen';
import { intersectRanges } from '../../../src/domain/dates';
import type { ServerContext } from '../context';
import { defineRoute, HttpError, type Route } from '../route';
import { publishEvent } from '../sockets';

export type HolidaysResource = {
  routes: Route[];
  getPlan(userId: string): Api.Holiday[];
  /** Replaces a user's plan and publishes the events, as a request from another phone does. */
  setPlan(userId: string, holidays: Api.Holiday[]): void;
};

function createConflictError(id: string): HttpError {
  return new HttpError(409, 'holiday_conflict', `baseRevision is not the current revision of holiday ${id}`);
}

function applyChanges(plan: Api.Holiday[], { upserts = [], deletions = [] }: Api.HolidayChanges): Api.Holiday[] {
  const holidaysById = new Map(plan.map((holiday) => [holiday.id, holiday]));
  for (const { id, baseRevision } of deletions) {
    if ((holidaysById.get(id)?.revision ?? baseRevision) !== baseRevision) throw createConflictError(id);
    holidaysById.delete(id);
  }
  for (const { baseRevision, ...holiday } of upserts) {
    const revision = holidaysById.get(holiday.id)?.revision ?? null;
    if (revision !== baseRevision && revision !== holiday.revision) throw createConflictError(holiday.id);
    holidaysById.set(holiday.id, holiday);
  }
  return [...holidaysById.values()];
}

export function createHolidaysResource(context: ServerContext): HolidaysResource {
  const plansByUserId = new Map<string, Api.Holiday[]>();

  function getPlan(userId: string): Api.Holiday[] {
    return plansByUserId.get(userId) ?? [];
  }

  function setPlan(userId: string, holidays: Api.Holiday[]): void {
    plansByUserId.set(userId, holidays);
    publishEvent(context, { type: 'holidaysChanged' }, [userId]);
    publishEvent(context, { type: 'depotHolidaysChanged' });
  }

  function listSharedHolidays({ id, initials }: Api.UserResponse, period: Api.DateRange): Api.ColleagueHolidays {
    const holidays = getPlan(id)
      .filter((holiday) => holiday.sharedWithDepot && intersectRanges(holiday, period) !== null)
      .map(({ startDate, endDate, status }) => ({ startDate, endDate, status }));
    return { colleague: { id, initials }, holidays };
  }

  const routes = [
    defineRoute<Api.ListHolidaysData, Api.Holiday[]>('GET', '/holidays', ({ authenticate }) =>
      getPlan(authenticate().user.id),
    ),
    defineRoute<Api.UpdateHolidaysData, Api.Holiday[]>('PUT', '/holidays', ({ authenticate, body }) => {
      const { user } = authenticate();
      setPlan(user.id, applyChanges(getPlan(user.id), body));
      return getPlan(user.id);
    }),
    defineRoute<Api.ListDepotHolidaysData, Api.ColleagueHolidays[]>(
      'GET',
      '/depots/{depotId}/holidays',
      ({ authenticate, query: { startDate = '', endDate = '' } }) => {
        const { user } = authenticate();
        return [...context.users.values()]
          .filter(({ id, depot }) => id !== user.id && depot.id === user.depot.id)
          .map((colleague) => listSharedHolidays(colleague, { startDate, endDate }))
          .filter(({ holidays }) => holidays.length > 0);
      },
    ),
  ];

  return { routes, getPlan, setPlan };
}
