import { randomUUID } from 'node:crypto';

import { createDepotHolidaysQuery, createHolidaysQuery } from '../../../src/api/holidays';
import { buildHolidaysRequest } from '../../../src/api/write-requests';
import { addDays, getYear } from '../../../src/domain/dates';
import { createHoliday } from '../../../test/factories/calendar';
import { putHolidayChanges, putNewHoliday, sendWrite, SWAP_DATE } from './depot-requests';
import { describeEachBackend, expect, expectRefusal, test } from './fixtures';

describeEachBackend(() => {
  test('separate additions are both kept, in order of date', async ({ client }) => {
    const laterHoliday = await putNewHoliday(client, { startDate: addDays(SWAP_DATE, 5) });
    const earlierHoliday = await putNewHoliday(client);

    expect(await createHolidaysQuery(client.api).queryFn()).toEqual([earlierHoliday, laterHoliday]);
  });

  test('an edit of a stale revision gets 409', async ({ client }) => {
    const holiday = await putNewHoliday(client);
    const upserts = [{ ...holiday, revision: randomUUID(), baseRevision: randomUUID() }];

    await expectRefusal(putHolidayChanges(client, { upserts }), 409, 'holiday_conflict');
  });

  test('a deletion of a stale revision gets 409', async ({ client }) => {
    const deletions = [{ id: (await putNewHoliday(client)).id, baseRevision: randomUUID() }];

    await expectRefusal(putHolidayChanges(client, { deletions }), 409, 'holiday_conflict');
  });

  test('a replayed addition does not bring a deleted holiday back', async ({ client }) => {
    const holiday = createHoliday();
    const request = buildHolidaysRequest(holiday.id, { upserts: [{ ...holiday, baseRevision: null }] });
    await sendWrite(client, request, 'key-1');
    await putHolidayChanges(client, { deletions: [{ id: holiday.id, baseRevision: holiday.revision }] });

    await sendWrite(client, request, 'key-1');

    expect(await createHolidaysQuery(client.api).queryFn()).toEqual([]);
  });

  test('a colleague sees shared holidays only', async ({ client, colleague }) => {
    await putNewHoliday(client, { sharedWithDepot: true });
    await putNewHoliday(client, { startDate: addDays(SWAP_DATE, 1) });

    const rows = await createDepotHolidaysQuery(colleague.api, client.user.depot.id, getYear(SWAP_DATE)).queryFn();

    expect(rows.find((row) => row.colleague.id === client.user.id)?.holidays).toEqual([
      { startDate: SWAP_DATE, endDate: SWAP_DATE, status: 'confirmed' },
    ]);
  });

  test("another depot's holidays get 404", async ({ client, createClient }) => {
    const { api } = await createClient({ depot: 'other' });

    await expectRefusal(createDepotHolidaysQuery(api, client.user.depot.id, 2026).queryFn(), 404, 'not_found');
  });
});
