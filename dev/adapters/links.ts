import type { Links } from '../../src/platform/links';
import { createEmitter } from './emitter';
import type { PhoneStore } from './phone-store';

export type FakeLinks = Links & {
  /** Delivers a `turnout://` URL to the running app, as a widget tap does. */
  receiveUrl(url: string): void;
  setLaunchUrl(url: string | null): void;
  getOpenedUrls(): string[];
  /** "app" for `openAppSettings`, and the page for `Scheduler.openSystemSettings`. */
  getOpenedSettingsPages(): string[];
};

export function recordSettingsPage(store: PhoneStore, page: string): void {
  store.setState(({ openedSettingsPages }) => ({ openedSettingsPages: [...openedSettingsPages, page] }));
}

export function createFakeLinks(store: PhoneStore): FakeLinks {
  const incomingUrls = createEmitter<string>();
  let launchUrl: string | null = null;

  return {
    openUrl: async (url) => store.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] })),
    openAppSettings: async () => recordSettingsPage(store, 'app'),
    async getLaunchUrl() {
      const url = launchUrl;
      launchUrl = null;
      return url;
    },
    subscribe: incomingUrls.subscribe,
    receiveUrl: incomingUrls.emit,
    setLaunchUrl(url) {
      launchUrl = url;
    },
    getOpenedUrls: () => store.getState().openedUrls,
    getOpenedSettingsPages: () => store.getState().openedSettingsPages,
  };
}
