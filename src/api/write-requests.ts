import { z } from 'zod';

import type { RequestKind } from '../domain/request-kind';
import type { ApiClient } from './client';
import type { HolidayChanges, SwapOfferCreate, SwapSide } from './generated/types.gen';
import { zSwapOffer, zUpdateHolidaysResponse } from './generated/zod.gen';

export type OfferAction = 'accept' | 'decline' | 'cancel';

/** An idempotent write in a form that can be stored and sent later. */
export type WriteRequest = {
  kind: RequestKind;
  /** The offer or holiday that it changes. */
  subjectId: string;
  method: 'POST' | 'PUT';
  path: string;
  /** JSON text, or null for a request without a body. */
  body: string | null;
};

/** A response is parsed only to tell the server's answer from a Wi-Fi portal's. */
const RESPONSE_SCHEMAS: Record<RequestKind, z.ZodType> = {
  'offer-swap': zSwapOffer,
  'accept-swap': zSwapOffer,
  'decline-swap': z.void(),
  'cancel-swap': zSwapOffer,
  'save-holidays': zUpdateHolidaysResponse,
};

export function buildOfferRequest(offer: SwapOfferCreate): WriteRequest {
  return { kind: 'offer-swap', subjectId: offer.id, method: 'POST', path: '/swaps', body: JSON.stringify(offer) };
}

/** Only an acceptance has a `side`. */
export function buildOfferActionRequest(offerId: string, action: OfferAction, side: SwapSide | null): WriteRequest {
  const body = side === null ? null : JSON.stringify(side);
  return { kind: `${action}-swap`, subjectId: offerId, method: 'POST', path: `/swaps/${offerId}/${action}`, body };
}

export function buildHolidaysRequest(holidayId: string, changes: HolidayChanges): WriteRequest {
  return {
    kind: 'save-holidays',
    subjectId: holidayId,
    method: 'PUT',
    path: '/holidays',
    body: JSON.stringify(changes),
  };
}

export async function sendWriteRequest(
  api: ApiClient,
  { kind, method, path, body }: WriteRequest,
  idempotencyKey: string,
): Promise<void> {
  // Serialising parsed JSON.stringify output gives the same bytes, which the idempotency check compares.
  const parsedBody: unknown = body === null ? undefined : JSON.parse(body);
  const headers = { 'Idempotency-Key': idempotencyKey };
  await api.request({ method, path, headers, body: parsedBody, schema: RESPONSE_SCHEMAS[kind] });
}
