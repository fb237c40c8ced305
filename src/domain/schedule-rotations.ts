import type { IsoDate } from './dates';
import { findEffectiveOrFirst, getCycle, partitionVersions } from './planned-days';
import type { CalendarInputs } from './resolved-day';
import { getRotationKey, isTimedRotation, type TimedRotation } from './rotation';
import type { ScheduleVersion } from './schedule';

/** The version that gives the plan for `date`. Null without a schedule. */
export function findPlanVersion(inputs: CalendarInputs, date: IsoDate): ScheduleVersion | null {
  const assignment = findEffectiveOrFirst(inputs.assignments, date);
  if (assignment === null) return null;
  return findEffectiveOrFirst(partitionVersions(inputs.scheduleVersions, assignment).anchored, date);
}

/** Each timed rotation of `version` once, in ascending order of start time. */
export function listDistinctRotations(version: ScheduleVersion): TimedRotation[] {
  const timedRotations = getCycle(version).filter(isTimedRotation);
  const rotationsByKey = new Map(timedRotations.map((rotation) => [getRotationKey(rotation), rotation]));
  return [...rotationsByKey.values()].sort((first, second) => first.startTime.localeCompare(second.startTime));
}
