import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openDay } from '../support/day-records';
import { test } from '../support/fixtures';
import { launchSignedIn, restartApp, setOnline } from '../support/phone';
import { translate } from '../support/translate';

const CODES_URL = '**/reference/codes';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

async function openForm(page: Page, date: string) {
  await openDay(page, date);
  await clickButton(page, translate('absences:add'));
}

async function selectRange(page: Page, lastDate: string) {
  await page.getByRole('radio', { name: translate('absences:extents.range') }).click();
  await clickButton(page, translate('absences:lastDay'));
  await page.getByLabel('Date picker').fill(lastDate);
  await clickButton(page, translate('common:actions.done'));
}

test('absence form', async ({ page }) => {
  await launchSignedIn(page);
  await openForm(page, '2026-03-04');
  await clickButton(page, translate('common:actions.save'));
  await captureScreen(page, 'absence-new');
  await clickButton(page, translate('absences:code'));
  await captureScreen(page, 'absence-codes');
  await setOnline(page, false);
  await page.getByRole('searchbox').fill('leave');
  await captureScreen(page, 'absence-codes-cached');
  await page.getByRole('radio', { name: 'Sick leave' }).click();
  await page.getByRole('radio', { name: translate('absences:extents.hours') }).click();
  await captureScreen(page, 'absence-hours');
  await selectRange(page, '2026-03-10');
  await clickButton(page, translate('common:actions.save'));
  await page.getByText(translate('absences:saved')).waitFor();

  await restartApp(page);
  await openDay(page, '2026-03-04');
  await captureScreen(page, 'absence-day');
  await clickButton(page, translate('absences:edit'));
  await captureScreen(page, 'absence-edit');

  await restartApp(page);
  await openForm(page, '2026-03-02');
  await selectRange(page, '2026-03-05');
  await captureScreen(page, 'absence-overlap');
});

test('absence codes that are not available', async ({ page }) => {
  await page.route(CODES_URL, (route) => route.abort());
  await launchSignedIn(page);
  await openForm(page, '2026-03-04');
  await clickButton(page, translate('absences:code'));
  await captureScreen(page, 'absence-codes-offline');

  await page.route(CODES_URL, (route) => route.fulfill({ json: { updatedAt: null, items: [] } }));
  await clickButton(page, translate('common:actions.retry'));
  await captureScreen(page, 'absence-codes-empty');
});
