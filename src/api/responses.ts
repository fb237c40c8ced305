import { z } from 'zod';

import { ApiError, InvalidResponseError } from './errors';
import { zErrorResponse } from './generated/zod.gen';

export type RawResponse = { status: number; body: string; etag?: string | null };

export function parseBody<Body>(response: RawResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(decodeJson(response.body));
  if (!result.success) throw new InvalidResponseError(`Invalid response body: ${z.prettifyError(result.error)}`);
  return result.data;
}

export function createApiError(response: RawResponse): ApiError {
  const { data } = zErrorResponse.safeParse(decodeJson(response.body));
  return new ApiError(response.status, data?.code ?? null, data?.detail ?? 'The response has no error body');
}

/** An empty body gives undefined. Any other text that is not JSON is returned as it is, for a schema to reject. */
export function decodeJson(text: string): unknown {
  if (text === '') return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}
