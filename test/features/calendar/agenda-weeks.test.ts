import { listAgendaWeeks } from '../../../src/features/calendar/agenda-weeks';

test('the first week runs from the start date to Sunday', () => {
  expect(listAgendaWeeks('2026-03-04', 2, 'monday')).toEqual([
    { startDate: '2026-03-04', endDate: '2026-03-08' },
    { startDate: '2026-03-09', endDate: '2026-03-15' },
  ]);
});

test('the weeks of a Sunday-first schedule end on Saturday', () => {
  expect(listAgendaWeeks('2026-03-04', 1, 'sunday')).toEqual([{ startDate: '2026-03-04', endDate: '2026-03-07' }]);
});
