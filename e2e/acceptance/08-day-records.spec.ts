import { addNewTag, addNote, addPhotos } from '../support/day-records';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, restartApp } from '../support/phone';

test('a photo, a note and a tag survive a restart and mark the day cell', async ({ page }) => {
  const cell = page.getByRole('button', { name: /^Tuesday 10 March 2026/ });
  await launchSignedIn(page);
  await cell.click();
  await addPhotos(page);
  await addNote(page, 'Held 95 min at North Junction.');
  await addNewTag(page, 'Late finish');

  await restartApp(page);

  await expect(cell).toHaveAccessibleName(/has a note, has a photo, has a tag/);
  await cell.click();
  await expect(page.getByText('Held 95 min at North Junction.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tags: Late finish' })).toBeVisible();
  const image = page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1200);
});
