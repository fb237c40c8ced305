import type { SwapOfferCreate } from '../../../src/api/generated/types.gen';
import { buildOfferRequest } from '../../../src/api/write-requests';
import { addDays } from '../../../src/domain/dates';
import { REST_ROTATION } from '../../../src/domain/rotation';
import {
  createOfferBody,
  findOffer,
  postAcceptance,
  postAction,
  postOffer,
  putNewHoliday,
  SENDER_ROTATION,
  sendWrite,
  TODAY,
} from './depot-requests';
import { describeEachBackend, expect, expectRefusal, test } from './fixtures';

const INVALID_OFFERS: Record<string, Partial<SwapOfferCreate>> = {
  offer_expired: { date: addDays(TODAY, -1) },
  date_too_far: { date: addDays(TODAY, 800) },
  no_shift_to_replace: { kind: 'replacement', rotation: REST_ROTATION },
};

describeEachBackend(() => {
  test('the recipient sees an offer as received', async ({ client, colleague }) => {
    const offerId = await postOffer(client, { recipientId: colleague.user.id });

    expect(await findOffer(colleague, offerId)).toMatchObject({
      scope: 'received',
      status: 'open',
      sender: { id: client.user.id },
      senderRotation: SENDER_ROTATION,
    });
  });

  test('a third colleague does not see an offer to one recipient', async ({ client, colleague, createClient }) => {
    const offerId = await postOffer(client, { recipientId: colleague.user.id });

    expect(await findOffer(await createClient(), offerId)).toBeUndefined();
  });

  for (const [code, fields] of Object.entries(INVALID_OFFERS)) {
    test(`an invalid offer gets 422 ${code}`, ({ client }) => expectRefusal(postOffer(client, fields), 422, code));
  }

  test('a recipient in another depot gets 422', async ({ client, createClient }) => {
    const { user } = await createClient({ depot: 'other' });

    await expectRefusal(postOffer(client, { recipientId: user.id }), 422, 'invalid_recipient');
  });

  test('an offer on a confirmed holiday gets 422', async ({ client }) => {
    await putNewHoliday(client);

    await expectRefusal(postOffer(client), 422, 'day_unavailable');
  });

  test('a second open offer for one date gets 409', async ({ client }) => {
    await postOffer(client);

    await expectRefusal(postOffer(client), 409, 'open_offer_exists');
  });

  test('a replayed offer succeeds', async ({ client }) => {
    const request = buildOfferRequest(createOfferBody());
    await sendWrite(client, request, 'key-1');

    await expect(sendWrite(client, request, 'key-1')).resolves.toBeUndefined();
  });

  test('an idempotency key with another body gets 422', async ({ client }) => {
    await sendWrite(client, buildOfferRequest(createOfferBody()), 'key-1');

    await expectRefusal(
      sendWrite(client, buildOfferRequest(createOfferBody()), 'key-1'),
      422,
      'idempotency_key_reused',
    );
  });

  test('a confirmed holiday cancels the open offer of its day', async ({ client }) => {
    const offerId = await postOffer(client);

    await putNewHoliday(client);

    expect((await findOffer(client, offerId))?.status).toBe('cancelled');
  });

  test('a recipient cannot cancel an offer', async ({ client, colleague }) => {
    await expectRefusal(postAction(colleague, await postOffer(client), 'cancel'), 404, 'not_found');
  });

  test('an accepted offer cannot be cancelled', async ({ client, colleague }) => {
    const offerId = await postOffer(client);
    await postAcceptance(colleague, offerId);

    await expectRefusal(postAction(client, offerId, 'cancel'), 409, 'offer_accepted');
  });

  test('declining closes an offer to one recipient', async ({ client, colleague }) => {
    const offerId = await postOffer(client, { recipientId: colleague.user.id });

    await postAction(colleague, offerId, 'decline');

    expect((await findOffer(client, offerId))?.status).toBe('declined');
  });

  test('declining a depot-wide offer hides it for that user only', async ({ client, colleague }) => {
    const offerId = await postOffer(client);

    await postAction(colleague, offerId, 'decline');

    const offers = await Promise.all([findOffer(colleague, offerId), findOffer(client, offerId)]);
    expect(offers.map((offer) => offer?.status)).toEqual([undefined, 'open']);
  });
});
