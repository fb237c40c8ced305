import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import type { Action } from './action';
import { getBadgeColors } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = { info: 'info', warning: 'warning', danger: 'warning-fill' } as const;

type BannerProps = {
  variant?: keyof typeof DEFAULT_ICONS;
  /** The bold opening words. `message` continues on the same line. */
  title?: string;
  message?: string;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
};

export function Banner({ variant = 'warning', title, message, icon, action, style }: BannerProps): ReactElement {
  const { background, text } = getBadgeColors(useTheme().colors, variant === 'info' ? 'accent' : variant);
  const textStyle = [styles.text, { color: text }];
  return (
    <View
      role={variant === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background }, style]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[variant]} size={20} fill={text} />
      <View style={styles.content}>
        <Text style={[textStyle, styles.message]}>
          {title ? (
            <Text weight="bold" style={textStyle}>
              {title}
            </Text>
          ) : null}
          {title && message ? ' ' : null}
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text weight="bold" style={[textStyle, styles.actionLabel]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  // An action that does not fit beside the message moves under it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { fontSize: 14 },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  action: { maxWidth: '100%', justifyContent: 'center', marginVertical: -spacing.md },
  actionLabel: { paddingVertical: spacing.md },
});
