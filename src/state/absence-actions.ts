import type { Absence } from '../domain/absence';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import { absenceTable } from '../storage/tables/time-off';
import type { Account } from './account';
import { commitPersonalChange } from './commit';

export function saveAbsence(account: Account, absence: Absence): Promise<void> {
  return commitPersonalChange(account, [buildPutStatement(absenceTable, absence)], ['absences']);
}

export function deleteAbsence(account: Account, id: string): Promise<void> {
  return commitPersonalChange(account, [buildDeleteStatement(absenceTable, { id })], ['absences']);
}
