import type { IsoDate } from '../../domain/dates';
import { partitionVersions } from '../../domain/planned-days';
import type { ScheduleAssignment, ScheduleVersion } from '../../domain/schedule';
import { findDraftVersion, type ScheduleDraft } from './schedule-draft';

/**
 * A week belongs to one cycle, so it must not apply before that cycle's `startDate`. A "split" leaves the corrected
 * assignment as it is and adds one from `startDate`. A "conflict" cannot be saved.
 */
export type CycleBoundary = { kind: 'split' | 'conflict'; startDate: IsoDate };

/** Null unless `draft` would replace days before the cycle of its anchor date. `versions` are those of its schedule. */
export function findCycleBoundary(
  draft: ScheduleDraft,
  versions: readonly ScheduleVersion[],
  assignments: readonly ScheduleAssignment[],
): CycleBoundary | null {
  const cycleVersions = listCycleVersions(draft, versions);
  const [startDate] = cycleVersions.map(({ validFrom }) => validFrom).sort();
  // The first version also covers earlier dates.
  if (startDate === undefined || cycleVersions[0] === versions[0]) return null;
  if (draft.validFrom !== null && draft.validFrom >= startDate) return null;

  const corrected = assignments.find(({ id }) => id === draft.assignmentId);
  if (corrected === undefined) return draft.mode === 'first' ? null : { kind: 'conflict', startDate };

  const isStartEdited = draft.validFrom !== null && draft.validFrom !== corrected.validFrom;
  if (isStartEdited) return { kind: 'conflict', startDate };

  // An assignment that was set up during the cycle has no days from an earlier one.
  const isSetUpInCycle =
    corrected.scheduleId === draft.schedule?.id
      ? cycleVersions.some(({ version }) => version <= corrected.anchorVersion)
      : startDate <= corrected.validFrom;
  if (isSetUpInCycle) return null;

  const next = assignments[assignments.indexOf(corrected) + 1];
  const endsBeforeCycle = next !== undefined && next.validFrom <= startDate;
  return { kind: endsBeforeCycle ? 'conflict' : 'split', startDate };
}

/** The draft to save. */
export function applyCycleBoundary(draft: ScheduleDraft, boundary: CycleBoundary | null): ScheduleDraft {
  return boundary?.kind === 'split' ? { ...draft, assignmentId: null, validFrom: boundary.startDate } : draft;
}

/** The version on which the week is chosen, and the adjacent ones with the same cycle. */
function listCycleVersions(draft: ScheduleDraft, versions: readonly ScheduleVersion[]): ScheduleVersion[] {
  const version = findDraftVersion(draft, versions);
  if (version === null) return [];
  const anchor = { scheduleId: version.scheduleId, anchorDate: draft.anchorDate, anchorVersion: version.version };
  return partitionVersions(versions, anchor).anchored;
}
