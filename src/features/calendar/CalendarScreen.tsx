import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getMonth, type IsoDate, type IsoMonth } from '../../domain/dates';
import { useRootNavigation } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { useAccountState } from '../../state/context';
import { MonthGrid } from './MonthGrid';
import { TodayCard, type TodayCardAccessory } from './TodayCard';
import { useCalendarSource } from './use-calendar-source';

type CalendarScreenProps = {
  /** The tab's route parameters. Each new object moves the calendar to its `month`. */
  params: { month: IsoMonth } | undefined;
  /** Shown above the grid. */
  banners?: ReactNode;
  /** Static content at the end of the today card, such as the alarm time. */
  TodayAccessory?: TodayCardAccessory;
};

export function CalendarScreen({ params, banners, TodayAccessory }: CalendarScreenProps): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useRootNavigation();
  const source = useCalendarSource();
  const textScale = useAccountState((state) => state.settings.textScale);
  const { width } = useSafeAreaFrame();
  const month = params?.month ?? getMonth(source.today);
  const openDay = useCallback((date: IsoDate) => navigation.navigate('DayDetail', { date }), [navigation]);

  return (
    <Screen variant="fixed" background="plain" hasTopInset>
      {banners}
      {source.inputs.assignments.length === 0 ? (
        <EmptyState
          icon="calendar_month"
          title={t('empty.title')}
          action={{ label: t('empty.action'), onPress: () => navigation.navigate('ScheduleSetup') }}
        />
      ) : (
        <>
          <MonthGrid key={month} {...{ month, source, width, textScale }} isFocusable onSelectDate={openDay} />
          <TodayCard Accessory={TodayAccessory} onSelectDate={openDay} />
        </>
      )}
    </Screen>
  );
}
