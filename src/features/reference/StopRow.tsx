import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, StyleSheet, View } from 'react-native';

import type { TripStop } from '../../domain/timetable';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { spacing } from '../../shared/theme/tokens';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { formatStopTime } from './timetable-texts';

/** Points at the default font scale. */
const TIME_COLUMN_WIDTH = 48;

/** Larger times would leave no room for the station's name. */
const MAX_TIME_FONT_SCALE = 1.3;

function useTimeColumnWidth(): number {
  return TIME_COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TIME_FONT_SCALE);
}

type StopRowProps = { stop: TripStop; channels: readonly string[]; isFirst: boolean; isLast: boolean };

export function StopColumnHeadings(): ReactElement {
  const { t } = useTranslation('reference');
  const minWidth = useTimeColumnWidth();
  return (
    <View aria-hidden style={styles.headings}>
      {[t('stop.arrivalColumn'), t('stop.departureColumn')].map((heading) => (
        <Text
          key={heading}
          variant="caption"
          color="secondary"
          align="right"
          maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
          style={{ minWidth }}
        >
          {heading}
        </Text>
      ))}
    </View>
  );
}

export function StopRow({ stop, channels, isFirst, isLast }: StopRowProps): ReactElement {
  const { t } = useTranslation('reference');
  const { colors } = useTheme();
  const isTerminus = isFirst || isLast;
  const arrival = isFirst || stop.arrival === null ? null : formatStopTime(stop.arrival);
  const departure = isLast || stop.departure === null ? null : formatStopTime(stop.departure);
  const channelText = channels.length > 0 ? t('radio.channel', { channel: channels.join(', ') }) : null;
  const label = [
    stop.station,
    arrival && t('stop.arrives', { time: arrival }),
    departure && t('stop.departs', { time: departure }),
    channelText,
  ];
  const lineStyle = { backgroundColor: colors.accent.default };

  return (
    <View accessible role="group" aria-label={label.filter(Boolean).join(', ')} style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.line, !isFirst && lineStyle]} />
        <View style={[styles.marker, { borderColor: colors.accent.default }, isTerminus && lineStyle]} />
        <View style={[styles.line, !isLast && lineStyle]} />
      </View>
      <View style={styles.station}>
        <Text weight={isTerminus ? 'semibold' : 'regular'}>{stop.station}</Text>
        {channelText && (
          <View style={styles.channel}>
            <Icon name="cell_tower" size={14} color="secondary" />
            <Text variant="footnote" color="secondary" style={styles.channelText}>
              {channelText}
            </Text>
          </View>
        )}
      </View>
      <StopTime text={arrival} isProminent={departure === null} />
      <StopTime text={departure} isProminent />
    </View>
  );
}

function StopTime({ text, isProminent }: { text: string | null; isProminent: boolean }): ReactElement {
  const [time, dayOffset] = text?.split(' ') ?? [];
  const minWidth = useTimeColumnWidth();
  return (
    <View style={[styles.time, { minWidth }]}>
      <Text
        isTabular
        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
        color={isProminent ? 'primary' : 'secondary'}
        weight={isProminent ? 'semibold' : 'regular'}
      >
        {time}
      </Text>
      {dayOffset && (
        <Text variant="footnote" color="accent" weight="semibold">
          {dayOffset}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48 },
  track: { alignSelf: 'stretch', alignItems: 'center', width: 22, marginRight: spacing.xs },
  line: { flex: 1, width: 3 },
  marker: { width: 14, height: 14, borderRadius: 7, borderWidth: 3 },
  station: { flex: 1, paddingVertical: spacing.xs },
  channel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  channelText: { flexShrink: 1 },
  time: { alignItems: 'flex-end' },
});
