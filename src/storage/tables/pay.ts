import { z } from 'zod';

import type { AccountingEntry } from '../../domain/accounting';
import { ALLOWANCE_UNITS, type PayRules } from '../../domain/pay-rules';
import type { PayslipCheck } from '../../domain/payslip';
import { booleanColumn, createJsonColumn, type Table } from '../table';

export const entryTable: Table<AccountingEntry> = {
  name: 'accounting_entries',
  schema: z.object({
    id: z.string(),
    date: z.string(),
    type: z.enum(['overtime', 'allowance', 'deduction', 'other']),
    amount: z.number(),
    minutes: z.number().nullable(),
    label: z.string(),
    isTaxable: booleanColumn,
  }),
};

const allowanceSchema = z.object({
  id: z.string(),
  name: z.string(),
  unit: z.enum(ALLOWANCE_UNITS),
  rate: z.number(),
  isTaxable: z.boolean(),
});

export const payRulesTable: Table<PayRules> = {
  name: 'pay_rules',
  schema: z.object({
    validFrom: z.string(),
    nightStart: z.string(),
    nightEnd: z.string(),
    dailyMinutes: z.number(),
    allowances: createJsonColumn(z.array(allowanceSchema)),
    withholdingBasisPoints: z.number(),
  }),
};

export const payslipCheckTable: Table<PayslipCheck> = {
  name: 'payslip_checks',
  schema: z.object({
    month: z.string(),
    paidAmounts: createJsonColumn(z.record(z.string(), z.number())),
    checkedAt: z.number(),
  }),
};
