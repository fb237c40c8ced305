/** A null value deletes the key. */
export type MapChange<Value> = [key: string, value: Value | null];

export type PersistentMap<Value> = {
  entries: ReadonlyMap<string, Value>;
  /** Updates `entries` synchronously, and resolves once all of `changes` are durable. */
  write(changes: MapChange<Value>[]): Promise<void>;
};

/** Without `persistChanges` the map lives in memory only. */
export function createPersistentMap<Value>(
  initialEntries: [string, Value][] = [],
  persistChanges?: (changes: MapChange<Value>[]) => Promise<void>,
): PersistentMap<Value> {
  const entries = new Map(initialEntries);
  return {
    entries,
    async write(changes) {
      for (const [key, value] of changes) {
        if (value === null) entries.delete(key);
        else entries.set(key, value);
      }
      await persistChanges?.(changes);
    },
  };
}
