import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import type { IsoDate } from '../../domain/dates';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { DAY_RECORDS_QUERY_KEY, DAY_RECORDS_QUERY_OPTIONS } from '../../state/day-record-queries';
import { selectRows } from '../../storage/table';
import { noteTable, photoTable } from '../../storage/tables/day-records';
import { indexNotes, indexPhotos, indexRotations, indexTags, type SearchIndex } from './search-index';

/** `index` is null until the notes and captions are read, and after that fails. */
type SearchIndexResult = { index: SearchIndex | null; isError: boolean; retry: () => void };

/** SQLite's LIKE cannot ignore accents, so the texts are normalised once and searched in memory. */
export function useSearchIndex(today: IsoDate): SearchIndexResult {
  const { personalDatabase } = useAccount();
  const tags = useAccountState((state) => state.tags);
  const dayTags = useAccountState((state) => state.dayTags);
  // Deferred, so that resolving years of days delays neither the first frame nor a save on a screen above this one.
  const inputs = useDeferredValue(useCalendarInputs(), null);

  const { data, isError, refetch } = useQuery({
    ...DAY_RECORDS_QUERY_OPTIONS,
    queryKey: [DAY_RECORDS_QUERY_KEY, 'search-index'],
    queryFn: async () => ({
      note: indexNotes(await selectRows(personalDatabase, noteTable)),
      photo: indexPhotos(await selectRows(personalDatabase, photoTable, "WHERE caption <> ''")),
    }),
    structuralSharing: false,
    // A record that is saved on a screen above this one reloads the index only when the user returns.
    subscribed: useIsFocused(),
  });
  const tag = useMemo(() => indexTags(tags, dayTags), [tags, dayTags]);
  const rotation = useMemo(() => inputs && indexRotations(inputs, today), [inputs, today]);
  const index = useMemo(() => (data && rotation ? { ...data, tag, rotation } : null), [data, tag, rotation]);

  return { index, isError, retry: () => void refetch() };
}
