import { Platform } from 'react-native';

/** The value for the Jest project that is running. */
export function selectByPlatform<Value>(values: { ios: Value; android: Value }): Value {
  return Platform.OS === 'ios' ? values.ios : values.android;
}

/** Defines tests only in the Jest project of `platformName`. */
export function describePlatform(platformName: 'ios' | 'android', defineTests: () => void): void {
  if (Platform.OS === platformName) describe(`on ${platformName}`, defineTests);
}

export const DATA_DIRECTORY = selectByPlatform({ ios: '/Library/turnout', android: '/files/turnout' });
