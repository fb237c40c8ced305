import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { AlarmPermissionStatus, SystemSettingsPage } from '../../scheduler';
import { adapterStore } from '../key-value-store';
import { ALARM_CHANNEL_ID } from './identifiers';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';
const FIRST_API_LEVEL_WITH_PROMPT = 33;

const ANDROID_SETTINGS_OPENERS: Record<SystemSettingsPage, () => Promise<void>> = {
  notifications: () => notifee.openNotificationSettings(),
  'exact-alarms': () => notifee.openAlarmPermissionSettings(),
  'alarm-channel': () => notifee.openNotificationSettings(ALARM_CHANNEL_ID),
  'battery-optimization': () => notifee.openBatteryOptimizationSettings(),
  sound: () => Linking.sendIntent('android.settings.SOUND_SETTINGS'),
};

/** Android reports a permission that was never requested as denied. */
async function isAndroidPromptPending(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < FIRST_API_LEVEL_WITH_PROMPT) return false;
  return (await adapterStore.getItem(HAS_PROMPTED_KEY)) === null;
}

async function getNotificationPermission({
  authorizationStatus,
}: NotificationSettings): Promise<AlarmPermissionStatus['notifications']> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
}

/** An alarm that shows without sound wakes nobody, so a silenced channel counts as blocked. */
async function isAlarmSilenced(settings: NotificationSettings): Promise<boolean> {
  if (Platform.OS === 'ios') return settings.ios.sound === IOSNotificationSetting.DISABLED;
  const channel = await notifee.getChannel(ALARM_CHANNEL_ID);
  if (!channel) return false;
  return channel.blocked || (channel.importance ?? AndroidImportance.HIGH) < AndroidImportance.DEFAULT;
}

export async function getPermissionStatus(): Promise<AlarmPermissionStatus> {
  const settings = await notifee.getNotificationSettings();
  const notifications = await getNotificationPermission(settings);
  return {
    notifications,
    isExactAlarmAllowed: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    isAlarmChannelBlocked: notifications === 'granted' && (await isAlarmSilenced(settings)),
    isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
    isSubjectToSilentSwitch: Platform.OS === 'ios',
  };
}

export async function requestPermission(): Promise<void> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false });
  await adapterStore.setItem(HAS_PROMPTED_KEY, 'true');
}

/** iOS offers no public link to any page but the app's own. */
export function openSystemSettings(page: SystemSettingsPage): Promise<void> {
  return Platform.OS === 'android' ? ANDROID_SETTINGS_OPENERS[page]() : Linking.openSettings();
}
