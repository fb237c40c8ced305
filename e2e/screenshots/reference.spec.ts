import { waitForText, getButton, openTab, pressButton, selectOption } from '../support/controls';
import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { launchSignedIn } from '../support/phone';
import { translate } from '../support/translate';

async function openReference(page: Page, options = {}) {
  await launchSignedIn(page, options);
  await openTab(page, 'reference');
}

async function selectTable(page: Page, name: string) {
  await selectOption(page, translate(`reference:tables.${name}`));
}

test('timetables', async ({ page }) => {
  await openReference(page);
  await pressButton(page, translate('reference:pin', { name: 'Central' }));
  await captureScreen(page, 'reference-trains');
  await page.getByRole('searchbox').fill('4412');
  await page.getByRole('heading', { name: /^4412/ }).waitFor();
  await captureScreen(page, 'reference-train');
  await page.getByRole('searchbox').fill('44');
  await getButton(page, /^4400/).waitFor();
  await captureScreen(page, 'reference-results');
  await page.getByRole('searchbox').fill('xyz');
  await waitForText(page, translate('reference:noMatch.message'));
  await captureScreen(page, 'reference-no-match');
  await page.getByRole('searchbox').fill('north');
  await pressButton(page, /^North Junction/);
  await captureScreen(page, 'reference-station');
});

test('an expired timetable', async ({ page }) => {
  await openReference(page, { now: '2041-03-04T09:41:00Z' });
  await page.getByRole('searchbox').fill('441');
  await pressButton(page, /^4412/);
  await captureScreen(page, 'reference-train-expired');
});

test('tables', async ({ page }) => {
  await openReference(page);
  for (const name of ['radio', 'contacts', 'codes', 'errors']) {
    await selectTable(page, name);
    await captureScreen(page, `reference-${name}`);
  }
  await pressButton(page, /^E01/);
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
  await pressButton(page, translate('actions.retry'));
  await captureScreen(page, 'reference-downloading');
});
