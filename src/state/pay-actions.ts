import type { AccountingEntry } from '../domain/accounting';
import type { IsoDate, IsoMonth } from '../domain/dates';
import type { PayRules } from '../domain/pay-rules';
import type { PayslipCheck } from '../domain/payslip';
import { buildDeleteStatement, buildPutStatement } from '../storage/table';
import { entryTable, payRulesTable, payslipCheckTable } from '../storage/tables/pay';
import type { Account } from './account';
import { commitPersonalChange } from './commit';

export function saveEntry(account: Account, entry: AccountingEntry): Promise<void> {
  return commitPersonalChange(account, [buildPutStatement(entryTable, entry)], ['entries']);
}

export function deleteEntry(account: Account, id: string): Promise<void> {
  return commitPersonalChange(account, [buildDeleteStatement(entryTable, { id })], ['entries']);
}

/** `previousValidFrom` identifies the rules being edited, whose date may have changed. */
export function savePayRules(account: Account, rules: PayRules, previousValidFrom = rules.validFrom): Promise<void> {
  const statements = [
    buildDeleteStatement(payRulesTable, { validFrom: previousValidFrom }),
    buildPutStatement(payRulesTable, rules),
  ];
  return commitPersonalChange(account, statements, ['payRules']);
}

export function deletePayRules(account: Account, validFrom: IsoDate): Promise<void> {
  return commitPersonalChange(account, [buildDeleteStatement(payRulesTable, { validFrom })], ['payRules']);
}

/** Empty `paidAmounts` remove the month's check. */
export function savePayslipCheck(
  account: Account,
  month: IsoMonth,
  paidAmounts: PayslipCheck['paidAmounts'],
): Promise<void> {
  const statement =
    Object.keys(paidAmounts).length === 0
      ? buildDeleteStatement(payslipCheckTable, { month })
      : buildPutStatement(payslipCheckTable, { month, paidAmounts, checkedAt: account.platform.clock.now() });
  return commitPersonalChange(account, [statement], ['payslipChecks']);
}
