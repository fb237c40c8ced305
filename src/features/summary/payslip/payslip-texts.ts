import i18next from 'i18next';

import { findLineAllowance } from '../../../domain/allowances';
import type { PayRules } from '../../../domain/pay-rules';
import type { PayslipLine, PayslipReconciliation } from '../../../domain/payslip';
import { formatMoney } from '../../../shared/i18n/format-number';
import { getEntryTitle } from '../accounting/pay-texts';

export function getLineTitle(line: PayslipLine, payRules: readonly PayRules[]): string {
  switch (line.kind) {
    case 'allowance':
      return line.allowanceLine.allowance.name;
    case 'entry':
      return getEntryTitle(line.entry);
    case 'removed-allowance':
      return findLineAllowance(payRules, line.id)?.name ?? i18next.t('pay:payslip.removedAllowance');
    case 'removed-entry':
      return i18next.t('pay:payslip.removedEntry');
  }
}

/** "Matches", "€24.50 short" or "€3.00 over" for an effect on net pay in minor currency units, "Differs" for null. */
export function describeDifference(difference: number | null, currency: string): string {
  if (difference === null) return i18next.t('pay:payslip.differs');
  if (difference === 0) return i18next.t('pay:payslip.matches');
  const amount = formatMoney(Math.abs(difference), currency);
  return i18next.t(difference < 0 ? 'pay:payslip.less' : 'pay:payslip.more', { amount });
}

export function describeReconciliation({ status, netDifference }: PayslipReconciliation, currency: string): string {
  if (status === 'matches' || netDifference !== 0) return describeDifference(netDifference, currency);
  return i18next.t(status === 'differs' ? 'pay:payslip.differs' : 'pay:payslip.incomplete');
}
