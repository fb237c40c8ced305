import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMonth } from '../../../shared/i18n/format-date';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme/tokens';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { formatHours } from './figure-texts';
import { getDisplayedTotals, type PeriodReport } from './period-report';

type HoursCardProps = { report: PeriodReport; children: ReactNode };

export function HoursCard({ report, children }: HoursCardProps): ReactElement {
  const { t } = useTranslation('summary');
  const navigation = useRootNavigation();
  const { period, totals, status } = report;
  const { workedMinutes } = getDisplayedTotals(report).figures;

  const title = t(`hours.${status}`);
  const hours = formatHours(workedMinutes);
  const periodName = period.kind === 'year' ? String(period.year) : formatMonth(period.month);
  const comparison =
    status === 'current'
      ? t('hours.ofPlan', { hours: formatHours(totals.planned.figures.workedMinutes), period: periodName })
      : t('hours.inPeriod', { period: periodName });

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title}, ${hours} ${comparison}`}
        onPress={() => navigation.navigate('FigureDays', { period, figure: 'workedMinutes' })}
      >
        <View style={styles.titleRow}>
          <Text variant="caption" color="secondary" style={styles.fill}>
            {title}
          </Text>
          <Icon name="chevron_right" size={20} color="secondary" />
        </View>
        <View style={styles.figureRow}>
          <Text variant="figure">{hours}</Text>
          <Text variant="caption" color="secondary">
            {comparison}
          </Text>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  fill: { flex: 1 },
});
