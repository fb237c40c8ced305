import { fireEventAsync, screen } from '@testing-library/react-native';

import type { AccountingEntry } from '../../../src/domain/accounting';
import type { PayRules } from '../../../src/domain/pay-rules';
import { saveEntry, savePayRules, savePayslipCheck } from '../../../src/state/pay-actions';
import { createOverride, parseRotation } from '../../factories/calendar';
import { createAccountingEntry, createAllowance, createPayRules } from '../../factories/pay';
import { renderApp } from '../../support/render-app';

type SummaryOptions = { rules?: PayRules; entry?: AccountingEntry; paidAmounts?: Record<string, number> };

/** On 4 March 2026, with 8 hours from Monday to Friday and a spare day on 3 February. */
async function openSummary({ rules = createPayRules(), entry, paidAmounts }: SummaryOptions = {}) {
  const testAccount = await renderApp({
    overrides: [createOverride({ date: '2026-02-03', rotation: parseRotation('SPARE') })],
    async arrange({ account }) {
      await savePayRules(account, rules);
      if (entry) await saveEntry(account, entry);
      if (paidAmounts) await savePayslipCheck(account, '2026-03', paidAmounts);
    },
  });
  await pressLabel(/^Summary/);
  return testAccount;
}

async function pressLabel(label: string | RegExp) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

async function pressText(text: string) {
  await fireEventAsync.press(await screen.findByText(text));
}

async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

test('a bar selects its month for the tiles', async () => {
  await openSummary();

  await pressLabel('February, 152 h worked of 152 h');

  expect(screen.getByLabelText('Overtime, 19 h')).toBeOnTheScreen();
});

test('a future year shows its plan', async () => {
  await openSummary();

  await pressLabel('Choose year, 2026');
  await pressText('2027');

  expect(screen.getByLabelText('Hours planned, 2,088 h in 2027')).toBeOnTheScreen();
});

test('a day behind a figure opens Day Detail', async () => {
  await openSummary();

  await pressLabel(/^Spare days, 1$/);
  await pressLabel(/^Tuesday 3 February 2026, Spare day/);

  expect(await screen.findByLabelText('Add accounting entry')).toBeOnTheScreen();
});

test('a failed export says so', async () => {
  const { platform } = await openSummary();
  jest.spyOn(platform.documents, 'shareFile').mockRejectedValue(new Error('No activity found'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  await pressLabel('Export as CSV');
  await pressText('March 2026');

  expect(await screen.findByText(/^The file could not be exported/)).toBeOnTheScreen();
});

describe('Entry form', () => {
  async function submitAmount(amount: string) {
    await pressText('Add entry');
    await typeText('Description (optional)', 'Late finish');
    await typeText('Amount', amount);
    await pressText('Save');
  }

  test.each(['12,50', '12.50'])('the amount %s saves 1250 minor units', async (amount) => {
    const { account } = await openSummary();

    await submitAmount(amount);

    await screen.findByText('Entry saved');
    expect(account.store.getState().entries).toMatchObject([{ date: '2026-03-04', amount: 1250 }]);
  });

  test('an invalid amount gets a field error and the form keeps its values', async () => {
    await openSummary();

    await submitAmount('12,5x');

    expect(await screen.findByText('Enter an amount such as 12.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,5x');
    expect(screen.getByLabelText('Description (optional)')).toHaveDisplayValue('Late finish');
  });

  test('Undo restores a deleted entry', async () => {
    const entry = createAccountingEntry();
    const { account } = await openSummary({ entry });
    await pressText(entry.label);
    await pressText('Delete entry');

    await pressText('Undo');

    await screen.findByText(entry.label);
    expect(account.store.getState().entries).toEqual([entry]);
  });
});

test('a month before the first rates says when they start', async () => {
  await openSummary({ rules: createPayRules({ validFrom: '2026-04-01', withholdingBasisPoints: 1500 }) });

  expect(await screen.findByText(/Your rates apply from 1 Apr 2026/)).toBeOnTheScreen();
});

test('a new allowance appears in the accounting', async () => {
  await openSummary();
  await pressText('Set rates');
  await pressText('New rules from a date');
  await pressText('Add allowance');
  await typeText('Name', 'Meal');
  await typeText('Rate', '9,60');

  await pressText('Save');

  expect(await screen.findByText('22 × €9.60', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Summary shows the difference of a saved payslip check', async () => {
  await openSummary({ rules: createPayRules({ allowances: [createAllowance({ name: 'Meal', rate: 1000 })] }) });
  await pressText('Payslip check');
  await typeText('Meal on the payslip', '200');

  await pressText('Save');

  await screen.findByText('Checked today at 09:41');
  expect(screen.getByText('€20.00 short')).toBeOnTheScreen();
});

describe('a payslip amount whose line the month no longer has', () => {
  const rules = createPayRules({
    allowances: [createAllowance({ id: 'away', name: 'Away', unit: 'rest-day-worked' })],
  });

  test('counts in the result on Summary', async () => {
    await openSummary({ rules, paidAmounts: { 'allowance:away': 2450 } });

    expect(await screen.findByText('€24.50 over')).toBeOnTheScreen();
  });

  test.each([
    ['allowance:away', 'Away'],
    ['allowance:away:2', 'Away'],
    ['allowance:deleted', 'Removed allowance'],
    ['entry:deleted', 'Removed entry'],
  ])('with the id %s has the title %s', async (lineId, title) => {
    await openSummary({ rules, paidAmounts: { [lineId]: 2450 } });

    await pressText('Payslip check');

    expect(await screen.findByLabelText(`${title} on the payslip`)).toHaveDisplayValue('24.50');
  });

  test('keeps its field while that is blank', async () => {
    await openSummary({ rules, paidAmounts: { 'allowance:away': 2450 } });
    await pressText('Payslip check');

    await typeText('Away on the payslip', '');

    expect(screen.getByLabelText('Away on the payslip')).toHaveDisplayValue('');
  });
});
