import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorPair, Colors } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Text } from './Text';

export type BadgeVariant = 'accent' | 'solid' | 'neutral' | 'warning' | 'danger';

type BadgeProps = {
  label: string;
  variant?: BadgeVariant;
  /** Replaces the variant's colours, e.g. with those of a tag. */
  colors?: ColorPair;
  style?: StyleProp<ViewStyle>;
};

export function getBadgeColors(colors: Colors, variant: BadgeVariant): ColorPair {
  return {
    accent: { background: colors.accent.subtle, text: colors.accent.default },
    solid: { background: colors.accent.default, text: colors.accent.foreground },
    neutral: { background: colors.background.field, text: colors.text.secondary },
    warning: colors.warning,
    danger: colors.danger,
  }[variant];
}

export function Badge({ label, variant = 'accent', colors, style }: BadgeProps): ReactElement {
  const theme = useTheme();
  const { background, text } = colors ?? getBadgeColors(theme.colors, variant);
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      <Text variant="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.4} style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.sheet },
});
