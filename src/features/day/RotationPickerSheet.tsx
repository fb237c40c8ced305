import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REST_ROTATION, type Rotation } from '../../domain/rotation';
import type { ScheduleVersion } from '../../domain/schedule';
import { listDistinctRotations } from '../../domain/schedule-rotations';
import { matchesSearchTerms, normalizeSearchText, toSearchTerms } from '../../domain/text-search';
import { formatPlaces, getDayTitle } from '../../shared/rotation/day-texts';
import { toDisplayDay } from '../../shared/rotation/display-day';
import { RotationBadge } from '../../shared/rotation/RotationBadge';
import { spacing } from '../../shared/theme/tokens';
import { type Option, OptionSheet } from '../../shared/ui/OptionSheet';
import { SearchField } from '../../shared/ui/SearchField';

const SPARE_ROTATION: Rotation = { ...REST_ROTATION, isRestDay: false, restType: 'headquarters' };

type RotationPickerSheetProps = {
  version: ScheduleVersion;
  onSelect: (rotation: Rotation) => void;
  onClose: () => void;
};

export function RotationPickerSheet({ version, onSelect, onClose }: RotationPickerSheetProps): ReactElement {
  const { t } = useTranslation('day');
  const [query, setQuery] = useState('');
  const rotations = useMemo(() => [SPARE_ROTATION, ...listDistinctRotations(version)], [version]);
  const entries = useMemo(() => rotations.map(createEntry), [rotations]);
  const terms = toSearchTerms(query);

  function selectIndex(index: number): void {
    const rotation = rotations[index];
    if (rotation) onSelect(rotation);
  }

  return (
    <OptionSheet
      isVisible
      title={t('picker.title')}
      header={
        <View style={styles.search}>
          <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
        </View>
      }
      options={entries.filter(({ searchText }) => matchesSearchTerms(searchText, terms)).map(({ option }) => option)}
      emptyMessage={t('picker.empty')}
      onSelect={selectIndex}
      onClose={onClose}
    />
  );
}

function createEntry(rotation: Rotation, index: number): { option: Option<number>; searchText: string } {
  const day = toDisplayDay(rotation);
  const label = getDayTitle(day);
  const subtitle = [formatPlaces(rotation), rotation.description].filter(Boolean).join('\n');
  return {
    option: { value: index, label, subtitle, leading: <RotationBadge day={day} /> },
    searchText: normalizeSearchText(`${rotation.code} ${label} ${subtitle}`),
  };
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
