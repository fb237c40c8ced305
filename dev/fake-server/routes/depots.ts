import type * as Api from '../../../src/api/generated/types.gen';
import { createDepot, type ServerContext } from '../context';
import { defineRoute, requireFound, type Route } from '../route';

export type DepotsResource = {
  routes: Route[];
  defaultDepot: Api.DepotResponse;
  /** Served for every depot. */
  publicHolidays: Api.PublicHoliday[];
  addDepot(fields: Partial<Api.DepotResponse>): Api.DepotResponse;
};

export function createDepotsResource({ clock, defaultDepot, depots }: ServerContext): DepotsResource {
  const publicHolidays: Api.PublicHoliday[] = [];

  const routes = [
    defineRoute<Api.ListDepotsData, Api.DepotResponse[]>('GET', '/depots', ({ authenticate }) => {
      authenticate();
      return depots;
    }),
    defineRoute<Api.ListPublicHolidaysData, Api.PublicHolidaysResponse>(
      'GET',
      '/depots/{depot_id}/public-holidays',
      ({ authenticate, path, query }) => {
        authenticate();
        requireFound(depots.find(({ id }) => id === path.depot_id));
        const year = new Date(clock.now()).getUTCFullYear();
        return {
          fromYear: Number(query.fromYear ?? year - 10),
          toYear: Number(query.toYear ?? year + 10),
          holidays: publicHolidays,
        };
      },
    ),
  ];

  function addDepot(fields: Partial<Api.DepotResponse>): Api.DepotResponse {
    const depot = createDepot(fields);
    depots.push(depot);
    return depot;
  }

  return { routes, defaultDepot, publicHolidays, addDepot };
}
