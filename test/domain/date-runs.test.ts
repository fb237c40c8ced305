import { findBusiestPeriod, groupConsecutiveDates } from '../../src/domain/date-runs';
import { getMonthRange } from '../../src/domain/dates';

const JULY = getMonthRange('2026-07');

function createJulyRange(startDay: string, endDay: string) {
  return { startDate: `2026-07-${startDay}`, endDate: `2026-07-${endDay}` };
}

test('consecutive dates join into ranges across a month end', () => {
  expect(groupConsecutiveDates(['2026-06-30', '2026-07-01', '2026-07-05'])).toEqual([
    { startDate: '2026-06-30', endDate: '2026-07-01' },
    createJulyRange('05', '05'),
  ]);
});

describe('findBusiestPeriod', () => {
  test('finds the days on which the most people are away', () => {
    const people = [[createJulyRange('06', '19')], [createJulyRange('13', '26')], [createJulyRange('15', '22')]];

    expect(findBusiestPeriod(people, JULY)).toEqual({ ...createJulyRange('15', '19'), peopleCount: 3 });
  });

  test('prefers the longer of two equally busy runs', () => {
    const people = [[JULY], [createJulyRange('01', '02'), createJulyRange('10', '14')]];

    expect(findBusiestPeriod(people, JULY)).toMatchObject(createJulyRange('10', '14'));
  });

  test("counts one person's overlapping holidays once", () => {
    expect(findBusiestPeriod([[createJulyRange('01', '10'), createJulyRange('05', '12')]], JULY)).toBeNull();
  });
});
