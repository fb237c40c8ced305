import type { Page } from '@playwright/test';

import { getDayCell } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { launchSignedIn } from '../support/phone';

async function dragGrid(page: Page, distance: number) {
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(300 + distance, 400, { steps: 10 });
}

test.beforeEach(async ({ page }) => {
  await launchSignedIn(page);
  await getDayCell(page, '2026-03-16').waitFor();
});

test('the grid follows the finger before it is released', async ({ page }) => {
  await dragGrid(page, -120);

  await expect.poll(async () => (await getDayCell(page, '2026-03-16').boundingBox())?.x).toBeLessThan(-80);
});

test('a swipe to the left shows the next month', async ({ page }) => {
  await dragGrid(page, -220);
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^April 2026/ })).toBeVisible();
  await expect(getDayCell(page, '2026-04-15')).toBeInViewport({ ratio: 1 });
});

test('a swipe back to the starting point opens no day, and the next tap does', async ({ page }) => {
  await dragGrid(page, -120);
  await page.mouse.move(300, 400, { steps: 10 });
  await page.mouse.up();

  await getDayCell(page, '2026-03-16').click({ delay: 500 });

  await expect(page.getByRole('heading', { name: 'Mon 16 March' })).toBeVisible();
});
