import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

import type { KeyValueStore } from '../platform/key-value-store';

/** What a resource's query factory returns, for `useQuery` and `fetchQuery` alike. */
export type ResourceQuery<Data> = { queryKey: QueryKey; queryFn: () => Promise<Data>; staleTime?: number };

/** Spread into the options of a query that must not outlive the process, such as a read of the local database. */
export const TRANSIENT_QUERY_OPTIONS = { persister: undefined, gcTime: 5 * 60_000 } as const;

/** Resolves to a client that already holds every response stored under `keyPrefix`. Responses never expire. */
export async function createPersistedQueryClient(
  keyValueStore: KeyValueStore,
  keyPrefix: string,
): Promise<QueryClient> {
  const prefix = `${keyPrefix}query`;
  const persister = experimental_createQueryPersister({
    prefix,
    maxAge: Infinity,
    storage: {
      getItem: (key) => keyValueStore.getItem(key),
      setItem: (key, value) => keyValueStore.setItem(key, value),
      removeItem: (key) => keyValueStore.removeItem(key),
      entries: () => readEntries(keyValueStore, prefix),
    },
  });
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        gcTime: Infinity,
        staleTime: 60_000,
        // An offline request fails at once instead of pausing, so a screen can show its offline state.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  await persister.restoreQueries(queryClient);
  return queryClient;
}

async function readEntries(keyValueStore: KeyValueStore, prefix: string): Promise<[string, string][]> {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
  // Android cannot read a value over 2 MB. An empty entry is discarded and downloaded again.
  const values = await Promise.all(keys.map((key) => keyValueStore.getItem(key).catch(() => null)));
  return keys.map((key, index) => [key, values[index] ?? '']);
}
