import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { pressButton, pressRow, selectOption } from '../support/controls';
import { openDay } from '../support/day-records';
import { test } from '../support/fixtures';
import { launchSignedIn, restartApp, setOnline } from '../support/phone';
import { translate } from '../support/translate';

const CODES_URL = '**/reference/codes';

async function openForm(page: Page, date: string) {
  await openDay(page, date);
  await pressButton(page, translate('absences:add'));
}

async function selectRange(page: Page, lastDate: string) {
  await selectOption(page, translate('absences:extents.range'));
  await pressRow(page, translate('absences:lastDay'));
  await page.getByLabel('Date picker').fill(lastDate);
  await pressButton(page, translate('common:actions.done'));
}

test('absence form', async ({ page }) => {
  await launchSignedIn(page);
  await openForm(page, '2026-03-04');
  await pressButton(page, translate('common:actions.save'));
  await captureScreen(page, 'absence-new');
  await pressRow(page, translate('absences:code'));
  await captureScreen(page, 'absence-codes');
  await setOnline(page, false);
  await page.getByRole('searchbox').fill('leave');
  await captureScreen(page, 'absence-codes-cached');
  await selectOption(page, 'Sick leave');
  await selectOption(page, translate('absences:extents.hours'));
  await captureScreen(page, 'absence-hours');
  await selectRange(page, '2026-03-10');
  await pressButton(page, translate('common:actions.save'));
  await page.getByText(translate('absences:saved')).waitFor();

  await restartApp(page);
  await openDay(page, '2026-03-04');
  await captureScreen(page, 'absence-day');
  await pressButton(page, translate('absences:edit'));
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
  await pressRow(page, translate('absences:code'));
  await captureScreen(page, 'absence-codes-offline');

  await page.route(CODES_URL, (route) => route.fulfill({ json: { updatedAt: null, items: [] } }));
  await pressButton(page, translate('common:actions.retry'));
  await captureScreen(page, 'absence-codes-empty');
});
