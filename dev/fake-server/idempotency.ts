import type { ServerContext } from './context';
import { HttpError, type RouteRequest } from './route';

type WriteRequest = Pick<RouteRequest, 'authenticate' | 'headers' | 'body' | 'path'>;

/** Skips `write` when the user's earlier request with the same Idempotency-Key succeeded. */
export function writeOnce({ requestsByIdempotencyKey }: ServerContext, request: WriteRequest, write: () => void): void {
  const { user } = request.authenticate();
  const header = request.headers.get('Idempotency-Key');
  if (header === null) throw new HttpError(422, 'validation_error', 'The Idempotency-Key header is required');

  const key = `${user.id} ${header}`;
  const content = JSON.stringify([request.path, request.body]);
  const previousContent = requestsByIdempotencyKey.get(key);
  if (previousContent === content) return;
  if (previousContent !== undefined) {
    throw new HttpError(422, 'idempotency_key_reused', 'The Idempotency-Key was used for a different request');
  }
  write();
  requestsByIdempotencyKey.set(key, content);
}
