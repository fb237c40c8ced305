import { joinDetails } from '../../../shared/i18n/join-details';
import { Footnote } from '../../../shared/ui/Footnote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type AccountingEntry, isEntryTaxable } from '../../../domain/accounting';
import type { AllowanceLine } from '../../../domain/allowances';
import type { IsoMonth } from '../../../domain/dates';
import { getPayRulesOn } from '../../../domain/pay-rules';
import { formatMonth } from '../../../shared/i18n/format-date';
import { formatMoney } from '../../../shared/i18n/format-number';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { useAccountState } from '../../../state/context';
import { useCurrency, useMonthAccounting } from '../../../state/pay-hooks';
import { FigureCard } from '../FigureCard';
import { AllowanceRow, AmountRow, EntryRow, EstimateRows } from './accounting-rows';
import { describeEntry, formatBasisPoints } from './pay-texts';

export function NetEstimateScreen({ route }: RootScreenProps<'NetEstimate'>): ReactElement {
  const { t } = useTranslation('pay');
  const { month } = route.params;
  const accounting = useMonthAccounting(month);
  const { allowanceLines, entries, grossAmount, deductionAmount, netAmount } = accounting;

  return (
    <Screen>
      <FigureCard
        label={formatMonth(month, 'withYear')}
        value={formatMoney(netAmount, useCurrency())}
        explanation={t('estimate.explanation')}
      />
      <LineGroup
        title={t('taxable')}
        month={month}
        allowanceLines={allowanceLines.filter(({ allowance }) => allowance.isTaxable)}
        entries={entries.filter(isEntryTaxable)}
        areRatesVisible
      />
      <LineGroup
        title={t('notTaxable')}
        month={month}
        allowanceLines={allowanceLines.filter(({ allowance }) => !allowance.isTaxable)}
        entries={entries.filter((entry) => entry.type !== 'deduction' && !entry.isTaxable)}
      />
      <LineGroup
        title={t('estimate.deductions')}
        month={month}
        allowanceLines={[]}
        entries={entries.filter(({ type }) => type === 'deduction')}
      />
      <SectionHeader title={t('estimate.calculation')} />
      <RowGroup>
        <AmountRow title={t('estimate.gross')} amount={grossAmount} />
        {deductionAmount > 0 && <AmountRow title={t('estimate.deductions')} amount={-deductionAmount} />}
        <EstimateRows accounting={accounting} />
      </RowGroup>
      <Footnote>{t('estimate.rounding')}</Footnote>
    </Screen>
  );
}

type LineGroupProps = {
  title: string;
  month: IsoMonth;
  allowanceLines: AllowanceLine[];
  entries: AccountingEntry[];
  /** Adds the withholding rate to each line. */
  areRatesVisible?: boolean;
};

function LineGroup({ title, month, allowanceLines, entries, areRatesVisible }: LineGroupProps): ReactElement | null {
  const { t } = useTranslation('pay');
  const payRules = useAccountState((state) => state.payRules);
  if (allowanceLines.length + entries.length === 0) return null;

  function describeRate({ withholdingBasisPoints }: { withholdingBasisPoints: number }): string | null {
    return areRatesVisible ? t('estimate.withheldAt', { rate: formatBasisPoints(withholdingBasisPoints) }) : null;
  }

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {allowanceLines.map((line) => (
          <AllowanceRow key={line.id} line={line} month={month} remark={describeRate(line)} />
        ))}
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            subtitle={joinDetails([describeEntry(entry), describeRate(getPayRulesOn(payRules, entry.date))])}
          />
        ))}
      </RowGroup>
    </>
  );
}
