import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthAccounting } from '../../../domain/accounting';
import { type PayslipReconciliation, reconcilePayslip } from '../../../domain/payslip';
import { formatTimestamp } from '../../../shared/i18n/format-date';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { Badge } from '../../../shared/ui/Badge';
import { ListRow } from '../../../shared/ui/ListRow';
import { useNow } from '../../../state/clock-hooks';
import { useAccountState } from '../../../state/context';
import { usePayslipCheck } from '../../../state/pay-hooks';
import { selectTimeZone } from '../../../state/selectors';
import { DifferenceBadge } from './DifferenceBadge';

export function PayslipRow({ accounting }: { accounting: MonthAccounting }): ReactElement {
  const { t } = useTranslation('pay');
  const navigation = useRootNavigation();
  const now = useNow();
  const timeZone = useAccountState(selectTimeZone);
  const check = usePayslipCheck(accounting.month);
  return (
    <ListRow
      icon="receipt_long"
      title={t('payslip.title')}
      subtitle={
        check ? t('payslip.checkedAt', { time: formatTimestamp(check.checkedAt, now, timeZone) }) : t('payslip.prompt')
      }
      trailing={check && <ResultBadge {...reconcilePayslip(accounting, check.paidAmounts)} />}
      onPress={() => navigation.navigate('PayslipCheck', { month: accounting.month })}
    />
  );
}

function ResultBadge({ status, netDifference }: PayslipReconciliation): ReactElement {
  const { t } = useTranslation('pay');
  if (status === 'matches' || netDifference !== 0) return <DifferenceBadge difference={netDifference} />;
  if (status === 'differs') return <Badge variant="warning" label={t('payslip.differs')} />;
  return <Badge variant="neutral" label={t('payslip.incomplete')} />;
}
