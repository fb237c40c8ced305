import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { TRANSIENT_QUERY_OPTIONS } from '../../api/query-client';
import type { ReferenceEntry } from '../../domain/reference-search';
import { listTrainNumberCandidates, type Trip } from '../../domain/timetable';
import type { SqliteConnection } from '../../platform/sqlite';
import { useAccount } from '../../state/context';
import type { TimetableState } from '../../state/timetable-state';
import {
  selectStations,
  selectStationTrips,
  selectTrainSummaries,
  selectTrainTrips,
  type TrainSummary,
} from '../../storage/timetable';

export type TimetableItem = { kind: 'train'; train: TrainSummary } | { kind: 'station'; name: string };

export function getTrainEntryId(trainNumber: string): string {
  return `train:${trainNumber}`;
}

export function getStationEntryId(name: string): string {
  return `station:${name}`;
}

export function useTimetableState(): TimetableState {
  return useStore(useAccount().timetableStore);
}

/** Stations in alphabetical order, then trains by number. */
export function useTimetableEntries(): UseQueryResult<ReferenceEntry<TimetableItem>[]> {
  return useTimetableQuery(['entries'], loadEntries);
}

export function useTrainTrips(trainNumbers: readonly string[]): UseQueryResult<Trip[]> {
  return useTimetableQuery(['trains', ...trainNumbers], (database, publicationId) =>
    selectTrainTrips(database, publicationId, trainNumbers),
  );
}

export function useStationTrips(name: string): UseQueryResult<Trip[]> {
  return useTimetableQuery(['station', name], (database, publicationId) =>
    selectStationTrips(database, publicationId, name),
  );
}

/** The numbers in `description` that the timetable has, in their written order. */
export function useDescribedTrainNumbers(description: string): string[] {
  const candidates = listTrainNumberCandidates(description);
  const { data: trips = [] } = useTrainTrips(candidates);
  return candidates.filter((candidate) => trips.some((trip) => trip.trainNumber === candidate));
}

/** A publication never changes, so its results stay fresh. Without one the result is empty. */
function useTimetableQuery<Item>(
  keyParts: string[],
  load: (database: SqliteConnection, publicationId: string) => Promise<Item[]>,
): UseQueryResult<Item[]> {
  const { deviceDatabase, timetableStore } = useAccount();
  const publicationId = useStore(timetableStore, (state) => state.publication?.id ?? null);
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['timetable', publicationId, ...keyParts],
    queryFn: async () => (publicationId === null ? [] : load(deviceDatabase, publicationId)),
    staleTime: Infinity,
  });
}

async function loadEntries(
  database: SqliteConnection,
  publicationId: string,
): Promise<ReferenceEntry<TimetableItem>[]> {
  const stations = await selectStations(database, publicationId);
  const trains = await selectTrainSummaries(database, publicationId);
  return [
    ...stations.map(({ name, searchText }) => toEntry(getStationEntryId(name), searchText, { kind: 'station', name })),
    ...trains.map((train) => toEntry(getTrainEntryId(train.trainNumber), train.searchText, { kind: 'train', train })),
  ];
}

function toEntry(id: string, searchText: string, item: TimetableItem): ReferenceEntry<TimetableItem> {
  return { id, searchCode: searchText, searchText, item };
}
