import { NetworkError } from '../../src/api/errors';
import { retryWithBackoff } from '../../src/services/backoff';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const error = new NetworkError('No response');

test('stops after the first success', async () => {
  const operation = jest.fn().mockRejectedValueOnce(error).mockResolvedValue(undefined);

  void retryWithBackoff(operation, new AbortController().signal);
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(2);
});

test('stops after five attempts', async () => {
  const operation = jest.fn().mockRejectedValue(error);

  void retryWithBackoff(operation, new AbortController().signal);
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(5);
});

test('stops when the signal is aborted during a delay', async () => {
  const operation = jest.fn().mockRejectedValue(error);
  const controller = new AbortController();
  void retryWithBackoff(operation, controller.signal);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(1);
});
