import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, Rect } from 'react-native-svg';

import { type IsoMonth, MINUTES_PER_HOUR } from '../../../domain/dates';
import type { MonthTotals } from '../../../domain/totals';
import { formatMonth } from '../../../shared/i18n/format-date';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { radius, spacing } from '../../../shared/theme/tokens';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { formatHours } from './figure-texts';

const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 2;
const BAR_SHAPE = { x: '12%', width: '76%', rx: 5 };
const MONTH_LABEL_SIZE = 20;

type HoursGraphProps = {
  months: readonly MonthTotals[];
  selectedMonth: IsoMonth | null;
  onSelect: (month: IsoMonth) => void;
};

export function HoursGraph({ months, selectedMonth, onSelect }: HoursGraphProps): ReactElement {
  const { t } = useTranslation('summary');
  const maxMinutes = Math.max(1, ...months.map(({ planned }) => planned.figures.workedMinutes));
  return (
    <View role="radiogroup" aria-label={t('graph.label')} style={styles.graph}>
      {months.map((totals, monthIndex) => (
        // The index is the key, so a change of year updates the bars without mounting them again.
        <MonthBar
          key={monthIndex}
          totals={totals}
          pointsPerMinute={MAX_BAR_HEIGHT / maxMinutes}
          isSelected={totals.month === selectedMonth}
          onPress={() => onSelect(totals.month)}
        />
      ))}
    </View>
  );
}

type MonthBarProps = { totals: MonthTotals; pointsPerMinute: number; isSelected: boolean; onPress: () => void };

function MonthBar({ totals, pointsPerMinute, isSelected, onPress }: MonthBarProps): ReactElement {
  const { t } = useTranslation('summary');
  const { accent } = useTheme().colors;
  const workedMinutes = totals.soFar.figures.workedMinutes;
  const plannedMinutes = totals.planned.figures.workedMinutes;
  const workedHeight = workedMinutes * pointsPerMinute;
  const height = Math.max(MIN_BAR_HEIGHT, plannedMinutes * pointsPerMinute);
  const clipPathId = `bar-${totals.month}`;
  const weight = isSelected ? 'bold' : 'regular';
  const label = t('graph.bar', {
    month: formatMonth(totals.month),
    worked: formatHours(workedMinutes),
    planned: formatHours(plannedMinutes),
  });

  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress} style={styles.column}>
      <Text color={isSelected ? 'accent' : 'secondary'} weight={weight} allowFontScaling={false} style={styles.hours}>
        {Math.round(plannedMinutes / MINUTES_PER_HOUR)}
      </Text>
      <Svg width="100%" height={height}>
        <Defs>
          <ClipPath id={clipPathId}>
            <Rect {...BAR_SHAPE} height={height} />
          </ClipPath>
        </Defs>
        <Rect {...BAR_SHAPE} height={height} fill={accent.subtle} />
        <Rect
          y={height - workedHeight}
          width="100%"
          height={workedHeight}
          fill={accent.default}
          clipPath={`url(#${clipPathId})`}
        />
      </Svg>
      <View style={[styles.month, isSelected && { backgroundColor: accent.default }]}>
        <Text
          variant="footnote"
          color={isSelected ? 'onAccent' : 'secondary'}
          weight={weight}
          maxFontSizeMultiplier={1.2}
        >
          {formatMonth(totals.month, 'narrow')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  graph: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  // Twelve columns cannot each be 44 pt wide. PeriodControl reaches the same months with full-size buttons.
  column: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  hours: { fontSize: 10, lineHeight: 12 },
  month: {
    width: MONTH_LABEL_SIZE,
    height: MONTH_LABEL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
