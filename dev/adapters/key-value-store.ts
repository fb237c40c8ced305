import type { KeyValueStore } from '../../src/platform/key-value-store';
import type { PersistentMap } from './persistent-map';

/** The size of Android's CursorWindow, past which AsyncStorage cannot read a value back. */
const MAX_VALUE_LENGTH = 2 * 1024 ** 2;

export function createFakeKeyValueStore(items: PersistentMap<string>): KeyValueStore {
  async function setMany(entries: Record<string, string>): Promise<void> {
    for (const [key, value] of Object.entries(entries)) {
      if (value.length > MAX_VALUE_LENGTH) throw new Error(`The value of "${key}" exceeds ${MAX_VALUE_LENGTH} bytes`);
    }
    await items.write(Object.entries(entries));
  }

  return {
    setMany,
    setItem: (key, value) => setMany({ [key]: value }),
    getItem: async (key) => items.entries.get(key) ?? null,
    removeItem: (key) => items.write([[key, null]]),
    getAllKeys: async () => [...items.entries.keys()],
  };
}
