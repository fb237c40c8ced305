import { getLaterDate, type IsoDate } from '../../domain/dates';
import { findEffectiveOrFirst } from '../../domain/planned-days';
import type { CalendarInputs } from '../../domain/resolved-day';
import type { ScheduleAssignment, ScheduleVersion } from '../../domain/schedule';
import { findAnchorRequest } from '../../domain/schedule-changes';
import type { RootStackParamList } from '../../shared/navigation/routes';

/** The values of Schedule Setup. */
export type ScheduleDraft = {
  /** "anchor" answers an AnchorRequest, which fixes the schedule and `validFrom`. */
  mode: 'first' | 'change' | 'correct' | 'anchor';
  /** The assignment to replace, or null to add one. */
  assignmentId: string | null;
  /** Null for the depot of `schedule`, or else the user's. */
  depotId: string | null;
  schedule: { id: string; name: string } | null;
  /** Null for the first assignment, which also covers earlier dates. */
  validFrom: IsoDate | null;
  anchorDate: IsoDate;
  weekIndex: number | null;
};

export function createScheduleDraft(
  inputs: CalendarInputs,
  params: RootStackParamList['ScheduleSetup'],
  today: IsoDate,
): ScheduleDraft {
  const emptyDraft = { assignmentId: null, depotId: null, schedule: null, anchorDate: today, weekIndex: null };

  const anchorRequest = params?.mode === 'anchor' ? findAnchorRequest(inputs, today) : null;
  if (anchorRequest !== null) {
    const { assignment, validFrom } = anchorRequest;
    // The first assignment is never replaced, because it also covers the dates before the new cycle.
    const isReplaced = assignment.validFrom === validFrom && assignment !== inputs.assignments[0];
    return {
      ...emptyDraft,
      mode: 'anchor',
      assignmentId: isReplaced ? assignment.id : null,
      schedule: getAssignedSchedule(assignment),
      validFrom,
      anchorDate: getLaterDate(validFrom, today),
    };
  }

  const corrected = inputs.assignments.find(({ id }) => params?.mode === 'correct' && id === params.assignmentId);
  if (corrected !== undefined) {
    return {
      mode: 'correct',
      assignmentId: corrected.id,
      depotId: null,
      schedule: getAssignedSchedule(corrected),
      validFrom: corrected === inputs.assignments[0] ? null : corrected.validFrom,
      anchorDate: corrected.anchorDate,
      weekIndex: corrected.anchorWeekIndex,
    };
  }

  const isFirst = inputs.assignments.length === 0;
  return { ...emptyDraft, mode: isFirst ? 'first' : 'change', validFrom: isFirst ? null : today };
}

/** The version on which the week is chosen. */
export function findDraftVersion(draft: ScheduleDraft, versions: readonly ScheduleVersion[]): ScheduleVersion | null {
  return findEffectiveOrFirst(versions, getLaterDate(draft.anchorDate, draft.validFrom ?? draft.anchorDate));
}

/** True when saving would replace another assignment that starts on the same date. The first one has no start date. */
export function hasStartDateConflict(draft: ScheduleDraft, assignments: readonly ScheduleAssignment[]): boolean {
  return assignments.slice(1).some(({ id, validFrom }) => id !== draft.assignmentId && validFrom === draft.validFrom);
}

type AssignmentContext = { assignments: readonly ScheduleAssignment[]; today: IsoDate; newId: string };

/** Null until a schedule is chosen. */
export function buildPendingAssignment(
  { assignmentId, schedule, validFrom, anchorDate }: ScheduleDraft,
  { assignments, today, newId }: AssignmentContext,
): Omit<ScheduleAssignment, 'anchorWeekIndex' | 'anchorVersion'> | null {
  if (schedule === null) return null;
  const replaced = assignments.find(({ id }) => id === assignmentId);
  return {
    id: assignmentId ?? newId,
    scheduleId: schedule.id,
    scheduleName: schedule.name,
    validFrom: validFrom ?? replaced?.validFrom ?? (anchorDate < today ? anchorDate : today),
    anchorDate,
  };
}

/** Null until a schedule and one of the weeks of `version` are chosen. */
export function buildAssignment(
  draft: ScheduleDraft,
  version: ScheduleVersion | null,
  context: AssignmentContext,
): ScheduleAssignment | null {
  const { weekIndex } = draft;
  const pending = buildPendingAssignment(draft, context);
  if (pending === null || version === null || weekIndex === null || weekIndex >= version.weekCount) return null;
  return { ...pending, anchorWeekIndex: weekIndex, anchorVersion: version.version };
}

function getAssignedSchedule({ scheduleId, scheduleName }: ScheduleAssignment): ScheduleDraft['schedule'] {
  return { id: scheduleId, name: scheduleName };
}
