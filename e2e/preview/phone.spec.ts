import { findClippedText } from '../support/clipped-text';
import { expect, test } from '../support/fixtures';
import {
  getNotificationBanner,
  launchApp,
  launchSignedIn,
  restartApp,
  setClockTime,
  setOnline,
} from '../support/phone';

const getAssignmentCount = () =>
  window.preview.runtime.sessionStore.getState().account?.store.getState().assignments.length;

test('keeps the account and its schedule after a restart in airplane mode', async ({ page }) => {
  await launchSignedIn(page);
  await setOnline(page, false);

  await restartApp(page);

  expect(await page.evaluate(getAssignmentCount)).toBe(1);
});

test('shares no data with a second phone', async ({ page, createPhone }) => {
  await launchSignedIn(page);
  const secondPhone = await createPhone();

  await launchApp(secondPhone);

  expect(await secondPhone.evaluate(() => window.preview.runtime.sessionStore.getState().status)).toBe('signed-out');
});

test('shows a notification when the clock reaches it', async ({ page }) => {
  await launchApp(page, { now: '2026-03-04T03:00:00Z' });
  await page.evaluate(() =>
    window.preview.scheduler.schedule('test', Date.parse('2026-03-04T03:40:00Z'), 'Test alarm', {
      kind: 'test-alarm',
      date: null,
      body: '',
    }),
  );

  await setClockTime(page, '2026-03-04T03:40:00Z');

  await expect(getNotificationBanner(page)).toContainText('Test alarm');
});

test('switches the network of the framed app from the panel', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByLabel('Online').uncheck();

  await expect(page.frameLocator('iframe').locator('.status-bar')).toHaveAttribute('data-network', 'No service');
});

test('reports text that is cut off, and not text that scrolls', async ({ page }) => {
  await page.setContent(`
    <div style="width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">North Junction</div>
    <div style="width: 40px; overflow: auto; white-space: nowrap">Harbour Sidings</div>
    <div>Central</div>`);

  expect(await findClippedText(page)).toEqual(['North Junction']);
});
