import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthAccounting } from '../../../domain/accounting';
import { reconcilePayslip } from '../../../domain/payslip';
import { formatTimestamp } from '../../../shared/i18n/format-date';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { ListRow } from '../../../shared/ui/ListRow';
import { useNow } from '../../../state/clock-hooks';
import { useAccountState } from '../../../state/context';
import { useCurrency, usePayslipCheck } from '../../../state/pay-hooks';
import { selectTimeZone } from '../../../state/selectors';
import { describeReconciliation } from './payslip-texts';

export function PayslipRow({ accounting }: { accounting: MonthAccounting }): ReactElement {
  const { t } = useTranslation('pay');
  const navigation = useRootNavigation();
  const now = useNow();
  const timeZone = useAccountState(selectTimeZone);
  const check = usePayslipCheck(accounting.month);
  const currency = useCurrency();
  const openCheck = (): void => navigation.navigate('PayslipCheck', { month: accounting.month });
  const reconciliation = reconcilePayslip(accounting, check?.paidAmounts ?? {});
  if (check === null || reconciliation.status === 'unchecked')
    return (
      <ListRow icon="receipt_long" title={t('payslip.title')} subtitle={t('payslip.prompt')} onPress={openCheck} />
    );

  return (
    <ListRow
      icon={reconciliation.status === 'matches' ? 'check_circle' : 'receipt_long'}
      variant={(reconciliation.netDifference ?? 0) < 0 ? 'danger' : 'default'}
      title={t('payslip.title')}
      subtitle={t('payslip.checkedAt', { time: formatTimestamp(check.checkedAt, now, timeZone) })}
      value={describeReconciliation(reconciliation, currency)}
      valueVariant="strong"
      hasChevron
      onPress={openCheck}
    />
  );
}
