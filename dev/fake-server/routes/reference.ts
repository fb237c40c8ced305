import type * as Api from '../../../src/api/generated/types.gen';
import type { ServerContext } from '../context';
import {
  createConditionalResponse,
  defineRoute,
  HttpError,
  requireFound,
  type Route,
  type RouteRequest,
} from '../route';

type TableItems = { codes: Api.Code; contacts: Api.Contact; errors: Api.ErrorCode; radio: Api.RadioChannel };
type TableName = keyof TableItems;
type PublishedTable = { updatedAt: string; items: unknown[]; etag: string };
type PublishedTimetable = Pick<Api.TimetablePage, 'publicationId' | 'updatedAt'> & { pages: Api.Trip[][] };

export type ReferenceResource = {
  routes: Route[];
  /** Replaces the table. A table is empty until it is published. */
  publishTable<Name extends TableName>(name: Name, items: TableItems[Name][]): void;
  /** Replaces the timetable. Each argument is one page. */
  publishTimetable(...pages: Api.Trip[][]): void;
};

function buildTimetablePage({ pages, ...publication }: PublishedTimetable, page: number): Api.TimetablePage {
  const trips = pages.flat();
  return {
    ...publication,
    page,
    pageCount: pages.length,
    trainCount: new Set(trips.map((trip) => trip.trainNumber)).size,
    tripCount: trips.length,
    stopTimeCount: trips.flatMap((trip) => trip.stops).length,
    trips: requireFound(pages[page - 1]),
  };
}

export function createReferenceResource({ clock }: ServerContext): ReferenceResource {
  const tables = new Map<TableName, PublishedTable>();
  let timetable: PublishedTimetable = { publicationId: null, updatedAt: null, pages: [[]] };

  function serveTable(name: TableName, request: Pick<RouteRequest, 'authenticate' | 'headers'>): Response {
    request.authenticate();
    const { etag, ...body } = tables.get(name) ?? { updatedAt: null, items: [], etag: '"empty"' };
    return createConditionalResponse(request.headers, etag, body);
  }

  return {
    routes: [
      defineRoute<Api.ListCodesData>('GET', '/reference/codes', (request) => serveTable('codes', request)),
      defineRoute<Api.ListContactsData>('GET', '/reference/contacts', (request) => serveTable('contacts', request)),
      defineRoute<Api.ListErrorCodesData>('GET', '/reference/errors', (request) => serveTable('errors', request)),
      defineRoute<Api.ListRadioChannelsData>('GET', '/reference/radio', (request) => serveTable('radio', request)),
      defineRoute<Api.GetTimetablePageData>('GET', '/reference/timetables', ({ authenticate, headers, query }) => {
        authenticate();
        if (query.publicationId && query.publicationId !== timetable.publicationId) {
          throw new HttpError(409, 'timetable_changed', 'Another timetable has been published');
        }
        const body = buildTimetablePage(timetable, Number(query.page ?? 1));
        return createConditionalResponse(headers, `"${body.publicationId}-${body.page}"`, body);
      }),
    ],
    publishTimetable(...pages) {
      timetable = { publicationId: crypto.randomUUID(), updatedAt: new Date(clock.now()).toISOString(), pages };
    },
    publishTable(name, items) {
      tables.set(name, { updatedAt: new Date(clock.now()).toISOString(), items, etag: `"${crypto.randomUUID()}"` });
    },
  };
}
