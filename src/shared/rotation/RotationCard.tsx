import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { isEndOnNextDay, isTimedRotation, type Rotation, type TimedRotation } from '../../domain/rotation';
import { formatDuration } from '../i18n/format-number';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { getDayTitle } from './day-texts';
import type { DisplayDay } from './display-day';
import { RotationBadge } from './RotationBadge';

const DOT_SIZE = 10;
/** Points from the top of a stop to its dot, which centres the dot on the time. */
const DOT_OFFSET = 8;

type RotationCardProps = {
  title: string;
  day: DisplayDay;
  /** "actual" is outlined in the accent colour. */
  variant?: 'planned' | 'actual';
  /** Times that differ from this rotation are shown in the accent colour. */
  comparedWith?: Rotation | null;
  durationMinutes?: number | null;
  /** A line after the description, such as the reason for a change. */
  remark?: string;
  style?: StyleProp<ViewStyle>;
};

export function RotationCard({
  title,
  day,
  variant = 'planned',
  comparedWith = null,
  durationMinutes = null,
  remark,
  style,
}: RotationCardProps): ReactElement {
  const { t } = useTranslation();
  const isActual = variant === 'actual';
  const rotation = 'rotation' in day ? day.rotation : null;
  const summary = [
    durationMinutes !== null && formatDuration(durationMinutes),
    day.kind === 'spare' && t('rotation.noTimes'),
    day.kind === 'shift' && day.rotation.restType !== 'none' && t(`rotation.restType.${day.rotation.restType}`),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card role="group" aria-label={title} variant={isActual ? 'outlined' : 'default'} style={[styles.card, style]}>
      <View style={styles.header}>
        <Text variant="caption" weight="semibold" color={isActual ? 'accent' : 'secondary'}>
          {title}
        </Text>
        <RotationBadge day={day} />
      </View>
      {rotation && isTimedRotation(rotation) ? (
        <ShiftStops rotation={rotation} comparedWith={comparedWith} isActual={isActual} />
      ) : (
        <Text variant="subtitle">{getDayTitle(day)}</Text>
      )}
      <View>
        {rotation?.description ? <Text variant="caption">{rotation.description}</Text> : null}
        {remark ? <Text variant="caption">{remark}</Text> : null}
        {summary ? (
          <Text variant="caption" color="secondary">
            {summary}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

type ShiftStopsProps = { rotation: TimedRotation; comparedWith: Rotation | null; isActual: boolean };

function ShiftStops({ rotation, comparedWith, isActual }: ShiftStopsProps): ReactElement {
  const { colors } = useTheme();
  const lineColor = isActual ? colors.accent.default : colors.text.secondary;
  const { startTime, endTime, startPlace, endPlace } = rotation;
  return (
    <View>
      <View style={styles.stop}>
        <View style={styles.rail}>
          <View style={[styles.dot, { borderColor: lineColor }]} />
          <View style={[styles.line, { backgroundColor: lineColor }]} />
        </View>
        <StopText
          time={startTime}
          place={startPlace}
          isChanged={comparedWith !== null && comparedWith.startTime !== startTime}
        />
      </View>
      <View style={styles.stop}>
        <View style={[styles.dot, { borderColor: lineColor, backgroundColor: lineColor }]} />
        <StopText
          time={endTime}
          place={endPlace}
          isChanged={comparedWith !== null && comparedWith.endTime !== endTime}
          isNextDay={isEndOnNextDay(rotation)}
        />
      </View>
    </View>
  );
}

type StopTextProps = { time: string; place: string; isChanged: boolean; isNextDay?: boolean };

function StopText({ time, place, isChanged, isNextDay = false }: StopTextProps): ReactElement {
  return (
    <View style={styles.stopText}>
      <View style={styles.time}>
        <Text variant="subtitle" color={isChanged ? 'accent' : 'primary'} isTabular>
          {time}
        </Text>
        {isNextDay && (
          <Text variant="footnote" weight="semibold" color="secondary">
            +1
          </Text>
        )}
      </View>
      {place ? (
        <Text variant="caption" color="secondary">
          {place}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  stop: { flexDirection: 'row', gap: spacing.sm },
  rail: { alignItems: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginTop: DOT_OFFSET, borderRadius: radius.pill, borderWidth: 2 },
  line: { flexGrow: 1, width: 2, marginBottom: -DOT_OFFSET },
  stopText: { flex: 1, paddingBottom: spacing.sm },
  time: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
});
