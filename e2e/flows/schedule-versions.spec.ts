import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getNotificationBanner, launchSignedIn, restartApp } from '../support/phone';
import { BEFORE_PUBLICATION, publishEditedRoster, removeSixthWeek } from '../support/rosters';
import { createAccount, createDepot } from '../support/server';

async function receiveEditedRoster(page: Page, editRoster: (csv: string) => string) {
  const depotName = await createDepot();
  await launchSignedIn(page, { ...BEFORE_PUBLICATION, account: await createAccount({ depotName }) });
  await publishEditedRoster(depotName, editRoster);
  await restartApp(page);
}

test('a published version is announced, lists the changed days and updates the calendar', async ({ page }) => {
  await receiveEditedRoster(page, (csv) => csv.replace('4,Thu,212,14:55', '4,Thu,218,15:30'));

  await expect(getNotificationBanner(page)).toContainText('2 upcoming days changed.');
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('button', { name: /^Thursday 12 March 2037, 218.*Was: 212, 14:55/ })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: 'Review' })).toBeHidden();
  await expect(page.getByRole('button', { name: /^Thursday 12 March 2037, 218, 15:30/ })).toBeVisible();
});

test('a version with another week count keeps the old days until the user chooses a week', async ({ page }) => {
  await receiveEditedRoster(page, removeSixthWeek);
  await expect(getNotificationBanner(page)).toContainText('Confirm your week');
  await expect(page.getByRole('button', { name: /^Monday 9 March 2037, 302/ })).toBeVisible();

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Choose my week' }).click();
  await page.getByRole('radio', { name: /^Week 1\./ }).click();
  await page.getByRole('button', { name: 'Confirm my week' }).click();
  await expect(page.getByRole('button', { name: /^Monday 9 March 2037, 211.*Was: 302/ })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /^Monday 9 March 2037, 211/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Wednesday 4 March 2037, 210/ })).toBeVisible();
});
