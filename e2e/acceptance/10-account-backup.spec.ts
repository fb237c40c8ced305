import type { Page } from '@playwright/test';

import { createOverride, parseRotation } from '../../test/factories/calendar';
import { backUpNow, openBackups, signInOnNewPhone } from '../support/backups';
import { addNewTag, addNote, addPhotos, openDay } from '../support/day-records';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, restartApp, setClockTime } from '../support/phone';

const DATE = '2026-03-10';

function readPhotoBytes(page: Page) {
  return page
    .getByRole('button', { name: 'Photo 1 of 1' })
    .locator('img')
    .evaluate(async ({ src }: HTMLImageElement) => new Uint8Array(await (await fetch(src)).arrayBuffer()).join());
}

async function addEntry(page: Page, amount: string, description: string) {
  await page.getByRole('button', { name: 'Add accounting entry' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await page.getByRole('textbox', { name: 'Description (optional)' }).fill(description);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Entry saved').waitFor();
}

test('a new installation restores overrides, records, settings and photos from the account', async ({
  page,
  createPhone,
}) => {
  const account = await launchSignedIn(page, {
    overrides: [createOverride({ date: DATE, rotation: parseRotation('03:40-11:00', { code: '777' }) })],
    settings: { theme: 'dark', defaultLeadMinutes: 45 },
  });
  await openDay(page, DATE);
  await addPhotos(page);
  await addNote(page, 'Held 95 min at North Junction.');
  await addNewTag(page, 'Late finish');
  await addEntry(page, '24.50', 'Route bonus');
  const expectedPhotoBytes = await readPhotoBytes(page);
  await setClockTime(page, '2026-03-04T18:00:00Z');
  await restartApp(page);
  await openBackups(page);
  await backUpNow(page);

  const newPhone = await createPhone();
  await signInOnNewPhone(newPhone, account);
  await expect(newPhone.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await newPhone.getByRole('button', { name: 'Restore this backup' }).click();

  const cell = newPhone.getByRole('button', { name: /^Tuesday 10 March 2026/ });
  await expect(cell).toHaveAccessibleName(/777, 03:40 to 11:00, changed/);
  await expect
    .poll(() => newPhone.evaluate(() => window.preview.scheduler.listPending()))
    .toContainEqual(expect.objectContaining({ date: DATE, fireAt: Date.parse('2026-03-10T02:55:00Z') }));
  await newPhone.getByRole('tab', { name: 'More' }).click();
  await expect(newPhone.getByRole('button', { name: /^Theme.*Dark/ })).toBeVisible();
  await newPhone.getByRole('tab', { name: 'Calendar' }).click();
  await cell.click();
  await expect(newPhone.getByText('Held 95 min at North Junction.')).toBeVisible();
  await expect(newPhone.getByRole('button', { name: 'Tags: Late finish' })).toBeVisible();
  await expect(newPhone.getByRole('button', { name: /Route bonus.*24\.50/ })).toBeVisible();
  expect(await readPhotoBytes(newPhone)).toBe(expectedPhotoBytes);
});
