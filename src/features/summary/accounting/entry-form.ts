import { createTextSchema } from '../../../shared/ui/form';
import { z } from 'zod';

import { type AccountingEntry, isEntryTaxable } from '../../../domain/accounting';
import { type IsoDate, MINUTES_PER_DAY } from '../../../domain/dates';
import { formatHoursInput } from '../../../domain/number-input';
import { createAmountSchema, createHoursSchema, requirePositive } from '../field-schemas';
import { formatAmountField } from './pay-texts';

export const ENTRY_TYPES = ['overtime', 'allowance', 'deduction', 'other'] as const;

const MAX_LABEL_LENGTH = 100;
/** One entry can cover a whole month. */
const MAX_ENTRY_MINUTES = 31 * MINUTES_PER_DAY;

export type EntryFormValues = Pick<AccountingEntry, 'date' | 'type' | 'label' | 'isTaxable'> & {
  amount: string;
  hours: string;
};

export function createEmptyEntryValues(date: IsoDate): EntryFormValues {
  return { date, type: 'overtime', amount: '', hours: '', label: '', isTaxable: true };
}

export function toEntryFormValues(entry: AccountingEntry, currency: string): EntryFormValues {
  const { date, type, label, isTaxable, amount, minutes } = entry;
  const hours = minutes === null ? '' : formatHoursInput(minutes);
  return { date, type, label, isTaxable, hours, amount: formatAmountField(amount, currency) };
}

export function createEntrySchema(currency: string): z.ZodType<Omit<AccountingEntry, 'id'>, EntryFormValues> {
  return z
    .object({
      date: z.string(),
      type: z.enum(ENTRY_TYPES),
      amount: requirePositive(createAmountSchema(currency)),
      hours: createHoursSchema(MAX_ENTRY_MINUTES),
      label: createTextSchema(MAX_LABEL_LENGTH),
      isTaxable: z.boolean(),
    })
    .transform(({ hours, ...fields }) => ({ ...fields, minutes: hours, isTaxable: isEntryTaxable(fields) }));
}
