import { calculatePeriodTotals, getPeriodStatus } from '../../src/domain/period';
import { getDateAt } from '../../src/domain/time-zone';
import { createInputsWithDays, TIME_ZONE } from '../factories/calendar';
import { createTotalsInputs } from '../factories/pay';

test.each([
  ['2026-01-31T23:59:00Z', 'future'],
  ['2026-02-01T00:00:00Z', 'current'],
  ['2026-03-01T05:59:00Z', 'current'],
  ['2026-03-01T06:00:00Z', 'past'],
])('at %s a February that ends with a night shift is %s', (instant, expectedStatus) => {
  const inputs = createTotalsInputs({ calendar: createInputsWithDays({ '2026-02-28': '22:00-06:00' }) });
  const now = Date.parse(instant);

  const totals = calculatePeriodTotals(inputs, { kind: 'month', month: '2026-02' }, now);

  expect(getPeriodStatus(totals, getDateAt(now, TIME_ZONE))).toBe(expectedStatus);
});
