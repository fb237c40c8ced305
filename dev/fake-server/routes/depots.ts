import type * as Api from '../../../src/api/generated/types.gen';
import { createDepot, type ServerContext } from '../context';
import { defineRoute, type Route } from '../route';

export type DepotsResource = {
  routes: Route[];
  defaultDepot: Api.DepotResponse;
  /** Served for every depot. */
  publicHolidays: Api.PublicHoliday[];
  addDepot(fields: Partial<Api.DepotResponse>): Api.DepotResponse;
};

export function createDepotsResource({ defaultDepot, depots }: ServerContext): DepotsResource {
  const publicHolidays: Api.PublicHoliday[] = [];

  const routes = [
    defineRoute<Api.ListDepotsData, Api.DepotResponse[]>('GET', '/depots', ({ authenticate }) => {
      authenticate();
      return depots;
    }),
    defineRoute<Api.ListPublicHolidaysData, Api.PublicHolidaysResponse>(
      'GET',
      '/depots/{depot_id}/public-holidays',
      ({ authenticate, query }) => {
        authenticate();
        return {
          fromYear: Number(query.fromYear ?? 2016),
          toYear: Number(query.toYear ?? 2036),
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
