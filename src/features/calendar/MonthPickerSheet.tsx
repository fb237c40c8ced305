import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getYear, type IsoMonth, listMonths } from '../../domain/dates';
import { formatMonth } from '../../shared/i18n/format-date';
import { useRootNavigation } from '../../shared/navigation/routes';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { radius, spacing } from '../../shared/theme/tokens';
import { BottomSheet } from '../../shared/ui/BottomSheet';
import { Button } from '../../shared/ui/Button';
import { Chip, ChipRow } from '../../shared/ui/Chip';
import { IconButton } from '../../shared/ui/IconButton';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import { LegendSheet } from './LegendSheet';

const YEAR_VIEW_OFFSETS = [0, 1, 2, 3];

type MonthPickerSheetProps = {
  month: IsoMonth;
  currentMonth: IsoMonth;
  onSelect: (month: IsoMonth) => void;
  onClose: () => void;
};

export function MonthPickerSheet({ month, currentMonth, onSelect, onClose }: MonthPickerSheetProps): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useRootNavigation();
  const [year, setYear] = useState(getYear(month));
  const [isLegendOpen, setIsLegendOpen] = useState(false);

  function selectMonth(selectedMonth: IsoMonth): void {
    onClose();
    onSelect(selectedMonth);
  }

  function openYearView(selectedYear: number): void {
    onClose();
    navigation.navigate('YearView', { year: selectedYear });
  }

  return (
    <BottomSheet isVisible title={t('picker.title')} onClose={onClose}>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron_left"
          color="accent"
          label={t('picker.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text aria-live="polite" variant="subtitle" isTabular>
          {year}
        </Text>
        <IconButton
          icon="chevron_right"
          color="accent"
          label={t('picker.nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.months}>
        {listMonths(year).map((option) => (
          <MonthOption
            key={option}
            month={option}
            isSelected={option === month}
            isCurrent={option === currentMonth}
            onSelect={selectMonth}
          />
        ))}
      </View>
      <SectionHeader title={t('picker.yearView')} />
      <ChipRow>
        {YEAR_VIEW_OFFSETS.map((offset) => (
          <Chip
            key={offset}
            label={String(year + offset)}
            aria-label={t('picker.openYear', { year: year + offset })}
            onPress={() => openYearView(year + offset)}
          />
        ))}
      </ChipRow>
      <Button variant="text" size="small" icon="help" label={t('legend.title')} onPress={() => setIsLegendOpen(true)} />
      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
    </BottomSheet>
  );
}

type MonthOptionProps = {
  month: IsoMonth;
  isSelected: boolean;
  isCurrent: boolean;
  onSelect: (month: IsoMonth) => void;
};

function MonthOption({ month, isSelected, isCurrent, onSelect }: MonthOptionProps): ReactElement {
  const { colors } = useTheme();
  const unselectedColor = isCurrent ? 'accent' : 'primary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatMonth(month, 'withYear')}
      onPress={() => onSelect(month)}
      style={[styles.month, { backgroundColor: isSelected ? colors.accent.default : colors.background.field }]}
    >
      <Text
        weight={isSelected || isCurrent ? 'bold' : 'medium'}
        color={isSelected ? 'onAccent' : unselectedColor}
        maxFontSizeMultiplier={1.5}
      >
        {formatMonth(month, 'short')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginTop: -spacing.sm },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Four months a row.
  month: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
