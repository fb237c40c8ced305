import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { TRANSIENT_QUERY_OPTIONS } from '../../api/query-client';
import { reportError } from '../../services/report-error';
import type { Account } from '../../state/account';
import { useAccount } from '../../state/context';
import { type Property, readProperty, writeProperty } from '../../storage/properties';

/** Shared by all tables. */
const MAX_RECENT_COUNT = 30;
const QUERY_KEY = ['recent-reference-entries'];

const recentIdsProperty: Property<string[]> = { name: 'recent-reference-ids', schema: z.array(z.string()) };

async function readRecentIds(account: Account): Promise<string[]> {
  return (await readProperty(account.deviceDatabase, recentIdsProperty)) ?? [];
}

export async function recordRecentEntry(account: Account, entryId: string): Promise<void> {
  const entryIds = [...new Set([entryId, ...(await readRecentIds(account))])].slice(0, MAX_RECENT_COUNT);
  await writeProperty(account.deviceDatabase, recentIdsProperty, entryIds);
  account.queryClient.setQueryData(QUERY_KEY, entryIds);
}

/** Newest first. */
export function useRecentEntryIds(): string[] | undefined {
  const account = useAccount();
  return useQuery({ ...TRANSIENT_QUERY_OPTIONS, queryKey: QUERY_KEY, queryFn: () => readRecentIds(account) }).data;
}

/** Records `entryId` once it has been on screen for `delayMs`. */
export function useRecordRecentEntry(entryId: string | null, delayMs = 0): void {
  const account = useAccount();
  useEffect(() => {
    if (entryId === null) return;
    const timeout = setTimeout(() => void recordRecentEntry(account, entryId).catch(reportError), delayMs);
    return () => clearTimeout(timeout);
  }, [account, entryId, delayMs]);
}
