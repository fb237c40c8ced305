import { getDayCell, pressBack, recordEndTime } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { launchSignedIn } from '../support/phone';

test('a recorded change marks the cell and shows beside the plan until it is deleted', async ({ page }) => {
  const cell = getDayCell(page, '2026-03-05');
  const planned = page.getByRole('group', { name: 'Planned' });
  const actual = page.getByRole('group', { name: 'Actual' });
  await launchSignedIn(page);

  await recordEndTime(page, '2026-03-05', '15:10');
  await pressBack(page);
  await expect(cell).toHaveAccessibleName(/06:00 to 15:10, changed/);
  await expect(cell.locator('svg')).toBeVisible();

  await cell.click();
  await expect(planned).toContainText('13:35');
  await expect(actual).toContainText('15:10');

  await page.getByRole('button', { name: 'Restore plan' }).click();
  await expect(actual).toBeHidden();
  await expect(planned).toContainText('13:35');
  await pressBack(page);
  await expect(cell).toHaveAccessibleName(/06:00 to 13:35$/);
});
