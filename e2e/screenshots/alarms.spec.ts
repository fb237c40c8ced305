import type { Page } from '@playwright/test';

import type { AlarmPermissionStatus } from '../../src/platform/scheduler';
import { createOverride, parseRotation } from '../../test/factories/calendar';
import { captureScreen } from '../support/capture-screen';
import { openTab, pressButton, pressRow, waitForText } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { putHoliday } from '../support/holidays';
import { getNotificationBanner, launchSignedIn, openUrl, setClockTime, type SignedInOptions } from '../support/phone';
import { createAccount } from '../support/server';
import { translate } from '../support/translate';

async function openAlarms(page: Page, options: SignedInOptions = {}) {
  await launchSignedIn(page, { settings: { defaultLeadMinutes: 45 }, ...options });
  await openTab(page, 'alarms');
}

function setPermissions(page: Page, permissions: Partial<AlarmPermissionStatus>) {
  return page.evaluate((changes) => window.preview.scheduler.setPermissionStatus(changes), permissions);
}

test('list and sheets', async ({ page }) => {
  await openAlarms(page);
  await captureScreen(page, 'alarms');

  await pressRow(page, translate('alarms:lead.title'));
  await captureScreen(page, 'alarms-lead-time');
  await pressButton(page, translate('common:actions.cancel'));

  await pressRow(page, translate('alarms:evening.title'));
  await captureScreen(page, 'alarms-evening-reminder');
});

test("a day's own settings", async ({ page }) => {
  const rotation = parseRotation('00:20-08:00', { code: 'NX4410' });
  await openAlarms(page, { overrides: [createOverride({ date: '2026-03-06', rotation })] });
  const row = page.getByTestId('alarm-2026-03-05');
  await row.getByRole('button').click();
  await page.getByRole('radio').last().click();
  await pressButton(page, translate('common:actions.done'));
  await page.getByTestId('alarm-2026-03-04').getByRole('switch').click();
  await captureScreen(page, 'alarms-custom');

  await row.getByRole('button').click();
  await captureScreen(page, 'alarms-day-lead-time');

  await pressButton(page, translate('alarms:day.open'));
  await captureScreen(page, 'alarms-day-detail');
});

test('readiness', async ({ page }) => {
  await openAlarms(page);
  await pressRow(page, translate('alarms:readiness.summary.ready'));
  await captureScreen(page, 'alarms-readiness');

  await setPermissions(page, { isSubjectToSilentSwitch: true });
  await captureScreen(page, 'alarms-readiness-ios');

  await setPermissions(page, { isSubjectToSilentSwitch: false, notifications: 'denied', isBatteryOptimized: true });
  await captureScreen(page, 'alarms-readiness-blocked');

  await openUrl(page, 'turnout://alarms');
  await captureScreen(page, 'alarms-denied');
});

test('snoozed and missed', async ({ page }) => {
  await openAlarms(page);
  await expect(page.getByText(translate('alarms:readiness.summary.ready'))).toBeVisible();
  await setClockTime(page, '2026-03-04T12:55:00Z');
  await getNotificationBanner(page).getByText(translate('alarms:notification.snooze')).click();
  await captureScreen(page, 'alarms-snoozed');

  await pressButton(page, translate('alarms:snooze.cancel'));
  await pressRow(page, translate('alarms:lead.title'));
  await page.getByRole('radio').last().click();
  await pressButton(page, translate('common:actions.done'));
  await expect(page.getByText(translate('alarms:missed.title'))).toBeVisible();
  await expect(getNotificationBanner(page)).toBeHidden({ timeout: 10_000 });
  await captureScreen(page, 'alarms-missed');
});

test('scheduling failure', async ({ page }) => {
  await openAlarms(page);
  await page.evaluate(() => {
    window.preview.scheduler.schedule = () => Promise.reject(new Error('The scheduler is unavailable'));
    window.preview.device.setTimeZone('Europe/London');
  });
  await expect(page.getByRole('alert')).toContainText(translate('alarms:failure.message'));
  await captureScreen(page, 'alarms-failed');
});

test('no shifts', async ({ page }) => {
  const account = await createAccount();
  await putHoliday(account, { startDate: '2026-03-01', endDate: '2026-05-15', sharedWithDepot: false });
  await openAlarms(page, { account });
  await waitForText(page, translate('alarms:empty.noShiftsMessage'));
  await captureScreen(page, 'alarms-no-shifts');
});

test('no schedule', async ({ page }) => {
  await launchSignedIn(page, { schedule: null });
  await expect(page.getByRole('heading').first()).toBeAttached();
  await openUrl(page, 'turnout://alarms');
  await expect(page.getByText(translate('alarms:empty.noSchedule'))).toBeVisible();
  await captureScreen(page, 'alarms-empty');
});
