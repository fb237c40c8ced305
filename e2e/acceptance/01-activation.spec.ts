import { expect, test } from '../support/fixtures';
import { launchApp } from '../support/phone';
import { createUniqueEmail, issueActivationCode } from '../support/server';

test('a fresh install refuses an invalid code, and a valid one leads to Schedule Setup', async ({ page }) => {
  await launchApp(page);
  await page.getByLabel('Activation code').fill('AAAA-BBBB-CCCC');
  await page.getByLabel('Name').fill('Alex Morgan');
  await page.getByLabel('E-mail').fill(createUniqueEmail());
  await page.getByLabel('Password', { exact: true }).fill('correct horse');

  await page.getByRole('button', { name: 'Activate' }).click();
  await expect(page.getByText('Invalid code')).toBeVisible();

  await page.getByLabel('Activation code').fill(await issueActivationCode());
  await page.getByRole('button', { name: 'Activate' }).click();
  await expect(page.getByRole('heading', { name: 'Your schedule' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Drivers A/ })).toBeVisible();
});
