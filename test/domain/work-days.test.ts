import { findCurrentOrNextShift, resolveCurrentDay } from '../../src/domain/work-days';
import { createInputsWithDays } from '../factories/calendar';

const inputs = createInputsWithDays({
  '2026-03-10': '22:00-06:00',
  '2026-03-12': 'SPARE',
  '2026-03-14': '07:00-15:00',
});

test.each([
  ['2026-03-11T05:59Z', '2026-03-10'],
  ['2026-03-11T06:00Z', '2026-03-11'],
  ['2026-03-12T00:00Z', '2026-03-12'],
])('the current day at %s is %s', (now, expected) => {
  expect(resolveCurrentDay(inputs, Date.parse(now)).date).toBe(expected);
});

test.each([
  ['2026-03-11T05:59Z', '2026-03-10'],
  ['2026-03-11T06:00Z', '2026-03-14'],
])('the current or next shift at %s is that of %s', (now, expected) => {
  expect(findCurrentOrNextShift(inputs, Date.parse(now))?.date).toBe(expected);
});

test('there is no next shift after the last one', () => {
  expect(findCurrentOrNextShift(inputs, Date.parse('2026-03-15T00:00Z'))).toBeNull();
});
