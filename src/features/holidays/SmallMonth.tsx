import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAYS_PER_WEEK, getMonth, getMonthRange, getWeekday, type IsoDate, type IsoMonth } from '../../domain/dates';
import { formatMonth } from '../../shared/i18n/format-date';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import { useResolvedDays } from '../../state/calendar-hooks';
import { DayTile } from './DayTile';
import { describeMonth, getDayCategory } from './year-days';

const TILE_GAP = 1;

type SmallMonthProps = {
  month: IsoMonth;
  /** Points. */
  width: number;
  today: IsoDate;
  publicHolidayNames: ReadonlyMap<IsoDate, string>;
  onSelect: (month: IsoMonth) => void;
};

/** One button for a screen reader, whose name lists the days off. */
export const SmallMonth = memo(function SmallMonth(props: SmallMonthProps): ReactElement {
  const { month, width, today, publicHolidayNames, onSelect } = props;
  const { t } = useTranslation('holidays');
  const days = useResolvedDays(getMonthRange(month));
  const pitch = width / DAYS_PER_WEEK;
  const firstColumn = getWeekday(getMonthRange(month).startDate) - 1;
  const rowCount = Math.ceil((firstColumn + days.length) / DAYS_PER_WEEK);

  return (
    <Touchable
      aria-label={describeMonth(month, days, publicHolidayNames)}
      accessibilityHint={t('year.openMonthHint')}
      onPress={() => onSelect(month)}
      style={{ width }}
    >
      <Text
        variant="caption"
        weight="bold"
        color={month === getMonth(today) ? 'accent' : 'primary'}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {formatMonth(month)}
      </Text>
      <View aria-hidden style={{ height: rowCount * pitch }}>
        {days.map((day, index) => (
          <DayTile
            key={index}
            category={getDayCategory(day)}
            size={pitch - TILE_GAP}
            label={String(index + 1)}
            ring={day.date === today ? 'today' : publicHolidayNames.has(day.date) ? 'publicHoliday' : null}
            style={[styles.tile, getTilePosition(firstColumn + index, pitch)]}
          />
        ))}
      </View>
    </Touchable>
  );
});

function getTilePosition(cellIndex: number, pitch: number): { left: number; top: number } {
  return { left: (cellIndex % DAYS_PER_WEEK) * pitch, top: Math.floor(cellIndex / DAYS_PER_WEEK) * pitch };
}

const styles = StyleSheet.create({
  title: { marginBottom: 2 },
  tile: { position: 'absolute' },
});
