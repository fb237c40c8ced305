import fc from 'fast-check';

import { addDays, expandRange, getMonthRange } from '../../src/domain/dates';
import {
  checkChangeInRotations,
  checkDay,
  checkDays,
  checkRotationChange,
  hasWarning,
} from '../../src/domain/day-checks';
import { resolveWorkDays } from '../../src/domain/work-days';
import { DEFAULT_WORKING_TIME_LIMITS as LIMITS, WORKING_TIME_PRESETS } from '../../src/domain/working-time-limits';
import {
  createAbsence,
  createCalendarInputs,
  createInputsWithDays,
  createScheduleVersion,
  createTemplates,
  parseRotation,
  TIME_ZONE,
} from '../factories/calendar';
import { calendarInputsArbitrary, dateArbitrary, PROPERTY_OPTIONS, rotationArbitrary } from './arbitraries';

describe('rest between shifts', () => {
  test.each([
    ['06:00-14:00', 720, 'sufficient'],
    ['05:59-14:00', 719, 'short'],
  ])('from 18:00 to %s is %i minutes and %s', (nextShift, minutes, status) => {
    const inputs = createInputsWithDays({ '2026-03-10': '10:00-18:00', '2026-03-11': nextShift });

    expect(checkDay(inputs, '2026-03-10', LIMITS).restAfter).toMatchObject({ minutes, status });
  });

  test('from 18:00 on 28 March to 06:00 on 29 March is 660 minutes', () => {
    const inputs = createInputsWithDays({ '2026-03-28': '10:00-18:00', '2026-03-29': '06:00-14:00' });

    expect(checkDay(inputs, '2026-03-29', LIMITS).restBefore).toMatchObject({ minutes: 660, status: 'short' });
  });

  test.each([
    ['05:00-13:00', -60, 'overlap'],
    ['06:00-14:00', 0, 'short'],
  ])('from a night that ends at 06:00 to %s is %i minutes and %s', (nextShift, minutes, status) => {
    const inputs = createInputsWithDays({ '2026-03-10': '22:00-06:00', '2026-03-11': nextShift });

    expect(checkDay(inputs, '2026-03-11', LIMITS).conflicts).toMatchObject([{ minutes, status }]);
  });

  test('a conflict across a rest day flags both shifts and not the rest day', () => {
    const inputs = createInputsWithDays({
      '2026-03-10': '23:00-13:00',
      '2026-03-11': 'RD',
      '2026-03-12': '00:30-08:00',
    });

    const checks = checkDays(inputs, getMonthRange('2026-03'), LIMITS);

    expect([...checks].filter(([, check]) => hasWarning(check)).map(([date]) => date)).toEqual([
      '2026-03-10',
      '2026-03-12',
    ]);
  });

  test('a conflict with the previous month is found', () => {
    const inputs = createInputsWithDays({ '2026-02-28': '15:00-23:00', '2026-03-01': '06:00-14:00' });

    expect(checkDays(inputs, getMonthRange('2026-03'), LIMITS).get('2026-03-01')?.conflicts).toMatchObject([
      { minutes: 420 },
    ]);
  });

  test('a conflict across two schedule versions is found', () => {
    const scheduleVersions = [
      createScheduleVersion({ templates: createTemplates(6, () => parseRotation('15:00-23:00')) }),
      createScheduleVersion({ version: 2, validFrom: '2026-03-11' }),
    ];

    expect(checkDay(createCalendarInputs({ scheduleVersions }), '2026-03-11', LIMITS).conflicts).toMatchObject([
      { minutes: 480 },
    ]);
  });

  test('rest starts at the end of a shift that contains a shorter one', () => {
    const inputs = createInputsWithDays({
      '2026-03-10': '23:00-20:00',
      '2026-03-11': '06:00-10:00',
      '2026-03-12': '06:00-14:00',
    });

    expect(checkDay(inputs, '2026-03-12', LIMITS).restBefore).toMatchObject({ minutes: 600, status: 'short' });
  });

  test.each([
    ['away', 480],
    ['headquarters', 720],
    ['none', 720],
  ] as const)('the minimum after rest type %s is %i minutes under the EU preset', (restType, minimumMinutes) => {
    const inputs = createInputsWithDays({
      '2026-03-10': parseRotation('13:00-21:00', { restType }),
      '2026-03-11': '06:00-14:00',
    });

    expect(checkDay(inputs, '2026-03-10', WORKING_TIME_PRESETS['eu-cross-border']).restAfter).toMatchObject({
      minimumMinutes,
    });
  });

  test('a spare day has no rest check', () => {
    const inputs = createInputsWithDays({
      '2026-03-10': '22:00-06:00',
      '2026-03-11': 'SPARE',
      '2026-03-12': '06:00-14:00',
    });

    expect(checkDay(inputs, '2026-03-11', LIMITS)).toMatchObject({ restBefore: null, restAfter: null, conflicts: [] });
  });

  test('the rest before a spare day is unknown', () => {
    const inputs = createInputsWithDays({
      '2026-03-10': '06:00-14:00',
      '2026-03-11': 'SPARE',
      '2026-03-12': '06:00-14:00',
    });

    expect(checkDay(inputs, '2026-03-10', LIMITS).restAfter).toBeNull();
  });

  test('a full-day absence removes the conflict', () => {
    const inputs = createInputsWithDays(
      { '2026-03-10': '15:00-23:00', '2026-03-11': '06:00-14:00' },
      { absences: [createAbsence()] },
    );

    expect(checkDay(inputs, '2026-03-11', LIMITS).conflicts).toEqual([]);
  });

  test('every conflict is reported on both of its days', () => {
    fc.assert(
      fc.property(calendarInputsArbitrary, dateArbitrary, (inputs, date) => {
        for (const conflict of checkDay(inputs, date, LIMITS).conflicts) {
          expect(checkDay(inputs, conflict.previous.date, LIMITS).conflicts).toContainEqual(conflict);
          expect(checkDay(inputs, conflict.next.date, LIMITS).conflicts).toContainEqual(conflict);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the conflicts of a day do not depend on the checked range', () => {
    fc.assert(
      fc.property(calendarInputsArbitrary, dateArbitrary, (inputs, date) => {
        const checks = checkDays(inputs, { startDate: addDays(date, -50), endDate: addDays(date, 50) }, LIMITS);

        expect(checks.get(date)?.conflicts).toEqual(checkDay(inputs, date, LIMITS).conflicts);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('proposed change', () => {
  const lateFinish = { date: '2026-03-10', rotation: parseRotation('13:40-23:00') };

  test('shows the conflict with the next planned shift', () => {
    expect(checkRotationChange(createCalendarInputs(), lateFinish, LIMITS).conflicts).toMatchObject([
      { minutes: 480, next: { date: '2026-03-11' } },
    ]);
  });

  test('gives the earliest permitted next start', () => {
    expect(checkRotationChange(createCalendarInputs(), lateFinish, LIMITS).earliestNextStartAt).toBe(
      Date.parse('2026-03-11T11:00Z'),
    );
  });

  test('includes the working-time limits', () => {
    const check = checkRotationChange(createCalendarInputs(), lateFinish, { ...LIMITS, maxShiftMinutes: 540 });

    expect(check.violations).toMatchObject([{ kind: 'shift-length', figure: 560, limit: 540 }]);
  });

  test("finds a conflict in a colleague's unordered rotations", () => {
    const rotations = [
      { date: '2026-03-11', rotation: parseRotation('06:00-14:00') },
      { date: '2026-03-10', rotation: parseRotation('RD') },
    ];

    expect(checkChangeInRotations(rotations, lateFinish, LIMITS, TIME_ZONE).conflicts).toMatchObject([
      { minutes: 420 },
    ]);
  });

  test('gives the same conflicts on a list of rotations as on the calendar', () => {
    fc.assert(
      fc.property(calendarInputsArbitrary, dateArbitrary, rotationArbitrary, (calendar, date, rotation) => {
        const inputs = { ...calendar, absences: [] };
        const rotations = resolveWorkDays(inputs, expandRange({ startDate: date, endDate: date }, 5));

        expect(checkChangeInRotations(rotations, { date, rotation }, LIMITS, inputs.timeZone).conflicts).toEqual(
          checkRotationChange(inputs, { date, rotation }, LIMITS).conflicts,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
