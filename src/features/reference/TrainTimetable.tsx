import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import { selectVariants } from '../../domain/timetable';
import { formatDate } from '../../shared/i18n/format-date';
import { Banner } from '../../shared/ui/Banner';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { SkeletonList } from '../../shared/ui/Skeleton';
import { DateRow } from './DateRow';
import { ExpiredTimetableBanner } from './ExpiredTimetableBanner';
import { useTrainTrips } from './timetable-hooks';
import { TripCard } from './TripCard';

type TrainTimetableProps = { trainNumber: string; date: IsoDate; onChangeDate: (date: IsoDate) => void };

export function TrainTimetable({ trainNumber, date, onChangeDate }: TrainTimetableProps): ReactElement {
  const { t } = useTranslation('reference');
  const { data: trips, isError, refetch } = useTrainTrips([trainNumber]);
  if (isError) return <ErrorState message={t('status.readFailed')} onRetry={() => void refetch()} />;
  if (trips === undefined) return <SkeletonList />;
  if (trips.length === 0) return <EmptyState icon="train" title={t('train.unknown', { trainNumber })} />;

  const selection = selectVariants(trips, date);
  return (
    <>
      <DateRow date={date} onChange={onChangeDate} />
      <ExpiredTimetableBanner date={date} />
      {selection.status === 'not-running' && (
        <Banner
          icon="event_busy"
          title={t('train.notRunning', { date: formatDate(date, 'shortWithYear') })}
          message={
            selection.nearestDate === null
              ? undefined
              : t('train.nearestShown', { date: formatDate(selection.nearestDate, 'shortWithYear') })
          }
        />
      )}
      {selection.trips.map((trip, index) => (
        <TripCard key={index} trip={trip} date={date} />
      ))}
    </>
  );
}
