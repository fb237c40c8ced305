import { ShiftStops, type StopsDirection } from './ShiftStops';
import { joinDetails } from '../i18n/join-details';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { isTimedRotation, type Rotation } from '../../domain/rotation';
import { formatDuration } from '../i18n/format-number';
import { spacing } from '../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { getDayTitle } from './day-texts';
import type { DisplayDay } from './display-day';
import { RotationBadge } from './RotationBadge';

type RotationCardProps = {
  title: string;
  day: DisplayDay;
  /** "actual" is outlined in the accent colour. */
  variant?: 'planned' | 'actual';
  /** "row" suits a card of the screen's width, and "column" one of a pair. */
  direction?: StopsDirection;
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
  direction = 'column',
  comparedWith = null,
  durationMinutes = null,
  remark,
  style,
}: RotationCardProps): ReactElement {
  const { t } = useTranslation();
  const isActual = variant === 'actual';
  const rotation = 'rotation' in day ? day.rotation : null;
  const summary = joinDetails([
    durationMinutes !== null && formatDuration(durationMinutes),
    day.kind === 'spare' && t('rotation.noTimes'),
    day.kind === 'shift' && day.rotation.restType !== 'none' && t(`rotation.restType.${day.rotation.restType}`),
  ]);

  return (
    <Card role="group" aria-label={title} variant={isActual ? 'outlined' : 'default'} style={[styles.card, style]}>
      <View style={styles.header}>
        <Text variant="caption" weight="semibold" color={isActual ? 'accent' : 'secondary'}>
          {title}
        </Text>
        <RotationBadge day={day} />
      </View>
      {rotation && isTimedRotation(rotation) ? (
        <ShiftStops rotation={rotation} direction={direction} comparedWith={comparedWith} isActual={isActual} />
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

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
