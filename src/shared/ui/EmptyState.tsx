import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../theme/tokens';
import type { Action } from './action';
import { Button } from './Button';
import { type IconName } from './Icon';
import { IconCircle } from './IconCircle';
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
  return (
    <View style={[styles.container, style]}>
      <IconCircle icon={icon} size="large" variant={variant === 'danger' ? 'danger' : 'accent'} />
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
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  action: { maxWidth: '100%', marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
