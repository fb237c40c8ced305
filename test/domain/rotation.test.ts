import { getMinutesBetween } from '../../src/domain/dates';
import {
  areRotationsEqual,
  extendShift,
  getShiftInterval,
  getTimeOfDayBand,
  validateShiftTimes,
} from '../../src/domain/rotation';
import { createRotation, parseRotation, TIME_ZONE } from '../factories/calendar';

test.each([
  ['02:59', 'night'],
  ['03:00', 'early'],
  ['07:59', 'early'],
  ['08:00', 'day'],
  ['11:59', 'day'],
  ['12:00', 'late'],
  ['19:59', 'late'],
  ['20:00', 'night'],
])('a start at %s is in the %s band', (startTime, expected) => {
  expect(getTimeOfDayBand(startTime)).toBe(expected);
});

test.each([
  ['22:00', '06:00', false, 480],
  ['22:00', '06:00', true, 480],
  ['06:00', '07:00', true, 1500],
  ['06:00', '06:00', true, 1440],
])('%s–%s with endsNextDay %s lasts %i minutes', (startTime, endTime, endsNextDay, expected) => {
  const { startAt, endAt } = getShiftInterval('2026-03-10', { startTime, endTime, endsNextDay }, TIME_ZONE);

  expect(getMinutesBetween(startAt, endAt)).toBe(expected);
});

test('a shift does not end before a start that daylight saving moved forward', () => {
  const interval = getShiftInterval(
    '2026-03-29',
    { startTime: '01:45', endTime: '02:15', endsNextDay: false },
    TIME_ZONE,
  );

  expect(interval.endAt).toBe(interval.startAt);
});

test.each([
  ['06:00', '06:00', false, 'equal-times'],
  ['06:00', '06:00', true, null],
  ['22:00', '06:00', false, null],
  [null, null, false, null],
  [null, '06:00', false, 'missing-start'],
  ['06:00', null, false, 'missing-end'],
])('validating %s–%s with endsNextDay %s gives %s', (startTime, endTime, endsNextDay, expected) => {
  expect(validateShiftTimes({ startTime, endTime, endsNextDay })).toBe(expected);
});

test('a late finish past midnight ends on the next day', () => {
  const times = { startTime: '15:00', endTime: '23:30', endsNextDay: false };

  expect(extendShift(times, 60)).toEqual({ startTime: '15:00', endTime: '00:30', endsNextDay: true });
});

test('a late finish cannot end two days after the start', () => {
  expect(extendShift({ startTime: '23:00', endTime: '23:30', endsNextDay: true }, 30)).toBeNull();
});

test('an implied endsNextDay equals an explicit one', () => {
  expect(areRotationsEqual(parseRotation('22:00-06:00'), parseRotation('22:00-06:00', { endsNextDay: true }))).toBe(
    true,
  );
});

test('rotations with different end places are not equal', () => {
  expect(areRotationsEqual(createRotation(), createRotation({ endPlace: 'Porto' }))).toBe(false);
});
