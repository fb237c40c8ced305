import { expect, test } from '../support/fixtures';
import { launchSignedIn, restartApp, setOnline } from '../support/phone';

test('in airplane mode, a search finds the procedure of an error code that was never opened online', async ({
  page,
}) => {
  await launchSignedIn(page);
  const listStoredKeys = () => page.evaluate(() => window.preview.keyValueStore.getAllKeys());
  await expect.poll(listStoredKeys).toContainEqual(expect.stringContaining('"errors"'));
  await setOnline(page, false);
  await restartApp(page);

  await page.getByRole('tab', { name: 'Reference' }).click();
  await page.getByRole('radio', { name: 'Errors' }).click();
  await page.getByRole('searchbox').fill('e04');
  await page.getByRole('button', { name: /^E04/ }).click();

  await expect(page.getByText('Switch the protection system off for 30 seconds, then on.')).toBeVisible();
});
