import type { ErrorResponse, UserResponse } from '../../src/api/generated/types.gen';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** The shape of a generated `<Operation>Data` type. */
type OperationData = { url: string; body?: unknown; path?: unknown; query?: unknown };

/** `body` is parsed JSON, or the FormData of an upload. Path and query parameters are strings. */
export type RouteRequest<Data extends OperationData = OperationData> = {
  body: Data['body'];
  path: Data['path'];
  query: Partial<Record<keyof NonNullable<Data['query']>, string>>;
  headers: Headers;
  /** Throws a 401 error unless the request has a valid token. */
  authenticate(): { user: UserResponse; token: string };
};

/** A result is sent as JSON, undefined as 204, and a Response as it is. */
type RouteHandler<Data extends OperationData, Result> = (
  request: RouteRequest<Data>,
) => Result | Response | Promise<Result | Response>;

export type Route = { method: HttpMethod; url: string; handle: RouteHandler<OperationData, unknown> };

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
  ) {
    super(detail);
  }
}

export function createErrorResponse({ status, code, message }: HttpError): Response {
  return createJsonResponse({ code, detail: message } satisfies ErrorResponse, status);
}

export function createJsonResponse(body: unknown, status = 200, headers: Record<string, string> = {}): Response {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json', ...headers } });
}

/** Answers 304 when the request's If-None-Match header equals `etag`. */
export function createConditionalResponse<Body>(headers: Headers, etag: string, body: Body): Response {
  if (headers.get('If-None-Match') === etag) return new Response(null, { status: 304, headers: { ETag: etag } });
  return createJsonResponse(body, 200, { ETag: etag });
}

/** Returns `value`, or throws a 404 error when it is undefined. */
export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new HttpError(404, 'not_found', 'Not found');
  return value;
}

export function defineRoute<Data extends OperationData, Result = void>(
  method: HttpMethod,
  url: Data['url'],
  handle: RouteHandler<Data, Result>,
): Route {
  return { method, url, handle: (request) => handle(request as RouteRequest<Data>) };
}

/** The path parameters of `pathname`, e.g. `{ id: '7' }` for "/swaps/{id}" and "/swaps/7", or null for no match. */
export function matchPath(url: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${url.replaceAll(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && { ...match.groups };
}
