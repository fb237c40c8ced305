import { z } from 'zod';

import { REQUEST_KINDS, type RequestKind } from '../../domain/request-kind';
import type { SqliteConnection, SqlStatement } from '../../platform/sqlite';
import { createJsonColumn, selectRows, type Table } from '../table';

const outcomeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('sent') }),
  z.object({
    status: z.literal('failed'),
    failedAt: z.number(),
    httpStatus: z.number(),
    code: z.string().nullable(),
    detail: z.string(),
  }),
]);

/** A `sent` request stays until its feature has fetched the result, and a `failed` one until the user has seen it. */
export type RequestOutcome = z.infer<typeof outcomeSchema>;

export type QueuedRequest = {
  /** Also the request's idempotency key. */
  id: string;
  kind: RequestKind;
  /** The offer or holiday on which a screen shows the request's status. */
  subjectId: string;
  method: 'POST' | 'PUT';
  path: string;
  /** JSON text, or null for a request without a body. */
  body: string | null;
  /** Epoch milliseconds. */
  createdAt: number;
  outcome: RequestOutcome;
};

export const queuedRequestTable: Table<QueuedRequest> = {
  name: 'queued_requests',
  schema: z.object({
    id: z.string(),
    kind: z.enum(REQUEST_KINDS),
    subjectId: z.string(),
    method: z.enum(['POST', 'PUT']),
    path: z.string(),
    body: z.string().nullable(),
    createdAt: z.number(),
    outcome: createJsonColumn(outcomeSchema),
  }),
};

/** In order of insertion. */
export function selectQueuedRequests(database: SqliteConnection): Promise<QueuedRequest[]> {
  return selectRows(database, queuedRequestTable, 'ORDER BY position');
}

/** An UPDATE, because replacing the row would move it to the end of the queue. */
export function buildOutcomeStatement(requestId: string, outcome: RequestOutcome): SqlStatement {
  return {
    sql: `UPDATE ${queuedRequestTable.name} SET outcome = ? WHERE id = ?`,
    parameters: [JSON.stringify(outcome), requestId],
  };
}
