import { getDayCell } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { launchSignedIn } from '../support/phone';

test('two taps open the whole year three years ahead', async ({ page }) => {
  await launchSignedIn(page);

  await page.getByRole('button', { name: /choose month$/ }).click();
  await page.getByRole('button', { name: 'See all of 2029' }).click();

  await expect(page.getByRole('button', { name: /December 2029/ }).first()).toBeVisible();
});

test('the title follows the agenda as it scrolls into the next month', async ({ page }) => {
  await launchSignedIn(page, { settings: { calendarView: 'agenda' } });
  await getDayCell(page, '2026-03-05').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByRole('button', { name: /^April 2026/ })).toBeVisible({ timeout: 1_000 });
  }).toPass({ timeout: 60_000 });
});

test('Go to today returns from a distant month', async ({ page }) => {
  await launchSignedIn(page);
  await page.getByRole('button', { name: /choose month$/ }).click();
  await page.getByRole('radio', { name: 'December 2026' }).click();

  await page.getByRole('button', { name: 'Go to today' }).click();

  await expect(getDayCell(page, '2026-03-04')).toBeInViewport({ ratio: 1 });
});
