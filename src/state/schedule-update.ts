import { useMemo } from 'react';

import type { IsoDate } from '../domain/dates';
import type { CalendarInputs } from '../domain/resolved-day';
import { type AnchorRequest, findAnchorRequest, listPlanChanges, type PlanChange } from '../domain/schedule-changes';
import type { UnreviewedVersions } from '../storage/schedule-properties';
import { useCalendarInputs } from './calendar-hooks';
import { useToday } from './clock-hooks';
import { useAccountState } from './context';

/** What newly published versions require of the user. `changes` is in date order. */
export type ScheduleUpdate = { anchorRequest: AnchorRequest | null; changes: PlanChange[] };

/** Null when no anchor is missing and no unreviewed version changes an upcoming day. */
export function findScheduleUpdate(
  inputs: CalendarInputs,
  unreviewedVersions: UnreviewedVersions,
  today: IsoDate,
): ScheduleUpdate | null {
  const anchorRequest = findAnchorRequest(inputs, today);
  const allChanges = inputs.scheduleVersions
    .filter(({ scheduleId, version }) => version >= (unreviewedVersions[scheduleId] ?? Infinity))
    .flatMap((version) => listPlanChanges(inputs, version, today));
  // The earliest version's entry wins, because it compares with the plan that the user last saw.
  const changesByDate = new Map(allChanges.reverse().map((change) => [change.date, change]));
  const changes = [...changesByDate.values()].sort((first, second) => first.date.localeCompare(second.date));
  return anchorRequest === null && changes.length === 0 ? null : { anchorRequest, changes };
}

export function useScheduleUpdate(): ScheduleUpdate | null {
  const inputs = useCalendarInputs();
  const unreviewedVersions = useAccountState((state) => state.unreviewedVersions);
  const today = useToday();
  return useMemo(() => findScheduleUpdate(inputs, unreviewedVersions, today), [inputs, unreviewedVersions, today]);
}
