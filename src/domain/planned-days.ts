import { DAYS_PER_WEEK, findEffective, getDaysBetween, getWeekStart, listWeekdays, type IsoDate } from './dates';
import { modulo } from './numbers';
import type { CalendarInputs, PlannedDay } from './resolved-day';
import { REST_ROTATION, type Rotation } from './rotation';
import type { ScheduleAssignment, ScheduleVersion } from './schedule';

type Anchor = Pick<ScheduleAssignment, 'anchorDate' | 'anchorWeekIndex'>;

type PlanLookup = (date: IsoDate) => PlannedDay | null;

/** The versions of an assignment's schedule, each list in ascending order of `version`. */
export type AssignmentVersions = {
  /** The anchor's version and the adjacent ones with the same cycle. */
  anchored: ScheduleVersion[];
  /** Later versions, from the first one with another cycle. */
  unanchored: ScheduleVersion[];
};

const cycleCache = new WeakMap<ScheduleVersion, Rotation[]>();

/** One rotation for each day of the cycle, from the first day of week 1. A day without a template is a rest day. */
export function getCycle(version: ScheduleVersion): readonly Rotation[] {
  let cycle = cycleCache.get(version);
  if (cycle === undefined) {
    const weekdays = listWeekdays(version.weekStartsOn);
    cycle = new Array<Rotation>(version.weekCount * DAYS_PER_WEEK).fill(REST_ROTATION);
    for (const { weekIndex, weekday, ...rotation } of version.templates) {
      cycle[weekIndex * DAYS_PER_WEEK + weekdays.indexOf(weekday)] = rotation;
    }
    cycleCache.set(version, cycle);
  }
  return cycle;
}

/** The first item also covers the dates before its `validFrom`. Null for an empty list. */
export function findEffectiveOrFirst<Item extends { validFrom: IsoDate }>(
  items: readonly Item[],
  date: IsoDate,
): Item | null {
  return findEffective(items, date) ?? items[0] ?? null;
}

/** In ascending order of `version`. */
export function listScheduleVersions(versions: readonly ScheduleVersion[], scheduleId: string): ScheduleVersion[] {
  return versions
    .filter((version) => version.scheduleId === scheduleId)
    .sort((first, second) => first.version - second.version);
}

export function partitionVersions(
  allVersions: readonly ScheduleVersion[],
  assignment: Pick<ScheduleAssignment, 'scheduleId' | 'anchorDate' | 'anchorVersion'>,
): AssignmentVersions {
  const versions = listScheduleVersions(allVersions, assignment.scheduleId);
  const anchorVersion =
    versions.find(({ version }) => version === assignment.anchorVersion) ??
    findEffectiveOrFirst(versions, assignment.anchorDate);
  if (anchorVersion === null) return { anchored: [], unanchored: [] };

  const incompatibleNumbers = versions
    .filter((other) => other.weekCount !== anchorVersion.weekCount || other.weekStartsOn !== anchorVersion.weekStartsOn)
    .map(({ version }) => version);
  const lowerBound = Math.max(...incompatibleNumbers.filter((version) => version < anchorVersion.version));
  const upperBound = Math.min(...incompatibleNumbers.filter((version) => version > anchorVersion.version));
  return {
    anchored: versions.filter(({ version }) => lowerBound < version && version < upperBound),
    unanchored: versions.filter(({ version }) => version >= upperBound),
  };
}

/** Prepares the assignments once, so that each date costs only a few look-ups. */
export function createPlanLookup(inputs: Pick<CalendarInputs, 'assignments' | 'scheduleVersions'>): PlanLookup {
  const periods = inputs.assignments.map((assignment) => ({
    validFrom: assignment.validFrom,
    getPlannedDay: createAssignmentLookup(assignment, partitionVersions(inputs.scheduleVersions, assignment)),
  }));
  return (date) => findEffectiveOrFirst(periods, date)?.getPlannedDay(date) ?? null;
}

function createAssignmentLookup(anchor: Anchor, { anchored, unanchored }: AssignmentVersions): PlanLookup {
  const [firstVersion] = anchored;
  if (firstVersion === undefined) return () => null;

  const { weekCount, weekStartsOn } = firstVersion;
  const anchorWeekStart = getWeekStart(anchor.anchorDate, weekStartsOn);
  return (date) => {
    const cycle = getCycle(findEffective(anchored, date) ?? firstVersion);
    const dayIndex = modulo(
      anchor.anchorWeekIndex * DAYS_PER_WEEK + getDaysBetween(anchorWeekStart, date),
      cycle.length,
    );
    return {
      rotation: cycle[dayIndex] ?? REST_ROTATION,
      weekIndex: Math.floor(dayIndex / DAYS_PER_WEEK),
      weekCount,
      isUnconfirmed: findEffective(unanchored, date) !== null,
    };
  };
}
