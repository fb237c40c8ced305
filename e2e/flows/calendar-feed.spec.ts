import type { Page } from '@playwright/test';
import ICAL from 'ical.js';

import { getDateAt, toInstant } from '../../src/domain/time-zone';
import { createOverride, TIME_ZONE } from '../../test/factories/calendar';
import { setTimeField } from '../support/calendar';
import { openMoreRow } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { launchSignedIn, openUrl } from '../support/phone';

// The server takes the feed's dates from its own clock, so the phone's clock has to be the real one.
const now = new Date();
const today = getDateAt(now.getTime(), TIME_ZONE);

async function createFeed(page: Page) {
  await launchSignedIn(page, { now: now.toISOString(), overrides: [createOverride({ date: today })] });
  await openMoreRow(page, 'Sharing');
  await page.getByRole('button', { name: 'Create link' }).click();
  await expect(page.getByText(/^Your days were last sent/)).toBeVisible();
  return page.getByText(/\/feeds\/.+\.ics$/).innerText();
}

async function fetchEndInstants(url: string) {
  const response = await fetch(url);
  return ICAL.Component.fromString(await response.text())
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component).endDate.toJSDate().getTime());
}

test('the feed follows a recorded change', async ({ page }) => {
  const url = await createFeed(page);
  await openUrl(page, `turnout://day/${today}`);
  await page.getByRole('button', { name: 'Edit change' }).click();

  await setTimeField(page, 'End', '19:47');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => fetchEndInstants(url)).toContain(toInstant(today, '19:47', TIME_ZONE));
});

test('an address that was turned off gives 404', async ({ page }) => {
  const url = await createFeed(page);

  await page.getByRole('button', { name: 'Turn off' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Turn off' }).click();

  await expect(page.getByRole('button', { name: 'Create link' })).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
