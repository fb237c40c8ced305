import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ForegroundColor, getForegroundColor } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { fontWeights, typography } from '../theme/tokens';

export type TextVariant = keyof typeof typography;

/** Large styles grow less with the system font scale, as the platform's own do. */
const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.2,
  figure: 1.3,
  title: 1.5,
  subtitle: 1.5,
  heading: 2,
  body: 2,
  caption: 2,
  footnote: 2,
};

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: keyof typeof fontWeights;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for times and amounts. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'primary',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: getForegroundColor(colors, color), textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
