import { joinDetails } from '../../../shared/i18n/join-details';
import i18next from 'i18next';

import type { AccountingEntry, MonthAccounting } from '../../../domain/accounting';
import type { AllowanceLine } from '../../../domain/allowances';
import { formatAmountInput } from '../../../domain/number-input';
import { type Allowance, isHourlyUnit } from '../../../domain/pay-rules';
import { getDecimalSeparator } from '../../../shared/i18n/decimal-separator';
import { formatDate } from '../../../shared/i18n/format-date';
import { formatDuration, formatMoney, formatNumber, formatPercent } from '../../../shared/i18n/format-number';

/** 1150 gives "11.5%". */
export function formatBasisPoints(basisPoints: number): string {
  return formatPercent(basisPoints / 10_000);
}

/** The text of an amount field in the current language. */
export function formatAmountField(amount: number, currency: string): string {
  return formatAmountInput(amount, currency, getDecimalSeparator());
}

/** "Per rest away · Taxable". */
export function describeAllowanceTerms({ unit, isTaxable }: Allowance): string {
  return joinDetails([i18next.t(`pay:units.${unit}`), i18next.t(isTaxable ? 'pay:taxable' : 'pay:notTaxable')]);
}

/** "3 × €24.50" or "7 h 30 × €2.10". */
export function describeAllowanceLine({ allowance, quantity }: AllowanceLine, currency: string): string {
  const quantityText = isHourlyUnit(allowance.unit) ? formatDuration(quantity) : formatNumber(quantity);
  return `${quantityText} × ${formatMoney(allowance.rate, currency)}`;
}

export function getEntryTitle({ label, type }: AccountingEntry): string {
  return label || i18next.t(`pay:entry.types.${type}`);
}

/** "4 Mar · 2 h 20". */
export function describeEntry({ date, minutes }: AccountingEntry): string {
  return joinDetails([formatDate(date, 'dayMonth'), minutes !== null && formatDuration(minutes)]);
}

/** "15% of €49.00 taxable". */
export function describeWithholding(
  { taxableAmount, withholdingBasisPoints }: MonthAccounting,
  currency: string,
): string {
  const amount = formatMoney(taxableAmount, currency);
  return withholdingBasisPoints === null
    ? i18next.t('pay:accounting.withholdingMixedDetail', { amount })
    : i18next.t('pay:accounting.withholdingDetail', { amount, rate: formatBasisPoints(withholdingBasisPoints) });
}
