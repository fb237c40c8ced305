import initSqlJs from 'sql.js';
import { createStore } from 'zustand/vanilla';

import { createSimulatedPlatform } from '../../dev/adapters/create-simulated-platform';
import type { Bytes } from '../../dev/adapters/disk';
import { createPersistentMap } from '../../dev/adapters/persistent-map';
import { createPhoneState, type PhoneState } from '../../dev/adapters/phone-store';
import type { SharedFile } from '../../dev/adapters/pickers';
import { openSqlJsDatabase } from '../../dev/adapters/sql-engine';
import { createFakeServer, type FakeServer } from '../../dev/fake-server/create-fake-server';
import { fakeDateTimePicker } from './fake-date-time-picker';
import { createFakeTransport } from './fake-transport';
import { createRecordingScheduler } from './recording-scheduler';

export const DEFAULT_NOW = '2026-03-04T09:41:00Z';

export type FakePlatformOptions = Partial<PhoneState> & {
  /** Epoch milliseconds or an ISO 8601 instant, at which the clock is frozen. */
  now?: number | string;
  pendingLimit?: number;
  /** Pass another platform's server to simulate a second phone. */
  server?: FakeServer;
};

export type FakePlatform = ReturnType<typeof createFakePlatform>;

export function createFakePlatform(options: FakePlatformOptions = {}) {
  const { now = DEFAULT_NOW, pendingLimit, server: sharedServer, ...phoneState } = options;
  const server: FakeServer = sharedServer ?? createFakeServer({ now: () => platform.clock.now() });
  const queuedImages: Bytes[] = [];
  const queuedZipFiles: Bytes[] = [];
  const sharedFiles: SharedFile[] = [];

  const platform = createSimulatedPlatform({
    store: createStore(() => createPhoneState({ clock: { mode: 'frozen', time: +new Date(now) }, ...phoneState })),
    files: createPersistentMap(),
    items: createPersistentMap(),
    dateTimePicker: fakeDateTimePicker,
    dialogs: {
      pickImages: async () => queuedImages.splice(0),
      pickZipFiles: async () => queuedZipFiles.splice(0),
      shareFile: (file) => sharedFiles.push(file),
    },
    pendingLimit,
    createTransport: (disk) => createFakeTransport(server, disk),
    createUri: (path) => `file:///data/${path}`,
    openDatabase: async (content) => openSqlJsDatabase(await initSqlJs(), content),
  });

  return {
    ...platform,
    server,
    scheduler: createRecordingScheduler(platform.scheduler),
    imagePicker: { ...platform.imagePicker, queueImages: (...images: Bytes[]) => queuedImages.push(...images) },
    documents: { ...platform.documents, sharedFiles, queueZipFile: (bytes: Bytes) => queuedZipFiles.push(bytes) },
  };
}
