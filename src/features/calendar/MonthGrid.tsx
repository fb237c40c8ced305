import { createContext, memo, type ReactElement, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getMonth,
  getMonthRange,
  getWeekStart,
  type IsoDate,
  type IsoMonth,
} from '../../domain/dates';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { Touchable } from '../../shared/ui/Touchable';
import { type CalendarDay, type CalendarSource, listCalendarDays } from './calendar-day';
import { describeCalendarDay } from './calendar-texts';
import { DayCell } from './DayCell';

const MONDAY = 1;

type MonthGridProps = {
  month: IsoMonth;
  source: CalendarSource;
  /** Points. */
  width: number;
  textScale: number;
  onSelectDate: (date: IsoDate) => void;
};

/** The library passes only a marking to each day, so the values that all days share go through a context. */
const GridContext = createContext<(Omit<MonthGridProps, 'source'> & { language: string }) | null>(null);

type DayMarking = NonNullable<CalendarProps['markedDates']>[string] & { day?: CalendarDay };

/** Fills the height of its parent, and scrolls when its rows need more. */
export const MonthGrid = memo(function MonthGrid(props: MonthGridProps): ReactElement {
  const { month, source, width, textScale, onSelectDate } = props;
  const { language } = useTranslation().i18n;
  const context = useMemo(
    () => ({ month, width, textScale, onSelectDate, language }),
    [month, width, textScale, onSelectDate, language],
  );
  const markedDates = useMemo<Record<IsoDate, DayMarking>>(
    () => Object.fromEntries(listCalendarDays(source, getGridRange(month)).map((day) => [day.date, { day }])),
    [source, month],
  );

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
      <GridContext value={context}>
        <Calendar
          current={getMonthRange(month).startDate}
          firstDay={MONDAY}
          markedDates={markedDates}
          dayComponent={GridDay}
          customHeader={EmptyHeader}
          theme={CALENDAR_THEME}
          style={{ width }}
        />
      </GridContext>
    </ScrollView>
  );
});

function GridDay({ marking }: { marking?: DayMarking }): ReactElement | null {
  const grid = useContext(GridContext);
  const { colors } = useTheme();
  const day = marking?.day;
  if (grid === null || day === undefined) return null;
  return (
    <Touchable
      aria-label={describeCalendarDay(day)}
      onPress={() => grid.onSelectDate(day.date)}
      style={[styles.cell, { borderTopColor: colors.border }]}
    >
      <DayCell
        day={day}
        width={grid.width / DAYS_PER_WEEK}
        textScale={grid.textScale}
        isAdjacent={getMonth(day.date) !== grid.month}
      />
    </Touchable>
  );
}

/** The month title and the weekday names stay in place above the pager. */
function EmptyHeader(): null {
  return null;
}

/** The whole weeks that contain `month`. */
function getGridRange(month: IsoMonth): DateRange {
  const { startDate, endDate } = getMonthRange(month);
  return { startDate: getWeekStart(startDate), endDate: addDays(getWeekStart(endDate), DAYS_PER_WEEK - 1) };
}

/** The library reads its theme once, so this holds layout only and the cells take the colours. */
const CALENDAR_THEME: CalendarProps['theme'] & { 'stylesheet.calendar.main': object } = {
  'stylesheet.calendar.main': {
    container: { flexGrow: 1 },
    monthView: { flexGrow: 1 },
    week: { flexGrow: 1, flexDirection: 'row' },
    dayContainer: { flex: 1 },
  },
};

const styles = StyleSheet.create({
  // A row stretches the library's unstyled root view to the full height.
  scrollContent: { flexGrow: 1, flexDirection: 'row' },
  cell: { flexGrow: 1, borderTopWidth: StyleSheet.hairlineWidth },
});
