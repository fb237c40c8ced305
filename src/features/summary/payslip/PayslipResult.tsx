import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayslipReconciliation } from '../../../domain/payslip';
import { formatMoney } from '../../../shared/i18n/format-number';
import { Banner } from '../../../shared/ui/Banner';
import { useCurrency } from '../../../state/pay-hooks';

export function PayslipResult({ lines, status, netDifference }: PayslipReconciliation): ReactElement {
  const { t } = useTranslation('pay');
  const currency = useCurrency();
  const enteredCount = lines.filter(({ paidAmount }) => paidAmount !== null).length;
  const message = t('payslip.progress', { entered: enteredCount, total: lines.length });

  if (status !== 'differs') {
    const icon = status === 'matches' ? 'check_circle' : 'receipt_long';
    return <Banner variant="info" icon={icon} title={t(`payslip.result.${status}`)} message={message} />;
  }
  if (netDifference === null) return <Banner title={t('payslip.result.removedEntry')} message={message} />;

  const amount = formatMoney(Math.abs(netDifference), currency);
  if (netDifference < 0)
    return <Banner variant="danger" title={t('payslip.result.less', { amount })} message={message} />;
  const title = netDifference > 0 ? t('payslip.result.more', { amount }) : t('payslip.result.balanced');
  return <Banner title={title} message={message} />;
}
