import type { Page } from '@playwright/test';

import { formatDate } from '../../src/shared/i18n/format-date';
import { createAbsence, createOverride, parseRotation } from '../../test/factories/calendar';
import { expect, test } from '../support/fixtures';
import { putHoliday } from '../support/holidays';
import { LANGUAGE, launchApp, launchSignedIn, setClockTime } from '../support/phone';
import { createAccount } from '../support/server';
import { translate } from '../support/translate';

// The preview draws the widgets in its side panel, which needs a wide window.
test.use({ viewport: { width: 1280, height: 900 } });

// There the app runs in an iframe, and the launch helpers expect its controls on the top window.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    if (window !== window.top) return;
    Object.defineProperty(window, 'preview', { get: () => document.querySelector('iframe')?.contentWindow?.preview });
  }),
);

async function captureWidgets(page: Page, name: string, expectedText: string) {
  const widgets = page.locator('.widgets');
  await expect(widgets).toContainText(expectedText);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await widgets.screenshot({ path: `screenshots/${name}.${LANGUAGE}.${colorScheme}.png` });
  }
}

test('days', async ({ page }) => {
  const rotation = parseRotation('00:20-08:00', { code: 'NX4410', startPlace: 'Porto Campanhã sidings' });
  await launchSignedIn(page, { overrides: [createOverride({ date: '2026-03-19', rotation })] });
  const datesByName = {
    'widgets-shifts': '2026-03-04',
    'widgets-rest-night': '2026-03-07',
    'widgets-spare': '2026-03-19',
  };
  for (const [name, date] of Object.entries(datesByName)) {
    await setClockTime(page, `${date}T09:41:00Z`);
    await captureWidgets(page, name, formatDate(date));
  }
});

test('leave and absence', async ({ page }) => {
  const account = await createAccount();
  await putHoliday(account, { startDate: '2026-03-02', endDate: '2026-03-04', sharedWithDepot: false });
  await launchSignedIn(page, { account });
  await expect(page.locator('.widgets')).toContainText(translate('common:rotation.leave'));
  await page.evaluate(
    (absence) => window.preview.runtime.sessionStore.getState().account?.store.setState({ absences: [absence] }),
    createAbsence({ code: 'SICK', label: 'Sick leave', startDate: '2026-03-05', endDate: '2026-03-05' }),
  );
  await captureWidgets(page, 'widgets-leave-absence', 'Sick leave');
});

test('no schedule, then past the last prepared day', async ({ page }) => {
  await launchSignedIn(page, { schedule: null });
  await captureWidgets(page, 'widgets-no-schedule', translate('widgets:noSchedule.headline'));

  await page.evaluate(() => {
    const { widgetUpdater } = window.preview;
    const lastEntries = widgetUpdater.getTimeline().slice(-1);
    const { updateTimeline } = widgetUpdater;
    widgetUpdater.updateTimeline = () => updateTimeline(lastEntries);
    return updateTimeline(lastEntries);
  });
  await captureWidgets(page, 'widgets-out-of-date', translate('widgets:outOfDate.headline'));
});

test('signed out', async ({ page }) => {
  await launchApp(page);
  await captureWidgets(page, 'widgets-signed-out', translate('widgets:signedOut.headline'));
});
