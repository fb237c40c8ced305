/** Every XMLHttpRequest that is constructed afterwards is the returned object. */
export function mockXmlHttpRequest({ status = 200, responseText = '', responseHeaders = '' } = {}) {
  const xhr = {
    status,
    responseText,
    timeout: 0,
    upload: { onprogress: jest.fn() },
    onload: jest.fn(),
    onerror: jest.fn(),
    ontimeout: jest.fn(),
    onabort: jest.fn(),
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    getAllResponseHeaders: () => responseHeaders,
    send: jest.fn(),
    abort: jest.fn((): void => xhr.onabort()),
  };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => xhr) });
  return xhr;
}
