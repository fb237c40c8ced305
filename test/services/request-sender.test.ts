import { HttpError } from '../../dev/fake-server/route';
import { getFailureMessage, sendQueuedRequests, startRequestSender } from '../../src/services/request-sender';
import { countUnsentRequests, listRequests } from '../../src/state/request-queue';
import { startSession } from '../../src/state/session-actions';
import { getOpenAccount, openTestAccount, restartTestAccount, type TestAccount } from '../support/open-test-account';
import { queueOffer } from '../support/swaps';

const DATES = ['2026-03-10', '2026-03-11', '2026-03-12'];
const PAST_DATE = '2026-03-03';

afterEach(() => jest.useRealTimers());

async function openAccountWithQueue(dates = DATES) {
  const testAccount = await openTestAccount();
  for (const date of dates) await queueOffer(testAccount.account, { date });
  return testAccount;
}

function listOfferedDates({ platform }: TestAccount) {
  return platform.server.swaps.offers.map(({ date }) => date);
}

async function expireSession({ platform, account }: TestAccount) {
  platform.server.accounts.revokeTokens(account.store.getState().user);
  await expect(sendQueuedRequests(account)).rejects.toMatchObject({ status: 401 });
}

test('three requests survive a restart and a 401, then replay in order after sign-in', async () => {
  const testAccount = await restartTestAccount(await openAccountWithQueue());
  const { platform, runtime, account } = testAccount;
  await expireSession(testAccount);
  await startSession(runtime, platform.server.accounts.signIn(account.store.getState().user));

  await sendQueuedRequests(getOpenAccount(runtime));

  expect(listOfferedDates(testAccount)).toEqual(DATES);
});

test('another account on the phone sends none of the queued requests', async () => {
  const testAccount = await openAccountWithQueue();
  const { platform, runtime, account } = testAccount;
  await expireSession(testAccount);
  await startSession(runtime, platform.server.accounts.signIn(platform.server.accounts.addUser()));

  await Promise.all([sendQueuedRequests(getOpenAccount(runtime)), sendQueuedRequests(account)]);

  expect(listOfferedDates(testAccount)).toEqual([]);
});

test('the third request applies when the second gets 422', async () => {
  const testAccount = await openAccountWithQueue(['2026-03-10', PAST_DATE, '2026-03-12']);

  await sendQueuedRequests(testAccount.account);

  expect(listOfferedDates(testAccount)).toEqual(['2026-03-10', '2026-03-12']);
});

test('a refused request keeps its reason after a restart', async () => {
  const testAccount = await openAccountWithQueue([PAST_DATE]);
  await sendQueuedRequests(testAccount.account);

  const { account } = await restartTestAccount(testAccount);

  expect(listRequests(account).map(getFailureMessage)).toEqual(['This day has passed, so the offer has expired.']);
});

test.each([408, 429, 500, 503])('status %i leaves the request and those after it pending', async (status) => {
  const { platform, account } = await openAccountWithQueue();
  platform.server.overrideRoute('POST', '/swaps', () => {
    throw new HttpError(status, 'unavailable', 'Try again');
  });

  await expect(sendQueuedRequests(account)).rejects.toMatchObject({ status });

  expect(countUnsentRequests(account)).toBe(3);
});

test('the page of a Wi-Fi portal does not count as delivery', async () => {
  const { platform, account } = await openAccountWithQueue();
  platform.server.overrideRoute('POST', '/swaps', () => new Response('<html>Sign in to the network</html>'));

  await expect(sendQueuedRequests(account)).rejects.toThrow('Invalid response body');

  expect(countUnsentRequests(account)).toBe(3);
});

describe('a lost response and five replays', () => {
  async function replayAfterLostResponses() {
    let testAccount = await openAccountWithQueue(['2026-03-10']);
    const { network } = testAccount.platform;
    const deliver = network.fetch;
    const fetchSpy = jest.spyOn(network, 'fetch');
    for (let attempt = 0; attempt < 5; attempt++) {
      fetchSpy.mockImplementationOnce((url, init) => deliver(url, init).then(() => Promise.reject(new Error('Lost'))));
      await expect(sendQueuedRequests(testAccount.account)).rejects.toThrow('Lost');
      testAccount = await restartTestAccount(testAccount);
    }
    await sendQueuedRequests(testAccount.account);
    return { testAccount, attempts: fetchSpy.mock.calls.map(([, { headers, body }]) => ({ headers, body })) };
  }

  test('make one offer', async () => {
    const { testAccount } = await replayAfterLostResponses();

    expect(listOfferedDates(testAccount)).toEqual(['2026-03-10']);
    expect(listRequests(testAccount.account, 'sent')).toHaveLength(1);
  });

  test('carry the same idempotency key and body', async () => {
    const { attempts } = await replayAfterLostResponses();

    expect(attempts[0]?.headers).toHaveProperty('Idempotency-Key');
    expect(attempts).toEqual(Array(6).fill(attempts[0]));
  });
});

test('simultaneous runs send each request once', async () => {
  const { platform, account } = await openAccountWithQueue();

  await Promise.all([sendQueuedRequests(account), sendQueuedRequests(account)]);

  expect(platform.server.requests).toHaveLength(3);
});

describe('startRequestSender', () => {
  async function startWithFailingServer() {
    const testAccount = await openAccountWithQueue();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    testAccount.platform.server.switches.isOffline = true;
    const fetchSpy = jest.spyOn(testAccount.platform.network, 'fetch');
    return { testAccount, fetchSpy, stopSender: startRequestSender(testAccount.account) };
  }

  test('delivers the queue once the server is back', async () => {
    const { testAccount, stopSender } = await startWithFailingServer();
    await jest.advanceTimersByTimeAsync(10_000);

    testAccount.platform.server.switches.isOffline = false;
    await jest.advanceTimersByTimeAsync(90_000);

    expect(listOfferedDates(testAccount)).toEqual(DATES);
    stopSender();
  });

  test('doubles the delay between attempts', async () => {
    const { fetchSpy, stopSender } = await startWithFailingServer();

    // With the longest jitter, the retries follow after 1.5, 3, 6 and 12 seconds. With none, the fifth is at 31.
    await jest.advanceTimersByTimeAsync(30_000);

    expect(fetchSpy).toHaveBeenCalledTimes(5);
    stopSender();
  });

  test('makes no attempt after it is stopped', async () => {
    const { fetchSpy, stopSender } = await startWithFailingServer();

    stopSender();
    await jest.advanceTimersByTimeAsync(90_000);

    expect(fetchSpy).toHaveBeenCalledTimes(1);
  });
});
