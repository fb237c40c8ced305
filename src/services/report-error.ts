import { isRequestError } from '../api/errors';

/** Logs an error that no screen shows. A failed request is routine on a phone and is not logged. */
export function reportError(error: unknown): void {
  if (!isRequestError(error)) console.error(error);
}
