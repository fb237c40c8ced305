import { createContext, type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

import type { DateRange, IsoDate } from '../../domain/dates';
import { isWorkingDay } from '../../domain/resolve-days';
import type { ResolvedDay } from '../../domain/resolved-day';
import { formatDate } from '../../shared/i18n/format-date';
import { getDayColors } from '../../shared/rotation/day-colors';
import { describeDay } from '../../shared/rotation/day-texts';
import type { Colors } from '../../shared/theme/colors';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { radius } from '../../shared/theme/tokens';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import { getHolidayStyle } from './holiday-style';

const BAND_HEIGHT = 40;
const BAND_END_INSET = 3;

/** The added fields are optional because the library's type for a day component requires it. */
export type RangeMarking = NonNullable<CalendarProps['markedDates']>[string] & {
  day?: ResolvedDay;
  /** The selected range, when it includes this day. */
  selection?: DateRange | null;
  publicHolidayName?: string;
};

/** A callback passed through the library would make it render every day again. */
export const SelectDateContext = createContext<((date: IsoDate) => void) | null>(null);

export function RangeDay({ marking = {} }: { marking?: RangeMarking }): ReactElement | null {
  const { t } = useTranslation(['holidays', 'common']);
  const { colors } = useTheme();
  const selectDate = useContext(SelectDateContext);
  const { day, selection, publicHolidayName, today: isToday } = marking;
  if (day === undefined) return null;

  const { date, holiday, actual } = day;
  const { background, border } = getDayColors(colors, actual);
  const barColor = selection ? colors.accent.foreground : (border ?? background);
  const remarks = [
    isToday ? t('common:dates.today') : '',
    publicHolidayName ?? '',
    holiday ? t(`holiday.${holiday.status}`) : '',
    selection ? t('form.selected') : '',
  ];

  return (
    <Touchable
      aria-label={describeDay(date, actual, { remarks })}
      onPress={() => selectDate?.(date)}
      style={styles.cell}
    >
      {holiday && <View style={[styles.band, getBandEnds(date, holiday), getHolidayStyle(colors, holiday.status)]} />}
      {selection && (
        <View style={[styles.band, getBandEnds(date, selection), { backgroundColor: colors.accent.default }]} />
      )}
      <Text
        isTabular
        weight={isToday || publicHolidayName ? 'bold' : 'regular'}
        maxFontSizeMultiplier={1.3}
        style={[styles.number, { color: getNumberColor(colors, day, marking) }]}
      >
        {formatDate(date, 'day')}
      </Text>
      {isWorkingDay(day) && <View style={[styles.bar, { backgroundColor: barColor }]} />}
    </Touchable>
  );
}

/** An end that continues on the adjacent day extends past the cell, which clips it. iOS cannot dash single sides. */
function getBandEnds(date: IsoDate, range: DateRange): ViewStyle {
  return {
    left: date === range.startDate ? BAND_END_INSET : -BAND_HEIGHT,
    right: date === range.endDate ? BAND_END_INSET : -BAND_HEIGHT,
  };
}

function getNumberColor(colors: Colors, day: ResolvedDay, marking: RangeMarking): string {
  if (marking.selection) return colors.accent.foreground;
  if (marking.publicHolidayName !== undefined) return colors.danger.text;
  if (day.holiday !== null) return colors.rotation.holiday.text;
  if (marking.today) return colors.accent.default;
  return isWorkingDay(day) ? colors.text.primary : colors.text.secondary;
}

const styles = StyleSheet.create({
  // Seven cells share the width of a 320 pt screen.
  cell: { minWidth: 0, alignItems: 'center', overflow: 'hidden' },
  band: { position: 'absolute', top: 2, height: BAND_HEIGHT, borderRadius: radius.control },
  number: { marginTop: 'auto', marginBottom: 'auto', paddingBottom: 6 },
  bar: { position: 'absolute', bottom: 8, width: 16, height: 4, borderRadius: radius.pill },
});
