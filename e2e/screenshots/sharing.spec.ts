import { captureScreen } from '../support/capture-screen';
import { openMoreRow } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, setOnline } from '../support/phone';
import { createAccount, sendApiRequest } from '../support/server';
import { translate } from '../support/translate';

const now = new Date().toISOString();

test('sharing', async ({ page }) => {
  await launchSignedIn(page, { now });
  await openMoreRow(page, translate('sharing:title'));
  await expect(page.getByRole('switch')).toBeVisible();
  await captureScreen(page, 'sharing-off');

  await page.getByRole('switch').click();
  await page.getByRole('button', { name: translate('sharing:feed.create') }).click();
  await expect(page.getByRole('button', { name: translate('sharing:feed.share') })).toBeVisible();
  await captureScreen(page, 'sharing-on');
});

test('feed of another phone, offline', async ({ page }) => {
  const account = await createAccount();
  await sendApiRequest('POST', '/sharing/calendar-feed', { token: account.token });
  await launchSignedIn(page, { account, now });
  await openMoreRow(page, translate('sharing:title'));
  await expect(page.getByText(translate('sharing:feed.otherPhone'))).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, 'sharing-other-phone');
});

test('server unreachable', async ({ page }) => {
  await page.route('**/api/sharing', (route) => route.abort());
  await launchSignedIn(page, { now });
  await openMoreRow(page, translate('sharing:title'));
  await expect(page.getByRole('button', { name: translate('common:actions.retry') })).toBeVisible();
  await captureScreen(page, 'sharing-error');
});
