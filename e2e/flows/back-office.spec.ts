import { readFile } from 'node:fs/promises';

import { openSection, previewCsv, signInToBackOffice } from '../support/back-office';
import { expect, test } from '../support/fixtures';
import { launchApp } from '../support/phone';
import { createUniqueEmail } from '../support/server';

const ROSTER = 'week;mon;tue;wed;thu;fri;sat;sun\n1;701 06:20-14:20;702 06:40-14:40;RD;RD;SPARE;RD;RD\n';

test('a worker activates with a code and finds the roster that an administrator corrected and published', async ({
  page,
  createPhone,
}) => {
  await signInToBackOffice(page);
  await page.getByRole('link', { name: 'Add depot' }).click();
  await page.getByLabel('Name').fill('Valley');
  await page.getByLabel('Time zone').selectOption('Europe/Lisbon');
  await page.getByLabel('Country').fill('PT');
  await page.getByLabel('Currency').fill('EUR');
  await page.getByRole('button', { name: 'Save' }).click();

  await openSection(page, 'Schedules');
  await page.getByRole('link', { name: 'Import a file' }).click();
  await page.getByLabel('Depot').selectOption('Valley');
  await page.getByLabel('Schedule name').fill('Valley drivers');
  await previewCsv(page, ROSTER.replace('14:40', '14:70'));
  await expect(page.getByRole('alert')).toContainText('row 2, column "tue"');
  await previewCsv(page, ROSTER);
  await page.getByRole('button', { name: 'Publish' }).click();

  await openSection(page, 'Activation codes');
  await page.getByRole('link', { name: 'Issue codes' }).click();
  await page.getByLabel('Depot').selectOption('Valley');
  await page.getByRole('button', { name: 'Issue codes' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download CSV' }).click();
  const [code] = (await readFile(await (await download).path(), 'utf8')).match(/\w{4}-\w{4}-\w{4}/);

  const phone = await createPhone();
  await launchApp(phone);
  await phone.getByLabel('Activation code').fill(code);
  await phone.getByLabel('Name').fill('Rita Sousa');
  await phone.getByLabel('E-mail').fill(createUniqueEmail());
  await phone.getByLabel('Password', { exact: true }).fill('correct horse');
  await phone.getByRole('button', { name: 'Activate' }).click();
  await phone.getByRole('button', { name: /Valley drivers/ }).click();
  await expect(phone.getByText('702')).toBeVisible();
});

test('deleting a row asks first and then removes it from the list', async ({ page }) => {
  await signInToBackOffice(page);
  await openSection(page, 'Public holidays');
  await page.getByRole('link', { name: 'Add public holiday' }).first().click();
  await page.getByLabel('Depot').selectOption('Harbour');
  await page.getByLabel('Date').fill('2041-06-13');
  await page.getByLabel('Name').fill('Depot anniversary');
  await page.getByRole('button', { name: 'Save' }).click();
  const row = page.getByRole('row', { name: /Depot anniversary/ });

  await row.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('status')).toHaveText('Public holiday deleted.');
  await expect(row).toBeHidden();
});
