import { readFileSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { BACK_OFFICE_URL, openSection, previewCsv, signInToBackOffice } from '../support/back-office';
import { expect, test } from '../support/fixtures';

async function capturePage(page: Page, name: string) {
  await page.waitForLoadState('networkidle');
  await page.screenshot({ path: `screenshots/back-office-${name}.png`, animations: 'disabled' });
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21aa']).analyze();
  const descriptions = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(descriptions, `Accessibility of ${name}`).toEqual([]);
}

test('lists and forms', async ({ page }) => {
  await page.goto(`${BACK_OFFICE_URL}/login`);
  await capturePage(page, 'sign-in');
  await signInToBackOffice(page);
  await capturePage(page, 'overview');
  await openSection(page, 'Public holidays');
  await capturePage(page, 'empty-list');
  await openSection(page, 'Error codes');
  await capturePage(page, 'error-codes');
  await page.getByRole('button', { name: 'Delete' }).first().click();
  await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
  await capturePage(page, 'delete');
  await page.goto(`${BACK_OFFICE_URL}/depot/list`);
  await page.getByRole('link', { name: 'Edit' }).first().click();
  await page.getByLabel('Currency').fill('euro');
  await page.getByRole('button', { name: 'Save' }).click();
  await capturePage(page, 'form-error');
  await page.goto(`${BACK_OFFICE_URL}/missing/list`);
  await capturePage(page, 'not-found');
});

test('workers and codes', async ({ page }) => {
  await signInToBackOffice(page);
  await openSection(page, 'Workers');
  await capturePage(page, 'workers');
  await page.getByRole('link', { name: 'Manage' }).first().click();
  await page.getByRole('button', { name: 'Issue a reset code' }).click();
  await capturePage(page, 'worker');
  await openSection(page, 'Activation codes');
  await capturePage(page, 'codes');
  await page.getByRole('link', { name: 'Issue codes' }).click();
  await capturePage(page, 'issue-codes');
  await page.getByLabel('Depot').selectOption('Central');
  await page.getByLabel('Number of codes').fill('5');
  await page.getByRole('button', { name: 'Issue codes' }).click();
  await capturePage(page, 'issued-codes');
});

test('imports', async ({ page }) => {
  const roster = readFileSync('dev/seed/schedules/central-drivers-a.csv', 'utf8');
  await signInToBackOffice(page);
  await openSection(page, 'Schedules');
  await capturePage(page, 'schedules');
  await page.getByRole('row', { name: 'Drivers A Central' }).getByRole('link', { name: 'Open' }).click();
  await capturePage(page, 'schedule');
  await page.getByRole('link', { name: 'Import a new version' }).click();
  await previewCsv(page, roster.replace('13:40', '13:70'));
  await capturePage(page, 'import-errors');
  await previewCsv(page, roster.replace('13:40', '13:10'));
  await capturePage(page, 'roster-preview');
  await page.goto(`${BACK_OFFICE_URL}/uploads/timetable`);
  await previewCsv(page, readFileSync('server/turnout/importers/examples/timetable.csv', 'utf8'));
  await capturePage(page, 'timetable-preview');
});
