import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';

import type { Colors } from '../../shared/theme/colors';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { fontWeights } from '../../shared/theme/tokens';
import { getHolidayStyle } from './holiday-style';
import type { DayCategory } from './year-days';

const FONT_SIZE_RATIO = 0.6;
const RING_WIDTH = 1.5;

type DayTileProps = {
  category: DayCategory;
  /** Points. */
  size: number;
  label?: string;
  ring?: 'publicHoliday' | 'today' | null;
  style?: StyleProp<TextStyle>;
};

/** A square in the colour of a day. It is a single native view, since a year shows 365 of them. */
export function DayTile({ category, size, label = '', ring = null, style }: DayTileProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { ...getCategoryStyle(colors, category), ...(ring && getRingStyle(colors, ring, size)) };
  const lineHeight = size - 2 * (colorStyle.borderWidth ?? 0);
  const sizeStyle = { width: size, height: size, lineHeight, fontSize: size * FONT_SIZE_RATIO };
  return (
    <Text allowFontScaling={false} style={[styles.tile, sizeStyle, colorStyle, style]}>
      {label}
    </Text>
  );
}

function getCategoryStyle(colors: Colors, category: DayCategory): TextStyle {
  if (category === 'planned') return { ...getHolidayStyle(colors, 'planned'), color: colors.rotation.holiday.text };
  if (category === 'spare') return { borderWidth: 1, borderColor: colors.text.secondary, color: colors.text.primary };
  const { background, text } = colors.rotation[category];
  return { backgroundColor: background, color: text };
}

/** The round shape tells a ringed day from its neighbours without colour. */
function getRingStyle(colors: Colors, ring: 'publicHoliday' | 'today', size: number): TextStyle {
  const borderColor = ring === 'today' ? colors.text.primary : colors.danger.default;
  return { borderColor, borderWidth: RING_WIDTH, borderStyle: 'solid', borderRadius: size / 2 };
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: 3,
    textAlign: 'center',
    fontWeight: fontWeights.medium,
    letterSpacing: -0.4,
    includeFontPadding: false,
  },
});
