import { getMonthIndex, getSwipeStep } from '../../../src/features/calendar/month-paging';

test('January follows December', () => {
  expect(getMonthIndex('2027-01') - getMonthIndex('2026-12')).toBe(1);
});

test.each([
  ['a long drag to the left opens the next month', -200, 0, 1],
  ['a long drag to the right opens the previous month', 200, 0, -1],
  ['a short slow drag keeps the month', -60, -50, 0],
  ['a short flick opens the next month', -40, -900, 1],
  ['a drag that is flicked back keeps the month', -150, 2000, 0],
  ['a flick that ends just past the starting point keeps the month', 24, 2000, 0],
])('%s', (_name, translationX, velocityX, expectedStep) => {
  expect(getSwipeStep({ translationX, velocityX }, 390)).toBe(expectedStep);
});
