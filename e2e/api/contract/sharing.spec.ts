import {
  createSharingQuery,
  deleteCalendarFeed,
  postCalendarFeed,
  putSharedDays,
  putSwapFinderConsent,
} from '../../../src/api/sharing';
import { createSwapCandidatesQuery } from '../../../src/api/swaps';
import { addDays } from '../../../src/domain/dates';
import { findOffer, postOffer, SENDER_ROTATION, SWAP_DATE, TODAY } from './depot-requests';
import { type Client, describeEachBackend, expect, expectRefusal, test } from './fixtures';

const SHARED_DAY = { date: SWAP_DATE, rotation: { ...SENDER_ROTATION, description: '' } };

async function findCandidate({ api }: Client, candidate: Client) {
  const candidates = await createSwapCandidatesQuery(api, SWAP_DATE).queryFn();
  return candidates.find(({ colleague }) => colleague.id === candidate.user.id);
}

describeEachBackend(() => {
  test('an upload without a consent gets 409', async ({ client }) => {
    await expectRefusal(putSharedDays(client.api, [SHARED_DAY]), 409, 'sharing_disabled');
  });

  test('the swap finder asks for the past week and 60 days', async ({ client }) => {
    const { uploadRange } = await putSwapFinderConsent(client.api, true);

    expect(uploadRange).toEqual({ startDate: addDays(TODAY, -7), endDate: addDays(TODAY, 59) });
  });

  test('a calendar feed asks for a year', async ({ client }) => {
    const { createdAt } = await postCalendarFeed(client.api);

    expect(await createSharingQuery(client.api).queryFn()).toMatchObject({
      calendarFeedCreatedAt: createdAt,
      uploadRange: { startDate: addDays(TODAY, -30), endDate: addDays(TODAY, 335) },
    });
  });

  test('withdrawing the last consent deletes the upload', async ({ client }) => {
    await postCalendarFeed(client.api);
    await putSharedDays(client.api, [SHARED_DAY]);

    expect(await deleteCalendarFeed(client.api)).toEqual({
      isSwapFinderEnabled: false,
      calendarFeedCreatedAt: null,
      uploadRange: null,
      uploadedAt: null,
    });
  });

  test('a colleague who has opted in is a swap candidate', async ({ client, colleague }) => {
    await putSwapFinderConsent(colleague.api, true);
    await putSharedDays(colleague.api, [SHARED_DAY]);

    expect((await findCandidate(client, colleague))?.days).toEqual([SHARED_DAY]);
  });

  test('days shared for the calendar feed only make no swap candidate', async ({ client, colleague }) => {
    await postCalendarFeed(colleague.api);
    await putSharedDays(colleague.api, [SHARED_DAY]);

    expect(await findCandidate(client, colleague)).toBeUndefined();
  });

  test('a day uploaded as unavailable cancels its open offer', async ({ client }) => {
    const offerId = await postOffer(client);
    await putSwapFinderConsent(client.api, true);

    await putSharedDays(client.api, [{ date: SWAP_DATE, rotation: null }]);

    expect((await findOffer(client, offerId))?.status).toBe('cancelled');
  });
});
