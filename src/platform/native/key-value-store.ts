import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../key-value-store';

export const keyValueStore: KeyValueStore = createAsyncStorage('turnout');

/** State of the adapters themselves. The app cannot list or remove these keys. */
export const adapterStore: KeyValueStore = createAsyncStorage('turnout-adapters');
