import { createPersistedQueryClient, TRANSIENT_QUERY_OPTIONS } from '../../src/api/query-client';
import { createFakePlatform } from '../fakes/create-fake-platform';

const queryKey = ['items'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function storeResponse(options = {}) {
  const { keyValueStore } = createFakePlatform();
  const queryClient = await createPersistedQueryClient(keyValueStore, 'user-1:');
  await queryClient.fetchQuery({ queryKey, queryFn: async () => ['cached'], ...options });
  await jest.advanceTimersByTimeAsync(1);
  return { keyValueStore, queryClient };
}

test('a response is available after a restart a year later', async () => {
  const { keyValueStore } = await storeResponse();
  jest.setSystemTime(Date.now() + 365 * 86_400_000);

  const queryClient = await createPersistedQueryClient(keyValueStore, 'user-1:');

  expect(queryClient.getQueryData(queryKey)).toEqual(['cached']);
});

test('a failed refetch leaves the stored response intact', async () => {
  const { keyValueStore, queryClient } = await storeResponse();
  await queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(new Error('HTTP 500')), staleTime: 0 });
  await jest.advanceTimersByTimeAsync(1);

  const restoredClient = await createPersistedQueryClient(keyValueStore, 'user-1:');

  expect(restoredClient.getQueryData(queryKey)).toEqual(['cached']);
});

test('another key prefix restores nothing', async () => {
  const { keyValueStore } = await storeResponse();

  const queryClient = await createPersistedQueryClient(keyValueStore, 'user-2:');

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('a transient query is not stored', async () => {
  const { keyValueStore } = await storeResponse(TRANSIENT_QUERY_OPTIONS);

  expect(await keyValueStore.getAllKeys()).toEqual([]);
});
