import type { Page } from '@playwright/test';

import { formatMonth } from '../../src/shared/i18n/format-date';
import { createAbsence, createOverride, parseRotation } from '../../test/factories/calendar';
import { getDayCell, setTimeField } from '../support/calendar';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { putHoliday } from '../support/holidays';
import { launchSignedIn, openUrl, type SignedInOptions } from '../support/phone';
import { createAccount } from '../support/server';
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

const ABSENCES = [
  createAbsence({ startDate: '2026-03-19', code: 'SK', label: 'Sick' }),
  createAbsence({ id: 'absence-2', startDate: '2026-03-13', code: 'MED', label: 'Medical', minutes: 120 }),
];

async function launchWithRecords(page: Page, options: SignedInOptions = {}) {
  const account = await createAccount();
  await putHoliday(account, { startDate: '2026-03-23', endDate: '2026-03-27', sharedWithDepot: false });
  await putHoliday(account, {
    startDate: '2026-03-30',
    endDate: '2026-04-01',
    sharedWithDepot: false,
    status: 'planned',
  });
  await launchSignedIn(page, { account, overrides: OVERRIDES, ...options });
  await getDayCell(page, '2026-03-23').getByText(translate('common:rotation.leave')).waitFor();
  await page.evaluate((absences) => {
    const noteDates = new Set(['2026-03-10', '2026-03-14']);
    const store = window.preview.runtime.sessionStore.getState().account?.store;
    store?.setState({ absences, noteDates, photoDates: new Set(['2026-03-14']) });
  }, ABSENCES);
  await getDayCell(page, '2026-03-19').getByText('Sick').waitFor();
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
  await page.getByRole('radio', { name: formatMonth('2026-12', 'withYear') }).click();
  await captureScreen(page, 'calendar-large-text');
});

test('no schedule', async ({ page }) => {
  await launchSignedIn(page, { schedule: null });
  await page.getByRole('heading').first().waitFor();
  await openUrl(page, 'turnout://calendar');
  await page.getByText(translate('calendar:empty.title')).waitFor();
  await captureScreen(page, 'calendar-empty');
  await openUrl(page, 'turnout://day/2026-03-04');
  await captureScreen(page, 'day-unscheduled');
});

test('unconfirmed days', async ({ page }) => {
  await launchWithRecords(page);
  await page.evaluate(() => {
    window.preview.runtime.sessionStore.getState().account?.store.setState(({ scheduleVersions }) => ({
      scheduleVersions: scheduleVersions.flatMap((version) => [
        version,
        { ...version, version: 2, validFrom: '2026-03-09', weekCount: 8 },
      ]),
    }));
  });
  await page
    .getByRole('button', { name: translate('calendar:hints.unconfirmed') })
    .first()
    .waitFor();
  await captureScreen(page, 'calendar-unconfirmed');
  await getDayCell(page, '2026-03-12').click();
  await captureScreen(page, 'day-unconfirmed');
});

test('day detail', async ({ page }) => {
  const datesByState = {
    planned: '03-09',
    changed: '03-04',
    rest: '04-03',
    spare: '03-20',
    absence: '03-19',
    leave: '03-23',
  };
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
