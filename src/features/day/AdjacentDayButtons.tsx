import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays, type IsoDate } from '../../domain/dates';
import { formatDate } from '../../shared/i18n/format-date';
import { RotationBadge } from '../../shared/rotation/RotationBadge';
import { spacing } from '../../shared/theme/tokens';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import { useResolvedDay } from '../../state/calendar-hooks';

type AdjacentDayButtonsProps = { date: IsoDate; onSelect: (date: IsoDate) => void };

export function AdjacentDayButtons({ date, onSelect }: AdjacentDayButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <AdjacentDayButton direction="previous" date={addDays(date, -1)} onSelect={onSelect} />
      <AdjacentDayButton direction="next" date={addDays(date, 1)} onSelect={onSelect} />
    </View>
  );
}

type AdjacentDayButtonProps = AdjacentDayButtonsProps & { direction: 'previous' | 'next' };

function AdjacentDayButton({ direction, date, onSelect }: AdjacentDayButtonProps): ReactElement {
  const { t } = useTranslation('day');
  const { actual } = useResolvedDay(date);
  const isNext = direction === 'next';
  return (
    <Touchable
      aria-label={t(`${direction}Day`, { date: formatDate(date) })}
      onPress={() => onSelect(date)}
      style={[styles.button, isNext && styles.reversed]}
    >
      <Icon name={isNext ? 'chevron_right' : 'chevron_left'} size={20} color="accent" />
      <Text variant="caption" weight="semibold" color="accent" maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'weekday')}
      </Text>
      <RotationBadge day={actual} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets take the place of the footer's padding.
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginHorizontal: -spacing.xs,
    marginVertical: -spacing.sm,
  },
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reversed: { flexDirection: 'row-reverse' },
  badge: { flexShrink: 1, marginHorizontal: spacing.xs },
});
