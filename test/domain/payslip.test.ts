import { calculateMonthAccounting } from '../../src/domain/accounting';
import { reconcilePayslip } from '../../src/domain/payslip';
import { createInputsWithDays } from '../factories/calendar';
import { createAccountingEntry, createAllowance, createPayRules, createTotalsInputs } from '../factories/pay';

const accounting = calculateMonthAccounting(
  createTotalsInputs({
    calendar: createInputsWithDays({ '2026-03-10': '07:00-15:00', '2026-03-11': '07:00-15:00' }),
    payRules: [createPayRules({ allowances: [createAllowance({ isTaxable: true })], withholdingBasisPoints: 1000 })],
  }),
  [createAccountingEntry({ type: 'deduction', amount: 500 })],
  '2026-03',
);
const EXPECTED_AMOUNTS = { 'allowance:allowance-1': 2000, 'entry:entry-1': 500 };

test('an underpaid allowance has a negative difference and the days behind it', () => {
  expect(reconcilePayslip(accounting, { 'allowance:allowance-1': 1000 }).lines[0]).toMatchObject({
    difference: -1000,
    dates: ['2026-03-10', '2026-03-11'],
  });
});

test('deducting 0.50 too much lowers the net', () => {
  expect(reconcilePayslip(accounting, { ...EXPECTED_AMOUNTS, 'entry:entry-1': 550 }).netDifference).toBe(-50);
});

test('a stored withholding amount is ignored', () => {
  expect(reconcilePayslip(accounting, { ...EXPECTED_AMOUNTS, withholding: 31_000 })).toMatchObject({
    lines: [{ kind: 'allowance' }, { kind: 'entry' }],
    netDifference: 0,
    status: 'matches',
  });
});

test.each([
  ['unchecked', {}],
  ['incomplete', { 'entry:entry-1': 500 }],
  ['matches', EXPECTED_AMOUNTS],
  ['differs', { 'allowance:allowance-1': 0 }],
  ['differs', { 'allowance:allowance-1': 2050, 'entry:entry-1': 550 }],
])('the status is %s for %o', (status, paidAmounts) => {
  expect(reconcilePayslip(accounting, paidAmounts).status).toBe(status);
});

test('an amount for an allowance that the month no longer has is an overpayment', () => {
  const reconciliation = reconcilePayslip(accounting, { ...EXPECTED_AMOUNTS, 'allowance:away': 2450 });

  expect(reconciliation).toMatchObject({ status: 'differs', netDifference: 2450 });
  expect(reconciliation.lines.at(-1)).toMatchObject({ id: 'allowance:away', expectedAmount: 0, difference: 2450 });
});

test('an amount for a removed entry, which may have been a deduction, leaves the net difference unknown', () => {
  expect(reconcilePayslip(accounting, { ...EXPECTED_AMOUNTS, 'entry:removed': 1200 })).toMatchObject({
    status: 'differs',
    netDifference: null,
  });
});

test('an amount of 0 for a removed entry matches', () => {
  expect(reconcilePayslip(accounting, { ...EXPECTED_AMOUNTS, 'entry:removed': 0 })).toMatchObject({
    status: 'matches',
    netDifference: 0,
  });
});
