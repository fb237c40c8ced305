import type { DayNote } from '../domain/day-records';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import { noteTable } from '../storage/tables/day-records';
import type { Account } from './account';
import { commitDayRecordChange } from './day-record-queries';

export function saveNote(account: Account, note: DayNote): Promise<void> {
  return commitDayRecordChange(account, [buildPutStatement(noteTable, note)], 'noteDates');
}

export function deleteNote(account: Account, id: string): Promise<void> {
  return commitDayRecordChange(account, [buildDeleteStatement(noteTable, { id })], 'noteDates');
}
