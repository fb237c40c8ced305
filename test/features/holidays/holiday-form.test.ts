import { moveRangeEnd, selectDate, validateRange } from '../../../src/features/holidays/holiday-form';
import { initializeI18n } from '../../../src/shared/i18n/i18n';

const RANGE = { startDate: '2026-03-10', endDate: '2026-03-10' };

beforeAll(() => initializeI18n('en'));

test('a second tap before the first day starts a new range', () => {
  expect(selectDate({ range: RANGE, isPickingEnd: true }, '2026-03-05')).toEqual({
    range: { startDate: '2026-03-05', endDate: '2026-03-05' },
    isPickingEnd: true,
  });
});

test('moving the first day past the last leaves a range of one day', () => {
  expect(moveRangeEnd(RANGE, 'startDate', '2026-04-01').range).toEqual({
    startDate: '2026-04-01',
    endDate: '2026-04-01',
  });
});

test.each([
  ['2027-03-10', null],
  ['2027-03-11', 'A holiday can be at most 366 days long'],
])('a range from 10 March 2026 to %s has the error %p', (endDate, expectedError) => {
  expect(validateRange({ ...RANGE, endDate }, [])).toBe(expectedError);
});
