import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import type { Action } from './action';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  variant?: 'default' | 'danger';
  style?: StyleProp<ViewStyle>;
};

/** Centred in the space that its parent leaves. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  variant = 'default',
  style,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const isDanger = variant === 'danger';
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.circle, { backgroundColor: isDanger ? colors.danger.background : colors.accent.subtle }]}>
        <Icon name={icon} size={32} color={isDanger ? 'danger' : 'accent'} />
      </View>
      <View style={styles.texts}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  circle: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  action: { maxWidth: '100%', marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
