import type { DateTimePicker } from '../../src/platform/date-time-picker';
import type { Platform } from '../../src/platform/platform';
import { createFakeArchiver } from './archiver';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeDevice, type FakeDevice } from './device';
import { createFakeDeviceCalendar, type FakeDeviceCalendar } from './device-calendar';
import { createDisk, type Disk, type DiskEntry } from './disk';
import { createFakeFileSystem, type FakeFileSystem, type UriFactory } from './file-system';
import { createFakeKeyValueStore } from './key-value-store';
import { createFakeLinks, type FakeLinks } from './links';
import { createFakeNetwork, type FakeNetwork, type Transport } from './network';
import type { PersistentMap } from './persistent-map';
import type { PhoneStore } from './phone-store';
import {
  createFakeDocuments,
  createFakeImagePicker,
  type FakeDocuments,
  type FakeImagePicker,
  type FileDialogs,
} from './pickers';
import { createFakeScheduler, type FakeScheduler } from './scheduler';
import type { OpenEngineDatabase } from './sql-engine';
import { createFakeSqlite } from './sqlite';
import { createFakeTokenStore, type FakeTokenStore } from './token-store';
import { createFakeWidgetUpdater, type FakeWidgetUpdater } from './widget-updater';

/** A Platform whose members also expose controls for what a user or the operating system would do. */
export type SimulatedPlatform = Platform & {
  phoneStore: PhoneStore;
  clock: FakeClock;
  device: FakeDevice;
  deviceCalendar: FakeDeviceCalendar;
  documents: FakeDocuments;
  fileSystem: FakeFileSystem;
  imagePicker: FakeImagePicker;
  links: FakeLinks;
  network: FakeNetwork;
  scheduler: FakeScheduler;
  tokenStore: FakeTokenStore;
  widgetUpdater: FakeWidgetUpdater;
};

/** What differs between the browser and Jest. */
export type PlatformEnvironment = {
  store: PhoneStore;
  files: PersistentMap<DiskEntry>;
  items: PersistentMap<string>;
  dateTimePicker: DateTimePicker;
  dialogs: FileDialogs;
  pendingLimit?: number;
  createTransport(disk: Disk): Transport;
  createUri: UriFactory;
  openDatabase: OpenEngineDatabase;
};

export function createSimulatedPlatform(environment: PlatformEnvironment): SimulatedPlatform {
  const { store, dialogs } = environment;
  const clock = createFakeClock(store);
  const disk = createDisk(store, environment.files);
  const fileSystem = createFakeFileSystem(store, disk, environment.createUri);

  return {
    phoneStore: store,
    archiver: createFakeArchiver(disk),
    clock,
    dateTimePicker: environment.dateTimePicker,
    device: createFakeDevice(store),
    deviceCalendar: createFakeDeviceCalendar(store),
    documents: createFakeDocuments(store, disk, fileSystem, dialogs),
    fileSystem,
    imagePicker: createFakeImagePicker(store, fileSystem, dialogs),
    keyValueStore: createFakeKeyValueStore(environment.items),
    links: createFakeLinks(store),
    network: createFakeNetwork(store, environment.createTransport(disk)),
    scheduler: createFakeScheduler(store, clock, environment.pendingLimit),
    sqlite: createFakeSqlite(disk, environment.openDatabase),
    tokenStore: createFakeTokenStore(store),
    widgetUpdater: createFakeWidgetUpdater(store, clock),
  };
}
