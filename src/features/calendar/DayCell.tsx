import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { getWeekday, type IsoDate } from '../../domain/dates';
import { RotationBlock } from '../../shared/rotation/RotationBlock';
import type { ColorPair, Colors } from '../../shared/theme/colors';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { fontWeights, radius } from '../../shared/theme/tokens';
import { Icon } from '../../shared/ui/Icon';
import type { CalendarDay } from './calendar-day';
import { DAY_HINT_ICONS } from './day-hints';

const SATURDAY = 6;
const NUMBER_FONT_SIZE = 12;
/** The day number shares its line with the hints, so it grows less than the block's text. */
const MAX_NUMBER_SCALE = 1.25;
const NUMBER_CIRCLE_RATIO = 1.6;
const HINT_SIZE = 11;
const BLOCK_MARGIN = 2;
/** Points. A tall window keeps a line free for indicators, so its rows are equal. A short one fits more weeks. */
const MIN_BLOCK_HEIGHTS = { tall: 54, short: 42 };
const MIN_TALL_WINDOW_HEIGHT = 800;
const CONFLICT_BAR_HEIGHT = 3;

type DayCellProps = { day: CalendarDay; width: number; textScale: number; isAdjacent: boolean };

/** The contents of a grid cell. The enclosing button carries the accessible name. */
export const DayCell = memo(function DayCell({ day, width, textScale, isAdjacent }: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const fontSize = NUMBER_FONT_SIZE * Math.min(textScale * fontScale, MAX_NUMBER_SCALE);
  const circleSize = Math.round(fontSize * NUMBER_CIRCLE_RATIO);
  const { background, text } = getNumberColors(colors, day, isAdjacent);
  const isEmphasized = day.isToday || day.publicHolidayName !== null;

  return (
    <>
      <View style={styles.header}>
        <View style={[styles.circle, { minWidth: circleSize, height: circleSize, backgroundColor: background }]}>
          <Text
            allowFontScaling={false}
            style={[styles.number, isEmphasized && styles.bold, { fontSize, color: text }]}
          >
            {getDayOfMonth(day.date)}
          </Text>
        </View>
        {day.publicHolidayName !== null && <Icon name="flag" size={HINT_SIZE} color="danger" />}
        {day.hints.map((hint) => (
          <Icon key={hint} {...DAY_HINT_ICONS[hint]} size={HINT_SIZE} />
        ))}
      </View>
      <RotationBlock
        day={day.actual}
        width={width - 2 * BLOCK_MARGIN}
        textScale={textScale}
        indicators={day.indicators}
        variant={isAdjacent ? 'adjacent' : 'default'}
        style={[
          styles.block,
          { minHeight: MIN_BLOCK_HEIGHTS[windowHeight < MIN_TALL_WINDOW_HEIGHT ? 'short' : 'tall'] },
        ]}
      />
      {day.hasConflict && (
        <View testID="conflict-bar" style={[styles.conflictBar, { backgroundColor: colors.danger.default }]} />
      )}
    </>
  );
});

function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(-2));
}

function getNumberColors(colors: Colors, day: CalendarDay, isAdjacent: boolean): ColorPair {
  if (day.isToday) return { background: colors.accent.default, text: colors.accent.foreground };
  if (day.publicHolidayName !== null) return { background: 'transparent', text: colors.danger.text };
  const isMuted = isAdjacent || getWeekday(day.date) >= SATURDAY;
  return { background: 'transparent', text: isMuted ? colors.text.secondary : colors.text.primary };
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', marginVertical: 2 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  number: { fontWeight: fontWeights.medium, fontVariant: ['tabular-nums'], includeFontPadding: false },
  bold: { fontWeight: fontWeights.bold },
  block: { marginHorizontal: BLOCK_MARGIN, marginBottom: 2 * CONFLICT_BAR_HEIGHT },
  conflictBar: { position: 'absolute', left: 0, right: 0, bottom: 1, height: CONFLICT_BAR_HEIGHT },
});
