import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { RowContainer } from '../../shared/ui/RowContainer';
import { Text } from '../../shared/ui/Text';

export function TextRow({ text }: { text: string }): ReactElement {
  return (
    <RowContainer style={styles.row}>
      <Text variant="caption" color="secondary" style={styles.text}>
        {text}
      </Text>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  text: { flex: 1 },
});
