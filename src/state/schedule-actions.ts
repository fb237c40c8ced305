import { listObsoleteAssignments } from '../domain/assignments';
import { addDays } from '../domain/dates';
import { listScheduleVersions } from '../domain/planned-days';
import type { ScheduleAssignment, ScheduleVersion } from '../domain/schedule';
import type { SqlStatement } from '../platform/sqlite';
import { buildPropertyStatement } from '../storage/properties';
import { unreviewedVersionsProperty } from '../storage/schedule-properties';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import { assignmentTable, scheduleVersionTable } from '../storage/tables/schedules';
import type { Account, AccountState } from './account';
import { commitDerivedChange, commitPersonalChange } from './commit';

/**
 * Adds `assignment`, or replaces the one with its id, and deletes the assignments that it makes obsolete. `versions` are
 * those of its schedule.
 */
export function saveAssignment(
  account: Account,
  assignment: ScheduleAssignment,
  versions: readonly ScheduleVersion[],
): Promise<void> {
  const buildStatements = (state: AccountState): SqlStatement[] => [
    ...buildVersionStatements(state, versions),
    ...listObsoleteAssignments(state.assignments, assignment).map(({ id }) =>
      buildDeleteStatement(assignmentTable, { id }),
    ),
    ...buildFirstAssignmentStatements(state, assignment),
    buildPutStatement(assignmentTable, assignment),
  ];
  return commitDerivedChange(account, buildStatements, ['assignments', 'scheduleVersions', 'unreviewedVersions']);
}

export function deleteAssignment(account: Account, { id }: ScheduleAssignment): Promise<void> {
  return commitPersonalChange(account, [buildDeleteStatement(assignmentTable, { id })], ['assignments']);
}

export function restoreAssignment(account: Account, assignment: ScheduleAssignment): Promise<void> {
  return commitPersonalChange(account, [buildPutStatement(assignmentTable, assignment)], ['assignments']);
}

/** `versions` belong to one schedule. */
export function storeScheduleVersions(account: Account, versions: readonly ScheduleVersion[]): Promise<void> {
  const buildStatements = (state: AccountState): SqlStatement[] => buildVersionStatements(state, versions);
  return commitDerivedChange(account, buildStatements, ['scheduleVersions', 'unreviewedVersions']);
}

export function markVersionsReviewed(account: Account): Promise<void> {
  const statement = buildPropertyStatement(unreviewedVersionsProperty, {});
  return commitPersonalChange(account, [statement], ['unreviewedVersions']);
}

/** A stored version is immutable. A later version of an assigned schedule is marked as unreviewed. */
function buildVersionStatements(state: AccountState, versions: readonly ScheduleVersion[]): SqlStatement[] {
  const scheduleId = versions[0]?.scheduleId ?? '';
  const latestStoredNumber = listScheduleVersions(state.scheduleVersions, scheduleId).at(-1)?.version ?? 0;
  const statements = versions
    .filter(({ version }) => version > latestStoredNumber)
    .map((version) => buildPutStatement(scheduleVersionTable, version));

  const isAssigned = state.assignments.some((assignment) => assignment.scheduleId === scheduleId);
  if (statements.length === 0 || !isAssigned) return statements;
  const unreviewedVersions = { [scheduleId]: latestStoredNumber + 1, ...state.unreviewedVersions };
  return [...statements, buildPropertyStatement(unreviewedVersionsProperty, unreviewedVersions)];
}

/** The first assignment covers all earlier dates, so it must stay first when another starts on or before its date. */
function buildFirstAssignmentStatements(state: AccountState, { id, validFrom }: ScheduleAssignment): SqlStatement[] {
  const [first] = state.assignments;
  if (first === undefined || first.id === id || first.validFrom < validFrom) return [];
  return [buildPutStatement(assignmentTable, { ...first, validFrom: addDays(validFrom, -1) })];
}
