import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { Text } from '../../shared/ui/Text';

export const SWATCH_SIZE = 14;

/** Hidden from screen readers, which get each day in words. */
export function Legend({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View aria-hidden style={[styles.legend, style]}>
      {children}
    </View>
  );
}

/** `children` is the swatch. */
export function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.item}>
      {children}
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
