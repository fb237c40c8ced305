import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../shared/theme/ThemeProvider';
import { radius, spacing } from '../../shared/theme/tokens';
import { getHolidayStyle } from './holiday-style';
import { Legend, LegendItem, SWATCH_SIZE } from './Legend';

const STATUSES = ['confirmed', 'planned'] as const;

/** `hasWorkingDays` adds the bar that RangeCalendar draws under a working day. */
export function HolidayLegend({ hasWorkingDays = false }: { hasWorkingDays?: boolean }): ReactElement {
  const { t } = useTranslation('holidays');
  const { colors } = useTheme();
  return (
    <Legend style={styles.legend}>
      {STATUSES.map((status) => (
        <LegendItem key={status} label={t(`status.${status}`)}>
          <View style={[styles.range, getHolidayStyle(colors, status)]} />
        </LegendItem>
      ))}
      {hasWorkingDays && (
        <LegendItem label={t('workingDay')}>
          <View style={[styles.bar, { backgroundColor: colors.rotation.late.background }]} />
        </LegendItem>
      )}
    </Legend>
  );
}

const styles = StyleSheet.create({
  legend: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
  range: { width: 22, height: SWATCH_SIZE, borderRadius: radius.cell },
  bar: { width: 16, height: 4, borderRadius: radius.pill },
});
