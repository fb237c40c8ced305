import { joinDetails } from '../../../shared/i18n/join-details';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type AccountingEntry, getSignedAmount, type MonthAccounting } from '../../../domain/accounting';
import type { AllowanceLine } from '../../../domain/allowances';
import type { IsoMonth } from '../../../domain/dates';
import { formatMoney } from '../../../shared/i18n/format-number';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { ListRow, type ListRowProps } from '../../../shared/ui/ListRow';
import { Text } from '../../../shared/ui/Text';
import { useCurrency } from '../../../state/pay-hooks';
import { describeAllowanceLine, describeEntry, describeWithholding, getEntryTitle } from './pay-texts';

/** `amount` is in minor currency units. */
export function AmountRow({ amount, ...rowProps }: ListRowProps & { amount: number }): ReactElement {
  return <ListRow {...rowProps} value={formatMoney(amount, useCurrency())} valueVariant="strong" />;
}

type AllowanceRowProps = { line: AllowanceLine; month: IsoMonth; remark?: string | null };

export function AllowanceRow({ line, month, remark = null }: AllowanceRowProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <AmountRow
      title={line.allowance.name}
      subtitle={joinDetails([describeAllowanceLine(line, useCurrency()), remark])}
      amount={line.amount}
      onPress={() => navigation.navigate('AllowanceDays', { month, lineId: line.id })}
    />
  );
}

type EntryRowProps = Pick<ListRowProps, 'icon' | 'subtitle'> & { entry: AccountingEntry };

export function EntryRow({ entry, icon, subtitle = describeEntry(entry) }: EntryRowProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <AmountRow
      icon={icon}
      title={getEntryTitle(entry)}
      subtitle={subtitle}
      amount={getSignedAmount(entry)}
      onPress={() => navigation.navigate('Entry', { date: entry.date, entryId: entry.id })}
    />
  );
}

type EstimateRowsProps = { accounting: MonthAccounting; onPress?: () => void };

function WithholdingRow({ accounting, onPress }: EstimateRowsProps): ReactElement {
  const { t } = useTranslation('pay');
  const currency = useCurrency();
  return (
    <AmountRow
      title={t('accounting.withholding')}
      subtitle={describeWithholding(accounting, currency)}
      amount={-accounting.withholdingAmount}
      onPress={onPress}
    />
  );
}

/** The withholding and the net. */
export function EstimateRows({ accounting, onPress }: EstimateRowsProps): ReactElement {
  const { t } = useTranslation('pay');
  const currency = useCurrency();
  return (
    <>
      <WithholdingRow accounting={accounting} onPress={onPress} />
      <ListRow
        variant="strong"
        title={t('accounting.net')}
        value={
          <Text color="accent" weight="bold" isTabular>
            {formatMoney(accounting.netAmount, currency)}
          </Text>
        }
        onPress={onPress}
      />
    </>
  );
}
