import type { TextStyle } from 'react-native';

/** Points. `lg` is the screen margin. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { cell: 7, control: 12, card: 14, sheet: 16, pill: 999 } as const;

/** Points. */
export const MIN_TOUCH_SIZE = 44;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const typography = {
  display: { fontSize: 48, lineHeight: 56, fontWeight: '700' },
  figure: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  subtitle: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;
