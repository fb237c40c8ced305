import type { RequestKind } from '../domain/request-kind';
import type { SocketEventType } from '../services/event-socket';
import { refreshDepotHolidays, synchronizeHolidays } from '../services/holiday-sync';
import { synchronizeSwaps } from '../services/swaps/swap-sync';
import type { SyncTask } from './sync-tasks';

export type ChangeEventType = Exclude<SocketEventType, 'ready'>;

/** The fetches that a socket event triggers. All of them run after a connection or reconnection. */
export const EVENT_TASKS: Record<ChangeEventType, SyncTask[]> = {
  swapChanged: [synchronizeSwaps],
  holidaysChanged: [synchronizeHolidays],
  depotHolidaysChanged: [refreshDepotHolidays],
};

/** The event whose tasks also run once the server has accepted or refused a queued request. */
export const REQUEST_EVENT_TYPES: Record<RequestKind, ChangeEventType> = {
  'offer-swap': 'swapChanged',
  'accept-swap': 'swapChanged',
  'decline-swap': 'swapChanged',
  'cancel-swap': 'swapChanged',
  'save-holidays': 'holidaysChanged',
};
