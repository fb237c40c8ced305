import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import type { ScheduleVersion } from '../../domain/schedule';
import { spacing } from '../../shared/theme/tokens';
import { screenStyles } from '../../shared/ui/Screen';
import { SearchField } from '../../shared/ui/SearchField';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { listRotationWeeks, searchRotationWeeks } from './rotation-weeks';
import { WeekdayHeader, WeekListFooter, WeekRow } from './WeekRow';

/** A shorter rotation is quicker to scroll than to search. */
const MIN_SEARCHABLE_WEEK_COUNT = 13;

type WeekPickerProps = {
  version: ScheduleVersion;
  selectedWeekIndex: number | null;
  onSelect: (weekIndex: number) => void;
  /** Scrolls with the weeks. */
  header: ReactNode;
};

export function WeekPicker({ version, selectedWeekIndex, onSelect, header }: WeekPickerProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [searchText, setSearchText] = useState('');
  const { weekCount, weekStartsOn } = version;
  const isSearchable = weekCount >= MIN_SEARCHABLE_WEEK_COUNT;
  const allWeeks = useMemo(() => listRotationWeeks(version), [version]);
  const weeks = useMemo(
    () => searchRotationWeeks(allWeeks, isSearchable ? searchText : ''),
    [allWeeks, isSearchable, searchText],
  );

  return (
    <SectionList
      sections={[{ data: weeks }]}
      keyExtractor={({ weekIndex }) => String(weekIndex)}
      stickySectionHeadersEnabled
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenStyles.listContent}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SectionHeader title={t('setup.weekQuestion')} />
          {isSearchable && (
            <SearchField label={t('setup.searchWeeks')} value={searchText} onChangeText={setSearchText} />
          )}
        </View>
      }
      renderSectionHeader={() => <WeekdayHeader weekStartsOn={weekStartsOn} />}
      renderItem={({ item }) => (
        <WeekRow
          week={item}
          weekStartsOn={weekStartsOn}
          isSelected={item.weekIndex === selectedWeekIndex}
          onSelect={onSelect}
        />
      )}
      renderSectionFooter={() => <WeekListFooter message={weeks.length === 0 ? t('setup.noMatchingWeek') : null} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
