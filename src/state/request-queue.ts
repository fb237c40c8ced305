import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';

import type { WriteRequest } from '../api/write-requests';
import type { SqlStatement } from '../platform/sqlite';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import {
  buildOutcomeStatement,
  type QueuedRequest,
  queuedRequestTable,
  type RequestOutcome,
  selectQueuedRequests,
} from '../storage/tables/queued-requests';
import type { Account } from './account';
import { useAccount } from './context';

/** Resolves once the request is stored. `services/request-sender` sends it. */
export function enqueueRequest(account: Account, writeRequest: WriteRequest): Promise<void> {
  const request: QueuedRequest = {
    ...writeRequest,
    id: createUuid(),
    createdAt: account.platform.clock.now(),
    outcome: { status: 'pending' },
  };
  return commitQueueChange(account, [buildPutStatement(queuedRequestTable, request)]);
}

export function settleRequest(account: Account, requestId: string, outcome: RequestOutcome): Promise<void> {
  return commitQueueChange(account, [buildOutcomeStatement(requestId, outcome)]);
}

export async function removeRequests(account: Account, requests: readonly QueuedRequest[]): Promise<void> {
  if (requests.length === 0) return;
  const statements = requests.map(({ id }) => buildDeleteStatement(queuedRequestTable, { id }));
  await commitQueueChange(account, statements);
}

/** In the order in which they were queued. */
export function listRequests(account: Account, status?: RequestOutcome['status']): readonly QueuedRequest[] {
  const { requests } = account.requestQueue.getState();
  return status === undefined ? requests : requests.filter(({ outcome }) => outcome.status === status);
}

export function countUnsentRequests(account: Account): number {
  return listRequests(account, 'pending').length;
}

/** Calls `listener` for each request that the server accepts or refuses. Returns the unsubscribe function. */
export function subscribeToSettledRequests(account: Account, listener: (request: QueuedRequest) => void): () => void {
  return account.requestQueue.subscribe(({ requests }, previousState) => {
    for (const request of requests) {
      const previousStatus = previousState.requests.find(({ id }) => id === request.id)?.outcome.status;
      if (previousStatus === 'pending' && request.outcome.status !== 'pending') listener(request);
    }
  });
}

export function useQueuedRequests(): readonly QueuedRequest[] {
  return useStore(useAccount().requestQueue, (state) => state.requests);
}

async function commitQueueChange({ deviceDatabase, requestQueue }: Account, statements: SqlStatement[]): Promise<void> {
  await deviceDatabase.executeBatch(statements);
  requestQueue.setState({ requests: await selectQueuedRequests(deviceDatabase) });
}
