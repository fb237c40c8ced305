import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColleagueHolidays } from '../../api/generated/types.gen';
import { createDepotHolidaysQuery } from '../../api/holidays';
import { type BusiestPeriod, findBusiestPeriod } from '../../domain/date-runs';
import { getMonthRange, getYear, intersectRanges, type IsoMonth } from '../../domain/dates';
import { useAccount, useAccountState } from '../../state/context';
import type { TimelinePerson } from './TimelineRow';

type DepotTimeline = {
  query: UseQueryResult<ColleagueHolidays[]>;
  /** The user, then each colleague who has a shared holiday in the month. */
  people: TimelinePerson[];
  busiestPeriod: BusiestPeriod | null;
};

export function useDepotTimeline(month: IsoMonth): DepotTimeline {
  const { t } = useTranslation('holidays');
  const { api, userId } = useAccount();
  const depotId = useAccountState((state) => state.user.depot.id);
  const ownHolidays = useAccountState((state) => state.holidays);
  const query = useQuery(createDepotHolidaysQuery(api, depotId, getYear(month)));
  const { data: colleagues } = query;

  const timeline = useMemo(() => {
    const monthRange = getMonthRange(month);
    const people = [
      { id: userId, initials: t('depot.you'), isUser: true, holidays: ownHolidays },
      ...(colleagues ?? []).map(({ colleague, holidays }) => ({ ...colleague, isUser: false, holidays })),
    ]
      .map((person) => ({ ...person, holidays: person.holidays.filter((item) => intersectRanges(item, monthRange)) }))
      .filter(({ isUser, holidays }) => isUser || holidays.length > 0);
    const rangesByPerson = people.map(({ holidays }) => holidays);
    return { people, busiestPeriod: findBusiestPeriod(rangesByPerson, monthRange) };
  }, [month, userId, t, ownHolidays, colleagues]);

  return { query, ...timeline };
}
