import type { Page } from '@playwright/test';

import { addPhotos, openDay } from '../support/day-records';
import { expect, test } from '../support/fixtures';
import { launchSignedIn } from '../support/phone';

async function openSecondOfThreePhotos(page: Page) {
  await launchSignedIn(page);
  await openDay(page, '2026-03-04');
  await addPhotos(page, 3);
  await page.getByRole('button', { name: 'Photo 2 of 3' }).click();
  await expect(getPhoto(page, 'Photo 2 of 3')).toBeInViewport({ ratio: 0.9 });
}

function getPhoto(page: Page, name: string) {
  return page.getByRole('img', { name }).first();
}

test('scrolling sideways shows the next photo and its position', async ({ page }) => {
  await openSecondOfThreePhotos(page);

  await getPhoto(page, 'Photo 2 of 3').hover();
  await page.mouse.wheel(390, 0);

  await expect(page.getByText('Photo 3 of 3')).toBeVisible();
});

test('the previous button shows the previous photo', async ({ page }) => {
  await openSecondOfThreePhotos(page);

  await page.getByRole('button', { name: 'Previous photo' }).click();

  await expect(getPhoto(page, 'Photo 1 of 3')).toBeInViewport({ ratio: 0.9 });
});

test('a double tap zooms in', async ({ page }) => {
  await openSecondOfThreePhotos(page);
  const photo = getPhoto(page, 'Photo 2 of 3');

  await page.mouse.dblclick(195, 400, { delay: 20 });

  await expect.poll(async () => (await photo.boundingBox())?.width).toBe(2.5 * 390);
});

test('deleting a photo shows the one after it', async ({ page }) => {
  await openSecondOfThreePhotos(page);

  await page.getByRole('button', { name: 'Delete photo' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getPhoto(page, 'Photo 2 of 2')).toBeInViewport({ ratio: 0.9 });
});

test('saving a caption returns to the same photo', async ({ page }) => {
  await openSecondOfThreePhotos(page);
  await page.getByRole('button', { name: 'Add caption' }).click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Damaged step');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getPhoto(page, 'Photo 2 of 3, Damaged step')).toBeInViewport({ ratio: 0.9 });
});
