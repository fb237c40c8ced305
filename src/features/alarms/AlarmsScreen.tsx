import { type ReactElement, type ReactNode, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { ALARM_HORIZON_DAYS, listUpcomingAlarms } from '../../domain/alarms';
import type { IsoDate } from '../../domain/dates';
import { useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { HeaderButton } from '../../shared/ui/HeaderButton';
import { RowGroup, RowGroupItem } from '../../shared/ui/RowGroup';
import { Screen, screenStyles } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { type AlarmSection, type DisplayedAlarm, getWeekTitle, groupAlarmsByWeek } from './alarm-display';
import { AlarmBanners } from './AlarmBanners';
import { AlarmRow } from './AlarmRow';
import { DayLeadTimeSheet } from './DayLeadTimeSheet';
import { EveningReminderRow } from './EveningReminderRow';
import { LeadTimeRow } from './LeadTimeRow';
import { NextAlarmCard } from './NextAlarmCard';
import { ReadinessRow } from './ReadinessSummary';
import { useStartTestAlarm } from './use-alarm-actions';
import { useAlarms } from './use-alarms';

/** `banners` are other features' notices, shown under this screen's own. */
export function AlarmsScreen({ banners }: { banners: ReactNode }): ReactElement {
  const { t } = useTranslation('alarms');
  const navigation = useRootNavigation();
  const alarms = useAlarms();
  const today = useToday();
  const startTestAlarm = useStartTestAlarm();
  const sections = useMemo(() => groupAlarmsByWeek(alarms), [alarms]);
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const selectedAlarm = alarms.find(({ date }) => date === selectedDate);

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <HeaderButton label={t('test.action')} onPress={startTestAlarm} /> });
  }, [navigation, startTestAlarm, t]);

  function openDay(date: IsoDate): void {
    setSelectedDate(null);
    navigation.navigate('DayDetail', { date });
  }

  return (
    <Screen variant="fixed">
      <SectionList<DisplayedAlarm, AlarmSection>
        sections={sections}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={<ListHeader alarms={alarms} banners={banners} />}
        ListEmptyComponent={NoAlarms}
        renderSectionHeader={({ section }) => <SectionHeader variant="list" title={getWeekTitle(section.key, today)} />}
        renderItem={({ item, index, section }) => (
          <RowGroupItem index={index} count={section.data.length}>
            <AlarmRow alarm={item} today={today} onSelectDate={setSelectedDate} />
          </RowGroupItem>
        )}
      />
      {selectedAlarm && (
        <DayLeadTimeSheet alarm={selectedAlarm} onClose={() => setSelectedDate(null)}>
          <Button variant="text" label={t('day.open')} onPress={() => openDay(selectedAlarm.date)} />
        </DayLeadTimeSheet>
      )}
    </Screen>
  );
}

function ListHeader({ alarms, banners }: { alarms: DisplayedAlarm[]; banners: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <AlarmBanners alarms={alarms} />
      {banners}
      {alarms.length > 0 && <NextAlarmCard alarm={listUpcomingAlarms(alarms)[0] ?? null} />}
      <RowGroup>
        <LeadTimeRow variant="alarms" />
        <EveningReminderRow />
        <ReadinessRow />
      </RowGroup>
    </View>
  );
}

function NoAlarms(): ReactElement {
  const { t } = useTranslation('alarms');
  const navigation = useRootNavigation();
  const hasSchedule = useAccountState((state) => state.assignments.length > 0);
  if (hasSchedule) {
    const title = t('empty.noShifts', { count: ALARM_HORIZON_DAYS });
    return <EmptyState icon="alarm_off" title={title} message={t('empty.noShiftsMessage')} />;
  }
  return (
    <EmptyState
      icon="alarm"
      title={t('empty.noSchedule')}
      message={t('empty.noScheduleMessage')}
      action={{ label: t('empty.chooseSchedule'), onPress: () => navigation.navigate('ScheduleSetup') }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
