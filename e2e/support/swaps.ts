import { randomUUID } from 'node:crypto';

import type { SwapOffer, SwapOfferCreate } from '../../src/api/generated/types.gen';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '../../src/domain/dates';
import type { Rotation } from '../../src/domain/rotation';
import { getDateAt } from '../../src/domain/time-zone';
import { sendApiRequest, type StaffAccount } from './server';

// The server checks an offer's date against its real clock, so these dates follow the day of the run.
export const NOW = new Date().toISOString();
const NEXT_MONDAY = addDays(getWeekStart(getDateAt(Date.parse(NOW), 'Europe/Lisbon')), DAYS_PER_WEEK);

/** `weekday` 1 is Monday. */
export function getNextWeekDate(weekday: number) {
  return addDays(NEXT_MONDAY, weekday - 1);
}

/** Launch options that make next week number `anchorWeek` of the default schedule. */
export function createLaunchOptions(account: StaffAccount, anchorWeek: number) {
  return { account, now: NOW, schedule: { anchorDate: NEXT_MONDAY, anchorWeek } };
}

function sendSwapRequest({ token }: StaffAccount, path: string, body?: object) {
  return sendApiRequest('POST', path, { token, body, headers: { 'Idempotency-Key': randomUUID() } });
}

type OfferFields = Pick<SwapOfferCreate, 'date' | 'rotation'> & Partial<SwapOfferCreate>;

/** By default a swap offered to the whole depot. */
export function createOffer(sender: StaffAccount, fields: OfferFields): Promise<SwapOffer> {
  const body = { id: randomUUID(), kind: 'swap', recipientId: null, lastSwapSequence: 0, ...fields };
  return sendSwapRequest(sender, '/swaps', body);
}

export function acceptOffer(recipient: StaffAccount, offerId: string, rotation: Rotation) {
  return sendSwapRequest(recipient, `/swaps/${offerId}/accept`, { rotation, lastSwapSequence: 0 });
}

export function closeOffer(account: StaffAccount, offerId: string, action: 'decline' | 'cancel') {
  return sendSwapRequest(account, `/swaps/${offerId}/${action}`);
}

export async function listOffers({ token }: StaffAccount): Promise<SwapOffer[]> {
  return (await sendApiRequest('GET', '/swaps', { token })).items;
}

/** Opts `account` in to the swap finder with the given days. */
export async function shareRotations({ token }: StaffAccount, rotationsByDate: Record<string, Rotation>) {
  const days = Object.entries(rotationsByDate).map(([date, rotation]) => ({
    date,
    rotation: { ...rotation, description: '' },
  }));
  await sendApiRequest('PUT', '/sharing/swap-finder', { token, body: { isEnabled: true } });
  await sendApiRequest('PUT', '/sharing/days', { token, body: { days } });
}
