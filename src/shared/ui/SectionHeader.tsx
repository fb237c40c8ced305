import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../theme/tokens';
import type { Action } from './action';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SectionHeaderProps = {
  title: string;
  action?: Action;
  /** "list" adds the vertical spacing that a Screen's gap gives otherwise, for use in a virtualised list. */
  variant?: 'default' | 'list';
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({ title, action, variant = 'default', style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles[variant], style]}>
      <Text role="heading" variant="caption" weight="semibold" color="secondary" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="caption" weight="semibold" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xs },
  default: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  list: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  title: { flex: 1 },
  // The touch target extends past the header without making it taller.
  action: { maxWidth: '60%', alignItems: 'flex-end', justifyContent: 'center', marginVertical: -spacing.md },
});
