import { useQuery } from '@tanstack/react-query';

import type { ReferenceQuery } from '../../api/reference';
import { refreshTimetable } from '../../services/reference-sync';
import { reportError } from '../../services/report-error';
import { useAccount } from '../../state/context';
import { useTimetableState } from './timetable-hooks';

/** The state of one table's copy on the phone. */
export type TableStatus = {
  isDownloaded: boolean;
  /** When the server last changed the table, in ISO 8601. Null for one that was never published. */
  updatedAt: string | null;
  /** From 0 to 1 while the timetable downloads, otherwise null. */
  downloadFraction: number | null;
  /** Why the last download failed, or null. */
  error: unknown;
  /** Never rejects. */
  refresh(): Promise<unknown>;
};

type ReferenceTable<Item> = { updatedAt: string | null; items: Item[] };

export function useReferenceTable<Item>(query: ReferenceQuery<ReferenceTable<Item>>): {
  items: Item[] | undefined;
  status: TableStatus;
} {
  const { data, error, refetch } = useQuery(query);
  const updatedAt = data?.body.updatedAt ?? null;
  return {
    items: data?.body.items,
    status: { isDownloaded: data !== undefined, updatedAt, downloadFraction: null, error, refresh: () => refetch() },
  };
}

export function useTimetableStatus(): TableStatus {
  const account = useAccount();
  const { publication, download } = useTimetableState();
  return {
    isDownloaded: publication !== null,
    updatedAt: publication?.updatedAt ?? null,
    downloadFraction: download.status === 'running' ? download.fraction : null,
    error: download.status === 'failed' ? download.error : null,
    refresh: () => refreshTimetable(account).catch(reportError),
  };
}
