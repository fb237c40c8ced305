import { getYearRange } from '../../../src/domain/dates';
import { measureDays } from '../../../src/domain/day-figures';
import { formatTotal, listMonthSections } from '../../../src/features/summary/totals/figure-breakdown';
import { initializeI18n } from '../../../src/shared/i18n/i18n';
import { createAbsence, createInputsWithDays } from '../../factories/calendar';
import { createTotalsInputs } from '../../factories/pay';

beforeEach(() => initializeI18n('en'));

function measureYear() {
  const calendar = createInputsWithDays(
    {
      '2026-02-10': '07:00-15:30',
      '2026-03-10': '07:00-15:00',
      '2026-03-11': '07:00-15:00',
      '2026-03-12': '07:00-15:00',
    },
    {
      absences: [
        createAbsence({ startDate: '2026-03-11' }),
        createAbsence({ id: 'partial', code: 'MED', startDate: '2026-03-12', minutes: 90 }),
      ],
    },
  );
  return measureDays(createTotalsInputs({ calendar }), getYearRange(2026));
}

test('each month with overtime has its own total', () => {
  expect(listMonthSections(measureYear(), { figure: 'overtimeMinutes' })).toMatchObject([
    { month: '2026-02', total: '1\u00a0h\u00a030', data: [{ date: '2026-02-10' }] },
    { month: '2026-03', total: '1\u00a0h', data: [{ date: '2026-03-10' }] },
  ]);
});

test('absences total full days and partial hours separately', () => {
  expect(formatTotal(measureYear(), { figure: 'absences' })).toBe('1 day + 1\u00a0h\u00a030');
});

test('an absence code lists its own days only', () => {
  expect(listMonthSections(measureYear(), { figure: 'absences', absenceCode: 'MED' })).toMatchObject([
    { total: '1\u00a0h\u00a030', data: [{ date: '2026-03-12' }] },
  ]);
});
