import { type ColorPair, type Colors, darkColors, getTagColors, lightColors } from '../../../src/shared/theme/colors';

/** Relative luminance of "#RRGGBB", as WCAG 2 defines it. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast({ background, text }: ColorPair) {
  const luminances = [getLuminance(background), getLuminance(text)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs(colors: Colors): ColorPair[] {
  const texts = [colors.text.primary, colors.text.secondary, colors.accent.default, colors.danger.default];
  return [
    ...Object.values(colors.background).flatMap((background) => texts.map((text) => ({ background, text }))),
    ...Object.values(colors.rotation),
    ...Object.values(colors.tag),
    colors.danger,
    colors.warning,
    colors.inverse,
    { background: colors.accent.default, text: colors.accent.foreground },
    { background: colors.accent.subtle, text: colors.accent.default },
    { background: colors.border, text: colors.text.secondary },
    { background: colors.control.selected, text: colors.text.primary },
  ];
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all text in the %s theme has a contrast of at least 4.5:1', (_name, colors) => {
  expect(listColorPairs(colors).filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
});

test('a tag with an unknown colour name is grey', () => {
  expect(getTagColors(lightColors, 'magenta')).toBe(lightColors.tag.grey);
});
