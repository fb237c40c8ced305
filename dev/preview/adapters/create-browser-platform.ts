import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { createSimulatedPlatform, type SimulatedPlatform } from '../../adapters/create-simulated-platform';
import type { DiskEntry } from '../../adapters/disk';
import { createPhoneState, type PhoneState } from '../../adapters/phone-store';
import type { OpenEngineDatabase } from '../../adapters/sql-engine';
import { PHONE_STATE_KEY } from '../preview';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileDialogs, getObjectUrl } from './file-dialogs';
import { loadIndexedDbMap } from './indexed-db-map';
import { createBrowserTransport } from './transport';

const DELIVERY_INTERVAL_MS = 250;
const MAX_PRELOADED_BYTE_COUNT = 32_000;

/** A launch reads every entry, but of a Blob only the handle. */
function encodeDiskEntry(entry: DiskEntry): DiskEntry {
  return ArrayBuffer.isView(entry) && entry.length > MAX_PRELOADED_BYTE_COUNT ? new Blob([entry]) : entry;
}

function createInitialState(): PhoneState {
  const state = createPhoneState({ languageTags: [...navigator.languages] });
  return { ...state, alarmPermissions: { ...state.alarmPermissions, notifications: 'undetermined' } };
}

const SYSTEM_SETTING_KEYS = ['clock', 'timeZone', 'alarmPermissions', 'calendarPermission'] as const;

/** A listener that reacts to transitions, such as TanStack Query's focus manager, needs both states. */
function emitBackgroundAndForeground(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

/** On a phone these settings change outside the app, which then returns to the foreground. */
function emitForegroundOnSettingChange({ phoneStore, scheduler }: SimulatedPlatform): void {
  phoneStore.subscribe((state, previousState) => {
    if (SYSTEM_SETTING_KEYS.every((key) => JSON.stringify(state[key]) === JSON.stringify(previousState[key]))) return;
    scheduler.deliverDueNotifications();
    emitBackgroundAndForeground();
  });
}

export async function createBrowserPlatform(openDatabase: OpenEngineDatabase): Promise<SimulatedPlatform> {
  const [files, items] = await Promise.all([
    loadIndexedDbMap('files', encodeDiskEntry),
    loadIndexedDbMap<string>('items'),
  ]);

  const platform = createSimulatedPlatform({
    store: createStore<PhoneState>()(persist(createInitialState, { name: PHONE_STATE_KEY })),
    files,
    items,
    dateTimePicker: { presentation: 'inline', Component: BrowserDateTimePicker },
    dialogs: browserFileDialogs,
    createTransport: createBrowserTransport,
    createUri: (path, content) => (content ? getObjectUrl(content) : `file:///${path}`),
    openDatabase,
  });

  if (!navigator.onLine) platform.network.setOnline(false);
  window.addEventListener('online', () => platform.network.setOnline(true));
  window.addEventListener('offline', () => platform.network.setOnline(false));
  setInterval(platform.scheduler.deliverDueNotifications, DELIVERY_INTERVAL_MS);
  emitForegroundOnSettingChange(platform);
  return platform;
}
