import { Linking, Platform } from 'react-native';

import type { Links } from '../links';
import { iosModules } from './ios-modules';

/** On iOS the URL arrives with the scene, after React Native has read the launch options that `Linking` uses. */
async function getLaunchUrl(): Promise<string | null> {
  const url = await (Platform.OS === 'ios' ? iosModules.TurnoutLaunchUrl.consumeUrl() : Linking.getInitialURL());
  return url ?? null;
}

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
  getLaunchUrl,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
