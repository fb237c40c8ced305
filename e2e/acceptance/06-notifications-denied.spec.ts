import { createPhoneState } from '../../dev/adapters/phone-store';
import { expect, test } from '../support/fixtures';
import { getPhoneState, launchSignedIn } from '../support/phone';

test('shows a banner that links to the settings when notification permission is denied', async ({ page }) => {
  await launchSignedIn(page, { alarmPermissions: { ...createPhoneState().alarmPermissions, notifications: 'denied' } });

  await page.getByRole('tab', { name: 'Alarms' }).click();
  const banner = page.getByRole('status').filter({ hasText: 'Alarms will not ring. Notifications are off.' });
  await banner.getByRole('button', { name: 'Open settings' }).click();

  await expect(page.getByRole('button', { name: /^05:00 Tomorrow Starts 06:00 Will not ring/ })).toBeVisible();
  expect(await getPhoneState(page)).toMatchObject({ openedSettingsPages: ['notifications'], pendingNotifications: [] });
});
