import { memo, type ReactElement, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { type IsoDate, type IsoMonth, listWeekdays } from '../../domain/dates';
import { formatWeekday } from '../../shared/i18n/format-date';
import { spacing } from '../../shared/theme/tokens';
import { Text } from '../../shared/ui/Text';
import { useAccountState } from '../../state/context';
import type { CalendarSource } from './calendar-day';
import { MonthGrid } from './MonthGrid';
import { MonthPager } from './MonthPager';

type MonthViewProps = {
  month: IsoMonth;
  source: CalendarSource;
  onChangeMonth: (month: IsoMonth) => void;
  onSelectDate: (date: IsoDate) => void;
};

export function MonthView({ month, source, onChangeMonth, onSelectDate }: MonthViewProps): ReactElement {
  const textScale = useAccountState((state) => state.settings.textScale);
  const insets = useSafeAreaInsets();
  const width = useSafeAreaFrame().width - insets.left - insets.right;

  // A cell moves with the pointer, so the release that ends a swipe can also count as a press on it.
  const isSwipingRef = useRef(false);
  const selectDate = useCallback(
    (date: IsoDate) => {
      if (!isSwipingRef.current) onSelectDate(date);
    },
    [onSelectDate],
  );

  return (
    <>
      <WeekdayNames />
      <MonthPager
        month={month}
        width={width}
        onChangeMonth={onChangeMonth}
        onSwipingChange={(isSwiping) => {
          isSwipingRef.current = isSwiping;
        }}
        renderMonth={(pageMonth) => (
          <MonthGrid month={pageMonth} source={source} width={width} textScale={textScale} onSelectDate={selectDate} />
        )}
      />
    </>
  );
}

/** Hidden from screen readers, since each cell names its weekday. */
const WeekdayNames = memo(function WeekdayNames(): ReactElement {
  // Subscribes to language changes, which formatWeekday follows.
  useTranslation();
  return (
    <View aria-hidden style={styles.weekdays}>
      {listWeekdays('monday').map((weekday) => (
        <Text
          key={weekday}
          variant="footnote"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {formatWeekday(weekday)}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  weekday: { flex: 1 },
});
