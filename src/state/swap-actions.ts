import type { SwapOffer, SwapOfferCreate, SwapSide } from '../api/generated/types.gen';
import { buildOfferActionRequest, buildOfferRequest, type OfferAction } from '../api/write-requests';
import type { IsoDate } from '../domain/dates';
import { resolveDay } from '../domain/resolve-days';
import { type DayOverride, normalizeRotation } from '../domain/rotation';
import { getSwappableRotation } from '../domain/swaps';
import type { SqlStatement } from '../platform/sqlite';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import { overrideTable } from '../storage/tables/schedules';
import { swapConflictTable } from '../storage/tables/swaps';
import type { Account, AccountState } from './account';
import { buildEnableAlarmStatements } from './alarm-actions';
import { commitDerivedChange } from './commit';
import { enqueueRequest, listRequests, removeRequests } from './request-queue';
import { selectCalendarInputs } from './selectors';

export type NewOffer = Omit<SwapOfferCreate, keyof SwapSide>;

export async function sendOffer(account: Account, offer: NewOffer): Promise<void> {
  await enqueueRequest(account, buildOfferRequest({ ...offer, ...getOwnSide(account, offer.date) }));
}

/** Changes no day: the override is written when the server reports the swap as accepted. */
export function acceptOffer(account: Account, { id, date }: Pick<SwapOffer, 'id' | 'date'>): Promise<void> {
  return enqueueOfferAction(account, id, 'accept', getOwnSide(account, date));
}

export function declineOffer(account: Account, offerId: string): Promise<void> {
  return enqueueOfferAction(account, offerId, 'decline');
}

export function cancelOffer(account: Account, offerId: string): Promise<void> {
  return enqueueOfferAction(account, offerId, 'cancel');
}

export function dismissFailedRequests(account: Account, offerId: string): Promise<void> {
  const failedRequests = listRequests(account, 'failed').filter(({ subjectId }) => subjectId === offerId);
  return removeRequests(account, failedRequests);
}

/** `conflict` is the override that the swap would have written. */
export function resolveSwapConflict(account: Account, conflict: DayOverride, choice: 'swap' | 'edit'): Promise<void> {
  const buildStatements = (state: AccountState): SqlStatement[] =>
    choice === 'swap'
      ? buildSwapOverrideStatements(state, conflict)
      : [buildDeleteStatement(swapConflictTable, { date: conflict.date })];
  return commitDerivedChange(account, buildStatements, [
    'overridesByDate',
    'swapConflictsByDate',
    'alarmSettingsByDate',
  ]);
}

/** Writes the `override` of a swap, which also ends any conflict on its date. */
export function buildSwapOverrideStatements(state: AccountState, override: DayOverride): SqlStatement[] {
  return [
    buildPutStatement(overrideTable, override),
    buildDeleteStatement(swapConflictTable, { date: override.date }),
    ...buildEnableAlarmStatements(state, override.date, override),
  ];
}

async function enqueueOfferAction(
  account: Account,
  offerId: string,
  action: OfferAction,
  side: SwapSide | null = null,
): Promise<void> {
  await dismissFailedRequests(account, offerId);
  await enqueueRequest(account, buildOfferActionRequest(offerId, action, side));
}

function getOwnSide(account: Account, date: IsoDate): SwapSide {
  const state = account.store.getState();
  const rotation = getSwappableRotation(resolveDay(selectCalendarInputs(state), date));
  if (rotation === null) throw new Error(`The user has no swappable rotation on ${date}`);
  return { rotation: normalizeRotation(rotation), lastSwapSequence: state.lastSwapSequence };
}
