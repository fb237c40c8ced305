/** Upper estimates, in em, of the glyph widths of the bold system fonts. The first matching pattern applies. */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[\s.,:'ijlíI]/, 0.36],
  [/[frt/-]/, 0.48],
  [/[mwMW]/, 1.05],
  [/[0-9a-zà-ÿ]/, 0.68],
];
const DEFAULT_GLYPH_WIDTH = 0.8;

function getGlyphWidth(character: string): number {
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_GLYPH_WIDTH;
}

/** The smaller of `preferredSize` and the size at which `text` fits `width` on one line, without a layout pass. */
export function fitFontSize(text: string, width: number, preferredSize: number): number {
  const emWidth = [...text].reduce((sum, character) => sum + getGlyphWidth(character), 0);
  return emWidth === 0 ? preferredSize : Math.min(preferredSize, Math.max(1, width / emWidth));
}
