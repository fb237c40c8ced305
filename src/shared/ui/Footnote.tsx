import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './Text';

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
