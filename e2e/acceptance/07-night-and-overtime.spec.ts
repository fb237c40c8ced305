import { createOverride, parseRotation } from '../../test/factories/calendar';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, setClockTime } from '../support/phone';

test('a 22:00–06:00 shift with 7 daily hours gives 8 night hours and 1 overtime hour once it has ended', async ({
  page,
}) => {
  // 1 January is the first day of the totals, so they contain no other shift.
  const overrides = [createOverride({ date: '2026-01-01', rotation: parseRotation('22:00-06:00') })];
  await launchSignedIn(page, { now: '2026-01-02T05:59:00Z', overrides });
  await page.getByRole('tab', { name: 'Summary' }).click();
  await page.getByRole('button', { name: 'Set rates' }).click();
  await expect(page.getByRole('button', { name: 'Night starts, 22:00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Night ends, 06:00' })).toBeVisible();
  await page.getByLabel('Daily hours').fill('7');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^Night hours, 0 h,/ })).toBeVisible();

  await setClockTime(page, '2026-01-02T06:00:00Z');

  await expect(page.getByRole('button', { name: /^Night hours, 8 h,/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Overtime, 1 h,/ })).toBeVisible();
});
