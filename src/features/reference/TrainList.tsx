import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReferenceEntry } from '../../domain/reference-search';
import { getActualRotation, resolveDay } from '../../domain/resolve-days';
import { normalizeSearchText } from '../../domain/text-search';
import { listTrainNumberCandidates } from '../../domain/timetable';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { selectCalendarInputs } from '../../state/selectors';
import { pickEntries } from './list-rows';
import { PinButton } from './PinButton';
import { useRecordRecentEntry } from './recent-entries';
import { ReferenceList } from './ReferenceList';
import { useTimetableStatus } from './table-status';
import { getTrainEntryId, type TimetableItem, useTimetableEntries } from './timetable-hooks';
import { TrainTimetable } from './TrainTimetable';

/** Typing 4412 passes through train 44, which must not become a recent entry. */
const RECENT_ENTRY_DELAY_MS = 1_500;

export function TrainList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('reference');
  const navigation = useRootNavigation();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const { data: entries } = useTimetableEntries();
  const description = useAccountState(
    (state) => getActualRotation(resolveDay(selectCalendarInputs(state), today))?.description ?? '',
  );

  const sections = useMemo(() => {
    const ownTrainIds = listTrainNumberCandidates(description).map(getTrainEntryId);
    return [
      { title: t('sections.ownTrains'), entries: pickEntries(entries ?? [], ownTrainIds) },
      { title: t('sections.stations'), entries: (entries ?? []).filter(({ item }) => item.kind === 'station') },
    ];
  }, [entries, description, t]);

  const searchCode = normalizeSearchText(query);
  const exactMatch = entries?.find((entry) => entry.searchCode === searchCode);
  const expandedResult =
    exactMatch?.item.kind === 'train'
      ? {
          entryId: exactMatch.id,
          content: (
            <TrainTimetable
              trainNumber={exactMatch.item.train.trainNumber}
              date={chosenDate ?? today}
              onChangeDate={setChosenDate}
            />
          ),
        }
      : undefined;
  useRecordRecentEntry(expandedResult?.entryId ?? null, RECENT_ENTRY_DELAY_MS);

  function renderEntry({ id, item }: ReferenceEntry<TimetableItem>): ReactElement {
    if (item.kind === 'station') {
      return (
        <ListRow
          icon="location_on"
          title={item.name}
          control={<PinButton entryId={id} name={item.name} />}
          onPress={() => navigation.navigate('Station', { name: item.name, date: today })}
        />
      );
    }
    const { trainNumber, origin, destination, variantCount } = item.train;
    const route = `${origin} → ${destination}`;
    return (
      <ListRow
        icon="train"
        variant="strong"
        title={trainNumber}
        subtitle={variantCount > 1 ? `${route} · ${t('train.variantCount', { count: variantCount })}` : route}
        control={<PinButton entryId={id} name={trainNumber} />}
        onPress={() => navigation.navigate('Timetable', { trainNumber, date: today })}
      />
    );
  }

  return (
    <ReferenceList
      icon="train"
      query={query}
      status={useTimetableStatus()}
      entries={entries}
      sections={sections}
      renderEntry={renderEntry}
      expandedResult={expandedResult}
    />
  );
}
