import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type DeepLink, parseDeepLink } from '../domain/deep-link';
import type { Platform } from '../platform/platform';
import { usePlatform } from '../platform/platform-context';
import type { NotificationEvent } from '../platform/scheduler';
import { reportError } from '../services/report-error';
import type { RootStackParamList } from '../shared/navigation/routes';

type Navigation = NavigationContainerRef<RootStackParamList>;

type DeepLinkState = { link: DeepLink | null };

/** Holds the latest link until a navigator can open it. */
export type DeepLinkStore = StoreApi<DeepLinkState>;

/** Receives the link that a widget, a URL or a tapped notification names, after a cold or a warm start. */
export function useDeepLinkStore(): DeepLinkStore {
  const platform = usePlatform();
  const [store] = useState(() => createStore<DeepLinkState>(() => ({ link: null })));

  useEffect(() => {
    function storeLink(link: DeepLink | null): void {
      if (link !== null) store.setState({ link });
    }

    readLaunchLink(platform).then(storeLink, reportError);
    const unsubscribeFromUrls = platform.links.subscribe((url) => storeLink(parseDeepLink(url)));
    const unsubscribeFromTaps = platform.scheduler.subscribe((event) => storeLink(getTapLink(event)));
    return () => {
      unsubscribeFromUrls();
      unsubscribeFromTaps();
    };
  }, [platform, store]);

  return store;
}

/** Opens each link of `store`, including one that arrived while the account was opening or signed out. */
export function useDeepLinks(store: DeepLinkStore, navigation: Navigation, isReady: boolean): void {
  useEffect(() => {
    if (!isReady) return;

    function openStoredLink(): void {
      const { link } = store.getState();
      if (link === null) return;
      store.setState({ link: null });
      openLink(navigation, link);
    }

    openStoredLink();
    return store.subscribe(openStoredLink);
  }, [store, navigation, isReady]);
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

function openLink(navigation: Navigation, link: DeepLink): void {
  switch (link.screen) {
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
