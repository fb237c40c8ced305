import { addNewTag, addNote, addPhotos } from '../support/day-records';
import { pressBack } from '../support/calendar';
import { openMoreRow, openTab, pressButton, pressRow, waitForText } from '../support/controls';
import type { Locator, Page } from '@playwright/test';

import type { AccountState } from '../../src/state/account';
import { createAbsence, createOverride, parseRotation } from '../../test/factories/calendar';
import { createAccountingEntry, createAllowance, createPayRules } from '../../test/factories/pay';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, openUrl } from '../support/phone';
import { translate } from '../support/translate';

const AWAY_ALLOWANCE = createAllowance({ id: 'away', name: 'Away allowance', unit: 'rest-away', rate: 2450 });
const NIGHT_ALLOWANCE = createAllowance({
  id: 'night',
  name: 'Night work',
  unit: 'night-hour',
  rate: 215,
  isTaxable: true,
});

const SAMPLE_STATE: Partial<AccountState> = {
  payRules: [
    createPayRules({ allowances: [{ ...AWAY_ALLOWANCE, rate: 2300 }], withholdingBasisPoints: 1450 }),
    createPayRules({
      validFrom: '2026-03-01',
      allowances: [AWAY_ALLOWANCE, NIGHT_ALLOWANCE],
      withholdingBasisPoints: 1500,
    }),
  ],
  entries: [
    createAccountingEntry({ date: '2026-03-04', type: 'overtime', label: '', amount: 4900, minutes: 140 }),
    createAccountingEntry({
      id: 'dues',
      date: '2026-03-20',
      type: 'deduction',
      label: 'Union dues',
      amount: 1200,
      isTaxable: false,
    }),
  ],
  absences: [
    createAbsence({ startDate: '2026-02-09', endDate: '2026-02-10' }),
    createAbsence({ id: 'partial', code: 'MED', label: 'Medical appointment', startDate: '2026-03-02', minutes: 150 }),
  ],
};

/** Presses the first button whose name contains `text`. A figure's tile comes before the rows that repeat its name. */
function pressFirstButton(page: Page, text: string) {
  return page.getByRole('button', { name: text }).first().click();
}

function setAccountState(page: Page, state: Partial<AccountState>) {
  return page.evaluate((value) => window.preview.runtime.sessionStore.getState().account?.store.setState(value), state);
}

async function openSummary(page: Page, state: Partial<AccountState> = SAMPLE_STATE) {
  const rotation = parseRotation('13:40-23:00', {
    code: '210',
    startPlace: 'Central',
    endPlace: 'Harbour',
    description: 'Trains 4412, 4427',
    restType: 'away',
  });
  await launchSignedIn(page, { overrides: [createOverride({ date: '2026-03-04', rotation })] });
  await setAccountState(page, state);
  await openTab(page, 'summary');
}

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

async function captureEnd(page: Page, name: string, lastLabel: string) {
  await scrollToTop(page.getByRole('button', { name: lastLabel }).last());
  await captureScreen(page, name);
}

test('totals', async ({ page }) => {
  await openSummary(page);
  await captureScreen(page, 'summary');

  await pressFirstButton(page, translate('summary:figures.overtimeMinutes.title'));
  await captureScreen(page, 'summary-overtime-days');
  await pressBack(page);
  await pressFirstButton(page, translate('summary:figures.absences.title'));
  await captureScreen(page, 'summary-absence-days');
  await pressBack(page);
  await pressFirstButton(page, translate('summary:figures.holidayDays.title'));
  await captureScreen(page, 'summary-no-days');
  await pressBack(page);

  await page
    .getByRole('radiogroup', { name: translate('summary:graph.label') })
    .getByRole('radio')
    .nth(1)
    .click();
  await captureScreen(page, 'summary-month');
  await pressFirstButton(page, translate('summary:export.title'));
  await captureScreen(page, 'summary-export');
  await pressFirstButton(page, translate('actions.close'));
  await pressFirstButton(page, translate('summary:period.chooseYear'));
  await captureScreen(page, 'summary-years');
  await page.getByRole('radio', { name: '2027' }).click();
  await captureScreen(page, 'summary-future');
});

test('accounting', async ({ page }) => {
  await openSummary(page);
  await captureEnd(page, 'summary-accounting', translate('pay:rules.title'));

  await pressFirstButton(page, NIGHT_ALLOWANCE.name);
  await captureScreen(page, 'pay-allowance-days');
  await pressBack(page);
  await pressFirstButton(page, translate('pay:accounting.net'));
  await captureScreen(page, 'pay-net-estimate');
  await pressBack(page);

  await pressFirstButton(page, translate('pay:payslip.title'));
  await page.getByRole('textbox').nth(0).fill('24,50');
  await pressFirstButton(page, translate('pay:payslip.sameFor', { line: NIGHT_ALLOWANCE.name }));
  await captureScreen(page, 'pay-payslip');
  await pressFirstButton(page, translate('actions.save'));
  await captureEnd(page, 'summary-payslip-checked', translate('pay:rules.title'));

  await pressFirstButton(page, '2 h 20');
  await page.getByLabel(translate('pay:entry.amount'), { exact: true }).fill('12,5x');
  await pressFirstButton(page, translate('actions.save'));
  await expect(page.getByText(translate('pay:validation.amount'))).toBeVisible();
  await captureScreen(page, 'pay-entry');
});

