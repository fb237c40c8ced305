import { z } from 'zod';

import { createApiClient } from '../../src/api/client';
import { InvalidResponseError, NetworkError } from '../../src/api/errors';
import { createFakePlatform } from '../fakes/create-fake-platform';

const request = { path: '/items', schema: z.object({ count: z.number() }) };

function createClient(fetch) {
  const credentials = { getToken: async () => 'token-1', handleUnauthorized: jest.fn() };
  const api = createApiClient(
    { ...createFakePlatform().network, apiUrl: 'https://api.example.com', fetch },
    credentials,
  );
  return { api, credentials };
}

afterEach(() => jest.useRealTimers());

test('sends the token as a bearer header', async () => {
  const fetch = jest.fn().mockResolvedValue(Response.json({ count: 1 }));

  await createClient(fetch).api.request(request);

  expect(fetch.mock.calls[0][1].headers).toEqual({ Authorization: 'Bearer token-1' });
});

test('encodes query values and omits null ones', async () => {
  const fetch = jest.fn().mockResolvedValue(Response.json({ count: 1 }));

  await createClient(fetch).api.request({ ...request, query: { name: 'a&b', cursor: null } });

  expect(fetch.mock.calls[0][0]).toBe('https://api.example.com/items?name=a%26b');
});

test('throws the code and detail of an error response', async () => {
  const { api } = createClient(async () => Response.json({ code: 'conflict', detail: 'Stale' }, { status: 409 }));

  await expect(api.request(request)).rejects.toMatchObject({ status: 409, code: 'conflict', detail: 'Stale' });
});

test('throws InvalidResponseError for a successful response that is not JSON', async () => {
  const { api } = createClient(async () => new Response('<html>Wi-Fi login</html>'));

  await expect(api.request(request)).rejects.toBeInstanceOf(InvalidResponseError);
});

test('throws NetworkError after 8 seconds without a response', async () => {
  jest.useFakeTimers();
  const { api } = createClient(
    (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  const result = api.request(request).catch((error) => error);
  await jest.advanceTimersByTimeAsync(8_000);

  expect(await result).toBeInstanceOf(NetworkError);
});

test('reports the rejected token on a 401', async () => {
  const { api, credentials } = createClient(async () => new Response('', { status: 401 }));

  await expect(api.request(request)).rejects.toMatchObject({ status: 401 });

  expect(credentials.handleUnauthorized).toHaveBeenCalledWith('token-1');
});

test('requestIfChanged resolves to null on a 304', async () => {
  const { api } = createClient(async () => new Response(null, { status: 304 }));

  expect(await api.requestIfChanged(request, '"1"')).toBeNull();
});
