import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '../api/query-client';
import type { IsoDate } from '../domain/dates';
import type { DayNote, Photo } from '../domain/day-records';
import type { SqlStatement } from '../platform/sqlite';
import { selectRows, type Table } from '../storage/table';
import { noteTable, photoTable } from '../storage/tables/day-records';
import type { Account } from './account';
import { commitPersonalChange } from './commit';
import { useAccount } from './context';

/** The key prefix of every query that reads notes or photos. */
export const DAY_RECORDS_QUERY_KEY = 'day-records';

/** Only `commitDayRecordChange` changes these rows, so a result is fresh until it is invalidated. */
export const DAY_RECORDS_QUERY_OPTIONS = { ...TRANSIENT_QUERY_OPTIONS, staleTime: Infinity } as const;

/** Resolves after the store and the mounted queries show the change. */
export async function commitDayRecordChange(
  account: Account,
  statements: SqlStatement[],
  changedKey: 'noteDates' | 'photoDates',
): Promise<void> {
  await commitPersonalChange(account, statements, [changedKey]);
  await account.queryClient.invalidateQueries({ queryKey: [DAY_RECORDS_QUERY_KEY] });
}

export function useDayNotes(date: IsoDate): UseQueryResult<DayNote[]> {
  return useDayRows(noteTable, date, 'updatedAt');
}

export function useDayPhotos(date: IsoDate): UseQueryResult<Photo[]> {
  return useDayRows(photoTable, date, 'createdAt');
}

function useDayRows<Row>(table: Table<Row>, date: IsoDate, orderColumn: keyof Row & string): UseQueryResult<Row[]> {
  const { personalDatabase } = useAccount();
  return useQuery({
    ...DAY_RECORDS_QUERY_OPTIONS,
    queryKey: [DAY_RECORDS_QUERY_KEY, table.name, date],
    queryFn: () => selectRows(personalDatabase, table, `WHERE date = ? ORDER BY ${orderColumn}, rowid`, [date]),
  });
}
