import '../support/notifee-native-module';

import notifee, { EventType } from '@notifee/react-native';

import { createNotificationEvents } from '../../../../src/platform/native/notifications/notification-events';

const DATA = { kind: 'alarm', date: '2026-03-05', title: '101', body: 'Harbour' };
const NATIVE_NOTIFICATION = { id: 'alarm-1', data: DATA };
const NOTIFICATION = { id: 'alarm-1', ...DATA };

const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
const cancelDisplayedNotification = jest.spyOn(notifee, 'cancelDisplayedNotification');
const getInitialNotification = jest.spyOn(notifee, 'getInitialNotification');

function startListening() {
  const events = createNotificationEvents();
  const backgroundHandler = jest.fn();
  events.registerBackgroundHandler(backgroundHandler);
  return { events, backgroundHandler };
}

async function emitEvent(registration: jest.SpyInstance, type: EventType, actionId = 'default') {
  registration.mock.calls[0][0]({ type, detail: { notification: NATIVE_NOTIFICATION, pressAction: { id: actionId } } });
  await new Promise(setImmediate);
}

beforeEach(() => {
  jest.clearAllMocks();
  getInitialNotification.mockResolvedValue(null);
});

test.each([
  ['snooze', 'snoozed'],
  ['stop', 'stopped'],
])('the %s action silences the alarm and reports %s', async (actionId, type) => {
  const { backgroundHandler } = startListening();

  await emitEvent(onBackgroundEvent, EventType.ACTION_PRESS, actionId);

  expect(cancelDisplayedNotification).toHaveBeenCalledWith('alarm-1');
  expect(backgroundHandler).toHaveBeenCalledWith({ type, notification: NOTIFICATION });
});

test('a delivery is reported and keeps ringing', async () => {
  const { backgroundHandler } = startListening();

  await emitEvent(onBackgroundEvent, EventType.DELIVERED);

  expect(backgroundHandler).toHaveBeenCalledWith({ type: 'delivered', notification: NOTIFICATION });
  expect(cancelDisplayedNotification).not.toHaveBeenCalled();
});

test('a foreground event goes to the subscriber only', async () => {
  const { events, backgroundHandler } = startListening();
  const listener = jest.fn();
  events.subscribe(listener);

  await emitEvent(onForegroundEvent, EventType.ACTION_PRESS, 'snooze');

  expect(listener).toHaveBeenCalledWith({ type: 'snoozed', notification: NOTIFICATION });
  expect(backgroundHandler).not.toHaveBeenCalled();
});

test('a foreground snooze without a subscriber goes to the background handler', async () => {
  const { backgroundHandler } = startListening();

  await emitEvent(onForegroundEvent, EventType.ACTION_PRESS, 'snooze');

  expect(backgroundHandler).toHaveBeenCalledWith({ type: 'snoozed', notification: NOTIFICATION });
});

test('a tap while the app is in the background reaches the subscriber', async () => {
  const { events } = startListening();
  const listener = jest.fn();
  events.subscribe(listener);
  await events.getLaunchEvent();

  await emitEvent(onBackgroundEvent, EventType.PRESS);

  expect(listener).toHaveBeenCalledWith({ type: 'pressed', notification: NOTIFICATION });
});

test('a tap before any subscriber becomes the launch event', async () => {
  const { events } = startListening();

  await emitEvent(onForegroundEvent, EventType.PRESS);

  expect(await events.getLaunchEvent()).toEqual({ type: 'pressed', notification: NOTIFICATION });
});

test('a tap during launch becomes the launch event even when there is a subscriber', async () => {
  const { events } = startListening();
  events.subscribe(jest.fn());

  await emitEvent(onForegroundEvent, EventType.PRESS);

  expect(await events.getLaunchEvent()).toEqual({ type: 'pressed', notification: NOTIFICATION });
});

test('the initial notification is reported once', async () => {
  const { events } = startListening();
  getInitialNotification.mockResolvedValue({ notification: NATIVE_NOTIFICATION, pressAction: { id: 'default' } });

  const launchEvents = [await events.getLaunchEvent(), await events.getLaunchEvent()];

  expect(launchEvents).toEqual([{ type: 'pressed', notification: NOTIFICATION }, null]);
});

test('creating a trigger is not reported, so synchronisation cannot loop', async () => {
  const { backgroundHandler } = startListening();

  await emitEvent(onBackgroundEvent, EventType.TRIGGER_NOTIFICATION_CREATED);

  expect(backgroundHandler).not.toHaveBeenCalled();
});
