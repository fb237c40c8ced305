import { joinDetails } from '../../shared/i18n/join-details';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createRadioChannelsQuery } from '../../api/reference';
import type { IsoDate } from '../../domain/dates';
import { listChannelsByStop } from '../../domain/radio-channels';
import { getTripMinutes, type Trip } from '../../domain/timetable';
import { formatDuration } from '../../shared/i18n/format-number';
import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { useAccount } from '../../state/context';
import { PinButton } from './PinButton';
import { StopColumnHeadings, StopRow } from './StopRow';
import { getTrainEntryId } from './timetable-hooks';
import { describeServiceDates, describeWeekdays } from './timetable-texts';

export function TripCard({ trip, date }: { trip: Trip; date: IsoDate }): ReactElement {
  const { t } = useTranslation('reference');
  const { trainNumber, stops } = trip;
  const radioChannels = useQuery(createRadioChannelsQuery(useAccount())).data?.body.items;
  const channelsByStop = useMemo(() => {
    const stations = stops.map((stop) => stop.station);
    return listChannelsByStop(stations, radioChannels ?? []);
  }, [stops, radioChannels]);

  const minutes = getTripMinutes(trip);
  const facts = [
    describeWeekdays(trip),
    t('train.stopCount', { count: stops.length }),
    minutes !== null && formatDuration(minutes),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name="train" size={22} color="accent" />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {`${trainNumber} · ${stops[0]?.station} → ${stops.at(-1)?.station}`}
          </Text>
          <Text variant="caption" color="secondary">
            {joinDetails(facts)}
          </Text>
        </View>
        <PinButton entryId={getTrainEntryId(trainNumber)} name={trainNumber} />
      </View>
      <View>
        <StopColumnHeadings />
        {stops.map((stop, index) => (
          <StopRow
            key={index}
            stop={stop}
            channels={channelsByStop[index] ?? []}
            isFirst={index === 0}
            isLast={index === stops.length - 1}
          />
        ))}
      </View>
      <Text variant="caption" color="secondary">
        {describeServiceDates(trip, date)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.md },
  titles: { flex: 1 },
});
