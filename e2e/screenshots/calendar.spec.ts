import type { Page } from '@playwright/test';

import { formatMonth } from '../../src/shared/i18n/format-date';
import { createAbsence, createHoliday, createOverride, parseRotation } from '../../test/factories/calendar';
import { getDayCell, setTimeField } from '../support/calendar';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { launchSignedIn, openUrl, type SignedInOptions } from '../support/phone';
import { translate } from '../support/translate';

const PLACES = { startPlace: 'Central', endPlace: 'Harbour', description: 'Trains 4412, 4427' };

const OVERRIDES = [
  createOverride({
    date: '2026-03-04',
    rotation: parseRotation('13:40-23:00', { ...PLACES, code: '210', restType: 'away' }),
    reason: 'Signal failure',
  }),
  createOverride({
    date: '2026-03-18',
    rotation: parseRotation('05:50-13:30', { ...PLACES, code: '105' }),
    swapId: 'swap-1',
  }),
];

const RECORDS = {
  absences: [
    createAbsence({ startDate: '2026-03-19', code: 'SK', label: 'Sick' }),
    createAbsence({ id: 'absence-2', startDate: '2026-03-13', code: 'MED', label: 'Medical', minutes: 120 }),
  ],
  holidays: [
    createHoliday({ startDate: '2026-03-23', endDate: '2026-03-27' }),
    createHoliday({ id: 'holiday-2', startDate: '2026-03-30', endDate: '2026-04-01', status: 'planned' }),
  ],
};

async function launchWithRecords(page: Page, options: SignedInOptions = {}) {
  await launchSignedIn(page, { overrides: OVERRIDES, ...options });
  await page.waitForLoadState('networkidle');
  await page.evaluate((records) => {
    const { account } = window.preview.runtime.sessionStore.getState();
    const noteDates = new Set(['2026-03-10', '2026-03-14']);
    account?.store.setState({ ...records, noteDates, photoDates: new Set(['2026-03-14']) });
  }, RECORDS);
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

test('month and agenda', async ({ page }) => {
  await launchWithRecords(page);
  await captureScreen(page, 'calendar-month');
  await pressButton(page, translate('calendar:showAgenda'));
  await captureScreen(page, 'calendar-agenda');
  await pressButton(page, translate('calendar:chooseMonth', { month: '' }));
  await captureScreen(page, 'calendar-month-picker');
  await pressButton(page, translate('calendar:legend.title'));
  await captureScreen(page, 'calendar-legend');
});

test('largest text in another time zone', async ({ page }) => {
  await launchWithRecords(page, { settings: { textScale: 1.6 }, timeZone: 'Europe/Madrid' });
  await pressButton(page, translate('calendar:chooseMonth', { month: '' }));
  await page.getByRole('radio', { name: formatMonth('2026-12', 'withYear') }).press('Enter');
  await captureScreen(page, 'calendar-large-text');
});

test('no schedule', async ({ page }) => {
  await launchSignedIn(page, { schedule: null });
  await openUrl(page, 'turnout://calendar');
  await page.getByText(translate('calendar:empty.title')).waitFor();
  await captureScreen(page, 'calendar-empty');
});

test('day detail', async ({ page }) => {
  const datesByState = { changed: '03-04', rest: '04-03', spare: '03-20', absence: '03-19', leave: '03-23' };
  await launchWithRecords(page);
  for (const [state, date] of Object.entries(datesByState)) {
    await openUrl(page, `turnout://day/2026-${date}`);
    await captureScreen(page, `day-${state}`);
  }
  await openUrl(page, 'turnout://day/2026-03-18');
  await pressButton(page, translate('day:restorePlan'));
  await captureScreen(page, 'day-discard-swap');
});

test('record change', async ({ page }) => {
  await launchWithRecords(page);
  await getDayCell(page, '2026-03-04').click();
  await pressButton(page, translate('day:editChange'));
  await captureScreen(page, 'change-conflict');
  await setTimeField(page, translate('day:form.end'), '13:40');
  await pressButton(page, translate('common:actions.save'));
  await captureScreen(page, 'change-invalid');
  await page.getByRole('radio', { name: translate('common:rotation.restDay') }).click();
  await captureScreen(page, 'change-rest');
  await pressButton(page, translate('day:form.pickRotation'));
  await captureScreen(page, 'change-picker');
});

test('working-time limits', async ({ page }) => {
  await launchSignedIn(page, {
    overrides: [createOverride({ date: '2026-03-05', rotation: parseRotation('06:00-19:30', PLACES) })],
  });
  await page.getByRole('tab', { name: translate('common:tabs.more') }).click();
  await pressButton(page, translate('limits:title'));
  await captureScreen(page, 'limits');
  await page.getByRole('radio', { name: translate('limits:presets.uk-rail.name') }).click();
  await pressButton(page, translate('limits:fields.maxShiftMinutes'));
  await captureScreen(page, 'limits-editor');
  await pressButton(page, translate('common:actions.cancel'));
  await openUrl(page, 'turnout://day/2026-03-05');
  await captureScreen(page, 'day-over-limit');
});
