import { getDayCell, recordEndTime } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, restartApp } from '../support/phone';

test('after a restart with the server down, the calendar shows and a recorded change is kept', async ({ page }) => {
  await launchSignedIn(page);
  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await restartApp(page);

  await recordEndTime(page, '2026-03-05', '15:10');
  await restartApp(page);

  await expect(getDayCell(page, '2026-03-05')).toHaveAccessibleName(/101, 06:00 to 15:10, changed/);
});
