import { createTextSchema } from '../../../shared/ui/form';
import i18next from 'i18next';
import { z } from 'zod';

import {
  addMonths,
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
  type IsoDate,
  MINUTES_PER_DAY,
} from '../../../domain/dates';
import { formatHoursInput, formatPercentageInput } from '../../../domain/number-input';
import { type Allowance, ALLOWANCE_UNITS, DEFAULT_PAY_RULES, type PayRules } from '../../../domain/pay-rules';
import { getDecimalSeparator } from '../../../shared/i18n/decimal-separator';
import { formatAmountField } from '../accounting/pay-texts';
import { createAmountSchema, createHoursSchema, createPercentageSchema, requirePositive } from '../field-schemas';

const MAX_NAME_LENGTH = 60;

export type AllowanceFormValues = Omit<Allowance, 'rate'> & { rate: string };

export type PayRulesFormValues = Pick<PayRules, 'validFrom' | 'nightStart' | 'nightEnd'> & {
  dailyHours: string;
  withholdingRate: string;
  allowances: AllowanceFormValues[];
};

/**
 * The starting point for new rules. The first ones cover the current year. Later ones copy the latest rules, and start
 * in the current month or, if the latest rules start then or later, in the month after theirs.
 */
export function proposePayRules(payRules: readonly PayRules[], today: IsoDate): PayRules {
  const latestRules = payRules.at(-1);
  if (latestRules === undefined) return { ...DEFAULT_PAY_RULES, validFrom: getYearRange(getYear(today)).startDate };
  const latestMonth = getMonth(latestRules.validFrom);
  const month = latestMonth < getMonth(today) ? getMonth(today) : addMonths(latestMonth, 1);
  return { ...latestRules, validFrom: getMonthRange(month).startDate };
}

export function toPayRulesFormValues(rules: PayRules, currency: string): PayRulesFormValues {
  const { dailyMinutes, withholdingBasisPoints, allowances, ...fields } = rules;
  return {
    ...fields,
    dailyHours: formatHoursInput(dailyMinutes),
    withholdingRate:
      withholdingBasisPoints === 0 ? '' : formatPercentageInput(withholdingBasisPoints, getDecimalSeparator()),
    allowances: allowances.map((allowance) => ({ ...allowance, rate: formatAmountField(allowance.rate, currency) })),
  };
}

/** `otherRules` are the saved rules except those being edited. */
export function createPayRulesSchema(
  currency: string,
  otherRules: readonly PayRules[],
): z.ZodType<PayRules, PayRulesFormValues> {
  const isDateUnused = (date: IsoDate): boolean => otherRules.every(({ validFrom }) => validFrom !== date);
  return z
    .object({
      validFrom: z.string().refine(isDateUnused, i18next.t('pay:rules.duplicateDate')),
      nightStart: z.string(),
      nightEnd: z.string(),
      dailyHours: requirePositive(createHoursSchema(MINUTES_PER_DAY)),
      withholdingRate: createPercentageSchema(),
      allowances: z.array(createAllowanceSchema(currency)),
    })
    .refine(({ nightStart, nightEnd }) => nightStart !== nightEnd, {
      path: ['nightEnd'],
      message: i18next.t('pay:rules.equalNightTimes'),
    })
    .transform(({ dailyHours, withholdingRate, ...fields }) => ({
      ...fields,
      dailyMinutes: dailyHours,
      withholdingBasisPoints: withholdingRate ?? 0,
    }));
}

function createAllowanceSchema(currency: string): z.ZodType<Allowance, AllowanceFormValues> {
  return z.object({
    id: z.string(),
    name: createTextSchema(MAX_NAME_LENGTH).min(1, i18next.t('validation.required')),
    unit: z.enum(ALLOWANCE_UNITS),
    rate: requirePositive(createAmountSchema(currency)),
    isTaxable: z.boolean(),
  });
}
