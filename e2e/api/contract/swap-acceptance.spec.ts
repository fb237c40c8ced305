import { fetchAcceptedSwaps } from '../../../src/api/swaps';
import { REST_ROTATION } from '../../../src/domain/rotation';
import {
  findOffer,
  postAcceptance,
  postAction,
  postOffer,
  RECIPIENT_ROTATION,
  SENDER_ROTATION,
} from './depot-requests';
import { describeEachBackend, expect, expectRefusal, test } from './fixtures';

describeEachBackend(() => {
  test('a swap exchanges the two rotations', async ({ client, colleague }) => {
    await postAcceptance(colleague, await postOffer(client));

    const swaps = await Promise.all([client, colleague].map(({ api }) => fetchAcceptedSwaps(api, 0)));

    expect(swaps).toMatchObject([
      [{ role: 'sender', previousRotation: SENDER_ROTATION, newRotation: RECIPIENT_ROTATION }],
      [{ role: 'recipient', previousRotation: RECIPIENT_ROTATION, newRotation: SENDER_ROTATION }],
    ]);
  });

  test('the sender of a replacement gets no rotation', async ({ client, colleague }) => {
    await postAcceptance(colleague, await postOffer(client, { kind: 'replacement' }), { rotation: REST_ROTATION });

    expect(await fetchAcceptedSwaps(client.api, 0)).toMatchObject([{ newRotation: null }]);
  });

  test('a processed swap is not listed again', async ({ client, colleague }) => {
    await postAcceptance(colleague, await postOffer(client));
    const [swap] = await fetchAcceptedSwaps(client.api, 0);

    expect(await fetchAcceptedSwaps(client.api, swap!.sequence)).toEqual([]);
  });

  test("a third colleague sees neither the recipient nor the recipient's day", async ({
    client,
    colleague,
    createClient,
  }) => {
    const offerId = await postOffer(client);
    await postAcceptance(colleague, offerId);

    const offer = await findOffer(await createClient(), offerId);

    expect(offer).toMatchObject({ scope: 'depot', status: 'accepted', recipient: null, recipientRotation: null });
  });

  test("an acceptance cancels the recipient's own offer for that date", async ({ client, colleague }) => {
    const ownOfferId = await postOffer(colleague);

    await postAcceptance(colleague, await postOffer(client));

    expect((await findOffer(colleague, ownOfferId))?.status).toBe('cancelled');
  });

  test('a second acceptance gets 409', async ({ client, colleague, createClient }) => {
    const offerId = await postOffer(client);
    await postAcceptance(colleague, offerId);

    await expectRefusal(postAcceptance(await createClient(), offerId), 409, 'offer_accepted');
  });

  test('accepting a cancelled offer gets 409', async ({ client, colleague }) => {
    const offerId = await postOffer(client);
    await postAction(client, offerId, 'cancel');

    await expectRefusal(postAcceptance(colleague, offerId), 409, 'offer_cancelled');
  });

  test('offering a day whose swap the phone has not applied gets 409', async ({ client, colleague }) => {
    await postAcceptance(colleague, await postOffer(client));

    await expectRefusal(postOffer(client), 409, 'day_already_swapped');
  });

  test('an acceptance from another depot gets 422', async ({ client, createClient }) => {
    await expectRefusal(
      postAcceptance(await createClient({ depot: 'other' }), await postOffer(client)),
      422,
      'cross_depot',
    );
  });

  test('the sender cannot accept the offer', async ({ client }) => {
    await expectRefusal(postAcceptance(client, await postOffer(client)), 422, 'own_offer');
  });

  test('a recipient with a shift cannot accept a replacement', async ({ client, colleague }) => {
    const offerId = await postOffer(client, { kind: 'replacement' });

    await expectRefusal(postAcceptance(colleague, offerId), 422, 'recipient_has_shift');
  });
});
