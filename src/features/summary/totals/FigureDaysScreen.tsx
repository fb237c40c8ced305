import { joinDetails } from '../../../shared/i18n/join-details';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { calculatePeriodTotals, getPeriodStatus } from '../../../domain/period';
import type { PeriodTotals } from '../../../domain/totals';
import { formatMonth } from '../../../shared/i18n/format-date';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme/tokens';
import { Banner } from '../../../shared/ui/Banner';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { RowGroup, RowGroupItem } from '../../../shared/ui/RowGroup';
import { Screen, screenStyles } from '../../../shared/ui/Screen';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { useNow, useToday } from '../../../state/clock-hooks';
import { useTotalsInputs } from '../../../state/pay-hooks';
import { usePublicHolidayNames } from '../../../state/public-holidays';
import { FigureCard } from '../FigureCard';
import { PayRulesRow } from '../pay-rules/PayRulesRow';
import { explainDay, formatTotal, listMonthSections } from './figure-breakdown';
import { formatPeriod } from './figure-texts';
import { MeasuredDayRow } from './MeasuredDayRow';

export function FigureDaysScreen({ route }: RootScreenProps<'FigureDays'>): ReactElement {
  const { t } = useTranslation('summary');
  const { period, ...query } = route.params;
  const { figure, absenceCode } = query;
  const inputs = useTotalsInputs();
  const publicHolidayNames = usePublicHolidayNames();
  const now = useNow();
  const [scope, setScope] = useState<keyof PeriodTotals>('soFar');

  const totals = useMemo(() => calculatePeriodTotals(inputs, period, now), [inputs, period, now]);
  const status = getPeriodStatus(totals, useToday());
  const { days } = totals[status === 'current' ? scope : 'planned'];
  const label = joinDetails([absenceCode, formatPeriod(period), status === 'future' && t('tile.planned')]);

  const header = (
    <View style={styles.header}>
      {status === 'current' && <ScopeControl value={scope} onChange={setScope} />}
      <FigureCard label={label} value={formatTotal(days, query)} explanation={t(`figures.${figure}.rule`)} />
      {figure === 'publicHolidaysWorked' && publicHolidayNames.size === 0 && (
        <Banner icon="cloud_off" message={t('days.noPublicHolidays')} />
      )}
      {(figure === 'overtimeMinutes' || figure === 'nightMinutes') && (
        <RowGroup>
          <PayRulesRow />
        </RowGroup>
      )}
    </View>
  );

  return (
    <Screen variant="fixed">
      <SectionList
        sections={listMonthSections(days, query)}
        keyExtractor={({ date }) => date}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState icon="event" title={t('days.empty')} message={t('days.emptyMessage')} />}
        renderSectionHeader={({ section }) => (
          <SectionHeader variant="list" title={`${formatMonth(section.month)} · ${section.total}`} />
        )}
        renderItem={({ item, index, section }) => (
          <RowGroupItem index={index} count={section.data.length}>
            <MeasuredDayRow day={item} {...explainDay(item, query, publicHolidayNames)} />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}

type ScopeControlProps = { value: keyof PeriodTotals; onChange: (scope: keyof PeriodTotals) => void };

function ScopeControl(props: ScopeControlProps): ReactElement {
  const { t } = useTranslation('summary');
  return (
    <SegmentedControl
      {...props}
      label={t('period.scope')}
      options={[
        { value: 'soFar', label: t('period.soFar') },
        { value: 'planned', label: t('period.wholePlan') },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
