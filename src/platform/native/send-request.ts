/** Enforced natively, for when the caller's own timer is paused. */
const NATIVE_TIMEOUT_MS = 30_000;

function createResponse(xhr: XMLHttpRequest): Response {
  const headers = new Headers();
  for (const line of xhr.getAllResponseHeaders().split('\r\n')) {
    const separatorIndex = line.indexOf(':');
    if (separatorIndex > 0) headers.append(line.slice(0, separatorIndex), line.slice(separatorIndex + 1).trim());
  }
  return new Response(xhr.responseText || null, { status: xhr.status, headers });
}

/**
 * Replaces React Native's `fetch`, which settles from a timer. Android pauses timers while the activity is in the
 * background, so a background fetch would get no response until the user opened the app.
 */
export function sendRequest(url: string, { method = 'GET', headers, body, signal }: RequestInit): Promise<Response> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    const rejectRequest = (reason: string): void => reject(new Error(`${method} ${url} failed: ${reason}`));
    xhr.onload = () => resolve(createResponse(xhr));
    xhr.onerror = () => rejectRequest('network error');
    xhr.ontimeout = () => rejectRequest(`no response within ${NATIVE_TIMEOUT_MS} ms`);
    xhr.onabort = () => rejectRequest('aborted');
    signal?.addEventListener('abort', () => xhr.abort());

    xhr.open(method, url);
    xhr.timeout = NATIVE_TIMEOUT_MS;
    new Headers(headers).forEach((value: string, name: string) => xhr.setRequestHeader(name, value));
    xhr.send(body);
  });
}
