import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, setOnline } from '../support/phone';
import { sendApiRequest } from '../support/server';
import { translate } from '../support/translate';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

async function openMore(page: Page) {
  const account = await launchSignedIn(page);
  await page.getByRole('tab', { name: translate('tabs.more') }).click();
  return account;
}

test('settings', async ({ page }) => {
  await openMore(page);
  await captureScreen(page, 'more');

  await pressButton(page, new RegExp(`^${translate('settings:theme.title')}`));
  await captureScreen(page, 'settings-theme');
  await pressButton(page, translate('actions.close'));

  await pressButton(page, translate('settings:language.title'));
  await captureScreen(page, 'settings-language');
  await pressButton(page, translate('actions.close'));

  await pressButton(page, translate('settings:textSize.title'));
  await pressButton(page, translate('controls.increase', { label: translate('settings:textSize.label') }));
  await captureScreen(page, 'settings-text-size');
  await pressButton(page, translate('actions.cancel'));

  await pressButton(page, translate('settings:about.title'));
  await captureScreen(page, 'about');
});

test('account', async ({ page }) => {
  const { email, password } = await openMore(page);
  await sendApiRequest('POST', '/login', { body: { email, password, deviceId: 'second', deviceName: 'iPhone 15' } });
  await pressButton(page, 'Alex Morgan');
  await expect(page.getByText('iPhone 15')).toBeVisible();
  await captureScreen(page, 'account');

  await pressButton(page, translate('account:changePassword.title'));
  await pressButton(page, translate('actions.save'));
  await captureScreen(page, 'account-password');
  await pressButton(page, translate('actions.cancel'));

  await setOnline(page, false);
  await captureScreen(page, 'account-offline');

  await pressButton(page, translate('account:signOut.title'));
  await captureScreen(page, 'account-sign-out');
  await pressButton(page, translate('actions.cancel'));

  await pressButton(page, translate('account:delete.title'));
  await captureScreen(page, 'account-delete');
});
