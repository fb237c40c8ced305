import { createStore, entries, promisifyRequest } from 'idb-keyval';

import { createPersistentMap, type PersistentMap } from '../../adapters/persistent-map';

export async function loadIndexedDbMap<Value>(databaseName: string): Promise<PersistentMap<Value>> {
  const runTransaction = createStore(databaseName, 'entries');
  return createPersistentMap(await entries<string, Value>(runTransaction), (changes) =>
    runTransaction('readwrite', (objectStore) => {
      for (const [key, value] of changes) {
        if (value === null) objectStore.delete(key);
        else objectStore.put(value, key);
      }
      return promisifyRequest(objectStore.transaction);
    }),
  );
}
