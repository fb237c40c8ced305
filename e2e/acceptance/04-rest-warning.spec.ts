import { getDayCell, pressBack, recordEndTime } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { getNotificationBanner, launchSignedIn } from '../support/phone';

test('ending at 23:00 before a 06:00 start flags both days and shows a warning notification', async ({ page }) => {
  await launchSignedIn(page);

  await recordEndTime(page, '2026-03-04', '23:00');

  await expect(getNotificationBanner(page)).toContainText('Only 7 h rest before 101 on Thu at 06:00');
  await pressBack(page);
  for (const date of ['2026-03-04', '2026-03-05']) {
    await expect(getDayCell(page, date)).toHaveAccessibleName(/not enough rest/);
    await expect(getDayCell(page, date).getByTestId('conflict-bar')).toBeVisible();
  }
});
