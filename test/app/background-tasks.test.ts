import { handleNotificationEvent, runBackgroundFetch } from '../../src/app/background-tasks';
import { createAppRuntime } from '../../src/app/create-app-runtime';
import type { NotificationEvent } from '../../src/platform/scheduler';
import { waitForSession } from '../../src/state/runtime';
import { endSession } from '../../src/state/session-actions';
import { createDailyShifts } from '../factories/shifts';
import { createFakePlatform } from '../fakes/create-fake-platform';
import { deliverAt, findPending } from '../support/notifications';
import { closeAfterTest, openTestAccount, stopRuntime, type TestAccountOptions } from '../support/open-test-account';

/** Starts a process without screens, as the system does for a background event. */
async function startBackgroundProcess(options: TestAccountOptions = {}) {
  const { platform, runtime: previousRuntime } = await openTestAccount(options);
  await stopRuntime(previousRuntime);
  const runtime = closeAfterTest(createAppRuntime(platform));
  await runBackgroundFetch(runtime);
  return { platform, runtime };
}

function createAlarmEvent(type: NotificationEvent['type']): NotificationEvent {
  return { type, notification: { id: 'alarm-2026-03-05', kind: 'alarm', date: '2026-03-05', title: '304', body: '' } };
}

/** The fake adapters resolve in microtasks, so their work has ended by the next turn of the event loop. */
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

test('a background fetch extends the alarms to 60 days from then', async () => {
  const { platform, runtime } = await startBackgroundProcess();
  deliverAt(platform, '2026-03-06T12:00Z');

  await runBackgroundFetch(runtime);

  expect(await findPending(platform, 'alarm-2026-05-04')).toBeDefined();
});

test('an alarm delivery schedules the next alarm that did not fit', async () => {
  const { platform, runtime } = await startBackgroundProcess(createDailyShifts(59));
  deliverAt(platform, '2026-03-05T06:00Z');

  await handleNotificationEvent(runtime, createAlarmEvent('delivered'));

  expect(await findPending(platform, 'alarm-2026-04-23')).toBeDefined();
});

test('a snooze rings 5 minutes later and survives a synchronisation', async () => {
  const { platform, runtime } = await startBackgroundProcess();
  deliverAt(platform, '2026-03-05T06:01Z');

  await handleNotificationEvent(runtime, createAlarmEvent('snoozed'));
  await runBackgroundFetch(runtime);

  expect(await findPending(platform, 'snooze-2026-03-05')).toMatchObject({
    kind: 'snooze',
    title: '304',
    fireAt: Date.parse('2026-03-05T06:06Z'),
  });
});

test('a snooze gets a slot when every slot is taken', async () => {
  const { platform, runtime } = await startBackgroundProcess(createDailyShifts(59));
  deliverAt(platform, '2026-03-05T06:00Z');
  await handleNotificationEvent(runtime, createAlarmEvent('delivered'));

  await handleNotificationEvent(runtime, createAlarmEvent('snoozed'));

  expect(await findPending(platform, 'snooze-2026-03-05')).toBeDefined();
  expect(await platform.scheduler.listPending()).toHaveLength(50);
});

test('stopping an alarm schedules no snooze', async () => {
  const { platform, runtime } = await startBackgroundProcess();

  await handleNotificationEvent(runtime, createAlarmEvent('stopped'));

  expect(await findPending(platform, 'snooze-2026-03-05')).toBeUndefined();
});

test('signing out cancels the notifications and clears the widgets', async () => {
  const { platform, runtime } = await startBackgroundProcess();

  await endSession(runtime);
  await flushPromises();

  expect(await platform.scheduler.listPending()).toEqual([]);
  expect(platform.widgetUpdater.getTimeline()).toMatchObject([{ today: { headline: 'Sign in' } }]);
});

test('a first launch without an account shows the signed-out widgets', async () => {
  const platform = createFakePlatform();

  await waitForSession(createAppRuntime(platform));
  await flushPromises();

  expect(platform.widgetUpdater.getTimeline()).toMatchObject([{ tomorrow: { headline: 'Sign in' } }]);
});

test("a snooze in a new process is labelled in the account's language", async () => {
  const { platform, runtime: previousRuntime } = await openTestAccount({ settings: { language: 'pt' } });
  await stopRuntime(previousRuntime);
  const { schedule, getLabels } = platform.scheduler;
  const stopLabelsById = new Map<string, string | undefined>();
  jest.spyOn(platform.scheduler, 'schedule').mockImplementation((id, ...parameters) => {
    stopLabelsById.set(id, getLabels()?.stop);
    return schedule(id, ...parameters);
  });

  await handleNotificationEvent(closeAfterTest(createAppRuntime(platform)), createAlarmEvent('snoozed'));

  expect(stopLabelsById.get('snooze-2026-03-05')).toBe('Parar');
});
