import { z } from 'zod';

import { normalizeSearchText } from '../domain/text-search';
import type { Trip } from '../domain/timetable';
import type { SqliteConnection, SqlStatement } from '../platform/sqlite';
import { buildPropertyStatement, type Property, readProperty } from './properties';
import { buildPutStatement, createJsonColumn, selectRows, type Table } from './table';

const publicationSchema = z.object({
  /** Null until the server has a timetable. */
  id: z.string().nullable(),
  etag: z.string().nullable(),
  /** When the server published it, in ISO 8601. */
  updatedAt: z.string().nullable(),
  lastServiceDate: z.string().nullable(),
});

/** The completely downloaded timetable. Rows of another publication belong to an unfinished download. */
export type TimetablePublication = z.infer<typeof publicationSchema>;

const publicationProperty: Property<TimetablePublication> = { name: 'timetable', schema: publicationSchema };

const serviceSchema = z.object({
  weekdays: z.array(z.number()),
  startDate: z.string().nullable(),
  endDate: z.string().nullable(),
  addedDates: z.array(z.string()),
  removedDates: z.array(z.string()),
});

/** [station, arrival, departure], which takes half the space of an object. */
const stopSchema = z.tuple([z.string(), z.number().nullable(), z.number().nullable()]);

const trainSchema = z.object({
  trainNumber: z.string(),
  searchText: z.string(),
  origin: z.string(),
  destination: z.string(),
});

const tripRowSchema = trainSchema.extend({
  publicationId: z.string(),
  service: createJsonColumn(serviceSchema),
  stops: createJsonColumn(z.array(stopSchema)),
});

const stationRowSchema = z.object({ publicationId: z.string(), name: z.string(), searchText: z.string() });
const trainSummarySchema = trainSchema.extend({ variantCount: z.number() });

/** `origin` and `destination` are those of one variant. */
export type TrainSummary = z.infer<typeof trainSummarySchema>;
export type StationRow = z.infer<typeof stationRowSchema>;

const tripTable: Table<z.infer<typeof tripRowSchema>> = { name: 'timetable_trips', schema: tripRowSchema };
const stationTable: Table<StationRow> = { name: 'timetable_stations', schema: stationRowSchema };

export function readTimetablePublication(database: SqliteConnection): Promise<TimetablePublication | null> {
  return readProperty(database, publicationProperty);
}

export function insertTrips(database: SqliteConnection, publicationId: string, trips: Trip[]): Promise<void> {
  const stationNames = new Set(trips.flatMap((trip) => trip.stops.map((stop) => stop.station)));
  return database.executeBatch([
    ...trips.map((trip) => buildTripStatement(publicationId, trip)),
    ...[...stationNames].map((name) =>
      buildPutStatement(stationTable, { publicationId, name, searchText: normalizeSearchText(name) }),
    ),
  ]);
}

/** Makes `publication` the current one and deletes the rows of all others, in one transaction. */
export function activatePublication(database: SqliteConnection, publication: TimetablePublication): Promise<void> {
  return database.executeBatch([
    buildPropertyStatement(publicationProperty, publication),
    ...buildCleanupStatements(publication.id),
  ]);
}

export function deleteOtherPublications(database: SqliteConnection, publicationId: string | null): Promise<void> {
  return database.executeBatch(buildCleanupStatements(publicationId));
}

export async function selectTrainSummaries(database: SqliteConnection, publicationId: string): Promise<TrainSummary[]> {
  const rows = await database.query(
    `SELECT trainNumber, searchText, origin, destination, COUNT(*) AS variantCount FROM ${tripTable.name}
     WHERE publicationId = ? GROUP BY trainNumber ORDER BY length(trainNumber), trainNumber`,
    [publicationId],
  );
  return rows.map((row) => trainSummarySchema.parse(row));
}

export function selectStations(database: SqliteConnection, publicationId: string): Promise<StationRow[]> {
  return selectRows(database, stationTable, 'WHERE publicationId = ? ORDER BY searchText', [publicationId]);
}

export function selectTrainTrips(
  database: SqliteConnection,
  publicationId: string,
  trainNumbers: readonly string[],
): Promise<Trip[]> {
  const placeholders = trainNumbers.map(() => '?').join(', ');
  return selectTrips(database, publicationId, `trainNumber IN (${placeholders})`, [...trainNumbers]);
}

export function selectStationTrips(database: SqliteConnection, publicationId: string, name: string): Promise<Trip[]> {
  return selectTrips(database, publicationId, 'instr(stops, ?) > 0', [JSON.stringify(name)]);
}

async function selectTrips(
  database: SqliteConnection,
  publicationId: string,
  condition: string,
  parameters: string[],
): Promise<Trip[]> {
  const clause = `WHERE publicationId = ? AND ${condition} ORDER BY rowid`;
  const rows = await selectRows(database, tripTable, clause, [publicationId, ...parameters]);
  return rows.map(({ trainNumber, service, stops }) => ({
    ...service,
    trainNumber,
    stops: stops.map(([station, arrival, departure]) => ({ station, arrival, departure })),
  }));
}

function buildTripStatement(publicationId: string, { trainNumber, stops, ...service }: Trip): SqlStatement {
  return buildPutStatement(tripTable, {
    publicationId,
    trainNumber,
    searchText: normalizeSearchText(trainNumber),
    origin: stops[0]?.station ?? '',
    destination: stops.at(-1)?.station ?? '',
    service,
    stops: stops.map(({ station, arrival, departure }) => [station, arrival, departure]),
  });
}

function buildCleanupStatements(keptPublicationId: string | null): SqlStatement[] {
  return [tripTable.name, stationTable.name].map((tableName) => ({
    sql: `DELETE FROM ${tableName} WHERE publicationId IS NOT ?`,
    parameters: [keptPublicationId],
  }));
}
