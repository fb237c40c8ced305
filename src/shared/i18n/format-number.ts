import { getMinorDigits } from '../../domain/number-input';
import { MINUTES_PER_HOUR } from '../../domain/dates';
import { getLocale } from './i18n';

export const NO_BREAK_SPACE = '\u00a0';

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB'];
const MINUS_SIGN = '−';

// Constructing an Intl formatter crosses into native code on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify([getLocale(), options]);
  const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(getLocale(), options);
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

/** 1818.5 gives "1,818.5". */
export function formatNumber(value: number, maximumFractionDigits = 2): string {
  return getNumberFormat({ maximumFractionDigits }).format(value);
}

/** 0.155 gives "15.5%". */
export function formatPercent(fraction: number): string {
  return getNumberFormat({ style: 'percent', maximumFractionDigits: 2 }).format(fraction);
}

/** -735 and "EUR" give "−€7.35". */
export function formatMoney(minorUnits: number, currency: string): string {
  const amount = Math.abs(minorUnits) / 10 ** getMinorDigits(currency);
  return getSign(minorUnits) + getNumberFormat({ style: 'currency', currency }).format(amount);
}

/** 450 gives "7 h 30", 720 "12 h" and 45 "45 min", with no-break spaces. Use `formatHoursInput` for a field. */
export function formatDuration(totalMinutes: number): string {
  const sign = getSign(totalMinutes);
  const magnitude = Math.round(Math.abs(totalMinutes));
  const hours = Math.floor(magnitude / MINUTES_PER_HOUR);
  const minutes = magnitude % MINUTES_PER_HOUR;
  if (hours === 0) return `${sign}${minutes}${NO_BREAK_SPACE}min`;
  const hoursText = `${sign}${formatNumber(hours)}${NO_BREAK_SPACE}h`;
  return minutes === 0 ? hoursText : `${hoursText}${NO_BREAK_SPACE}${String(minutes).padStart(2, '0')}`;
}

/** Decimal units: 1,500,000 gives "1.5 MB". */
export function formatByteCount(byteCount: number): string {
  const unitIndex = Math.min(Math.floor(Math.log10(Math.max(byteCount, 1)) / 3), BYTE_UNITS.length - 1);
  return `${formatNumber(byteCount / 1000 ** unitIndex, 1)} ${BYTE_UNITS[unitIndex]}`;
}

function getSign(value: number): string {
  return value < 0 ? MINUS_SIGN : '';
}
