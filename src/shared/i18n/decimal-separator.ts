import { formatNumber } from './format-number';

/** "." in English and "," in Portuguese. */
export function getDecimalSeparator(): string {
  return formatNumber(0.5).replace(/\d/g, '');
}
