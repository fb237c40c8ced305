import fc from 'fast-check';

import { getYearRange } from '../../src/domain/dates';
import { measureDay, measureDays, type TotalsInputs } from '../../src/domain/day-figures';
import { resolveDay } from '../../src/domain/resolve-days';
import { createAbsence, createInputsWithDays } from '../factories/calendar';
import { createPayRules, createTotalsInputs } from '../factories/pay';
import { calendarInputsArbitrary, payRulesArbitrary, PROPERTY_OPTIONS } from './arbitraries';

function getFigures(fields: Partial<TotalsInputs>, date = '2026-03-10') {
  const inputs = createTotalsInputs(fields);
  return measureDay(inputs, resolveDay(inputs.calendar, date)).figures;
}

test.each([
  ['2026-03-10', '22:00-06:00', 480, 480, 60],
  ['2026-03-28', '22:00-06:00', 420, 420, 0],
  ['2026-10-24', '22:00-06:00', 540, 540, 120],
  ['2026-03-10', '03:40-11:00', 440, 140, 20],
  ['2026-03-10', '05:00-23:00', 1080, 120, 660],
  ['2026-03-10', '15:30-00:00', 510, 120, 90],
])(
  '%s %s is %i worked, %i night and %i overtime minutes',
  (date, cell, workedMinutes, nightMinutes, overtimeMinutes) => {
    const calendar = createInputsWithDays({ [date]: cell });

    expect(getFigures({ calendar }, date)).toMatchObject({ workedMinutes, nightMinutes, overtimeMinutes });
  },
);

test.each([
  ['00:00', '05:00', 300],
  ['22:00', '22:00', 0],
])('a night window of %s–%s gives 22:00–06:00 %i night minutes', (nightStart, nightEnd, expected) => {
  const calendar = createInputsWithDays({ '2026-03-10': '22:00-06:00' });

  expect(getFigures({ calendar, payRules: [createPayRules({ nightStart, nightEnd })] }).nightMinutes).toBe(expected);
});

test.each([
  [45, { workedMinutes: 435, nightMinutes: 435, overtimeMinutes: 15, workedDays: 1 }],
  [600, { workedMinutes: 0, nightMinutes: 0, overtimeMinutes: 0, workedDays: 0 }],
])('a partial absence of %i minutes leaves %o of 22:00–06:00', (minutes, expected) => {
  const calendar = createInputsWithDays({ '2026-03-10': '22:00-06:00' }, { absences: [createAbsence({ minutes })] });

  expect(getFigures({ calendar })).toMatchObject(expected);
});

test('a spare day is counted and has no hours', () => {
  const calendar = createInputsWithDays({ '2026-03-10': 'SPARE' });

  expect(getFigures({ calendar })).toMatchObject({ spareDays: 1, workedMinutes: 0, workedDays: 0 });
});

test('without pay rules, night is 22:00–06:00 and overtime starts after 8 hours', () => {
  const calendar = createInputsWithDays({ '2026-03-10': '21:00-07:00' });

  expect(getFigures({ calendar, payRules: [] })).toMatchObject({ nightMinutes: 480, overtimeMinutes: 120 });
});

test('the latest pay rules apply in whatever order they are given', () => {
  const payRules = [createPayRules({ validFrom: '2026-03-10', dailyMinutes: 360 }), createPayRules()];

  expect(getFigures({ payRules }).overtimeMinutes).toBe(120);
});

test('night minutes are between 0 and worked minutes', () => {
  fc.assert(
    fc.property(calendarInputsArbitrary, payRulesArbitrary, (calendar, rules) => {
      const days = measureDays(createTotalsInputs({ calendar, payRules: [rules] }), getYearRange(2026));

      expect(
        days.filter(({ figures }) => figures.nightMinutes < 0 || figures.nightMinutes > figures.workedMinutes),
      ).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
