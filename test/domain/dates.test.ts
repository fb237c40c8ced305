import {
  addDays,
  addMonths,
  getMonthRange,
  getWeekday,
  getWeekStart,
  intersectRanges,
  isIsoDate,
  toClockTime,
} from '../../src/domain/dates';

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2026-03-28', 2, '2026-03-30'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2026-03-02', 1],
  ['2026-03-08', 7],
  ['1969-12-28', 7],
])('%s has ISO weekday %i', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});

test.each([
  ['monday', '2026-03-02'],
  ['sunday', '2026-03-08'],
] as const)('the %s-first week of Sunday 8 March starts on %s', (weekStartsOn, expected) => {
  expect(getWeekStart('2026-03-08', weekStartsOn)).toBe(expected);
});

test('months are added across a year boundary', () => {
  expect(addMonths('2026-01', -2)).toBe('2025-11');
});

test('the range of February in a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test('adjacent ranges have no intersection', () => {
  expect(intersectRanges(getMonthRange('2026-02'), getMonthRange('2026-03'))).toBeNull();
});

test.each([
  ['2026-02-28', true],
  ['2026-02-30', false],
  ['2026-13-01', false],
  ['2026-2-3', false],
])('isIsoDate(%s) is %s', (text, expected) => {
  expect(isIsoDate(text)).toBe(expected);
});

test.each([
  [1500, '01:00'],
  [-40, '23:20'],
])('%i minutes wrap to %s', (minutes, expected) => {
  expect(toClockTime(minutes)).toBe(expected);
});
