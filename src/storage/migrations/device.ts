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
  ],
];
