import '../support/notifee-native-module';

import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';

import { createScheduler } from '../../../../src/platform/native/notifications/scheduler';
import { describePlatform, selectByPlatform } from '../support/platform';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('../support/async-storage-mock'));

const NOW = Date.parse('2026-03-04T09:41:00Z');
const FIRE_AT = Date.parse('2026-03-05T05:15:00Z');
const LABELS = { stop: 'Parar', snooze: 'Adiar', alarmChannel: 'Alarmes', noticeChannel: 'Avisos' };
const ALARM = { kind: 'alarm', date: '2026-03-05', body: 'Harbour' } as const;
const REMINDER = { kind: 'reminder', date: null, body: 'Open the app' } as const;
const ALARM_FIELDS = { id: 'alarm-1', title: '101', body: 'Harbour', data: { ...ALARM, title: '101' } };

const createTriggerNotification = jest.spyOn(notifee, 'createTriggerNotification');
const displayNotification = jest.spyOn(notifee, 'displayNotification');
const cancelTriggerNotification = jest.spyOn(notifee, 'cancelTriggerNotification');
const cancelDisplayedNotification = jest.spyOn(notifee, 'cancelDisplayedNotification');

async function createConfiguredScheduler() {
  const scheduler = createScheduler();
  await scheduler.configure(LABELS);
  return scheduler;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

describePlatform('android', () => {
  test('an alarm is an exact, looping alarm clock with Snooze and Stop', async () => {
    const scheduler = await createConfiguredScheduler();

    await scheduler.schedule('alarm-1', FIRE_AT, '101', ALARM);

    expect(createTriggerNotification).toHaveBeenCalledWith(
      {
        ...ALARM_FIELDS,
        android: {
          channelId: 'alarms-v1',
          category: 'alarm',
          visibility: 1,
          importance: AndroidImportance.HIGH,
          smallIcon: 'ic_notification',
          color: '#007A74',
          pressAction: { id: 'default' },
          autoCancel: true,
          sound: 'alarm',
          loopSound: true,
          ongoing: true,
          lightUpScreen: true,
          timeoutAfter: 900_000,
          actions: [
            { title: 'Adiar', pressAction: { id: 'snooze' } },
            { title: 'Parar', pressAction: { id: 'stop' } },
          ],
        },
      },
      { type: TriggerType.TIMESTAMP, timestamp: FIRE_AT, alarmManager: { type: AlarmType.SET_ALARM_CLOCK } },
    );
  });

  test('a reminder sounds once and is not an alarm clock', async () => {
    const scheduler = await createConfiguredScheduler();

    await scheduler.schedule('reminder', FIRE_AT, 'Turnout', REMINDER);

    const [notification, trigger] = createTriggerNotification.mock.calls[0];
    expect(notification.android).toMatchObject({ channelId: 'notices-v1', sound: 'default' });
    expect(notification.android).not.toHaveProperty('loopSound');
    expect(trigger).toMatchObject({ alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } });
  });

  test('markup in a place name is shown as text', async () => {
    const scheduler = await createConfiguredScheduler();

    await scheduler.schedule('alarm-1', FIRE_AT, '<b>101', { ...ALARM, body: 'Yard & shed' });

    expect(createTriggerNotification.mock.calls[0][0]).toMatchObject({ title: '&lt;b>101', body: 'Yard &amp; shed' });
  });

  test('configure names both channels', async () => {
    const createChannels = jest.spyOn(notifee, 'createChannels');

    await createConfiguredScheduler();

    expect(createChannels).toHaveBeenCalledWith([
      { id: 'alarms-v1', name: 'Alarmes', importance: AndroidImportance.HIGH, sound: 'alarm' },
      { id: 'notices-v1', name: 'Avisos', importance: AndroidImportance.HIGH, sound: 'default' },
    ]);
  });
});

describePlatform('ios', () => {
  test('an alarm is time-sensitive and plays the bundled sound', async () => {
    const scheduler = await createConfiguredScheduler();

    await scheduler.schedule('alarm-1', FIRE_AT, '101', ALARM);

    expect(createTriggerNotification).toHaveBeenCalledWith(
      { ...ALARM_FIELDS, ios: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive', categoryId: 'alarm' } },
      expect.objectContaining({ type: TriggerType.TIMESTAMP, timestamp: FIRE_AT }),
    );
  });

  test('a reminder plays the default sound', async () => {
    const scheduler = await createConfiguredScheduler();

    await scheduler.schedule('reminder', FIRE_AT, 'Turnout', REMINDER);

    expect(createTriggerNotification.mock.calls[0][0].ios).toEqual({ sound: 'default' });
  });

  test('configure registers the Snooze and Stop actions', async () => {
    const setNotificationCategories = jest.spyOn(notifee, 'setNotificationCategories');

    await createConfiguredScheduler();

    const actions = [
      { id: 'snooze', title: 'Adiar' },
      { id: 'stop', title: 'Parar' },
    ];
    expect(setNotificationCategories).toHaveBeenCalledWith([{ id: 'alarm', actions }]);
  });
});

test('a fire time that is not in the future replaces the trigger with a displayed notification', async () => {
  const scheduler = await createConfiguredScheduler();

  await scheduler.schedule('warning-1', NOW, 'Short rest', { kind: 'warning', date: '2026-03-04', body: '' });

  expect(cancelTriggerNotification).toHaveBeenCalledWith('warning-1');
  expect(displayNotification).toHaveBeenCalledWith(expect.objectContaining({ id: 'warning-1', title: 'Short rest' }));
  expect(createTriggerNotification).not.toHaveBeenCalled();
});

test('an unchanged alarm is created again, as it must be after a force-stop', async () => {
  const scheduler = await createConfiguredScheduler();
  await scheduler.schedule('alarm-1', FIRE_AT, '101', ALARM);

  await scheduler.schedule('alarm-1', FIRE_AT, '101', ALARM);

  expect(createTriggerNotification).toHaveBeenCalledTimes(2);
});

test('cancel leaves a ringing alarm ringing', async () => {
  await createScheduler().cancel('alarm-1');

  expect(cancelTriggerNotification).toHaveBeenCalledWith('alarm-1');
  expect(cancelDisplayedNotification).not.toHaveBeenCalled();
});

test('listPending returns what was scheduled and omits foreign notifications', async () => {
  const scheduler = await createConfiguredScheduler();
  await scheduler.schedule('reminder', FIRE_AT, 'A & B', REMINDER);
  const [notification, trigger] = createTriggerNotification.mock.calls[0];
  jest.spyOn(notifee, 'getTriggerNotifications').mockResolvedValue([
    { notification, trigger },
    { notification: { id: 'other' }, trigger },
  ]);

  const pending = await scheduler.listPending();

  expect(pending).toEqual([{ id: 'reminder', fireAt: FIRE_AT, title: 'A & B', ...REMINDER }]);
});

test('scheduling before configure is rejected', async () => {
  await expect(createScheduler().schedule('alarm-1', FIRE_AT, '101', ALARM)).rejects.toThrow('configure');
});

test("the pending limit is the platform's", () => {
  expect(createScheduler().pendingLimit).toBe(selectByPlatform({ ios: 64, android: 50 }));
});
