import type { z } from 'zod';

import type { ProgressListener } from '../platform/file-system';
import type { FileTransferRequest, Network } from '../platform/network';
import { NetworkError } from './errors';
import { createApiError, parseBody, type RawResponse } from './responses';

const REQUEST_TIMEOUT_MS = 8_000;
const TRANSFER_INACTIVITY_TIMEOUT_MS = 30_000;

export type ApiRequest<Body> = {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | null | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
  /** Parses the response. An empty response is parsed as undefined. */
  schema: z.ZodType<Body>;
};

export type VersionedBody<Body> = { body: Body; etag: string | null };

/** `filePath` is a FileSystem path. */
export type ApiTransfer = { path: string; filePath: string; onProgress?: ProgressListener };
export type ApiUpload<Body> = ApiTransfer & { fields: Record<string, string>; schema: z.ZodType<Body> };

/** Each request throws ApiError, NetworkError or InvalidResponseError when it fails. */
export type ApiClient = {
  request<Body>(request: ApiRequest<Body>): Promise<Body>;
  /** Resolves to null when the resource still has `etag`. */
  requestIfChanged<Body>(request: ApiRequest<Body>, etag: string | null): Promise<VersionedBody<Body> | null>;
  uploadFile<Body>(upload: ApiUpload<Body>): Promise<Body>;
  downloadFile(download: ApiTransfer): Promise<void>;
};

export type Credentials = {
  getToken(): Promise<string>;
  /** Called with the token that the server rejected. */
  handleUnauthorized(token: string): Promise<void>;
};

type Headers = Record<string, string>;

/** Without `credentials`, requests carry no token and a 401 is an ordinary error. */
export function createApiClient(network: Network, credentials: Credentials | null): ApiClient {
  async function send(transmit: (headers: Headers) => Promise<RawResponse>): Promise<RawResponse> {
    const token = await credentials?.getToken();
    const response = await transmit(token === undefined ? {} : { Authorization: `Bearer ${token}` }).catch(
      (cause: unknown) => {
        throw new NetworkError(`No response from ${network.apiUrl}: ${String(cause)}`);
      },
    );
    if (response.status === 401 && token !== undefined) await credentials?.handleUnauthorized(token);
    if (response.status >= 400) throw createApiError(response);
    return response;
  }

  function buildTransferRequest({ path, filePath, onProgress }: ApiTransfer, headers: Headers): FileTransferRequest {
    const url = network.apiUrl + path;
    return { url, headers, path: filePath, onProgress, inactivityTimeoutMs: TRANSFER_INACTIVITY_TIMEOUT_MS };
  }

  return {
    async request(request) {
      return parseBody(await send((headers) => fetchWithTimeout(network, request, headers)), request.schema);
    },

    async requestIfChanged(request, etag) {
      const condition: Headers = etag === null ? {} : { 'If-None-Match': etag };
      const response = await send((headers) => fetchWithTimeout(network, request, { ...headers, ...condition }));
      if (response.status === 304) return null;
      return { body: parseBody(response, request.schema), etag: response.etag ?? null };
    },

    async uploadFile({ fields, schema, ...transfer }) {
      const response = await send((headers) =>
        network.fileTransfer.upload({ ...buildTransferRequest(transfer, headers), fileFieldName: 'file', fields }),
      );
      return parseBody(response, schema);
    },

    async downloadFile(transfer) {
      await send((headers) => network.fileTransfer.download(buildTransferRequest(transfer, headers)));
    },
  };
}

async function fetchWithTimeout(
  network: Network,
  { method = 'GET', path, query = {}, headers, body }: ApiRequest<unknown>,
  clientHeaders: Headers,
): Promise<RawResponse> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await network.fetch(network.apiUrl + path + formatQuery(query), {
      method,
      headers: { ...(body === undefined ? {} : { 'Content-Type': 'application/json' }), ...headers, ...clientHeaders },
      body: body === undefined ? undefined : JSON.stringify(body),
      signal: controller.signal,
    });
    return { status: response.status, body: await response.text(), etag: response.headers.get('ETag') };
  } finally {
    clearTimeout(timeout);
  }
}

function formatQuery(query: NonNullable<ApiRequest<unknown>['query']>): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === null || value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`;
}
