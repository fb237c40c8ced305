import { useQuery } from '@tanstack/react-query';
import i18next from 'i18next';
import { useMemo } from 'react';

import { createPublicHolidaysQuery, type PublicHolidayLanguage } from '../api/depots';
import type { IsoDate } from '../domain/dates';
import type { Account } from './account';
import { useAccount, useAccountState } from './context';

export async function refreshPublicHolidays(account: Account): Promise<void> {
  const depotId = account.store.getState().user.depot.id;
  await account.queryClient.fetchQuery(createPublicHolidaysQuery(account, depotId, getNameLanguage()));
}

/** The names of the depot's public holidays by date. Empty until the first download. */
export function usePublicHolidayNames(): ReadonlyMap<IsoDate, string> {
  const depotId = useAccountState((state) => state.user.depot.id);
  const { data } = useQuery(createPublicHolidaysQuery(useAccount(), depotId, getNameLanguage()));
  return useMemo(() => new Map(data?.holidays.map(({ date, name }) => [date, name])), [data]);
}

function getNameLanguage(): PublicHolidayLanguage {
  return i18next.language.startsWith('pt') ? 'pt' : 'en';
}
