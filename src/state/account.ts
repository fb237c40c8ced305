import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient, type Credentials } from '../api/client';
import type { UserResponse } from '../api/generated/types.gen';
import { createPersistedQueryClient } from '../api/query-client';
import type { Platform } from '../platform/platform';
import {
  getAccountKeyPrefix,
  getDeviceDatabasePath,
  getPersonalDatabasePath,
  getPhotoDirectory,
  readDataDirectory,
} from '../storage/account-locations';
import { readBackupRecords } from '../storage/backup-records';
import { type Database, openDatabase } from '../storage/database';
import { DEVICE_MIGRATIONS } from '../storage/migrations/device';
import { PERSONAL_MIGRATIONS } from '../storage/migrations/personal';
import { loadPersonalData, PERSONAL_DATA_KEYS, type PersonalData } from '../storage/personal-data';
import { trackRevision } from '../storage/revision';
import { createSerialQueue, type SerialQueue } from '../storage/serial-queue';
import { readSettings, type Settings } from '../storage/settings';
import { type QueuedRequest, selectQueuedRequests } from '../storage/tables/queued-requests';
import { readTimetablePublication } from '../storage/timetable';
import { type AlarmStatus, createAlarmStatusStore } from './alarm-status';
import type { BackupState } from './backup-state';
import { type CalendarExportStatus, createCalendarExportStore } from './calendar-export-status';
import type { TimetableState } from './timetable-state';

export type AccountState = PersonalData & { user: UserResponse; settings: Settings };

/** One user's open data. Actions and services take it as their first argument. */
export type Account = {
  userId: string;
  platform: Platform;
  credentials: Credentials;
  api: ApiClient;
  queryClient: QueryClient;
  /** FileSystem path of the directory that holds the personal database and the photos. */
  dataDirectory: string;
  personalDatabase: Database;
  deviceDatabase: Database;
  store: StoreApi<AccountState>;
  /** Each write of personal data or settings updates `store` before the next one starts. Calls must not be nested. */
  enqueueWrite: SerialQueue;
  alarmStatusStore: StoreApi<AlarmStatus>;
  backupStore: StoreApi<BackupState>;
  calendarExportStore: StoreApi<CalendarExportStatus>;
  timetableStore: StoreApi<TimetableState>;
  /** Mirrors the request queue in the device database. */
  requestQueue: StoreApi<{ requests: readonly QueuedRequest[] }>;
  /** Aborted when the account closes. Long work checks it between steps. */
  signal: AbortSignal;
  close(): Promise<void>;
};

export async function openAccount(
  platform: Platform,
  user: UserResponse,
  sessionCredentials: Credentials,
): Promise<Account> {
  const { fileSystem, keyValueStore, network, sqlite } = platform;
  const dataDirectory = await readDataDirectory(keyValueStore, user.id);
  await fileSystem.createDirectory(getPhotoDirectory(dataDirectory));

  const [personalDatabase, deviceDatabase, settings, queryClient] = await Promise.all([
    openDatabase(sqlite, getPersonalDatabasePath(dataDirectory), PERSONAL_MIGRATIONS).then(trackRevision),
    openDatabase(sqlite, getDeviceDatabasePath(user.id), DEVICE_MIGRATIONS),
    readSettings(keyValueStore, user.id),
    createPersistedQueryClient(keyValueStore, getAccountKeyPrefix(user.id)),
  ]);
  const [personalData, requests, backupRecords, publication] = await Promise.all([
    loadPersonalData(personalDatabase, PERSONAL_DATA_KEYS),
    selectQueuedRequests(deviceDatabase),
    readBackupRecords(deviceDatabase),
    readTimetablePublication(deviceDatabase),
  ]);

  const enqueueWrite = createSerialQueue();
  const controller = new AbortController();
  const credentials = restrictCredentials(sessionCredentials, controller.signal);
  return {
    userId: user.id,
    platform,
    credentials,
    api: createApiClient(network, credentials),
    queryClient,
    dataDirectory,
    personalDatabase,
    deviceDatabase,
    store: createStore<AccountState>(() => ({ ...personalData, user, settings })),
    enqueueWrite,
    requestQueue: createStore<{ requests: readonly QueuedRequest[] }>(() => ({ requests })),
    alarmStatusStore: createAlarmStatusStore(),
    backupStore: createStore<BackupState>(() => ({ ...backupRecords, progress: null })),
    calendarExportStore: createCalendarExportStore(),
    timetableStore: createStore<TimetableState>(() => ({ publication, download: { status: 'idle' } })),
    signal: controller.signal,
    async close() {
      controller.abort();
      queryClient.clear();
      await enqueueWrite(() => Promise.all([personalDatabase.close(), deviceDatabase.close()]));
    },
  };
}

/** Keeps work that outlives its account from sending requests with the next account's token. */
function restrictCredentials(credentials: Credentials, signal: AbortSignal): Credentials {
  return {
    ...credentials,
    async getToken() {
      const token = await credentials.getToken();
      if (signal.aborted) throw new Error('The account is closed');
      return token;
    },
  };
}
