import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { type DateRange, getMonthRange, isInRange, type IsoDate, listWeekdays } from '../../domain/dates';
import { resolveDays } from '../../domain/resolve-days';
import type { CalendarInputs } from '../../domain/resolved-day';
import { formatWeekday } from '../../shared/i18n/format-date';
import { Text } from '../../shared/ui/Text';
import { useToday } from '../../state/clock-hooks';
import { usePublicHolidayNames } from '../../state/public-holidays';
import { type MonthProps, MonthSwitcher } from './MonthSwitcher';
import { RangeDay, type RangeMarking, SelectDateContext } from './RangeDay';

const MONDAY = 1;

type RangeCalendarProps = MonthProps & {
  inputs: CalendarInputs;
  selection?: DateRange | null;
  onSelectDate: (date: IsoDate) => void;
};

/** A month with the holidays of `inputs` as ranges, and a bar under each working day. */
export function RangeCalendar(props: RangeCalendarProps): ReactElement {
  const { month, onChangeMonth, inputs, selection = null, onSelectDate } = props;
  const today = useToday();
  const publicHolidayNames = usePublicHolidayNames();

  const markedDates = useMemo(() => {
    const entries = resolveDays(inputs, getMonthRange(month)).map((day): [IsoDate, RangeMarking] => [
      day.date,
      {
        day,
        selection: selection !== null && isInRange(day.date, selection) ? selection : null,
        publicHolidayName: publicHolidayNames.get(day.date),
        today: day.date === today,
      },
    ]);
    return Object.fromEntries(entries);
  }, [inputs, month, selection, publicHolidayNames, today]);

  return (
    <View>
      <MonthSwitcher month={month} onChangeMonth={onChangeMonth} />
      <SelectDateContext value={onSelectDate}>
        <Calendar
          key={month}
          current={getMonthRange(month).startDate}
          firstDay={MONDAY}
          hideExtraDays
          markedDates={markedDates}
          dayComponent={RangeDay}
          customHeader={WeekdayHeader}
          theme={CALENDAR_THEME}
        />
      </SelectDateContext>
    </View>
  );
}

function WeekdayHeader(): ReactElement {
  useTranslation();
  return (
    <View aria-hidden style={styles.week}>
      {listWeekdays('monday').map((weekday) => (
        <Text key={weekday} variant="footnote" color="secondary" align="center" style={styles.weekday}>
          {formatWeekday(weekday, 'narrow')}
        </Text>
      ))}
    </View>
  );
}

/** The library reads its theme once, so this holds layout only and the cells take the colours. */
const CALENDAR_THEME: CalendarProps['theme'] & { 'stylesheet.calendar.main': object } = {
  'stylesheet.calendar.main': {
    container: {},
    monthView: {},
    week: { flexDirection: 'row' },
    dayContainer: { flex: 1 },
  },
};

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginBottom: 2 },
  weekday: { flex: 1 },
});
