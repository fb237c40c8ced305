import { formatEventMarker, parseEventMarker, validateExportRange } from '../../src/domain/calendar-export';

const USER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

test.each([
  ['2026-03-04', '2026-03-04', null],
  ['2026-03-05', '2026-03-04', 'endBeforeStart'],
  ['2024-03-03', '2026-03-04', 'tooEarly'],
  ['2026-03-04', '2028-03-04', 'tooLate'],
])('validates %s to %s as %s', (startDate, endDate, expectedError) => {
  expect(validateExportRange({ startDate, endDate }, '2026-03-04')).toBe(expectedError);
});

test('finds the marker among text that the user added', () => {
  expect(parseEventMarker(USER_ID, `Lunch\n${formatEventMarker(USER_ID, '2026-03-10')}<br>`)).toBe('2026-03-10');
});

test('ignores a marker whose date does not exist', () => {
  expect(parseEventMarker(USER_ID, formatEventMarker(USER_ID, '2026-13-45'))).toBeNull();
});
