import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../shared/ui/Text';

/** The code at the start of a row. Codes of up to five characters form a column. */
export function CodeLabel({ code }: { code: string }): ReactElement {
  return (
    <Text weight="bold" color="accent" isTabular maxFontSizeMultiplier={1.3} style={styles.code}>
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { minWidth: 50, maxWidth: '40%' },
});
