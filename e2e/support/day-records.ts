import type { Page } from '@playwright/test';

import { pressButton } from './controls';
import { openUrl } from './phone';
import { translate } from './translate';

/** A 1200 x 900 JPEG of a track under a sky whose colour has `hue`, from 0 to 360. */
async function drawImage(page: Page, hue: number) {
  const dataUrl = await page.evaluate((skyHue) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    const shapes: [color: string, path: string][] = [
      [`hsl(${skyHue} 60% 72%)`, 'M0 0H1200V900H0Z'],
      ['#FFF3C4', 'M760 230a70 70 0 1 0 1 0Z'],
      [`hsl(${skyHue} 25% 48%)`, 'M0 380L260 290L560 440L900 360L1200 420V900H0Z'],
      ['#4C6B45', 'M0 480H1200V900H0Z'],
      ['#7B7269', 'M580 480H620L960 900H240Z'],
      ['#DADDE0', 'M592 480H595L420 900H392ZM605 480H608L808 900H780Z'],
    ];
    for (const [color, path] of shapes) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
    return canvas.toDataURL('image/jpeg');
  }, hue);
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: `track-${hue}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Starts on Calendar, and waits for it because the navigator ignores a URL that arrives before it has mounted. */
export async function openDay(page: Page, date: string) {
  await page.getByRole('button', { name: translate('common:actions.search'), exact: true }).waitFor();
  await openUrl(page, `turnout://day/${date}`);
}

// Each function below starts and ends on Day Detail.

export async function addNote(page: Page, text: string, kind: 'note' | 'observation' = 'note') {
  await pressButton(page, translate('records:notes.add'));
  await page.getByRole('radio', { name: translate(`records:notes.kinds.${kind}`) }).click();
  await page.getByRole('textbox', { name: translate('records:notes.text') }).fill(text);
  await pressButton(page, translate('common:actions.save'));
}

export async function addPhotos(page: Page, count = 1) {
  const images = await Promise.all(Array.from({ length: count }, (_, index) => drawImage(page, 205 + index * 85)));
  await addImageFiles(page, images);
}

export async function addImageFiles(page: Page, images: { name: string; mimeType: string; buffer: Buffer }[]) {
  await pressButton(page, translate('records:photos.add'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, translate('records:photos.sources.gallery'));
  await (await fileChooser).setFiles(images);
  await page.getByText(translate('records:photos.added', { count: images.length })).waitFor();
}

export async function addNewTag(page: Page, name: string) {
  await pressButton(page, translate('records:tags.editDay'));
  await pressButton(page, translate('records:tags.new'));
  await page.getByRole('textbox', { name: translate('records:tags.name') }).fill(name);
  await pressButton(page, translate('common:actions.save'));
  await page.getByRole('button', { name }).waitFor();
}
