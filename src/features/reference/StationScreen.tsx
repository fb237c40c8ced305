import { joinDetails } from '../../shared/i18n/join-details';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { toClockTime, toMinuteOfDay } from '../../domain/dates';
import { getClockTimeAt } from '../../domain/time-zone';
import { listStationCalls, type StationCall } from '../../domain/timetable';
import { type RootScreenProps, useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroupItem } from '../../shared/ui/RowGroup';
import { Screen, screenStyles } from '../../shared/ui/Screen';
import { SkeletonList } from '../../shared/ui/Skeleton';
import { Text } from '../../shared/ui/Text';
import { useNow, useToday } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';
import { DateRow } from './DateRow';
import { ExpiredTimetableBanner } from './ExpiredTimetableBanner';
import { useRecordRecentEntry } from './recent-entries';
import { getStationEntryId, useStationTrips } from './timetable-hooks';
import { formatStopTime } from './timetable-texts';

export function StationScreen({ navigation, route }: RootScreenProps<'Station'>): ReactElement {
  const { t } = useTranslation('reference');
  const { name, date } = route.params;
  const { data: trips, isError, refetch } = useStationTrips(name);
  const calls = useMemo(() => listStationCalls(trips ?? [], name, date), [trips, name, date]);
  useRecordRecentEntry(getStationEntryId(name));

  const [areEarlierCallsVisible, setAreEarlierCallsVisible] = useState(false);
  const currentMinute = toMinuteOfDay(getClockTimeAt(useNow(), useAccountState(selectTimeZone)));
  const firstMinute = date === useToday() && !areEarlierCallsVisible ? currentMinute : 0;
  const visibleCalls = calls.filter((call) => call.minutes >= firstMinute);
  const hiddenCount = calls.length - visibleCalls.length;

  function renderPlaceholder(): ReactElement {
    if (isError) return <ErrorState message={t('status.readFailed')} onRetry={() => void refetch()} />;
    if (trips === undefined) return <SkeletonList />;
    const title = t(hiddenCount > 0 ? 'station.noMoreTrains' : 'station.noTrains');
    return <EmptyState icon="train" title={title} message={t('station.chooseDate')} />;
  }

  return (
    <Screen variant="fixed">
      <FlatList
        data={visibleCalls}
        contentContainerStyle={screenStyles.listContent}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} count={visibleCalls.length}>
            <StationCallRow call={item} />
          </RowGroupItem>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <DateRow date={date} onChange={(nextDate) => navigation.setParams({ date: nextDate })} />
            <ExpiredTimetableBanner date={date} />
            {hiddenCount > 0 && (
              <Button
                variant="text"
                icon="history"
                label={t('station.showEarlier', { count: hiddenCount })}
                onPress={() => setAreEarlierCallsVisible(true)}
              />
            )}
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
      />
    </Screen>
  );
}

function StationCallRow({ call: { trip, stop, serviceDate, minutes } }: { call: StationCall }): ReactElement {
  const { t } = useTranslation('reference');
  const navigation = useRootNavigation();
  const { trainNumber, stops } = trip;
  const isArrival = stop === stops.at(-1);
  const details = [t('train.title', { trainNumber })];
  if (isArrival) details.push(t('station.terminates'));
  else if (stop !== stops[0] && stop.arrival !== null) {
    details.push(t('stop.arrives', { time: toClockTime(stop.arrival) }));
  }

  return (
    <ListRow
      leading={
        <Text variant="heading" isTabular color={isArrival ? 'secondary' : 'primary'}>
          {formatStopTime(minutes)}
        </Text>
      }
      title={
        isArrival ? t('station.from', { name: stops[0]?.station }) : t('station.to', { name: stops.at(-1)?.station })
      }
      subtitle={joinDetails(details)}
      onPress={() => navigation.navigate('Timetable', { trainNumber, date: serviceDate })}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
});
