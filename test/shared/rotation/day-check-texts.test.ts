import { checkDay } from '../../../src/domain/day-checks';
import { DEFAULT_WORKING_TIME_LIMITS, type WorkingTimeLimits } from '../../../src/domain/working-time-limits';
import { initializeI18n } from '../../../src/shared/i18n/i18n';
import {
  type DayCheckVariant,
  describeConflict,
  describeViolation,
  type WarningText,
} from '../../../src/shared/rotation/day-check-texts';
import { createCalendarInputs, createInputsWithDays, TIME_ZONE } from '../../factories/calendar';

function toSentence({ title, message }: WarningText) {
  return `${title} ${message}`.replace(/\s/g, ' ');
}

function describeConflicts(firstShift: string, date: string, variant?: DayCheckVariant) {
  const inputs = createInputsWithDays({ '2026-03-04': firstShift, '2026-03-05': '06:00-14:00' });
  const { conflicts } = checkDay(inputs, date, DEFAULT_WORKING_TIME_LIMITS);
  return conflicts.map((conflict) => toSentence(describeConflict(conflict, { date, timeZone: TIME_ZONE, variant })));
}

beforeAll(() => initializeI18n('en'));

test('a short rest after the day names the next shift', () => {
  expect(describeConflicts('13:40-23:00', '2026-03-04')).toEqual([
    'Only 7 h rest before 101 on Thu at 06:00. Your minimum is 12 h.',
  ]);
});

test('a short rest before the day names the day on which the previous shift ends', () => {
  expect(describeConflicts('17:00-01:00', '2026-03-05')).toEqual([
    'Only 5 h rest after 101, which ends on Thu at 01:00. Your minimum is 12 h.',
  ]);
});

test('an overlap has its own message', () => {
  expect(describeConflicts('23:00-07:00', '2026-03-04')).toEqual([
    'Overlaps by 1 h with 101, which starts on Thu at 06:00. Your minimum is 12 h.',
  ]);
});

test('a proposed change gives the earliest start that keeps the minimum rest', () => {
  expect(describeConflicts('13:40-23:00', '2026-03-04', 'proposed')).toEqual([
    'Leaves 7 h rest before 101 on Thu at 06:00. With 12 h rest, the earliest start is Thu at 11:00.',
  ]);
});

test.each<[Partial<WorkingTimeLimits>, RegExp]>([
  [{ maxShiftMinutes: 420 }, /^A shift of 8 h\. Your limit is 7 h\.$/],
  [{ maxMinutesInSevenDays: 2100 }, /^40 h of work in 7 days \(.+ Mar\)\. Your limit is 35 h\.$/],
  [{ maxConsecutiveWorkDays: 4 }, /^5 working days in a row \(2–6 Mar\)\. Your limit is 4\.$/],
  [{ minWeeklyRestMinutes: 4320 }, /^Only 64 h of weekly rest \(.+ Mar\)\. Your minimum is 72 h\.$/],
])('a violation of %j states the figure and the limit', (limits, expectedSentence) => {
  const { violations } = checkDay(createCalendarInputs(), '2026-03-04', { ...DEFAULT_WORKING_TIME_LIMITS, ...limits });

  expect(violations.map(describeViolation).map(toSentence)).toEqual([expect.stringMatching(expectedSentence)]);
});
