import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTagColors } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Icon } from './Icon';

/** `colorName` is a stored `Tag.color`. */
export function TagIcon({ colorName }: { colorName: string }): ReactElement {
  const { background, text } = getTagColors(useTheme().colors, colorName);
  return (
    <View style={[styles.circle, { backgroundColor: background }]}>
      <Icon name="sell-fill" size={18} fill={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
