import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { launchSignedIn } from '../support/phone';
import { translate } from '../support/translate';

async function openReference(page: Page, options = {}) {
  await launchSignedIn(page, options);
  await page.getByRole('tab', { name: translate('tabs.reference') }).click();
}

async function selectTable(page: Page, name: string) {
  await page.getByRole('radio', { name: translate(`reference:tables.${name}`) }).click();
}

test('timetables', async ({ page }) => {
  await openReference(page);
  await page.getByRole('button', { name: translate('reference:pin', { name: 'Central' }), exact: true }).click();
  await captureScreen(page, 'reference-trains');
  await page.getByRole('searchbox').fill('4412');
  await captureScreen(page, 'reference-train');
  await page.getByRole('searchbox').fill('44');
  await captureScreen(page, 'reference-results');
  await page.getByRole('searchbox').fill('xyz');
  await captureScreen(page, 'reference-no-match');
  await page.getByRole('searchbox').fill('north');
  await page.getByRole('button', { name: /^North Junction/ }).click();
  await captureScreen(page, 'reference-station');
});

test('an expired timetable', async ({ page }) => {
  await openReference(page, { now: '2041-03-04T09:41:00Z' });
  await page.getByRole('searchbox').fill('441');
  await page.getByRole('button', { name: /^4412/ }).click();
  await captureScreen(page, 'reference-train-expired');
});

test('tables', async ({ page }) => {
  await openReference(page);
  for (const name of ['radio', 'contacts', 'codes', 'errors']) {
    await selectTable(page, name);
    await captureScreen(page, `reference-${name}`);
  }
  await page.getByRole('button', { name: /^E01/ }).click();
  await captureScreen(page, 'reference-error-code');
});

test('a timetable that is not downloaded', async ({ page }) => {
  await page.route('**/api/reference/**', (route) => route.abort());
  await openReference(page);
  await expect(page.getByText(translate('reference:status.connectOnce'))).toBeVisible();
  await captureScreen(page, 'reference-offline');

  await page.route('**/api/reference/timetables', async (route) => {
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), pageCount: 3 } });
  });
  // The second page never arrives.
  await page.route('**/api/reference/timetables?*', () => undefined);
  await page.getByRole('button', { name: translate('actions.retry') }).click();
  await captureScreen(page, 'reference-downloading');
});
