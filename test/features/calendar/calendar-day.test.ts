import { DEFAULT_WORKING_TIME_LIMITS } from '../../../src/domain/working-time-limits';
import { type CalendarSource, listCalendarDays } from '../../../src/features/calendar/calendar-day';
import { describeCalendarDay } from '../../../src/features/calendar/calendar-texts';
import { initializeI18n } from '../../../src/shared/i18n/i18n';
import {
  createAbsence,
  createCalendarInputs,
  createHoliday,
  createOverride,
  createScheduleVersion,
  parseRotation,
} from '../../factories/calendar';

const DATE = '2026-03-10';
const PLAN = 'Tuesday 10 March 2026, 402, 07:00 to 15:00';

function describeCell(fields: Partial<CalendarSource>) {
  const source: CalendarSource = {
    inputs: createCalendarInputs(),
    limits: DEFAULT_WORKING_TIME_LIMITS,
    noteDates: new Set(),
    photoDates: new Set(),
    tagDates: new Set(),
    publicHolidayNames: new Map(),
    today: '2026-03-04',
    ...fields,
  };
  return listCalendarDays(source, { startDate: DATE, endDate: DATE }).map(describeCalendarDay)[0];
}

const lateFinish = createOverride({ date: '2026-03-09', rotation: parseRotation('15:00-23:00') });
const versions = [createScheduleVersion(), createScheduleVersion({ version: 2, weekCount: 8, validFrom: DATE })];

beforeAll(() => initializeI18n('en'));

test('a plain day reads as its date, code and times', () => {
  expect(describeCell({})).toBe(PLAN);
});

test.each<[string, Partial<CalendarSource>]>([
  ['Today', { today: DATE }],
  ['has a note', { noteDates: new Set([DATE]) }],
  ['has a photo', { photoDates: new Set([DATE]) }],
  ['has a tag', { tagDates: new Set([DATE]) }],
  ['public holiday: Carnival', { publicHolidayNames: new Map([[DATE, 'Carnival']]) }],
  ['leave planned', { inputs: createCalendarInputs({ holidays: [createHoliday({ status: 'planned' })] }) }],
  ['absent for part of the day', { inputs: createCalendarInputs({ absences: [createAbsence({ minutes: 60 })] }) }],
  ['unconfirmed', { inputs: createCalendarInputs({ scheduleVersions: versions }) }],
  ['not enough rest', { inputs: createCalendarInputs({ overrides: [lateFinish] }) }],
  ['over a working-time limit', { limits: { ...DEFAULT_WORKING_TIME_LIMITS, maxShiftMinutes: 420 } }],
])('a cell adds "%s"', (expectedClause, fields) => {
  expect(describeCell(fields)).toBe(`${PLAN}, ${expectedClause}`);
});
