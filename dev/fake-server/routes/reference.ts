import type * as Api from '../../../src/api/generated/types.gen';
import type { ServerContext } from '../context';
import { createConditionalResponse, defineRoute, type Route, type RouteRequest } from '../route';

type TableItems = { codes: Api.Code };
type TableName = keyof TableItems;
type PublishedTable = { updatedAt: string; items: unknown[]; etag: string };

export type ReferenceResource = {
  routes: Route[];
  /** Replaces the table. A table is empty until it is published. */
  publishTable<Name extends TableName>(name: Name, items: TableItems[Name][]): void;
};

export function createReferenceResource({ clock }: ServerContext): ReferenceResource {
  const tables = new Map<TableName, PublishedTable>();

  function serveTable(name: TableName, request: Pick<RouteRequest, 'authenticate' | 'headers'>): Response {
    request.authenticate();
    const { etag, ...body } = tables.get(name) ?? { updatedAt: null, items: [], etag: '"empty"' };
    return createConditionalResponse(request.headers, etag, body);
  }

  return {
    routes: [defineRoute<Api.ListCodesData>('GET', '/reference/codes', (request) => serveTable('codes', request))],
    publishTable(name, items) {
      tables.set(name, { updatedAt: new Date(clock.now()).toISOString(), items, etag: `"${crypto.randomUUID()}"` });
    },
  };
}
