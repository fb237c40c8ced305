import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { API_URL } from './environment';

export const BACK_OFFICE_URL = `${API_URL}/admin`;

export async function signInToBackOffice(page: Page) {
  const seed = JSON.parse(readFileSync('dev/seed/depots.json', 'utf8'));
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`${BACK_OFFICE_URL}/login`);
  await page.getByLabel('E-mail').fill(seed.administratorEmail);
  await page.getByLabel('Password').fill(seed.administratorPassword);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function openSection(page: Page, name: string) {
  await page.getByRole('navigation').getByRole('link', { name }).click();
}

export async function previewCsv(page: Page, csv: string) {
  await page.getByLabel('File').setInputFiles({ name: 'upload.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await page.getByRole('button', { name: 'Preview' }).click();
}
