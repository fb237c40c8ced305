import { z } from 'zod';

import { parseAmount } from '../../../domain/number-input';
import type { PayslipCheck } from '../../../domain/payslip';
import { formatAmountField } from '../accounting/pay-texts';
import { createAmountSchema } from '../field-schemas';

/** The text of each amount field by line id. */
export type PayslipFormValues = Record<string, string>;

export function toPayslipFormValues(paidAmounts: PayslipCheck['paidAmounts'], currency: string): PayslipFormValues {
  return Object.fromEntries(
    Object.entries(paidAmounts).map(([id, amount]) => [id, formatAmountField(amount, currency)]),
  );
}

/** Leaves out blank and invalid fields, so that the result can follow the typing. */
export function parsePaidAmounts(values: PayslipFormValues, currency: string): PayslipCheck['paidAmounts'] {
  return Object.fromEntries(
    Object.entries(values).flatMap(([id, text]) => {
      const result = parseAmount(text, currency);
      return result.isValid ? [[id, result.value]] : [];
    }),
  );
}

export function createPayslipSchema(currency: string): z.ZodType {
  return z.record(z.string(), createAmountSchema(currency));
}
