import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, setClockTime, type SignedInOptions } from '../support/phone';
import { translate } from '../support/translate';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

async function openExport(page: Page, options: SignedInOptions) {
  await launchSignedIn(page, options);
  await page.getByRole('tab', { name: translate('common:tabs.more') }).click();
  await pressButton(page, translate('calendarExport:row.title'));
}

function startExport(page: Page) {
  return page.getByRole('button', { name: translate('calendarExport:export'), exact: true }).click();
}

test('access', async ({ page }) => {
  await openExport(page, { promptAnswer: 'denied' });
  await captureScreen(page, 'calendar-export-access');

  await pressButton(page, translate('calendarExport:access.allow'));
  await captureScreen(page, 'calendar-export-denied');

  await page.evaluate(() => window.preview.deviceCalendar.setPermission('granted'));
  await expect(page.getByText(translate('calendarExport:keepUpdated.title'))).toBeVisible();
  await captureScreen(page, 'calendar-export');
});

test('result and other choices', async ({ page }) => {
  await openExport(page, { calendarPermission: 'granted' });
  await startExport(page);
  await captureScreen(page, 'calendar-export-result');

  await pressButton(page, `${translate('calendarExport:calendar')} Personal`);
  await page.getByRole('radio', { name: 'Family' }).click();
  await pressButton(page, translate('calendarExport:period.title'));
  await page.getByRole('radio', { name: translate('calendarExport:period.fixed') }).click();
  await page.getByText(translate('calendarExport:period.endDate'), { exact: true }).click();
  await page.getByLabel('Date picker').fill('2026-03-01');
  await pressButton(page, translate('common:actions.done'));
  await captureScreen(page, 'calendar-export-dates');
});

test('progress', async ({ page }) => {
  await openExport(page, { calendarPermission: 'granted' });
  await page.evaluate(() => {
    const { deviceCalendar } = window.preview;
    const { saveEvent } = deviceCalendar;
    deviceCalendar.saveEvent = (...parameters) =>
      deviceCalendar.getAllEvents().length < 24 ? saveEvent(...parameters) : new Promise(() => undefined);
  });
  await startExport(page);
  await captureScreen(page, 'calendar-export-progress');
});

test('failed automatic update', async ({ page }) => {
  await openExport(page, { calendarPermission: 'granted', now: '2026-03-04T23:00:00Z' });
  await startExport(page);
  await page.getByRole('link', { name: /back/i }).click();
  await page.evaluate(() => {
    window.preview.deviceCalendar.listEvents = () => Promise.reject(new Error('The calendar is unavailable'));
  });
  await setClockTime(page, '2026-03-05T00:30:00Z');
  await pressButton(page, translate('calendarExport:row.failed'));
  await captureScreen(page, 'calendar-export-update-failed');
});
