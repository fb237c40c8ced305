import { NativeModules } from 'react-native';

// Only the native module is replaced, so Notifee's own validators check every option. Import this before Notifee.
export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelDisplayedNotification: jest.fn(async () => {}),
  cancelTriggerNotification: jest.fn(async () => {}),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  createChannels: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  setNotificationCategories: jest.fn(async () => {}),
};

NativeModules.NotifeeApiModule = notifeeNativeModule;
