import type { Migrations } from '../database';

/** The device database holds what belongs to this installation. Backup and restore leave it alone. */
export const DEVICE_MIGRATIONS: Migrations = [['CREATE TABLE properties (name TEXT PRIMARY KEY, value TEXT NOT NULL)']];
