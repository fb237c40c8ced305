import i18next from 'i18next';

import {
  formatDate,
  formatDateRange,
  formatMonth,
  formatRelativeDate,
  formatTimestamp,
  formatWeekday,
} from '../../../src/shared/i18n/format-date';
import { initializeI18n } from '../../../src/shared/i18n/i18n';

beforeEach(() => initializeI18n('en'));

test.each([
  ['en', 'long', 'Wed 4 March'],
  ['en', 'short', 'Wed 4 Mar'],
  ['en', 'shortWithYear', 'Wed 4 Mar 2026'],
  ['pt', 'long', 'Qua, 4 de março'],
  ['pt', 'full', 'Quarta-feira, 4 de março de 2026'],
] as const)('a date in %s and the %s style is "%s"', (language, style, expected) => {
  initializeI18n(language);
  expect(formatDate('2026-03-04', style)).toBe(expected);
});

test('a Portuguese month title starts with a capital', () => {
  initializeI18n('pt');
  expect(formatMonth('2026-03', 'withYear')).toBe('Março 2026');
});

test('weekdays are numbered from Monday', () => {
  expect([1, 7].map((weekday) => formatWeekday(weekday))).toEqual(['Mon', 'Sun']);
});

test.each([
  ['2026-07-06', '2026-07-06', '6 Jul'],
  ['2026-07-06', '2026-07-19', '6–19 Jul'],
  ['2026-07-28', '2026-08-03', '28 Jul – 3 Aug'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('the range from %s to %s is "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});

test.each([
  ['2026-02-28', 'Yesterday'],
  ['2026-03-01', 'Today'],
  ['2026-03-02', 'Tomorrow'],
  ['2026-03-03', 'Tue 3 Mar'],
])('on 1 March, %s is "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2026-03-01')).toBe(expected);
});

test.each([
  ['2026-07-01T23:30Z', 'today at 00:30'],
  ['2026-07-01T17:42Z', 'yesterday at 18:42'],
  ['2025-12-31T10:00Z', '31 Dec 2025 at 10:00'],
])('on 2 July in Lisbon, the timestamp %s is "%s"', (instant, expected) => {
  expect(formatTimestamp(Date.parse(instant), Date.parse('2026-07-02T09:00Z'), 'Europe/Lisbon')).toBe(expected);
});

test('a weekday inside a Portuguese sentence is in lower case', () => {
  initializeI18n('pt');

  const text = i18next.t('day:rest.since', { date: formatDate('2026-03-03'), time: '17:40' });

  expect(text).toBe('Desde ter, 3 mar, 17:40');
});
