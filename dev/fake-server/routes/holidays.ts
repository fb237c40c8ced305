import type * as Api from '../../../src/api/generated/types.gen';
import { intersectRanges } from '../../../src/domain/dates';
import { listColleagues, type ServerContext } from '../context';
import { writeOnce } from '../idempotency';
import { defineRoute, HttpError, type Route } from '../route';
import { publishEvent } from '../sockets';
import { cancelOffersOfUnavailableDays } from './swap-lifecycle';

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
  return [...holidaysById.values()].sort((first, second) => first.startDate.localeCompare(second.startDate));
}

export function createHolidaysResource(context: ServerContext): HolidaysResource {
  function getPlan(userId: string): Api.Holiday[] {
    return context.holidaysByUserId.get(userId) ?? [];
  }

  function setPlan(userId: string, holidays: Api.Holiday[]): void {
    context.holidaysByUserId.set(userId, holidays);
    cancelOffersOfUnavailableDays(context, userId);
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
    defineRoute<Api.UpdateHolidaysData, Api.Holiday[]>('PUT', '/holidays', (request) => {
      const { user } = request.authenticate();
      writeOnce(context, request, () => setPlan(user.id, applyChanges(getPlan(user.id), request.body)));
      return getPlan(user.id);
    }),
    defineRoute<Api.ListDepotHolidaysData, Api.ColleagueHolidays[]>(
      'GET',
      '/depots/{depotId}/holidays',
      ({ authenticate, path, query: { startDate = '', endDate = '' } }) => {
        const { user } = authenticate();
        if (path.depotId !== user.depot.id) throw new HttpError(404, 'not_found', 'Not found');
        return listColleagues(context, user)
          .map((colleague) => listSharedHolidays(colleague, { startDate, endDate }))
          .filter(({ holidays }) => holidays.length > 0);
      },
    ),
  ];

  return { routes, getPlan, setPlan };
}
