import { listRotationWeeks, searchRotationWeeks } from '../../../src/features/schedule/rotation-weeks';
import { createScheduleVersion } from '../../factories/calendar';

it('starts each week of a Sunday-first roster with its Sunday', () => {
  const [week] = listRotationWeeks(createScheduleVersion({ weekStartsOn: 'sunday' }));

  expect(week?.days.map(({ kind }) => kind)).toEqual(['rest', 'shift', 'shift', 'shift', 'shift', 'shift', 'rest']);
});

it('lists the week with the searched number before the weeks with that rotation code', () => {
  const weeks = listRotationWeeks(createScheduleVersion({ weekCount: 520 }));

  const matches = searchRotationWeeks(weeks, ' 301 ');

  expect(matches.map(({ weekIndex }) => weekIndex + 1)).toEqual([301, 3]);
});
