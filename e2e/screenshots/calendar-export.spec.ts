import type { Page } from '@playwright/test';

import { pressBack } from '../support/calendar';
import { captureScreen } from '../support/capture-screen';
import { openMoreRow, pressButton, pressRow, selectOption } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, setClockTime, type SignedInOptions } from '../support/phone';
import { translate } from '../support/translate';

async function openExport(page: Page, options: SignedInOptions) {
  await launchSignedIn(page, options);
  await openMoreRow(page, translate('calendarExport:row.title'));
}

function startExport(page: Page) {
  return pressButton(page, translate('calendarExport:export'));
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

  await pressRow(page, `${translate('calendarExport:calendar')} Personal`);
  await selectOption(page, 'Family');
  await pressRow(page, translate('calendarExport:period.title'));
  await selectOption(page, translate('calendarExport:period.fixed'));
  await page.getByText(translate('calendarExport:period.endDate'), { exact: true }).click();
  await page.getByLabel('Date picker').fill('2026-03-01');
  await pressButton(page, translate('common:actions.done'));
  await captureScreen(page, 'calendar-export-dates');
});

test('no calendar to write to', async ({ page }) => {
  await launchSignedIn(page, { calendarPermission: 'granted' });
  await page.evaluate(() => {
    window.preview.deviceCalendar.listWritableCalendars = () => Promise.resolve([]);
  });
  await openMoreRow(page, translate('calendarExport:row.title'));
  await captureScreen(page, 'calendar-export-no-calendars');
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
  await pressBack(page);
  await page.evaluate(() => {
    window.preview.deviceCalendar.listEvents = () => Promise.reject(new Error('The calendar is unavailable'));
  });
  await setClockTime(page, '2026-03-05T00:30:00Z');
  await pressRow(page, translate('calendarExport:row.failed'));
  await captureScreen(page, 'calendar-export-update-failed');
});
