import fc from 'fast-check';

import { addDays } from '../../src/domain/dates';
import { listFigureDays, measureDays, sumFigures, type TotalsInputs } from '../../src/domain/day-figures';
import { calculateMonthTotals, calculateYearTotals, tallyAbsences } from '../../src/domain/totals';
import {
  createAbsence,
  createCalendarInputs,
  createHoliday,
  createInputsWithDays,
  createOverride,
  createRotation,
} from '../factories/calendar';
import { createTotalsInputs } from '../factories/pay';
import {
  calendarInputsArbitrary,
  dateArbitrary,
  payRulesArbitrary,
  PROPERTY_OPTIONS,
  scheduleVersionArbitrary,
} from './arbitraries';

const NOW = Date.parse('2026-03-04T12:00Z');

/** The default calendar has 22 working days and 9 rest days in March. */
function getMarchPlan(fields: Partial<TotalsInputs>) {
  return calculateMonthTotals(createTotalsInputs(fields), '2026-03', NOW).planned;
}

function listFiguresBefore(inputs: TotalsInputs, date: string) {
  return measureDays(inputs, { startDate: addDays(date, -30), endDate: addDays(date, -1) }).map(
    ({ figures }) => figures,
  );
}

test('so far has the shifts that have ended, and the plan has the whole month', () => {
  expect(calculateMonthTotals(createTotalsInputs(), '2026-03', NOW)).toMatchObject({
    soFar: { figures: { workedMinutes: 2 * 480, restDays: 1 } },
    planned: { figures: { workedMinutes: 22 * 480, restDays: 9 } },
  });
});

test('a shift across the new year belongs to the year of its start date', () => {
  const inputs = createTotalsInputs({ calendar: createInputsWithDays({ '2026-12-31': '22:00-06:00' }) });

  expect(calculateYearTotals(inputs, 2026, NOW).planned.figures.workedMinutes).toBe(480);
});

test('only a public holiday that is worked is a holiday break', () => {
  const { days } = getMarchPlan({ publicHolidayDates: new Set(['2026-03-10', '2026-03-14']) });

  expect(listFigureDays(days, 'publicHolidaysWorked').map(({ date }) => date)).toEqual(['2026-03-10']);
});

test('a rest day worked is not a rest day taken', () => {
  const calendar = createCalendarInputs({ overrides: [createOverride({ date: '2026-03-14' })] });

  expect(getMarchPlan({ calendar }).figures).toMatchObject({ restDaysWorked: 1, restDays: 8 });
});

test('a shift followed by rest away is tallied', () => {
  const calendar = createCalendarInputs({
    overrides: [createOverride({ rotation: createRotation({ restType: 'away' }) })],
  });

  expect(getMarchPlan({ calendar }).figures.restsAway).toBe(1);
});

test('a confirmed holiday counts its working days', () => {
  const calendar = createCalendarInputs({
    holidays: [createHoliday({ startDate: '2026-03-13', endDate: '2026-03-16' })],
  });

  expect(getMarchPlan({ calendar }).figures).toMatchObject({ holidayDays: 2, restDays: 9, workedMinutes: 20 * 480 });
});

test('an absence range counts its working days and removes their hours', () => {
  const calendar = createCalendarInputs({
    absences: [createAbsence({ startDate: '2026-03-13', endDate: '2026-03-16' })],
  });

  expect(getMarchPlan({ calendar }).figures).toMatchObject({ absenceDays: 2, restDays: 9, workedMinutes: 20 * 480 });
});

test('absences are tallied by code with their dates', () => {
  const absences = [
    createAbsence({ startDate: '2026-03-13', endDate: '2026-03-16' }),
    createAbsence({ startDate: '2026-03-18', minutes: 90 }),
    createAbsence({ startDate: '2026-03-20', code: 'TRN', label: 'Training' }),
  ];

  expect(tallyAbsences(getMarchPlan({ calendar: createCalendarInputs({ absences }) }).days)).toEqual([
    {
      code: 'SICK',
      label: 'Sick leave',
      dayCount: 2,
      partialMinutes: 90,
      dates: ['2026-03-13', '2026-03-16', '2026-03-18'],
    },
    { code: 'TRN', label: 'Training', dayCount: 1, partialMinutes: 0, dates: ['2026-03-20'] },
  ]);
});

test.each(['soFar', 'planned'] as const)('the twelve months sum to the year for %s', (period) => {
  fc.assert(
    fc.property(calendarInputsArbitrary, payRulesArbitrary, dateArbitrary, (calendar, rules, today) => {
      const year = calculateYearTotals(createTotalsInputs({ calendar, payRules: [rules] }), 2026, Date.parse(today));

      expect(sumFigures(year.months.map((month) => month[period].figures))).toEqual(year[period].figures);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a new schedule version changes nothing before its effective date', () => {
  fc.assert(
    fc.property(calendarInputsArbitrary, scheduleVersionArbitrary, dateArbitrary, (calendar, version, validFrom) => {
      const scheduleVersions = [...calendar.scheduleVersions, { ...version, version: 2, validFrom }];

      expect(listFiguresBefore(createTotalsInputs({ calendar: { ...calendar, scheduleVersions } }), validFrom)).toEqual(
        listFiguresBefore(createTotalsInputs({ calendar }), validFrom),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('new pay rules change no figure before their effective date', () => {
  fc.assert(
    fc.property(calendarInputsArbitrary, payRulesArbitrary, dateArbitrary, (calendar, rules, validFrom) => {
      expect(
        listFiguresBefore(createTotalsInputs({ calendar, payRules: [{ ...rules, validFrom }] }), validFrom),
      ).toEqual(listFiguresBefore(createTotalsInputs({ calendar, payRules: [] }), validFrom));
    }),
    PROPERTY_OPTIONS,
  );
});
