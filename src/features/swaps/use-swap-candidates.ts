import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { TRANSIENT_QUERY_OPTIONS } from '../../api/query-client';
import { createSwapCandidatesQuery } from '../../api/swaps';
import { getDaysBetween, type IsoDate } from '../../domain/dates';
import { findSwapCandidates, SHARED_DAY_COUNT, type SwapCandidate } from '../../domain/swap-candidates';
import type { SwapKind } from '../../domain/swaps';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useToday } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';

export type CandidateSearch = {
  status: 'loading' | 'failed' | 'out-of-range' | 'done';
  candidates: SwapCandidate[];
  retry: () => void;
};

/** Colleagues' days are never stored on the phone, so withdrawing consent takes effect. */
export function useSwapCandidates(date: IsoDate, kind: SwapKind): CandidateSearch {
  const { api } = useAccount();
  const inputs = useCalendarInputs();
  const limits = useAccountState((state) => state.settings.workingTimeLimits);
  const daysAhead = getDaysBetween(useToday(), date);
  const isInRange = daysAhead >= 0 && daysAhead < SHARED_DAY_COUNT;

  const query = useQuery({
    ...createSwapCandidatesQuery(api, date),
    ...TRANSIENT_QUERY_OPTIONS,
    gcTime: 0,
    enabled: isInRange,
  });
  const calendars = query.data;
  const candidates = useMemo(
    () => findSwapCandidates(inputs, { date, kind }, calendars ?? [], limits),
    [inputs, date, kind, calendars, limits],
  );

  function getStatus(): CandidateSearch['status'] {
    if (!isInRange) return 'out-of-range';
    if (calendars !== undefined) return 'done';
    return query.isError ? 'failed' : 'loading';
  }

  return { status: getStatus(), candidates, retry: () => void query.refetch() };
}
