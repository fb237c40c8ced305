import type { Clock } from '../../src/platform/clock';
import type { Socket, SocketHandlers } from '../../src/platform/network';
import { createNetworkError, refuseSocket } from '../adapters/network';
import { createServerContext, findUserByToken, type ServerContext } from './context';
import { createResources, type Resources } from './resources';
import { createErrorResponse, createJsonResponse, HttpError, matchPath, type Route } from './route';
import { acceptSocket, publishEvent } from './sockets';

export type Switches = { delayMs: number; isFailing: boolean; isOffline: boolean };

export type ReceivedRequest = { method: string; path: string; headers: Headers; body: unknown };

export type FakeServer = Resources & {
  context: ServerContext;
  /** `isFailing` answers every request with 500. */
  switches: Switches;
  requests: ReceivedRequest[];
  fetch(url: string, init?: RequestInit): Promise<Response>;
  openSocket(handlers: SocketHandlers): Socket;
  publishEvent(event: object, userIds?: string[]): void;
  /** Takes precedence over the ordinary route. Returns the function that removes it. */
  overrideRoute(method: Route['method'], url: string, handle: Route['handle']): () => void;
};

function waitForDelay(delayMs: number, signal: AbortSignal | null | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new DOMException('Aborted', 'AbortError'));
    });
  });
}

async function dispatchRequest(
  context: ServerContext,
  routes: Route[],
  request: ReceivedRequest,
  query: URLSearchParams,
): Promise<Response> {
  const route = routes.find(({ method, url }) => method === request.method && matchPath(url, request.path));
  if (!route) throw new HttpError(404, 'not_found', `No fake route for ${request.method} ${request.path}`);

  const result = await route.handle({
    ...request,
    path: matchPath(route.url, request.path),
    query: Object.fromEntries(query),
    authenticate() {
      const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
      const user = findUserByToken(context, token);
      if (!user) throw new HttpError(401, 'unauthorized', 'The bearer token is missing, invalid, expired or revoked');
      return { user, token };
    },
  });
  if (result instanceof Response) return result;
  return result === undefined ? new Response(null, { status: 204 }) : createJsonResponse(result);
}

export function createFakeServer(clock: Clock): FakeServer {
  const context = createServerContext(clock);
  const resources = createResources(context);
  const switches: Switches = { delayMs: 0, isFailing: false, isOffline: false };
  const requests: ReceivedRequest[] = [];
  let routes = Object.values(resources).flatMap((resource) => resource.routes);

  async function fetch(url: string, { method = 'GET', headers, body, signal }: RequestInit = {}): Promise<Response> {
    if (switches.isOffline) throw createNetworkError();
    const { pathname, searchParams } = new URL(url);
    const parsedBody: unknown = typeof body === 'string' ? JSON.parse(body) : body;
    const request = { method, path: pathname, headers: new Headers(headers), body: parsedBody };
    requests.push(request);
    if (switches.delayMs > 0) await waitForDelay(switches.delayMs, signal);
    try {
      if (switches.isFailing) throw new HttpError(500, 'internal_error', 'Internal server error');
      return await dispatchRequest(context, routes, request, searchParams);
    } catch (error) {
      if (error instanceof HttpError) return createErrorResponse(error);
      throw error;
    }
  }

  return {
    ...resources,
    context,
    switches,
    requests,
    fetch,
    openSocket: (handlers) => (switches.isOffline ? refuseSocket(handlers) : acceptSocket(context, handlers)),
    publishEvent: (event, userIds) => publishEvent(context, event, userIds),
    overrideRoute(method, url, handle) {
      const override = { method, url, handle };
      routes = [override, ...routes];
      return () => {
        routes = routes.filter((route) => route !== override);
      };
    },
  };
}
