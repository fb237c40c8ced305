import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import {
  getNotificationBanner,
  getPhoneState,
  launchSignedIn,
  openUrl,
  restartApp,
  setClockTime,
} from '../support/phone';

const ALARM_TIME = '2026-03-04T12:40:00Z';

async function launchWithAlarms(page: Page) {
  await launchSignedIn(page);
  await expect.poll(async () => (await getPhoneState(page)).pendingNotifications.length).toBeGreaterThan(0);
}

async function getTomorrowWidgetUrl(page: Page) {
  await page.waitForFunction(() => window.preview.widgetUpdater.getCurrentEntry()?.tomorrow.code === '101');
  return page.evaluate(() => window.preview.widgetUpdater.getCurrentEntry()?.tomorrow.url ?? '');
}

/** Restarts the app with the URL or the tap that the system hands to a new process. */
async function restartWithLaunchInput(page: Page, input: { url?: string; notificationId?: string }) {
  await page.addInitScript(({ url, notificationId }) => {
    window.addEventListener('preview-ready', () => {
      const { links, scheduler } = window.preview;
      const notification = scheduler.listShown().find(({ id }) => id === notificationId);
      links.setLaunchUrl(url ?? null);
      scheduler.setLaunchEvent(notification ? { type: 'pressed', notification } : null);
    });
  }, input);
  await restartApp(page);
}

test('a tap on a ringing alarm opens its day in the running app', async ({ page }) => {
  await launchWithAlarms(page);
  await setClockTime(page, ALARM_TIME);

  await getNotificationBanner(page).getByText('210 starts 13:40 at Central').click();

  await expect(page.getByRole('heading', { name: 'Wed 4 March' })).toBeVisible();
});

test('a tap on a ringing alarm opens its day from a cold start', async ({ page }) => {
  await launchWithAlarms(page);
  await setClockTime(page, ALARM_TIME);

  await restartWithLaunchInput(page, { notificationId: 'alarm-2026-03-04' });

  await expect(page.getByRole('heading', { name: 'Wed 4 March' })).toBeVisible();
});

test('a widget opens its day in the running app', async ({ page }) => {
  await launchSignedIn(page);

  await openUrl(page, await getTomorrowWidgetUrl(page));

  await expect(page.getByRole('heading', { name: 'Thu 5 March' })).toBeVisible();
});

test('a widget opens its day from a cold start', async ({ page }) => {
  await launchSignedIn(page);

  await restartWithLaunchInput(page, { url: await getTomorrowWidgetUrl(page) });

  await expect(page.getByRole('heading', { name: 'Thu 5 March' })).toBeVisible();
});

test('a snoozed alarm rings again 5 minutes later', async ({ page }) => {
  await launchWithAlarms(page);
  await setClockTime(page, ALARM_TIME);
  await getNotificationBanner(page).getByRole('button', { name: 'Snooze' }).click();
  await expect(getNotificationBanner(page)).toBeHidden();

  await setClockTime(page, '2026-03-04T12:45:00Z');

  await expect(getNotificationBanner(page)).toContainText('210 starts 13:40 at Central');
});

test('a permission withdrawn in the system settings shows on return to the app', async ({ page }) => {
  await launchWithAlarms(page);
  await page.getByRole('tab', { name: 'Alarms' }).click();

  await page.evaluate(() => window.preview.scheduler.setPermissionStatus({ notifications: 'denied' }));

  await expect(page.getByText('Notifications are off.')).toBeVisible();
});
