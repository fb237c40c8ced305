import { openMoreRow, pressButton, pressRow, selectOption } from '../support/controls';
import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getNotificationBanner, launchSignedIn, restartApp } from '../support/phone';
import { BEFORE_PUBLICATION, publishEditedRoster, removeSixthWeek } from '../support/rosters';
import { createAccount, createDepot } from '../support/server';
import { translate } from '../support/translate';

const SCHEDULES_URL = '**/api/schedules';

function chooseWeek(page: Page, week: number) {
  return selectOption(page, `${translate('schedule:week', { week })}.`);
}

async function pickDate(page: Page, label: string, date: string) {
  await pressRow(page, label);
  await page.getByLabel('Date picker').fill(date);
  await pressButton(page, translate('common:actions.done'));
}

test('first setup', async ({ page }) => {
  await launchSignedIn(page, { schedule: null });
  await page.evaluate(() => window.preview.scheduler.setPermissionStatus({ notifications: 'undetermined' }));
  await expect(page.getByText('Drivers B')).toBeVisible();
  await captureScreen(page, 'setup-schedules');

  await pressButton(page, /Drivers A/);
  await chooseWeek(page, 3);
  await captureScreen(page, 'setup-week');

  await pressButton(page, translate('schedule:setup.submit'));
  await expect(page.getByText(translate('schedule:permission.title'))).toBeVisible();
  await captureScreen(page, 'setup-permission');
});

test('setup without schedules', async ({ page }) => {
  await page.route(SCHEDULES_URL, (route) => route.abort());
  await launchSignedIn(page, { schedule: null });
  await expect(page.getByText(translate('schedule:setup.offlineTitle'))).toBeVisible();
  await captureScreen(page, 'setup-offline');

  await page.route(SCHEDULES_URL, (route) => route.fulfill({ status: 500 }));
  await pressButton(page, translate('actions.retry'));
  await expect(page.getByText(translate('errors.server'))).toBeVisible();
  await captureScreen(page, 'setup-error');

  await page.route(SCHEDULES_URL, () => undefined);
  await pressButton(page, translate('actions.retry'));
  await captureScreen(page, 'setup-loading');

  await page.route(SCHEDULES_URL, (route) => route.fulfill({ json: [] }));
  await restartApp(page);
  await expect(page.getByText(translate('schedule:setup.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'setup-empty');
});

test('change of schedule', async ({ page }) => {
  await launchSignedIn(page);
  await openMoreRow(page, translate('schedule:title'));
  await pressRow(page, translate('schedule:setup.title.change'));
  await pressButton(page, /Drivers B/);
  await chooseWeek(page, 2);
  await captureScreen(page, 'schedule-change');

  await pressButton(page, translate('schedule:setup.submit'));
  await expect(page.getByText(translate('schedule:setup.saved'))).toBeVisible();
  await captureScreen(page, 'schedule-history');

  await pressButton(page, /^Drivers B/);
  await captureScreen(page, 'schedule-history-menu');
});

test('change of schedule before a later change', async ({ page }) => {
  await launchSignedIn(page);
  await openMoreRow(page, translate('schedule:title'));
  await pressRow(page, translate('schedule:setup.title.change'));
  await pressButton(page, /Drivers B/);
  await pickDate(page, translate('schedule:setup.validFrom'), '2026-06-01');
  await chooseWeek(page, 2);
  await pressButton(page, translate('schedule:setup.submit'));

  await pressRow(page, translate('schedule:history.changeHint'));
  await pressButton(page, /Drivers A/);
  await chooseWeek(page, 1);
  await captureScreen(page, 'schedule-change-before-later');
});

test('new version', async ({ page }) => {
  const depotName = await createDepot();
  await launchSignedIn(page, { ...BEFORE_PUBLICATION, account: await createAccount({ depotName }) });
  await publishEditedRoster(depotName, removeSixthWeek);
  await restartApp(page);
  await getNotificationBanner(page).getByText(translate('schedule:update.anchorTitle')).click();
  await captureScreen(page, 'schedule-update-banner');

  await pressButton(page, translate('schedule:update.review'));
  await captureScreen(page, 'schedule-update-request');

  await pressButton(page, translate('schedule:update.chooseWeek'));
  await chooseWeek(page, 1);
  await captureScreen(page, 'schedule-update-week');

  await pressButton(page, translate('schedule:setup.confirmWeek'));
  await expect(page.getByText(translate('schedule:update.applied'))).toBeVisible();
  await captureScreen(page, 'schedule-update-changes');
});

test('week in a later rotation', async ({ page }) => {
  const depotName = await createDepot();
  await launchSignedIn(page, { ...BEFORE_PUBLICATION, account: await createAccount({ depotName }) });
  await publishEditedRoster(depotName, removeSixthWeek);
  await restartApp(page);
  await getNotificationBanner(page).getByText(translate('schedule:update.anchorTitle')).click();
  await openMoreRow(page, translate('schedule:title'));
  await pressRow(page, translate('schedule:setup.title.correct'));
  await pickDate(page, translate('schedule:setup.anchorDate'), '2037-03-10');
  await captureScreen(page, 'schedule-correct-new-rotation');

  await pressButton(page, translate('schedule:setup.submit'));
  await pressRow(page, translate('schedule:history.changeHint'));
  await pressButton(page, /Drivers A/);
  await pickDate(page, translate('schedule:setup.anchorDateBesideStart'), '2037-03-10');
  await captureScreen(page, 'schedule-change-new-rotation');
});
