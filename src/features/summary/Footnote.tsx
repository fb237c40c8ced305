import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { Text } from '../../shared/ui/Text';

/** An explanation between cards, aligned with the section headers. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="secondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
