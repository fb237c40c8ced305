import { t } from 'i18next';
import { z } from 'zod';

import { type IsoDate, MILLISECONDS_PER_MINUTE } from '../../domain/dates';
import { checkDay } from '../../domain/day-checks';
import { resolveDay } from '../../domain/resolve-days';
import { type DayOverride, REST_ROTATION } from '../../domain/rotation';
import { findAcceptanceRestriction } from '../../domain/swaps';
import { formatDate } from '../../shared/i18n/format-date';
import type { Account, AccountState } from '../../state/account';
import { selectCalendarInputs } from '../../state/selectors';
import { getNewRotation, isAwaitingAnswer, listOffers, type Offer, type SwapRequest } from '../../state/swap-offers';
import { type Property, readProperty, writeProperty } from '../../storage/properties';
import { getFailureMessage } from '../request-sender';
import { showNotification } from '../notifications/show-notification';
import { describeOutcome, describeRotation, describeWarning, getOfferTitle } from './swap-texts';

/** `key` identifies the event. Notifications with the same `id` replace each other. */
type SwapNotification = { key: string; id: string; date: IsoDate; title: string; body: string };

const notifiedKeysProperty: Property<string[]> = { name: 'notified-swap-keys', schema: z.array(z.string()) };

/** A large depot makes many offers, so only the newest stays in the notification list. */
const DEPOT_NOTIFICATION_ID = 'swap-depot';

/** Shows each new offer, answer, conflict and late refusal once on this installation. */
export async function showSwapNotifications(account: Account): Promise<void> {
  const notifiedKeys = await readProperty(account.deviceDatabase, notifiedKeysProperty);
  const notifications = listNotifications(account);
  const newNotifications = notifications.filter(({ key }) => !notifiedKeys?.includes(key));
  if (notifiedKeys !== null && newNotifications.length === 0) return;

  // What the first synchronisation of an installation finds is history.
  if (notifiedKeys !== null) {
    for (const notification of newNotifications)
      await showNotification(account.platform, { ...notification, kind: 'swap' });
  }
  const keys = notifications.map(({ key }) => key);
  await writeProperty(account.deviceDatabase, notifiedKeysProperty, keys);
}

/** Oldest first. */
function listNotifications(account: Account): SwapNotification[] {
  const state = account.store.getState();
  const offers = listOffers(account).reverse();
  return [
    ...offers.map((offer) => describeNewOffer(offer, state) ?? describeAnswer(offer, state)),
    ...offers.map(({ date, failedRequest }) => failedRequest && describeLateFailure(date, failedRequest)),
    ...[...state.swapConflictsByDate.values()].map(describeConflict),
  ].filter((notification) => notification !== null);
}

function describeNewOffer(offer: Offer, state: AccountState): SwapNotification | null {
  if (!isAwaitingAnswer(offer)) return null;
  const { id, date, kind, scope } = offer;
  const isDepotOffer = scope === 'depot';
  const restriction = findAcceptanceRestriction(resolveDay(selectCalendarInputs(state), date), kind);
  // The first synchronisation precedes Schedule Setup, and must record the existing offers as history.
  if (isDepotOffer && restriction !== null && restriction !== 'unscheduled') return null;
  return {
    key: `${id}:offered`,
    id: isDepotOffer ? DEPOT_NOTIFICATION_ID : `swap-${id}`,
    date,
    title: getOfferTitle(offer),
    body: `${formatDate(date)} · ${describeRotation(offer.senderRotation)}`,
  };
}

function describeAnswer(offer: Offer, state: AccountState): SwapNotification | null {
  const { id, date, scope, status, recipient } = offer;
  if (scope !== 'sent' || (status !== 'accepted' && status !== 'declined')) return null;
  const name = recipient?.initials ?? t('swaps:colleague.former');
  const notification = { key: `${id}:answered`, id: `swap-${id}`, date };
  const title = t(`swaps:notification.${status}`, { name, date: formatDate(date) });
  if (status === 'declined') return { ...notification, title, body: t('swaps:notification.unchanged') };

  const outcome = describeOutcome(getNewRotation(offer) ?? REST_ROTATION);
  const warning = describeWarning(checkDay(selectCalendarInputs(state), date, state.settings.workingTimeLimits));
  return { ...notification, title, body: warning === null ? outcome : `${outcome} · ${warning}` };
}

/** A refusal that follows the tap at once is already on the screen. */
function describeLateFailure(date: IsoDate, request: SwapRequest): SwapNotification | null {
  if (request.outcome.status !== 'failed' || request.outcome.failedAt - request.createdAt < MILLISECONDS_PER_MINUTE) {
    return null;
  }
  return {
    key: `${request.id}:failed`,
    id: `swap-${request.subjectId}`,
    date,
    title: t(`swaps:failure.${request.kind}`),
    body: `${formatDate(date)} · ${getFailureMessage(request)}`,
  };
}

/** Replaces the notification of the acceptance, whose outcome the calendar does not show yet. */
function describeConflict({ swapId, date, reason }: DayOverride): SwapNotification {
  return {
    key: `${swapId}:conflict`,
    id: `swap-${swapId}`,
    date,
    title: `${reason} · ${formatDate(date)}`,
    body: t('swaps:conflict.message'),
  };
}
