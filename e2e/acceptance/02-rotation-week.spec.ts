import { getDayCell } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { launchSignedIn } from '../support/phone';

test('with 6 weeks and 2 March as week 3, 16 March shows the week 5 rotation', async ({ page }) => {
  await launchSignedIn(page, { schedule: { name: 'Drivers A', anchorDate: '2026-03-02', anchorWeek: 3 } });

  // Week 5 is the only week of Drivers A that starts with a rest day and rotation 102.
  await expect(getDayCell(page, '2026-03-16')).toContainText('Rest');
  await expect(getDayCell(page, '2026-03-17')).toContainText(/102\s*05:25/);
  await getDayCell(page, '2026-03-16').click();
  await expect(page.getByText('Week 5 of 6')).toBeVisible();
});
