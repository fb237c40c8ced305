import type { Clock } from './clock';
import type { DateTimePicker } from './date-time-picker';
import type { Device } from './device';
import type { DeviceCalendar } from './device-calendar';
import type { Documents } from './documents';
import type { Archiver, FileSystem } from './file-system';
import type { ImagePicker } from './image-picker';
import type { KeyValueStore } from './key-value-store';
import type { Links } from './links';
import type { Network } from './network';
import type { Scheduler } from './scheduler';
import type { Sqlite } from './sqlite';
import type { TokenStore } from './token-store';
import type { WidgetUpdater } from './widget-updater';

/** Everything that the app needs from the phone. An entry point builds it and passes it in. */
export type Platform = {
  archiver: Archiver;
  clock: Clock;
  dateTimePicker: DateTimePicker;
  device: Device;
  deviceCalendar: DeviceCalendar;
  documents: Documents;
  fileSystem: FileSystem;
  imagePicker: ImagePicker;
  keyValueStore: KeyValueStore;
  links: Links;
  network: Network;
  scheduler: Scheduler;
  sqlite: Sqlite;
  tokenStore: TokenStore;
  widgetUpdater: WidgetUpdater;
};