test('pay rules', async ({ page }) => {
  await openSummary(page);
  await pressFirstButton(page, translate('pay:rules.title'));
  await captureScreen(page, 'pay-rules');
  await pressFirstButton(page, translate('pay:rules.edit', { date: '' }).trim());
  await captureScreen(page, 'pay-rules-form');
  await pressFirstButton(page, translate('pay:rules.addAllowance'));
  await pressFirstButton(page, translate('actions.save'));
  await captureEnd(page, 'pay-rules-errors', translate('pay:rules.delete'));
});

test('a day with every kind of row', async ({ page }) => {
  await openSummary(page);
  await openUrl(page, 'turnout://day/2026-03-04');
  await addNote(page, 'Held 95 min at North Junction.', 'observation');
  await addNewTag(page, 'Delay');
  await addPhotos(page, 2);
  const absence = createAbsence({ code: 'MED', label: 'Medical appointment', startDate: '2026-03-04', minutes: 30 });
  await setAccountState(page, { ...SAMPLE_STATE, absences: [absence] });
  await page.getByText(translate('records:photos.added', { count: 2 })).waitFor({ state: 'hidden' });
  await scrollToTop(page.getByRole('heading', { name: translate('day:thisDay') }));
  await captureScreen(page, 'day-all-rows');
  await scrollToTop(page.getByText(NIGHT_ALLOWANCE.name).last());
  await captureScreen(page, 'day-all-rows-end');
});

test('a failed export', async ({ page }) => {
  await openSummary(page);
  await page.evaluate(() => window.preview.fileSystem.setDiskFull(true));
  await pressButton(page, translate('summary:export.title'));
  await pressRow(page, translate('summary:export.subtitle'));
  await waitForText(page, translate('summary:export.failed'));
  await captureScreen(page, 'summary-export-failed');
});

test('without public holidays', async ({ page }) => {
  await page.route('**/public-holidays*', (route) => route.abort());
  await openSummary(page);
  await pressFirstButton(page, translate('summary:figures.publicHolidaysWorked.title'));
  await waitForText(page, translate('summary:days.noPublicHolidays'));
  await captureScreen(page, 'summary-no-public-holidays');
});

test('rates that start later', async ({ page }) => {
  await openSummary(page, { payRules: [createPayRules({ validFrom: '2026-04-01', allowances: [AWAY_ALLOWANCE] })] });
  await captureEnd(page, 'summary-later-rates', translate('pay:accounting.setRates'));
});

test('lines that disappear while their screen is open', async ({ page }) => {
  await openSummary(page);
  await pressFirstButton(page, NIGHT_ALLOWANCE.name);
  await setAccountState(page, { payRules: [] });
  await captureScreen(page, 'pay-allowance-empty');
  await pressBack(page);
  await pressFirstButton(page, translate('pay:payslip.title'));
  await setAccountState(page, { entries: [] });
  await captureScreen(page, 'pay-payslip-empty');
});

test('payslip amounts whose lines were removed', async ({ page }) => {
  const paidAmounts = { 'allowance:away': 2450, 'entry:dues': 1200 };
  await openSummary(page, {
    payRules: [createPayRules({ allowances: [{ ...AWAY_ALLOWANCE, unit: 'public-holiday-worked' }] })],
    payslipChecks: [{ month: '2026-03', paidAmounts, checkedAt: Date.parse('2026-03-04T09:00:00Z') }],
  });
  await pressFirstButton(page, translate('pay:payslip.title'));
  await waitForText(page, translate('pay:payslip.result.removedEntry'));
  await captureScreen(page, 'pay-payslip-removed-lines');
});

test('without rates', async ({ page }) => {
  await openSummary(page, {});
  await captureEnd(page, 'summary-no-rates', translate('pay:accounting.setRates'));
  await pressFirstButton(page, translate('pay:accounting.setRates'));
  await captureScreen(page, 'pay-rules-first');
  await pressButton(page, translate('actions.cancel'));
  await openMoreRow(page, translate('pay:rules.title'));
  await captureScreen(page, 'pay-rules-default');
});

test('without a schedule', async ({ page }) => {
  await openSummary(page, { assignments: [] });
  await captureScreen(page, 'summary-empty');
});
