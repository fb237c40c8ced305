import { getButton, openTab, pressRow } from '../support/controls';
import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, setOnline } from '../support/phone';
import { sendApiRequest } from '../support/server';
import { translate } from '../support/translate';

async function openMore(page: Page) {
  const account = await launchSignedIn(page);
  await openTab(page, 'more');
  return account;
}

test('settings', async ({ page }) => {
  await openMore(page);
  await captureScreen(page, 'more');
  await getButton(page, translate('settings:about.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'more-end');

  await pressRow(page, translate('settings:theme.title'));
  await captureScreen(page, 'settings-theme');
  await pressRow(page, translate('actions.close'));

  await pressRow(page, translate('settings:language.title'));
  await captureScreen(page, 'settings-language');
  await pressRow(page, translate('actions.close'));

  await pressRow(page, translate('settings:textSize.title'));
  await pressRow(page, translate('controls.increase', { label: translate('settings:textSize.label') }));
  await captureScreen(page, 'settings-text-size');
  await pressRow(page, translate('actions.cancel'));

  await pressRow(page, translate('settings:about.title'));
  await captureScreen(page, 'about');
});

test('account', async ({ page }) => {
  const { email, password } = await openMore(page);
  await sendApiRequest('POST', '/login', { body: { email, password, deviceId: 'second', deviceName: 'iPhone 15' } });
  await pressRow(page, 'Alex Morgan');
  await expect(page.getByText('iPhone 15')).toBeVisible();
  await captureScreen(page, 'account');

  await pressRow(page, translate('account:changePassword.title'));
  await pressRow(page, translate('actions.save'));
  await captureScreen(page, 'account-password');
  await pressRow(page, translate('actions.cancel'));

  await setOnline(page, false);
  await captureScreen(page, 'account-offline');

  await pressRow(page, translate('account:signOut.title'));
  await captureScreen(page, 'account-sign-out');
  await pressRow(page, translate('actions.cancel'));

  await pressRow(page, translate('account:delete.title'));
  await captureScreen(page, 'account-delete');
});
