import NetInfo from '@react-native-community/netinfo';

import { resolveApiUrl } from '../../../src/platform/native/api-url';
import { createNetwork } from '../../../src/platform/native/network';
import { selectByPlatform } from './support/platform';

jest.mock('react-native-fs', () => jest.requireActual('./support/react-native-fs-mock'));
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

test('without a configured address the API is the development server on the host', () => {
  expect(resolveApiUrl('')).toBe(selectByPlatform({ ios: 'http://localhost:8000', android: 'http://10.0.2.2:8000' }));
});

test('a configured address loses its trailing slash', () => {
  expect(resolveApiUrl('https://example.com/api/')).toBe('https://example.com/api');
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  (NetInfo.addEventListener as jest.Mock).mockImplementation((onChange) => onChange({ isConnected }));

  createNetwork().status.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('no third-party host is polled for reachability', () => {
  createNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('a closed socket reports its close code', () => {
  const webSocket = { onclose: jest.fn() };
  Object.assign(globalThis, { WebSocket: jest.fn(() => webSocket) });
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  createNetwork().openSocket('wss://example.com/ws', handlers);

  webSocket.onclose({ code: 4401 });

  expect(handlers.onClose).toHaveBeenCalledWith(4401);
});
