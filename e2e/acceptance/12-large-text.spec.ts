import type { Locator } from '@playwright/test';

import { createOverride, parseRotation } from '../../test/factories/calendar';
import { getDayCell } from '../support/calendar';
import { findClippedText } from '../support/clipped-text';
import { expect, test } from '../support/fixtures';
import { launchSignedIn } from '../support/phone';

const OVERRIDES = [
  createOverride({ date: '2026-03-04', rotation: parseRotation('13:40-23:00', { code: '482061', restType: 'away' }) }),
  createOverride({ date: '2026-03-10', rotation: parseRotation('22:00-06:00', { code: 'WM480N' }) }),
];

/** The texts that wrap or that extend past their cell. */
function findOverflowingTexts(cells: Locator) {
  return cells.evaluateAll((elements) =>
    elements.flatMap((cell) => {
      const bounds = cell.getBoundingClientRect();
      const overflowingTexts: string[] = [];
      const walker = document.createTreeWalker(cell, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        const range = document.createRange();
        range.selectNodeContents(walker.currentNode);
        const { left, right, top, bottom } = range.getBoundingClientRect();
        const isInside = left >= bounds.left && right <= bounds.right && top >= bounds.top && bottom <= bounds.bottom;
        if (!isInside || range.getClientRects().length > 1) overflowingTexts.push(range.toString());
      }
      return overflowingTexts;
    }),
  );
}

test('the dark theme with the largest text size clips no cell text at 320 and 390 pt', async ({ page }) => {
  await launchSignedIn(page, { overrides: OVERRIDES, settings: { theme: 'dark', textScale: 1.6 } });
  const cells = page.getByRole('button', { name: /^\w+day \d+ \w+ 2026/ });
  await expect(getDayCell(page, '2026-03-10')).toContainText('WM480N');

  for (const viewport of [
    { width: 320, height: 640 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(viewport);
    await expect.poll(async () => (await cells.first().boundingBox())?.width).toBeCloseTo(viewport.width / 7, 0);

    await expect(cells).toHaveCount(42);
    expect(await findOverflowingTexts(cells)).toEqual([]);
    expect(await findClippedText(page)).toEqual([]);
  }
});
