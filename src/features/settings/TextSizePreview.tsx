import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { DAYS_PER_WEEK, getRangeFrom, getWeekStart } from '../../domain/dates';
import { REST_ROTATION } from '../../domain/rotation';
import { formatDate } from '../../shared/i18n/format-date';
import { toDisplayDay } from '../../shared/rotation/display-day';
import { RotationBlock } from '../../shared/rotation/RotationBlock';
import { spacing, typography } from '../../shared/theme/tokens';
import { Text } from '../../shared/ui/Text';
import { useResolvedDays } from '../../state/calendar-hooks';
import { useToday } from '../../state/clock-hooks';

const CELL_GAP = 3;

/** Shown until the user has a schedule. */
const EXAMPLE_DAY = toDisplayDay({
  ...REST_ROTATION,
  isRestDay: false,
  code: '101',
  startTime: '08:30',
  endTime: '16:00',
});

/** The current week, with cells as wide as the calendar's. */
export function TextSizePreview({ textScale }: { textScale: number }): ReactElement {
  const { t } = useTranslation('settings');
  const days = useResolvedDays(getRangeFrom(getWeekStart(useToday()), DAYS_PER_WEEK));
  const cellWidth = useSafeAreaFrame().width / DAYS_PER_WEEK - CELL_GAP;
  const fontSize = typography.caption.fontSize * textScale;

  return (
    <View accessible role="img" aria-label={t('textSize.preview')} style={styles.week}>
      {days.map(({ date, actual }) => (
        <View key={date} style={styles.cell}>
          <Text align="center" weight="medium" isTabular style={{ fontSize, lineHeight: fontSize * 1.25 }}>
            {formatDate(date, 'day')}
          </Text>
          <RotationBlock
            day={actual.kind === 'unscheduled' ? EXAMPLE_DAY : actual}
            width={cellWidth}
            textScale={textScale}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'center', gap: CELL_GAP, marginHorizontal: -spacing.lg },
  cell: { minHeight: 92, gap: spacing.xs },
});
