import type { Page } from '@playwright/test';

import { openMoreRow } from './controls';
import { launchApp } from './phone';
import type { StaffAccount } from './server';
import { translate } from './translate';

/** Starts on any tab. */
export function openBackups(page: Page) {
  return openMoreRow(page, translate('backups:title'));
}

export async function backUpNow(page: Page) {
  await page.getByRole('button', { name: translate('backups:backUpNow') }).click();
  await page.getByText(translate('backups:toasts.backedUp')).waitFor();
}

export async function signInOnNewPhone(page: Page, { email, password }: StaffAccount) {
  const signInLabel = translate('activation:signIn.label');
  await launchApp(page);
  await page.getByRole('radio', { name: signInLabel }).click();
  await page.getByLabel(translate('account:fields.email')).fill(email);
  await page.getByLabel(translate('account:fields.password'), { exact: true }).fill(password);
  await page.getByRole('button', { name: signInLabel }).click();
}
