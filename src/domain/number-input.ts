import { MINUTES_PER_HOUR } from './dates';
import { memoize } from './memoize';

export type ParseError = 'empty' | 'invalid' | 'negative' | 'ambiguous' | 'too-many-decimals' | 'too-large';

export type ParseResult = { isValid: true; value: number } | { isValid: false; error: ParseError };

/** Keeps an amount multiplied by a rate in basis points within the safe integers. */
export const MAX_AMOUNT_INTEGER_DIGITS = 8;

const MAX_BASIS_POINTS = 10_000;
const HOUR_DECIMAL_DIGITS = 2;

/** "1234", "1234,5", ",5" and "12." */
const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
/** "1.234,50", "1,234.50" and "1 234,50". The decimal separator differs from the group separator. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** "1,234" and "1.234" are a thousand in one locale and about one in another. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** "2:20", "2h20", "2 h 20 min" and "2 h". */
const HOURS_AND_MINUTES = /^(\d{1,4})\s*(?::([0-5]\d)|h(?:\s*([0-5]?\d)(?:\s*min)?)?)$/i;

/** The decimal digits of an ISO 4217 currency: 2 for EUR, 0 for JPY. */
export const getMinorDigits = memoize(
  (currency: string): number =>
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2,
);

/** Gives minor currency units: "12,50" and "12.50" are both 1250 in EUR. */
export function parseAmount(text: string, currency: string): ParseResult {
  return parseScaledDecimal(text, getMinorDigits(currency));
}

/** Gives basis points from 0 to 10,000: "11,5" and "11.5%" are both 1150. */
export function parsePercentage(text: string): ParseResult {
  return applyMaximum(parseScaledDecimal(text.replace(/%\s*$/, ''), 2), MAX_BASIS_POINTS);
}

/** Gives minutes: "2:20" is 140, and the decimal hours "2,5" and "2.5" are 150. */
export function parseHours(text: string, maxMinutes = Infinity): ParseResult {
  const match = HOURS_AND_MINUTES.exec(text.trim());
  if (match !== null) {
    const minutes = Number(match[1]) * MINUTES_PER_HOUR + Number(match[2] ?? match[3] ?? 0);
    return applyMaximum({ isValid: true, value: minutes }, maxMinutes);
  }
  const hours = parseScaledDecimal(text, HOUR_DECIMAL_DIGITS);
  if (!hours.isValid) return hours;
  const minutes = Math.round((hours.value * MINUTES_PER_HOUR) / 10 ** HOUR_DECIMAL_DIGITS);
  return applyMaximum({ isValid: true, value: minutes }, maxMinutes);
}

/** The text of an amount field or a CSV cell, without grouping: 123450 is "1234.50" in EUR. */
export function formatAmountInput(amount: number, currency: string, decimalSeparator = '.'): string {
  const minorDigits = getMinorDigits(currency);
  return (amount / 10 ** minorDigits).toFixed(minorDigits).replace('.', decimalSeparator);
}

/** 1150 is "11.5". */
export function formatPercentageInput(basisPoints: number, decimalSeparator = '.'): string {
  return String(basisPoints / 100).replace('.', decimalSeparator);
}

/** 140 is "2:20" and 480 is "8". */
export function formatHoursInput(minutes: number): string {
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  const remainder = minutes % MINUTES_PER_HOUR;
  return remainder === 0 ? String(hours) : `${hours}:${String(remainder).padStart(2, '0')}`;
}

/** Gives the number multiplied by 10 to the power of `decimalDigits`, without floating-point arithmetic. */
function parseScaledDecimal(rawText: string, decimalDigits: number): ParseResult {
  const text = rawText.trim();
  if (text === '') return createFailure('empty');
  if (/^[-−]/.test(text)) return createFailure('negative');
  if (decimalDigits < 3 && AMBIGUOUS_NUMBER.test(text)) return createFailure('ambiguous');

  const digits = splitDigits(text);
  if (digits === null) return createFailure('invalid');
  if (digits.fraction.length > decimalDigits) return createFailure('too-many-decimals');
  if (digits.integer.length > MAX_AMOUNT_INTEGER_DIGITS) return createFailure('too-large');
  return { isValid: true, value: Number(digits.integer + digits.fraction.padEnd(decimalDigits, '0')) };
}

function splitDigits(text: string): { integer: string; fraction: string } | null {
  if (!/\d/.test(text)) return null;
  const plain = PLAIN_NUMBER.exec(text);
  if (plain !== null) return { integer: plain[1] ?? '', fraction: plain[2] ?? '' };
  const grouped = GROUPED_NUMBER.exec(text);
  return grouped === null ? null : { integer: (grouped[1] ?? '').replace(/\D/g, ''), fraction: grouped[3] ?? '' };
}

function applyMaximum(result: ParseResult, maximum: number): ParseResult {
  return result.isValid && result.value > maximum ? createFailure('too-large') : result;
}

function createFailure(error: ParseError): ParseResult {
  return { isValid: false, error };
}
