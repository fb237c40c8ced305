import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { IsoDate } from '../../domain/dates';
import type { Tag } from '../../domain/day-records';
import { useAccountState } from '../../state/context';

export function useTagsOfDay(date: IsoDate): Tag[] {
  return useAccountState(
    useShallow(({ tags, dayTags }) => {
      const tagIds = dayTags.filter((dayTag) => dayTag.date === date).map(({ tagId }) => tagId);
      return tags.filter(({ id }) => tagIds.includes(id));
    }),
  );
}

/** A tag that is on no day has no entry. */
export function useDayCountsByTagId(): ReadonlyMap<string, number> {
  const dayTags = useAccountState((state) => state.dayTags);
  return useMemo(() => {
    const dayCounts = new Map<string, number>();
    for (const { tagId } of dayTags) dayCounts.set(tagId, (dayCounts.get(tagId) ?? 0) + 1);
    return dayCounts;
  }, [dayTags]);
}
