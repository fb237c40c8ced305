import BackgroundFetch from 'react-native-background-fetch';

const MINIMUM_INTERVAL_MINUTES = 240;

/** Runs `task` when the system allows, which can be never. On Android that includes after termination and reboot. */
export function registerBackgroundFetch(task: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      await task();
    } catch (error) {
      console.warn(`Background fetch "${taskId}" failed`, error);
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  BackgroundFetch.configure(
    { minimumFetchInterval: MINIMUM_INTERVAL_MINUTES, stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
    (taskId) => void runTask(taskId),
    (taskId) => BackgroundFetch.finish(taskId),
  ).catch((error: unknown) => console.warn('Background fetch is unavailable', error));
}
