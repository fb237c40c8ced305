import i18next from 'i18next';
import { type ComponentType, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import type { CalendarInputs, ResolvedDay } from '../../domain/resolved-day';
import { getDateAt } from '../../domain/time-zone';
import { findCurrentOrNextShift, resolveCurrentDay } from '../../domain/work-days';
import { formatRelativeDate } from '../../shared/i18n/format-date';
import { formatPlaces, getDayCode, getDayTitle } from '../../shared/rotation/day-texts';
import { RotationBadge } from '../../shared/rotation/RotationBadge';
import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useNow } from '../../state/clock-hooks';

/** Keeps the card from taking the grid's space under a large system font. */
const MAX_FONT_SCALE = 1.3;

export type TodayCardAccessory = ComponentType<{ date: IsoDate }>;

type TodayCardProps = { Accessory?: TodayCardAccessory; onSelectDate: (date: IsoDate) => void };

/** Today's service, or last night's shift while it runs. */
export const TodayCard = memo(function TodayCard({ Accessory, onSelectDate }: TodayCardProps): ReactElement {
  const { t } = useTranslation('calendar');
  const inputs = useCalendarInputs();
  const now = useNow();
  const today = getDateAt(now, inputs.timeZone);
  const day = resolveCurrentDay(inputs, now);
  const { date, actual } = day;
  const isOnDuty = actual.kind === 'shift' && actual.startAt <= now && now < actual.endAt;
  const subtitle = getSubtitle(inputs, day, now);

  return (
    <Card testID="today-card" onPress={() => onSelectDate(date)} style={styles.card}>
      <RotationBadge day={actual} />
      <View style={styles.labels}>
        <View style={styles.title}>
          <Text weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {isOnDuty ? t('todayCard.now') : formatRelativeDate(date, today)}
            {actual.kind === 'shift' ? ' ' : ' · '}
          </Text>
          <Text weight="semibold" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {getDayTitle(actual)}
          </Text>
        </View>
        {subtitle ? (
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {Accessory && <Accessory date={date} />}
    </Card>
  );
});

/** The places of a shift that has not ended, and otherwise the next shift. */
function getSubtitle(inputs: CalendarInputs, { actual }: ResolvedDay, now: number): string {
  if (actual.kind === 'shift' && now < actual.endAt) return formatPlaces(actual.rotation);
  const nextShift = findCurrentOrNextShift(inputs, now);
  if (nextShift === null) return '';
  return i18next.t('calendar:todayCard.next', {
    date: formatRelativeDate(nextShift.date, getDateAt(now, inputs.timeZone)),
    code: getDayCode(nextShift),
    time: nextShift.rotation.startTime,
  });
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  labels: { flex: 1 },
  // The times move to a second line as a whole.
  title: { flexDirection: 'row', flexWrap: 'wrap' },
});
