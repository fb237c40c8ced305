import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ViewToken } from 'react-native';

import { addDays, type DateRange, getMonth, getWeekStart, type IsoDate, type IsoMonth } from '../../domain/dates';
import { findPlanVersion } from '../../domain/schedule-rotations';
import { capitalizeText } from '../../shared/i18n/capitalize-text';
import { formatDateRange } from '../../shared/i18n/format-date';
import { DayRow } from '../../shared/rotation/DayRow';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { RowGroup } from '../../shared/ui/RowGroup';
import { screenStyles } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { listAgendaWeeks } from './agenda-weeks';
import { type CalendarSource, listCalendarDays } from './calendar-day';
import { formatRotationWeek, listDayRemarks } from './calendar-texts';

const WEEKS_PER_PAGE = 12;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10 };

type AgendaViewProps = {
  initialDate: IsoDate;
  source: CalendarSource;
  /** Reports the month of the week at the top. FlatList requires the same function on every render. */
  onChangeMonth: (month: IsoMonth) => void;
  onSelectDate: (date: IsoDate) => void;
};

/** The days from `initialDate` on, grouped by rotation week. It grows as the user scrolls. */
export function AgendaView({ initialDate, source, onChangeMonth, onSelectDate }: AgendaViewProps): ReactElement {
  const { t } = useTranslation('calendar');
  const [startDate, setStartDate] = useState(initialDate);
  const [weekCount, setWeekCount] = useState(WEEKS_PER_PAGE);
  const weekStartsOn = findPlanVersion(source.inputs, startDate)?.weekStartsOn ?? 'monday';
  const weeks = useMemo(
    () => listAgendaWeeks(startDate, weekCount, weekStartsOn),
    [startDate, weekCount, weekStartsOn],
  );

  const reportVisibleMonth = useCallback(
    ({ viewableItems: [firstWeek] }: { viewableItems: ViewToken<DateRange>[] }) => {
      if (firstWeek) onChangeMonth(getMonth(firstWeek.item.startDate));
    },
    [onChangeMonth],
  );

  return (
    <FlatList
      data={weeks}
      keyExtractor={(week) => week.startDate}
      renderItem={({ item }) => <AgendaWeek week={item} source={source} onSelectDate={onSelectDate} />}
      ListHeaderComponent={
        <Button
          variant="text"
          size="small"
          icon="keyboard_arrow_up"
          label={t('showEarlierDays')}
          onPress={() => setStartDate(getWeekStart(addDays(startDate, -1), weekStartsOn))}
          style={styles.earlierButton}
        />
      }
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={5}
      onEndReached={() => setWeekCount(weekCount + WEEKS_PER_PAGE)}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleMonth}
      contentContainerStyle={[screenStyles.listContent, styles.content]}
    />
  );
}

type AgendaWeekProps = Pick<AgendaViewProps, 'source' | 'onSelectDate'> & { week: DateRange };

const AgendaWeek = memo(function AgendaWeek({ week, source, onSelectDate }: AgendaWeekProps): ReactElement {
  // Subscribes to language changes, which the formatters follow.
  useTranslation();
  const days = listCalendarDays(source, week);
  const planned = days[0]?.planned;
  const title = [planned && formatRotationWeek(planned), formatDateRange(week)].filter(Boolean).join(' · ');
  return (
    <>
      <SectionHeader variant="list" title={title} />
      <RowGroup>
        {days.map((day) => (
          <DayRow
            key={day.date}
            date={day.date}
            day={day.actual}
            subtitle={capitalizeText(listDayRemarks(day).join(' · ')) || undefined}
            indicators={day.indicators}
            hasConflict={day.hasConflict}
            isToday={day.isToday}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </RowGroup>
    </>
  );
});

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  earlierButton: { marginBottom: -spacing.sm },
});
