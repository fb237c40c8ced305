import i18next from 'i18next';
import { z } from 'zod';

import {
  getMinorDigits,
  MAX_AMOUNT_INTEGER_DIGITS,
  parseAmount,
  type ParseError,
  parseHours,
  parsePercentage,
  type ParseResult,
} from '../../domain/number-input';
import { formatDuration, formatMoney, formatPercent } from '../../shared/i18n/format-number';

/** Turns the text of a field into a number. A blank field gives null. */
type NumberSchema = z.ZodType<number | null, string>;

type NumberField = { kind: 'amount' | 'hours' | 'percentage'; limitText: string; parse: (text: string) => ParseResult };

/** Gives minor currency units. */
export function createAmountSchema(currency: string): NumberSchema {
  const maxAmount = 10 ** (MAX_AMOUNT_INTEGER_DIGITS + getMinorDigits(currency)) - 1;
  return createNumberSchema({
    kind: 'amount',
    limitText: formatMoney(maxAmount, currency),
    parse: (text) => parseAmount(text, currency),
  });
}

/** Gives minutes. */
export function createHoursSchema(maxMinutes: number): NumberSchema {
  return createNumberSchema({
    kind: 'hours',
    limitText: formatDuration(maxMinutes),
    parse: (text) => parseHours(text, maxMinutes),
  });
}

/** Gives basis points. */
export function createPercentageSchema(): NumberSchema {
  return createNumberSchema({ kind: 'percentage', limitText: formatPercent(1), parse: parsePercentage });
}

export function requirePositive(schema: NumberSchema): z.ZodType<number, string> {
  return schema.pipe(z.number(i18next.t('validation.required')).positive(i18next.t('pay:validation.zero')));
}

function createNumberSchema(field: NumberField): NumberSchema {
  return z.string().transform((text, context) => {
    const result = field.parse(text);
    if (result.isValid) return result.value;
    if (result.error === 'empty') return null;
    context.addIssue({ code: 'custom', message: getParseErrorMessage(result.error, field) });
    return z.NEVER;
  });
}

function getParseErrorMessage(error: Exclude<ParseError, 'empty'>, { kind, limitText }: NumberField): string {
  switch (error) {
    case 'invalid':
      return i18next.t(`pay:validation.${kind}`);
    case 'negative':
      return i18next.t('pay:validation.negative');
    case 'ambiguous':
      return i18next.t(kind === 'amount' ? 'pay:validation.ambiguous' : 'pay:validation.decimals');
    case 'too-many-decimals':
      return i18next.t('pay:validation.decimals');
    case 'too-large':
      return i18next.t('pay:validation.maximum', { limit: limitText });
  }
}
