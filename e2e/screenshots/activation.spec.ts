import { pressButton } from '../support/controls';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { launchApp, launchSignedIn, restartApp, setOnline } from '../support/phone';
import { createUniqueEmail, sendApiRequest } from '../support/server';
import { translate } from '../support/translate';

test('activation', async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, 'activation');

  await page.getByLabel(translate('activation:activate.code')).fill('7KQ2-M9XD-4TBE');
  await page.getByLabel(translate('account:fields.name')).fill('Alex Morgan');
  await page.getByLabel(translate('account:fields.email')).fill(createUniqueEmail());
  await page.getByLabel(translate('account:fields.password'), { exact: true }).fill('correct horse');
  await pressButton(page, translate('activation:activate.label'));
  await expect(page.getByText(translate('errors:invalid_code'))).toBeVisible();
  await captureScreen(page, 'activation-invalid-code');

  await setOnline(page, false);
  await pressButton(page, translate('activation:activate.label'));
  await expect(page.getByText(translate('activation:activate.offline'))).toBeVisible();
  await captureScreen(page, 'activation-offline');
});

test('expired session and password reset', async ({ page }) => {
  const { token } = await launchSignedIn(page);
  await sendApiRequest('POST', '/logout', { token });
  await restartApp(page);
  await expect(page.getByText(translate('activation:expired.title'))).toBeVisible();
  await captureScreen(page, 'sign-in-expired');

  await pressButton(page, translate('activation:signIn.forgotPassword'));
  await captureScreen(page, 'password-reset');

  await pressButton(page, translate('activation:reset.sendCode'));
  await expect(page.getByText(translate('activation:reset.sentTitle'))).toBeVisible();
  await captureScreen(page, 'password-reset-code');
});
