import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { type DeepLink, parseDeepLink } from '../domain/deep-link';
import type { Platform } from '../platform/platform';
import { usePlatform } from '../platform/platform-context';
import type { NotificationEvent } from '../platform/scheduler';
import { reportError } from '../services/report-error';
import type { RootStackParamList } from '../shared/navigation/routes';

type Navigation = NavigationContainerRef<RootStackParamList>;

/** Opens the screen that a widget, a URL or a tapped notification names, after a cold or a warm start. */
export function useDeepLinks(navigation: Navigation, isReady: boolean): void {
  const platform = usePlatform();

  useEffect(() => {
    if (!isReady) return;
    readLaunchLink(platform).then((link) => openLink(navigation, link), reportError);

    const unsubscribeFromUrls = platform.links.subscribe((url) => openLink(navigation, parseDeepLink(url)));
    const unsubscribeFromTaps = platform.scheduler.subscribe((event) => openLink(navigation, getTapLink(event)));
    return () => {
      unsubscribeFromUrls();
      unsubscribeFromTaps();
    };
  }, [platform, navigation, isReady]);
}

async function readLaunchLink({ links, scheduler }: Platform): Promise<DeepLink | null> {
  const [url, event] = await Promise.all([links.getLaunchUrl(), scheduler.getLaunchEvent()]);
  if (event !== null) return getTapLink(event);
  return url === null ? null : parseDeepLink(url);
}

function getTapLink({ type, notification }: NotificationEvent): DeepLink | null {
  if (type !== 'pressed') return null;
  if (notification.kind === 'swap') return { screen: 'swaps' };
  return notification.date === null ? { screen: 'calendar' } : { screen: 'day', date: notification.date };
}

function openLink(navigation: Navigation, link: DeepLink | null): void {
  switch (link?.screen) {
    case 'day':
      return navigation.navigate('DayDetail', { date: link.date });
    case 'swaps':
      return navigation.navigate('Swaps');
    case 'alarms':
      return navigation.navigate('Tabs', { screen: 'Alarms' }, { pop: true });
    case 'calendar':
      return navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true });
  }
}
