import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addMonths, getYear, MONTHS_PER_YEAR } from '../../domain/dates';
import { spacing } from '../../shared/theme/tokens';
import { Chip } from '../../shared/ui/Chip';
import { OptionSheet } from '../../shared/ui/OptionSheet';
import { useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { ExportButton } from './ExportButton';
import { type MonthStore, useSelectedMonth } from './month-selection';

const MIN_PAST_YEAR_COUNT = 3;

export function SummaryHeaderActions({ monthStore }: { monthStore: MonthStore }): ReactElement {
  const { t } = useTranslation('summary');
  const [isOpen, setIsOpen] = useState(false);
  const month = useSelectedMonth(monthStore);
  const year = getYear(month);
  const years = useSelectableYears(year);
  return (
    <View style={styles.row}>
      <ExportButton month={month} />
      <Chip
        label={String(year)}
        aria-label={t('period.yearButton', { year })}
        trailingIcon="keyboard_arrow_down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('period.chooseYear')}
        options={years.map((value) => ({ value, label: String(value) }))}
        value={year}
        onSelect={(nextYear) => monthStore.setState(addMonths(month, (nextYear - year) * MONTHS_PER_YEAR))}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

/** From next year back to the first schedule or entry, in descending order. */
function useSelectableYears(selectedYear: number): number[] {
  const today = useToday();
  const firstAssignmentYear = useAccountState((state) => getYear(state.assignments[0]?.validFrom ?? today));
  const firstEntryYear = useAccountState((state) => getYear(state.entries[0]?.date ?? today));
  const firstYear = Math.min(getYear(today) - MIN_PAST_YEAR_COUNT, firstAssignmentYear, firstEntryYear, selectedYear);
  const lastYear = Math.max(getYear(today) + 1, selectedYear);
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => lastYear - index);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm },
});
