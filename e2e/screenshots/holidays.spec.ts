import type { Page } from '@playwright/test';

import { formatDate, formatDateRange, formatMonth } from '../../src/shared/i18n/format-date';
import { createOverride } from '../../test/factories/calendar';
import { getDayCell, pressBack } from '../support/calendar';
import { captureScreen } from '../support/capture-screen';
import { openMoreRow, pressButton, pressRow } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { putHoliday, showDepotHolidays } from '../support/holidays';
import { launchSignedIn, setOnline } from '../support/phone';
import { createAccount, createDepot } from '../support/server';
import { translate } from '../support/translate';

const SETTINGS = { leaveEntitlements: { 2026: 22 } };

const COLLEAGUE_HOLIDAYS = [
  { name: 'Ana Teles', startDate: '2026-02-23', endDate: '2026-03-08' },
  { name: 'Carlos Brito', startDate: '2026-03-13', endDate: '2026-03-26' },
  { name: 'Joana Silva', startDate: '2026-03-15', endDate: '2026-03-24', status: 'planned' },
  { name: 'Luís Faria', startDate: '2026-03-30', endDate: '2026-04-10' },
  { name: 'Marta Reis', startDate: '2026-03-10', endDate: '2026-03-12', status: 'planned' },
] as const;

async function createAccountWithPlan(depotName?: string) {
  const account = await createAccount({ depotName });
  const holiday = await putHoliday(account, { startDate: '2026-03-23', endDate: '2026-03-29' });
  await putHoliday(account, { startDate: '2026-03-12', endDate: '2026-03-17', status: 'planned' });
  await putHoliday(account, { startDate: '2026-07-06', endDate: '2026-07-15', sharedWithDepot: false });
  return { account, holiday };
}

/** Starts on Calendar, which shows `month`. */
async function openYearView(page: Page, month: string) {
  await pressButton(page, new RegExp(`^${formatMonth(month, 'withYear')}`));
  await pressButton(page, translate('calendar:picker.openYear', { year: 2026 }));
}

test('first holiday', async ({ page }) => {
  await launchSignedIn(page);
  await openMoreRow(page, translate('holidays:title'));
  await captureScreen(page, 'holidays-empty');

  await pressRow(page, translate('holidays:balance.setEntitlement', { year: 2026 }));
  await captureScreen(page, 'holidays-entitlement');

  await pressButton(page, translate('common:actions.save'));
  await pressButton(page, translate('holidays:add'));
  await getDayCell(page, '2026-03-17').click();
  await getDayCell(page, '2026-03-19').click();
  await expect(page.getByText(translate('common:status.saved'))).toBeHidden({ timeout: 10_000 });
  await captureScreen(page, 'holiday-form');
});

test('plan with pending and refused changes', async ({ page }) => {
  const { account, holiday } = await createAccountWithPlan();
  await launchSignedIn(page, { account, settings: SETTINGS });
  await openMoreRow(page, translate('holidays:title'));
  await expect(page.getByText(formatDateRange(holiday))).toBeVisible();
  await captureScreen(page, 'holidays-plan');

  await setOnline(page, false);
  await getDayCell(page, holiday.startDate).click();
  await getDayCell(page, '2026-03-16').click();
  await captureScreen(page, 'holiday-form-overlap');

  await getDayCell(page, '2026-03-02').click();
  await getDayCell(page, '2026-03-05').click();
  await pressButton(page, translate('common:actions.save'));
  await page.getByText(translate('holidays:sync.pending')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'holidays-pending');

  await putHoliday(account, { ...holiday, endDate: '2026-03-27' });
  await setOnline(page, true);
  await page.getByText(translate('errors:holiday_conflict')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'holidays-conflict');
});

test('depot', async ({ page }) => {
  const depotName = await createDepot();
  const { account } = await createAccountWithPlan(depotName);
  for (const { name, ...fields } of COLLEAGUE_HOLIDAYS) {
    await putHoliday(await createAccount({ name, depotName }), fields);
  }
  await launchSignedIn(page, { account, settings: SETTINGS });
  await openMoreRow(page, translate('holidays:title'));
  await setOnline(page, false);
  await showDepotHolidays(page);
  await expect(page.getByText(translate('holidays:depot.offlineTitle'))).toBeVisible();
  await captureScreen(page, 'holidays-depot-unloaded');

  await setOnline(page, true);
  await expect(page.getByRole('img', { name: /^MR/ })).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, 'holidays-depot');
});

test('depot while loading', async ({ page }) => {
  await launchSignedIn(page);
  await openMoreRow(page, translate('holidays:title'));
  await page.route('**/api/depots/*/holidays?*', () => undefined);
  await showDepotHolidays(page);
  await captureScreen(page, 'holidays-depot-loading');
});

test('year view and leave planner', async ({ page }) => {
  const { account } = await createAccountWithPlan();
  await launchSignedIn(page, { account, settings: SETTINGS });
  await openYearView(page, '2026-03');
  await captureScreen(page, 'year-view');

  await page.getByRole('button', { name: formatDate('2026-12-25', 'full') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'year-view-public-holidays');

  await pressRow(page, translate('holidays:planner.subtitle'));
  await captureScreen(page, 'leave-planner');
});

test('holiday over a changed day', async ({ page }) => {
  await launchSignedIn(page, { settings: SETTINGS, overrides: [createOverride({ date: '2026-03-18' })] });
  await openMoreRow(page, translate('holidays:title'));
  await getDayCell(page, '2026-03-17').click();
  await getDayCell(page, '2026-03-19').click();
  await captureScreen(page, 'holiday-form-changed-day');
});

test('holiday across New Year', async ({ page }) => {
  await launchSignedIn(page, { settings: { leaveEntitlements: { 2026: 22, 2027: 2 } }, now: '2026-12-01T09:41:00Z' });
  await openMoreRow(page, translate('holidays:title'));
  await getDayCell(page, '2026-12-28').click();
  await pressButton(page, translate('holidays:nextMonth'));
  await getDayCell(page, '2027-01-08').click();
  await captureScreen(page, 'holiday-form-new-year');
});

test('leave planner on the last day of the year', async ({ page }) => {
  await launchSignedIn(page, { settings: SETTINGS, now: '2026-12-31T09:41:00Z' });
  await openYearView(page, '2026-12');
  await pressRow(page, translate('holidays:planner.subtitle'));
  await captureScreen(page, 'leave-planner-empty');
});

test('leave planner without a schedule', async ({ page }) => {
  await launchSignedIn(page, { schedule: null });
  await pressBack(page);
  await openMoreRow(page, translate('holidays:title'));
  await pressRow(page, translate('holidays:planner.subtitle'));
  await captureScreen(page, 'leave-planner-no-schedule');
});
