import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { getButton, openMoreRow, pressButton, waitForText } from '../support/controls';
import { breakRecordReads } from '../support/database';
import { addImageFiles, addNewTag, addNote, addPhotos, openDay } from '../support/day-records';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, restartApp, openUrl } from '../support/phone';
import { translate } from '../support/translate';

const OBSERVATION = 'Held 95 min at North Junction. Signal 210 failed, relieved at São Bento.';
const CAPTION = 'Signal 210 at dusk';

function getPhotoButton(page: Page, position: number) {
  return page.getByRole('button', { name: translate('records:photos.position', { position, total: 3 }) });
}

/** A restart also clears the toast of the last write. */
async function reopenDay(page: Page) {
  await restartApp(page);
  await openDay(page, '2026-03-04');
}

test.beforeEach(async ({ page }) => {
  await launchSignedIn(page);
  await openDay(page, '2026-03-04');
});

test('notes', async ({ page }) => {
  await pressButton(page, translate('records:notes.add'));
  await captureScreen(page, 'note-new');
  await page.getByRole('textbox').fill(`${OBSERVATION} `.repeat(150));
  await pressButton(page, translate('common:actions.save'));
  await captureScreen(page, 'note-too-long');
  await page.getByRole('textbox').fill(OBSERVATION);
  await pressButton(page, translate('common:actions.save'));
  await page.getByRole('button', { name: OBSERVATION }).waitFor();
  await reopenDay(page);
  await page.getByRole('button', { name: OBSERVATION }).click();
  await captureScreen(page, 'note-edit');
});

test('photo permission', async ({ page }) => {
  await page.evaluate(() => window.preview.imagePicker.setPermission('denied'));
  await pressButton(page, translate('records:photos.add'));
  await captureScreen(page, 'photo-add');
  await pressButton(page, translate('records:photos.sources.camera'));
  await captureScreen(page, 'photo-denied');
});

test('damaged photo file', async ({ page }) => {
  await addImageFiles(page, [{ name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no image data') }]);
  await reopenDay(page);
  await pressButton(page, translate('records:photos.position', { position: 1, total: 1 }));
  await captureScreen(page, 'photo-unreadable');
});

test('tags', async ({ page }) => {
  await pressButton(page, translate('records:tags.editDay'));
  await captureScreen(page, 'day-tags-empty');
  await restartApp(page);
  await openMoreRow(page, translate('records:tags.title'));
  await captureScreen(page, 'tags-empty');

  await reopenDay(page);
  for (const name of ['Route learning', 'Late finish', 'Instructor on board']) await addNewTag(page, name);
  await reopenDay(page);
  await pressButton(page, translate('records:tags.editDay'));
  const checkbox = page.getByRole('checkbox', { name: 'Late finish' });
  await checkbox.click();
  await expect(checkbox).not.toBeChecked();
  await captureScreen(page, 'day-tags');
  await pressButton(page, translate('records:tags.manage'));
  await captureScreen(page, 'tags');
  await page.getByRole('button', { name: /^Route learning/ }).click();
  await captureScreen(page, 'tag-edit');
});

test('photos and search', async ({ page }) => {
  await addNote(page, OBSERVATION, 'observation');
  await addNewTag(page, 'Signal fault');
  await addNewTag(page, 'Late finish');
  await addPhotos(page, 3);
  await reopenDay(page);
  await getPhotoButton(page, 2).click();
  await pressButton(page, translate('records:photos.addCaption'));
  await page.getByRole('textbox').fill(CAPTION);
  await captureScreen(page, 'photo-caption');
  await pressButton(page, translate('common:actions.save'));
  await getButton(page, translate('records:photos.editCaption')).waitFor();

  await reopenDay(page);
  await getPhotoButton(page, 2).scrollIntoViewIfNeeded();
  await captureScreen(page, 'day-records');
  await getPhotoButton(page, 2).click();
  await captureScreen(page, 'photo-viewer');

  await restartApp(page);
  await pressButton(page, translate('common:actions.search'));
  await captureScreen(page, 'search-start');
  const queries = { 'search-text': 'signal', 'search-code': '210', 'search-empty': 'pantograph' };
  for (const [name, query] of Object.entries(queries)) {
    await page.getByRole('searchbox').fill(query);
    await captureScreen(page, name);
  }
});

test('notes and photos that cannot be read', async ({ page }) => {
  await breakRecordReads(page, 'failed');
  await openUrl(page, 'turnout://day/2026-03-06');
  await page.getByText(translate('records:photos.loadFailed')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'day-records-error');

  await openUrl(page, 'turnout://calendar');
  await pressButton(page, translate('common:actions.search'));
  await waitForText(page, translate('records:search.loadFailed'));
  await captureScreen(page, 'search-error');
});

test('search while the index loads', async ({ page }) => {
  await openUrl(page, 'turnout://calendar');
  await breakRecordReads(page, 'pending');
  await pressButton(page, translate('common:actions.search'));
  await page.getByRole('searchbox').fill('signal');
  await captureScreen(page, 'search-loading');
});
