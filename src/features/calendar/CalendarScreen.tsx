import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { getMonth, getMonthRange, type IsoDate } from '../../domain/dates';
import { useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { useAccountState } from '../../state/context';
import { AgendaView } from './AgendaView';
import { CalendarHeader } from './CalendarHeader';
import { MonthView } from './MonthView';
import { TodayCard, type TodayCardAccessory } from './TodayCard';
import { type CalendarParams, useCalendarPosition } from './use-calendar-position';
import { useCalendarSource } from './use-calendar-source';

type CalendarScreenProps = {
  params: CalendarParams;
  /** Shown above the grid. */
  banners?: ReactNode;
  /** Static content at the end of the today card, such as the alarm time. */
  TodayAccessory?: TodayCardAccessory;
};

export function CalendarScreen(props: CalendarScreenProps): ReactElement {
  const hasSchedule = useAccountState((state) => state.assignments.length > 0);
  return hasSchedule ? <ScheduledCalendar {...props} /> : <EmptyCalendar />;
}

function ScheduledCalendar({ params, banners, TodayAccessory }: CalendarScreenProps): ReactElement {
  const navigation = useRootNavigation();
  const source = useCalendarSource();
  const isAgenda = useAccountState((state) => state.settings.calendarView === 'agenda');
  const currentMonth = getMonth(source.today);
  const { month, jumpCount, setMonth, jumpToMonth } = useCalendarPosition(currentMonth, params);
  const openDay = useCallback((date: IsoDate) => navigation.navigate('DayDetail', { date }), [navigation]);

  return (
    <Screen variant="fixed" background={isAgenda ? 'grouped' : 'plain'} hasTopInset>
      <CalendarHeader month={month} source={source} onJump={jumpToMonth} />
      <ScrollView alwaysBounceVertical={false} style={styles.banners} contentContainerStyle={styles.bannerContent}>
        {banners}
      </ScrollView>
      {isAgenda ? (
        <AgendaView
          key={`${jumpCount} ${source.today}`}
          initialDate={month === currentMonth ? source.today : getMonthRange(month).startDate}
          source={source}
          onChangeMonth={setMonth}
          onSelectDate={openDay}
        />
      ) : (
        <>
          <MonthView month={month} source={source} onChangeMonth={setMonth} onSelectDate={openDay} />
          <TodayCard Accessory={TodayAccessory} onSelectDate={openDay} />
        </>
      )}
    </Screen>
  );
}

function EmptyCalendar(): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useRootNavigation();
  return (
    <Screen background="plain" hasTopInset>
      <EmptyState
        icon="calendar_month"
        title={t('empty.title')}
        action={{ label: t('empty.action'), onPress: () => navigation.navigate('ScheduleSetup') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Several banners scroll, so that the grid keeps most of the screen.
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  bannerContent: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
