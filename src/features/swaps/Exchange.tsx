import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { formatDate } from '../../shared/i18n/format-date';
import { formatPlaces, getDayTitle } from '../../shared/rotation/day-texts';
import type { DisplayDay } from '../../shared/rotation/display-day';
import { RotationBadge } from '../../shared/rotation/RotationBadge';
import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';

/** In a narrower window the arrow would make the times wrap. */
const MIN_WINDOW_WIDTH_FOR_ARROW = 360;
/** Above this system font scale the times do not fit in half of a card, so the sides stack. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

type ExchangeProps = {
  date: IsoDate;
  givenDay: DisplayDay;
  /** Null while the colleague's rotation is unknown. */
  receivedDay: DisplayDay | null;
  /** Replace "You give" and "You get". */
  labels?: { given: string; received: string };
};

export function Exchange({ date, givenDay, receivedDay, labels }: ExchangeProps): ReactElement {
  const { t } = useTranslation('swaps');
  const { width, fontScale } = useWindowDimensions();
  const isStacked = fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const hasArrow = !isStacked && width / fontScale >= MIN_WINDOW_WIDTH_FOR_ARROW;
  const sideStyle = isStacked ? null : styles.half;
  return (
    <View style={[styles.exchange, !isStacked && styles.sideBySide]}>
      <ExchangeSide label={labels?.given ?? t('exchange.give')} date={date} day={givenDay} style={sideStyle} />
      <View style={styles.arrow}>{hasArrow && <Icon name="swap_horiz" size={20} color="secondary" />}</View>
      <ExchangeSide label={labels?.received ?? t('exchange.get')} date={date} day={receivedDay} style={sideStyle} />
    </View>
  );
}

type ExchangeSideProps = { label: string; date: IsoDate; day: DisplayDay | null; style: StyleProp<ViewStyle> };

function ExchangeSide({ label, date, day, style }: ExchangeSideProps): ReactElement {
  const { t } = useTranslation('swaps');
  const places = day !== null && 'rotation' in day ? formatPlaces(day.rotation) : '';
  return (
    <Card role="group" aria-label={label} style={[styles.side, style]}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <View style={styles.heading}>
        {day !== null && <RotationBadge day={day} />}
        <Text variant="caption" weight="semibold">
          {formatDate(date)}
        </Text>
      </View>
      <View>
        <Text isTabular color={day === null ? 'secondary' : 'primary'}>
          {day === null ? t('exchange.unknown') : getDayTitle(day)}
        </Text>
        {places !== '' && (
          <Text variant="caption" color="secondary">
            {places}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: 2 },
  sideBySide: { flexDirection: 'row' },
  arrow: { justifyContent: 'center' },
  half: { flex: 1 },
  side: { gap: spacing.xs, padding: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: 24,
    columnGap: 6,
    rowGap: 2,
  },
});
