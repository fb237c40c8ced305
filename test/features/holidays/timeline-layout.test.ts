import { getMonthRange } from '../../../src/domain/dates';
import { layOutBars } from '../../../src/features/holidays/timeline-layout';
import { createHoliday } from '../../factories/calendar';

const JULY = getMonthRange('2026-07');

test('a bar is cut at the start of the month', () => {
  const [bar] = layOutBars([createHoliday({ startDate: '2026-06-20', endDate: '2026-07-08' })], JULY);

  expect(bar).toMatchObject({ range: { startDate: '2026-07-01', endDate: '2026-07-08' }, labelPosition: 'inside' });
});

test("a short bar's label takes a free gap beside it, or is left out", () => {
  const holidays = ['2026-07-01', '2026-07-04', '2026-07-30'].map((startDate) => createHoliday({ startDate }));

  expect(layOutBars(holidays, JULY).map(({ labelPosition }) => labelPosition)).toEqual([null, 'after', 'before']);
});
