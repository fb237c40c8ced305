import fc from 'fast-check';

import { addDays, getDaysBetween, getWeekday, getWeekStart, getYearRange } from '../../src/domain/dates';
import { modulo } from '../../src/domain/numbers';
import { resolveDay, resolveDays } from '../../src/domain/resolve-days';
import { REST_ROTATION } from '../../src/domain/rotation';
import {
  createAbsence,
  createAssignment,
  createCalendarInputs,
  createHoliday,
  createInputsWithDays,
  createOverride,
  createRotation,
  createScheduleVersion,
  createTemplates,
} from '../factories/calendar';
import { calendarInputsArbitrary, dateArbitrary, PROPERTY_OPTIONS } from './arbitraries';

function createUniformVersion(code: string, fields = {}, weekCount = 6) {
  return createScheduleVersion({
    weekCount,
    templates: createTemplates(weekCount, () => createRotation({ code })),
    ...fields,
  });
}

describe('rotation week', () => {
  test.each([
    ['2026-03-16', 5],
    ['2026-03-01', 2],
    ['2026-02-09', 6],
    ['2026-03-30', 1],
    ['2027-01-04', 5],
  ])('with 6 weeks and 2 March as week 3, %s is week %i', (date, weekNumber) => {
    expect(resolveDay(createCalendarInputs(), date).planned?.weekIndex).toBe(weekNumber - 1);
  });

  test.each([
    ['2026-07-01', 3],
    ['2026-07-05', 4],
  ])('with 20 Sunday-first weeks and 8 February as week 3, %s is week %i', (date, weekNumber) => {
    const inputs = createCalendarInputs({
      assignments: [createAssignment({ anchorDate: '2026-02-08' })],
      scheduleVersions: [createScheduleVersion({ weekCount: 20, weekStartsOn: 'sunday' })],
    });

    expect(resolveDay(inputs, date).planned?.weekIndex).toBe(weekNumber - 1);
  });

  test('any anchor day of one week gives the same plan', () => {
    fc.assert(
      fc.property(fc.nat(6), dateArbitrary, (dayOffset, date) => {
        const assignments = [createAssignment({ anchorDate: addDays('2026-03-02', dayOffset) })];

        expect(resolveDay(createCalendarInputs({ assignments }), date)).toEqual(
          resolveDay(createCalendarInputs(), date),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the plan is the template of the rotation week and the ISO weekday', () => {
    const cycleArbitrary = fc.record({
      weekCount: fc.integer({ min: 1, max: 52 }),
      weekStartsOn: fc.constantFrom('monday', 'sunday'),
    });
    fc.assert(
      fc.property(cycleArbitrary, dateArbitrary, dateArbitrary, (cycle, anchorDate, date) => {
        const templates = createTemplates(cycle.weekCount, (weekIndex, weekday) =>
          createRotation({ code: `${weekIndex}/${weekday}` }),
        );
        const assignment = createAssignment({ anchorDate, anchorWeekIndex: cycle.weekCount - 1 });
        const inputs = createCalendarInputs({
          assignments: [assignment],
          scheduleVersions: [createScheduleVersion({ ...cycle, templates })],
        });
        const weeksFromAnchor = Math.floor(getDaysBetween(getWeekStart(anchorDate, cycle.weekStartsOn), date) / 7);
        const weekIndex = modulo(assignment.anchorWeekIndex + weeksFromAnchor, cycle.weekCount);

        expect(resolveDay(inputs, date).planned?.rotation.code).toBe(`${weekIndex}/${getWeekday(date)}`);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the plan repeats after one cycle', () => {
    fc.assert(
      fc.property(calendarInputsArbitrary, dateArbitrary, (inputs, date) => {
        expect(resolveDay(inputs, addDays(date, -14)).planned).toEqual(resolveDay(inputs, date).planned);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('versions and assignments', () => {
  const firstVersion = createUniformVersion('V1');
  const longerVersion = createUniformVersion('V2', { version: 2, validFrom: '2026-06-01' }, 8);

  test.each([
    ['2025-12-31', 'V1'],
    ['2026-05-31', 'V1'],
    ['2026-06-01', 'V2'],
  ])('with a second version from 1 June, %s uses %s', (date, code) => {
    const scheduleVersions = [createUniformVersion('V2', { version: 2, validFrom: '2026-06-01' }), firstVersion];

    expect(resolveDay(createCalendarInputs({ scheduleVersions }), date).planned).toMatchObject({
      rotation: { code },
      isUnconfirmed: false,
    });
  });

  test.each([
    ['2026-05-31', false],
    ['2026-06-01', true],
  ])('with another week count from 1 June, %s keeps the old plan and isUnconfirmed is %s', (date, isUnconfirmed) => {
    const inputs = createCalendarInputs({ scheduleVersions: [firstVersion, longerVersion] });

    expect(resolveDay(inputs, date).planned).toMatchObject({ rotation: { code: 'V1' }, weekCount: 6, isUnconfirmed });
  });

  test('a new anchor confirms the version with another week count', () => {
    const newAssignment = createAssignment({
      validFrom: '2026-06-01',
      anchorDate: '2026-06-01',
      anchorWeekIndex: 7,
      anchorVersion: 2,
    });
    const inputs = createCalendarInputs({
      scheduleVersions: [firstVersion, longerVersion],
      assignments: [createAssignment(), newAssignment],
    });

    expect(resolveDay(inputs, '2026-06-01').planned).toMatchObject({
      rotation: { code: 'V2' },
      weekIndex: 7,
      isUnconfirmed: false,
    });
  });

  test('an anchor is not applied to an earlier version with another week count', () => {
    const inputs = createCalendarInputs({
      scheduleVersions: [firstVersion, longerVersion],
      assignments: [createAssignment({ anchorVersion: 2 })],
    });

    expect(resolveDay(inputs, '2026-02-01').planned?.rotation.code).toBe('V2');
  });

  test.each([
    ['2026-01-15', 'V1'],
    ['2026-04-30', 'V1'],
    ['2026-05-01', 'OTHER'],
  ])('with a change of schedule on 1 May, %s uses %s', (date, code) => {
    const inputs = createCalendarInputs({
      scheduleVersions: [firstVersion, createUniformVersion('OTHER', { scheduleId: 'schedule-2' })],
      assignments: [createAssignment(), createAssignment({ scheduleId: 'schedule-2', validFrom: '2026-05-01' })],
    });

    expect(resolveDay(inputs, date).planned?.rotation.code).toBe(code);
  });

  test('a day without an assignment is unscheduled', () => {
    expect(resolveDay(createCalendarInputs({ assignments: [] }), '2026-03-10').actual.kind).toBe('unscheduled');
  });
});

describe('actual day', () => {
  test.each([
    [
      'a full-day absence precedes an override',
      { absences: [createAbsence()], overrides: [createOverride()] },
      'absence',
    ],
    [
      'an override precedes a confirmed holiday',
      { overrides: [createOverride()], holidays: [createHoliday()] },
      'shift',
    ],
    ['a confirmed holiday precedes the plan', { holidays: [createHoliday()] }, 'holiday'],
    [
      'a confirmed holiday precedes a planned one',
      { holidays: [createHoliday({ status: 'planned' }), createHoliday()] },
      'holiday',
    ],
    ['a planned holiday keeps the shift', { holidays: [createHoliday({ status: 'planned' })] }, 'shift'],
    ['a partial absence keeps the shift', { absences: [createAbsence({ minutes: 60 })] }, 'shift'],
    [
      'an override makes a working day a rest day',
      { overrides: [createOverride({ rotation: REST_ROTATION })] },
      'rest',
    ],
  ])('%s', (_name, fields, kind) => {
    expect(resolveDay(createCalendarInputs(fields), '2026-03-10').actual.kind).toBe(kind);
  });

  test('an override makes a rest day a working day and keeps the plan', () => {
    const inputs = createCalendarInputs({ overrides: [createOverride({ date: '2026-03-14' })] });

    expect(resolveDay(inputs, '2026-03-14')).toMatchObject({
      planned: { rotation: { isRestDay: true } },
      actual: { kind: 'shift' },
    });
  });

  test('a rest day inside a confirmed holiday stays a rest day', () => {
    const inputs = createCalendarInputs({ holidays: [createHoliday({ endDate: '2026-03-20' })] });

    expect(resolveDay(inputs, '2026-03-14').actual.kind).toBe('rest');
  });

  test('a working day without times is a spare day', () => {
    expect(resolveDay(createInputsWithDays({ '2026-03-10': 'SPARE' }), '2026-03-10').actual.kind).toBe('spare');
  });

  test('a day resolves the same alone and in a range', () => {
    fc.assert(
      fc.property(calendarInputsArbitrary, dateArbitrary, (inputs, date) => {
        expect(resolveDays(inputs, getYearRange(2026)).find((day) => day.date === date)).toEqual(
          resolveDay(inputs, date),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
