import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  Text,
  type TextStyle,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { fitFontSize } from '../theme/fit-font-size';
import { useTheme } from '../theme/ThemeProvider';
import { fontWeights, radius, spacing } from '../theme/tokens';
import { getDayColors } from './day-colors';
import type { DayIndicators } from './day-indicators';
import { getDayCode, hasOwnSpareCode } from './day-texts';
import { DayIndicatorIcons } from './DayIndicatorIcons';
import type { DisplayDay } from './display-day';

/** Points at text scale 1. */
const FONT_SIZES = { regular: { code: 14, detail: 12 }, compact: { code: 12, detail: 11 } };
/** Points. A code that would need less, one of ten or more characters, wraps instead. */
const MIN_FONT_SIZE = 5;
/** Points. An absence shows its code when its label would need less. */
const MIN_LABEL_FONT_SIZE = 10;
const LINE_HEIGHT_RATIO = 1.25;
const HORIZONTAL_INSET = 2;
const INDICATOR_SIZE = 11;

type RotationBlockProps = {
  day: DisplayDay;
  /** Points. The text is fitted to it. */
  width: number;
  /** The calendar text size setting, from 0.8 to 1.6. */
  textScale?: number;
  indicators?: DayIndicators;
  /** "adjacent" is a day of another month, and "compact" a cell of the schedule preview. */
  variant?: 'default' | 'adjacent' | 'compact';
  style?: StyleProp<ViewStyle>;
};

/** Grows to the height of its parent. The enclosing control carries the accessible name. */
export const RotationBlock = memo(function RotationBlock({
  day,
  width,
  textScale = 1,
  indicators,
  variant = 'default',
  style,
}: RotationBlockProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scale = textScale * useWindowDimensions().fontScale;
  const { background, text, border } =
    variant === 'adjacent'
      ? { background: 'transparent', text: colors.text.secondary, border: null }
      : getDayColors(colors, day);
  const sizes = FONT_SIZES[variant === 'compact' ? 'compact' : 'regular'];
  const textWidth = width - 2 * HORIZONTAL_INSET;
  // A short word such as "Rest" grows no larger than the times beside it.
  const detailSize = fitFontSize('00:00', textWidth, sizes.detail * scale);

  function getTextStyle(content: string, preferredSize: number): TextStyle {
    const fontSize = Math.max(MIN_FONT_SIZE, fitFontSize(content, textWidth, preferredSize));
    return { color: text, fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) };
  }

  const hasOwnCode = day.kind === 'shift' || (day.kind === 'spare' && hasOwnSpareCode(day.rotation));
  const code = hasOwnCode ? getDayCode(day) : null;
  const detail = day.kind === 'spare' ? t('rotation.spare') : getDetail(day, textWidth);
  const isTopAligned = hasOwnCode && variant !== 'compact';

  return (
    <View
      style={[
        styles.block,
        isTopAligned && styles.topAligned,
        { width, backgroundColor: background, borderColor: border ?? 'transparent' },
        style,
      ]}
    >
      {code ? (
        <Text allowFontScaling={false} style={[styles.text, styles.code, getTextStyle(code, sizes.code * scale)]}>
          {code}
        </Text>
      ) : null}
      {detail ? (
        <Text allowFontScaling={false} style={[styles.text, getTextStyle(detail, detailSize)]}>
          {detail}
        </Text>
      ) : null}
      {indicators && <DayIndicatorIcons indicators={indicators} size={INDICATOR_SIZE} fill={text} />}
    </View>
  );
});

function getDetail(day: DisplayDay, textWidth: number): string | null {
  if (day.kind === 'shift') return day.rotation.startTime;
  if (day.kind === 'unscheduled') return null;
  if (day.kind !== 'absence') return getDayCode(day);
  const { label, code } = day.absence;
  return label && fitFontSize(label, textWidth, MIN_LABEL_FONT_SIZE) === MIN_LABEL_FONT_SIZE ? label : code;
}

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.cell,
    borderWidth: 1,
  },
  topAligned: { justifyContent: 'flex-start' },
  text: {
    textAlign: 'center',
    fontWeight: fontWeights.medium,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
  code: { fontWeight: fontWeights.bold },
});
