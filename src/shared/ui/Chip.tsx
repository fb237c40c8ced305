import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorPair } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { useSurfaceColors } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Makes the chip a choice. Without it the chip is an action. */
  isSelected?: boolean;
  /** The role of a choice: one of several, or any number of them. */
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces the theme's colours, e.g. with those of a tag. */
  colors?: ColorPair;
  isDisabled?: boolean;
  'aria-label'?: string;
};

export function Chip({
  label,
  onPress,
  isSelected,
  role = 'radio',
  icon,
  trailingIcon,
  colors,
  isDisabled,
  'aria-label': ariaLabel,
}: ChipProps): ReactElement {
  const themeColors = useChipColors(isSelected);
  const { background, text } = colors ?? themeColors;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      aria-label={ariaLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={16} fill={text} />}
        <Text variant="caption" weight="semibold" style={[styles.label, { color: text }]}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} fill={text} />}
      </View>
    </Touchable>
  );
}

function useChipColors(isSelected: boolean | undefined): ColorPair {
  const { accent, text } = useTheme().colors;
  const { raised } = useSurfaceColors();
  if (isSelected === undefined) return { background: accent.subtle, text: accent.default };
  return isSelected
    ? { background: accent.default, text: accent.foreground }
    : { background: raised, text: text.secondary };
}

type ChipRowProps = { children: ReactNode; variant?: 'wrap' | 'scroll'; style?: StyleProp<ViewStyle> };

/** A scrolling row extends through the screen margin on both sides. */
export function ChipRow({ children, variant = 'wrap', style }: ChipRowProps): ReactElement {
  if (variant === 'wrap') return <View style={[styles.wrappingRow, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollingRow, style]}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
