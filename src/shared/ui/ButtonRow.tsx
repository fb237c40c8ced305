import { Children, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { spacing } from '../theme/tokens';

/** Points, at a system font scale of 1. */
const MIN_BUTTON_WIDTH = 120;

type ButtonRowProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Buttons of equal width, side by side. They stack when the system font scale leaves their labels no room. */
export function ButtonRow({ children, style }: ButtonRowProps): ReactElement {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) => button && <View style={[styles.cell, { flexBasis }]}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
