import BackgroundFetch from 'react-native-background-fetch';

import { registerBackgroundFetch } from '../../../src/platform/native/background-fetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

function runHeadlessTask(event: { taskId: string; timeout: boolean }) {
  return jest.mocked(BackgroundFetch.registerHeadlessTask).mock.calls[0][0](event);
}

beforeEach(() => jest.clearAllMocks());

test('the fetch continues after termination and reboot', () => {
  registerBackgroundFetch(jest.fn());

  expect(BackgroundFetch.configure).toHaveBeenCalledWith(
    { minimumFetchInterval: 240, stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
    expect.any(Function),
    expect.any(Function),
  );
});

test('a failing task still tells the system that it finished', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  registerBackgroundFetch(jest.fn().mockRejectedValue(new Error('offline')));

  await runHeadlessTask({ taskId: 'fetch', timeout: false });

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a timeout finishes without running the task again', async () => {
  const task = jest.fn();
  registerBackgroundFetch(task);

  await runHeadlessTask({ taskId: 'fetch', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
