import fc from 'fast-check';

import { calculateMonthAccounting, type AccountingEntry } from '../../src/domain/accounting';
import { addMonths, getMonth } from '../../src/domain/dates';
import type { PayRules } from '../../src/domain/pay-rules';
import { createAbsence, createCalendarInputs, createOverride, parseRotation } from '../factories/calendar';
import { createAccountingEntry, createAllowance, createPayRules, createTotalsInputs } from '../factories/pay';
import { calendarInputsArbitrary, dateArbitrary, payRulesArbitrary, PROPERTY_OPTIONS } from './arbitraries';

const RULES_WITH_WITHHOLDING = [createPayRules({ withholdingBasisPoints: 1500 })];

/** The default calendar has 22 shifts of 8 hours in March. */
function calculateMarch(payRules: PayRules[], entries: AccountingEntry[] = [], calendar = createCalendarInputs()) {
  return calculateMonthAccounting(createTotalsInputs({ calendar, payRules }), entries, '2026-03');
}

describe('withholding and net', () => {
  test('three taxable entries of 10.05 at 15% give 4.52', () => {
    const entries = [createAccountingEntry(), createAccountingEntry(), createAccountingEntry()];

    expect(calculateMarch(RULES_WITH_WITHHOLDING, entries).withholdingAmount).toBe(452);
  });

  test('half a cent is rounded up', () => {
    expect(calculateMarch(RULES_WITH_WITHHOLDING, [createAccountingEntry({ amount: 30 })]).withholdingAmount).toBe(5);
  });

  test('a deduction is never taxable and lowers the net', () => {
    const entries = [
      createAccountingEntry({ amount: 10000 }),
      createAccountingEntry({ type: 'deduction', amount: 2000, isTaxable: true }),
    ];

    expect(calculateMarch(RULES_WITH_WITHHOLDING, entries)).toMatchObject({ taxableAmount: 10000, netAmount: 6500 });
  });

  test.each([
    [true, 3300],
    [false, 0],
  ])('an allowance with isTaxable %s has %i withheld', (isTaxable, expected) => {
    const rules = createPayRules({ withholdingBasisPoints: 1500, allowances: [createAllowance({ isTaxable })] });

    expect(calculateMarch([rules]).withholdingAmount).toBe(expected);
  });

  test('each entry has the withholding rate of its date', () => {
    const payRules = [
      ...RULES_WITH_WITHHOLDING,
      createPayRules({ validFrom: '2026-03-16', withholdingBasisPoints: 2000 }),
    ];
    const entries = ['2026-03-15', '2026-03-16'].map((date) => createAccountingEntry({ date, amount: 10000 }));

    expect(calculateMarch(payRules, entries)).toMatchObject({ withholdingAmount: 3500, withholdingBasisPoints: null });
  });

  test('entries of other months are left out', () => {
    expect(calculateMarch([], [createAccountingEntry({ date: '2026-04-01' })]).entries).toEqual([]);
  });

  test('a month without allowances or withholding has no rates', () => {
    expect(calculateMarch([createPayRules()]).hasRates).toBe(false);
  });
});

describe('allowances', () => {
  test.each([
    ['worked-day', 23, 23000],
    ['rest-away', 1, 1000],
    ['night-hour', 100, 1667],
    ['overtime-hour', 22 * 60 + 100, 23667],
    ['public-holiday-worked', 1, 1000],
    ['rest-day-worked', 1, 1000],
  ] as const)('10.00 for each %s has quantity %i and amount %i', (unit, quantity, amount) => {
    const saturdayShift = createOverride({
      date: '2026-03-14',
      rotation: parseRotation('15:00-23:40', { restType: 'away' }),
    });
    const inputs = createTotalsInputs({
      calendar: createCalendarInputs({ overrides: [saturdayShift] }),
      payRules: [createPayRules({ allowances: [createAllowance({ unit })] })],
      publicHolidayDates: new Set(['2026-03-10']),
    });

    expect(calculateMonthAccounting(inputs, [], '2026-03').allowanceLines).toMatchObject([{ quantity, amount }]);
  });

  test("a full-day absence removes that day's allowance", () => {
    const calendar = createCalendarInputs({ absences: [createAbsence()] });

    expect(calculateMarch([createPayRules({ allowances: [createAllowance()] })], [], calendar).grossAmount).toBe(21000);
  });

  test("an entry's hours do not add to calculated overtime", () => {
    const rules = createPayRules({ allowances: [createAllowance({ unit: 'overtime-hour' })] });

    const accounting = calculateMarch([rules], [createAccountingEntry({ type: 'overtime', minutes: 120 })]);

    expect(accounting.allowanceLines).toMatchObject([{ quantity: 22 * 60 }]);
  });

  test('a rate that changes within the month gives a second line', () => {
    const payRules = [
      createPayRules({ allowances: [createAllowance()] }),
      createPayRules({ validFrom: '2026-03-30', allowances: [createAllowance({ rate: 1200 })] }),
    ];

    expect(calculateMarch(payRules).allowanceLines).toMatchObject([
      { id: 'allowance:allowance-1', amount: 20000 },
      { id: 'allowance:allowance-1:2', amount: 2400, dates: ['2026-03-30', '2026-03-31'] },
    ]);
  });
});

test('new pay rules leave the previous month unchanged', () => {
  fc.assert(
    fc.property(
      calendarInputsArbitrary,
      payRulesArbitrary,
      payRulesArbitrary,
      dateArbitrary,
      (calendar, oldRules, newRules, validFrom) => {
        const month = addMonths(getMonth(validFrom), -1);
        const calculate = (payRules: PayRules[]) =>
          calculateMonthAccounting(createTotalsInputs({ calendar, payRules }), [], month);

        expect(calculate([oldRules, { ...newRules, validFrom }])).toEqual(calculate([oldRules]));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
