import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorPair } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { useSurfaceColors } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel,
  style,
}: ButtonProps): ReactElement {
  const { background, text } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={ariaLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, size === 'regular' && styles.regular, { backgroundColor: background }, style]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={text} /> : icon && <Icon name={icon} size={20} fill={text} />}
      <Text
        weight="semibold"
        align="center"
        style={[styles.label, size === 'regular' && styles.regularLabel, { color: text }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function useButtonColors(variant: ButtonVariant): ColorPair {
  const { colors } = useTheme();
  const { raised } = useSurfaceColors();
  return {
    primary: { background: colors.accent.default, text: colors.accent.foreground },
    secondary: { background: raised, text: colors.text.primary },
    danger: colors.danger,
    text: { background: 'transparent', text: colors.accent.default },
  }[variant];
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  regular: { minHeight: 48 },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 16 },
});
