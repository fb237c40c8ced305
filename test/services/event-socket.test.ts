import { openEventSocket } from '../../src/services/event-socket';
import { openTestAccount, type TestAccount } from '../support/open-test-account';

const LONGEST_RETRY_DELAY_MS = 90_000;

let closeSocket = () => {};

afterEach(() => {
  closeSocket();
  jest.useRealTimers();
});

async function connect(arrange: (testAccount: TestAccount) => void = () => {}) {
  const testAccount = await openTestAccount();
  arrange(testAccount);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const openSocketSpy = jest.spyOn(testAccount.platform.network, 'openSocket');
  const events: string[] = [];
  closeSocket = openEventSocket(testAccount.account, (type) => events.push(type));
  await jest.advanceTimersByTimeAsync(0);
  return { ...testAccount, events, openSocketSpy };
}

test('reports an event after authentication', async () => {
  const { platform, events } = await connect();

  platform.server.publishEvent({ type: 'holidaysChanged' });
  await jest.advanceTimersByTimeAsync(0);

  expect(events).toEqual(['ready', 'holidaysChanged']);
});

test('the URL has no token', async () => {
  const { openSocketSpy } = await connect();

  expect(openSocketSpy.mock.calls[0]?.[0]).toMatch(/^wss?:\/\/[^?]+\/ws$/);
});

test('ignores a message of an unknown type', async () => {
  const { platform, events } = await connect();

  platform.server.publishEvent({ type: 'rosterChanged' });
  await jest.advanceTimersByTimeAsync(0);

  expect(events).toEqual(['ready']);
});

test('reports ready again after a lost connection', async () => {
  const { platform, events } = await connect();
  platform.network.setOnline(false);
  await jest.advanceTimersByTimeAsync(10_000);

  platform.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);

  expect(events).toEqual(['ready', 'ready']);
});

test('keeps a connection that answers its pings', async () => {
  const { openSocketSpy } = await connect();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(openSocketSpy).toHaveBeenCalledTimes(1);
});

test('replaces a connection that stops answering', async () => {
  const { events, openSocketSpy } = await connect();
  jest.spyOn(openSocketSpy.mock.results[0]?.value, 'send').mockImplementation();

  await jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);

  expect(events).toEqual(['ready', 'ready']);
});

test('a revoked token expires the session', async () => {
  const { runtime } = await connect(({ platform, account }) =>
    platform.server.accounts.revokeTokens(account.store.getState().user),
  );

  expect(runtime.sessionStore.getState().status).toBe('expired');
});

test('does not reconnect after it is closed', async () => {
  const { platform } = await connect();

  closeSocket();
  await jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);

  expect(platform.server.context.sockets.size).toBe(0);
});
