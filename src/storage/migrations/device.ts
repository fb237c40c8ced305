import type { Migrations } from '../database';

/** The device database holds what belongs to this installation. Backup and restore leave it alone. */
export const DEVICE_MIGRATIONS: Migrations = [
  [
    'CREATE TABLE properties (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
    `CREATE TABLE queued_requests (
      position INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      kind TEXT NOT NULL,
      subjectId TEXT NOT NULL,
      method TEXT NOT NULL,
      path TEXT NOT NULL,
      body TEXT,
      createdAt INTEGER NOT NULL,
      outcome TEXT NOT NULL
    )`,
    `CREATE TABLE timetable_trips (
      publicationId TEXT NOT NULL,
      trainNumber TEXT NOT NULL,
      searchText TEXT NOT NULL,
      origin TEXT NOT NULL,
      destination TEXT NOT NULL,
      service TEXT NOT NULL,
      stops TEXT NOT NULL
    )`,
    'CREATE INDEX timetable_trains ON timetable_trips (publicationId, trainNumber, searchText, origin, destination)',
    `CREATE TABLE timetable_stations (
      publicationId TEXT NOT NULL,
      name TEXT NOT NULL,
      searchText TEXT NOT NULL,
      PRIMARY KEY (publicationId, name)
    )`,
  ],
];
