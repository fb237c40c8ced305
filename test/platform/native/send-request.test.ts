import { sendRequest } from '../../../src/platform/native/send-request';
import { mockXmlHttpRequest } from './support/xml-http-request-mock';

const URL = 'https://example.com/swaps';

afterEach(() => jest.useRealTimers());

test('a request carries its method, headers and body', () => {
  const xhr = mockXmlHttpRequest();

  void sendRequest(URL, { method: 'POST', headers: { Authorization: 'Bearer token' }, body: '{}' });

  expect(xhr.open).toHaveBeenCalledWith('POST', URL);
  expect(xhr.setRequestHeader.mock.calls).toEqual([['authorization', 'Bearer token']]);
  expect(xhr.send).toHaveBeenCalledWith('{}');
});

test('a response arrives while timers are paused', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const xhr = mockXmlHttpRequest({ responseText: '{"name":"São Bento"}' });

  const response = sendRequest(URL, {});
  xhr.onload();

  expect(await (await response).text()).toBe('{"name":"São Bento"}');
});

test.each([204, 304, 422])('status %d resolves', async (status) => {
  const xhr = mockXmlHttpRequest({ status });

  const response = sendRequest(URL, {});
  xhr.onload();

  expect((await response).status).toBe(status);
});

test('a response header keeps the colons in its value', async () => {
  const xhr = mockXmlHttpRequest({ responseHeaders: 'content-type: application/json\r\netag: W/"a:1"\r\n' });

  const response = sendRequest(URL, {});
  xhr.onload();

  expect((await response).headers.get('ETag')).toBe('W/"a:1"');
});

test('a network error rejects', async () => {
  const xhr = mockXmlHttpRequest();

  const response = sendRequest(URL, {});
  xhr.onerror();

  await expect(response).rejects.toThrow('network error');
});

test('the native timeout rejects', async () => {
  const xhr = mockXmlHttpRequest();

  const response = sendRequest(URL, {});
  xhr.ontimeout();

  await expect(response).rejects.toThrow(`no response within ${xhr.timeout} ms`);
});

test('an aborted signal cancels the request', async () => {
  mockXmlHttpRequest();
  const controller = new AbortController();

  const response = sendRequest(URL, { signal: controller.signal });
  controller.abort();

  await expect(response).rejects.toThrow('aborted');
});
