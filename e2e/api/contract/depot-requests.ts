import { randomUUID } from 'node:crypto';

import type { HolidayChanges, SwapOfferCreate, SwapSide } from '../../../src/api/generated/types.gen';
import {
  buildHolidaysRequest,
  buildOfferActionRequest,
  buildOfferRequest,
  sendWriteRequest,
} from '../../../src/api/write-requests';
import type { OfferAction, WriteRequest } from '../../../src/api/write-requests';
import { createSwapOffersQuery } from '../../../src/api/swaps';
import { addDays } from '../../../src/domain/dates';
import { getDateAt } from '../../../src/domain/time-zone';
import { createHoliday, parseRotation, TIME_ZONE } from '../../../test/factories/calendar';
import type { Client } from './fixtures';

export const TODAY = getDateAt(Date.now(), TIME_ZONE);
export const SWAP_DATE = addDays(TODAY, 10);
export const SENDER_ROTATION = parseRotation('07:00-15:00', { code: '101' });
export const RECIPIENT_ROTATION = parseRotation('14:00-22:00', { code: '216' });

export function sendWrite({ api }: Client, request: WriteRequest, idempotencyKey: string = randomUUID()) {
  return sendWriteRequest(api, request, idempotencyKey);
}

export function createOfferBody(fields: Partial<SwapOfferCreate> = {}): SwapOfferCreate {
  const side = { rotation: SENDER_ROTATION, lastSwapSequence: 0 };
  return { id: randomUUID(), date: SWAP_DATE, kind: 'swap', recipientId: null, ...side, ...fields };
}

/** Resolves to the offer's id. */
export async function postOffer(sender: Client, fields: Partial<SwapOfferCreate> = {}) {
  const body = createOfferBody(fields);
  await sendWrite(sender, buildOfferRequest(body));
  return body.id;
}

export function postAcceptance(recipient: Client, offerId: string, fields: Partial<SwapSide> = {}) {
  const side = { rotation: RECIPIENT_ROTATION, lastSwapSequence: 0, ...fields };
  return sendWrite(recipient, buildOfferActionRequest(offerId, 'accept', side));
}

export function postAction(client: Client, offerId: string, action: Exclude<OfferAction, 'accept'>) {
  return sendWrite(client, buildOfferActionRequest(offerId, action, null));
}

export async function findOffer({ api }: Client, offerId: string) {
  return (await createSwapOffersQuery(api, TODAY).queryFn()).find(({ id }) => id === offerId);
}

export function putHolidayChanges(client: Client, changes: HolidayChanges) {
  return sendWrite(client, buildHolidaysRequest('', changes));
}

/** By default a confirmed holiday on SWAP_DATE. */
export async function putNewHoliday(client: Client, fields: Parameters<typeof createHoliday>[0] = {}) {
  const holiday = createHoliday({ startDate: SWAP_DATE, ...fields });
  await putHolidayChanges(client, { upserts: [{ ...holiday, baseRevision: null }] });
  return holiday;
}
