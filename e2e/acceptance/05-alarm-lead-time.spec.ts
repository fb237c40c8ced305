import { createCellOverride } from '../../test/factories/shifts';
import { expect, test } from '../support/fixtures';
import { getPhoneState, launchSignedIn } from '../support/phone';

test('moves the alarm of a 07:00 shift from 06:30 to 06:00 when the lead time becomes 60 minutes', async ({ page }) => {
  const getFireAt = async () =>
    (await getPhoneState(page)).pendingNotifications.find(({ id }) => id === 'alarm-2026-03-05')?.fireAt;
  await launchSignedIn(page, {
    overrides: [createCellOverride('2026-03-05', '07:00-15:00')],
    settings: { defaultLeadMinutes: 30 },
  });
  await page.getByRole('tab', { name: 'Alarms' }).click();
  await expect(page.getByRole('button', { name: /^06:30 Tomorrow Starts 07:00/ })).toBeVisible();
  await expect.poll(getFireAt).toBe(Date.parse('2026-03-05T06:30Z'));

  await page.getByRole('button', { name: /^Lead time/ }).click();
  await page.getByRole('radio', { name: '1 h', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /^06:00 Tomorrow Starts 07:00/ })).toBeVisible();
  await expect.poll(getFireAt).toBe(Date.parse('2026-03-05T06:00Z'));
});
