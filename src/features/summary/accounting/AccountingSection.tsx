import { StyleSheet } from 'react-native';
import { Text } from '../../../shared/ui/Text';
import { RowContainer } from '../../../shared/ui/RowContainer';
import { Footnote } from '../../../shared/ui/Footnote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonth, getMonthRange, type IsoMonth } from '../../../domain/dates';
import { formatMonth } from '../../../shared/i18n/format-date';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { useToday } from '../../../state/clock-hooks';
import { useMonthAccounting, usePayslipCheck } from '../../../state/pay-hooks';
import { PayRulesRow } from '../pay-rules/PayRulesRow';
import { PayslipRow } from '../payslip/PayslipRow';
import { AllowanceRow, EntryRow, EstimateRows } from './accounting-rows';
import { NoRatesBanner } from './NoRatesBanner';

export function AccountingSection({ month }: { month: IsoMonth }): ReactElement {
  const { t } = useTranslation('pay');
  const navigation = useRootNavigation();
  const today = useToday();
  const accounting = useMonthAccounting(month);
  const hasPayslipCheck = usePayslipCheck(month) !== null;
  const { allowanceLines, entries, hasRates } = accounting;
  const hasLines = allowanceLines.length + entries.length > 0;
  const hasFutureDays = allowanceLines.some(({ dates }) => dates.some((date) => date >= today));
  const newEntryDate = getMonth(today) === month ? today : getMonthRange(month).startDate;

  return (
    <>
      <SectionHeader
        title={t('accounting.title', { month: formatMonth(month, 'withYear') })}
        action={{
          label: t('accounting.addEntry'),
          onPress: () => navigation.navigate('Entry', { date: newEntryDate }),
        }}
      />
      {!hasRates && <NoRatesBanner month={month} />}
      <RowGroup>
        {allowanceLines.map((line) => (
          <AllowanceRow key={line.id} line={line} month={month} />
        ))}
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {hasLines ? (
          <EstimateRows accounting={accounting} onPress={() => navigation.navigate('NetEstimate', { month })} />
        ) : (
          <RowContainer>
            <Text color="secondary" style={styles.emptyText}>
              {t('accounting.empty')}
            </Text>
          </RowContainer>
        )}
      </RowGroup>
      {hasFutureDays && <Footnote>{t('accounting.includesFutureDays')}</Footnote>}
      <RowGroup>
        {(hasLines || hasPayslipCheck) && <PayslipRow accounting={accounting} />}
        {hasRates && <PayRulesRow />}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  emptyText: { flex: 1 },
});
