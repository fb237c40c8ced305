import { findAlarmsMovedIntoPast, planAlarms, type AlarmSetting } from '../../src/domain/alarms';
import { getClockTimeAt, getDateAt } from '../../src/domain/time-zone';
import {
  createAbsence,
  createCalendarInputs,
  createHoliday,
  createInputsWithDays,
  createScheduleVersion,
  TIME_ZONE,
} from '../factories/calendar';

const NOW = Date.parse('2026-03-09T12:00Z');

function createPreferences(defaultLeadMinutes = 60, settings: AlarmSetting[] = []) {
  return { defaultLeadMinutes, settingsByDate: new Map(settings.map((setting) => [setting.date, setting])) };
}

test.each([
  ['2026-03-10', '07:00-15:00', 30, '2026-03-10 06:30'],
  ['2026-03-10', '07:00-15:00', 60, '2026-03-10 06:00'],
  ['2026-03-10', '00:20-08:00', 60, '2026-03-09 23:20'],
  ['2026-03-29', '02:30-10:00', 60, '2026-03-29 00:30'],
])('%s %s with a lead of %i minutes fires at %s', (date, cell, leadMinutes, expected) => {
  const alarms = planAlarms(createInputsWithDays({ [date]: cell }), createPreferences(leadMinutes), NOW);

  expect(alarms.map(({ fireAt }) => `${getDateAt(fireAt, TIME_ZONE)} ${getClockTimeAt(fireAt, TIME_ZONE)}`)).toEqual([
    expected,
  ]);
});

test('the identifier is made of kind and date', () => {
  expect(planAlarms(createCalendarInputs(), createPreferences(), NOW)[0]?.id).toBe('alarm-2026-03-10');
});

test("a day's own lead time of 0 replaces the default", () => {
  const preferences = createPreferences(60, [{ date: '2026-03-10', isEnabled: true, leadMinutes: 0 }]);

  expect(planAlarms(createCalendarInputs(), preferences, NOW)[0]).toMatchObject({
    fireAt: Date.parse('2026-03-10T07:00Z'),
    hasCustomLead: true,
  });
});

test('a disabled alarm stays in the list', () => {
  const preferences = createPreferences(60, [{ date: '2026-03-10', isEnabled: false, leadMinutes: null }]);

  expect(planAlarms(createCalendarInputs(), preferences, NOW)[0]).toMatchObject({
    date: '2026-03-10',
    status: 'disabled',
  });
});

test.each([
  ['05:59', { date: '2026-03-10', status: 'upcoming' }],
  ['06:00', { date: '2026-03-10', status: 'passed' }],
  ['07:00', { date: '2026-03-11', status: 'upcoming' }],
])('at %s on the day of a 07:00 shift, the first alarm is %o', (time, expected) => {
  expect(planAlarms(createCalendarInputs(), createPreferences(), Date.parse(`2026-03-10T${time}Z`))[0]).toMatchObject(
    expected,
  );
});

test('alarms cover 60 days from today', () => {
  expect(planAlarms(createCalendarInputs(), createPreferences(), NOW).at(-1)?.date).toBe('2026-05-07');
});

test.each([
  ['a rest day', createInputsWithDays({ '2026-03-10': 'RD' }), false],
  ['a spare day', createInputsWithDays({ '2026-03-10': 'SPARE' }), false],
  ['a full-day absence', createCalendarInputs({ absences: [createAbsence()] }), false],
  ['a confirmed holiday', createCalendarInputs({ holidays: [createHoliday()] }), false],
  ['a planned holiday', createCalendarInputs({ holidays: [createHoliday({ status: 'planned' })] }), true],
  ['a partial absence', createCalendarInputs({ absences: [createAbsence({ minutes: 60 })] }), true],
])('%s decides whether the day has an alarm', (_name, inputs, hasAlarm) => {
  expect(planAlarms(inputs, createPreferences(), NOW).some(({ date }) => date === '2026-03-10')).toBe(hasAlarm);
});

test('an alarm is kept as unconfirmed until a new week count has an anchor', () => {
  const scheduleVersions = [
    createScheduleVersion(),
    createScheduleVersion({ version: 2, validFrom: '2026-03-10', weekCount: 8 }),
  ];

  expect(planAlarms(createCalendarInputs({ scheduleVersions }), createPreferences(), NOW)[0]).toMatchObject({
    status: 'upcoming',
    isUnconfirmed: true,
  });
});

describe('findAlarmsMovedIntoPast', () => {
  const planAtSix = (leadMinutes: number) =>
    planAlarms(createCalendarInputs(), createPreferences(leadMinutes), Date.parse('2026-03-10T06:00Z'));

  test('reports an alarm that a longer lead time put in the past', () => {
    expect(findAlarmsMovedIntoPast(planAtSix(30), planAtSix(90))).toMatchObject([{ date: '2026-03-10' }]);
  });

  test('ignores an alarm that has rung at its unchanged time', () => {
    expect(findAlarmsMovedIntoPast(planAtSix(90), planAtSix(90))).toEqual([]);
  });
});
