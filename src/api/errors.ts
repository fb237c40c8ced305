/** The server answered with an error status. `code` is its stable error code, or null for a body without one. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string | null;
  readonly detail: string;

  constructor(status: number, code: string | null, detail: string) {
    super(`HTTP ${status} (${code ?? 'no code'}): ${detail}`);
    this.status = status;
    this.code = code;
    this.detail = detail;
  }
}

/** No response arrived: the phone is offline, the server is unreachable or the request timed out. */
export class NetworkError extends Error {}

/** A successful response does not match its schema, as when a Wi-Fi portal answers in place of the server. */
export class InvalidResponseError extends Error {}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True for every failure of a request, as opposed to a defect or a storage failure. */
export function isRequestError(error: unknown): boolean {
  return error instanceof ApiError || error instanceof NetworkError || error instanceof InvalidResponseError;
}
