import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { DAYS_PER_WEEK, listWeekdays, type WeekStart } from '../../domain/dates';
import { formatWeekday } from '../../shared/i18n/format-date';
import { describeService } from '../../shared/rotation/day-texts';
import { RotationBlock } from '../../shared/rotation/RotationBlock';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { radius, spacing } from '../../shared/theme/tokens';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import type { RotationWeek } from './rotation-weeks';

const CELL_GAP = 2;
const WEEK_NUMBER_WIDTH = 26;
const ROW_BORDER_WIDTH = 2;
const ROW_PADDING = 3;
const CARD_PADDING = spacing.xs;

function useCellWidth(): number {
  const sideWidth = spacing.lg + CARD_PADDING + ROW_BORDER_WIDTH + ROW_PADDING;
  return (useSafeAreaFrame().width - 2 * sideWidth - WEEK_NUMBER_WIDTH) / DAYS_PER_WEEK - CELL_GAP;
}

type WeekRowProps = {
  week: RotationWeek;
  weekStartsOn: WeekStart;
  isSelected: boolean;
  onSelect: (weekIndex: number) => void;
};

export const WeekRow = memo(function WeekRow({ week, weekStartsOn, isSelected, onSelect }: WeekRowProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { colors } = useTheme();
  const cellWidth = useCellWidth();
  const weekNumber = week.weekIndex + 1;
  const weekdayNames = listWeekdays(weekStartsOn).map((weekday) => formatWeekday(weekday, 'long'));
  const dayDescriptions = week.days.map((day, index) => `${weekdayNames[index]}: ${describeService(day)}`);

  return (
    <View style={[styles.card, { backgroundColor: colors.background.card }]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={[t('week', { week: weekNumber }), ...dayDescriptions].join('. ')}
        onPress={() => onSelect(week.weekIndex)}
        style={[
          styles.row,
          styles.week,
          isSelected && { borderColor: colors.accent.default, backgroundColor: colors.accent.subtle },
        ]}
      >
        <Text
          variant={weekNumber < 100 ? 'body' : 'footnote'}
          weight="semibold"
          color={isSelected ? 'accent' : 'primary'}
          align="center"
          isTabular
          allowFontScaling={false}
          style={styles.weekNumber}
        >
          {weekNumber}
        </Text>
        {week.days.map((day, index) => (
          <RotationBlock key={index} variant="compact" day={day} width={cellWidth} />
        ))}
      </Touchable>
    </View>
  );
});

/** The top of the card. Each WeekRow names its own weekdays for screen readers. */
export function WeekdayHeader({ weekStartsOn }: { weekStartsOn: WeekStart }): ReactElement {
  const { colors } = useTheme();
  const width = useCellWidth();
  return (
    <View aria-hidden style={{ backgroundColor: colors.background.grouped }}>
      <View style={[styles.card, styles.cardTop, { backgroundColor: colors.background.card }]}>
        <View style={styles.row}>
          <View style={styles.weekNumber} />
          {listWeekdays(weekStartsOn).map((weekday) => (
            <Text
              key={weekday}
              variant="footnote"
              color="secondary"
              align="center"
              maxFontSizeMultiplier={1.1}
              style={{ width }}
            >
              {formatWeekday(weekday, 'short')}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

/** The bottom of the card. */
export function WeekListFooter({ message }: { message: string | null }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.cardBottom, { backgroundColor: colors.background.card }]}>
      {message !== null && (
        <Text color="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING },
  cardTop: { paddingTop: spacing.xs, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  cardBottom: { minHeight: radius.card, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: {
    flexDirection: 'row',
    gap: CELL_GAP,
    padding: ROW_PADDING,
    borderWidth: ROW_BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  week: { minHeight: 52 },
  weekNumber: { width: WEEK_NUMBER_WIDTH, alignSelf: 'center' },
  message: { padding: spacing.lg },
});
