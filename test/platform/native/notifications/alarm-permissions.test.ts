import '../support/notifee-native-module';

import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import {
  getPermissionStatus,
  openSystemSettings,
  requestPermission,
} from '../../../../src/platform/native/notifications/alarm-permissions';
import { storedValues } from '../support/async-storage-mock';
import { describePlatform } from '../support/platform';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('../support/async-storage-mock'));

function mockSystem({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = 1,
  sound = 1,
  importance = AndroidImportance.HIGH,
  isBatteryOptimized = false,
} = {}) {
  const settings = { authorizationStatus, android: { alarm }, ios: { sound } };
  Object.assign(notifee, {
    getNotificationSettings: async () => settings,
    requestPermission: jest.fn(async () => settings),
    getChannel: async () => ({ importance, blocked: importance === AndroidImportance.NONE }),
    isBatteryOptimizationEnabled: async () => isBatteryOptimized,
  });
}

beforeEach(() => storedValues.clear());

test('a phone that allows everything reports no obstacle', async () => {
  mockSystem();

  expect(await getPermissionStatus()).toEqual({
    notifications: 'granted',
    isExactAlarmAllowed: true,
    isAlarmChannelBlocked: false,
    isBatteryOptimized: false,
    isSubjectToSilentSwitch: Platform.OS === 'ios',
  });
});

test('a refused prompt is reported as denied', async () => {
  mockSystem({ authorizationStatus: AuthorizationStatus.DENIED });

  await requestPermission();

  expect(notifee.requestPermission).toHaveBeenCalledWith({ alert: true, sound: true, badge: false });
  expect(await getPermissionStatus()).toMatchObject({ notifications: 'denied' });
});

describePlatform('android', () => {
  test.each([
    [33, 'undetermined'],
    [32, 'denied'],
  ])('disabled notifications before any prompt on API level %i are %s', async (apiLevel, notifications) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    mockSystem({ authorizationStatus: AuthorizationStatus.DENIED });

    expect(await getPermissionStatus()).toMatchObject({ notifications });
  });

  test.each([
    [{ alarm: 0 }, { isExactAlarmAllowed: false }],
    [{ importance: AndroidImportance.NONE }, { isAlarmChannelBlocked: true }],
    [{ importance: AndroidImportance.LOW }, { isAlarmChannelBlocked: true }],
    [{ isBatteryOptimized: true }, { isBatteryOptimized: true }],
  ])('the system state %j is reported as %j', async (system, expectedStatus) => {
    mockSystem(system);

    expect(await getPermissionStatus()).toMatchObject(expectedStatus);
  });

  test.each([
    ['notifications', 'openNotificationSettings', []],
    ['alarm-channel', 'openNotificationSettings', ['alarms-v1']],
    ['exact-alarms', 'openAlarmPermissionSettings', []],
    ['battery-optimization', 'openBatteryOptimizationSettings', []],
  ] as const)('the %s page opens through %s', async (page, methodName, expectedArguments) => {
    const open = jest.spyOn(notifee, methodName).mockResolvedValue();

    await openSystemSettings(page);

    expect(open).toHaveBeenLastCalledWith(...expectedArguments);
  });
});

describePlatform('ios', () => {
  test('sounds switched off count as a blocked alarm', async () => {
    mockSystem({ sound: 0 });

    expect(await getPermissionStatus()).toMatchObject({ isAlarmChannelBlocked: true });
  });

  test("a settings link opens the app's own page", async () => {
    await openSystemSettings('notifications');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
