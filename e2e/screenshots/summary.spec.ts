import type { Page } from '@playwright/test';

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

function getButton(page: Page, labelStart: string) {
  return page.getByRole('button', { name: labelStart }).first();
}

function goBack(page: Page) {
  return page.getByLabel(/back/i).filter({ visible: true }).click();
}

async function openSummary(page: Page, state: Partial<AccountState> = SAMPLE_STATE) {
  const rotation = parseRotation('13:40-23:00', {
    code: '210',
    startPlace: 'Central',
    endPlace: 'Harbour',
    restType: 'away',
  });
  await launchSignedIn(page, { overrides: [createOverride({ date: '2026-03-04', rotation })] });
  await page.evaluate((value) => window.preview.runtime.sessionStore.getState().account?.store.setState(value), state);
  await page.getByRole('tab', { name: translate('tabs.summary') }).click();
}

async function captureEnd(page: Page, name: string, lastLabel: string) {
  await page
    .getByRole('button', { name: lastLabel })
    .last()
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test('totals', async ({ page }) => {
  await openSummary(page);
  await captureScreen(page, 'summary');

  await getButton(page, translate('summary:figures.overtimeMinutes.title')).click();
  await captureScreen(page, 'summary-overtime-days');
  await goBack(page);
  await getButton(page, translate('summary:figures.absences.title')).click();
  await captureScreen(page, 'summary-absence-days');
  await goBack(page);
  await getButton(page, translate('summary:figures.holidayDays.title')).click();
  await captureScreen(page, 'summary-no-days');
  await goBack(page);

  await page
    .getByRole('radiogroup', { name: translate('summary:graph.label') })
    .getByRole('radio')
    .nth(1)
    .click();
  await captureScreen(page, 'summary-month');
  await getButton(page, translate('summary:export.title')).click();
  await captureScreen(page, 'summary-export');
  await getButton(page, translate('actions.close')).click();
  await getButton(page, translate('summary:period.chooseYear')).click();
  await captureScreen(page, 'summary-years');
  await page.getByRole('radio', { name: '2027' }).click();
  await captureScreen(page, 'summary-future');
});

test('accounting', async ({ page }) => {
  await openSummary(page);
  await captureEnd(page, 'summary-accounting', translate('pay:rules.title'));

  await getButton(page, NIGHT_ALLOWANCE.name).click();
  await captureScreen(page, 'pay-allowance-days');
  await goBack(page);
  await getButton(page, translate('pay:accounting.net')).click();
  await captureScreen(page, 'pay-net-estimate');
  await goBack(page);

  await getButton(page, translate('pay:payslip.title')).click();
  await page.getByRole('textbox').nth(0).fill('24,50');
  await getButton(page, translate('pay:payslip.sameFor', { line: NIGHT_ALLOWANCE.name })).click();
  await captureScreen(page, 'pay-payslip');
  await getButton(page, translate('actions.save')).click();
  await captureEnd(page, 'summary-payslip-checked', translate('pay:rules.title'));

  await getButton(page, '2 h 20').click();
  await page.getByLabel(translate('pay:entry.amount'), { exact: true }).fill('12,5x');
  await getButton(page, translate('actions.save')).click();
  await expect(page.getByText(translate('pay:validation.amount'))).toBeVisible();
  await captureScreen(page, 'pay-entry');
});

test('pay rules', async ({ page }) => {
  await openSummary(page);
  await getButton(page, translate('pay:rules.title')).click();
  await captureScreen(page, 'pay-rules');
  await getButton(page, translate('pay:rules.edit', { date: '' }).trim()).click();
  await captureScreen(page, 'pay-rules-form');
  await getButton(page, translate('pay:rules.addAllowance')).click();
  await getButton(page, translate('actions.save')).click();
  await captureEnd(page, 'pay-rules-errors', translate('pay:rules.delete'));
});

test('day rows', async ({ page }) => {
  await openSummary(page);
  await openUrl(page, 'turnout://day/2026-03-04');
  await captureEnd(page, 'pay-day-rows', translate('summary:day.night', { duration: '1 h' }));
});

test('without rates', async ({ page }) => {
  await openSummary(page, {});
  await captureEnd(page, 'summary-no-rates', translate('pay:accounting.setRates'));
  await getButton(page, translate('pay:accounting.setRates')).click();
  await captureScreen(page, 'pay-rules-default');
});

test('without a schedule', async ({ page }) => {
  await openSummary(page, { assignments: [] });
  await captureScreen(page, 'summary-empty');
});
