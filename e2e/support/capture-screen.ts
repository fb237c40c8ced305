import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { findClippedText } from './clipped-text';
import { LANGUAGE } from './phone';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

// The safe-area insets change 50 ms after the viewport, and measured layouts follow over the next frames.
const LAYOUT_DELAY_MS = 250;

// These rules concern a browser's keyboard and document, which a phone does not have.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'document-title', 'aria-hidden-focus'];

type CaptureOptions = {
  /** Texts that end in an ellipsis by design. */
  truncatedTexts?: (string | RegExp)[];
};

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/**
 * Writes `screenshots/<name>.<language>.<scheme>.<width>.png` for both colour schemes and widths. Clipped text and
 * accessibility violations fail the test at its end, so the remaining screens are still captured.
 */
export async function captureScreen(page: Page, name: string, { truncatedTexts = [] }: CaptureOptions = {}) {
  const isTruncatedByDesign = (text: string) =>
    truncatedTexts.some((pattern) => (typeof pattern === 'string' ? text === pattern : pattern.test(text)));

  await page.mouse.move(0, 0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}.${LANGUAGE}.${colorScheme}.${viewport.width}.png` });
      if (viewport !== VIEWPORTS.at(-1)) continue;
      expect.soft(await findAccessibilityViolations(page), `Accessibility of ${name}, ${colorScheme}`).toEqual([]);
    }
    const clippedTexts = (await findClippedText(page)).filter((text) => !isTruncatedByDesign(text));
    expect.soft(clippedTexts, `Clipped text in ${name} at ${viewport.width} pt`).toEqual([]);
  }
}
