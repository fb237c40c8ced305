import i18next from 'i18next';

import type { PayslipReconciliation } from '../../../domain/payslip';
import { formatMoney } from '../../../shared/i18n/format-number';

/** "Matches", "€24.50 short" or "€3.00 over". `difference` is the effect on net pay, in minor currency units. */
export function describeDifference(difference: number, currency: string): string {
  if (difference === 0) return i18next.t('pay:payslip.matches');
  const amount = formatMoney(Math.abs(difference), currency);
  return i18next.t(difference < 0 ? 'pay:payslip.less' : 'pay:payslip.more', { amount });
}

export function describeReconciliation({ status, netDifference }: PayslipReconciliation, currency: string): string {
  if (status === 'matches' || netDifference !== 0) return describeDifference(netDifference, currency);
  return i18next.t(status === 'differs' ? 'pay:payslip.differs' : 'pay:payslip.incomplete');
}
