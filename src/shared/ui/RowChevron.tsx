import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Icon } from './Icon';

/** The last child of a row that opens a screen or a sheet. */
export function RowChevron(): ReactElement {
  return (
    <View style={styles.chevron}>
      <Icon name="chevron_right" size={20} color="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  chevron: { marginHorizontal: -spacing.xs },
});
