import {
  findLastServiceDate,
  hasWeeklyPattern,
  listStationCalls,
  listTrainNumberCandidates,
  runsOnDate,
  selectVariants,
} from '../../src/domain/timetable';
import { createNightTrip, createTrip } from '../factories/timetable';

const weekdayTrip = createTrip({ weekdays: [1, 2, 3, 4, 5] });
const weekendTrip = createTrip({ weekdays: [6, 7] });

describe('runsOnDate', () => {
  const trip = { ...weekdayTrip, addedDates: ['2027-02-06'], removedDates: ['2026-03-05'] };

  test.each([
    ['a listed weekday', '2026-03-04', true],
    ['another weekday', '2026-03-07', false],
    ['a removed date', '2026-03-05', false],
    ['the last date of the range', '2026-12-31', true],
    ['a date after the range', '2027-01-01', false],
    ['an added date after the range', '2027-02-06', true],
  ])('on %s', (_name, date, expected) => {
    expect(runsOnDate(trip, date)).toBe(expected);
  });
});

test.each([
  [['2026-03-05'], true],
  [['2026-03-07', '2026-03-08'], false],
])('a daily week without %j has a weekly pattern: %s', (removedDates, expected) => {
  const trip = createTrip({ startDate: '2026-03-02', endDate: '2026-03-08', removedDates });

  expect(hasWeeklyPattern(trip)).toBe(expected);
});

describe('selectVariants', () => {
  test('selects the variant that runs on the date', () => {
    expect(selectVariants([weekdayTrip, weekendTrip], '2026-03-07')).toEqual({
      status: 'running',
      trips: [weekendTrip],
    });
  });

  test('selects the last variant to run when the timetable has expired', () => {
    expect(selectVariants([weekendTrip, weekdayTrip], '2027-06-01')).toEqual({
      status: 'not-running',
      trips: [weekdayTrip],
      nearestDate: '2026-12-31',
    });
  });

  test('skips removed dates when it looks for the nearest one', () => {
    const trip = createTrip({ weekdays: [4], removedDates: ['2026-01-01', '2026-01-08', '2026-01-15'] });

    expect(selectVariants([trip], '2025-12-01')).toMatchObject({ nearestDate: '2026-01-22' });
  });

  test('prefers the later of two equally near dates', () => {
    const trip = createTrip({ removedDates: ['2026-03-04'] });

    expect(selectVariants([trip], '2026-03-04')).toMatchObject({ nearestDate: '2026-03-05' });
  });

  test('keeps a variant that has no dates', () => {
    const trip = createTrip({ weekdays: [] });

    expect(selectVariants([trip], '2026-03-04')).toEqual({ status: 'not-running', trips: [trip], nearestDate: null });
  });
});

describe('findLastServiceDate', () => {
  test('includes added dates', () => {
    expect(findLastServiceDate([weekdayTrip, createTrip({ addedDates: ['2027-02-06'] })])).toBe('2027-02-06');
  });

  test('is null when a service has no end', () => {
    expect(findLastServiceDate([weekdayTrip, createTrip({ endDate: null })])).toBeNull();
  });
});

test('listStationCalls starts with the calls of last night’s trains after midnight', () => {
  const calls = listStationCalls([createTrip(), createNightTrip()], 'Harbour', '2026-03-04');

  expect(calls.map(({ serviceDate, minutes }) => [serviceDate, minutes])).toEqual([
    ['2026-03-03', 103],
    ['2026-03-04', 926],
    ['2026-03-04', 1543],
  ]);
});

test('listTrainNumberCandidates skips clock times and repeats', () => {
  expect(listTrainNumberCandidates('Trains 4412/1A23 at 14:02, then 4412')).toEqual(['4412', '1A23']);
});
