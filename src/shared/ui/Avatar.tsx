import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitFontSize } from '../theme/fit-font-size';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { getBadgeColors } from './Badge';
import { Text } from './Text';

type AvatarProps = { initials: string; size?: number; variant?: 'accent' | 'solid' };

export function Avatar({ initials, size = 36, variant = 'accent' }: AvatarProps): ReactElement {
  const { background, text } = getBadgeColors(useTheme().colors, variant);
  const fontSize = fitFontSize(initials, size - spacing.xs, size * 0.38);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
      <Text
        weight="bold"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ color: text, fontSize, lineHeight: size }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
