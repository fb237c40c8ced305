import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { Text } from '../../shared/ui/Text';
import { DayTile } from './DayTile';
import { DAY_CATEGORIES } from './year-days';

const SWATCH_SIZE = 14;

/** Hidden from screen readers, which get the days in words from each month. */
export function YearLegend(): ReactElement {
  const { t } = useTranslation(['holidays', 'common']);
  return (
    <View aria-hidden style={styles.legend}>
      {DAY_CATEGORIES.map((category) => (
        <LegendItem key={category} label={t(`year.legend.${category}`)}>
          <DayTile category={category} size={SWATCH_SIZE} />
        </LegendItem>
      ))}
      <LegendItem label={t('year.legend.publicHoliday')}>
        <DayTile category="rest" ring="publicHoliday" size={SWATCH_SIZE} />
      </LegendItem>
      <LegendItem label={t('common:dates.today')}>
        <DayTile category="rest" ring="today" size={SWATCH_SIZE} />
      </LegendItem>
    </View>
  );
}

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.item}>
      {children}
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
