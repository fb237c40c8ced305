import type { Page } from '@playwright/test';

import { createOverride } from '../../test/factories/calendar';
import { openBackups, signInOnNewPhone } from '../support/backups';
import { pressBack } from '../support/calendar';
import { captureScreen } from '../support/capture-screen';
import { pressButton, pressRow } from '../support/controls';
import { addNewTag, addNote, addPhotos, openDay } from '../support/day-records';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, restartApp, setClockTime, setOnline } from '../support/phone';
import { translate } from '../support/translate';

const ARCHIVE_URL = '**/api/backups/*';

/** Ends on Backups, with the automatic backups of yesterday and today. */
async function launchWithBackups(page: Page) {
  const overrides = ['2026-03-10', '2026-03-11'].map((date) => createOverride({ date }));
  const account = await launchSignedIn(page, { overrides, now: '2026-03-03T18:10:00Z' });
  await openDay(page, '2026-03-10');
  await addPhotos(page, 3);
  await addNote(page, 'Held 95 min at North Junction.');
  await addNewTag(page, 'Late finish');
  await restartApp(page);
  await openBackups(page);
  await page.getByText(translate('backups:status.changed')).waitFor();
  await setClockTime(page, '2026-03-04T09:41:00Z');
  await page.getByText(translate('backups:status.current')).waitFor();
  return account;
}

/** Leaves archive transfers pending until the returned function is called. */
async function suspendTransfers(page: Page) {
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  await page.route(ARCHIVE_URL, (route) => resumed.then(() => route.continue()));
  return resume;
}

test('backups', async ({ page }) => {
  await launchWithBackups(page);
  await captureScreen(page, 'backups');

  await pressButton(page, /18:10,/);
  await pressButton(page, translate('backups:detail.delete'));
  await captureScreen(page, 'backup-delete');
  await pressButton(page, translate('common:actions.cancel'));
  await pressButton(page, translate('backups:detail.restore'));
  await captureScreen(page, 'backup-confirm');
  // The backup of the restored data starts without a tap.
  const resume = await suspendTransfers(page);
  await pressButton(page, translate('backups:restore.confirm'));
  await page.getByText(translate('backups:toasts.restored')).waitFor();

  await openBackups(page);
  await page.getByText(translate('backups:steps.uploading')).waitFor();
  await captureScreen(page, 'backups-progress');
  resume();

  await pressRow(page, translate('backups:list.beforeRestore'));
  await captureScreen(page, 'backup-detail');
});

test('failures', async ({ page }) => {
  await launchSignedIn(page);
  await openDay(page, '2026-03-10');
  await addNote(page, 'Held 95 min at North Junction.');
  await setOnline(page, false);
  await restartApp(page);
  await openBackups(page);
  await pressButton(page, translate('backups:backUpNow'));
  await page.getByText(translate('backups:problems.offline')).waitFor();
  await captureScreen(page, 'backups-offline');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, translate('backups:restoreFromFile'));
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from('PK') });
  await expect(page.getByText(translate('backups:restore.failed'))).toBeVisible();
  await captureScreen(page, 'backups-refused');

  await setClockTime(page, '2026-03-07T09:41:00Z');
  await restartApp(page);
  await page.getByText(translate('backups:overdue.title', { count: 3 })).waitFor();
  await captureScreen(page, 'backups-overdue');
});

test('no backups', async ({ page }) => {
  await launchSignedIn(page, { schedule: null });
  await pressBack(page);
  await openBackups(page);
  await page.getByText(translate('backups:list.empty')).waitFor();
  await captureScreen(page, 'backups-empty');

  await page.route('**/api/backups', (route) => route.abort());
  await setClockTime(page, '2026-03-04T10:00:00Z');
  await page.getByText(translate('backups:list.loadFailed')).waitFor();
  await captureScreen(page, 'backups-error');
});

test('backups while loading', async ({ page }) => {
  await page.route('**/api/backups', () => undefined);
  await launchSignedIn(page, { schedule: null });
  await pressBack(page);
  await openBackups(page);
  await captureScreen(page, 'backups-loading');
});

test('offer', async ({ page, createPhone }) => {
  const account = await launchWithBackups(page);
  const newPhone = await createPhone();
  await signInOnNewPhone(newPhone, account);
  await newPhone.getByText(translate('backups:offer.title')).waitFor();
  await captureScreen(newPhone, 'restore-offer');

  await suspendTransfers(newPhone);
  await pressButton(newPhone, translate('backups:detail.restore'));
  await newPhone.getByText(translate('backups:steps.downloading')).waitFor();
  await captureScreen(newPhone, 'restore-progress');
});
