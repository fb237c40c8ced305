import type { Page } from '@playwright/test';

/** The visible texts that an ellipsis, an ancestor's `overflow` or the screen's edge cuts off. */
export function findClippedText(page: Page) {
  return page.evaluate(() => {
    const AXES = [
      { start: 'left', end: 'right', overflow: 'overflowX', toleranceEm: 0 },
      { start: 'top', end: 'bottom', overflow: 'overflowY', toleranceEm: 0.2 }, // A font's box exceeds its glyphs.
    ] as const;

    function isClippedOnAxis(parent: HTMLElement, textBounds: DOMRect, axis: (typeof AXES)[number]) {
      const tolerance = 1 + axis.toleranceEm * parseFloat(getComputedStyle(parent).fontSize);
      for (let element: HTMLElement | null = parent; element; element = element.parentElement) {
        const overflow = getComputedStyle(element)[axis.overflow];
        if (overflow === 'auto' || overflow === 'scroll') return false;
        if (overflow === 'visible') continue;
        const bounds = element.getBoundingClientRect();
        if (textBounds[axis.start] >= bounds[axis.end] || textBounds[axis.end] <= bounds[axis.start]) return false;
        const excess = Math.max(bounds[axis.start] - textBounds[axis.start], textBounds[axis.end] - bounds[axis.end]);
        if (excess > tolerance) return true;
      }
      return false;
    }

    /** Excludes spaces, because the one at which a line wraps hangs outside its box. */
    function measureWords(node: Node, text: string) {
      const wordBounds = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getBoundingClientRect();
      });
      if (wordBounds.length === 0) return new DOMRect();
      const left = Math.min(...wordBounds.map((bounds) => bounds.left));
      const top = Math.min(...wordBounds.map((bounds) => bounds.top));
      const right = Math.max(...wordBounds.map((bounds) => bounds.right));
      const bottom = Math.max(...wordBounds.map((bounds) => bounds.bottom));
      return new DOMRect(left, top, right - left, bottom - top);
    }

    const clippedTexts = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const parent = walker.currentNode.parentElement;
      if (!parent?.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
      const text = walker.currentNode.textContent ?? '';
      const bounds = measureWords(walker.currentNode, text);
      const isOnScreen = bounds.width > 0 && bounds.right > 0 && bounds.left < window.innerWidth;
      if (isOnScreen && AXES.some((axis) => isClippedOnAxis(parent, bounds, axis))) clippedTexts.add(text);
    }
    return [...clippedTexts];
  });
}
