import { findEffectiveOrFirst } from './planned-days';
import type { ScheduleAssignment } from './schedule';

// `assignments` are the stored ones, in ascending order of `validFrom`.

/** An assignment that is about to be saved. It replaces the stored one with the same `id`, if any. */
export type PendingAssignment = Pick<ScheduleAssignment, 'id' | 'scheduleId' | 'validFrom'>;

/** The later assignments that only continue a schedule which `pending` replaces, and would otherwise return to it. */
export function listObsoleteAssignments(
  assignments: readonly ScheduleAssignment[],
  pending: PendingAssignment,
): ScheduleAssignment[] {
  const effective = findEffectiveOrFirst(assignments, pending.validFrom);
  const continuations = assignments
    .filter((assignment) => assignment === effective || assignment.id === pending.id)
    .filter((replaced) => replaced.scheduleId !== pending.scheduleId)
    .flatMap((replaced) => listContinuations(assignments, replaced));
  return listLaterAssignments(assignments, pending).filter((assignment) => continuations.includes(assignment));
}

/** The assignment that will end `pending`. */
export function findNextAssignment(
  assignments: readonly ScheduleAssignment[],
  pending: PendingAssignment,
): ScheduleAssignment | null {
  const obsoleteAssignments = listObsoleteAssignments(assignments, pending);
  return listLaterAssignments(assignments, pending).find((later) => !obsoleteAssignments.includes(later)) ?? null;
}

/** Never includes the first assignment, which covers all earlier dates. */
function listLaterAssignments(
  assignments: readonly ScheduleAssignment[],
  pending: PendingAssignment,
): ScheduleAssignment[] {
  return assignments.slice(1).filter(({ id, validFrom }) => id !== pending.id && validFrom > pending.validFrom);
}

/** The assignments after `assignment`, up to the next one of another schedule. */
function listContinuations(
  assignments: readonly ScheduleAssignment[],
  assignment: ScheduleAssignment,
): ScheduleAssignment[] {
  const following = assignments.slice(assignments.indexOf(assignment) + 1);
  const endIndex = following.findIndex(({ scheduleId }) => scheduleId !== assignment.scheduleId);
  return endIndex === -1 ? following : following.slice(0, endIndex);
}
