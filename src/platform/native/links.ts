import { AppState, Linking, Platform } from 'react-native';

import type { Links } from '../links';
import { iosModules } from './ios-modules';

/** On iOS the URL arrives with the scene, after React Native has read the launch options that `Linking` uses. */
async function consumeIosLaunchUrl(): Promise<string | null> {
  return (await iosModules.TurnoutLaunchUrl.consumeUrl()) ?? null;
}

/** `Linking` repeats the URL until MainActivity stops and clears it. After that, a URL belongs to a new activity. */
function createAndroidLaunchUrlReader(): Links['getLaunchUrl'] {
  let isConsumed = false;
  AppState.addEventListener('change', (state) => {
    if (state === 'background') isConsumed = false;
  });

  return async () => {
    if (isConsumed) return null;
    isConsumed = true;
    return (await Linking.getInitialURL()) ?? null;
  };
}

export function createLinks(): Links {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: () => Linking.openSettings(),
    getLaunchUrl: Platform.OS === 'ios' ? consumeIosLaunchUrl : createAndroidLaunchUrlReader(),
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
