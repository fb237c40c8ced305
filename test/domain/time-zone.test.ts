import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';

import { getClockTimeAt, getDateAt, getUtcOffsetMinutes, toInstant } from '../../src/domain/time-zone';
import { TIME_ZONE } from '../factories/calendar';
import { PROPERTY_OPTIONS, timeZoneArbitrary } from './arbitraries';

test.each([
  ['2026-03-10', '07:00', TIME_ZONE, '2026-03-10T07:00Z'],
  ['2026-07-01', '00:00', TIME_ZONE, '2026-06-30T23:00Z'],
  ['2026-07-01', '07:00', 'Asia/Kolkata', '2026-07-01T01:30Z'],
  ['2026-03-08', '03:00', 'America/New_York', '2026-03-08T07:00Z'],
])('%s %s in %s is %s', (date, time, timeZone, expected) => {
  expect(toInstant(date, time, timeZone)).toBe(Date.parse(expected));
});

test('a clock time that daylight saving skips moves forward', () => {
  expect(getClockTimeAt(toInstant('2026-03-29', '01:30', TIME_ZONE), TIME_ZONE)).toBe('02:30');
});

test('a repeated clock time is its first occurrence', () => {
  expect(toInstant('2026-10-25', '01:30', TIME_ZONE)).toBe(Date.parse('2026-10-25T00:30Z'));
});

test.each([
  ['2026-06-30T22:59:59Z', '2026-06-30'],
  ['2026-06-30T23:00:00Z', '2026-07-01'],
])('the date in Lisbon at %s is %s', (instant, expected) => {
  expect(getDateAt(Date.parse(instant), TIME_ZONE)).toBe(expected);
});

test.each([
  ['2026-03-29T00:59:59Z', 0],
  ['2026-03-29T01:00:00Z', 60],
])('the offset in Lisbon at %s is %i minutes', (instant, expected) => {
  expect(getUtcOffsetMinutes(Date.parse(instant), TIME_ZONE)).toBe(expected);
});

test('cached offsets agree with @date-fns/tz', () => {
  const instantArbitrary = fc.date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
      expect(getUtcOffsetMinutes(instant.getTime(), timeZone)).toBeCloseTo(tzOffset(timeZone, instant));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});
