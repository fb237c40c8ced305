import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { useSurfaceColors } from '../ui/surface';
import { Text } from '../ui/Text';
import { getDayColors } from './day-colors';
import { getDayCode } from './day-texts';
import type { DisplayDay } from './display-day';

type RotationBadgeProps = { day: DisplayDay; style?: StyleProp<ViewStyle> };

export function RotationBadge({ day, style }: RotationBadgeProps): ReactElement {
  // Subscribes to language changes, which getDayCode follows.
  useTranslation();
  const { text, border, ...dayColors } = getDayColors(useTheme().colors, day);
  const { raised } = useSurfaceColors();
  // The grey of a rest day would vanish on a grey card.
  const background = day.kind === 'rest' ? raised : dayColors.background;
  return (
    <View style={[styles.badge, { backgroundColor: background, borderColor: border ?? background }, style]}>
      <Text
        variant="caption"
        weight="bold"
        align="center"
        isTabular
        maxFontSizeMultiplier={1.3}
        style={{ color: text }}
      >
        {getDayCode(day)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 46,
    maxWidth: 112,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.cell,
    borderWidth: 1,
  },
});
