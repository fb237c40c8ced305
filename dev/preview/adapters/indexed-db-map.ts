import { createStore, entries, promisifyRequest } from 'idb-keyval';

import { createPersistentMap, type PersistentMap } from '../../adapters/persistent-map';

/** `encodeValue` gives the form in which a value is stored, and in which the next launch gets it. */
export async function loadIndexedDbMap<Value>(
  databaseName: string,
  encodeValue = (value: Value): Value => value,
): Promise<PersistentMap<Value>> {
  const runTransaction = createStore(databaseName, 'entries');
  return createPersistentMap(await entries<string, Value>(runTransaction), (changes) =>
    runTransaction('readwrite', (objectStore) => {
      for (const [key, value] of changes) {
        if (value === null) objectStore.delete(key);
        else objectStore.put(encodeValue(value), key);
      }
      return promisifyRequest(objectStore.transaction);
    }),
  );
}
