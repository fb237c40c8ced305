import { formatCountdown, getWeekTitle } from '../../../src/features/alarms/alarm-display';
import { initializeI18n } from '../../../src/shared/i18n/i18n';

beforeAll(() => initializeI18n('en'));

test.each([
  [194, '3 h 14'],
  [1470, '1 day'],
  [3195, '2 days 5 h'],
])('formats a countdown of %i minutes as "%s"', (minutes, expectedText) => {
  expect(formatCountdown(minutes).replace(/\s/g, ' ')).toBe(expectedText);
});

test.each([
  ['2026-03-02', 'This week'],
  ['2026-03-09', 'Next week'],
  ['2026-03-16', '16–22 Mar'],
])('names the week of %s "%s"', (weekStart, expectedTitle) => {
  expect(getWeekTitle(weekStart, '2026-03-08')).toBe(expectedTitle);
});
