import fc from 'fast-check';

import {
  addDays,
  getMonthRange,
  getRangeFrom,
  intersectRanges,
  listDates,
  type DateRange,
} from '../../src/domain/dates';
import {
  calculateLeaveBalance,
  calculateLeaveCost,
  findLeaveOptions,
  findOverlappingHoliday,
} from '../../src/domain/leave';
import type { CalendarInputs } from '../../src/domain/resolved-day';
import { REST_ROTATION } from '../../src/domain/rotation';
import { createAbsence, createCalendarInputs, createHoliday, createOverride } from '../factories/calendar';
import { calendarInputsArbitrary, dateArbitrary, PROPERTY_OPTIONS } from './arbitraries';

/** Monday to Friday. */
const WORK_WEEK = { startDate: '2026-03-09', endDate: '2026-03-13' };

describe('calculateLeaveCost', () => {
  test('a working week costs 5 days and gives 9 off', () => {
    expect(calculateLeaveCost(createCalendarInputs(), WORK_WEEK)).toMatchObject({
      leaveDayCount: 5,
      daysOffCount: 9,
      daysOffRange: { startDate: '2026-03-07', endDate: '2026-03-15' },
    });
  });

  test('rest days inside the range cost nothing', () => {
    expect(
      calculateLeaveCost(createCalendarInputs(), { startDate: '2026-03-13', endDate: '2026-03-16' }).leaveDayCount,
    ).toBe(2);
  });

  test('an adjacent planned holiday extends the days off', () => {
    const inputs = createCalendarInputs({ holidays: [createHoliday({ startDate: '2026-03-16', status: 'planned' })] });

    expect(calculateLeaveCost(inputs, WORK_WEEK).daysOffCount).toBe(10);
  });

  test('a saved holiday keeps its cost', () => {
    const holiday = createHoliday(WORK_WEEK);

    expect(calculateLeaveCost(createCalendarInputs({ holidays: [holiday] }), holiday).leaveDayCount).toBe(5);
  });

  test('a working override stays a working day and splits the days off', () => {
    expect(calculateLeaveCost(createCalendarInputs({ overrides: [createOverride()] }), WORK_WEEK)).toMatchObject({
      leaveDayCount: 4,
      daysOffCount: 5,
      overriddenDates: ['2026-03-10'],
    });
  });
});

describe('calculateLeaveBalance', () => {
  test('confirmed and planned days both lower the balance', () => {
    const holidays = [createHoliday(WORK_WEEK), createHoliday({ startDate: '2026-04-01', status: 'planned' })];

    expect(calculateLeaveBalance(createCalendarInputs({ holidays }), 2026, 22)).toEqual({
      confirmedDayCount: 5,
      plannedDayCount: 1,
      remainingDayCount: 16,
    });
  });

  test('a holiday across the new year counts only the days of the year', () => {
    const holidays = [createHoliday({ startDate: '2026-12-30', endDate: '2027-01-05' })];

    expect(calculateLeaveBalance(createCalendarInputs({ holidays }), 2026, 22).confirmedDayCount).toBe(2);
  });

  test('a day of absence during a holiday returns to the balance', () => {
    const inputs = createCalendarInputs({ holidays: [createHoliday(WORK_WEEK)], absences: [createAbsence()] });

    expect(calculateLeaveBalance(inputs, 2026, 22).remainingDayCount).toBe(18);
  });
});

describe('findOverlappingHoliday', () => {
  const holiday = createHoliday();

  test('finds a holiday that shares a day', () => {
    expect(findOverlappingHoliday([holiday], WORK_WEEK)).toBe(holiday);
  });

  test('ignores the holiday that is being edited', () => {
    expect(findOverlappingHoliday([holiday], { ...WORK_WEEK, id: holiday.id })).toBeNull();
  });
});

describe('findLeaveOptions', () => {
  /** Prices every sub-range that overlaps no holiday and becomes one run of days off. Best first. */
  function searchExhaustively(inputs: CalendarInputs, searchRange: DateRange, maxLeaveDayCount: number) {
    return listDates(searchRange)
      .flatMap((startDate) => listDates({ ...searchRange, startDate }).map((endDate) => ({ startDate, endDate })))
      .filter((range) => findOverlappingHoliday(inputs.holidays, range) === null)
      .map((range) => ({ range, ...calculateLeaveCost(inputs, range) }))
      .filter(({ leaveDayCount }) => leaveDayCount >= 1 && leaveDayCount <= maxLeaveDayCount)
      .filter(
        ({ range, daysOffRange: run }) =>
          run !== null && run.startDate <= range.startDate && range.endDate <= run.endDate,
      )
      .sort((first, second) => second.daysOffCount - first.daysOffCount || first.leaveDayCount - second.leaveDayCount);
  }

  test('the best option joins the most rest days', () => {
    const inputs = createCalendarInputs({
      overrides: [createOverride({ date: '2026-03-19', rotation: REST_ROTATION })],
    });

    expect(findLeaveOptions(inputs, getMonthRange('2026-03'), 4)[0]).toMatchObject({
      range: { startDate: '2026-03-16', endDate: '2026-03-20' },
      leaveDayCount: 4,
      daysOffCount: 9,
    });
  });

  test('no two options share a day off', () => {
    const runs = findLeaveOptions(createCalendarInputs(), getMonthRange('2026-03'), 5).map(
      ({ daysOffRange }) => daysOffRange,
    );

    expect(runs.filter((run) => runs.some((other) => other !== run && intersectRanges(run, other) !== null))).toEqual(
      [],
    );
  });

  test('the best option agrees with an exhaustive search', () => {
    fc.assert(
      fc.property(
        calendarInputsArbitrary,
        dateArbitrary,
        fc.integer({ min: 1, max: 8 }),
        (inputs, date, maxLeaveDayCount) => {
          // Starting just before a holiday makes the search meet it.
          const searchRange = getRangeFrom(addDays(inputs.holidays[0]?.startDate ?? date, -8), 18);
          const [expected] = searchExhaustively(inputs, searchRange, maxLeaveDayCount);

          const [best] = findLeaveOptions(inputs, searchRange, maxLeaveDayCount);

          expect([best?.leaveDayCount, best?.daysOffRange]).toEqual([expected?.leaveDayCount, expected?.daysOffRange]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
