import { randomUUID } from 'node:crypto';

import { QueryClient } from '@tanstack/react-query';

import { createColleaguesQuery } from '../../../src/api/colleagues';
import { createDepotsQuery, createPublicHolidaysQuery } from '../../../src/api/depots';
import {
  createCodesQuery,
  createContactsQuery,
  createErrorCodesQuery,
  createRadioChannelsQuery,
  fetchFirstTimetablePage,
  fetchTimetablePage,
} from '../../../src/api/reference';
import { createSchedulesQuery, createScheduleVersionsQuery } from '../../../src/api/schedules';
import { type Client, describeEachBackend, expect, expectRefusal, test } from './fixtures';

const REFERENCE_QUERY_FACTORIES = [
  createCodesQuery,
  createContactsQuery,
  createErrorCodesQuery,
  createRadioChannelsQuery,
];

function fetchPublicHolidays({ api }: Client, depotId: string) {
  return createPublicHolidaysQuery({ api, queryClient: new QueryClient() }, depotId, 'en').queryFn();
}

describeEachBackend(() => {
  test('a request without a token gets 401', async ({ anonymousApi }) => {
    await expectRefusal(createDepotsQuery(anonymousApi).queryFn(), 401, 'unauthorized');
  });

  test("the depots include the user's", async ({ client }) => {
    expect(await createDepotsQuery(client.api).queryFn()).toContainEqual(client.user.depot);
  });

  test('public holidays cover ten years on each side of the current one', async ({ client }) => {
    const year = new Date().getUTCFullYear();

    const response = await fetchPublicHolidays(client, client.user.depot.id);

    expect(response).toMatchObject({ fromYear: year - 10, toYear: year + 10 });
  });

  test('the public holidays of an unknown depot get 404', async ({ client }) => {
    await expectRefusal(fetchPublicHolidays(client, randomUUID()), 404, 'not_found');
  });

  test('a listed schedule has a template for each day of its cycle', async ({ client }) => {
    const schedules = await createSchedulesQuery(client.api).queryFn();
    const { id } = schedules.find(({ depotId }) => depotId === client.user.depot.id)!;

    const versions = await createScheduleVersionsQuery(client.api, id).queryFn();

    expect(versions.map(({ version, templates }) => [version, templates.length])).toEqual([[1, 42]]);
  });

  test('an unknown schedule gets 404', async ({ client }) => {
    await expectRefusal(createScheduleVersionsQuery(client.api, randomUUID()).queryFn(), 404, 'not_found');
  });

  test('colleagues exclude the user and other depots', async ({ client, colleague, createClient }) => {
    const outsider = await createClient({ depot: 'other' });
    const ids = [client, colleague, outsider].map(({ user }) => user.id);

    const { colleagues } = await createColleaguesQuery(client.api, client.user.depot.id).queryFn();

    expect(colleagues.map(({ id }) => id).filter((id) => ids.includes(id))).toEqual([colleague.user.id]);
  });

  for (const createQuery of REFERENCE_QUERY_FACTORIES) {
    test(`${createQuery.name} keeps its cached table when the ETag is unchanged`, async ({ client }) => {
      const queryClient = new QueryClient();
      const { queryKey, queryFn } = createQuery({ api: client.api, queryClient });
      const cachedTable = queryClient.setQueryData(queryKey, await queryFn());

      expect(await queryFn()).toBe(cachedTable);
    });
  }

  test('an unchanged timetable is not sent again', async ({ client }) => {
    const firstResponse = await fetchFirstTimetablePage(client.api, null);

    expect(await fetchFirstTimetablePage(client.api, firstResponse!.etag)).toBeNull();
  });

  test('a page of a replaced timetable gets 409', async ({ client }) => {
    await expectRefusal(fetchTimetablePage(client.api, randomUUID(), 1), 409, 'timetable_changed');
  });
});
