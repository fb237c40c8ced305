import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createDepotsQuery } from '../../api/depots';
import type { DepotResponse, ScheduleSummary } from '../../api/generated/types.gen';
import { createSchedulesQuery, createScheduleVersionsQuery } from '../../api/schedules';
import { listScheduleVersions } from '../../domain/planned-days';
import type { ScheduleVersion } from '../../domain/schedule';
import { useAccount, useAccountState } from '../../state/context';
import type { ScheduleDraft } from './schedule-draft';

/** What the server offers for a draft. */
export type ScheduleCatalog = {
  depots: DepotResponse[];
  depot: DepotResponse;
  /** Those of `depot`. */
  schedules: ScheduleSummary[];
  /** Those of the draft's schedule. The stored ones serve until the server answers, so a correction works offline. */
  versions: ScheduleVersion[];
  schedulesQuery: UseQueryResult;
  versionsQuery: UseQueryResult;
  refetch(): Promise<unknown>;
};

export function useScheduleCatalog(draft: ScheduleDraft): ScheduleCatalog {
  const { api } = useAccount();
  const ownDepot = useAccountState((state) => state.user.depot);
  const allStoredVersions = useAccountState((state) => state.scheduleVersions);
  const scheduleId = draft.schedule?.id ?? '';
  const hasSchedule = draft.schedule !== null;

  const depotsQuery = useQuery(createDepotsQuery(api));
  const schedulesQuery = useQuery(createSchedulesQuery(api));
  const versionsQuery = useQuery({ ...createScheduleVersionsQuery(api, scheduleId), enabled: hasSchedule });

  const versions = useMemo(() => {
    const storedVersions = listScheduleVersions(allStoredVersions, scheduleId);
    const fetchedVersions = versionsQuery.data ?? [];
    return fetchedVersions.length > storedVersions.length ? fetchedVersions : storedVersions;
  }, [allStoredVersions, scheduleId, versionsQuery.data]);

  const allSchedules = schedulesQuery.data ?? [];
  const depots = depotsQuery.data ?? [ownDepot];
  const depotId = draft.depotId ?? allSchedules.find(({ id }) => id === scheduleId)?.depotId ?? ownDepot.id;
  const depot = depots.find(({ id }) => id === depotId) ?? ownDepot;
  return {
    depots,
    depot,
    schedules: allSchedules.filter((schedule) => schedule.depotId === depot.id),
    versions,
    schedulesQuery,
    versionsQuery,
    refetch: () =>
      Promise.all([depotsQuery.refetch(), schedulesQuery.refetch(), hasSchedule && versionsQuery.refetch()]),
  };
}
