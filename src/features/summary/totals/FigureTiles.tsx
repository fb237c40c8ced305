import { Footnote } from '../../../shared/ui/Footnote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SummaryFigureName } from '../../../domain/period';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { fitFontSize } from '../../../shared/theme/fit-font-size';
import { spacing, typography } from '../../../shared/theme/tokens';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';
import { formatFigure } from './figure-texts';
import { getDisplayedTotals, type PeriodReport } from './period-report';

const TILE_FIGURES: readonly SummaryFigureName[] = [
  'overtimeMinutes',
  'nightMinutes',
  'publicHolidaysWorked',
  'restDays',
  'absences',
  'restsAway',
  'restDaysWorked',
  'holidayDays',
  'spareDays',
];

const MAX_COLUMN_COUNT = 3;
/** Points at the default font scale. */
const MIN_TILE_WIDTH = 104;
const TILE_GAP = spacing.sm;
const TILE_PADDING = spacing.md;

export function FigureTiles({ report }: { report: PeriodReport }): ReactElement {
  const { t } = useTranslation('summary');
  const { spareDays } = getDisplayedTotals(report).figures;
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * spacing.lg + TILE_GAP;
  const fittingCount = Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  const tileWidth = Math.floor(rowWidth / columnCount - TILE_GAP);
  return (
    <>
      <View style={styles.grid}>
        {TILE_FIGURES.map((figure) => (
          <FigureTile key={figure} figure={figure} report={report} width={tileWidth} fontScale={fontScale} />
        ))}
      </View>
      {spareDays > 0 && <Footnote>{t('hours.spareDays', { count: spareDays })}</Footnote>}
    </>
  );
}

type FigureTileProps = { figure: SummaryFigureName; report: PeriodReport; width: number; fontScale: number };

function FigureTile({ figure, report, width, fontScale }: FigureTileProps): ReactElement {
  const { t } = useTranslation('summary');
  const navigation = useRootNavigation();
  const title = t(`figures.${figure}.title`);
  const value = formatFigure(figure, getDisplayedTotals(report).figures);
  const plannedValue = formatFigure(figure, report.totals.planned.figures);
  const remark = plannedValue === value ? null : t('tile.plan', { value: plannedValue });
  const fontSize = fitFontSize(value, width - 2 * TILE_PADDING, typography.subtitle.fontSize * fontScale);

  return (
    <Card
      aria-label={[title, value, remark].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('FigureDays', { period: report.period, figure })}
      style={[styles.tile, { flexBasis: width }]}
    >
      <Text
        variant="subtitle"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: typography.subtitle.lineHeight * fontScale }}
      >
        {value}
      </Text>
      <Text variant="footnote" weight="medium">
        {title}
      </Text>
      {remark !== null && (
        <Text variant="footnote" color="secondary">
          {remark}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: { flexGrow: 1, gap: 2, padding: TILE_PADDING, borderWidth: 0 },
});
