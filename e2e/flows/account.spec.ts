import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { readEmailedCode } from '../support/mail';
import { launchApp, launchSignedIn, restartApp } from '../support/phone';
import { createAccount, runCli, sendApiRequest } from '../support/server';

const NEW_PASSWORD = 'battery staple';

async function openPasswordReset(page: Page, email: string) {
  await launchApp(page);
  await page.getByRole('radio', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
}

async function submitResetCode(page: Page, code: string) {
  await page.getByLabel('Reset code').fill(code);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Your schedule' })).toBeVisible();
}

function logIn(email: string, password: string) {
  return sendApiRequest('POST', '/login', { body: { email, password, deviceId: 'another-phone' } });
}

test('an e-mailed code sets a new password and signs in', async ({ page }) => {
  const { email } = await createAccount();
  await openPasswordReset(page, email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your e-mail.')).toBeVisible();

  await submitResetCode(page, await readEmailedCode(email));

  await expect(logIn(email, NEW_PASSWORD)).resolves.toHaveProperty('user.email', email);
});

test('a reset with an administrator’s code returns the other phone to Sign in', async ({ page, createPhone }) => {
  const otherPhone = await createPhone();
  const { email } = await launchSignedIn(otherPhone);
  await openPasswordReset(page, email);
  await page.getByRole('button', { name: 'I already have a code' }).click();

  await submitResetCode(page, await runCli('workers', 'reset-code', email));

  await restartApp(otherPhone);
  await expect(otherPhone.getByText('your alarms still ring')).toBeVisible();
  await expect(otherPhone.getByLabel('E-mail')).toHaveValue(email);
});

test('a deleted account cannot sign in and leaves no files on the phone', async ({ page }) => {
  const { email, password, user } = await launchSignedIn(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /Alex Morgan/ }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Password', { exact: true }).fill(password);

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByText('Welcome to Turnout')).toBeVisible();
  await expect(logIn(email, password)).rejects.toThrow('invalid_credentials');
  expect(await page.evaluate((path) => window.preview.fileSystem.exists(path), `accounts/${user.id}`)).toBe(false);
});
