import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isEndOnNextDay, type Rotation, type TimedRotation } from '../../domain/rotation';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Text } from '../ui/Text';

const DOT_SIZE = 10;
const LINE_WIDTH = 2;

/** Points from the top of a stop in a column to its dot, which centres the dot on the time. */
const DOT_OFFSET = 8;

export type StopsDirection = 'row' | 'column';

type Stop = { time: string; place: string; isChanged: boolean; isNextDay: boolean };

type ShiftStopsProps = {
  rotation: TimedRotation;
  direction: StopsDirection;
  comparedWith: Rotation | null;
  isActual: boolean;
};

/** The start and the end of a shift, joined by a line. */
export function ShiftStops({ rotation, direction, comparedWith, isActual }: ShiftStopsProps): ReactElement {
  const { colors } = useTheme();
  const start: Stop = {
    time: rotation.startTime,
    place: rotation.startPlace,
    isChanged: comparedWith !== null && comparedWith.startTime !== rotation.startTime,
    isNextDay: false,
  };
  const end: Stop = {
    time: rotation.endTime,
    place: rotation.endPlace,
    isChanged: comparedWith !== null && comparedWith.endTime !== rotation.endTime,
    isNextDay: isEndOnNextDay(rotation),
  };
  const Layout = direction === 'row' ? StopRow : StopColumn;
  return <Layout start={start} end={end} lineColor={isActual ? colors.accent.default : colors.text.secondary} />;
}

type StopsLayoutProps = { start: Stop; end: Stop; lineColor: string };

function StopColumn({ start, end, lineColor }: StopsLayoutProps): ReactElement {
  return (
    <View>
      <View style={styles.columnStop}>
        <View style={styles.columnRail}>
          <View style={[styles.dot, styles.columnDot, { borderColor: lineColor }]} />
          <View style={[styles.columnLine, { backgroundColor: lineColor }]} />
        </View>
        <View style={styles.columnText}>
          <StopTime stop={start} variant="subtitle" />
          <StopPlace stop={start} />
        </View>
      </View>
      <View style={styles.columnStop}>
        <View style={[styles.dot, styles.columnDot, { borderColor: lineColor, backgroundColor: lineColor }]} />
        <View style={styles.columnText}>
          <StopTime stop={end} variant="subtitle" />
          <StopPlace stop={end} />
        </View>
      </View>
    </View>
  );
}

function StopRow({ start, end, lineColor }: StopsLayoutProps): ReactElement {
  return (
    <View style={styles.rowStops}>
      <View style={styles.rowTimes}>
        <StopTime stop={start} variant="figure" />
        <View style={styles.rowRail}>
          <View style={[styles.dot, { borderColor: lineColor }]} />
          <View style={[styles.rowLine, { backgroundColor: lineColor }]} />
          <View style={[styles.dot, { borderColor: lineColor, backgroundColor: lineColor }]} />
        </View>
        <StopTime stop={end} variant="figure" />
      </View>
      <View style={styles.rowPlaces}>
        <View style={styles.fill}>
          <StopPlace stop={start} />
        </View>
        <View style={styles.fill}>
          <StopPlace stop={end} align="right" />
        </View>
      </View>
    </View>
  );
}

function StopTime({ stop, variant }: { stop: Stop; variant: 'subtitle' | 'figure' }): ReactElement {
  return (
    <View style={styles.time}>
      <Text variant={variant} color={stop.isChanged ? 'accent' : 'primary'} isTabular>
        {stop.time}
      </Text>
      {stop.isNextDay && (
        <Text variant="footnote" weight="semibold" color="secondary">
          +1
        </Text>
      )}
    </View>
  );
}

function StopPlace({ stop, align }: { stop: Stop; align?: 'right' }): ReactElement | null {
  return stop.place === '' ? null : (
    <Text variant="caption" color="secondary" align={align}>
      {stop.place}
    </Text>
  );
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill, borderWidth: LINE_WIDTH },
  time: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
  fill: { flex: 1 },
  columnStop: { flexDirection: 'row', gap: spacing.sm },
  columnRail: { alignItems: 'center' },
  columnDot: { marginTop: DOT_OFFSET },
  columnLine: { flexGrow: 1, width: LINE_WIDTH, marginBottom: -DOT_OFFSET },
  columnText: { flex: 1, paddingBottom: spacing.sm },
  rowStops: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  rowTimes: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowRail: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  rowLine: { flex: 1, height: LINE_WIDTH },
  rowPlaces: { flexDirection: 'row', gap: spacing.md },
});
