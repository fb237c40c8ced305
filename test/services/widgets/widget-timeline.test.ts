import type { CalendarInputs } from '../../../src/domain/resolved-day';
import { buildWidgetTimeline } from '../../../src/services/widgets/widget-timeline';
import { initializeI18n } from '../../../src/shared/i18n/i18n';
import { darkColors, lightColors } from '../../../src/shared/theme/colors';
import { createAbsence, createCalendarInputs, createHoliday, createInputsWithDays } from '../../factories/calendar';

const NOW = Date.parse('2026-03-10T09:41Z');

const getTodayContent = (inputs: CalendarInputs | null) => buildWidgetTimeline(inputs, NOW)[0]?.today;

beforeAll(() => initializeI18n('en'));

test("shows a shift's date, code, start, place and end, and links to its day", () => {
  expect(getTodayContent(createInputsWithDays({ '2026-03-10': '13:40-21:10' }))).toEqual({
    heading: 'Today',
    dateText: 'Tue 10 Mar',
    code: '101',
    headline: '13:40',
    place: 'Lisboa',
    footer: 'Ends 21:10',
    accessibilityLabel: 'Today, Tuesday 10 March 2026, 101, 13:40 to 21:10, Lisboa',
    url: 'turnout://day/2026-03-10',
    light: lightColors.rotation.late,
    dark: darkColors.rotation.late,
  });
});

const STATES: [string, CalendarInputs | null, object][] = [
  ['a night shift', createInputsWithDays({ '2026-03-10': '22:00-06:00' }), { footer: 'Ends 06:00 next day' }],
  ['a rest day', createInputsWithDays({ '2026-03-10': 'RD' }), { headline: 'Rest', code: '' }],
  ['a spare day', createInputsWithDays({ '2026-03-10': 'SPARE' }), { headline: 'Spare', footer: 'No times yet' }],
  ['an absence', createCalendarInputs({ absences: [createAbsence()] }), { headline: 'Absence', footer: 'Sick leave' }],
  ['a holiday', createCalendarInputs({ holidays: [createHoliday()] }), { headline: 'Leave' }],
  ['no schedule', createInputsWithDays({}), { headline: 'No schedule', url: 'turnout://calendar' }],
  ['no account', null, { headline: 'Sign in', dateText: '' }],
];

test.each(STATES)('describes %s', (_name, inputs, expectedContent) => {
  expect(getTodayContent(inputs)).toMatchObject(expectedContent);
});

test.each(STATES)('gives %s colours that the native widgets can parse', (_name, inputs) => {
  const colors = { background: expect.stringMatching(/^#[\dA-F]{6}$/i), text: expect.stringMatching(/^#[\dA-F]{6}$/i) };

  expect(getTodayContent(inputs)).toMatchObject({ light: colors, dark: colors });
});

test("starts each entry at the depot's midnight, across a daylight-saving change", () => {
  const timeline = buildWidgetTimeline(createCalendarInputs(), NOW);

  expect(timeline.find(({ today }) => today.dateText === 'Mon 30 Mar')).toMatchObject({
    startAt: Date.parse('2026-03-29T23:00Z'),
    tomorrow: { heading: 'Tomorrow', dateText: 'Tue 31 Mar' },
  });
});

test('asks the user to open the app once the 60 days have run out', () => {
  expect(buildWidgetTimeline(createCalendarInputs(), NOW).at(-1)).toMatchObject({
    startAt: Date.parse('2026-05-08T23:00Z'),
    today: { headline: 'Out of date', dateText: '' },
  });
});
