import { act, renderHook } from '@testing-library/react-native';

import { type CalendarParams, useCalendarPosition } from '../../../src/features/calendar/use-calendar-position';

function renderPosition(initialProps: CalendarParams) {
  return renderHook((params: CalendarParams) => useCalendarPosition('2026-03', params), { initialProps });
}

test('the route parameter sets the first month', () => {
  expect(renderPosition({ month: '2029-12' }).result.current.month).toBe('2029-12');
});

test('navigating to the same month again returns to it after a swipe', () => {
  const { result, rerender } = renderPosition({ month: '2029-12' });
  act(() => result.current.setMonth('2030-01'));

  rerender({ month: '2029-12' });

  expect(result.current.month).toBe('2029-12');
});
