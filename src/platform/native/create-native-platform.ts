import { Platform as ReactNativePlatform } from 'react-native';

import type { Platform } from '../platform';
import { archiver } from './archiver';
import { dateTimePicker } from './date-time-picker';
import { device } from './device';
import { deviceCalendar } from './device-calendar';
import { documents } from './documents';
import { fileSystem } from './file-system';
import { imagePicker } from './image-picker';
import { keyValueStore } from './key-value-store';
import { createLinks } from './links';
import { createNetwork } from './network';
import { createScheduler, type NativeScheduler } from './notifications/scheduler';
import { sqlite } from './sqlite';
import { tokenStore } from './token-store';
import { androidWidgetUpdater } from './widgets/android-widgets';
import { iosWidgetUpdater } from './widgets/ios-widgets';

export function createNativePlatform(): Platform & { scheduler: NativeScheduler } {
  return {
    archiver,
    clock: { now: () => Date.now() },
    dateTimePicker,
    device,
    deviceCalendar,
    documents,
    fileSystem,
    imagePicker,
    keyValueStore,
    links: createLinks(),
    network: createNetwork(),
    scheduler: createScheduler(),
    sqlite,
    tokenStore,
    widgetUpdater: ReactNativePlatform.OS === 'android' ? androidWidgetUpdater : iosWidgetUpdater,
  };
}
