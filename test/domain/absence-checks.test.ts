import type { Absence } from '../../src/domain/absence';
import { type AbsencePeriod, countAbsenceDays, findAbsenceViolation } from '../../src/domain/absence-checks';
import { createAbsence, createCalendarInputs } from '../factories/calendar';

// The default schedule has a shift of 480 minutes from Monday to Friday.
const WEDNESDAY = { startDate: '2026-03-04', endDate: '2026-03-04' };
const SATURDAY = { startDate: '2026-03-07', endDate: '2026-03-07' };
const WEEK = { startDate: '2026-03-02', endDate: '2026-03-08' };

function findViolation(fields: Partial<AbsencePeriod>, absences: Absence[] = []) {
  const period = { id: 'new', ...WEDNESDAY, minutes: null, ...fields };
  return findAbsenceViolation(createCalendarInputs({ absences }), period);
}

test('a range that ends before it starts is rejected', () => {
  expect(findViolation({ endDate: '2026-03-03' })).toEqual({ kind: 'end-before-start' });
});

test.each([
  ['2028-03-03', null],
  ['2028-03-04', { kind: 'range-too-long' }],
])('a range is limited to 731 days: until %s gives %j', (endDate, expected) => {
  expect(findViolation({ endDate })).toEqual(expected);
});

test.each([
  ['a full day inside a range', { ...WEEK, minutes: null }, { minutes: null }],
  ['hours inside a range', { ...WEEK, minutes: null }, { minutes: 60 }],
  ['a range over a partial absence', { ...WEDNESDAY, minutes: 60 }, WEEK],
])('%s overlaps', (_, storedFields, fields) => {
  const absence = createAbsence(storedFields);

  expect(findViolation(fields, [absence])).toEqual({ kind: 'overlap', absence });
});

test('an absence can start the day after another ends', () => {
  expect(findViolation({}, [createAbsence({ startDate: '2026-03-02', endDate: '2026-03-03' })])).toBeNull();
});

test('an edited absence does not overlap its stored version', () => {
  const absence = createAbsence(WEEK);

  expect(findViolation({ id: absence.id, minutes: 60 }, [absence])).toBeNull();
});

test.each([
  [360, null],
  [365, { kind: 'exceeds-shift', availableMinutes: 360 }],
])('partial absences share the length of the shift: %i minutes after 120 gives %j', (minutes, expected) => {
  expect(findViolation({ minutes }, [createAbsence({ ...WEDNESDAY, minutes: 120 })])).toEqual(expected);
});

test('hours on a rest day are rejected', () => {
  expect(findViolation({ ...SATURDAY, minutes: 60 })).toEqual({ kind: 'not-working-day' });
});

test('a range counts its working days only', () => {
  expect(countAbsenceDays(createCalendarInputs(), WEEK)).toBe(5);
});
