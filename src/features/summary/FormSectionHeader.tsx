import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { Text } from '../../shared/ui/Text';

export function FormSectionHeader({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="caption" color="secondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginTop: spacing.sm },
});
