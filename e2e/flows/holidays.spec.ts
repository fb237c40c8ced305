import type { Page } from '@playwright/test';

import { getDayCell } from '../support/calendar';
import { openMoreRow } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { putHoliday, showDepotHolidays } from '../support/holidays';
import { launchSignedIn, restartApp, setOnline } from '../support/phone';
import { createAccount, createDepot } from '../support/server';

async function openHolidaysAs(page: Page, name: string, depotName: string) {
  const account = await launchSignedIn(page, { account: await createAccount({ name, depotName }) });
  await openMoreRow(page, 'Holidays');
  return account;
}

async function addSharedHoliday(page: Page, startDate: string, endDate: string) {
  await getDayCell(page, startDate).click();
  await getDayCell(page, endDate).click();
  await page.getByRole('switch', { name: 'Share with the depot' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
}

test('a colleague sees a shared holiday without a reload, and no private one', async ({ page, createPhone }) => {
  const depotName = await createDepot();
  const colleaguePage = await createPhone();
  const account = await openHolidaysAs(page, 'Alex Morgan', depotName);
  await putHoliday(account, { startDate: '2026-03-23', endDate: '2026-03-27', sharedWithDepot: false });
  await openHolidaysAs(colleaguePage, 'Marta Reis', depotName);
  await showDepotHolidays(colleaguePage);
  await expect(colleaguePage.getByText('No colleague has shared a holiday this month.')).toBeVisible();

  await addSharedHoliday(page, '2026-03-09', '2026-03-13');

  await expect(colleaguePage.getByRole('img', { name: 'AM: 9–13 Mar, planned', exact: true })).toBeVisible();
});

test('a holiday added offline reaches a colleague, who still sees it offline', async ({ page, createPhone }) => {
  const depotName = await createDepot();
  const colleaguePage = await createPhone();
  const timelineRow = colleaguePage.getByRole('img', { name: 'AM: 9–13 Mar, planned' });
  await openHolidaysAs(page, 'Alex Morgan', depotName);
  await openHolidaysAs(colleaguePage, 'Marta Reis', depotName);
  await showDepotHolidays(colleaguePage);

  await setOnline(page, false);
  await addSharedHoliday(page, '2026-03-09', '2026-03-13');
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await restartApp(page);
  await setOnline(page, true);
  await expect(timelineRow).toBeVisible();

  await setOnline(colleaguePage, false);
  await restartApp(colleaguePage);
  await openMoreRow(colleaguePage, 'Holidays');
  await showDepotHolidays(colleaguePage);
  await expect(timelineRow).toBeVisible();
  await expect(colleaguePage.getByText(/^Offline\. Last updated/)).toBeVisible();
});
