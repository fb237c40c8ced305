import { DAYS_PER_WEEK, findEffective, getLaterDate, getRangeFrom, listDates, type IsoDate } from './dates';
import { createPlanLookup, partitionVersions } from './planned-days';
import type { CalendarInputs } from './resolved-day';
import { areRotationsEqual, type Rotation } from './rotation';
import type { ScheduleAssignment, ScheduleVersion } from './schedule';

/** An assignment with a new anchor on `version`, starting at `validFrom`, confirms the unconfirmed days. */
export type AnchorRequest = { assignment: ScheduleAssignment; version: ScheduleVersion; validFrom: IsoDate };

export type PlanChange = { date: IsoDate; previous: Rotation; next: Rotation; hasOverride: boolean };

const MIN_COMPARED_DAYS = 60;

/** The earliest version that leaves today or a later day unconfirmed. Null when every such day has an anchor. */
export function findAnchorRequest(inputs: CalendarInputs, today: IsoDate): AnchorRequest | null {
  for (const [index, assignment] of inputs.assignments.entries()) {
    const { unanchored } = partitionVersions(inputs.scheduleVersions, assignment);
    const version = findEffective(unanchored, getLaterDate(today, assignment.validFrom)) ?? unanchored[0];
    if (version === undefined) continue;

    const validFrom = getLaterDate(version.validFrom, assignment.validFrom);
    const nextAssignment = inputs.assignments[index + 1];
    const isSuperseded = nextAssignment !== undefined && nextAssignment.validFrom <= getLaterDate(validFrom, today);
    if (!isSuperseded) return { assignment, version, validFrom };
  }
  return null;
}

/**
 * The upcoming planned days that differ because of `version` and the later versions of its schedule, all of which are
 * in `inputs`. It compares one whole cycle, and at least 60 days, from the later of `today` and `version.validFrom`,
 * and again from the date of each pending version that `version` replaces.
 */
export function listPlanChanges(inputs: CalendarInputs, version: ScheduleVersion, today: IsoDate): PlanChange[] {
  const earlierVersions = inputs.scheduleVersions.filter(
    (other) => other.scheduleId !== version.scheduleId || other.version < version.version,
  );
  // An anchor that was chosen for a new cycle has no meaning in the earlier versions.
  const earlierAssignments = inputs.assignments.filter((assignment) =>
    partitionVersions(inputs.scheduleVersions, assignment).anchored.some((other) => earlierVersions.includes(other)),
  );
  const getPreviousPlan = createPlanLookup({ assignments: earlierAssignments, scheduleVersions: earlierVersions });
  const getNextPlan = createPlanLookup(inputs);
  const dayCount = Math.max(MIN_COMPARED_DAYS, version.weekCount * DAYS_PER_WEEK);
  const firstDate = getLaterDate(today, version.validFrom);
  const replacedDates = earlierVersions
    .filter(({ scheduleId, validFrom }) => scheduleId === version.scheduleId && validFrom > firstDate)
    .map(({ validFrom }) => validFrom);
  const dates = [firstDate, ...replacedDates].flatMap((startDate) => listDates(getRangeFrom(startDate, dayCount)));

  return [...new Set(dates)].sort().flatMap((date) => {
    const previous = getPreviousPlan(date)?.rotation;
    const next = getNextPlan(date)?.rotation;
    if (previous === undefined || next === undefined || areRotationsEqual(previous, next)) return [];
    return [{ date, previous, next, hasOverride: inputs.overridesByDate.has(date) }];
  });
}
