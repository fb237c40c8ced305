import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createPublicHolidaysQuery } from '../api/depots';
import type { IsoDate } from '../domain/dates';
import type { Account } from './account';
import { useAccount, useAccountState } from './context';

export async function refreshPublicHolidays({ api, queryClient, store }: Account): Promise<void> {
  await queryClient.fetchQuery(createPublicHolidaysQuery(api, store.getState().user.depot.id));
}

/** The names of the depot's public holidays by date. Empty until the first download. */
export function usePublicHolidayNames(): ReadonlyMap<IsoDate, string> {
  const depotId = useAccountState((state) => state.user.depot.id);
  const { data } = useQuery(createPublicHolidaysQuery(useAccount().api, depotId));
  return useMemo(() => new Map(data?.holidays.map(({ date, name }) => [date, name])), [data]);
}
